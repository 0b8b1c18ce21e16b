//! Passwords as typed. Neither type implements `Debug` or `Display`, so neither can be logged.

use serde::Deserialize;
use unicode_normalization::UnicodeNormalization;

use super::text::{TextError, validate_text};

const MIN_LENGTH: usize = 12;
const MAX_LENGTH: usize = 128;

/// A password to verify. It has no minimum length: a short one is wrong, not malformed.
#[derive(Deserialize)]
#[serde(try_from = "String")]
pub struct Password(String);

impl Password {
    pub fn as_bytes(&self) -> &[u8] {
        self.0.as_bytes()
    }
}

impl TryFrom<String> for Password {
    type Error = TextError;

    fn try_from(text: String) -> Result<Self, TextError> {
        validate_text(&text, 0, MAX_LENGTH)?;
        // Keyboards differ in how they encode the same Arabic, Hebrew or accented letter.
        Ok(Self(text.nfkc().collect()))
    }
}

/// A password that is long enough to be stored.
#[derive(Deserialize)]
#[serde(try_from = "String")]
pub struct NewPassword(Password);

impl NewPassword {
    pub fn as_bytes(&self) -> &[u8] {
        self.0.as_bytes()
    }
}

impl TryFrom<String> for NewPassword {
    type Error = TextError;

    fn try_from(text: String) -> Result<Self, TextError> {
        validate_text(&text, MIN_LENGTH, MAX_LENGTH)?;
        text.try_into().map(Self)
    }
}
