use sqlx::PgConnection;

use crate::domain::ids::BusinessId;

pub async fn create_counter(
    connection: &mut PgConnection,
    business_id: BusinessId,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO ledger_counters (business_id) VALUES ($1)",
        business_id.0
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Blocks the business's other writes until the caller's database transaction ends, and returns a
/// new version that the caller may give to one account.
///
/// The new version also rejects any write that read the ledger earlier without the lock.
pub async fn lock_business(
    connection: &mut PgConnection,
    business_id: BusinessId,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        "UPDATE ledger_counters SET version = version + 1 WHERE business_id = $1 RETURNING version",
        business_id.0,
    )
    .fetch_one(connection)
    .await
}

/// Returns the first of `currencies` in which an account has a non-zero balance.
pub async fn find_currency_in_use(
    connection: &mut PgConnection,
    business_id: BusinessId,
    currencies: &[String],
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        "SELECT b.currency
         FROM accounts a JOIN balances b ON b.account_id = a.id
         WHERE a.business_id = $1 AND b.currency = ANY($2) AND b.amount_minor <> 0
         ORDER BY array_position($2, b.currency)
         LIMIT 1",
        business_id.0,
        currencies,
    )
    .fetch_optional(connection)
    .await
}
