use actix_web::{HttpResponse, get, web};
use futures_util::{StreamExt, TryStreamExt};
use jiff::{Timestamp, Zoned};
use serde::Deserialize;
use sqlx::{PgConnection, PgPool};
use tokio::sync::Semaphore;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;

use super::download::{XLSX_MEDIA_TYPE, build_download};
use super::table::Exponents;
use super::{balances, queries, transactions};
use crate::auth::Owner;
use crate::business::Business;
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

/// Every account with its balances, as a file that `POST /imports` reads.
///
/// `accountId` and `search` (by name) select accounts, `currency` selects one column, and `endDate`
/// gives the balances at the end of that day. The other filters do not apply to a balance.
#[utoipa::path(
    tag = "exports",
    params(TransactionFilter, LanguageQuery),
    responses((status = 200, body = BinaryFile, content_type = XLSX_MEDIA_TYPE))
)]
#[get("/exports/balances")]
async fn export_balances(
    owner: Owner,
    pool: web::Data<PgPool>,
    Query(filter): Query<TransactionFilter>,
    Query(LanguageQuery { language }): Query<LanguageQuery>,
) -> ApiResult<HttpResponse> {
    let mut snapshot = begin_snapshot(&pool).await?;
    let exponents = Exponents::new(list_currencies(&mut snapshot).await?);
    let business = get_business(&mut snapshot, owner.business_id).await?;
    let today = get_local_time(&business)?.date();
    let codes = list_column_currencies(&mut snapshot, &business, &filter).await?;
    let mut rows = queries::stream_account_balances(&mut snapshot, owner.business_id, &filter)
        .map_ok(|account| balances::build_row(&account, &codes, &exponents, language))
        .fuse();
    let fetch_rows = async || {
        rows.by_ref()
            .take(BATCH_ROW_COUNT.into())
            .try_collect()
            .await
    };

    let layout = balances::build_layout(&codes, language);
    let date = filter.end_date.map_or(today, |date| date.0);
    build_download(format!("balances-{date}.xlsx"), layout, fetch_rows).await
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
    let now = get_local_time(&get_business(&mut snapshot, owner.business_id).await?)?;
    let mut cursor = None;
    let fetch_rows = async || {
        let limit = BATCH_ROW_COUNT.into();
        let page =
            list_transactions(&mut snapshot, owner.business_id, &filter, cursor, limit).await?;
        cursor = page.last().map(TransactionCursor::from);
        let build_row = |item| transactions::build_row(item, &exponents, now.time_zone(), language);
        Ok(page.iter().map(build_row).collect())
    };

    let layout = transactions::build_layout(language);
    let file_name = format!("transactions-{}.xlsx", now.date());
    build_download(file_name, layout, fetch_rows).await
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

async fn list_column_currencies(
    connection: &mut PgConnection,
    business: &Business,
    filter: &TransactionFilter,
) -> sqlx::Result<Vec<String>> {
    let mut codes = business.currencies.clone();
    // An inactive currency has no balance now, but may have had one on an earlier date.
    if filter.end_date.is_some() {
        codes.extend(queries::list_deactivated_currencies(connection, business).await?);
    }
    if let Some(currency) = &filter.currency {
        codes.retain(|code| code == currency.as_str());
    }
    Ok(codes)
}

fn get_local_time(business: &Business) -> ApiResult<Zoned> {
    Timestamp::now()
        .in_tz(&business.time_zone)
        .map_err(ApiError::internal)
}
