//! Text normalization for search. A text matches if it contains every word of the query.
//!
//! The app searches its accounts by the same rules. Both run `test/cases/search.json`.

use unicode_normalization::UnicodeNormalization;
use unicode_normalization::char::is_combining_mark;

/// Removes letter case, diacritics and repeated whitespace, and unifies the Arabic and Hebrew
/// letters and digits that people type interchangeably.
///
/// The result is stored, so a change here needs a migration that rewrites the search columns.
pub fn normalize_search_text(text: &str) -> String {
    let folded: String = text
        .nfkd()
        .filter(|&character| !is_combining_mark(character))
        .flat_map(char::to_lowercase)
        .filter_map(fold_character)
        .collect();
    folded.split_whitespace().collect::<Vec<_>>().join(" ")
}

/// Returns the distinct normalized words of `query`.
pub fn split_search_words(query: &str) -> Vec<String> {
    let mut words: Vec<String> = normalize_search_text(query)
        .split_whitespace()
        .map(str::to_owned)
        .collect();
    words.sort_unstable();
    words.dedup();
    words
}

/// Returns a 16-bit hash of each character and each pair of adjacent characters in the words of
/// `normalized_text`. The hashes of a text include those of each of its substrings.
///
/// An inverted index over them serves queries of any length, whereas a trigram index needs three
/// characters and a database locale that knows the script. The result is stored.
pub fn hash_ngrams(normalized_text: &str) -> Vec<i16> {
    let mut hashes = Vec::new();
    for word in normalized_text.split_whitespace() {
        hashes.extend(word.chars().map(|character| hash_pair(('\0', character))));
        hashes.extend(word.chars().zip(word.chars().skip(1)).map(hash_pair));
    }
    hashes.sort_unstable();
    hashes.dedup();
    hashes
}

/// Multiplicative hashing: the high 16 bits of a product with 2^64 divided by the golden ratio.
fn hash_pair((first, second): (char, char)) -> i16 {
    let key = (u64::from(first) << 21) | u64::from(second);
    let [high, low, ..] = key.wrapping_mul(0x9E37_79B9_7F4A_7C15).to_be_bytes();
    i16::from_be_bytes([high, low])
}

fn fold_character(character: char) -> Option<char> {
    let convert_digit = |zero: char| char::from_digit(u32::from(character) - u32::from(zero), 10);
    match character {
        // Tatweel, and the invisible direction and joining marks that pasted text carries.
        '\u{0640}'
        | '\u{061C}'
        | '\u{200B}'..='\u{200F}'
        | '\u{202A}'..='\u{202E}'
        | '\u{2066}'..='\u{2069}'
        | '\u{FEFF}' => None,
        '\u{0660}'..='\u{0669}' => convert_digit('\u{0660}'),
        '\u{06F0}'..='\u{06F9}' => convert_digit('\u{06F0}'),
        'ٱ' => Some('ا'),
        'ة' => Some('ه'),
        'ى' | 'ی' => Some('ي'),
        'ک' => Some('ك'),
        'ך' => Some('כ'),
        'ם' => Some('מ'),
        'ן' => Some('נ'),
        'ף' => Some('פ'),
        'ץ' => Some('צ'),
        // Geresh, gershayim and the typographic quotes that phone keyboards substitute.
        '\u{05F3}' | '\u{2018}' | '\u{2019}' => Some('\''),
        '\u{05F4}' | '\u{201C}' | '\u{201D}' => Some('"'),
        _ => Some(character),
    }
}

#[cfg(test)]
mod tests;
