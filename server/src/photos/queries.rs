use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{Photo, PhotoStatus};
use crate::domain::ids::{BusinessId, StaffId};

/// Photo ids are unique over all businesses, so the caller must check the returned business.
pub async fn find_photo(
    connection: &mut PgConnection,
    id: Uuid,
) -> sqlx::Result<Option<(BusinessId, Photo)>> {
    sqlx::query!(
        "SELECT business_id, transaction_id, storage_key, width, height FROM photos WHERE id = $1",
        id,
    )
    .map(|row| {
        let photo = Photo {
            id,
            transaction_id: row.transaction_id,
            storage_key: row.storage_key,
            width: row.width,
            height: row.height,
            status: PhotoStatus::Uploaded,
        };
        (BusinessId(row.business_id), photo)
    })
    .fetch_optional(connection)
    .await
}

/// Returns `None` if the business has no such transaction.
pub async fn count_photos(
    connection: &mut PgConnection,
    business_id: BusinessId,
    transaction_id: Uuid,
) -> sqlx::Result<Option<i16>> {
    sqlx::query_scalar!(
        r#"SELECT (SELECT count(*) FROM photos WHERE transaction_id = $1)::smallint AS "count!"
           FROM transactions WHERE id = $1 AND business_id = $2"#,
        transaction_id,
        business_id.0,
    )
    .fetch_optional(connection)
    .await
}

/// Returns false if a concurrent upload took the id or the position.
pub async fn insert_photo(
    connection: &mut PgConnection,
    business_id: BusinessId,
    created_by: StaffId,
    photo: &Photo,
    position: i16,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO photos
             (id, business_id, transaction_id, position, storage_key, width, height, created_by)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT DO NOTHING",
        photo.id,
        business_id.0,
        photo.transaction_id,
        position,
        photo.storage_key,
        photo.width,
        photo.height,
        created_by.0,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}
