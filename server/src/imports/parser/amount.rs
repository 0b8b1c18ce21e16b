//! The ways in which one cell can be read as a signed decimal number.

use super::vocabulary::{MAX_PHRASE_BYTES, list_currency_symbols};
use crate::domain::money::MAX_BALANCE_MINOR;
use crate::domain::search::normalize_search_text;
use crate::imports::problem::ImportProblemCode::{self, AmountTooLarge, TooManyDecimals};

const ARABIC_DECIMAL_SEPARATOR: char = '٫';
/// These never mark decimals.
const GROUP_SEPARATORS: [char; 3] = [' ', '\'', '٬'];
/// The significant digits that a spreadsheet keeps.
const SPREADSHEET_DIGIT_COUNT: usize = 15;
/// Decimals past these are the floating-point error of a formula.
const MAX_FORMULA_DECIMAL_COUNT: usize = 6;

#[derive(Clone, Debug, Default, PartialEq, Eq)]
pub struct Decimal {
    is_negative: bool,
    integer_digits: String,
    pub fraction_digits: String,
}

impl Decimal {
    /// Reads an XLSX number, without the floating-point error that makes 0.1 + 0.2 inexact.
    pub fn from_number(number: f64, exponent: usize) -> Option<Self> {
        let parse = |text: String| parse_decimal(&text, number < 0.0, '.', ',');
        let exact = parse(number.abs().to_string())?;
        if exact.fraction_digits.len() <= exponent {
            return Some(exact);
        }
        let decimal_count = SPREADSHEET_DIGIT_COUNT
            .saturating_sub(exact.integer_digits.len())
            .min(MAX_FORMULA_DECIMAL_COUNT)
            .max(exponent);
        parse(format!("{:.decimal_count$}", number.abs()))
    }

    pub fn to_minor_units(&self, exponent: usize) -> Result<i64, ImportProblemCode> {
        let fraction_digits = self.fraction_digits.trim_end_matches('0');
        if fraction_digits.len() > exponent {
            return Err(TooManyDecimals);
        }
        let magnitude = format!("0{}{fraction_digits:0<exponent$}", self.integer_digits)
            .parse::<i64>()
            .ok()
            .filter(|&magnitude| magnitude <= MAX_BALANCE_MINOR)
            .ok_or(AmountTooLarge)?;
        Ok(if self.is_negative {
            -magnitude
        } else {
            magnitude
        })
    }
}

/// "1,250.5" has only the first reading, "12,5" only the second, and "1,250" two that differ.
#[derive(Default)]
pub struct Readings {
    pub with_decimal_point: Option<Decimal>,
    pub with_decimal_comma: Option<Decimal>,
}

pub fn parse_readings(text: &str, currency_code: &str) -> Readings {
    if text.len() > MAX_PHRASE_BYTES {
        return Readings::default();
    }
    let text = remove_currency_symbol(&normalize_characters(text), currency_code);
    let (is_negative, magnitude) = split_sign(text.trim());
    Readings {
        with_decimal_point: parse_decimal(magnitude, is_negative, '.', ','),
        with_decimal_comma: parse_decimal(magnitude, is_negative, ',', '.'),
    }
}

pub fn is_amount(text: &str) -> bool {
    let readings = parse_readings(text, "");
    readings.with_decimal_point.is_some() || readings.with_decimal_comma.is_some()
}

/// Matches "9.72501E+11", which is all that a CSV keeps of a long number.
pub fn is_scientific_notation(text: &str) -> bool {
    ["E+", "E-", "e+", "e-"]
        .iter()
        .any(|marker| text.contains(marker))
        && text.replace(',', ".").parse::<f64>().is_ok()
}

fn normalize_characters(text: &str) -> String {
    // Normalization would turn the footnote mark of "100¹" into a digit.
    normalize_search_text(&text.replace(['¹', '²', '³'], "*"))
        .chars()
        .map(|character| match character {
            '\u{2010}'..='\u{2014}' | '\u{2212}' => '-',
            '،' => ',',
            _ => character,
        })
        .collect()
}

/// Removes only the column's own currency, so that "€50" under USD is refused.
fn remove_currency_symbol(text: &str, currency_code: &str) -> String {
    let lowercase_code = currency_code.to_ascii_lowercase();
    std::iter::once(lowercase_code.as_str())
        .chain(list_currency_symbols(currency_code).iter().copied())
        .filter_map(|symbol| text.split_once(symbol))
        .find(|(before, after)| !(has_digit(before) && has_digit(after)))
        .map_or_else(
            || text.to_owned(),
            |(before, after)| [before, after].concat(),
        )
}

fn has_digit(text: &str) -> bool {
    text.bytes().any(|byte| byte.is_ascii_digit())
}

fn split_sign(text: &str) -> (bool, &str) {
    // The accounting format shows zero as a dash.
    if text == "-" {
        return (false, "0");
    }
    let negative_magnitude = text
        .strip_prefix('-')
        .or_else(|| text.strip_suffix('-'))
        .or_else(|| text.strip_prefix('(')?.strip_suffix(')'));
    match negative_magnitude {
        Some(magnitude) => (true, magnitude.trim()),
        None => (false, text.strip_prefix('+').unwrap_or(text).trim()),
    }
}

fn parse_decimal(
    magnitude: &str,
    is_negative: bool,
    decimal_separator: char,
    group_separator: char,
) -> Option<Decimal> {
    let (integer, fraction) = magnitude
        .split_once([decimal_separator, ARABIC_DECIMAL_SEPARATOR])
        .unwrap_or((magnitude, ""));
    let groups: Vec<&str> = integer
        .split(|character| character == group_separator || GROUP_SEPARATORS.contains(&character))
        .collect();
    let (first_group, later_groups) = groups.split_first()?;
    let has_valid_groups = later_groups.is_empty()
        || ((1..=3).contains(&first_group.len())
            && !first_group.starts_with('0')
            && later_groups.iter().all(|group| group.len() == 3)
            // One kind of separator: in "1 250,500" the comma marks decimals.
            && [0, later_groups.len()].contains(&integer.matches(group_separator).count()));

    let integer_digits = groups.concat();
    let mut digits = integer_digits.bytes().chain(fraction.bytes());
    let is_valid =
        has_valid_groups && has_digit(magnitude) && digits.all(|byte| byte.is_ascii_digit());
    is_valid.then(|| Decimal {
        is_negative,
        integer_digits,
        fraction_digits: fraction.to_owned(),
    })
}
