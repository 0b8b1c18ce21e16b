//! Reads the visible worksheets of an XLSX file.

use std::io::{self, Cursor, Read};

use calamine::{DataRef, Reader, SheetType, SheetVisible, Xlsx, XlsxError};
use zip::ZipArchive;

use super::number_format::format_number;
use super::sheet::{Cell, CellCounter, Row, Sheet, create_cell};
use crate::imports::problem::ImportProblemCode::{self, FileTooLarge, UnreadableFile};

const MIB: u64 = 1024 * 1024;
const MAX_EXPANDED_BYTES: u64 = 64 * MIB;
/// calamine loads these parts whole, at several times their size.
const MAX_PART_BYTES: [(&str, u64); 2] = [("sharedstrings.xml", 24 * MIB), ("styles.xml", 4 * MIB)];
/// Stands for a formula that the saving program did not calculate.
const MISSING_RESULT_TEXT: &str = "#N/A";

type Workbook<'a> = Xlsx<Cursor<&'a [u8]>>;

impl From<XlsxError> for ImportProblemCode {
    fn from(_: XlsxError) -> Self {
        UnreadableFile
    }
}

/// Reads at most `max_row_count` non-empty rows of each sheet.
pub fn read_xlsx(bytes: &[u8], max_row_count: usize) -> Result<Vec<Sheet>, ImportProblemCode> {
    check_expanded_size(bytes)?;
    let mut workbook = Xlsx::new(Cursor::new(bytes))?;
    let sheet_names: Vec<String> = workbook
        .sheets_metadata()
        .iter()
        .filter(|sheet| sheet.typ == SheetType::WorkSheet && sheet.visible == SheetVisible::Visible)
        .map(|sheet| sheet.name.clone())
        .collect();

    let mut counter = CellCounter::default();
    sheet_names
        .into_iter()
        .map(|name| {
            let rows = read_rows(&mut workbook, &name, max_row_count, &mut counter)?;
            Ok(Sheet { name, rows })
        })
        .collect()
}

/// Inflates each part without keeping it, because the sizes that an archive declares can be false.
fn check_expanded_size(bytes: &[u8]) -> Result<(), ImportProblemCode> {
    let mut archive = ZipArchive::new(Cursor::new(bytes)).map_err(|_| UnreadableFile)?;
    let mut remaining_bytes = MAX_EXPANDED_BYTES;
    for index in 0..archive.len() {
        let part = archive.by_index(index).map_err(|_| UnreadableFile)?;
        let part_name = part.name_raw().to_ascii_lowercase();
        let limit = MAX_PART_BYTES
            .iter()
            .find(|(name, _)| part_name.ends_with(name.as_bytes()))
            .map_or(remaining_bytes, |&(_, limit)| limit.min(remaining_bytes));
        let size =
            io::copy(&mut part.take(limit + 1), &mut io::sink()).map_err(|_| UnreadableFile)?;
        if size > limit {
            return Err(FileTooLarge);
        }
        remaining_bytes -= size;
    }
    Ok(())
}

fn read_rows(
    workbook: &mut Workbook<'_>,
    sheet_name: &str,
    max_row_count: usize,
    counter: &mut CellCounter,
) -> Result<Vec<Row>, ImportProblemCode> {
    let uncalculated_positions = find_uncalculated_formulas(workbook, sheet_name)?;
    let mut reader = workbook.worksheet_cells_reader(sheet_name)?;
    let mut rows: Vec<Row> = Vec::new();

    while let Some((source, style_id)) = reader.next_cell_with_style_id()? {
        let position @ (row_index, column_index) = source.get_position();
        let cell = if uncalculated_positions.binary_search(&position).is_ok() {
            create_cell(column_index, MISSING_RESULT_TEXT, None)
        } else {
            let style = reader.styles().get(style_id);
            let format = style.and_then(|style| style.number_format.as_ref());
            let format_code = format.map_or("", |format| &format.format_code);
            convert_cell(column_index, source.get_value(), format_code)
        };
        let Some(cell) = cell else { continue };

        let number = row_index.saturating_add(1);
        if let Some(row) = rows.last_mut().filter(|row| row.number == number) {
            counter.push_cell(row, cell)?;
        } else if rows.len() < max_row_count {
            counter.push_cell(rows.push_mut(Row::new(number)), cell)?;
        } else {
            break;
        }
    }
    Ok(rows)
}

/// These cells read as empty, which would import a balance as zero. It takes a pass of its own
/// because calamine gives a cell's formula or its style, not both.
fn find_uncalculated_formulas(
    workbook: &mut Workbook<'_>,
    sheet_name: &str,
) -> Result<Vec<(u32, u32)>, XlsxError> {
    let mut reader = workbook.worksheet_cells_reader(sheet_name)?;
    let mut positions = Vec::new();
    while let Some(cell) = reader.next_cell_with_formula_metadata()? {
        if cell.formula.is_some() && cell.value == DataRef::Empty {
            positions.push(cell.pos);
        }
    }
    positions.sort_unstable();
    Ok(positions)
}

fn convert_cell(column_index: u32, value: &DataRef<'_>, format_code: &str) -> Option<Cell> {
    let from_text = |text: &str| create_cell(column_index, text, None);
    let from_number = |number| {
        create_cell(
            column_index,
            &format_number(number, format_code),
            Some(number),
        )
    };
    match value {
        DataRef::Empty => None,
        DataRef::Int(number) => from_number(*number as f64),
        DataRef::Float(number) => from_number(*number),
        DataRef::SharedString(text) => from_text(text),
        DataRef::String(text) | DataRef::DateTimeIso(text) | DataRef::DurationIso(text) => {
            from_text(text)
        }
        DataRef::Bool(value) => from_text(if *value { "TRUE" } else { "FALSE" }),
        DataRef::Error(error) => from_text(&error.to_string()),
        DataRef::DateTime(date_time) => {
            let (year, month, day, ..) = date_time.to_ymd_hms_milli();
            from_text(&format!("{year:04}-{month:02}-{day:02}"))
        }
    }
}
