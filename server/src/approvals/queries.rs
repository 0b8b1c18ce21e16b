use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::model::{ApprovalRequest, ApprovalStatus};
use crate::domain::ids::{BusinessId, StaffId};
use crate::ledger::{NewTransaction, Transaction};

/// Selects the requests with ids from `first_id` to `last_id`, both inclusive.
pub struct Selection {
    pub first_id: Uuid,
    pub last_id: Uuid,
    pub created_by: Option<StaffId>,
    pub status: Option<ApprovalStatus>,
    pub limit: i64,
}

/// Lists requests, newest first.
pub async fn list_requests(
    connection: &mut PgConnection,
    business_id: BusinessId,
    selection: Selection,
) -> sqlx::Result<Vec<ApprovalRequest>> {
    // A pending request counts as approved once its client_id is recorded, as when its author
    // retries after a deposit. The condition on `decision` only lets the index skip other rows.
    sqlx::query!(
        r#"SELECT r.id, r.client_id, r.request AS "request: Json<NewTransaction>",
                  r.commission_minor, r.net_minor, r.to_amount_minor, r.created_by, r.created_at,
                  r.decided_at, r.decline_reason, t.id AS "transaction_id?",
                  status AS "status!: ApprovalStatus",
                  (SELECT name FROM accounts WHERE id = r.account_id) AS "account_name!",
                  (SELECT name FROM accounts WHERE id = r.to_account_id) AS to_account_name,
                  (SELECT display_name FROM staff_members WHERE id = r.created_by) AS "author!",
                  (SELECT display_name FROM staff_members WHERE id = r.decided_by) AS decider
           FROM approval_requests r
           LEFT JOIN LATERAL (
               SELECT id FROM transactions
               WHERE client_id = r.client_id AND business_id IS NOT DISTINCT FROM $1
               LIMIT 1
           ) t ON true
           CROSS JOIN LATERAL (
               SELECT CASE WHEN r.decision = 'pending' AND t.id IS NOT NULL THEN 'approved'
                           ELSE r.decision END
           ) derived (status)
           WHERE r.business_id = $1 AND r.id BETWEEN $2 AND $3
             AND ($4::uuid IS NULL OR r.created_by = $4)
             AND ($5::approval_status IS NULL OR (r.decision IN ('pending', $5) AND status = $5))
           ORDER BY r.id DESC
           LIMIT $6"#,
        business_id.0,
        selection.first_id,
        selection.last_id,
        selection.created_by.map(|staff_id| staff_id.0),
        selection.status as _,
        selection.limit,
    )
    .map(|record| ApprovalRequest {
        id: record.id,
        status: record.status,
        client_id: record.client_id,
        request: record.request.0,
        account_name: record.account_name,
        to_account_name: record.to_account_name,
        commission_minor: record.commission_minor,
        net_minor: record.net_minor,
        to_amount_minor: record.to_amount_minor,
        created_by: record.created_by,
        created_by_name: record.author,
        created_at: record.created_at.to_jiff(),
        decided_at: record.decided_at.map(Into::into),
        decided_by_name: record.decider,
        decline_reason: record.decline_reason,
        transaction_id: record.transaction_id,
    })
    .fetch_all(connection)
    .await
}

pub async fn find_request_id(
    connection: &mut PgConnection,
    business_id: BusinessId,
    client_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM approval_requests WHERE business_id = $1 AND client_id = $2",
        business_id.0,
        client_id,
    )
    .fetch_optional(connection)
    .await
}

/// Stores `preview`, the transaction that approval would record, as a pending request.
pub async fn insert_request(
    connection: &mut PgConnection,
    request: &NewTransaction,
    preview: &Transaction,
    created_by: StaffId,
) -> sqlx::Result<Uuid> {
    // The time is resolved now, so that the transaction does not move to the day of its approval.
    let request = NewTransaction {
        occurred_at: Some(preview.occurred_at),
        commission_value: preview.commission_value.clone(),
        rate: preview.rate.clone(),
        confirm_negative_balance: None,
        ..request.clone()
    };
    sqlx::query_scalar!(
        "INSERT INTO approval_requests (id, business_id, client_id, request, account_id,
             to_account_id, commission_minor, net_minor, to_amount_minor, created_by)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
         RETURNING id",
        Uuid::now_v7(),
        preview.business_id,
        preview.client_id,
        Json(request) as _,
        preview.account_id,
        preview.to_account_id,
        preview.commission_minor,
        preview.net_minor,
        preview.to_amount_minor,
        created_by.0,
    )
    .fetch_one(connection)
    .await
}

pub async fn store_decision(
    connection: &mut PgConnection,
    request_id: Uuid,
    decided_by: StaffId,
    decision: ApprovalStatus,
    decline_reason: Option<&str>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE approval_requests
         SET decision = $3, decided_by = $2, decided_at = now(), decline_reason = $4
         WHERE id = $1",
        request_id,
        decided_by.0,
        decision as _,
        decline_reason,
    )
    .execute(connection)
    .await?;
    Ok(())
}
