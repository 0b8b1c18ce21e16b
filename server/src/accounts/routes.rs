use actix_web::http::StatusCode;
use actix_web::web::Data;
use actix_web::{delete, get, patch, post};
use sqlx::{PgConnection, PgPool};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::model::{AccountPatch, NewAccount};
use super::queries;
use crate::auth::{Member, Owner};
use crate::domain::ids::BusinessId;
use crate::error::{ApiResult, ErrorCode};
use crate::events::{EventPublisher, EventType};
use crate::http::{Json, Page, PageQuery, Path, Query};
use crate::ledger::{Account, find_account, lock_business};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_accounts)
        .service(create_account)
        .service(get_account)
        .service(update_account)
        .service(delete_account);
}

/// List accounts in order of last change
///
/// `nextCursor` is always set. Asking with it later returns only the accounts that changed since,
/// deleted ones with `deleted: true`.
#[utoipa::path(
    tag = "accounts",
    params(PageQuery),
    responses((status = 200, body = Page<Account>))
)]
#[get("/accounts")]
async fn list_accounts(
    member: Member,
    Query(query): Query<PageQuery>,
    pool: Data<PgPool>,
) -> ApiResult<Json<Page<Account>>> {
    let after_version: i64 = query.parse_cursor()?.unwrap_or(0);
    let mut connection = pool.acquire().await?;
    let accounts = queries::list_changed_accounts(
        &mut connection,
        member.business_id,
        after_version,
        query.limit.get_fetch_count(),
    )
    .await?;
    let mut page = Page::from_rows(accounts, query.limit, |account| account.version.to_string());
    let last_version = page
        .items
        .last()
        .map_or(after_version, |account| account.version);
    page.next_cursor = Some(last_version.to_string());
    Ok(Json(page))
}

/// Add a customer
#[utoipa::path(tag = "accounts", responses(
    (status = 201, body = Account),
    (status = 200, body = Account, description = "The account that already has this `id`"),
))]
#[post("/accounts")]
async fn create_account(
    member: Member,
    Json(new_account): Json<NewAccount>,
    pool: Data<PgPool>,
    events: Data<EventPublisher>,
) -> ApiResult<(Json<Account>, StatusCode)> {
    let business_id = member.business_id;
    let mut transaction = pool.begin().await?;
    let version = lock_business(&mut transaction, business_id).await?;
    let is_new =
        queries::insert_account(&mut transaction, business_id, &new_account, version).await?;
    let account = find_account(&mut transaction, business_id, new_account.id)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    transaction.commit().await?;
    events.publish(business_id, EventType::Accounts);
    let status = if is_new {
        StatusCode::CREATED
    } else {
        StatusCode::OK
    };
    Ok((Json(account), status))
}

/// Get an account with its balances
#[utoipa::path(tag = "accounts", responses((status = 200, body = Account)))]
#[get("/accounts/{id}")]
async fn get_account(
    member: Member,
    id: Path<Uuid>,
    pool: Data<PgPool>,
) -> ApiResult<Json<Account>> {
    let mut connection = pool.acquire().await?;
    load_account(&mut connection, member.business_id, id.0)
        .await
        .map(Json)
}

/// Edit, archive or restore an account
#[utoipa::path(tag = "accounts", responses((status = 200, body = Account)))]
#[patch("/accounts/{id}")]
async fn update_account(
    member: Member,
    id: Path<Uuid>,
    Json(patch): Json<AccountPatch>,
    pool: Data<PgPool>,
    events: Data<EventPublisher>,
) -> ApiResult<Json<Account>> {
    if patch.archived.is_some() && !member.is_owner() {
        return Err(ErrorCode::Forbidden.into());
    }
    let edit = |account: &mut Account| patch.apply_to(account);
    edit_account(&pool, &events, member.business_id, id.0, edit)
        .await
        .map(Json)
}

/// Delete an account, or archive it if it has transactions
#[utoipa::path(tag = "accounts", responses(
    (status = 200, body = Account, description = "The account with `deleted` or `archived` set"),
))]
#[delete("/accounts/{id}")]
async fn delete_account(
    owner: Owner,
    id: Path<Uuid>,
    pool: Data<PgPool>,
    events: Data<EventPublisher>,
) -> ApiResult<Json<Account>> {
    edit_account(&pool, &events, owner.business_id, id.0, delete_or_archive)
        .await
        .map(Json)
}

fn delete_or_archive(account: &mut Account) {
    if account.has_transactions {
        account.archived = true;
    } else {
        // The row stays for the change feed, which needs none of the customer's details.
        account.deleted = true;
        account.phone = None;
        account.id_number = None;
        account.note = None;
    }
}

/// Edits under the business's lock, so that no transaction reaches an account being deleted.
async fn edit_account(
    pool: &PgPool,
    events: &EventPublisher,
    business_id: BusinessId,
    account_id: Uuid,
    edit: impl FnOnce(&mut Account),
) -> ApiResult<Account> {
    let mut transaction = pool.begin().await?;
    let version = lock_business(&mut transaction, business_id).await?;
    let mut account = load_account(&mut transaction, business_id, account_id).await?;
    edit(&mut account);
    let account = queries::update_account(&mut transaction, account, version).await?;
    transaction.commit().await?;
    events.publish(business_id, EventType::Accounts);
    Ok(account)
}

async fn load_account(
    connection: &mut PgConnection,
    business_id: BusinessId,
    account_id: Uuid,
) -> ApiResult<Account> {
    let account = find_account(connection, business_id, account_id).await?;
    Ok(account
        .filter(|account| !account.deleted)
        .ok_or(ErrorCode::NotFound)?)
}
