//! The files in the photo directory.

use std::io;
use std::path::Path;

use jiff::Timestamp;
use tokio::fs::{self, File};
use tokio::io::AsyncWriteExt;
use uuid::Uuid;

use crate::domain::ids::BusinessId;
use crate::error::{ApiError, ApiResult, ErrorCode};

/// Writes `bytes` durably and returns their storage key.
///
/// Each call gets a new key, so a retry can never overwrite a file that a row refers to.
pub async fn store_file(
    directory: &Path,
    business_id: BusinessId,
    bytes: &[u8],
) -> ApiResult<String> {
    let month = Timestamp::now().strftime("%Y-%m");
    let storage_key = format!("{}/{month}/{}.jpg", business_id.0, Uuid::now_v7());
    if let Err(error) = write_durably(directory, &storage_key, bytes).await {
        remove_file(directory, &storage_key).await;
        return Err(convert_error(&error, &storage_key));
    }
    Ok(storage_key)
}

pub async fn read_file(directory: &Path, storage_key: &str) -> ApiResult<Vec<u8>> {
    fs::read(directory.join(storage_key))
        .await
        .map_err(|error| convert_error(&error, storage_key))
}

/// Removes a file that no row refers to. A failure only wastes space, so it is not returned.
pub async fn remove_file(directory: &Path, storage_key: &str) {
    if let Err(error) = fs::remove_file(directory.join(storage_key)).await {
        tracing::debug!(%error, storage_key, "unreferenced photo was not removed");
    }
}

async fn write_durably(directory: &Path, storage_key: &str, bytes: &[u8]) -> io::Result<()> {
    let path = directory.join(storage_key);
    fs::create_dir_all(path.parent().unwrap_or(directory)).await?;
    let mut file = File::create_new(&path).await?;
    file.write_all(bytes).await?;
    // Tokio reports a failed write on `flush`, not on `sync_all`.
    file.flush().await?;
    file.sync_all().await?;
    // A new name survives a power loss only once the directory that holds it is synced.
    for parent in Path::new(storage_key).ancestors().skip(1) {
        File::open(directory.join(parent)).await?.sync_all().await?;
    }
    Ok(())
}

fn convert_error(error: &io::Error, storage_key: &str) -> ApiError {
    tracing::error!(%error, storage_key, "I/O in PHOTO_DIRECTORY failed");
    ApiError::new(
        ErrorCode::Unavailable,
        "Photo storage is unavailable. Try again later.",
    )
}
