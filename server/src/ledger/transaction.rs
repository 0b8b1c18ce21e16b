use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::rows::TransactionRow;
use crate::domain::breakdown::{CommissionType, RateDirection, TransactionType};
use crate::domain::ids::BusinessId;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TransactionStatus {
    Saved,
    Voided,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Transaction {
    pub id: Uuid,
    pub business_id: Uuid,
    /// Counts the transactions of the business from 1, without gaps.
    pub sequence_number: i64,
    #[serde(rename = "type")]
    pub transaction_type: TransactionType,
    pub account_id: Uuid,
    pub account_name: String,
    #[schema(required)]
    pub to_account_id: Option<Uuid>,
    #[schema(required)]
    pub to_account_name: Option<String>,
    pub currency: String,
    pub amount_minor: i64,
    #[schema(required)]
    pub to_currency: Option<String>,
    #[schema(required)]
    pub rate: Option<String>,
    #[schema(required)]
    pub rate_direction: Option<RateDirection>,
    #[schema(required)]
    pub to_amount_minor: Option<i64>,
    pub commission_type: CommissionType,
    pub commission_value: String,
    pub commission_minor: i64,
    /// The signed effect on `accountId` in `currency`.
    pub net_minor: i64,
    #[schema(required)]
    pub memo: Option<String>,
    pub photo_ids: Vec<Uuid>,
    pub client_id: Uuid,
    pub status: TransactionStatus,
    #[schema(required)]
    pub void_reason: Option<String>,
    #[schema(required)]
    pub voided_at: Option<Timestamp>,
    #[schema(required)]
    pub voided_by: Option<Uuid>,
    #[schema(required)]
    pub voided_by_name: Option<String>,
    #[schema(required)]
    pub void_posting_date: Option<Date>,
    /// The transaction that this one corrects.
    #[schema(required)]
    pub replaced_transaction_id: Option<Uuid>,
    /// The transaction that corrects this one.
    #[schema(required)]
    pub replacement_transaction_id: Option<Uuid>,
    pub is_opening_balance: bool,
    pub created_by: Uuid,
    pub created_by_name: String,
    #[schema(required)]
    pub approved_by: Option<Uuid>,
    #[schema(required)]
    pub approved_by_name: Option<String>,
    pub created_at: Timestamp,
    pub occurred_at: Timestamp,
    /// The date of `occurredAt` in the business's time zone.
    pub posting_date: Date,
    /// The date of `createdAt` in the business's time zone.
    pub received_date: Date,
}

/// What a transaction shows from other tables.
pub(super) struct References {
    pub account_name: String,
    pub to_account_name: Option<String>,
    pub created_by_name: String,
    pub approved_by_name: Option<String>,
    pub voided_by_name: Option<String>,
    pub photo_ids: Vec<Uuid>,
}

impl Transaction {
    pub(super) fn from_row(row: TransactionRow, references: References) -> Self {
        Self {
            id: row.id,
            business_id: row.business_id,
            sequence_number: row.sequence_number,
            transaction_type: row.transaction_type,
            account_id: row.account_id,
            account_name: references.account_name,
            to_account_id: row.to_account_id,
            to_account_name: references.to_account_name,
            currency: row.currency,
            amount_minor: row.amount_minor,
            to_currency: row.to_currency,
            rate: row.rate,
            rate_direction: row.rate_direction,
            to_amount_minor: row.to_amount_minor,
            commission_type: row.commission_type,
            commission_value: row.commission_value,
            commission_minor: row.commission_minor,
            net_minor: row.net_minor,
            memo: row.memo,
            photo_ids: references.photo_ids,
            client_id: row.client_id,
            status: match row.voided_at {
                Some(_) => TransactionStatus::Voided,
                None => TransactionStatus::Saved,
            },
            void_reason: row.void_reason,
            voided_at: row.voided_at.map(Into::into),
            voided_by: row.voided_by,
            voided_by_name: references.voided_by_name,
            void_posting_date: row.void_posting_date.map(Into::into),
            replaced_transaction_id: row.replaced_transaction_id,
            replacement_transaction_id: row.replacement_transaction_id,
            is_opening_balance: row.is_opening_balance,
            created_by: row.created_by,
            created_by_name: references.created_by_name,
            approved_by: row.approved_by,
            approved_by_name: references.approved_by_name,
            created_at: row.created_at.to_jiff(),
            occurred_at: row.occurred_at.to_jiff(),
            posting_date: row.posting_date.to_jiff(),
            received_date: row.received_date.to_jiff(),
        }
    }
}

/// Loads the business's transactions with these ids, in the order of `transaction_ids`.
pub async fn load_transactions(
    connection: &mut PgConnection,
    business_id: BusinessId,
    transaction_ids: &[Uuid],
) -> sqlx::Result<Vec<Transaction>> {
    sqlx::query!(
        r#"SELECT t AS "row!: TransactionRow",
                  (SELECT name FROM accounts WHERE id = t.account_id) AS "account_name!",
                  (SELECT name FROM accounts WHERE id = t.to_account_id) AS to_account_name,
                  (SELECT display_name FROM staff_members WHERE id = t.created_by) AS "author!",
                  (SELECT display_name FROM staff_members WHERE id = t.approved_by) AS approver,
                  (SELECT display_name FROM staff_members WHERE id = t.voided_by) AS voider,
                  ARRAY(SELECT id FROM photos WHERE transaction_id = t.id ORDER BY position)
                      AS "photo_ids!"
           FROM unnest((SELECT $2::uuid[])) WITH ORDINALITY AS requested (id, position)
           JOIN transactions t ON t.id = requested.id
           WHERE t.business_id IS NOT DISTINCT FROM $1
           ORDER BY requested.position"#,
        business_id.0,
        transaction_ids,
    )
    .map(|record| {
        let references = References {
            account_name: record.account_name,
            to_account_name: record.to_account_name,
            created_by_name: record.author,
            approved_by_name: record.approver,
            voided_by_name: record.voider,
            photo_ids: record.photo_ids,
        };
        Transaction::from_row(record.row, references)
    })
    .fetch_all(connection)
    .await
}

pub async fn find_transaction(
    connection: &mut PgConnection,
    business_id: BusinessId,
    transaction_id: Uuid,
) -> sqlx::Result<Option<Transaction>> {
    let mut transactions = load_transactions(connection, business_id, &[transaction_id]).await?;
    Ok(transactions.pop())
}

pub(super) async fn find_transaction_row(
    connection: &mut PgConnection,
    business_id: BusinessId,
    transaction_id: Uuid,
) -> sqlx::Result<Option<TransactionRow>> {
    sqlx::query_scalar!(
        r#"SELECT t AS "row!: TransactionRow"
           FROM transactions t
           WHERE t.id = $2 AND t.business_id IS NOT DISTINCT FROM $1"#,
        business_id.0,
        transaction_id,
    )
    .fetch_optional(connection)
    .await
}
