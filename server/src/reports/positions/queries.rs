use jiff::civil::Date;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;

use crate::domain::ids::BusinessId;
use crate::reports::MinorSum;

pub struct PositionRow {
    pub currency: String,
    pub owed_to_customers_minor: MinorSum,
    pub net_minor: MinorSum,
}

/// False also when offline work has been posted on or before `date` since the history was built.
pub async fn is_date_in_history(
    connection: &mut PgConnection,
    business_id: BusinessId,
    date: Date,
) -> sqlx::Result<bool> {
    // `bool_and` keeps the date out of the index choice: the newer transactions are few, and the
    // earlier-dated ones are most of the table.
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM position_histories history
               WHERE business_id = $1 AND last_date >= $2 AND (
                   SELECT bool_and(posting_date > $2) IS NOT FALSE FROM transactions
                   WHERE business_id = $1 AND sequence_number
                       BETWEEN history.last_sequence_number + 1
                       AND (SELECT last_sequence_number FROM ledger_counters WHERE business_id = $1)
               )
           ) AS "exists!""#,
        business_id.0,
        date.to_sqlx(),
    )
    .fetch_one(connection)
    .await
}

pub async fn read_from_history(
    connection: &mut PgConnection,
    business_id: BusinessId,
    date: Date,
) -> sqlx::Result<Vec<PositionRow>> {
    sqlx::query_as!(
        PositionRow,
        r#"SELECT currency,
                  sum(owed_to_customers_minor)::text AS "owed_to_customers_minor!: MinorSum",
                  sum(net_minor)::text AS "net_minor!: MinorSum"
           FROM position_changes WHERE business_id = $1 AND posting_date <= $2 GROUP BY currency"#,
        business_id.0,
        date.to_sqlx(),
    )
    .fetch_all(connection)
    .await
}

/// Reads the later effects from `transactions`, because `entries` has no index by business.
pub async fn derive_from_balances(
    connection: &mut PgConnection,
    business_id: BusinessId,
    date: Date,
) -> sqlx::Result<Vec<PositionRow>> {
    sqlx::query_as!(
        PositionRow,
        r#"WITH later_postings AS NOT MATERIALIZED (
               SELECT 1 AS sign, * FROM transactions WHERE business_id = $1 AND posting_date > $2
               UNION ALL
               SELECT -1, * FROM transactions WHERE business_id = $1 AND void_posting_date > $2
           ), later_effects AS (
               SELECT account_id, currency, sign * net_minor AS amount_minor FROM later_postings
               UNION ALL
               SELECT coalesce(to_account_id, account_id), coalesce(to_currency, currency),
                      sign * coalesce(to_amount_minor, amount_minor)
               FROM later_postings WHERE type IN ('exchange', 'transfer')
           ), dated_balances AS (
               SELECT currency,
                      balances.amount_minor - coalesce(later.amount_minor, 0) AS amount_minor
               FROM accounts
               JOIN balances ON account_id = accounts.id
               LEFT JOIN (
                   SELECT account_id, currency, sum(amount_minor) AS amount_minor
                   FROM later_effects GROUP BY account_id, currency
               ) later USING (account_id, currency)
               WHERE business_id = $1
           )
           SELECT currency,
                  sum(greatest(amount_minor, 0))::text AS "owed_to_customers_minor!: MinorSum",
                  sum(amount_minor)::text AS "net_minor!: MinorSum"
           FROM dated_balances GROUP BY currency"#,
        business_id.0,
        date.to_sqlx(),
    )
    .fetch_all(connection)
    .await
}
