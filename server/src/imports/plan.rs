//! What importing a parsed file will do, given the accounts that exist.

use std::collections::HashSet;

use super::model::{ImportAmount, ImportPreview};
use super::parser::{Customer, OpeningBalance, ParsedFile};
use super::queries::ExistingAccount;
use crate::domain::money::{CurrencyCode, MAX_AMOUNT_MINOR};
use crate::domain::search::normalize_search_text;
use crate::domain::text::ShortText;
use crate::ledger::ImportedAccount;
use crate::reports::MinorSum;

const SAMPLE_ACCOUNT_COUNT: usize = 5;

#[derive(PartialEq, Eq, Hash)]
struct CustomerKey {
    name: String,
    phone: String,
    id_number: String,
}

impl CustomerKey {
    fn new(name: &str, phone: Option<&str>, id_number: Option<&str>) -> Self {
        Self {
            name: normalize_search_text(name),
            phone: normalize_identifier(phone),
            id_number: normalize_identifier(id_number),
        }
    }
}

/// Drops punctuation, and the leading zeros that a spreadsheet drops when it saves a CSV again.
fn normalize_identifier(text: Option<&str>) -> String {
    normalize_search_text(text.unwrap_or_default())
        .chars()
        .filter(|character| character.is_alphanumeric())
        .skip_while(|&character| character == '0')
        .collect()
}

/// Returns the new customers, then those that match one of `existing_accounts`.
pub fn partition_customers(
    customers: Vec<Customer>,
    existing_accounts: &[ExistingAccount],
) -> (Vec<Customer>, Vec<Customer>) {
    let existing_keys: HashSet<_> = existing_accounts
        .iter()
        .map(|account| {
            CustomerKey::new(
                &account.name,
                account.phone.as_deref(),
                account.id_number.as_deref(),
            )
        })
        .collect();
    customers.into_iter().partition(|customer| {
        !existing_keys.contains(&CustomerKey::new(
            customer.name.as_str(),
            customer.phone.as_ref().map(ShortText::as_str),
            customer.id_number.as_ref().map(ShortText::as_str),
        ))
    })
}

pub fn build_preview(
    file: ParsedFile,
    existing_accounts: &[ExistingAccount],
    active_codes: &[String],
) -> ImportPreview {
    let (customers, skipped_customers) = partition_customers(file.customers, existing_accounts);
    let totals = active_codes.iter().filter_map(|code| {
        let total = customers
            .iter()
            .flat_map(|customer| &customer.balances)
            .filter(|balance| balance.currency.as_str() == code)
            .map(|balance| i128::from(balance.amount_minor))
            .reduce(|sum, amount_minor| sum + amount_minor)?;
        Some(ImportAmount {
            currency: code.clone(),
            amount_minor: MinorSum(total),
        })
    });
    ImportPreview {
        account_count: customers.len(),
        totals: totals.collect(),
        sample_accounts: customers
            .iter()
            .take(SAMPLE_ACCOUNT_COUNT)
            .map(Into::into)
            .collect(),
        skipped_accounts: skipped_customers.iter().map(Into::into).collect(),
        ignored_columns: file.ignored_headings,
        errors: file.problems.items,
        error_count: file.problems.total_count,
    }
}

impl From<Customer> for ImportedAccount {
    fn from(customer: Customer) -> Self {
        Self {
            name: customer.name,
            phone: customer.phone,
            id_number: customer.id_number,
            note: customer.note,
            opening_balances: customer.balances.iter().flat_map(split_balance).collect(),
        }
    }
}

/// A balance may exceed the limit of one transaction's amount, and then takes several.
fn split_balance(balance: &OpeningBalance) -> Vec<(CurrencyCode, i64)> {
    let mut amounts = Vec::new();
    let mut remaining_minor = balance.amount_minor;
    while remaining_minor != 0 {
        let amount_minor = remaining_minor.clamp(-MAX_AMOUNT_MINOR, MAX_AMOUNT_MINOR);
        amounts.push((balance.currency.clone(), amount_minor));
        remaining_minor -= amount_minor;
    }
    amounts
}
