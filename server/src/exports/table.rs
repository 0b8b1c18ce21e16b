//! An export's columns and cell values, apart from how XLSX stores them.

use std::collections::HashMap;

use jiff::civil::{Date, Time};

use crate::business::Currency;

/// A spreadsheet keeps 15 significant digits of a number.
const MAX_EXACT_MINOR: u64 = 1_000_000_000_000_000;

pub struct Layout {
    pub sheet_name: &'static str,
    pub is_right_to_left: bool,
    /// A line of instructions above the header.
    pub title: Option<&'static str>,
    pub columns: Vec<Column>,
}

pub struct Column {
    pub heading: String,
    /// In characters.
    pub width: u8,
    /// Makes what is typed into the column stay text, leading zeros included.
    pub is_text: bool,
}

pub type Row = Vec<CellValue>;

#[derive(Debug, Default, PartialEq)]
pub enum CellValue {
    #[default]
    Empty,
    /// Never a formula or a link, whatever it starts with.
    Text(String),
    Number(f64),
    Amount {
        value: f64,
        decimal_count: usize,
    },
    Date(Date),
    Time(Time),
}

impl From<&str> for CellValue {
    fn from(text: &str) -> Self {
        Self::Text(text.to_owned())
    }
}

impl From<Option<&str>> for CellValue {
    fn from(text: Option<&str>) -> Self {
        text.map_or(Self::Empty, Self::from)
    }
}

pub struct Exponents(HashMap<String, u32>);

impl Exponents {
    pub fn new(currencies: Vec<Currency>) -> Self {
        let pairs = currencies
            .into_iter()
            .map(|currency| (currency.code, currency.exponent as u32));
        Self(pairs.collect())
    }

    /// An amount that a spreadsheet would round is written as text, with every digit.
    pub fn convert_amount(&self, amount_minor: i64, currency: &str) -> CellValue {
        let exponent = self.0[currency];
        let decimal_count = exponent as usize;
        let scale = 10_i64.pow(exponent);
        if amount_minor.unsigned_abs() <= MAX_EXACT_MINOR || amount_minor % 10 == 0 {
            let value = amount_minor as f64 / scale as f64;
            return CellValue::Amount {
                value,
                decimal_count,
            };
        }
        let mut text = amount_minor.to_string();
        if decimal_count > 0 {
            text.insert(text.len() - decimal_count, '.');
        }
        CellValue::Text(text)
    }
}
