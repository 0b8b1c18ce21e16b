use actix_web::http::StatusCode;
use actix_web::web::Data;
use actix_web::{get, post};
use sqlx::{PgConnection, PgPool};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::model::{ApprovalFilter, ApprovalRequest, ApprovalStatus, DeclineRequest};
use super::queries::{self, Selection};
use crate::auth::{Member, Owner};
use crate::domain::ids::{BusinessId, StaffId};
use crate::error::{ApiResult, ErrorCode};
use crate::events::{EventPublisher, EventType};
use crate::http::{Json, Page, PageQuery, Path, Query};
use crate::ledger::{
    self, NegativeBalance, NewTransaction, Posting, StaffReference, TransactionResult,
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_approval_requests)
        .service(create_approval_request)
        .service(approve_request)
        .service(decline_request);
}

/// List approval requests, newest first
///
/// The owner sees all of them, and staff their own.
#[utoipa::path(
    tag = "approvals",
    params(ApprovalFilter, PageQuery),
    responses((status = 200, body = Page<ApprovalRequest>))
)]
#[get("/approval-requests")]
async fn list_approval_requests(
    member: Member,
    Query(filter): Query<ApprovalFilter>,
    Query(page): Query<PageQuery>,
    pool: Data<PgPool>,
) -> ApiResult<Json<Page<ApprovalRequest>>> {
    let cursor = page.parse_cursor()?.unwrap_or(Uuid::max());
    let mut selection = Selection {
        first_id: Uuid::nil(),
        last_id: Uuid::from_u128(cursor.as_u128().saturating_sub(1)),
        created_by: (!member.is_owner()).then_some(member.staff_id),
        status: filter.status,
        limit: page.limit.get_fetch_count(),
    };
    let mut connection = pool.acquire().await?;
    if let Some(client_id) = filter.client_id {
        let Some(id) =
            queries::find_request_id(&mut connection, member.business_id, client_id).await?
        else {
            return Ok(Json(Page::from_all(Vec::new())));
        };
        selection.first_id = id;
        selection.last_id = selection.last_id.min(id);
    }
    let requests = queries::list_requests(&mut connection, member.business_id, selection).await?;
    Ok(Json(Page::from_rows(requests, page.limit, |last| {
        last.id.to_string()
    })))
}

/// Ask the owner to allow a negative balance
///
/// Checks every other rule of `POST /transactions`, and changes no balance.
#[utoipa::path(tag = "approvals", responses(
    (status = 201, body = ApprovalRequest),
    (status = 200, body = ApprovalRequest, description = "The original for a repeated `clientId`"),
))]
#[post("/approval-requests")]
async fn create_approval_request(
    member: Member,
    Json(request): Json<NewTransaction>,
    pool: Data<PgPool>,
    events: Data<EventPublisher>,
) -> ApiResult<(Json<ApprovalRequest>, StatusCode)> {
    let business_id = member.business_id;
    let mut transaction = pool.begin().await?;
    ledger::lock_business(&mut transaction, business_id).await?;
    let existing_id =
        queries::find_request_id(&mut transaction, business_id, request.client_id).await?;
    let (request_id, status) = match existing_id {
        Some(request_id) => (request_id, StatusCode::OK),
        None => (
            store_request(&mut transaction, &member, &request).await?,
            StatusCode::CREATED,
        ),
    };
    let approval_request = load_request(&mut transaction, business_id, request_id).await?;
    transaction.commit().await?;
    events.publish(business_id, EventType::ApprovalRequests);
    Ok((Json(approval_request), status))
}

/// Approve a request
///
/// Records its transaction under the author's name and `clientId`. Repeating it changes nothing.
#[utoipa::path(tag = "approvals", responses((status = 200, body = TransactionResult)))]
#[post("/approval-requests/{id}/approve")]
async fn approve_request(
    owner: Owner,
    id: Path<Uuid>,
    pool: Data<PgPool>,
    events: Data<EventPublisher>,
) -> ApiResult<Json<TransactionResult>> {
    let mut transaction = pool.begin().await?;
    let approval = decide_request(
        &mut transaction,
        &owner,
        id.0,
        ApprovalStatus::Approved,
        None,
    )
    .await?;
    let posting = Posting {
        business_id: owner.business_id,
        request: &approval.request,
        author: StaffReference {
            id: StaffId(approval.created_by),
            display_name: &approval.created_by_name,
        },
        approver: Some(get_staff_reference(&owner)),
        negative_balance: NegativeBalance::Allowed,
    };
    let outcome = ledger::post_transaction(&mut transaction, &posting).await?;
    transaction.commit().await?;
    for event_type in [
        EventType::ApprovalRequests,
        EventType::Transactions,
        EventType::Accounts,
    ] {
        events.publish(owner.business_id, event_type);
    }
    Ok(Json(outcome.result))
}

/// Decline a request
#[utoipa::path(tag = "approvals", responses((status = 200, body = ApprovalRequest)))]
#[post("/approval-requests/{id}/decline")]
async fn decline_request(
    owner: Owner,
    id: Path<Uuid>,
    Json(request): Json<DeclineRequest>,
    pool: Data<PgPool>,
    events: Data<EventPublisher>,
) -> ApiResult<Json<ApprovalRequest>> {
    let reason = Some(request.reason.as_str());
    let mut transaction = pool.begin().await?;
    let approval = decide_request(
        &mut transaction,
        &owner,
        id.0,
        ApprovalStatus::Declined,
        reason,
    )
    .await?;
    transaction.commit().await?;
    events.publish(owner.business_id, EventType::ApprovalRequests);
    Ok(Json(approval))
}

async fn store_request(
    connection: &mut PgConnection,
    member: &Member,
    request: &NewTransaction,
) -> ApiResult<Uuid> {
    let posting = Posting {
        business_id: member.business_id,
        request,
        author: get_staff_reference(member),
        approver: None,
        negative_balance: NegativeBalance::Allowed,
    };
    let preview = ledger::preview_transaction(connection, &posting).await?;
    Ok(queries::insert_request(connection, request, &preview, member.staff_id).await?)
}

/// Stores `decision` unless the request already has it. The business's lock orders the decision
/// against the opposite one and against a direct post of the same `client_id`.
async fn decide_request(
    connection: &mut PgConnection,
    owner: &Member,
    request_id: Uuid,
    decision: ApprovalStatus,
    decline_reason: Option<&str>,
) -> ApiResult<ApprovalRequest> {
    ledger::lock_business(connection, owner.business_id).await?;
    let request = load_request(connection, owner.business_id, request_id).await?;
    if request.status == decision {
        return Ok(request);
    }
    if request.status != ApprovalStatus::Pending {
        return Err(ErrorCode::AlreadyDecided.into());
    }
    queries::store_decision(
        connection,
        request_id,
        owner.staff_id,
        decision,
        decline_reason,
    )
    .await?;
    load_request(connection, owner.business_id, request_id).await
}

async fn load_request(
    connection: &mut PgConnection,
    business_id: BusinessId,
    request_id: Uuid,
) -> ApiResult<ApprovalRequest> {
    let selection = Selection {
        first_id: request_id,
        last_id: request_id,
        created_by: None,
        status: None,
        limit: 1,
    };
    let mut requests = queries::list_requests(connection, business_id, selection).await?;
    Ok(requests.pop().ok_or(ErrorCode::NotFound)?)
}

fn get_staff_reference(member: &Member) -> StaffReference<'_> {
    StaffReference {
        id: member.staff_id,
        display_name: &member.display_name,
    }
}
