//! Recognizes headings and finds the header row.

use std::cmp::Reverse;

use super::sheet::Row;
use super::vocabulary::{
    BALANCE_WORDS, CURRENCY_WORDS, ID_NUMBER_HEADINGS, NAME_HEADINGS, NOTE_HEADINGS,
    PHONE_HEADINGS, split_words,
};

pub const MAX_HEADER_SEARCH_ROW_COUNT: usize = 50;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum TextField {
    Name,
    Phone,
    IdNumber,
    Note,
}

#[derive(Debug, PartialEq, Eq)]
pub enum Heading {
    /// Of two headings for one field, such as "Phone" and "Mobile", the lower `rank` is read.
    Text {
        field: TextField,
        rank: usize,
    },
    /// Three Latin letters in upper case, which may be a currency's code.
    Code(String),
    /// "Balance", or a currency by name or symbol, such as "Dollars".
    BalanceWithoutCode,
    Unknown,
}

pub struct HeaderLocation {
    pub row_index: usize,
    pub heading_count: usize,
}

pub fn classify_heading(text: &str) -> Heading {
    let mut words = split_words(text);
    let key = words.concat();
    for (field, vocabulary) in [
        (TextField::Name, &NAME_HEADINGS),
        (TextField::Phone, &PHONE_HEADINGS),
        (TextField::IdNumber, &ID_NUMBER_HEADINGS),
        (TextField::Note, &NOTE_HEADINGS),
    ] {
        if let Some(rank) = vocabulary.find_rank(&key) {
            return Heading::Text { field, rank };
        }
    }

    words.retain(|word| !BALANCE_WORDS.contains(word) && !CURRENCY_WORDS.contains(word));
    match words.as_slice() {
        [] if !key.is_empty() => Heading::BalanceWithoutCode,
        [word] if word.len() == 3 && word.bytes().all(|byte| byte.is_ascii_alphabetic()) => {
            Heading::Code(word.to_ascii_uppercase())
        }
        _ => Heading::Unknown,
    }
}

/// Of the rows with a name heading, the first with the most headings: a title such as "Customer"
/// has fewer than the header below it.
pub fn find_header(rows: &[Row]) -> Option<HeaderLocation> {
    rows.iter()
        .take(MAX_HEADER_SEARCH_ROW_COUNT)
        .enumerate()
        .filter_map(|(row_index, row)| {
            count_headings(row).map(|heading_count| HeaderLocation {
                row_index,
                heading_count,
            })
        })
        .min_by_key(|header| Reverse(header.heading_count))
}

/// Returns `None` when `row` has no name heading.
fn count_headings(row: &Row) -> Option<usize> {
    let mut has_name = false;
    let mut heading_count = 0;
    for heading in row.cells.iter().map(|cell| classify_heading(&cell.text)) {
        has_name |= matches!(heading, Heading::Text { field, .. } if field == TextField::Name);
        heading_count += usize::from(heading != Heading::Unknown);
    }
    has_name.then_some(heading_count)
}
