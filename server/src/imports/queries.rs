use sqlx::PgConnection;
use uuid::Uuid;

use super::model::ImportResult;
use crate::domain::ids::{BusinessId, StaffId};

pub struct ExistingAccount {
    pub name: String,
    pub phone: Option<String>,
    pub id_number: Option<String>,
}

/// Includes archived accounts, which keep their balances.
pub async fn list_existing_accounts(
    connection: &mut PgConnection,
    business_id: BusinessId,
) -> sqlx::Result<Vec<ExistingAccount>> {
    sqlx::query_as!(
        ExistingAccount,
        "SELECT name, phone, id_number FROM accounts WHERE business_id = $1 AND NOT deleted",
        business_id.0,
    )
    .fetch_all(connection)
    .await
}

pub async fn find_import(
    connection: &mut PgConnection,
    business_id: BusinessId,
    id: Uuid,
) -> sqlx::Result<Option<ImportResult>> {
    sqlx::query_as!(
        ImportResult,
        "SELECT account_count, skipped_count FROM imports WHERE business_id = $1 AND id = $2",
        business_id.0,
        id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn insert_import(
    connection: &mut PgConnection,
    business_id: BusinessId,
    created_by: StaffId,
    id: Uuid,
    result: &ImportResult,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO imports (business_id, id, account_count, skipped_count, created_by)
         VALUES ($1, $2, $3, $4, $5)",
        business_id.0,
        id,
        result.account_count,
        result.skipped_count,
        created_by.0,
    )
    .execute(connection)
    .await?;
    Ok(())
}
