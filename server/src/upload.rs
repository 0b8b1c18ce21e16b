//! Multipart forms that carry one file.

use actix_multipart::Multipart;
use actix_web::web::{Bytes, BytesMut};
use futures_util::TryStreamExt;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};

const MIB: usize = 1024 * 1024;
const MAX_FIELD_COUNT: usize = 8;
/// Room beside the file for the form's other fields.
const MAX_OTHER_FIELD_BYTES: usize = 1024;
/// An oversized body is read and discarded up to this size, because a client that is still sending
/// when the connection closes sees a reset and not the 413.
const MAX_DISCARDED_BYTES: usize = 64 * MIB;

/// Describes a file in OpenAPI.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
pub struct BinaryFile(pub Bytes);

#[derive(ToSchema)]
pub struct Upload {
    #[schema(value_type = BinaryFile)]
    pub file: Bytes,
}

#[derive(ToSchema)]
pub struct IdentifiedUpload {
    /// Chosen by the client. A repeated id has no further effect.
    pub id: Uuid,
    #[schema(value_type = BinaryFile)]
    pub file: Bytes,
}

impl Upload {
    pub async fn read_form(form: Multipart, max_file_mib: usize) -> ApiResult<Self> {
        let (_, file) = read_fields(form, max_file_mib).await?;
        Ok(Self { file })
    }
}

impl IdentifiedUpload {
    pub async fn read_form(form: Multipart, max_file_mib: usize) -> ApiResult<Self> {
        let (id, file) = read_fields(form, max_file_mib).await?;
        let id = id
            .and_then(|id| Uuid::try_parse_ascii(&id).ok())
            .ok_or_else(|| ApiError::invalid_field("id", "The form's id must be a UUID."))?;
        Ok(Self { id, file })
    }
}

/// Returns the `id` and `file` fields.
async fn read_fields(
    mut form: Multipart,
    max_file_mib: usize,
) -> ApiResult<(Option<Bytes>, Bytes)> {
    let max_file_bytes = max_file_mib * MIB;
    let max_form_bytes = max_file_bytes + MAX_OTHER_FIELD_BYTES;
    let build_size_error = || {
        let message = format!("The file is larger than {max_file_mib} MiB.");
        ApiError::new(ErrorCode::PayloadTooLarge, message).with_field("file")
    };
    let (mut id, mut file) = (None, None);
    let (mut field_count, mut form_bytes) = (0, 0);

    while let Some(mut field) = form.try_next().await.map_err(build_form_error)? {
        field_count += 1;
        if field_count > MAX_FIELD_COUNT {
            return Err(build_form_error(format!(
                "more than {MAX_FIELD_COUNT} fields"
            )));
        }
        let mut content = BytesMut::new();
        while let Some(chunk) = field.try_next().await.map_err(build_form_error)? {
            form_bytes += chunk.len();
            if form_bytes <= max_form_bytes {
                content.extend_from_slice(&chunk);
            } else if form_bytes > MAX_DISCARDED_BYTES {
                return Err(build_size_error());
            }
        }
        let previous_content = match field.name() {
            Some("id") => id.replace(content.freeze()),
            Some("file") => file.replace(content.freeze()),
            _ => None,
        };
        if previous_content.is_some() {
            return Err(build_form_error("id or file is repeated"));
        }
    }

    let file = file.ok_or_else(|| ApiError::invalid_field("file", "The form has no file."))?;
    if form_bytes > max_form_bytes || file.len() > max_file_bytes {
        return Err(build_size_error());
    }
    Ok((id, file))
}

fn build_form_error(cause: impl std::fmt::Display) -> ApiError {
    ApiError::new(
        ErrorCode::InvalidRequest,
        format!("Invalid multipart form: {cause}."),
    )
}
