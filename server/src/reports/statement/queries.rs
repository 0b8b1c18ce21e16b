use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::model::StatementAccount;
use crate::domain::breakdown::{RateDirection, TransactionType};
use crate::domain::ids::BusinessId;
use crate::reports::MinorSum;
use crate::reports::period::Period;

/// An entry, then the fields of its transaction.
pub struct EntryRow {
    pub entry_currency: String,
    pub entry_amount_minor: i64,
    pub posting_date: jiff_sqlx::Date,
    pub is_reversal: bool,
    /// True for the credit of a transfer or an exchange, and for the reversal of that credit.
    pub is_receiving_side: bool,
    pub transaction_id: Uuid,
    pub sequence_number: i64,
    pub transaction_type: TransactionType,
    pub is_opening_balance: bool,
    pub currency: String,
    pub amount_minor: i64,
    pub commission_minor: i64,
    pub to_currency: Option<String>,
    pub to_amount_minor: Option<i64>,
    pub rate: Option<String>,
    pub rate_direction: Option<RateDirection>,
    pub memo: Option<String>,
    pub received_date: jiff_sqlx::Date,
    pub void_posting_date: Option<jiff_sqlx::Date>,
    pub other_account_name: Option<String>,
}

pub async fn find_account(
    connection: &mut PgConnection,
    business_id: BusinessId,
    account_id: Uuid,
) -> sqlx::Result<Option<StatementAccount>> {
    sqlx::query_as!(
        StatementAccount,
        "SELECT id, name, phone, id_number FROM accounts
         WHERE id = $1 AND business_id = $2 AND NOT deleted",
        account_id,
        business_id.0,
    )
    .fetch_optional(connection)
    .await
}

/// The balance before `period` in each currency that had an entry by then.
pub async fn list_opening_balances(
    connection: &mut PgConnection,
    account: &StatementAccount,
    period: Period,
) -> sqlx::Result<Vec<(String, MinorSum)>> {
    sqlx::query!(
        r#"SELECT currency, sum(amount_minor)::text AS "amount_minor!: MinorSum"
           FROM entries WHERE account_id = $1 AND posting_date < $2 GROUP BY currency"#,
        account.id,
        period.start_date.to_sqlx(),
    )
    .map(|row| (row.currency, row.amount_minor))
    .fetch_all(connection)
    .await
}

pub async fn count_entries(
    connection: &mut PgConnection,
    account: &StatementAccount,
    period: Period,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!"
           FROM entries WHERE account_id = $1 AND posting_date BETWEEN $2 AND $3"#,
        account.id,
        period.start_date.to_sqlx(),
        period.end_date.to_sqlx(),
    )
    .fetch_one(connection)
    .await
}

pub async fn list_entries(
    connection: &mut PgConnection,
    account: &StatementAccount,
    period: Period,
) -> sqlx::Result<Vec<EntryRow>> {
    sqlx::query_as!(
        EntryRow,
        r#"SELECT e.currency AS entry_currency, e.amount_minor AS entry_amount_minor,
                  e.posting_date, e.is_reversal,
                  (e.account_id, e.currency) <> (t.account_id, t.currency) AS "is_receiving_side!",
                  e.transaction_id, t.sequence_number, t.type AS "transaction_type: _",
                  t.is_opening_balance, t.currency, t.amount_minor, t.commission_minor,
                  t.to_currency, t.to_amount_minor, t.rate, t.rate_direction AS "rate_direction: _",
                  t.memo, t.received_date, t.void_posting_date,
                  CASE WHEN t.type = 'transfer' THEN (
                      SELECT name FROM accounts WHERE id = CASE
                          WHEN e.account_id = t.account_id THEN t.to_account_id ELSE t.account_id
                      END
                  ) END AS other_account_name
           FROM entries e JOIN transactions t ON t.id = e.transaction_id
           WHERE e.account_id = $1 AND e.posting_date BETWEEN $2 AND $3
           ORDER BY e.posting_date, e.version"#,
        account.id,
        period.start_date.to_sqlx(),
        period.end_date.to_sqlx(),
    )
    .fetch_all(connection)
    .await
}
