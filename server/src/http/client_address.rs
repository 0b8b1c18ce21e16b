use std::future::{Ready, ready};
use std::net::{IpAddr, Ipv6Addr};

use actix_web::dev::Payload;
use actix_web::http::header::X_FORWARDED_FOR;
use actix_web::{FromRequest, HttpRequest, web};
use derive_more::Display;

use crate::config::Config;
use crate::error::{ApiError, ApiResult};

/// The address that rate limits count against: an IPv4 address or an IPv6 /64 network.
#[derive(Clone, Copy, Debug, Display, PartialEq, Eq)]
pub struct ClientAddress(IpAddr);

impl ClientAddress {
    /// Each proxy appends its peer to `forwarded_for`, so the list is read from the right, and only
    /// for as long as the address that supplied the entry is a trusted proxy.
    fn resolve(peer: IpAddr, forwarded_for: &str, trusted_proxies: &[IpAddr]) -> Self {
        let mut address = peer.to_canonical();
        for entry in forwarded_for.rsplit(',') {
            match entry.trim().parse::<IpAddr>() {
                Ok(next) if trusted_proxies.contains(&address) => address = next.to_canonical(),
                _ => break,
            }
        }
        Self(match address {
            IpAddr::V4(_) => address,
            IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() >> 64 << 64).into(),
        })
    }
}

impl FromRequest for ClientAddress {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let Some((peer, config)) = request
            .peer_addr()
            .zip(request.app_data::<web::Data<Config>>())
        else {
            return ready(Err(ApiError::internal(
                "request has no peer address or Config",
            )));
        };
        let headers = request.headers().get_all(X_FORWARDED_FOR);
        let values: Vec<_> = headers
            .map(|value| String::from_utf8_lossy(value.as_bytes()))
            .collect();
        ready(Ok(Self::resolve(
            peer.ip(),
            &values.join(","),
            &config.trusted_proxy_addresses,
        )))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const PROXY: &str = "127.0.0.1";

    fn resolve_address(peer: &str, forwarded_for: &str) -> String {
        let trusted_proxies = [PROXY.parse().unwrap()];
        ClientAddress::resolve(peer.parse().unwrap(), forwarded_for, &trusted_proxies).to_string()
    }

    #[test]
    fn header_from_an_untrusted_peer_is_ignored() {
        assert_eq!(resolve_address("192.0.2.1", "192.0.2.9"), "192.0.2.1");
    }

    #[test]
    fn entries_that_the_client_supplied_are_ignored() {
        assert_eq!(resolve_address(PROXY, "192.0.2.9, 192.0.2.1"), "192.0.2.1");
    }

    #[test]
    fn ipv4_mapped_proxy_is_trusted() {
        assert_eq!(
            resolve_address("::ffff:127.0.0.1", "192.0.2.1"),
            "192.0.2.1"
        );
    }

    #[test]
    fn ipv6_address_counts_as_its_network() {
        assert_eq!(
            resolve_address("2001:db8:1:2:3:4:5:6", ""),
            "2001:db8:1:2::"
        );
    }
}
