use super::*;

/// Runs `sql` on a ledger with one deposit, and returns that deposit and the only finding.
async fn verify_after(sql: &'static str) -> (Value, String) {
    let ledger = LedgerFixture::create().await;
    let deposit = ledger.post_deposit(500).await;
    ledger.app.execute_sql(sql).await;
    let [finding] = ledger.verify_ledger().await.try_into().unwrap();
    (deposit, finding)
}

#[tokio::test]
async fn altered_balance_is_named() {
    let (deposit, finding) = verify_after("UPDATE balances SET amount_minor = 501").await;

    assert!(finding.starts_with(&format!(
        "balance {} USD",
        deposit["accountId"].as_str().unwrap()
    )));
}

#[tokio::test]
async fn missing_balance_is_named() {
    let (deposit, finding) = verify_after("DELETE FROM balances").await;

    assert!(finding.contains(deposit["accountId"].as_str().unwrap()));
}

#[tokio::test]
async fn altered_transaction_is_named() {
    let (deposit, finding) =
        verify_after("UPDATE transactions SET amount_minor = 9, net_minor = 9").await;

    assert!(finding.contains(get_id(&deposit)));
}

#[tokio::test]
async fn void_without_reversals_is_named() {
    let sql = "UPDATE transactions SET voided_at = now(), void_posting_date = posting_date";
    let (deposit, finding) = verify_after(sql).await;

    assert!(finding.contains(get_id(&deposit)));
}

#[tokio::test]
async fn gap_in_sequence_numbers_is_named() {
    let (deposit, finding) = verify_after("UPDATE transactions SET sequence_number = 2").await;

    assert!(finding.contains(deposit["businessId"].as_str().unwrap()));
}

#[tokio::test]
async fn altered_transaction_count_is_named() {
    let (deposit, finding) = verify_after("UPDATE accounts SET transaction_count = 0").await;

    assert!(finding.starts_with(&format!(
        "account {}",
        deposit["accountId"].as_str().unwrap()
    )));
}

#[tokio::test]
async fn database_refuses_to_rewrite_history() {
    let ledger = LedgerFixture::create().await;
    ledger.post_deposit(500).await;

    for sql in [
        "UPDATE entries SET amount_minor = 1",
        "DELETE FROM entries",
        "TRUNCATE entries",
        "DELETE FROM transactions",
        "DELETE FROM accounts",
        "DELETE FROM staff_members",
    ] {
        let error = sqlx::raw_sql(sql)
            .execute(&ledger.app.pool)
            .await
            .unwrap_err();
        assert!(
            error.to_string().contains("is not allowed"),
            "{sql}: {error}"
        );
    }
}
