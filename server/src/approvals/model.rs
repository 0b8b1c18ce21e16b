use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::domain::text::Reason;
use crate::ledger::NewTransaction;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "approval_status", rename_all = "snake_case")]
pub enum ApprovalStatus {
    Pending,
    Approved,
    Declined,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApprovalRequest {
    pub id: Uuid,
    /// Also `approved`, with no `decidedAt`, if `clientId` was recorded without a decision.
    pub status: ApprovalStatus,
    pub client_id: Uuid,
    pub request: NewTransaction,
    pub account_name: String,
    #[schema(required)]
    pub to_account_name: Option<String>,
    pub commission_minor: i64,
    pub net_minor: i64,
    #[schema(required)]
    pub to_amount_minor: Option<i64>,
    pub created_by: Uuid,
    pub created_by_name: String,
    pub created_at: Timestamp,
    #[schema(required)]
    pub decided_at: Option<Timestamp>,
    #[schema(required)]
    pub decided_by_name: Option<String>,
    #[schema(required)]
    pub decline_reason: Option<String>,
    #[schema(required)]
    pub transaction_id: Option<Uuid>,
}

#[derive(Debug, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ApprovalFilter {
    pub status: Option<ApprovalStatus>,
    pub client_id: Option<Uuid>,
}

#[derive(Debug, Deserialize, ToSchema)]
pub struct DeclineRequest {
    pub reason: Reason,
}
