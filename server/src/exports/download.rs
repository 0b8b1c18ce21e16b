//! Builds a workbook in a temporary file, then sends it.
//!
//! Sending only a finished file gives a failure the API's error body, gives the client a length to
//! show progress against, and frees the database connection before a slow download starts. The file
//! has no name, so the operating system reclaims it when it is closed, even after a crash.

use std::fs::File;
use std::io::Seek;

use actix_web::HttpResponse;
use actix_web::body::SizedStream;
use actix_web::http::header::ContentDisposition;
use rust_xlsxwriter::XlsxError;
use tokio::sync::mpsc;
use tokio_util::io::ReaderStream;

use super::table::{Layout, Row};
use super::writer::{MAX_SHEET_ROW_COUNT, write_workbook};
use crate::error::{ApiError, ApiResult};

pub const XLSX_MEDIA_TYPE: &str =
    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";
const CHUNK_BYTES: usize = 64 * 1024;

/// Calls `fetch_rows` until it returns none. Each batch is written while the next one is fetched.
pub async fn build_download(
    file_name: String,
    layout: Layout,
    mut fetch_rows: impl AsyncFnMut() -> sqlx::Result<Vec<Row>>,
) -> ApiResult<HttpResponse> {
    let (sender, receiver) = mpsc::channel(1);
    let writer = tokio::task::spawn_blocking(move || write_temporary_file(&layout, receiver));
    loop {
        let rows = fetch_rows().await?;
        // A closed channel means that the writer failed; its error is returned below.
        if rows.is_empty() || sender.send(rows).await.is_err() {
            break;
        }
    }
    drop(sender);
    let (file, length) = writer
        .await
        .map_err(ApiError::internal)?
        .map_err(ApiError::internal)?;

    let chunks = ReaderStream::with_capacity(tokio::fs::File::from_std(file), CHUNK_BYTES);
    Ok(HttpResponse::Ok()
        .content_type(XLSX_MEDIA_TYPE)
        .insert_header(ContentDisposition::attachment(file_name))
        .body(SizedStream::new(length, chunks)))
}

/// Returns the rewound file and its length.
fn write_temporary_file(
    layout: &Layout,
    mut receiver: mpsc::Receiver<Vec<Row>>,
) -> Result<(File, u64), XlsxError> {
    let mut file = tempfile::tempfile()?;
    let rows = std::iter::from_fn(|| receiver.blocking_recv()).flatten();
    write_workbook(file.try_clone()?, layout, rows, MAX_SHEET_ROW_COUNT)?;
    let length = file.stream_position()?;
    file.rewind()?;
    Ok((file, length))
}
