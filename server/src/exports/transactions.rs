//! One row per transaction.

use jiff::tz::TimeZone;

use super::labels::{self, Label};
use super::table::{CellValue, Column, Exponents, Layout, Row};
use crate::domain::breakdown::{RateDirection, TransactionType};
use crate::domain::language::Language;
use crate::ledger::Transaction;

/// Headings and widths, in the order of `build_row`'s cells.
const COLUMNS: [(Label, u8); 21] = [
    (labels::NUMBER, 11),
    (labels::DATE, 12),
    (labels::TIME, 9),
    (labels::TYPE, 16),
    (labels::STATUS, 10),
    (labels::CUSTOMER, 28),
    (labels::CURRENCY, 12),
    (labels::AMOUNT, 21),
    (labels::COMMISSION, 16),
    (labels::NET, 21),
    (labels::TO_CUSTOMER, 28),
    (labels::TO_CURRENCY, 14),
    (labels::CONVERTED_AMOUNT, 21),
    (labels::RATE, 14),
    (labels::RATE_PAIR, 14),
    (labels::MEMO, 36),
    (labels::RECORDED_BY, 18),
    (labels::APPROVED_BY, 18),
    (labels::VOID_DATE, 14),
    (labels::VOIDED_BY, 18),
    (labels::VOID_REASON, 30),
];

pub fn build_layout(language: Language) -> Layout {
    let columns = COLUMNS.map(|(label, width)| Column {
        heading: label.get_text(language).to_owned(),
        width,
        is_text: false,
    });
    Layout {
        sheet_name: labels::TRANSACTIONS.get_text(language),
        is_right_to_left: language.is_right_to_left(),
        title: None,
        columns: columns.into(),
    }
}

pub fn build_row(
    transaction: &Transaction,
    exponents: &Exponents,
    time_zone: &TimeZone,
    language: Language,
) -> Row {
    let convert_amount =
        |amount_minor| exponents.convert_amount(amount_minor, &transaction.currency);
    let converted_amount = transaction
        .to_amount_minor
        .zip(transaction.to_currency.as_deref())
        .map(|(amount_minor, currency)| exponents.convert_amount(amount_minor, currency));
    // A rate has at most 15 significant digits, so a spreadsheet holds it exactly.
    let rate = transaction.rate.as_ref().and_then(|rate| rate.parse().ok());
    let status = transaction
        .voided_at
        .map_or(labels::SAVED, |_| labels::VOIDED);

    let cells: [CellValue; COLUMNS.len()] = [
        CellValue::Number(transaction.sequence_number as f64),
        CellValue::Date(transaction.posting_date),
        CellValue::Time(time_zone.to_datetime(transaction.occurred_at).time()),
        get_type_label(transaction).get_text(language).into(),
        status.get_text(language).into(),
        transaction.account_name.as_str().into(),
        transaction.currency.as_str().into(),
        convert_amount(transaction.amount_minor),
        convert_amount(transaction.commission_minor),
        convert_amount(transaction.net_minor),
        transaction.to_account_name.as_deref().into(),
        transaction.to_currency.as_deref().into(),
        converted_amount.unwrap_or_default(),
        rate.map_or(CellValue::Empty, CellValue::Number),
        format_rate_pair(transaction).map_or(CellValue::Empty, CellValue::Text),
        transaction.memo.as_deref().into(),
        transaction.created_by_name.as_str().into(),
        transaction.approved_by_name.as_deref().into(),
        transaction
            .void_posting_date
            .map_or(CellValue::Empty, CellValue::Date),
        transaction.voided_by_name.as_deref().into(),
        transaction.void_reason.as_deref().into(),
    ];
    cells.into()
}

fn get_type_label(transaction: &Transaction) -> Label {
    match transaction.transaction_type {
        _ if transaction.is_opening_balance => labels::OPENING_BALANCE,
        TransactionType::Deposit => labels::DEPOSIT,
        TransactionType::Withdrawal => labels::WITHDRAWAL,
        TransactionType::Exchange => labels::EXCHANGE,
        TransactionType::Transfer => labels::TRANSFER,
    }
}

/// "USD/LBP" when the rate is the price of 1 USD in LBP.
fn format_rate_pair(transaction: &Transaction) -> Option<String> {
    let (currency, to_currency) = (&transaction.currency, transaction.to_currency.as_ref()?);
    Some(match transaction.rate_direction? {
        RateDirection::Multiply => format!("{currency}/{to_currency}"),
        RateDirection::Divide => format!("{to_currency}/{currency}"),
    })
}
