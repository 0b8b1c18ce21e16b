//! Chooses between the two readings of a number such as "1,250" from the rest of its file.

use super::ImportCurrency;
use super::amount::{Decimal, Readings, is_scientific_notation, parse_readings};
use super::sheet::Cell;
use crate::imports::problem::ImportProblemCode::{
    self, AmbiguousAmount, InvalidAmount, ScientificNotation,
};

/// The digits after the separator in a number with two readings.
const GROUP_LENGTH: usize = 3;

/// What a file's amounts show about how it writes numbers.
#[derive(Default)]
pub struct Notation {
    has_decimal_point: bool,
    has_decimal_comma: bool,
    /// "1,255" in a currency that has fewer than three decimals. "1,250" could be a padded 1.25, so
    /// it counts only in a comma-delimited file.
    has_grouping_comma: bool,
    /// "1250.500" in a currency that has fewer than three decimals.
    has_padded_decimals: bool,
    is_comma_delimited: bool,
}

impl Notation {
    pub fn detect<'a>(
        amounts: impl Iterator<Item = (&'a Cell, &'a ImportCurrency)>,
        is_comma_delimited: bool,
    ) -> Self {
        let mut notation = Self {
            is_comma_delimited,
            ..Self::default()
        };
        for (cell, currency) in amounts.filter(|(cell, _)| cell.number.is_none()) {
            notation.add_evidence(
                parse_readings(&cell.text, currency.code.as_str()),
                currency.exponent,
            );
        }
        notation
    }

    fn add_evidence(&mut self, readings: Readings, exponent: usize) {
        let is_padded = |decimal: &Decimal| {
            exponent < GROUP_LENGTH && decimal.fraction_digits.len() == GROUP_LENGTH
        };
        match (readings.with_decimal_point, readings.with_decimal_comma) {
            (Some(decimal), None) => {
                self.has_decimal_point = true;
                self.has_padded_decimals |= is_padded(&decimal);
            }
            (None, Some(decimal)) => {
                self.has_decimal_comma = true;
                self.has_padded_decimals |= is_padded(&decimal);
            }
            (Some(with_point), Some(with_comma)) => {
                let may_mark_decimals =
                    !self.is_comma_delimited && with_comma.to_minor_units(exponent).is_ok();
                self.has_grouping_comma |=
                    with_point != with_comma && is_padded(&with_comma) && !may_mark_decimals;
            }
            (None, None) => {}
        }
    }

    /// Returns the cell's amount in minor units.
    pub fn read_amount(
        &self,
        cell: &Cell,
        currency: &ImportCurrency,
    ) -> Result<i64, ImportProblemCode> {
        let decimal = match cell.number {
            Some(number) => Decimal::from_number(number, currency.exponent).ok_or(InvalidAmount)?,
            None => self.read_text(&cell.text, currency)?,
        };
        decimal.to_minor_units(currency.exponent)
    }

    fn read_text(
        &self,
        text: &str,
        currency: &ImportCurrency,
    ) -> Result<Decimal, ImportProblemCode> {
        let readings = parse_readings(text, currency.code.as_str());
        match (readings.with_decimal_point, readings.with_decimal_comma) {
            (Some(with_point), Some(with_comma)) if with_point != with_comma => self
                .choose_reading(with_point, with_comma, currency.exponent)
                .ok_or(AmbiguousAmount),
            (Some(decimal), _) | (None, Some(decimal)) => Ok(decimal),
            (None, None) if is_scientific_notation(text) => Err(ScientificNotation),
            (None, None) => Err(InvalidAmount),
        }
    }

    fn choose_reading(
        &self,
        with_point: Decimal,
        with_comma: Decimal,
        exponent: usize,
    ) -> Option<Decimal> {
        let is_separator_a_point = !with_point.fraction_digits.is_empty();
        let decimal = match (self.has_decimal_point, self.has_decimal_comma) {
            (true, false) => with_point,
            (false, true) => with_comma,
            (false, false) if self.has_grouping_comma => with_point,
            (false, false) if exponent < GROUP_LENGTH && !is_separator_a_point => with_point,
            // Spreadsheets that write a decimal comma do not delimit with commas.
            (false, false) if self.is_comma_delimited && is_separator_a_point => with_point,
            _ => return None,
        };
        // Beside "12,5", "2,450" USD is 2.45 only if the file pads other amounts like that.
        let is_unexplained_padding = exponent < decimal.fraction_digits.len()
            && decimal.to_minor_units(exponent).is_ok()
            && !self.has_padded_decimals;
        (!is_unexplained_padding).then_some(decimal)
    }
}
