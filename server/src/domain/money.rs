//! Currencies, amounts and exact decimals. Nothing here uses floating point.

use std::fmt;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// The largest amount, commission or converted amount of one transaction.
pub const MAX_AMOUNT_MINOR: i64 = 1_000_000_000_000_000;
/// The largest absolute balance. It is below 2^53, so JavaScript reads it exactly.
pub const MAX_BALANCE_MINOR: i64 = 9_000_000_000_000_000;
pub const MAX_RATE: i64 = 1_000_000_000;
/// The number of decimals allowed in a rate or a percentage.
pub const RATE_SCALE: u32 = 6;

/// Bounds the stored text of a decimal, which leading zeros could otherwise make arbitrarily long.
const MAX_DECIMAL_LENGTH: usize = 32;

/// Three uppercase ASCII letters. Whether the code is known or active is checked elsewhere.
#[derive(Debug, Clone, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(pattern = "^[A-Z]{3}$", example = "USD")]
pub struct CurrencyCode(String);

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
#[error("a currency code must be three uppercase letters")]
pub struct InvalidCurrencyCode;

impl CurrencyCode {
    pub fn parse(text: &str) -> Result<Self, InvalidCurrencyCode> {
        text.to_owned().try_into()
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for CurrencyCode {
    type Error = InvalidCurrencyCode;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let is_valid = text.len() == 3 && text.bytes().all(|byte| byte.is_ascii_uppercase());
        is_valid.then_some(Self(text)).ok_or(InvalidCurrencyCode)
    }
}

impl From<CurrencyCode> for String {
    fn from(code: CurrencyCode) -> Self {
        code.0
    }
}

impl fmt::Display for CurrencyCode {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(&self.0)
    }
}

/// Parses an unsigned decimal such as `12.5` and returns its value multiplied by 10^`scale`.
///
/// Returns `None` for any other notation and for more than `scale` decimals, even zeros:
/// `2.450` may have been meant as 2,450.
pub fn parse_scaled_decimal(text: &str, scale: u32) -> Option<i128> {
    let is_digits = |part: &str| !part.is_empty() && part.bytes().all(|byte| byte.is_ascii_digit());
    if text.len() > MAX_DECIMAL_LENGTH || !text.splitn(2, '.').all(is_digits) {
        return None;
    }
    let decimal_count = text
        .split_once('.')
        .map_or(0, |(_, fraction)| fraction.len());
    let padding = scale.checked_sub(u32::try_from(decimal_count).ok()?)?;
    let coefficient: i128 = text.replace('.', "").parse().ok()?;
    coefficient.checked_mul(10_i128.checked_pow(padding)?)
}

/// Divides a non-negative `numerator` by a positive `denominator` and rounds a tie up.
pub fn divide_half_up(numerator: i128, denominator: i128) -> i128 {
    (2 * numerator + denominator) / (2 * denominator)
}

/// An exchange rate above 0 and at most [`MAX_RATE`], with at most [`RATE_SCALE`] decimals.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub struct Rate(i128);

impl Rate {
    pub fn parse(text: &str) -> Option<Self> {
        let max_millionths = i128::from(MAX_RATE) * 10_i128.pow(RATE_SCALE);
        parse_scaled_decimal(text, RATE_SCALE)
            .filter(|millionths| (1..=max_millionths).contains(millionths))
            .map(Self)
    }

    pub fn to_millionths(self) -> i128 {
        self.0
    }
}

#[cfg(test)]
mod tests;
