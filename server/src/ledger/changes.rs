//! Stores a [`Draft`].

use sqlx::PgConnection;

use super::draft::Draft;
use super::request::NegativeBalance;
use super::rows::{AccountRow, BalanceRow, TransactionRow};
use crate::error::{ApiError, ApiResult};

/// Another write of the business was committed after the draft's state was read.
#[derive(Debug, thiserror::Error)]
#[error("ledger_counters.version changed after the ledger was read")]
pub struct VersionConflict;

/// For callers that hold the business's lock, where a conflict is a bug.
impl From<VersionConflict> for ApiError {
    fn from(conflict: VersionConflict) -> Self {
        Self::internal(conflict)
    }
}

/// Checks the final balances of `draft` and stores all of it, or on a conflict none of it.
///
/// A draft with a void takes two statements, so only that one needs a database transaction.
pub async fn store_draft(
    connection: &mut PgConnection,
    draft: &Draft,
    negative_balance: NegativeBalance,
) -> ApiResult<Result<(), VersionConflict>> {
    draft.check_balances(negative_balance)?;
    let accounts = draft.state.accounts.values();
    let account_rows: Vec<AccountRow> = accounts
        .clone()
        .map(|account| account.row.clone())
        .collect();
    let balance_rows: Vec<BalanceRow> = accounts
        .flat_map(|account| {
            account.list_balance_rows(|balance| balance.stored_minor != Some(balance.amount_minor))
        })
        .collect();

    // Every insert depends on `counter`, so the counter's row lock is taken before any other,
    // and nothing is written if its version has changed.
    let is_stored = sqlx::query!(
        "WITH counter AS (
             UPDATE ledger_counters SET version = $3, last_sequence_number = $4
             WHERE business_id = $1 AND version = $2
             RETURNING 1
         ), inserted_transactions AS (
             INSERT INTO transactions
             SELECT * FROM unnest($5::transactions[]) WHERE EXISTS (SELECT FROM counter)
         ), inserted_entries AS (
             INSERT INTO entries
             SELECT * FROM unnest($6::entries[]) WHERE EXISTS (SELECT FROM counter)
         ), upserted_balances AS (
             INSERT INTO balances
             SELECT * FROM unnest($7::balances[]) WHERE EXISTS (SELECT FROM counter)
             ON CONFLICT (account_id, currency) DO UPDATE SET amount_minor = excluded.amount_minor
         )
         INSERT INTO accounts
         SELECT * FROM unnest($8::accounts[]) WHERE EXISTS (SELECT FROM counter)
         ON CONFLICT (id) DO UPDATE
         SET version = excluded.version, updated_at = excluded.updated_at,
             transaction_count = excluded.transaction_count",
        draft.state.business_id.0,
        draft.base_version,
        draft.state.version,
        draft.state.last_sequence_number,
        &draft.transactions as _,
        &draft.entries as _,
        &balance_rows as _,
        &account_rows as _,
    )
    .execute(&mut *connection)
    .await?
    .rows_affected()
        > 0;
    if !is_stored {
        return Ok(Err(VersionConflict));
    }
    if let Some(row) = &draft.voided_transaction {
        store_void(connection, row).await?;
    }
    Ok(Ok(()))
}

async fn store_void(connection: &mut PgConnection, row: &TransactionRow) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE transactions
         SET voided_at = $2, voided_by = $3, void_posting_date = $4, void_reason = $5,
             replacement_transaction_id = $6
         WHERE id = $1",
        row.id,
        row.voided_at,
        row.voided_by,
        row.void_posting_date,
        row.void_reason,
        row.replacement_transaction_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
