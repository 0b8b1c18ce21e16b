use actix_multipart::Multipart;
use actix_web::web::Bytes;
use actix_web::{HttpResponse, post, web};
use sqlx::PgPool;
use tokio::sync::Semaphore;
use utoipa_actix_web::service_config::ServiceConfig;

use super::model::{ImportPreview, ImportResult};
use super::parser::{ImportCurrency, ParsedFile, parse_file};
use super::plan::{build_preview, partition_customers};
use super::queries;
use crate::auth::Owner;
use crate::business::Business;
use crate::business::queries::{get_business, list_currencies};
use crate::domain::money::CurrencyCode;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::events::{EventPublisher, EventType};
use crate::http::Json;
use crate::ledger::{self, Author};
use crate::upload::{IdentifiedUpload, Upload};

const MAX_FILE_MIB: usize = 10;

/// Bounds memory: the cells of a file at the limits take about 100 MB.
static PARSE_PERMITS: Semaphore = Semaphore::const_new(2);

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(preview_import).service(create_import);
}

/// Reads an XLSX or CSV file of at most 10 MiB and 20,000 rows, and writes nothing.
///
/// Every problem with the file's content is an item of `errors` in a 200 response.
#[utoipa::path(
    tag = "imports",
    request_body(content = Upload, content_type = "multipart/form-data"),
    responses((status = 200, body = ImportPreview))
)]
#[post("/imports/preview")]
async fn preview_import(
    owner: Owner,
    pool: web::Data<PgPool>,
    form: Multipart,
) -> ApiResult<Json<ImportPreview>> {
    let upload = Upload::read_form(form, MAX_FILE_MIB).await?;
    let business = get_business(&mut *pool.acquire().await?, owner.business_id).await?;
    let file = parse_upload(&pool, &business, upload.file).await?;
    let accounts =
        queries::list_existing_accounts(&mut *pool.acquire().await?, business.id).await?;
    let preview = web::block(move || build_preview(file, &accounts, &business.currencies));
    Ok(Json(preview.await.map_err(ApiError::internal)?))
}

/// Adds all of the file's new customers with their opening balances, or none.
///
/// A file with any problem is `invalid_import`.
#[utoipa::path(
    tag = "imports",
    request_body(content = IdentifiedUpload, content_type = "multipart/form-data"),
    responses(
        (status = 201, body = ImportResult),
        (status = 200, body = ImportResult, description = "The earlier import with this id"),
    )
)]
#[post("/imports")]
async fn create_import(
    owner: Owner,
    pool: web::Data<PgPool>,
    events: web::Data<EventPublisher>,
    form: Multipart,
) -> ApiResult<HttpResponse> {
    let (business_id, staff_id) = (owner.business_id, owner.staff_id);
    let upload = IdentifiedUpload::read_form(form, MAX_FILE_MIB).await?;
    let business = get_business(&mut *pool.acquire().await?, business_id).await?;
    let file = parse_upload(&pool, &business, upload.file).await?;

    let mut transaction = pool.begin().await?;
    // Under the lock, the second of two simultaneous imports sees the first one's id and accounts.
    ledger::lock_business(&mut transaction, business_id).await?;
    if let Some(result) = queries::find_import(&mut transaction, business_id, upload.id).await? {
        return Ok(HttpResponse::Ok().json(result));
    }
    if let Some(problem) = file.problems.items.first() {
        return Err(ApiError::new(ErrorCode::InvalidImport, problem.to_string()).with_field("file"));
    }
    let existing_accounts = queries::list_existing_accounts(&mut transaction, business_id).await?;
    let (customers, skipped_customers) = partition_customers(file.customers, &existing_accounts);
    let result = ImportResult {
        account_count: customers.len() as i32,
        skipped_count: skipped_customers.len() as i32,
    };
    let accounts = customers.into_iter().map(Into::into).collect();
    ledger::import_accounts(
        &mut transaction,
        Author {
            business_id,
            staff_id,
        },
        accounts,
    )
    .await?;
    queries::insert_import(&mut transaction, business_id, staff_id, upload.id, &result).await?;
    transaction.commit().await?;

    events.publish(business_id, EventType::Accounts);
    events.publish(business_id, EventType::Transactions);
    Ok(HttpResponse::Created().json(result))
}

async fn parse_upload(pool: &PgPool, business: &Business, bytes: Bytes) -> ApiResult<ParsedFile> {
    let mut currencies = Vec::new();
    for currency in list_currencies(&mut *pool.acquire().await?).await? {
        currencies.push(ImportCurrency {
            code: CurrencyCode::parse(&currency.code).map_err(ApiError::internal)?,
            exponent: currency.exponent as usize,
            is_active: business.currencies.contains(&currency.code),
        });
    }
    let permit = PARSE_PERMITS.acquire().await.map_err(ApiError::internal)?;
    let parse = move || {
        let _permit = permit;
        parse_file(&bytes, &currencies)
    };
    web::block(parse).await.map_err(ApiError::internal)
}
