//! One row per account and one column per currency: the table that the import reads.

use super::labels::{self, Label};
use super::queries::AccountBalances;
use super::table::{CellValue, Column, Exponents, Layout, Row};
use crate::domain::language::Language;

const CUSTOMER_COLUMNS: [(Label, u8); 4] = [
    (labels::NAME, 30),
    (labels::PHONE, 17),
    (labels::ID_NUMBER, 15),
    (labels::NOTE, 30),
];
/// The id tells apart two customers whose other cells are equal.
const ACCOUNT_COLUMNS: [(Label, u8); 2] = [(labels::STATUS, 11), (labels::ACCOUNT_ID, 38)];
const BALANCE_COLUMN_WIDTH: u8 = 21;

pub fn build_template_layout(currency_codes: &[String], language: Language) -> Layout {
    let balance_columns = currency_codes.iter().map(|code| Column {
        heading: code.clone(),
        width: BALANCE_COLUMN_WIDTH,
        is_text: false,
    });
    Layout {
        sheet_name: labels::CUSTOMERS.get_text(language),
        is_right_to_left: language.is_right_to_left(),
        title: Some(labels::TEMPLATE_INSTRUCTIONS.get_text(language)),
        columns: build_text_columns(&CUSTOMER_COLUMNS, language)
            .chain(balance_columns)
            .collect(),
    }
}

pub fn build_layout(currency_codes: &[String], language: Language) -> Layout {
    let mut layout = Layout {
        sheet_name: labels::BALANCES.get_text(language),
        title: None,
        ..build_template_layout(currency_codes, language)
    };
    layout
        .columns
        .extend(build_text_columns(&ACCOUNT_COLUMNS, language));
    layout
}

pub fn build_row(
    account: &AccountBalances,
    currency_codes: &[String],
    exponents: &Exponents,
    language: Language,
) -> Row {
    let mut row = vec![
        account.name.as_str().into(),
        account.phone.as_deref().into(),
        account.id_number.as_deref().into(),
        account.note.as_deref().into(),
    ];
    row.extend(
        currency_codes
            .iter()
            .map(|code| match account.balances.get(code) {
                Some(&amount_minor) => exponents.convert_amount(amount_minor, code),
                None => CellValue::Empty,
            }),
    );
    let status = if account.archived {
        labels::ARCHIVED
    } else {
        labels::ACTIVE
    };
    row.extend([
        status.get_text(language).into(),
        CellValue::Text(account.id.to_string()),
    ]);
    row
}

fn build_text_columns(columns: &[(Label, u8)], language: Language) -> impl Iterator<Item = Column> {
    columns.iter().map(move |&(label, width)| Column {
        heading: label.get_text(language).to_owned(),
        width,
        is_text: true,
    })
}
