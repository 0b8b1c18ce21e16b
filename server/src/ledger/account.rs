use jiff::Timestamp;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::rows::{AccountRow, BalanceRow};
use crate::domain::ids::BusinessId;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Balance {
    pub currency: String,
    /// Negative when the customer owes it.
    pub amount_minor: i64,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    pub id: Uuid,
    pub business_id: Uuid,
    pub name: String,
    #[schema(required)]
    pub phone: Option<String>,
    #[schema(required)]
    pub id_number: Option<String>,
    #[schema(required)]
    pub note: Option<String>,
    pub archived: bool,
    pub deleted: bool,
    pub has_transactions: bool,
    /// One for each currency that the account has ever held, in alphabetical order.
    pub balances: Vec<Balance>,
    /// Grows with each change to the account or its balances.
    pub version: i64,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
}

impl Account {
    pub fn from_rows(row: AccountRow, balances: impl IntoIterator<Item = BalanceRow>) -> Self {
        Self {
            id: row.id,
            business_id: row.business_id,
            name: row.name,
            phone: row.phone,
            id_number: row.id_number,
            note: row.note,
            archived: row.archived,
            deleted: row.deleted,
            has_transactions: row.transaction_count > 0,
            balances: balances
                .into_iter()
                .map(|balance| Balance {
                    currency: balance.currency,
                    amount_minor: balance.amount_minor,
                })
                .collect(),
            version: row.version,
            created_at: row.created_at.to_jiff(),
            updated_at: row.updated_at.to_jiff(),
        }
    }
}

/// Finds an account of the business, even a deleted one.
pub async fn find_account(
    connection: &mut PgConnection,
    business_id: BusinessId,
    account_id: Uuid,
) -> sqlx::Result<Option<Account>> {
    sqlx::query!(
        r#"SELECT account AS "account!: AccountRow", balances AS "balances!: Vec<BalanceRow>"
           FROM accounts_with_balances
           WHERE (account).id = $2 AND (account).business_id IS NOT DISTINCT FROM $1"#,
        business_id.0,
        account_id,
    )
    .map(|record| Account::from_rows(record.account, record.balances))
    .fetch_optional(connection)
    .await
}
