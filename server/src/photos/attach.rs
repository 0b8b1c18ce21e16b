//! Stores a photo's file, then its row. No database connection is held during file I/O, so a slow
//! disk delays only photos.

use std::path::Path;

use actix_web::web;
use sqlx::PgPool;
use uuid::Uuid;

use super::jpeg::validate_jpeg;
use super::model::{Photo, PhotoStatus};
use super::{queries, storage};
use crate::auth::Member;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::upload::IdentifiedUpload;

const MAX_PHOTO_COUNT: i16 = 5;

pub enum Attachment {
    Created(Photo),
    Existing(Photo),
}

enum Admission {
    Accepted { position: i16 },
    AlreadyStored(Photo),
    Refused(ErrorCode),
}

pub async fn attach_photo(
    pool: &PgPool,
    directory: &Path,
    member: &Member,
    transaction_id: Uuid,
    IdentifiedUpload { id, file }: IdentifiedUpload,
) -> ApiResult<Attachment> {
    let mut admission = match check_admission(pool, member, transaction_id, id).await? {
        Admission::AlreadyStored(photo) => return Ok(Attachment::Existing(photo)),
        Admission::Refused(code) => return Err(code.into()),
        accepted => accepted,
    };
    let bytes = file.clone();
    let (width, height) = web::block(move || validate_jpeg(&bytes))
        .await
        .map_err(ApiError::internal)??;
    let photo = Photo {
        id,
        transaction_id,
        storage_key: storage::store_file(directory, member.business_id, &file).await?,
        width: width.into(),
        height: height.into(),
        status: PhotoStatus::Uploaded,
    };

    // Each failed insert means that another upload took the id or one of the five positions, so
    // the loop ends. A database error keeps the file, because the insert may have committed.
    let result = loop {
        let position = match admission {
            Admission::Accepted { position } => position,
            Admission::AlreadyStored(photo) => break Ok(Attachment::Existing(photo)),
            Admission::Refused(code) => break Err(code.into()),
        };
        let Member {
            business_id,
            staff_id,
            ..
        } = *member;
        if queries::insert_photo(
            &mut *pool.acquire().await?,
            business_id,
            staff_id,
            &photo,
            position,
        )
        .await?
        {
            return Ok(Attachment::Created(photo));
        }
        admission = check_admission(pool, member, transaction_id, id).await?;
    };
    storage::remove_file(directory, &photo.storage_key).await;
    result
}

async fn check_admission(
    pool: &PgPool,
    member: &Member,
    transaction_id: Uuid,
    photo_id: Uuid,
) -> sqlx::Result<Admission> {
    let mut connection = pool.acquire().await?;
    // The count is read first: if it includes this very photo, the lookup then finds it.
    let count = queries::count_photos(&mut connection, member.business_id, transaction_id).await?;
    let existing = queries::find_photo(&mut connection, photo_id).await?;
    Ok(match (count, existing) {
        (Some(_), Some((business_id, photo))) if business_id == member.business_id => {
            Admission::AlreadyStored(photo)
        }
        (None, _) | (_, Some(_)) => Admission::Refused(ErrorCode::NotFound),
        (Some(MAX_PHOTO_COUNT..), None) => Admission::Refused(ErrorCode::PhotoLimitExceeded),
        (Some(count), None) => Admission::Accepted {
            position: count + 1,
        },
    })
}
