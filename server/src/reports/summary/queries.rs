use jiff::civil::Date;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::model::CurrencyPosition;
use crate::domain::breakdown::TransactionType;
use crate::domain::ids::BusinessId;
use crate::reports::MinorSum;
use crate::reports::period::Period;

/// The sums of like transactions, or of their reversals, either of one date or of one author.
pub struct TransactionGroup {
    pub date: Option<jiff_sqlx::Date>,
    pub created_by: Option<Uuid>,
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

pub async fn list_transaction_groups(
    connection: &mut PgConnection,
    business_id: BusinessId,
    period: Period,
) -> sqlx::Result<Vec<TransactionGroup>> {
    sqlx::query_as!(
        TransactionGroup,
        r#"WITH postings AS (
               SELECT posting_date AS date, false AS is_reversal, * FROM transactions
               WHERE business_id = $1 AND posting_date BETWEEN $2 AND $3
               UNION ALL
               SELECT void_posting_date, true, * FROM transactions
               WHERE business_id = $1 AND void_posting_date BETWEEN $2 AND $3
           )
           SELECT date AS "date?", created_by AS "created_by?", is_reversal AS "is_reversal!",
                  is_opening_balance AS "is_opening_balance!", type AS "transaction_type!: _",
                  currency AS "currency!", to_currency, count(*) AS "count!",
                  sum(amount_minor)::text AS "amount_minor!: MinorSum",
                  sum(commission_minor)::text AS "commission_minor!: MinorSum",
                  coalesce(sum(to_amount_minor), 0)::text AS "to_amount_minor!: MinorSum"
           FROM postings
           GROUP BY is_reversal, is_opening_balance, type, currency, to_currency,
                    GROUPING SETS (date, created_by)"#,
        business_id.0,
        period.start_date.to_sqlx(),
        period.end_date.to_sqlx(),
    )
    .fetch_all(connection)
    .await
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

pub async fn list_positions(
    connection: &mut PgConnection,
    business_id: BusinessId,
    date: Date,
) -> sqlx::Result<Vec<CurrencyPosition>> {
    sqlx::query_as!(
        CurrencyPosition,
        r#"SELECT currency AS "currency!",
                  sum(greatest(amount_minor, 0))::text AS "owed_to_customers_minor!: MinorSum",
                  sum(greatest(-amount_minor, 0))::text AS "owed_by_customers_minor!: MinorSum",
                  sum(amount_minor)::text AS "net_minor!: MinorSum"
           FROM accounts a, LATERAL (
               SELECT currency, sum(amount_minor) AS amount_minor FROM (
                   SELECT currency, amount_minor FROM balances WHERE account_id = a.id
                   UNION ALL
                   SELECT currency, -amount_minor FROM entries
                   WHERE account_id = a.id AND posting_date > $2
               ) amounts GROUP BY currency
           ) balance
           WHERE a.business_id = $1 AND amount_minor <> 0
           GROUP BY currency"#,
        business_id.0,
        date.to_sqlx(),
    )
    .fetch_all(connection)
    .await
}
