//! Tells an extra column from one that holds balances under a heading that cannot be read.
//!
//! Ignoring the latter would import customers without those balances, and the next import would
//! skip them.

use strsim::osa_distance;

use super::ImportCurrency;
use super::vocabulary::{
    BALANCE_WORDS, CURRENCY_WORDS, DEBT_WORDS, NON_BALANCE_WORDS, TOTAL_WORDS, Vocabulary,
    split_words,
};

/// `column_currencies` are those of `currencies` that have a column in the file.
pub fn suggests_balances(
    heading: &str,
    currencies: &[ImportCurrency],
    column_currencies: &[&ImportCurrency],
) -> bool {
    let words = split_words(heading);
    let has_word = |vocabulary: &Vocabulary| words.iter().any(|word| vocabulary.contains(word));
    if has_word(&NON_BALANCE_WORDS) {
        return false;
    }

    let has_code_without_column = currencies
        .iter()
        .filter(|currency| !column_currencies.contains(currency))
        .any(|currency| mentions_code(heading, &words, currency));
    let has_currency_name = words
        .iter()
        .any(|word| CURRENCY_WORDS.contains_with_typo(word));

    if column_currencies.is_empty() {
        has_code_without_column
            || has_currency_name
            || has_word(&DEBT_WORDS)
            || TOTAL_WORDS.contains(&words.concat())
    } else {
        // "Total in dollars" only converts the other columns.
        has_code_without_column || (has_currency_name && !has_word(&TOTAL_WORDS))
    }
}

fn mentions_code(heading: &str, words: &[String], currency: &ImportCurrency) -> bool {
    let code = currency.code.as_str().to_ascii_lowercase();
    if !currency.is_active {
        // Only in upper case: "all", "top" and "try" are also currency codes.
        return words.contains(&code) && heading.contains(currency.code.as_str());
    }
    is_mistyped_code(words, &code) || words.iter().any(|word| has_code_affix(word, &code))
}

/// True for "UDS balance", but not for "No" with the code "nok".
fn is_mistyped_code(words: &[String], code: &str) -> bool {
    let candidate: String = words
        .iter()
        .map(String::as_str)
        .filter(|word| !BALANCE_WORDS.contains(word))
        .collect();
    candidate.len() >= code.len() && osa_distance(&candidate, code) <= 1
}

/// True for "usd", "usd2026" and "balanceusd", but not for "details" with the code "ils".
fn has_code_affix(word: &str, code: &str) -> bool {
    word.strip_prefix(code)
        .or_else(|| word.strip_suffix(code))
        .is_some_and(|rest| !rest.contains(char::is_alphabetic) || BALANCE_WORDS.contains(rest))
}
