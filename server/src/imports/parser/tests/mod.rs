mod amounts;
mod csv_files;
mod headings;
mod rows;
mod xlsx_files;

use super::{Customer, ImportCurrency, ParsedFile, parse_file};
use crate::domain::money::CurrencyCode;
use crate::imports::problem::{ImportProblem, ImportProblemCode};

/// GBP and TRY are known but inactive.
fn parse_bytes(bytes: impl AsRef<[u8]>) -> ParsedFile {
    let currencies = [
        ("USD", 2),
        ("ILS", 2),
        ("JOD", 3),
        ("JPY", 0),
        ("GEL", 2),
        ("GBP", 2),
        ("TRY", 2),
    ];
    let currencies = currencies.map(|(code, exponent)| ImportCurrency {
        code: CurrencyCode::parse(code).unwrap(),
        exponent,
        is_active: !["GBP", "TRY"].contains(&code),
    });
    parse_file(bytes.as_ref(), &currencies)
}

#[track_caller]
fn expect_customers(bytes: impl AsRef<[u8]>) -> Vec<Customer> {
    let file = parse_bytes(bytes);
    assert_eq!(file.problems.items, []);
    file.customers
}

/// Each customer as `name|phone|ID number|note|balances`, with balances in order of code.
#[track_caller]
fn describe_customers(bytes: impl AsRef<[u8]>) -> Vec<String> {
    let describe_customer = |customer: Customer| {
        let mut balances: Vec<_> = customer
            .balances
            .iter()
            .map(|balance| format!("{} {}", balance.currency, balance.amount_minor))
            .collect();
        balances.sort();
        [
            customer.name.as_str(),
            customer.phone.as_ref().map_or("", |text| text.as_str()),
            customer.id_number.as_ref().map_or("", |text| text.as_str()),
            customer.note.as_ref().map_or("", |text| text.as_str()),
            &balances.join(", "),
        ]
        .join("|")
    };
    expect_customers(bytes)
        .into_iter()
        .map(describe_customer)
        .collect()
}

#[track_caller]
fn expect_amounts(bytes: impl AsRef<[u8]>) -> Vec<i64> {
    let balances = expect_customers(bytes)
        .into_iter()
        .flat_map(|customer| customer.balances);
    balances.map(|balance| balance.amount_minor).collect()
}

/// Asserts that the file has exactly one problem, with `expected_code`.
#[track_caller]
fn expect_problem(bytes: impl AsRef<[u8]>, expected_code: ImportProblemCode) -> ImportProblem {
    let mut file = parse_bytes(&bytes);
    let codes: Vec<_> = file
        .problems
        .items
        .iter()
        .map(|problem| problem.code)
        .collect();
    assert_eq!(
        codes,
        [expected_code],
        "{:.200}",
        String::from_utf8_lossy(bytes.as_ref())
    );
    file.problems.items.remove(0)
}
