use actix_web::http::StatusCode;
use actix_web::web::Data;
use actix_web::{get, post};
use sqlx::PgPool;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::list;
use super::model::{CorrectionRequest, TransactionCursor, TransactionFilter, VoidRequest};
use crate::auth::{Member, VoidingMember};
use crate::error::{ApiResult, ErrorCode};
use crate::events::{EventPublisher, EventType};
use crate::http::{Json, Page, PageQuery, Path, Query};
use crate::ledger::{
    self, NegativeBalance, NewTransaction, Posting, PostingOutcome, StaffReference, Transaction,
    TransactionResult, Void,
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(create_transaction)
        .service(list_transactions)
        .service(get_transaction)
        .service(void_transaction)
        .service(correct_transaction);
}

/// Record a deposit, withdrawal, exchange or transfer
#[utoipa::path(tag = "transactions", responses(
    (status = 201, body = TransactionResult),
    (status = 200, body = TransactionResult, description = "The original, if `clientId` repeats"),
))]
#[post("/transactions")]
async fn create_transaction(
    member: Member,
    Json(request): Json<NewTransaction>,
    pool: Data<PgPool>,
    events: Data<EventPublisher>,
) -> ApiResult<(Json<TransactionResult>, StatusCode)> {
    let mut connection = pool.acquire().await?;
    let outcome =
        ledger::post_transaction(&mut connection, &build_posting(&member, &request)).await?;
    publish_changes(&events, &member);
    Ok(build_response(outcome))
}

/// List and search transactions
///
/// Newest first, by `postingDate` and then `sequenceNumber`.
#[utoipa::path(
    tag = "transactions",
    params(TransactionFilter, PageQuery),
    responses((status = 200, body = Page<Transaction>))
)]
#[get("/transactions")]
async fn list_transactions(
    member: Member,
    Query(filter): Query<TransactionFilter>,
    Query(page): Query<PageQuery>,
    pool: Data<PgPool>,
) -> ApiResult<Json<Page<Transaction>>> {
    let cursor = page.parse_cursor()?;
    let mut connection = pool.acquire().await?;
    let transactions = list::list_transactions(
        &mut connection,
        member.business_id,
        &filter,
        cursor,
        page.limit.get_fetch_count(),
    )
    .await?;
    Ok(Json(Page::from_rows(transactions, page.limit, |last| {
        TransactionCursor::from(last).to_string()
    })))
}

/// Get a transaction
#[utoipa::path(tag = "transactions", responses((status = 200, body = Transaction)))]
#[get("/transactions/{id}")]
async fn get_transaction(
    member: Member,
    id: Path<Uuid>,
    pool: Data<PgPool>,
) -> ApiResult<Json<Transaction>> {
    let mut connection = pool.acquire().await?;
    let transaction = ledger::find_transaction(&mut connection, member.business_id, id.0).await?;
    Ok(Json(transaction.ok_or(ErrorCode::NotFound)?))
}

/// Void a transaction
///
/// Reverses its balance effects on today's date. Repeating the call changes nothing.
#[utoipa::path(tag = "transactions", responses((status = 200, body = TransactionResult)))]
#[post("/transactions/{id}/void")]
async fn void_transaction(
    member: VoidingMember,
    id: Path<Uuid>,
    Json(request): Json<VoidRequest>,
    pool: Data<PgPool>,
    events: Data<EventPublisher>,
) -> ApiResult<Json<TransactionResult>> {
    let void = Void {
        transaction_id: id.0,
        staff_id: member.staff_id,
        reason: &request.reason,
    };
    let negative_balance = decide_negative_balance(&member, request.confirm_negative_balance);
    let mut connection = pool.acquire().await?;
    let result =
        ledger::void_transaction(&mut connection, member.business_id, &void, negative_balance)
            .await?;
    publish_changes(&events, &member);
    Ok(Json(result))
}

/// Correct a transaction
///
/// Voids it and records the replacement in one write. Only the final balances are checked.
#[utoipa::path(tag = "transactions", responses(
    (status = 201, body = TransactionResult, description = "The replacement"),
    (status = 200, body = TransactionResult, description = "The same for a repeated `clientId`"),
))]
#[post("/transactions/{id}/correct")]
async fn correct_transaction(
    member: VoidingMember,
    id: Path<Uuid>,
    Json(request): Json<CorrectionRequest>,
    pool: Data<PgPool>,
    events: Data<EventPublisher>,
) -> ApiResult<(Json<TransactionResult>, StatusCode)> {
    let void = Void {
        transaction_id: id.0,
        staff_id: member.staff_id,
        reason: &request.reason,
    };
    let replacement = build_posting(&member, &request.replacement);
    let mut connection = pool.acquire().await?;
    let outcome = ledger::correct_transaction(&mut connection, &void, &replacement).await?;
    publish_changes(&events, &member);
    Ok(build_response(outcome))
}

fn build_posting<'a>(member: &'a Member, request: &'a NewTransaction) -> Posting<'a> {
    Posting {
        business_id: member.business_id,
        request,
        author: StaffReference {
            id: member.staff_id,
            display_name: &member.display_name,
        },
        approver: None,
        negative_balance: decide_negative_balance(member, request.confirm_negative_balance),
    }
}

fn decide_negative_balance(member: &Member, is_confirmed: Option<bool>) -> NegativeBalance {
    if member.is_owner() && is_confirmed == Some(true) {
        NegativeBalance::Allowed
    } else {
        NegativeBalance::Refused
    }
}

/// Also called for a repeat: the first request may have been cut off between commit and publish.
fn publish_changes(events: &EventPublisher, member: &Member) {
    events.publish(member.business_id, EventType::Transactions);
    events.publish(member.business_id, EventType::Accounts);
}

fn build_response(outcome: PostingOutcome) -> (Json<TransactionResult>, StatusCode) {
    let status = if outcome.is_repeat {
        StatusCode::OK
    } else {
        StatusCode::CREATED
    };
    (Json(outcome.result), status)
}
