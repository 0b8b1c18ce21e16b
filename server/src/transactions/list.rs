use sqlx::PgConnection;

use super::model::{TransactionCursor, TransactionFilter};
use super::scope::{Scope, SqlBuilder, fetch_ids};
use super::search::search_transaction_ids;
use crate::domain::ids::BusinessId;
use crate::domain::search::split_search_words;
use crate::ledger::{Transaction, load_transactions};

/// Lists up to `limit` transactions that match `filter` and follow `cursor`, newest first.
pub async fn list_transactions(
    connection: &mut PgConnection,
    business_id: BusinessId,
    filter: &TransactionFilter,
    cursor: Option<TransactionCursor>,
    limit: i64,
) -> sqlx::Result<Vec<Transaction>> {
    let scope = Scope {
        business_id,
        filter,
        cursor,
    };
    let words = split_search_words(filter.search.as_ref().map_or("", |search| search.as_str()));
    let transaction_ids = if words.is_empty() {
        let mut sql = SqlBuilder::new("SELECT id FROM ");
        scope.push_scan(&mut sql, limit);
        fetch_ids(connection, sql, limit).await?
    } else {
        search_transaction_ids(connection, &scope, words, limit).await?
    };
    load_transactions(connection, business_id, &transaction_ids).await
}
