//! Recognizes a totals row, which as a customer would double what the office owes.

use std::collections::HashMap;

use uuid::Uuid;

use super::OpeningBalance;
use super::row_reader::RowValues;
use super::sheet::Row;
use super::vocabulary::{
    BALANCE_WORDS, CURRENCY_WORDS, TOTAL_QUALIFIERS, TOTAL_WORDS, split_words,
};
use crate::domain::money::CurrencyCode;

/// With fewer balances above it, a named customer's can equal their sum by chance.
const MIN_SUMMED_BALANCE_COUNT: usize = 5;

#[derive(Default)]
struct ColumnSum {
    amount_minor: i128,
    balance_count: usize,
}

#[derive(Default)]
pub struct TotalsDetector {
    sums_by_currency: HashMap<CurrencyCode, ColumnSum>,
}

impl TotalsDetector {
    pub fn add_balances(&mut self, balances: &[OpeningBalance]) {
        for balance in balances {
            let sum = self
                .sums_by_currency
                .entry(balance.currency.clone())
                .or_default();
            sum.amount_minor += i128::from(balance.amount_minor);
            sum.balance_count += 1;
        }
    }

    pub fn is_totals_row(&self, row: &Row, values: &RowValues, is_last_row: bool) -> bool {
        let summed_count = self.count_summed_balances(&values.balances);
        let Some(name) = &values.name else {
            return summed_count > values.balances.len()
                || row
                    .cells
                    .iter()
                    .any(|cell| self.is_totals_label(&cell.text));
        };
        // An exported row has its account's id, so it is a customer whatever its name.
        if row
            .cells
            .iter()
            .any(|cell| Uuid::try_parse(&cell.text).is_ok())
        {
            return false;
        }
        let is_identified = values.phone.is_some() || values.id_number.is_some();
        self.is_totals_label(name.as_str())
            || (!is_identified && summed_count > 0 && has_total_word(name.as_str()))
            || (!is_identified && is_last_row && summed_count >= MIN_SUMMED_BALANCE_COUNT)
    }

    /// "Grand total" and "Total USD" are labels; "Total Energies" is a customer.
    fn is_totals_label(&self, text: &str) -> bool {
        let vocabularies = [
            &TOTAL_WORDS,
            &TOTAL_QUALIFIERS,
            &BALANCE_WORDS,
            &CURRENCY_WORDS,
        ];
        let is_label_word = |word: &String| {
            let mut codes = self.sums_by_currency.keys();
            vocabularies.iter().any(|words| words.contains(word))
                || codes.any(|code| code.as_str().eq_ignore_ascii_case(word))
        };
        has_total_word(text) && split_words(text).iter().all(is_label_word)
    }

    /// How many earlier balances `balances` add up; 0 unless each equals its column's sum.
    fn count_summed_balances(&self, balances: &[OpeningBalance]) -> usize {
        let counts = balances.iter().map(|balance| {
            let sum = self.sums_by_currency.get(&balance.currency)?;
            (sum.amount_minor == i128::from(balance.amount_minor)).then_some(sum.balance_count)
        });
        counts.sum::<Option<usize>>().unwrap_or(0)
    }
}

fn has_total_word(text: &str) -> bool {
    split_words(text)
        .iter()
        .any(|word| TOTAL_WORDS.contains(word))
}
