use serde::Deserialize;

use super::*;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Case {
    name: String,
    text: String,
    query: String,
    expected_match: bool,
}

fn load_cases() -> Vec<Case> {
    let cases: Vec<Case> =
        serde_json::from_str(include_str!("../../../../test/cases/search.json")).unwrap();
    assert!(!cases.is_empty());
    cases
}

#[test]
fn shared_cases_match_as_expected() {
    for case in load_cases() {
        let text = normalize_search_text(&case.text);

        let is_match = split_search_words(&case.query)
            .iter()
            .all(|word| text.contains(word));

        assert_eq!(is_match, case.expected_match, "{}", case.name);
    }
}

#[test]
fn ngrams_of_a_text_include_those_of_a_matching_query() {
    for case in load_cases().iter().filter(|case| case.expected_match) {
        let text_hashes = hash_ngrams(&normalize_search_text(&case.text));

        let query_hashes = hash_ngrams(&normalize_search_text(&case.query));

        assert!(
            query_hashes.iter().all(|hash| text_hashes.contains(hash)),
            "{}",
            case.name
        );
    }
}

#[test]
fn ngram_hashes_stay_compatible_with_stored_rows() {
    assert_eq!(hash_ngrams("ab"), [-28356, -3323, 31332]);
}

#[test]
fn direction_marks_and_repeated_whitespace_are_removed() {
    assert_eq!(
        normalize_search_text("\u{200F} Harbor\t\n Trading\u{202C} "),
        "harbor trading"
    );
}
