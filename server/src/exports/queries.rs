use std::collections::HashMap;

use futures_util::stream::BoxStream;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::business::Business;
use crate::domain::ids::BusinessId;
use crate::domain::search::split_search_words;
use crate::transactions::TransactionFilter;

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

/// The accounts that match `account_id` and `search`, archived ones included, in order of name.
/// Their balances are those at the end of `end_date`.
pub fn stream_account_balances<'a>(
    connection: &'a mut PgConnection,
    business_id: BusinessId,
    filter: &TransactionFilter,
) -> BoxStream<'a, sqlx::Result<AccountBalances>> {
    let words = split_search_words(filter.search.as_ref().map_or("", |text| text.as_str()));
    sqlx::query_as!(
        AccountBalances,
        r#"SELECT id, name, phone, id_number, note, archived,
                  (SELECT coalesce(jsonb_object_agg(currency, amount_minor - later_minor), '{}')
                   FROM balances b, LATERAL (
                       SELECT coalesce(sum(e.amount_minor), 0) AS later_minor FROM entries e
                       WHERE e.account_id = b.account_id AND e.currency = b.currency
                         AND e.posting_date > $4
                   ) later_entries
                   WHERE b.account_id = accounts.id) AS "balances!: _"
           FROM accounts
           WHERE business_id = $1 AND NOT deleted AND ($2::uuid IS NULL OR id = $2)
             AND NOT EXISTS (SELECT FROM unnest($3::text[]) word WHERE strpos(search_name, word) = 0)
           ORDER BY search_name, id"#,
        business_id.0,
        filter.account_id,
        &words,
        filter.end_date.map(|date| date.0.to_sqlx()),
    )
    .fetch(connection)
}

/// The inactive currencies that an account has ever held.
pub async fn list_deactivated_currencies(
    connection: &mut PgConnection,
    business: &Business,
) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!(
        "SELECT DISTINCT currency FROM accounts JOIN balances ON account_id = id
         WHERE business_id = $1 AND currency <> ALL($2) ORDER BY currency",
        business.id.0,
        &business.currencies,
    )
    .fetch_all(connection)
    .await
}
