use std::collections::HashMap;

use futures_util::stream::BoxStream;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::domain::ids::BusinessId;

pub struct AccountBalances {
    pub id: Uuid,
    pub name: String,
    pub phone: Option<String>,
    pub id_number: Option<String>,
    pub note: Option<String>,
    pub archived: bool,
    /// Minor units by currency code.
    pub balances: Json<HashMap<String, i64>>,
}

/// In order of name, archived accounts included.
pub fn stream_account_balances(
    connection: &mut PgConnection,
    business_id: BusinessId,
) -> BoxStream<'_, sqlx::Result<AccountBalances>> {
    sqlx::query_as!(
        AccountBalances,
        r#"SELECT id, name, phone, id_number, note, archived,
                  (SELECT coalesce(jsonb_object_agg(currency, amount_minor), '{}')
                   FROM balances WHERE account_id = accounts.id) AS "balances!: _"
           FROM accounts WHERE business_id = $1 AND NOT deleted ORDER BY search_name, id"#,
        business_id.0,
    )
    .fetch(connection)
}
