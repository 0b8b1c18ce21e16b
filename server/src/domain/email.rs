use std::str::FromStr;

use lettre::message::Mailbox;
use serde::Deserialize;
use utoipa::ToSchema;

const MAX_BYTES: usize = 254;

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
#[error("must be an email address")]
pub struct InvalidEmail;

/// An email address. Case and surrounding whitespace are ignored.
#[derive(Clone, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(format = Email)]
pub struct Email(String);

impl Email {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl FromStr for Email {
    type Err = InvalidEmail;

    fn from_str(text: &str) -> Result<Self, InvalidEmail> {
        let address = text.trim().to_lowercase();
        // The parser of the `To` header, so that every accepted address can be mailed.
        let mailbox: Mailbox = address.parse().map_err(|_| InvalidEmail)?;
        if address.len() > MAX_BYTES || mailbox.email.to_string() != address {
            return Err(InvalidEmail);
        }
        Ok(Self(address))
    }
}

impl TryFrom<String> for Email {
    type Error = InvalidEmail;

    fn try_from(text: String) -> Result<Self, InvalidEmail> {
        text.parse()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn case_and_whitespace_are_normalized() {
        let email: Email = " Dana+Desk@Example.COM ".parse().unwrap();
        assert_eq!(email.as_str(), "dana+desk@example.com");
    }

    #[test]
    fn anything_but_one_bare_address_is_refused() {
        for text in [
            "",
            "dana",
            "dana@",
            "da\0na@example.com",
            "Dana <dana@example.com>",
            "dana@example.com, omar@example.com",
            "dana@example.com\r\nBcc: omar@example.com",
        ] {
            assert_eq!(text.parse::<Email>(), Err(InvalidEmail), "{text:?}");
        }
    }
}
