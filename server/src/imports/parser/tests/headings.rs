use super::ImportProblemCode::*;
use super::{describe_customers, expect_amounts, expect_problem};

#[test]
fn a_file_without_a_name_column_is_refused() {
    expect_problem("Phone,USD\n059,5", MissingNameColumn);
}

#[test]
fn a_repeated_heading_is_refused() {
    expect_problem("Name,USD,usd\nDana,1,2", DuplicateColumn);
    expect_problem("Name,Phone,Phone\nDana,1,2", DuplicateColumn);
}

#[test]
fn the_documented_heading_is_preferred_to_a_synonym() {
    assert_eq!(
        describe_customers("ID,Customer,Name,ID number\n1,C-7,Dana,055"),
        ["Dana||055||"]
    );
}

#[test]
fn balances_in_an_inactive_currency_are_refused() {
    let problem = expect_problem("Name,GBP\nDana,5", CurrencyInactive);
    assert_eq!(problem.column_name.as_deref(), Some("GBP"));
}

#[test]
fn an_inactive_currency_without_balances_is_an_extra_column() {
    assert_eq!(expect_amounts("Name,GBP,TRY,JPY\nDana,0.00,,5"), [5]);
}

#[test]
fn balances_under_a_named_or_mistyped_currency_are_refused() {
    for heading in [
        "Balance",
        "Closing balance",
        "Dollars",
        "Dolars",
        "Canadian dollars",
        "NIS",
        "$",
        "¥",
        "دولار",
        "دنانير",
        "יתרה בשקלים",
        "UDS",
        "USDD balance",
        "balanceUsd",
        "USD debit",
        "Total USD",
        "GBP cash",
    ] {
        expect_problem(format!("Name,{heading}\nDana,5"), MissingCurrencyCode);
        expect_problem(format!("Name,JPY,{heading}\nDana,1,5"), MissingCurrencyCode);
    }
}

#[test]
fn debts_are_refused_only_in_a_file_without_a_currency_column() {
    for heading in ["Debit", "Balance due", "Total", "مدين", "חובה"] {
        expect_problem(format!("Name,{heading}\nDana,5"), MissingCurrencyCode);
        assert_eq!(expect_amounts(format!("Name,JPY,{heading}\nDana,1,5")), [1]);
    }
}

#[test]
fn other_numeric_columns_are_ignored() {
    for heading in [
        "Age",
        "ZIP",
        "Tel",
        "Details",
        "Try count",
        "Credit limit",
        "Limit in USD",
        "Dollar rate",
    ] {
        assert!(expect_amounts(format!("Name,{heading}\nDana,5")).is_empty());
    }
}

#[test]
fn a_converted_total_beside_the_balances_is_ignored() {
    for heading in ["Total USD", "Total in dollars"] {
        assert_eq!(
            expect_amounts(format!("Name,USD,{heading}\nDana,1,5")),
            [100]
        );
    }
}

#[test]
fn an_opening_balance_is_not_preferred_to_a_closing_one() {
    expect_problem("Name,Opening USD,Closing USD\nDana,1,2", DuplicateColumn);
}
