use actix_web::{HttpResponse, get, web};
use futures_util::{StreamExt, TryStreamExt};
use jiff::Timestamp;
use serde::Deserialize;
use sqlx::PgPool;
use tokio::sync::Semaphore;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;

use super::download::{XLSX_MEDIA_TYPE, build_download};
use super::table::Exponents;
use super::{balances, queries, transactions};
use crate::auth::Owner;
use crate::business::queries::{get_business, list_currencies};
use crate::database::begin_snapshot;
use crate::domain::language::Language;
use crate::error::{ApiError, ApiResult};
use crate::http::Query;
use crate::transactions::{TransactionCursor, TransactionFilter, list_transactions};
use crate::upload::BinaryFile;

const BATCH_ROW_COUNT: u16 = 2_000;

/// A large export holds a database connection for many seconds. Further exports wait, so that
/// they cannot take the connections that tellers need.
static TRANSACTION_EXPORT_PERMITS: Semaphore = Semaphore::const_new(2);

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(export_balances)
        .service(export_transactions)
        .service(get_import_template);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct LanguageQuery {
    /// Of the headings. The default is English.
    #[serde(default)]
    #[param(inline)]
    language: Language,
}

/// Every account with its current balances, as a file that `POST /imports` reads.
#[utoipa::path(
    tag = "exports",
    params(LanguageQuery),
    responses((status = 200, body = BinaryFile, content_type = XLSX_MEDIA_TYPE))
)]
#[get("/exports/balances")]
async fn export_balances(
    owner: Owner,
    pool: web::Data<PgPool>,
    Query(LanguageQuery { language }): Query<LanguageQuery>,
) -> ApiResult<HttpResponse> {
    let mut snapshot = begin_snapshot(&pool).await?;
    let exponents = Exponents::new(list_currencies(&mut snapshot).await?);
    // Only an active currency can have a non-zero balance.
    let codes = get_business(&mut snapshot, owner.business_id)
        .await?
        .currencies;
    let mut rows = queries::stream_account_balances(&mut snapshot, owner.business_id)
        .map_ok(|account| balances::build_row(&account, &codes, &exponents, language))
        .fuse();
    let fetch_rows = async || {
        rows.by_ref()
            .take(BATCH_ROW_COUNT.into())
            .try_collect()
            .await
    };

    let layout = balances::build_layout(&codes, language);
    build_download(format_file_name("balances", &owner), layout, fetch_rows).await
}

/// The transactions that match the filters, newest first, voided ones included.
#[utoipa::path(
    tag = "exports",
    params(TransactionFilter, LanguageQuery),
    responses((status = 200, body = BinaryFile, content_type = XLSX_MEDIA_TYPE))
)]
#[get("/exports/transactions")]
async fn export_transactions(
    owner: Owner,
    pool: web::Data<PgPool>,
    Query(filter): Query<TransactionFilter>,
    Query(LanguageQuery { language }): Query<LanguageQuery>,
) -> ApiResult<HttpResponse> {
    let _permit = TRANSACTION_EXPORT_PERMITS
        .acquire()
        .await
        .map_err(ApiError::internal)?;
    let mut snapshot = begin_snapshot(&pool).await?;
    let exponents = Exponents::new(list_currencies(&mut snapshot).await?);
    let mut cursor = None;
    let fetch_rows = async || {
        let limit = BATCH_ROW_COUNT.into();
        let page =
            list_transactions(&mut snapshot, owner.business_id, &filter, cursor, limit).await?;
        cursor = page.last().map(TransactionCursor::from);
        let build_row =
            |item| transactions::build_row(item, &exponents, &owner.time_zone, language);
        Ok(page.iter().map(build_row).collect())
    };

    let layout = transactions::build_layout(language);
    build_download(format_file_name("transactions", &owner), layout, fetch_rows).await
}

/// An empty table for `POST /imports`, with a column for each active currency.
#[utoipa::path(
    tag = "imports",
    params(LanguageQuery),
    responses((status = 200, body = BinaryFile, content_type = XLSX_MEDIA_TYPE))
)]
#[get("/imports/template")]
async fn get_import_template(
    owner: Owner,
    pool: web::Data<PgPool>,
    Query(LanguageQuery { language }): Query<LanguageQuery>,
) -> ApiResult<HttpResponse> {
    let business = get_business(&mut *pool.acquire().await?, owner.business_id).await?;
    let layout = balances::build_template_layout(&business.currencies, language);
    build_download("import-template.xlsx".to_owned(), layout, async || {
        Ok(Vec::new())
    })
    .await
}

fn format_file_name(subject: &str, owner: &Owner) -> String {
    let today = owner.time_zone.to_datetime(Timestamp::now()).date();
    format!("{subject}-{today}.xlsx")
}
