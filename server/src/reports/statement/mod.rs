//! One account's entries in a period, per currency, with a running balance.

mod model;
mod queries;

use std::collections::HashMap;

use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

pub use self::model::Statement;
use self::model::{CurrencyStatement, StatementEntry, StatementEntryKind, StatementExchange};
use self::queries::EntryRow;
use super::MinorSum;
use super::currency_order::sort_by_currency;
use super::period::Period;
use crate::business::Business;
use crate::domain::breakdown::{RateDirection, TransactionType};
use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_ENTRY_COUNT: i64 = 20_000;

pub async fn build_statement(
    connection: &mut PgConnection,
    business: Business,
    account_id: Uuid,
    period: Period,
) -> ApiResult<Statement> {
    let account = queries::find_account(connection, business.id, account_id)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    let entry_count = queries::count_entries(connection, &account, period).await?;
    if entry_count > MAX_ENTRY_COUNT {
        let message = format!(
            "The statement has {entry_count} entries and the limit is {MAX_ENTRY_COUNT}. \
             Shorten the date range."
        );
        return Err(ApiError::invalid_field("endDate", message));
    }

    let mut sections = HashMap::new();
    for (currency, opening) in queries::list_opening_balances(connection, &account, period).await? {
        sections.insert(currency.clone(), create_section(currency, opening));
    }
    for row in queries::list_entries(connection, &account, period).await? {
        let section = sections
            .entry(row.entry_currency.clone())
            .or_insert_with_key(|currency| create_section(currency.clone(), MinorSum(0)));
        append_entry(section, row);
    }
    Ok(Statement {
        account,
        start_date: period.start_date,
        end_date: period.end_date,
        generated_at: Timestamp::now(),
        entry_count,
        currencies: sort_by_currency(sections, &business.currencies),
        business_name: business.name,
    })
}

fn create_section(currency: String, opening_minor: MinorSum) -> CurrencyStatement {
    CurrencyStatement {
        currency,
        opening_minor,
        closing_minor: opening_minor,
        ..CurrencyStatement::default()
    }
}

fn append_entry(section: &mut CurrencyStatement, row: EntryRow) {
    let amount = i128::from(row.entry_amount_minor);
    let commission = i128::from(match (row.is_receiving_side, row.is_reversal) {
        (true, _) => 0,
        (false, false) => row.commission_minor,
        (false, true) => -row.commission_minor,
    });
    section.commission_minor.0 += commission;
    section.debit_minor.0 -= amount.min(0);
    section.credit_minor.0 += amount.max(0);
    section.closing_minor.0 += amount;

    let posting_date = row.posting_date.to_jiff();
    let received_date = row.received_date.to_jiff();
    section.entries.push(StatementEntry {
        transaction_id: row.transaction_id,
        sequence_number: row.sequence_number,
        transaction_type: row.transaction_type,
        kind: classify_entry(&row),
        is_reversal: row.is_reversal,
        posting_date,
        received_date: (!row.is_reversal && received_date > posting_date).then_some(received_date),
        void_posting_date: row
            .void_posting_date
            .filter(|_| !row.is_reversal)
            .map(Into::into),
        exchange: describe_exchange(&row),
        other_account_name: row.other_account_name,
        memo: row.memo,
        commission_minor: MinorSum(commission),
        amount_minor: MinorSum(amount),
        debit_minor: (amount < 0).then_some(MinorSum(-amount)),
        credit_minor: (amount > 0).then_some(MinorSum(amount)),
        balance_minor: section.closing_minor,
    });
}

fn classify_entry(row: &EntryRow) -> StatementEntryKind {
    match (row.transaction_type, row.is_receiving_side) {
        _ if row.is_opening_balance => StatementEntryKind::OpeningBalance,
        (TransactionType::Deposit, _) => StatementEntryKind::Deposit,
        (TransactionType::Withdrawal, _) => StatementEntryKind::Withdrawal,
        (TransactionType::Exchange, false) => StatementEntryKind::ExchangeOut,
        (TransactionType::Exchange, true) => StatementEntryKind::ExchangeIn,
        (TransactionType::Transfer, false) => StatementEntryKind::TransferOut,
        (TransactionType::Transfer, true) => StatementEntryKind::TransferIn,
    }
}

fn describe_exchange(row: &EntryRow) -> Option<StatementExchange> {
    let to_currency = row.to_currency.as_ref()?;
    let (rate_base, rate_quote) = match row.rate_direction? {
        RateDirection::Multiply => (&row.currency, to_currency),
        RateDirection::Divide => (to_currency, &row.currency),
    };
    Some(StatementExchange {
        currency: row.currency.clone(),
        amount_minor: row.amount_minor.into(),
        to_currency: to_currency.clone(),
        to_amount_minor: row.to_amount_minor?.into(),
        rate: row.rate.clone()?,
        rate_base: rate_base.clone(),
        rate_quote: rate_quote.clone(),
    })
}
