//! The commission, net effect and converted amount of a transaction.
//!
//! The app calculates the same breakdown offline. Both run `test/cases/breakdown.json`.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::money::{MAX_AMOUNT_MINOR, RATE_SCALE, Rate, divide_half_up, parse_scaled_decimal};

const MILLION: i128 = 10_i128.pow(RATE_SCALE);

#[derive(
    Debug,
    Clone,
    Copy,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "transaction_type", rename_all = "snake_case")]
pub enum TransactionType {
    Deposit,
    Withdrawal,
    Exchange,
    Transfer,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "commission_type", rename_all = "snake_case")]
pub enum CommissionType {
    None,
    Fixed,
    Percent,
}

/// Whether an amount is multiplied or divided by a rate to convert it.
#[derive(
    Debug, Clone, Copy, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "rate_direction", rename_all = "snake_case")]
pub enum RateDirection {
    #[default]
    Multiply,
    Divide,
}

/// A currency code with its number of decimal places.
#[derive(Debug, Clone, Copy)]
pub struct CurrencyUnit<'a> {
    pub code: &'a str,
    pub exponent: u32,
}

#[derive(Debug, Clone, Copy)]
pub struct Conversion<'a> {
    pub to_currency: CurrencyUnit<'a>,
    pub rate: &'a str,
    pub rate_direction: RateDirection,
}

#[derive(Debug, Clone, Copy)]
pub struct BreakdownInput<'a> {
    pub transaction_type: TransactionType,
    pub currency: CurrencyUnit<'a>,
    pub amount_minor: i64,
    pub commission_type: CommissionType,
    pub commission_value: &'a str,
    /// Set for an exchange only.
    pub conversion: Option<Conversion<'a>>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct Breakdown {
    pub commission_minor: i64,
    /// The signed effect on the transaction's account in its source currency.
    pub net_minor: i64,
    pub to_amount_minor: Option<i64>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Deserialize, thiserror::Error)]
#[serde(rename_all = "snake_case")]
pub enum BreakdownError {
    #[error("amountMinor must be between 1 and 10^15")]
    InvalidAmount,
    #[error("commissionValue must be an amount in the currency or a percentage from 0 to 100")]
    InvalidCommission,
    #[error("the commission of a deposit must be less than amountMinor")]
    CommissionExceedsAmount,
    #[error("rate must be above 0 and at most 10^9, with at most 6 decimals")]
    InvalidRate,
    #[error("the converted amount must be between 1 and 10^15 minor units")]
    InvalidConvertedAmount,
    #[error("toCurrency must differ from currency")]
    SameCurrency,
}

pub fn calculate_breakdown(input: &BreakdownInput) -> Result<Breakdown, BreakdownError> {
    let amount_minor = input.amount_minor;
    if !(1..=MAX_AMOUNT_MINOR).contains(&amount_minor) {
        return Err(BreakdownError::InvalidAmount);
    }
    let commission = Commission::parse(
        input.commission_type,
        input.commission_value,
        input.currency.exponent,
    )?;
    let commission_minor = commission.calculate_minor(amount_minor)?;
    let net_minor = match input.transaction_type {
        TransactionType::Deposit if commission_minor >= amount_minor => {
            return Err(BreakdownError::CommissionExceedsAmount);
        }
        TransactionType::Deposit => amount_minor - commission_minor,
        _ => -(amount_minor + commission_minor),
    };
    let to_amount_minor = input
        .conversion
        .map(|conversion| convert_amount(amount_minor, input.currency, conversion))
        .transpose()?;
    Ok(Breakdown {
        commission_minor,
        net_minor,
        to_amount_minor,
    })
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Commission {
    None,
    Fixed { amount_minor: i128 },
    Percent { millionths: i128 },
}

impl Commission {
    /// Parses `value`, which [`CommissionType::None`] ignores. Only a fixed commission uses
    /// `exponent`, the number of decimal places of its currency.
    pub fn parse(
        commission_type: CommissionType,
        value: &str,
        exponent: u32,
    ) -> Result<Self, BreakdownError> {
        let commission = match commission_type {
            CommissionType::None => Some(Self::None),
            CommissionType::Fixed => parse_scaled_decimal(value, exponent)
                .filter(|&amount_minor| amount_minor <= MAX_AMOUNT_MINOR.into())
                .map(|amount_minor| Self::Fixed { amount_minor }),
            CommissionType::Percent => parse_scaled_decimal(value, RATE_SCALE)
                .filter(|&millionths| millionths <= 100 * MILLION)
                .map(|millionths| Self::Percent { millionths }),
        };
        commission.ok_or(BreakdownError::InvalidCommission)
    }

    fn calculate_minor(self, gross_minor: i64) -> Result<i64, BreakdownError> {
        let commission_minor = match self {
            Self::None => 0,
            Self::Fixed { amount_minor } => amount_minor,
            Self::Percent { millionths } => {
                divide_half_up(i128::from(gross_minor) * millionths, 100 * MILLION)
            }
        };
        commission_minor
            .try_into()
            .map_err(|_| BreakdownError::InvalidCommission)
    }
}

fn convert_amount(
    amount_minor: i64,
    currency: CurrencyUnit,
    conversion: Conversion,
) -> Result<i64, BreakdownError> {
    if conversion.to_currency.code == currency.code {
        return Err(BreakdownError::SameCurrency);
    }
    let rate = Rate::parse(conversion.rate).ok_or(BreakdownError::InvalidRate)?;
    let (multiplier, divisor) = match conversion.rate_direction {
        RateDirection::Multiply => (rate.to_millionths(), MILLION),
        RateDirection::Divide => (MILLION, rate.to_millionths()),
    };
    // The numerator is at most 10^15 × 10^15 × 10^4, which fits in i128.
    let to_amount_minor = divide_half_up(
        i128::from(amount_minor) * multiplier * 10_i128.pow(conversion.to_currency.exponent),
        divisor * 10_i128.pow(currency.exponent),
    );
    i64::try_from(to_amount_minor)
        .ok()
        .filter(|amount_minor| (1..=MAX_AMOUNT_MINOR).contains(amount_minor))
        .ok_or(BreakdownError::InvalidConvertedAmount)
}

#[cfg(test)]
mod tests;
