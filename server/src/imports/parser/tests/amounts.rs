use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use super::ImportProblemCode::*;
use super::{expect_amounts, expect_problem, parse_bytes};

/// A semicolon-delimited file with one customer for each of `amounts`.
fn build_file(currency: &str, amounts: &[&str]) -> String {
    let rows = amounts
        .iter()
        .enumerate()
        .map(|(index, amount)| format!("C{index};{amount}\n"));
    format!("Name;{currency}\n{}", rows.collect::<String>())
}

#[test]
fn every_spelling_of_an_amount_has_the_same_value() {
    for text in [
        "1234567.5",
        "1234567,50",
        "1,234,567.50",
        "1.234.567,50",
        "1 234 567,50",
        "1\u{a0}234\u{202f}567.50",
        "1’234’567.50",
        "١٬٢٣٤٬٥٦٧٫٥٠",
        "۱۲۳۴۵۶۷.۵",
        "+1234567.500",
        "$1,234,567.50",
        "1234567.50 usd",
    ] {
        assert_eq!(
            expect_amounts(build_file("USD", &[text])),
            [123_456_750],
            "{text}"
        );
    }
}

#[test]
fn every_spelling_of_a_negative_has_the_same_value() {
    for text in [
        "-12.50",
        "−12.50",
        "–12.50",
        "- 12.50",
        "12.50-",
        "(12.50)",
        "-₪12.50",
        "₪ -12.50",
        "₪ (12.50)",
        "12.50- ש״ח",
        "\u{200e}-\u{200e}12.50",
        "\u{61c}-١٢٫٥",
    ] {
        assert_eq!(
            expect_amounts(build_file("ILS", &[text])),
            [-1250],
            "{text}"
        );
    }
}

#[test]
fn zeros_and_dashes_give_no_balance() {
    assert!(expect_amounts(build_file("USD", &["0", "0.00", "-", "$ -", "", "-0"])).is_empty());
}

#[test]
fn text_that_is_not_one_amount_is_refused() {
    for text in [
        "n/a", "NaN", "about 5", "1,23,4", "1.2.3", "12 34", "--5", "(-5)", "5%", "€50", "1$5",
        "100 CR", "100²", ".",
    ] {
        expect_problem(build_file("USD", &[text]), InvalidAmount);
    }
}

#[test]
fn a_lone_number_with_two_readings_is_ambiguous() {
    expect_problem(build_file("JOD", &["1,250", "300"]), AmbiguousAmount);
    expect_problem(build_file("JOD", &["1.250"]), AmbiguousAmount);
    expect_problem(build_file("USD", &["12.345"]), AmbiguousAmount);
    expect_problem("Name,JOD\nDana,\"1,250\"", AmbiguousAmount);
}

#[test]
fn another_amount_settles_the_reading() {
    assert_eq!(
        expect_amounts(build_file("JOD", &["1,250", "7.5"])),
        [1_250_000, 7500]
    );
    assert_eq!(
        expect_amounts(build_file("JOD", &["1,250", "7,5"])),
        [1250, 7500]
    );
    assert_eq!(
        expect_amounts(build_file("JOD", &["1.250", "2.000.000"]))[0],
        1_250_000
    );
}

#[test]
fn another_column_settles_the_reading() {
    assert_eq!(expect_amounts("Name;JOD;USD\nDana;1,250;7,50"), [1250, 750]);
}

#[test]
fn conflicting_amounts_settle_nothing() {
    expect_problem(build_file("JOD", &["1,250", "7.5", "7,5"]), AmbiguousAmount);
}

#[test]
fn a_comma_before_three_digits_groups_in_a_currency_with_fewer_decimals() {
    assert_eq!(expect_amounts(build_file("USD", &["1,250"])), [125_000]);
    assert_eq!(expect_amounts(build_file("JPY", &["1,250"])), [1250]);
}

#[test]
fn dollars_settle_a_comma_in_dinars_only_if_they_cannot_be_padded() {
    expect_problem("Name;USD;JOD\nDana;12,500;26,233", AmbiguousAmount);
    for text in [
        "Name;USD;JOD\nDana;12,505;26,233",
        "Name,USD,JOD\nDana,\"12,500\",\"26,233\"",
    ] {
        assert_eq!(expect_amounts(text)[1], 26_233_000);
    }
}

#[test]
fn a_point_marks_decimals_in_a_comma_delimited_file() {
    assert_eq!(expect_amounts("Name,JOD\nDana,1.250"), [1250]);
    assert_eq!(expect_amounts("Name,JOD\nDana,26.233"), [26_233]);
}

#[test]
fn a_third_decimal_is_padding_only_if_other_amounts_have_one() {
    expect_problem(build_file("USD", &["2,450", "12,5"]), AmbiguousAmount);
    assert_eq!(
        expect_amounts(build_file("USD", &["2,450", "0,500"])),
        [245, 50]
    );
}

#[test]
fn the_spellings_that_the_ambiguity_message_suggests_are_accepted() {
    assert_eq!(
        expect_amounts(build_file("JOD", &["1250", "1.2500"])),
        [1_250_000, 1250]
    );
}

#[test]
fn excess_decimals_are_never_rounded() {
    expect_problem("Name,USD\nDana,12.345", TooManyDecimals);
    expect_problem("Name,JPY\nDana,12.5", TooManyDecimals);
}

#[test]
fn scientific_notation_is_refused() {
    expect_problem(build_file("USD", &["1.23457E+11"]), ScientificNotation);
}

#[test]
fn an_amount_past_the_balance_limit_is_refused() {
    expect_problem(build_file("JPY", &["9000000000000001"]), AmountTooLarge);
    expect_problem(build_file("JPY", &[&"9".repeat(60)]), AmountTooLarge);
}

fn format_dinars(amount_minor: i64, group_separator: &str, decimal_separator: char) -> String {
    let mut text = (amount_minor / 1000).to_string();
    for index in (1..text.len()).rev().skip(2).step_by(3) {
        text.insert_str(index, group_separator);
    }
    match amount_minor % 1000 {
        0 => text,
        fraction => format!("{text}{decimal_separator}{fraction:03}"),
    }
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(9),
        failure_persistence: None,
        ..Default::default()
    })]

    #[test]
    fn a_consistent_file_is_read_exactly_or_called_ambiguous(
        amounts in prop::collection::vec(
            prop_oneof![1..2_000_000_i64, (1..2_000_000_i64).prop_map(|dinars| dinars * 1000)],
            1..4,
        ),
        (group, decimal) in prop::sample::select(
            &[("", '.'), (",", '.'), ("", ','), (".", ','), (" ", ',')][..],
        ),
    ) {
        let texts: Vec<_> =
            amounts.iter().map(|&amount| format_dinars(amount, group, decimal)).collect();
        let texts: Vec<_> = texts.iter().map(String::as_str).collect();

        let file = parse_bytes(build_file("JOD", &texts));

        prop_assert_eq!(file.customers.len() + file.problems.total_count, amounts.len());
        prop_assert!(file.problems.items.iter().all(|problem| problem.code == AmbiguousAmount));
        for customer in file.customers {
            let expected = amounts[customer.row_number as usize - 2];
            prop_assert_eq!(customer.balances[0].amount_minor, expected);
        }
    }
}
