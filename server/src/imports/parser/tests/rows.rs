use super::ImportProblemCode::*;
use super::{describe_customers, expect_amounts, expect_customers, expect_problem, parse_bytes};

#[test]
fn only_the_name_is_required() {
    assert_eq!(describe_customers("Name\nDana"), ["Dana||||"]);
}

#[test]
fn a_balance_without_a_name_is_refused() {
    expect_problem("Name,USD\nDana,5\n,7", MissingName);
}

#[test]
fn a_prefilled_row_is_skipped() {
    assert_eq!(expect_customers("#,Name,USD\n1,Dana,5\n2,,0").len(), 1);
}

#[test]
fn a_labelled_totals_row_is_refused() {
    for label in [
        "TOTAL:",
        "Grand total",
        "Total USD",
        "المجموع بالدولار",
        "الإجمالي",
        "المجموع الكلي",
        "סה\"כ",
        "סך הכול",
    ] {
        let problem = expect_problem(format!("Name,USD\nDana,5\n{label},99\nOmar,7"), TotalsRow);
        assert_eq!(problem.row_number, Some(3));
    }
}

#[test]
fn a_totals_row_is_recognized_by_its_sums() {
    expect_problem("Name,USD\nDana,5\nOmar,7\n,12", TotalsRow);
    expect_problem("Name,USD\nDana,5\nOmar,7\nTotal for June,12", TotalsRow);
    expect_problem(
        "Name,USD,ILS\nA,1,2\nB,3,4\nC,5,7\nEveryone,9,13",
        TotalsRow,
    );
}

#[test]
fn a_customer_that_resembles_a_totals_row_is_imported() {
    assert_eq!(
        expect_customers("Name,USD\nDana,5\nOmar,5\nLina,10").len(),
        3
    );
    assert_eq!(
        expect_customers("Name,USD\nDana,5\nTotal Energies,8").len(),
        2
    );
}

#[test]
fn a_row_that_was_pasted_twice_is_refused() {
    expect_problem("Name,USD\nDana,5\nOmar,7\nDana,5", DuplicateRow);
}

#[test]
fn namesakes_are_separate_customers() {
    assert_eq!(expect_amounts("Name,JPY\nDana,5\nDana,7"), [5, 7]);
}

#[test]
fn escapes_that_keep_a_leading_zero_are_removed() {
    assert_eq!(
        describe_customers("Name,Phone,ID number\nDana,=\"059\",'012"),
        ["Dana|059|012||"]
    );
}

#[test]
fn a_phone_in_scientific_notation_is_refused() {
    expect_problem("Name,Phone\nDana,9.72501E+11", ScientificNotation);
}

#[test]
fn text_past_its_limit_is_refused() {
    expect_problem(format!("Name\n{}", "م".repeat(201)), TextTooLong);
    expect_problem(format!("Name,Phone\nDana,{}", "5".repeat(51)), TextTooLong);
}

#[test]
fn a_nul_character_is_refused() {
    expect_problem("Name\nDa\0na", InvalidText);
}

#[test]
fn a_formula_error_is_refused() {
    expect_problem("Name,USD\n#REF!,5", FormulaError);
}

#[test]
fn every_problem_is_counted_and_the_first_two_hundred_are_listed() {
    let rows: String = (0..250).map(|index| format!("C{index},x\n")).collect();
    let problems = parse_bytes(format!("Name,USD\n{rows}")).problems;
    assert_eq!((problems.items.len(), problems.total_count), (200, 250));
}
