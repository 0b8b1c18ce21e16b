use futures_util::stream::BoxStream;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::domain::breakdown::TransactionType;
use crate::domain::ids::BusinessId;
use crate::reports::MinorSum;
use crate::reports::period::Period;

/// The sums of like transactions, or of their reversals, of one date and one author.
pub struct TransactionGroup {
    pub date: jiff_sqlx::Date,
    pub created_by: Uuid,
    pub is_reversal: bool,
    pub is_opening_balance: bool,
    pub transaction_type: TransactionType,
    pub currency: String,
    pub to_currency: Option<String>,
    pub count: i64,
    pub amount_minor: MinorSum,
    pub commission_minor: MinorSum,
    pub to_amount_minor: MinorSum,
}

pub fn stream_transaction_groups(
    connection: &mut PgConnection,
    business_id: BusinessId,
    period: Period,
) -> BoxStream<'_, sqlx::Result<TransactionGroup>> {
    sqlx::query_as!(
        TransactionGroup,
        r#"WITH postings AS (
               SELECT posting_date AS date, false AS is_reversal, * FROM transactions
               WHERE business_id = $1 AND posting_date BETWEEN $2 AND $3
               UNION ALL
               SELECT void_posting_date, true, * FROM transactions
               WHERE business_id = $1 AND void_posting_date BETWEEN $2 AND $3
           )
           SELECT date AS "date!", created_by AS "created_by!", is_reversal AS "is_reversal!",
                  is_opening_balance AS "is_opening_balance!", type AS "transaction_type!: _",
                  currency AS "currency!", to_currency, count(*) AS "count!",
                  sum(amount_minor)::text AS "amount_minor!: MinorSum",
                  sum(commission_minor)::text AS "commission_minor!: MinorSum",
                  coalesce(sum(to_amount_minor), 0)::text AS "to_amount_minor!: MinorSum"
           FROM postings
           GROUP BY date, created_by, is_reversal, is_opening_balance, type,
                    currency, to_currency"#,
        business_id.0,
        period.start_date.to_sqlx(),
        period.end_date.to_sqlx(),
    )
    .fetch(connection)
}

/// Ids and display names, in order of name.
pub async fn list_staff_names(
    connection: &mut PgConnection,
    business_id: BusinessId,
) -> sqlx::Result<Vec<(Uuid, String)>> {
    sqlx::query!(
        "SELECT id, display_name FROM staff_members WHERE business_id = $1
         ORDER BY display_name, id",
        business_id.0,
    )
    .map(|row| (row.id, row.display_name))
    .fetch_all(connection)
    .await
}
