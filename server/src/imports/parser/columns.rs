//! Decides what each column of the header holds.

use std::collections::HashSet;

use super::ImportCurrency;
use super::balance_heuristic::suggests_balances;
use super::header::{Heading, TextField, classify_heading};
use super::sheet::{Cell, Row};
use crate::imports::problem::ImportProblemCode::{
    self, CurrencyInactive, DuplicateColumn, MissingCurrencyCode, MissingNameColumn,
};
use crate::imports::problem::{ImportProblem, ProblemList, truncate_value};

const MAX_LISTED_HEADING_COUNT: usize = 100;

/// Each column is represented by its heading cell.
pub struct Columns<'a> {
    pub name: &'a Cell,
    pub phone: Option<&'a Cell>,
    pub id_number: Option<&'a Cell>,
    pub note: Option<&'a Cell>,
    pub balances: Vec<BalanceColumn<'a>>,
}

pub struct BalanceColumn<'a> {
    pub heading: &'a Cell,
    pub currency: &'a ImportCurrency,
}

impl Columns<'_> {
    pub fn list_ignored_headings(&self, header: &Row) -> Vec<String> {
        let text_headings = [Some(self.name), self.phone, self.id_number, self.note];
        header
            .cells
            .iter()
            .filter(|&cell| !text_headings.contains(&Some(cell)))
            .filter(|&cell| self.balances.iter().all(|column| column.heading != cell))
            .take(MAX_LISTED_HEADING_COUNT)
            .map(|cell| truncate_value(&cell.text))
            .collect()
    }
}

pub fn map_columns<'a>(
    header: &'a Row,
    data_rows: &[Row],
    currencies: &'a [ImportCurrency],
    problems: &mut ProblemList,
) -> Result<Columns<'a>, ImportProblemCode> {
    let headings: Vec<_> = header
        .cells
        .iter()
        .map(|cell| (cell, classify_heading(&cell.text)))
        .collect();
    let mut report_problem = |code, heading: &Cell| {
        let problem = ImportProblem::new(code).with_row(header.number);
        problems.push(problem.with_column(&heading.text).with_value(&heading.text));
    };
    let mut find_column = |field| find_text_column(&headings, field, &mut report_problem);
    Ok(Columns {
        name: find_column(TextField::Name).ok_or(MissingNameColumn)?,
        phone: find_column(TextField::Phone),
        id_number: find_column(TextField::IdNumber),
        note: find_column(TextField::Note),
        balances: find_balance_columns(&headings, data_rows, currencies, &mut report_problem),
    })
}

fn find_text_column<'a>(
    headings: &[(&'a Cell, Heading)],
    expected_field: TextField,
    report_problem: &mut impl FnMut(ImportProblemCode, &Cell),
) -> Option<&'a Cell> {
    let mut candidates: Vec<_> = headings
        .iter()
        .filter_map(|(cell, heading)| match *heading {
            Heading::Text { field, rank } if field == expected_field => Some((rank, *cell)),
            _ => None,
        })
        .collect();
    candidates.sort_by_key(|&(rank, _)| rank);
    if let [(best_rank, _), (next_rank, cell), ..] = candidates[..]
        && best_rank == next_rank
    {
        report_problem(DuplicateColumn, cell);
    }
    candidates.first().map(|&(_, cell)| cell)
}

fn find_balance_columns<'a>(
    headings: &[(&'a Cell, Heading)],
    data_rows: &[Row],
    currencies: &'a [ImportCurrency],
    report_problem: &mut impl FnMut(ImportProblemCode, &Cell),
) -> Vec<BalanceColumn<'a>> {
    let find_currency = |heading: &Heading| match heading {
        Heading::Code(code) => currencies
            .iter()
            .find(|currency| currency.code.as_str() == code),
        _ => None,
    };
    let column_currencies: Vec<_> = headings
        .iter()
        .filter_map(|(_, heading)| find_currency(heading))
        .collect();
    let nonzero_column_indexes = find_nonzero_columns(data_rows);

    let mut columns: Vec<BalanceColumn<'a>> = Vec::new();
    for &(heading, ref kind) in headings {
        match find_currency(kind) {
            Some(currency) if columns.iter().any(|column| column.currency == currency) => {
                report_problem(DuplicateColumn, heading);
            }
            Some(currency) if currency.is_active => {
                columns.push(BalanceColumn { heading, currency })
            }
            _ if !nonzero_column_indexes.contains(&heading.column_index) => {}
            Some(_) => report_problem(CurrencyInactive, heading),
            None => {
                let has_balances = match kind {
                    Heading::Text { .. } => false,
                    Heading::BalanceWithoutCode => true,
                    _ => suggests_balances(&heading.text, currencies, &column_currencies),
                };
                if has_balances {
                    report_problem(MissingCurrencyCode, heading);
                }
            }
        }
    }
    columns
}

fn find_nonzero_columns(rows: &[Row]) -> HashSet<u32> {
    let is_nonzero_digit = |character: char| character.is_numeric() && !"0٠۰".contains(character);
    rows.iter()
        .flat_map(|row| &row.cells)
        .filter(|cell| cell.text.contains(is_nonzero_digit))
        .map(|cell| cell.column_index)
        .collect()
}
