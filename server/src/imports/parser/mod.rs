//! Turns an uploaded XLSX or CSV file into customers and problems. It does no I/O.

mod amount;
mod balance_heuristic;
mod columns;
mod csv_reader;
mod header;
mod notation;
mod number_format;
mod row_reader;
mod sheet;
#[cfg(test)]
mod tests;
mod totals;
mod vocabulary;
mod xlsx_reader;

use std::collections::HashSet;

use self::columns::{Columns, map_columns};
use self::header::{MAX_HEADER_SEARCH_ROW_COUNT, find_header};
use self::notation::Notation;
use self::sheet::{Row, Sheet};
use self::totals::TotalsDetector;
use super::problem::{ImportProblem, ImportProblemCode, ProblemList};
use crate::domain::money::CurrencyCode;
use crate::domain::text::{LongText, Name, ShortText};

const MAX_DATA_ROW_COUNT: usize = 20_000;
const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";
/// Starts an XLS file, and an XLSX file that has a password.
const COMPOUND_FILE_SIGNATURE: &[u8] = b"\xD0\xCF\x11\xE0";

#[derive(Debug, PartialEq, Eq)]
pub struct ImportCurrency {
    pub code: CurrencyCode,
    pub exponent: usize,
    pub is_active: bool,
}

#[derive(Debug, PartialEq, Eq)]
pub struct OpeningBalance {
    pub currency: CurrencyCode,
    /// Never zero. Positive when the office owes the customer.
    pub amount_minor: i64,
}

#[derive(Debug, PartialEq, Eq)]
pub struct Customer {
    pub row_number: u32,
    pub name: Name,
    pub phone: Option<ShortText>,
    pub id_number: Option<ShortText>,
    pub note: Option<LongText>,
    pub balances: Vec<OpeningBalance>,
}

#[derive(Debug, Default)]
pub struct ParsedFile {
    /// The rows that have no problem.
    pub customers: Vec<Customer>,
    pub ignored_headings: Vec<String>,
    pub problems: ProblemList,
}

/// `currencies` lists every known currency, so that an inactive one is told from an extra column.
pub fn parse_file(bytes: &[u8], currencies: &[ImportCurrency]) -> ParsedFile {
    try_parse_file(bytes, currencies).unwrap_or_else(|problem| {
        let mut parsed_file = ParsedFile::default();
        parsed_file.problems.push(problem);
        parsed_file
    })
}

/// Fails with a problem that leaves no row readable.
fn try_parse_file(
    bytes: &[u8],
    currencies: &[ImportCurrency],
) -> Result<ParsedFile, ImportProblem> {
    let max_row_count = MAX_HEADER_SEARCH_ROW_COUNT + MAX_DATA_ROW_COUNT + 1;
    let (sheets, is_comma_delimited) = if bytes.starts_with(ZIP_SIGNATURE) {
        (xlsx_reader::read_xlsx(bytes, max_row_count)?, false)
    } else if bytes.starts_with(COMPOUND_FILE_SIGNATURE) {
        return Err(ImportProblemCode::UnreadableFile.into());
    } else {
        let csv_file = csv_reader::read_csv(bytes, max_row_count)?;
        (vec![csv_file.sheet], csv_file.delimiter == b',')
    };
    let (header, data_rows) = find_table(&sheets)?;
    if data_rows.len() > MAX_DATA_ROW_COUNT {
        return Err(ImportProblemCode::TooManyRows.into());
    }

    let mut problems = ProblemList::default();
    let columns = map_columns(header, data_rows, currencies, &mut problems)?;
    let amounts = data_rows.iter().flat_map(|row| {
        columns.balances.iter().filter_map(|column| {
            Some((row.get_cell(column.heading.column_index)?, column.currency))
        })
    });
    let notation = Notation::detect(amounts, is_comma_delimited);
    let customers = read_customers(header, data_rows, &columns, &notation, &mut problems);
    if customers.is_empty() && problems.total_count == 0 {
        return Err(ImportProblemCode::NoCustomers.into());
    }
    Ok(ParsedFile {
        customers,
        ignored_headings: columns.list_ignored_headings(header),
        problems,
    })
}

/// Returns the header and the data rows of the one sheet that lists customers.
fn find_table(sheets: &[Sheet]) -> Result<(&Row, &[Row]), ImportProblem> {
    let mut tables: Vec<_> = sheets
        .iter()
        .filter_map(|sheet| Some((sheet, find_header(&sheet.rows)?)))
        .collect();
    if tables.is_empty() && sheets.iter().any(|sheet| !sheet.rows.is_empty()) {
        return Err(ImportProblemCode::MissingNameColumn.into());
    }
    tables.retain(|(sheet, header)| header.row_index + 1 < sheet.rows.len());
    // A cover sheet can have a lone "Name" cell.
    if tables.iter().any(|(_, header)| header.heading_count > 1) {
        tables.retain(|(_, header)| header.heading_count > 1);
    }
    match tables.as_slice() {
        [] => Err(ImportProblemCode::NoCustomers.into()),
        [(sheet, header)] => Ok((
            &sheet.rows[header.row_index],
            &sheet.rows[header.row_index + 1..],
        )),
        _ => {
            let names: Vec<_> = tables
                .iter()
                .map(|(sheet, _)| sheet.name.as_str())
                .collect();
            Err(ImportProblem::new(ImportProblemCode::MultipleSheets).with_value(&names.join(", ")))
        }
    }
}

fn read_customers(
    header: &Row,
    data_rows: &[Row],
    columns: &Columns<'_>,
    notation: &Notation,
    problems: &mut ProblemList,
) -> Vec<Customer> {
    let mut customers = Vec::new();
    let mut totals_detector = TotalsDetector::default();
    let mut seen_rows = HashSet::new();

    for (index, row) in data_rows.iter().enumerate() {
        let (values, row_problems) = row_reader::read_row(row, columns, notation);
        let is_repeated_header = row.cells == header.cells;
        if is_repeated_header || (values.is_blank() && row_problems.is_empty()) {
            continue;
        }
        let create_row_problem = |code| {
            let label = row
                .get_cell(columns.name.column_index)
                .unwrap_or(&row.cells[0]);
            let problem = ImportProblem::new(code).with_row(row.number);
            problem
                .with_column(&columns.name.text)
                .with_value(&label.text)
        };
        if totals_detector.is_totals_row(row, &values, index + 1 == data_rows.len()) {
            problems.push(create_row_problem(ImportProblemCode::TotalsRow));
            continue;
        }
        totals_detector.add_balances(&values.balances);

        let row_key: Vec<_> = row
            .cells
            .iter()
            .map(|cell| (cell.column_index, &cell.text))
            .collect();
        if !row_problems.is_empty() {
            row_problems
                .into_iter()
                .for_each(|problem| problems.push(problem));
        } else if !seen_rows.insert(row_key) {
            problems.push(create_row_problem(ImportProblemCode::DuplicateRow));
        } else {
            customers.extend(values.into_customer(row.number));
        }
    }
    customers
}
