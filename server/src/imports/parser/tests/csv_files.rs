use super::ImportProblemCode::*;
use super::{describe_customers, expect_amounts, expect_problem, parse_bytes};

const HEADER: &str = "Name,Phone,ID number,Note,USD,JOD";
const CLEAN_FILE: &str = "Name,Phone,ID number,Note,USD,JOD
شركة الأمل,0599123456,012345678,Pays on Fridays,1250.50,26.233
חנות שלום,,,,-300,
";

#[track_caller]
fn assert_reads_as_clean_file(bytes: impl AsRef<[u8]>) {
    let expected = [
        "شركة الأمل|0599123456|012345678|Pays on Fridays|JOD 26233, USD 125050",
        "חנות שלום||||USD -30000",
    ];
    assert_eq!(describe_customers(bytes), expected);
}

fn map_lines(change_line: impl Fn(&str) -> String) -> String {
    CLEAN_FILE
        .lines()
        .map(|line| change_line(line) + "\n")
        .collect()
}

#[test]
fn a_byte_order_mark_selects_the_encoding() {
    let text = format!("\u{feff}{CLEAN_FILE}");
    assert_reads_as_clean_file(&text);
    for encode_unit in [u16::to_le_bytes, u16::to_be_bytes] {
        assert_reads_as_clean_file(
            text.encode_utf16()
                .flat_map(encode_unit)
                .collect::<Vec<_>>(),
        );
    }
}

#[test]
fn any_line_ending_is_read() {
    for line_ending in ["\n", "\r\n", "\r"] {
        assert_reads_as_clean_file(CLEAN_FILE.replace('\n', line_ending));
    }
}

#[test]
fn semicolons_and_tabs_are_read() {
    for delimiter in [";", "\t", " , "] {
        assert_reads_as_clean_file(CLEAN_FILE.replace(',', delimiter));
    }
}

#[test]
fn headings_are_read_in_three_languages_and_any_case() {
    for header in [
        "NAME,phone,Id Number,NOTES,usd,Balance (jod)",
        "الإسم,رقم الهاتف,رقم الهويه,ملاحظات,رصيد USD,دينار JOD",
        "שם הלקוח,טלפון,ת.ז.,הערות,\u{200f}USD,יתרה JOD",
    ] {
        assert_reads_as_clean_file(CLEAN_FILE.replace(HEADER, header));
    }
}

#[test]
fn columns_may_be_in_any_order() {
    assert_reads_as_clean_file(map_lines(|line| {
        line.rsplit(',').collect::<Vec<_>>().join(",")
    }));
}

#[test]
fn an_extra_column_is_ignored_and_listed() {
    let text = map_lines(|line| format!("Limit USD,{line},"));
    assert_reads_as_clean_file(&text);
    assert_eq!(parse_bytes(text).ignored_headings, ["Limit USD"]);
}

#[test]
fn empty_rows_are_skipped() {
    assert_reads_as_clean_file(map_lines(|line| format!("\n  \n{line}\n,,,,,")));
}

#[test]
fn titles_above_the_header_are_skipped() {
    assert_reads_as_clean_file(format!(
        "sep=,\nBalances; June\nCustomer,all\n\n{CLEAN_FILE}"
    ));
}

#[test]
fn a_header_repeated_on_each_page_is_skipped() {
    assert_reads_as_clean_file(format!("{CLEAN_FILE}{HEADER}"));
}

#[test]
fn a_legacy_code_page_is_refused() {
    for (encoding, name) in [
        (encoding_rs::WINDOWS_1256, "الأمل"),
        (encoding_rs::WINDOWS_1255, "שלום"),
    ] {
        expect_problem(
            encoding.encode(&format!("Name\n{name}")).0,
            UnsupportedEncoding,
        );
    }
}

#[test]
fn a_name_that_a_legacy_code_page_erased_is_refused() {
    expect_problem("Name\n???? ?????", UnsupportedEncoding);
}

#[test]
fn an_unquoted_thousands_comma_is_refused() {
    expect_problem("Name,USD\nDana,1,250.50", ExtraCells);
    expect_problem("Name,USD,ILS\nOmar,5,\nDana,1,250.50,", ExtraCells);
}

#[test]
fn a_delimiter_after_every_data_row_is_accepted() {
    assert_eq!(
        expect_amounts("Name,JPY,USD\nOmar,5,100,\nDana,1,2,"),
        [5, 10_000, 1, 200]
    );
}

#[test]
fn an_unclosed_quote_does_not_swallow_the_next_customers() {
    let problem = expect_problem("Name,Note\nDana,\"call first\nOmar,new\n", UnclosedQuote);
    assert_eq!(problem.row_number, Some(2));
}

#[test]
fn a_problem_has_the_row_number_that_a_spreadsheet_shows() {
    let text = "Title\r\n\r\nName,Note,usd\r\nDana,\"two\r\nlines\",1\r\n\r\nOmar,,ten";
    let problem = expect_problem(text, InvalidAmount);
    assert_eq!(problem.row_number, Some(6));
    assert_eq!(problem.column_name.as_deref(), Some("usd"));
    assert_eq!(problem.value.as_deref(), Some("ten"));
}

#[test]
fn a_file_without_customers_is_refused() {
    expect_problem("", NoCustomers);
    expect_problem(HEADER, NoCustomers);
}

#[test]
fn the_row_limit_is_twenty_thousand() {
    let rows: String = (0..20_000).map(|index| format!("C{index}\n")).collect();
    assert_eq!(parse_bytes(format!("Name\n{rows}")).customers.len(), 20_000);
    expect_problem(format!("Name\n{rows}Dana"), TooManyRows);
}

#[test]
fn an_overlong_row_is_refused() {
    expect_problem(format!("Name{}", ",a".repeat(1_000)), FileTooLarge);
    expect_problem(format!("Name\nDana{}", ",".repeat(300_000)), FileTooLarge);
}
