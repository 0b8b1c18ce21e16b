//! Reads one data row as a customer.

use super::amount::is_scientific_notation;
use super::columns::Columns;
use super::notation::Notation;
use super::sheet::{Cell, Row};
use super::{Customer, OpeningBalance};
use crate::domain::text::{BoundedText, LongText, Name, ShortText, TextError};
use crate::imports::problem::ImportProblem;
use crate::imports::problem::ImportProblemCode::{
    self, FormulaError, InvalidText, MissingName, ScientificNotation, TextTooLong,
    UnsupportedEncoding,
};

const FORMULA_ERRORS: [&str; 9] = [
    "#N/A", "#REF!", "#VALUE!", "#DIV/0!", "#NAME?", "#NUM!", "#NULL!", "#SPILL!", "#ERROR!",
];
/// A spreadsheet replaces the digits of a number after the fifteenth with zeros.
const MIN_ROUNDED_NUMBER: f64 = 1e15;

pub struct RowValues {
    pub name: Option<Name>,
    pub phone: Option<ShortText>,
    pub id_number: Option<ShortText>,
    note: Option<LongText>,
    pub balances: Vec<OpeningBalance>,
}

impl RowValues {
    /// True for a row that has only zeros or extra columns, such as a prefilled row number.
    pub fn is_blank(&self) -> bool {
        self.name.is_none()
            && self.phone.is_none()
            && self.id_number.is_none()
            && self.note.is_none()
            && self.balances.is_empty()
    }

    pub fn into_customer(self, row_number: u32) -> Option<Customer> {
        Some(Customer {
            row_number,
            name: self.name?,
            phone: self.phone,
            id_number: self.id_number,
            note: self.note,
            balances: self.balances,
        })
    }
}

/// Returns the cells that could be read, and a problem for each one that could not.
pub fn read_row(
    row: &Row,
    columns: &Columns<'_>,
    notation: &Notation,
) -> (RowValues, Vec<ImportProblem>) {
    let mut reader = CellReader {
        row,
        problems: Vec::new(),
    };
    let values = RowValues {
        name: reader.read_cell(Some(columns.name), parse_name),
        phone: reader.read_cell(columns.phone, parse_identifier),
        id_number: reader.read_cell(columns.id_number, parse_identifier),
        note: reader.read_cell(columns.note, |cell| parse_text(&cell.text)),
        balances: columns
            .balances
            .iter()
            .filter_map(|column| {
                let parse_amount = |cell: &Cell| notation.read_amount(cell, column.currency);
                let amount_minor = reader.read_cell(Some(column.heading), parse_amount)?;
                (amount_minor != 0).then(|| OpeningBalance {
                    currency: column.currency.code.clone(),
                    amount_minor,
                })
            })
            .collect(),
    };

    let mut problems = reader.problems;
    let is_blank = values.is_blank() && problems.is_empty();
    if !is_blank && row.get_cell(columns.name.column_index).is_none() {
        let problem = ImportProblem::new(MissingName).with_row(row.number);
        problems.insert(0, problem.with_column(&columns.name.text));
    }
    (values, problems)
}

struct CellReader<'a> {
    row: &'a Row,
    problems: Vec<ImportProblem>,
}

impl CellReader<'_> {
    fn read_cell<T>(
        &mut self,
        heading: Option<&Cell>,
        parse_cell: impl Fn(&Cell) -> Result<T, ImportProblemCode>,
    ) -> Option<T> {
        let heading = heading?;
        let cell = self.row.get_cell(heading.column_index)?;
        let result = if FORMULA_ERRORS.contains(&cell.text.as_str()) {
            Err(FormulaError)
        } else {
            parse_cell(cell)
        };
        if let Err(code) = result {
            let problem = ImportProblem::new(code).with_row(self.row.number);
            self.problems
                .push(problem.with_column(&heading.text).with_value(&cell.text));
        }
        result.ok()
    }
}

fn parse_name(cell: &Cell) -> Result<Name, ImportProblemCode> {
    let name = cell
        .text
        .replace("\r\n", " ")
        .replace(['\r', '\n', '\t'], " ");
    if name
        .bytes()
        .all(|byte| byte.is_ascii_punctuation() || byte == b' ')
    {
        // Saving in a code page that lacks Arabic or Hebrew turns each letter into "?".
        let is_garbled = name.contains("??");
        return Err(if is_garbled {
            UnsupportedEncoding
        } else {
            MissingName
        });
    }
    parse_text(&name)
}

/// Reads a phone or an ID number.
fn parse_identifier(cell: &Cell) -> Result<ShortText, ImportProblemCode> {
    let is_rounded = cell
        .number
        .is_some_and(|number| number >= MIN_ROUNDED_NUMBER);
    if is_rounded || is_scientific_notation(&cell.text) {
        return Err(ScientificNotation);
    }
    // `="059"` and `'059` are how a CSV keeps a spreadsheet from dropping the zero.
    let text = cell.text.as_str();
    let unescaped_text = text
        .strip_prefix("=\"")
        .and_then(|rest| rest.strip_suffix('"'))
        .or_else(|| text.strip_prefix('\''));
    parse_text(unescaped_text.unwrap_or(text))
}

fn parse_text<const MIN: usize, const MAX: usize>(
    text: &str,
) -> Result<BoundedText<MIN, MAX>, ImportProblemCode> {
    if text.contains(char::REPLACEMENT_CHARACTER) {
        return Err(UnsupportedEncoding);
    }
    BoundedText::parse(text).map_err(|error| match error {
        TextError::TooLong(_) => TextTooLong,
        _ => InvalidText,
    })
}
