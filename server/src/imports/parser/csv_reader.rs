//! Reads delimited text.

use std::cmp::Reverse;

use csv::{ReaderBuilder, StringRecord};

use super::amount::is_amount;
use super::header::{MAX_HEADER_SEARCH_ROW_COUNT, find_header};
use super::sheet::{CellCounter, Row, Sheet, create_cell};
use crate::imports::problem::{ImportProblem, ImportProblemCode};

const DELIMITERS: [u8; 3] = [b',', b';', b'\t'];
/// The reader takes eight bytes of memory for each delimiter of a line.
const MAX_LINE_BYTES: usize = 256 * 1024;

pub struct CsvFile {
    pub sheet: Sheet,
    pub delimiter: u8,
}

/// Reads at most `max_row_count` non-empty rows.
pub fn read_csv(bytes: &[u8], max_row_count: usize) -> Result<CsvFile, ImportProblem> {
    // `decode` follows a UTF-8 or UTF-16 byte order mark.
    let (text, _, is_malformed) = encoding_rs::UTF_8.decode(bytes);
    if is_malformed {
        return Err(ImportProblemCode::UnsupportedEncoding.into());
    }
    let text = text.replace("\r\n", "\n").replace('\r', "\n");
    if text.lines().any(|line| line.len() > MAX_LINE_BYTES) {
        return Err(ImportProblemCode::FileTooLarge.into());
    }
    let delimiter = choose_delimiter(&text);

    let records = read_records(&text, delimiter).take(max_row_count);
    let (rows, field_counts): (Vec<_>, Vec<_>) = records.collect::<Result<_, _>>()?;
    check_row_widths(&rows, &field_counts, delimiter)?;
    let name = String::new();
    Ok(CsvFile {
        sheet: Sheet { name, rows },
        delimiter,
    })
}

/// The delimiter under which the most headings are recognized.
fn choose_delimiter(text: &str) -> u8 {
    let count_headings = |delimiter| {
        let rows: Vec<Row> = read_records(text, delimiter)
            .take(MAX_HEADER_SEARCH_ROW_COUNT)
            .map_while(|record| record.ok().map(|(row, _)| row))
            .collect();
        find_header(&rows).map_or(0, |header| header.heading_count)
    };
    DELIMITERS
        .into_iter()
        .min_by_key(|&delimiter| Reverse(count_headings(delimiter)))
        .unwrap_or(b',')
}

/// Yields each non-empty row with its field count, which includes empty fields.
fn read_records(
    text: &str,
    delimiter: u8,
) -> impl Iterator<Item = Result<(Row, usize), ImportProblem>> {
    let mut reader = ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_bytes());
    let mut record = StringRecord::new();
    let mut counter = CellCounter::default();
    let mut number = 0;

    let mut read_next_record = move || loop {
        let start = reader.position().byte() as usize;
        let has_record = reader.read_record(&mut record);
        if !has_record.map_err(|_| ImportProblemCode::UnreadableFile)? {
            return Ok(None);
        }
        // The reader skips blank lines, but a spreadsheet numbers them.
        let source = &text[start..reader.position().byte() as usize];
        number += 1 + source.bytes().take_while(|&byte| byte == b'\n').count() as u32;

        if has_unclosed_quote(&record, source) {
            return Err(ImportProblem::new(ImportProblemCode::UnclosedQuote).with_row(number));
        }
        let mut row = Row::new(number);
        for cell in (0..)
            .zip(&record)
            .filter_map(|(index, field)| create_cell(index, field, None))
        {
            counter.push_cell(&mut row, cell)?;
        }
        if !row.cells.is_empty() {
            return Ok(Some((row, record.len())));
        }
    };
    std::iter::from_fn(move || read_next_record().transpose())
}

/// The reader accepts an unclosed quote and merges the following customers into that field.
fn has_unclosed_quote(record: &StringRecord, source: &str) -> bool {
    let mut remaining_source = source;
    for field in record.iter().filter(|field| field.contains('\n')) {
        let quoted_field = format!("\"{}\"", field.replace('"', "\"\""));
        match remaining_source.split_once(&quoted_field) {
            Some((_, rest)) => remaining_source = rest,
            None => return true,
        }
    }
    false
}

/// Refuses a row that an unquoted delimiter has shifted, as in `Dana,1,250.50`.
fn check_row_widths(
    rows: &[Row],
    field_counts: &[usize],
    delimiter: u8,
) -> Result<(), ImportProblem> {
    let Some(header) = find_header(rows) else {
        return Ok(());
    };
    let header_width = field_counts[header.row_index];
    let data_widths = &field_counts[header.row_index + 1..];
    // Some programs end every data row with a delimiter.
    let usual_width = header_width.max(data_widths.iter().copied().min().unwrap_or(0));

    for (row, &width) in rows[header.row_index + 1..].iter().zip(data_widths) {
        let is_past_header = |column_index| column_index as usize >= header_width;
        if row
            .cells
            .iter()
            .any(|cell| is_past_header(cell.column_index))
            || (width > usual_width && delimiter == b',' && has_split_amount(row))
        {
            return Err(ImportProblem::new(ImportProblemCode::ExtraCells).with_row(row.number));
        }
    }
    Ok(())
}

fn has_split_amount(row: &Row) -> bool {
    row.cells.windows(2).any(|pair| {
        pair[0].column_index + 1 == pair[1].column_index
            && is_amount(&format!("{},{}", pair[0].text, pair[1].text))
    })
}
