//! Rebuilds each business's history of positions once a day.

use std::convert::Infallible;
use std::time::Duration;

use jiff::tz::TimeZone;
use jiff::{Timestamp, ToSpan};
use jiff_sqlx::{Date, ToSqlx};
use sqlx::PgPool;
use uuid::Uuid;

const CHECK_INTERVAL: Duration = Duration::from_hours(1);
/// A void takes no sequence number, so readers could not tell that it had outdated the history.
/// It posts on the day it is made, and no time zone's today is this many days behind UTC's.
const OPEN_DAY_COUNT: i64 = 2;

pub async fn run_position_history_task(pool: PgPool) -> Infallible {
    loop {
        if let Err(error) = refresh_position_histories(&pool).await {
            tracing::warn!(%error, "position histories were not refreshed");
        }
        tokio::time::sleep(CHECK_INTERVAL).await;
    }
}

/// Rebuilds the histories that were not built today.
pub async fn refresh_position_histories(pool: &PgPool) -> sqlx::Result<()> {
    let today = TimeZone::UTC.to_datetime(Timestamp::now()).date();
    let last_date = (today - OPEN_DAY_COUNT.days()).to_sqlx();
    let business_ids = sqlx::query_scalar!(
        r#"SELECT business_id AS "business_id!"
           FROM ledger_counters counter LEFT JOIN position_histories USING (business_id)
           WHERE counter.last_sequence_number > 0 AND (last_date IS NULL OR last_date < $1)"#,
        last_date,
    )
    .fetch_all(pool)
    .await?;
    for business_id in business_ids {
        rebuild_history(pool, business_id, last_date).await?;
    }
    Ok(())
}

async fn rebuild_history(pool: &PgPool, business_id: Uuid, last_date: Date) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    // The number is read before the entries, so a transaction in between counts as not included.
    // A second server instance waits for this row, and then finds it up to date.
    let upsert = sqlx::query!(
        "INSERT INTO position_histories AS history (business_id, last_sequence_number, last_date)
         SELECT business_id, last_sequence_number, $2 FROM ledger_counters WHERE business_id = $1
         ON CONFLICT (business_id) DO UPDATE
         SET last_sequence_number = excluded.last_sequence_number, last_date = excluded.last_date
         WHERE history.last_date < excluded.last_date",
        business_id,
        last_date,
    )
    .execute(&mut *transaction)
    .await?;
    if upsert.rows_affected() == 0 {
        return Ok(());
    }

    sqlx::query!(
        "DELETE FROM position_changes WHERE business_id = $1",
        business_id
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!(
        "INSERT INTO position_changes
             (business_id, posting_date, currency, owed_to_customers_minor, net_minor)
         SELECT $1, posting_date, currency,
                sum(greatest(balance, 0) - greatest(balance - change, 0)), sum(change)
         FROM accounts, LATERAL (
             SELECT posting_date, currency, sum(amount_minor) AS change,
                    sum(sum(amount_minor))
                        OVER (PARTITION BY currency ORDER BY posting_date) AS balance
             FROM entries WHERE account_id = accounts.id AND posting_date <= $2
             GROUP BY posting_date, currency
         ) account_days
         WHERE business_id = $1 GROUP BY posting_date, currency",
        business_id,
        last_date,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await
}
