//! Configuration from environment variables. Errors name the variable, never a secret's value.

use std::collections::HashMap;
use std::fmt::Display;
use std::net::{IpAddr, Ipv4Addr, SocketAddr};
use std::num::{NonZeroU8, NonZeroU32};
use std::path::PathBuf;
use std::str::FromStr;

use anyhow::{Context, Result, anyhow, ensure};
use lettre::message::Mailbox;
use lettre::{AsyncSmtpTransport, Tokio1Executor};
use sqlx::postgres::{PgConnectOptions, PgSslMode};
use tracing_subscriber::EnvFilter;
use url::Url;

const DEFAULT_BIND_ADDRESS: SocketAddr = SocketAddr::new(IpAddr::V4(Ipv4Addr::LOCALHOST), 8080);
const DEFAULT_DATABASE_MAX_CONNECTIONS: u32 = 16;
const DEFAULT_LOG_FILTER: &str = "warn,mizan_server=info";
const MIN_JWT_SECRET_BYTES: usize = 32;

pub struct Config {
    pub database_options: PgConnectOptions,
    pub database_max_connections: u32,
    pub bind_address: SocketAddr,
    pub worker_count: u8,
    pub public_url: Url,
    pub jwt_secret: String,
    pub smtp_transport: AsyncSmtpTransport<Tokio1Executor>,
    pub mail_from: Mailbox,
    pub photo_directory: PathBuf,
    pub cors_origins: Vec<String>,
    pub trusted_proxy_addresses: Vec<IpAddr>,
}

impl Config {
    pub fn parse(variables: &Variables) -> Result<Self> {
        Ok(Self {
            database_options: variables.get_database_options()?,
            database_max_connections: variables
                .parse_optional("DATABASE_MAX_CONNECTIONS")?
                .map_or(DEFAULT_DATABASE_MAX_CONNECTIONS, NonZeroU32::get),
            bind_address: variables
                .parse_optional("BIND_ADDRESS")?
                .unwrap_or(DEFAULT_BIND_ADDRESS),
            worker_count: variables
                .parse_optional("WORKER_COUNT")?
                .map_or_else(get_default_worker_count, NonZeroU8::get),
            public_url: variables.get_public_url()?,
            jwt_secret: variables.get_jwt_secret()?,
            smtp_transport: variables.get_smtp_transport()?,
            mail_from: variables.parse_required("MAIL_FROM")?,
            photo_directory: variables.parse_required("PHOTO_DIRECTORY")?,
            cors_origins: variables.get_cors_origins()?,
            trusted_proxy_addresses: variables.parse_list("TRUSTED_PROXY_ADDRESSES")?,
        })
    }
}

/// Variable values by name. An empty value counts as unset.
pub struct Variables(pub HashMap<String, String>);

impl Variables {
    pub fn from_environment() -> Self {
        let pairs = std::env::vars_os()
            .filter_map(|(name, value)| name.into_string().ok().zip(value.into_string().ok()));
        Self(pairs.collect())
    }

    pub fn get_database_options(&self) -> Result<PgConnectOptions> {
        let url: Url = self.parse_required("DATABASE_URL")?;
        ensure!(
            matches!(url.scheme(), "postgres" | "postgresql"),
            "DATABASE_URL must start with postgres://"
        );
        let options: PgConnectOptions = self.parse_required("DATABASE_URL")?;
        // Optional TLS protects nothing on loopback, and costs time on every query.
        let is_loopback = matches!(options.get_host(), "localhost" | "127.0.0.1");
        Ok(match options.get_ssl_mode() {
            PgSslMode::Prefer if is_loopback => options.ssl_mode(PgSslMode::Disable),
            _ => options,
        })
    }

    pub fn get_public_url(&self) -> Result<Url> {
        let url: Url = self.parse_required("PUBLIC_URL")?;
        ensure!(
            is_http_url(&url) && url.query().is_none() && url.fragment().is_none(),
            "PUBLIC_URL must be an http:// or https:// URL without a query or fragment"
        );
        Ok(url)
    }

    pub fn get_log_filter(&self) -> Result<EnvFilter> {
        let filter = self.parse_optional("RUST_LOG")?;
        Ok(filter.unwrap_or_else(|| EnvFilter::new(DEFAULT_LOG_FILTER)))
    }

    fn get_jwt_secret(&self) -> Result<String> {
        let secret: String = self.parse_required("JWT_SECRET")?;
        ensure!(
            secret.len() >= MIN_JWT_SECRET_BYTES,
            "JWT_SECRET must have at least {MIN_JWT_SECRET_BYTES} bytes"
        );
        Ok(secret)
    }

    fn get_smtp_transport(&self) -> Result<AsyncSmtpTransport<Tokio1Executor>> {
        let url: String = self.parse_required("SMTP_URL")?;
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(&url)
            .map_err(|error| anyhow!("SMTP_URL is invalid: {error}"))?;
        Ok(builder.build())
    }

    fn get_cors_origins(&self) -> Result<Vec<String>> {
        let urls: Vec<Url> = self.parse_list("CORS_ORIGINS")?;
        ensure!(
            urls.iter().all(is_http_url),
            "CORS_ORIGINS must list http:// or https:// origins"
        );
        Ok(urls
            .iter()
            .map(|url| url.origin().ascii_serialization())
            .collect())
    }

    fn get_value(&self, name: &str) -> Option<&str> {
        let value = self.0.get(name)?.trim();
        (!value.is_empty()).then_some(value)
    }

    fn parse_optional<T: FromStr<Err: Display>>(&self, name: &str) -> Result<Option<T>> {
        self.get_value(name)
            .map(|value| parse_value(name, value))
            .transpose()
    }

    fn parse_required<T: FromStr<Err: Display>>(&self, name: &str) -> Result<T> {
        self.parse_optional(name)?
            .with_context(|| format!("{name} is not set"))
    }

    fn parse_list<T: FromStr<Err: Display>>(&self, name: &str) -> Result<Vec<T>> {
        self.get_value(name)
            .unwrap_or_default()
            .split_terminator(',')
            .map(|item| parse_value(name, item.trim()))
            .collect()
    }
}

fn parse_value<T: FromStr<Err: Display>>(name: &str, value: &str) -> Result<T> {
    value
        .parse()
        .map_err(|error| anyhow!("{name} is invalid: {error}"))
}

/// Half of the processors: a request takes more of PostgreSQL's time than of the server's.
fn get_default_worker_count() -> u8 {
    let processor_count = std::thread::available_parallelism().map_or(1, usize::from);
    (processor_count / 2).clamp(1, 4) as u8
}

fn is_http_url(url: &Url) -> bool {
    matches!(url.scheme(), "http" | "https")
}
