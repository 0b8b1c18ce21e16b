//! Audits the stored ledger. The queries derive what each row should hold independently of the
//! code that wrote it. Findings name rows and give no amounts, since they end up in logs.

use sqlx::{PgConnection, PgPool};

/// Returns one description for each row that disagrees with the others.
///
/// It reads one snapshot, so it can run while the server writes.
pub async fn verify_ledger(pool: &PgPool) -> sqlx::Result<Vec<String>> {
    let mut snapshot = pool
        .begin_with(
            "BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY; SET LOCAL statement_timeout = 0",
        )
        .await?;
    let mut findings = verify_balances(&mut snapshot).await?;
    findings.extend(verify_entries(&mut snapshot).await?);
    findings.extend(verify_accounts(&mut snapshot).await?);
    findings.extend(verify_sequence_numbers(&mut snapshot).await?);
    snapshot.commit().await?;
    Ok(findings)
}

async fn verify_balances(connection: &mut PgConnection) -> sqlx::Result<Vec<String>> {
    sqlx::query!(
        r#"SELECT account_id AS "account_id!", currency AS "currency!"
           FROM balances
           FULL JOIN (
               SELECT account_id, currency, sum(amount_minor) AS sum_minor
               FROM entries GROUP BY account_id, currency
           ) sums USING (account_id, currency)
           WHERE coalesce(amount_minor, 0) <> coalesce(sum_minor, 0)
           ORDER BY 1, 2"#
    )
    .map(|row| {
        format!(
            "balance {} {}: amount_minor is not the sum of its entries",
            row.account_id, row.currency
        )
    })
    .fetch_all(connection)
    .await
}

async fn verify_entries(connection: &mut PgConnection) -> sqlx::Result<Vec<String>> {
    sqlx::query!(
        r#"SELECT DISTINCT transaction_id AS "transaction_id!"
           FROM (
               SELECT t.id AS transaction_id, t.business_id, effect.account_id, effect.currency,
                      effect.amount_minor * posting.sign AS amount_minor, posting.date,
                      posting.sign < 0 AS is_reversal, 1 AS weight
               FROM transactions t,
                    LATERAL (VALUES (t.account_id, t.currency, t.net_minor),
                                    (t.to_account_id, t.currency, t.amount_minor),
                                    (t.account_id, t.to_currency, t.to_amount_minor))
                        effect (account_id, currency, amount_minor),
                    LATERAL (VALUES (t.posting_date, 1), (t.void_posting_date, -1))
                        posting (date, sign)
               WHERE effect.account_id IS NOT NULL AND effect.amount_minor IS NOT NULL
                 AND (posting.sign > 0 OR t.voided_at IS NOT NULL)
               UNION ALL
               SELECT transaction_id, business_id, account_id, currency, amount_minor,
                      posting_date, is_reversal, -1
               FROM entries
           ) expected_and_stored
           GROUP BY transaction_id, business_id, account_id, currency, amount_minor, date,
                    is_reversal
           HAVING sum(weight) <> 0
           ORDER BY 1"#
    )
    .map(|row| {
        format!(
            "transaction {}: its entries differ from its effects",
            row.transaction_id
        )
    })
    .fetch_all(connection)
    .await
}

async fn verify_accounts(connection: &mut PgConnection) -> sqlx::Result<Vec<String>> {
    sqlx::query!(
        r#"SELECT id AS "id!"
           FROM accounts
           FULL JOIN (
               SELECT party.id, t.business_id, count(*) AS actual_count
               FROM transactions t, LATERAL (VALUES (t.account_id), (t.to_account_id)) party (id)
               WHERE party.id IS NOT NULL
               GROUP BY party.id, t.business_id
           ) counts USING (id, business_id)
           WHERE coalesce(transaction_count, 0) <> coalesce(actual_count, 0)
           ORDER BY 1"#
    )
    .map(|row| {
        format!(
            "account {}: transaction_count differs from its transactions",
            row.id
        )
    })
    .fetch_all(connection)
    .await
}

async fn verify_sequence_numbers(connection: &mut PgConnection) -> sqlx::Result<Vec<String>> {
    sqlx::query!(
        r#"SELECT business_id AS "business_id!"
           FROM ledger_counters
           FULL JOIN (
               SELECT business_id, count(*), min(sequence_number), max(sequence_number)
               FROM transactions GROUP BY business_id
           ) numbers USING (business_id)
           WHERE coalesce(last_sequence_number, 0) <> coalesce(numbers.count, 0)
              OR numbers.min <> 1 OR numbers.max <> numbers.count
           ORDER BY 1"#
    )
    .map(|row| {
        format!(
            "business {}: sequence numbers are not 1 to last_sequence_number",
            row.business_id
        )
    })
    .fetch_all(connection)
    .await
}
