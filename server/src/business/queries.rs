use sqlx::PgConnection;
use sqlx::types::Json;

use super::model::{Business, Currency, DefaultCommission};
use crate::domain::ids::{BusinessId, UserId};

pub async fn list_currencies(connection: &mut PgConnection) -> sqlx::Result<Vec<Currency>> {
    sqlx::query_as!(
        Currency,
        "SELECT code, exponent FROM currencies ORDER BY code"
    )
    .fetch_all(connection)
    .await
}

pub async fn get_business(
    connection: &mut PgConnection,
    business_id: BusinessId,
) -> sqlx::Result<Business> {
    sqlx::query_as!(
        Business,
        r#"SELECT id, name, main_currency, currencies, time_zone, created_at,
                  default_commissions AS "default_commissions: Json<Vec<DefaultCommission>>"
           FROM businesses WHERE id = $1"#,
        business_id.0
    )
    .fetch_one(connection)
    .await
}

/// Locks the user, so that concurrent setup requests create one business.
pub(super) async fn lock_user(connection: &mut PgConnection, user_id: UserId) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE",
        user_id.0
    )
    .fetch_one(connection)
    .await?;
    Ok(())
}

pub(super) async fn find_business_id(
    connection: &mut PgConnection,
    user_id: UserId,
) -> sqlx::Result<Option<BusinessId>> {
    sqlx::query_scalar!(
        r#"SELECT business_id AS "business_id: BusinessId" FROM staff_members WHERE user_id = $1"#,
        user_id.0
    )
    .fetch_optional(connection)
    .await
}

pub(super) async fn upsert_business(
    connection: &mut PgConnection,
    business: &Business,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO businesses (id, name, main_currency, currencies, time_zone, default_commissions)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (id) DO UPDATE
         SET name = $2, main_currency = $3, currencies = $4, time_zone = $5, default_commissions = $6",
        business.id.0,
        business.name,
        business.main_currency,
        &business.currencies,
        business.time_zone,
        business.default_commissions as _
    )
    .execute(connection)
    .await?;
    Ok(())
}
