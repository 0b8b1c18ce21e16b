use serde_json::json;

use crate::imports::import_file;
use crate::ledger::*;

#[tokio::test]
async fn correction_voids_the_original_and_links_both_ways() {
    let ledger = LedgerFixture::create().await;
    let original = ledger.post_deposit(1_000).await;

    let response = send_correction(
        &ledger.owner,
        &original,
        build_deposit(&ledger.account_id, 100),
    )
    .await;

    let replacement = &response.expect_status(201)["transaction"];
    assert_fields(
        replacement,
        json!({"replacedTransactionId": original["id"], "sequenceNumber": 2}),
    );
    let expected = json!({
        "status": "voided",
        "voidReason": "Wrong amount",
        "replacementTransactionId": replacement["id"],
    });
    assert_fields(&get_transaction(&ledger.owner, &original).await, expected);
    assert_eq!(ledger.get_usd_balance().await, 100);
}

#[tokio::test]
async fn only_the_final_balance_is_checked() {
    let ledger = LedgerFixture::create().await;
    let original = ledger.post_deposit(1_000).await;
    ledger.post_withdrawal(800).await;

    send_correction(
        &ledger.owner,
        &original,
        build_deposit(&ledger.account_id, 900),
    )
    .await
    .expect_status(201);

    assert_eq!(ledger.get_usd_balance().await, 100);
}

#[tokio::test]
async fn refused_correction_leaves_the_original_untouched() {
    let ledger = LedgerFixture::create().await;
    let original = ledger.post_deposit(1_000).await;
    ledger.post_withdrawal(800).await;

    for (amount_minor, status, code) in [(0, 422, "invalid_amount"), (700, 409, "negative_balance")]
    {
        let replacement = build_deposit(&ledger.account_id, amount_minor);
        send_correction(&ledger.owner, &original, replacement)
            .await
            .assert_error(status, code);
    }

    assert_eq!(get_transaction(&ledger.owner, &original).await, original);
    assert_eq!(ledger.get_usd_balance().await, 200);
}

#[tokio::test]
async fn correction_to_another_account_returns_both_accounts_also_when_repeated() {
    let ledger = LedgerFixture::create().await;
    let original = ledger.post_deposit(1_000).await;
    let replacement = build_deposit(&create_account(&ledger.owner, "Dana Levi").await, 1_000);

    let result = send_correction(&ledger.owner, &original, replacement.clone())
        .await
        .expect_status(201);
    let repeat = send_correction(&ledger.owner, &original, replacement).await;

    assert_eq!(
        pluck_field(&result["accounts"], "name"),
        ["Dana Levi", "Harbor Trading"]
    );
    assert_eq!(repeat.expect_status(200), result);
    assert_eq!(ledger.get_usd_balance().await, 0);
}

#[tokio::test]
async fn voided_transaction_cannot_be_corrected() {
    let ledger = LedgerFixture::create().await;
    let original = ledger.post_deposit(1_000).await;
    send_void(&ledger.owner, &original).await.expect_status(200);

    let response = send_correction(
        &ledger.owner,
        &original,
        build_deposit(&ledger.account_id, 100),
    )
    .await;

    response.assert_error(409, "already_voided");
}

#[tokio::test]
async fn client_id_of_an_unrelated_transaction_is_refused() {
    let ledger = LedgerFixture::create().await;
    let original = ledger.post_deposit(1_000).await;
    let replacement = merge_json(
        build_deposit(&ledger.account_id, 100),
        json!({"clientId": original["clientId"]}),
    );

    let response = send_correction(&ledger.owner, &original, replacement).await;

    response.assert_error(400, "invalid_request");
    assert_eq!(get_transaction(&ledger.owner, &original).await, original);
}

#[tokio::test]
async fn corrected_opening_balance_is_still_an_opening_balance() {
    let ledger = LedgerFixture::create().await;
    import_file(&ledger.owner, "Name,USD\nDana Levi,100\n").await;
    let original = &ledger.owner.get("/transactions").await.expect_status(200)["items"][0];
    let replacement = build_deposit(original["accountId"].as_str().unwrap(), 1_000);

    let result = send_correction(&ledger.owner, original, replacement)
        .await
        .expect_status(201);

    assert_eq!(result["transaction"]["isOpeningBalance"], true);
}
