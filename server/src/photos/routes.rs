use actix_multipart::Multipart;
use actix_web::http::header::{self, ContentType};
use actix_web::{HttpResponse, get, post, web};
use sqlx::PgPool;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::attach::{Attachment, attach_photo};
use super::model::Photo;
use super::{queries, storage};
use crate::auth::Member;
use crate::config::Config;
use crate::error::{ApiResult, ErrorCode};
use crate::events::{EventPublisher, EventType};
use crate::http::Path;
use crate::upload::{BinaryFile, IdentifiedUpload};

const MAX_PHOTO_MIB: usize = 5;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(upload_photo).service(get_photo);
}

/// Attaches a JPEG of at most 5 MiB and 1,600 px a side. A transaction has at most five.
#[utoipa::path(
    tag = "photos",
    params(("id" = Uuid, Path)),
    request_body(content = IdentifiedUpload, content_type = "multipart/form-data"),
    responses(
        (status = 201, body = Photo),
        (status = 200, body = Photo, description = "The photo that already has this id"),
    )
)]
#[post("/transactions/{id}/photos")]
async fn upload_photo(
    member: Member,
    pool: web::Data<PgPool>,
    config: web::Data<Config>,
    events: web::Data<EventPublisher>,
    Path(transaction_id): Path<Uuid>,
    form: Multipart,
) -> ApiResult<HttpResponse> {
    let upload = IdentifiedUpload::read_form(form, MAX_PHOTO_MIB).await?;
    match attach_photo(
        &pool,
        &config.photo_directory,
        &member,
        transaction_id,
        upload,
    )
    .await?
    {
        Attachment::Existing(photo) => Ok(HttpResponse::Ok().json(photo)),
        Attachment::Created(photo) => {
            events.publish(member.business_id, EventType::Transactions);
            Ok(HttpResponse::Created().json(photo))
        }
    }
}

/// The JPEG as it was uploaded.
#[utoipa::path(
    tag = "photos",
    params(("id" = Uuid, Path)),
    responses((status = 200, body = BinaryFile, content_type = "image/jpeg"))
)]
#[get("/photos/{id}")]
async fn get_photo(
    member: Member,
    pool: web::Data<PgPool>,
    config: web::Data<Config>,
    Path(id): Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let (_, photo) = queries::find_photo(&mut *pool.acquire().await?, id)
        .await?
        .filter(|(business_id, _)| *business_id == member.business_id)
        .ok_or(ErrorCode::NotFound)?;
    let bytes = storage::read_file(&config.photo_directory, &photo.storage_key).await?;
    Ok(HttpResponse::Ok()
        .content_type(ContentType::jpeg())
        .insert_header((header::CACHE_CONTROL, "private, no-cache"))
        .body(bytes))
}
