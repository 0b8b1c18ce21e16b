use std::io::{self, Cursor, Read, Write};

use rust_xlsxwriter::{ExcelDateTime, Format, Formula, IntoExcelData, Workbook};
use zip::write::SimpleFileOptions;
use zip::{ZipArchive, ZipWriter};

use super::ImportProblemCode::*;
use super::{describe_customers, expect_amounts, expect_problem};

/// One customer, with `value` in the number format `format_code` under `heading`.
fn build_file(heading: &str, value: impl IntoExcelData, format_code: &str) -> Vec<u8> {
    let mut workbook = Workbook::new();
    let sheet = workbook.add_worksheet();
    let format = Format::new().set_num_format(format_code);
    sheet.write_row(2, 1, ["Name", heading]).unwrap();
    sheet.write(3, 1, "Dana").unwrap();
    sheet.write_with_format(3, 2, value, &format).unwrap();
    workbook.save_to_buffer().unwrap()
}

/// Each of `sheets` is comma-delimited text.
fn build_workbook(sheets: &[&str]) -> Vec<u8> {
    let mut workbook = Workbook::new();
    for text in sheets {
        let rows = text.lines().map(|line| line.split(','));
        workbook
            .add_worksheet()
            .write_row_matrix(0, 0, rows)
            .unwrap();
    }
    workbook.save_to_buffer().unwrap()
}

fn replace_in_parts(file: &[u8], pattern: &str, replacement: &str) -> Vec<u8> {
    let mut archive = ZipArchive::new(Cursor::new(file)).unwrap();
    let mut writer = ZipWriter::new(Cursor::new(Vec::new()));
    for index in 0..archive.len() {
        let part = archive.by_index(index).unwrap();
        let name = String::from_utf8_lossy(part.name_raw()).into_owned();
        let xml = io::read_to_string(part)
            .unwrap()
            .replace(pattern, replacement);
        writer
            .start_file(name, SimpleFileOptions::default())
            .unwrap();
        writer.write_all(xml.as_bytes()).unwrap();
    }
    writer.finish().unwrap().into_inner()
}

#[test]
fn a_number_cell_is_never_ambiguous() {
    assert_eq!(
        expect_amounts(build_file("JOD", 1.255, "#,##0.000")),
        [1255]
    );
}

#[test]
fn floating_point_error_is_not_a_decimal() {
    assert_eq!(expect_amounts(build_file("USD", 0.1 + 0.2, "")), [30]);
    assert_eq!(
        expect_amounts(build_file("USD", 1_000_000.0 - 1_000_000.1, "")),
        [-10]
    );
}

#[test]
fn decimals_that_a_format_hides_are_not_rounded_away() {
    expect_problem(build_file("USD", 100.0 / 3.0, "0.00"), TooManyDecimals);
}

#[test]
fn leading_zeros_from_a_number_format_stay() {
    let file = build_file("Phone", 599_123_456, "0000000000");
    assert_eq!(describe_customers(file), ["Dana|0599123456|||"]);
}

#[test]
fn an_id_number_that_the_spreadsheet_rounded_is_refused() {
    expect_problem(
        build_file("ID number", 1.234_567_890_123_45e17, "0"),
        ScientificNotation,
    );
}

#[test]
fn an_amount_that_became_a_date_is_refused() {
    let date = ExcelDateTime::from_ymd(2026, 5, 12).unwrap();
    let problem = expect_problem(build_file("USD", date, "d.mmm"), InvalidAmount);
    assert_eq!(problem.row_number, Some(4));
}

#[test]
fn a_formula_gives_its_result() {
    let formula = Formula::new("=2+3").set_result("5");
    assert_eq!(expect_amounts(build_file("USD", formula, "")), [500]);
}

#[test]
fn a_formula_without_a_result_is_not_zero() {
    let file = build_file("USD", Formula::new("=2+3").set_result("55"), "");
    expect_problem(replace_in_parts(&file, "<v>55</v>", "<v/>"), FormulaError);
}

#[test]
fn a_formula_that_gives_empty_text_is_an_empty_cell() {
    let file = build_file("USD", Formula::new("=T(0)").set_result("x"), "");
    assert!(expect_amounts(replace_in_parts(&file, "<v>x</v>", "<v></v>")).is_empty());
}

#[test]
fn sheets_without_customers_are_ignored() {
    let file = build_workbook(&["Name\nOur office", "Name,USD\nDana,5", "Read me"]);
    assert_eq!(expect_amounts(file), [500]);
}

#[test]
fn two_sheets_of_customers_are_refused() {
    let file = build_workbook(&["Name,USD\nDana,5", "Name,ILS\nOmar,7"]);
    let problem = expect_problem(file, MultipleSheets);
    assert_eq!(problem.value.as_deref(), Some("Sheet1, Sheet2"));
}

#[test]
fn a_truncated_file_is_refused() {
    let file = build_file("USD", 5, "");
    expect_problem(&file[..file.len() / 2], UnreadableFile);
}

#[test]
fn an_xls_or_encrypted_file_is_refused() {
    expect_problem(b"\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1", UnreadableFile);
}

#[test]
fn a_small_file_that_expands_past_the_limit_is_refused() {
    let mut writer = ZipWriter::new(Cursor::new(Vec::new()));
    writer
        .start_file("xl/worksheets/sheet1.xml", SimpleFileOptions::default())
        .unwrap();
    io::copy(&mut io::repeat(b' ').take(65 << 20), &mut writer).unwrap();
    expect_problem(writer.finish().unwrap().into_inner(), FileTooLarge);
}

#[test]
fn one_long_string_shared_by_many_cells_is_refused() {
    let file = build_workbook(&[&format!("Name\n{}", "LONG\n".repeat(2_000))]);
    expect_problem(
        replace_in_parts(&file, "LONG", &"x".repeat(30_000)),
        FileTooLarge,
    );
}

#[test]
fn a_stray_cell_in_the_last_row_and_column_is_ignored() {
    let file = build_workbook(&["Name,USD\nDana,5\nstray"]);
    assert_eq!(
        expect_amounts(replace_in_parts(&file, "\"A3\"", "\"XFD1048576\"")),
        [500]
    );
}
