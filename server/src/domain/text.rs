//! User text with length limits, counted in Unicode scalar values.

use std::borrow::Cow;

use serde::{Deserialize, Serialize};
use utoipa::openapi::{ObjectBuilder, RefOr, Schema, Type};
use utoipa::{PartialSchema, ToSchema};

pub type Name = BoundedText<1, 200>;
pub type ShortText = BoundedText<0, 50>;
pub type LongText = BoundedText<0, 2000>;
pub type Reason = BoundedText<1, 2000>;
pub type SearchText = BoundedText<0, 200>;

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum TextError {
    #[error("must not be blank")]
    Blank,
    #[error("must have at least {0} characters")]
    TooShort(usize),
    #[error("must have at most {0} characters")]
    TooLong(usize),
    #[error("must not contain a NUL character")]
    ContainsNul,
}

/// Trimmed text of `MIN` to `MAX` characters, without NUL, which PostgreSQL cannot store.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize)]
#[serde(try_from = "String")]
pub struct BoundedText<const MIN: usize, const MAX: usize>(String);

impl<const MIN: usize, const MAX: usize> BoundedText<MIN, MAX> {
    pub fn parse(text: &str) -> Result<Self, TextError> {
        let text = text.trim();
        validate_text(text, MIN, MAX)?;
        Ok(Self(text.to_owned()))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }

    pub fn as_non_empty(&self) -> Option<&str> {
        (!self.0.is_empty()).then_some(&self.0)
    }
}

impl<const MIN: usize, const MAX: usize> TryFrom<String> for BoundedText<MIN, MAX> {
    type Error = TextError;

    fn try_from(text: String) -> Result<Self, TextError> {
        Self::parse(&text)
    }
}

impl<const MIN: usize, const MAX: usize> PartialSchema for BoundedText<MIN, MAX> {
    fn schema() -> RefOr<Schema> {
        ObjectBuilder::new()
            .schema_type(Type::String)
            .min_length(Some(MIN))
            .max_length(Some(MAX))
            .pattern(Some(r"^[^\u0000]*$"))
            .description(Some(
                "Surrounding whitespace is removed before the length is checked.",
            ))
            .into()
    }
}

impl<const MIN: usize, const MAX: usize> ToSchema for BoundedText<MIN, MAX> {
    fn name() -> Cow<'static, str> {
        format!("Text{MIN}To{MAX}").into()
    }
}

pub(super) fn validate_text(
    text: &str,
    min_length: usize,
    max_length: usize,
) -> Result<(), TextError> {
    match text.chars().count() {
        0 if min_length > 0 => Err(TextError::Blank),
        length if length < min_length => Err(TextError::TooShort(min_length)),
        length if length > max_length => Err(TextError::TooLong(max_length)),
        _ if text.contains('\0') => Err(TextError::ContainsNul),
        _ => Ok(()),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn length_is_counted_in_characters() {
        assert!(Name::parse(&"م".repeat(200)).is_ok());
        assert_eq!(Name::parse(&"م".repeat(201)), Err(TextError::TooLong(200)));
    }

    #[test]
    fn surrounding_whitespace_is_removed() {
        assert_eq!(Name::parse("  Dana Levi\n").unwrap().as_str(), "Dana Levi");
    }

    #[test]
    fn whitespace_alone_is_blank() {
        assert_eq!(Name::parse(" \t"), Err(TextError::Blank));
        assert_eq!(LongText::parse(" \t").unwrap().as_non_empty(), None);
    }

    #[test]
    fn nul_is_refused() {
        assert_eq!(Name::parse("a\0b"), Err(TextError::ContainsNul));
    }
}
