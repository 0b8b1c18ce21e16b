use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Photo {
    pub id: Uuid,
    pub transaction_id: Uuid,
    /// The file's path within the photo directory.
    pub storage_key: String,
    pub width: i32,
    pub height: i32,
    pub status: PhotoStatus,
}

/// The server knows only uploaded photos; `local` and `failed` are states on the phone.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PhotoStatus {
    Uploaded,
}
