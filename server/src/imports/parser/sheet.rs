//! The cells of a CSV file or of one worksheet, and the limits on how many are read.

use crate::imports::problem::ImportProblemCode;

const MAX_CELL_COUNT: usize = 1_000_000;
const MAX_ROW_CELL_COUNT: usize = 1_000;
const MAX_TEXT_BYTES: usize = 32 * 1024 * 1024;

#[derive(Clone, Debug, PartialEq)]
pub struct Cell {
    pub column_index: u32,
    /// What the spreadsheet shows, trimmed and never empty.
    pub text: String,
    /// Set for an XLSX number, whose value depends on no locale.
    pub number: Option<f64>,
}

#[derive(Debug)]
pub struct Row {
    pub number: u32,
    /// Only the non-empty cells, in column order.
    pub cells: Vec<Cell>,
}

impl Row {
    pub fn new(number: u32) -> Self {
        Self {
            number,
            cells: Vec::new(),
        }
    }

    pub fn get_cell(&self, column_index: u32) -> Option<&Cell> {
        self.cells
            .iter()
            .find(|cell| cell.column_index == column_index)
    }
}

#[derive(Debug)]
pub struct Sheet {
    pub name: String,
    /// Only the non-empty rows.
    pub rows: Vec<Row>,
}

/// Bounds the memory of one file. Its size does not: cells can share one long XLSX string.
#[derive(Default)]
pub struct CellCounter {
    cell_count: usize,
    text_bytes: usize,
}

impl CellCounter {
    pub fn push_cell(&mut self, row: &mut Row, cell: Cell) -> Result<(), ImportProblemCode> {
        self.cell_count += 1;
        self.text_bytes += cell.text.len();
        row.cells.push(cell);
        if self.cell_count > MAX_CELL_COUNT
            || self.text_bytes > MAX_TEXT_BYTES
            || row.cells.len() > MAX_ROW_CELL_COUNT
        {
            return Err(ImportProblemCode::FileTooLarge);
        }
        Ok(())
    }
}

/// Returns `None` when `text` shows as an empty cell.
pub fn create_cell(column_index: u32, text: &str, number: Option<f64>) -> Option<Cell> {
    let text =
        text.trim_matches(|character: char| character.is_whitespace() || is_invisible(character));
    (!text.is_empty()).then(|| Cell {
        column_index,
        text: text.to_owned(),
        number,
    })
}

/// Direction marks and zero-width spaces, which right-to-left spreadsheets put around values.
fn is_invisible(character: char) -> bool {
    matches!(
        character,
        '\u{061C}' | '\u{200B}' | '\u{200E}' | '\u{200F}'
            | '\u{202A}'..='\u{202E}' | '\u{2066}'..='\u{2069}' | '\u{FEFF}'
    )
}
