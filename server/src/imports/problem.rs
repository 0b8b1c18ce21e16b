//! What can be wrong with an import file, and where.

use serde::Serialize;
use utoipa::ToSchema;

const MAX_LISTED_PROBLEM_COUNT: usize = 200;
const MAX_VALUE_LENGTH: usize = 80;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, thiserror::Error)]
#[serde(rename_all = "snake_case")]
pub enum ImportProblemCode {
    #[error("The file cannot be read. Save it as XLSX or CSV, without a password.")]
    UnreadableFile,
    #[error("The text is in a legacy code page. Save the original file as XLSX or as CSV UTF-8.")]
    UnsupportedEncoding,
    #[error("The file holds too much data. Copy only the customers into a new file.")]
    FileTooLarge,
    #[error("The file has more than 20,000 rows. Split it into several files.")]
    TooManyRows,
    #[error("Several sheets list customers. Import one sheet per file.")]
    MultipleSheets,
    #[error("No column has the heading Name.")]
    MissingNameColumn,
    #[error("The file lists no customers.")]
    NoCustomers,
    #[error("Two columns have this heading. Remove or rename one.")]
    DuplicateColumn,
    #[error(
        "Head this column with its currency code, such as USD, or delete it if it holds no balances."
    )]
    MissingCurrencyCode,
    #[error("This currency is not active. Activate it in Settings, or remove the column.")]
    CurrencyInactive,
    #[error("A quotation mark in this row is not closed.")]
    UnclosedQuote,
    #[error("The row has more cells than headings. Quote each value that contains the separator.")]
    ExtraCells,
    #[error("This is a totals row. Delete it.")]
    TotalsRow,
    #[error("This row repeats an earlier row. Delete it, or add a phone to tell the two apart.")]
    DuplicateRow,
    #[error("The customer has no name.")]
    MissingName,
    #[error("The text is too long.")]
    TextTooLong,
    #[error("The text contains a control character. Type it again.")]
    InvalidText,
    #[error("The cell's formula has no result. Replace it with a value.")]
    FormulaError,
    #[error("Scientific notation hides digits. Write the number in full.")]
    ScientificNotation,
    #[error("This is not an amount in the column's currency.")]
    InvalidAmount,
    #[error("The separator could mark thousands or decimals. Write it like 1250 or like 1.2500.")]
    AmbiguousAmount,
    #[error("The amount has more decimals than its currency.")]
    TooManyDecimals,
    #[error("The amount is larger than a balance can be.")]
    AmountTooLarge,
}

#[derive(Clone, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportProblem {
    pub code: ImportProblemCode,
    /// As a spreadsheet numbers it, from 1. Null for a problem of the whole file.
    #[schema(required)]
    pub row_number: Option<u32>,
    /// The column's heading as the file spells it.
    #[schema(required)]
    pub column_name: Option<String>,
    /// The offending cell's first 80 characters, or the sheet names for `multiple_sheets`.
    #[schema(required)]
    pub value: Option<String>,
    /// The cause and its remedy in English.
    pub message: String,
}

impl ImportProblem {
    pub fn new(code: ImportProblemCode) -> Self {
        Self {
            code,
            row_number: None,
            column_name: None,
            value: None,
            message: code.to_string(),
        }
    }

    pub fn with_row(mut self, row_number: u32) -> Self {
        self.row_number = Some(row_number);
        self
    }

    pub fn with_column(mut self, column_name: &str) -> Self {
        self.column_name = Some(truncate_value(column_name));
        self
    }

    pub fn with_value(mut self, value: &str) -> Self {
        let value = truncate_value(value);
        self.message = format!("\"{value}\": {}", self.code);
        self.value = Some(value);
        self
    }
}

impl From<ImportProblemCode> for ImportProblem {
    fn from(code: ImportProblemCode) -> Self {
        Self::new(code)
    }
}

impl std::fmt::Display for ImportProblem {
    fn fmt(&self, formatter: &mut std::fmt::Formatter<'_>) -> std::fmt::Result {
        match (self.row_number, &self.column_name) {
            (Some(row), Some(column)) => write!(formatter, "Row {row}, column {column}: ")?,
            (Some(row), None) => write!(formatter, "Row {row}: ")?,
            (None, _) => {}
        }
        formatter.write_str(&self.message)
    }
}

/// Counts every problem and keeps the first ones, so that a wholly wrong file stays cheap.
#[derive(Debug, Default)]
pub struct ProblemList {
    pub items: Vec<ImportProblem>,
    pub total_count: usize,
}

impl ProblemList {
    pub fn push(&mut self, problem: ImportProblem) {
        self.total_count += 1;
        if self.items.len() < MAX_LISTED_PROBLEM_COUNT {
            self.items.push(problem);
        }
    }
}

pub fn truncate_value(value: &str) -> String {
    value.chars().take(MAX_VALUE_LENGTH).collect()
}
