//! Writes rows to an XLSX file as they arrive, in constant memory.

use std::fs::File;

use rust_xlsxwriter::{
    Color, ExcelDateTime, Format, FormatAlign, FormatBorder, Workbook, Worksheet, XlsxError,
};

use super::table::{CellValue, Layout, Row};

/// XLSX's limit, the header included.
pub const MAX_SHEET_ROW_COUNT: u32 = 1_048_576;
const MAX_DECIMAL_COUNT: usize = 4;
const HEADER_COLOR: Color = Color::RGB(0xED_ED_ED);
const TITLE_HEIGHT_POINTS: u8 = 48;

/// Continues on a further sheet, with the header repeated, after every `max_sheet_row_count` rows.
pub fn write_workbook(
    file: File,
    layout: &Layout,
    rows: impl Iterator<Item = Row>,
    max_sheet_row_count: u32,
) -> Result<(), XlsxError> {
    let formats = Formats::new();
    let mut workbook = Workbook::new();
    workbook.set_zip_compression_level(2);
    workbook.save_to_writer_start(file)?;

    let mut rows = rows.peekable();
    for sheet_number in 1.. {
        let sheet = workbook.add_worksheet_with_streaming()?;
        match sheet_number {
            1 => sheet.set_name(layout.sheet_name)?,
            _ => sheet.set_name(format!("{} {sheet_number}", layout.sheet_name))?,
        };
        let header_row_index = write_header(sheet, layout, &formats)?;
        let mut last_row_index = header_row_index;
        for (row_index, row) in (header_row_index + 1..max_sheet_row_count).zip(&mut rows) {
            write_row(sheet, row_index, row, &formats)?;
            last_row_index = row_index;
        }
        if last_row_index > header_row_index {
            sheet.autofilter(
                header_row_index,
                0,
                last_row_index,
                get_last_column_index(layout),
            )?;
        }
        if rows.peek().is_none() {
            break;
        }
    }
    workbook.save_to_writer_finish()
}

struct Formats {
    text: Format,
    date: Format,
    time: Format,
    amount_by_decimal_count: [Format; MAX_DECIMAL_COUNT + 1],
}

impl Formats {
    fn new() -> Self {
        let create_format = |code: &str| Format::new().set_num_format(code);
        Self {
            text: create_format("@"),
            date: create_format("yyyy-mm-dd"),
            time: create_format("hh:mm"),
            amount_by_decimal_count: std::array::from_fn(|decimal_count| {
                create_format(format!("#,##0.{}", "0".repeat(decimal_count)).trim_end_matches('.'))
            }),
        }
    }
}

fn get_last_column_index(layout: &Layout) -> u16 {
    layout.columns.len() as u16 - 1
}

/// Returns the index of the header row.
fn write_header(
    sheet: &mut Worksheet,
    layout: &Layout,
    formats: &Formats,
) -> Result<u32, XlsxError> {
    let row_index = u32::from(layout.title.is_some());
    sheet.set_right_to_left(layout.is_right_to_left);
    sheet.set_freeze_panes(row_index + 1, 0)?;
    for (column_index, column) in (0..).zip(&layout.columns) {
        sheet.set_column_width(column_index, column.width)?;
        if column.is_text {
            sheet.set_column_format(column_index, &formats.text)?;
        }
    }
    if let Some(title) = layout.title {
        let format = Format::new()
            .set_text_wrap()
            .set_align(FormatAlign::VerticalCenter);
        sheet.set_row_height(0, TITLE_HEIGHT_POINTS)?;
        sheet.merge_range(0, 0, 0, get_last_column_index(layout), title, &format)?;
    }
    let format = Format::new()
        .set_bold()
        .set_background_color(HEADER_COLOR)
        .set_border_bottom(FormatBorder::Thin);
    let headings = layout.columns.iter().map(|column| &column.heading);
    sheet.write_row_with_format(row_index, 0, headings, &format)?;
    Ok(row_index)
}

fn write_row(
    sheet: &mut Worksheet,
    row: u32,
    values: Row,
    formats: &Formats,
) -> Result<(), XlsxError> {
    for (column, value) in (0..).zip(values) {
        match value {
            CellValue::Empty => continue,
            CellValue::Text(text) => sheet.write_string(row, column, text)?,
            CellValue::Number(number) => sheet.write_number(row, column, number)?,
            CellValue::Amount {
                value,
                decimal_count,
            } => {
                let format = &formats.amount_by_decimal_count[decimal_count];
                sheet.write_number_with_format(row, column, value, format)?
            }
            CellValue::Date(date) => {
                let date = ExcelDateTime::from_ymd(
                    date.year() as u16,
                    date.month() as u8,
                    date.day() as u8,
                )?;
                sheet.write_datetime_with_format(row, column, date, &formats.date)?
            }
            CellValue::Time(time) => {
                let time = ExcelDateTime::from_hms(
                    time.hour() as u16,
                    time.minute() as u8,
                    time.second(),
                )?;
                sheet.write_datetime_with_format(row, column, time, &formats.time)?
            }
        };
    }
    Ok(())
}

#[cfg(test)]
mod tests {
    use calamine::{Reader, Xlsx};

    use super::*;
    use crate::exports::table::Column;

    /// Writes the numbers 1 to `row_count` on sheets of three rows, and reads each sheet back.
    fn write_and_read(row_count: u8) -> Vec<String> {
        let layout = Layout {
            sheet_name: "Data",
            is_right_to_left: false,
            title: None,
            columns: vec![Column {
                heading: "N".into(),
                width: 10,
                is_text: false,
            }],
        };
        let rows = (1..=row_count).map(|number| vec![CellValue::Number(number.into())]);
        let file = tempfile::tempfile().unwrap();
        write_workbook(file.try_clone().unwrap(), &layout, rows, 3).unwrap();

        let sheets = Xlsx::new(file).unwrap().worksheets();
        let describe_sheet = |(name, range): (String, calamine::Range<calamine::Data>)| {
            let cells: Vec<_> = range.rows().map(|row| row[0].to_string()).collect();
            format!("{name}: {}", cells.join(" "))
        };
        sheets.into_iter().map(describe_sheet).collect()
    }

    #[test]
    fn rows_past_the_sheet_limit_continue_on_further_sheets() {
        assert_eq!(
            write_and_read(5),
            ["Data: N 1 2", "Data 2: N 3 4", "Data 3: N 5"]
        );
    }

    #[test]
    fn an_exactly_full_sheet_adds_no_empty_one() {
        assert_eq!(write_and_read(2), ["Data: N 1 2"]);
    }

    #[test]
    fn no_rows_give_a_sheet_with_only_the_header() {
        assert_eq!(write_and_read(0), ["Data: N"]);
    }
}
