use serde_json::json;

use crate::ledger::*;

#[tokio::test]
async fn staff_are_refused_even_when_they_confirm() {
    let ledger = LedgerFixture::create().await;
    let staff = ledger.create_staff().await;
    ledger.post_deposit(3_700).await;
    let withdrawal = confirm_negative_balance(build_withdrawal(&ledger.account_id, 5_000));

    staff
        .post("/transactions", withdrawal)
        .await
        .assert_error(409, "negative_balance");

    assert_eq!(ledger.get_usd_balance().await, 3_700);
}

#[tokio::test]
async fn owner_is_refused_until_they_confirm() {
    let ledger = LedgerFixture::create().await;
    let withdrawal = build_withdrawal(&ledger.account_id, 5_000);

    ledger
        .owner
        .post("/transactions", withdrawal.clone())
        .await
        .assert_error(409, "negative_balance");
    let saved = post_transaction(&ledger.owner, confirm_negative_balance(withdrawal)).await;

    assert_eq!(saved["sequenceNumber"], 1);
    assert_eq!(ledger.get_usd_balance().await, -5_000);
}

#[tokio::test]
async fn commission_counts_towards_a_negative_balance() {
    let ledger = LedgerFixture::create().await;
    ledger.post_deposit(500).await;
    let commission = json!({"commissionType": "fixed", "commissionValue": "0.01"});
    let withdrawal = merge_json(build_withdrawal(&ledger.account_id, 500), commission);

    ledger
        .owner
        .post("/transactions", withdrawal)
        .await
        .assert_error(409, "negative_balance");
}

#[tokio::test]
async fn negative_balance_that_is_not_lowered_needs_no_confirmation() {
    let ledger = LedgerFixture::create().await;
    let withdrawal = confirm_negative_balance(build_withdrawal(&ledger.account_id, 500));
    post_transaction(&ledger.owner, withdrawal).await;

    ledger.post_deposit(100).await;
    ledger.post_deposit_with(json!({"currency": "EUR"})).await;

    assert_eq!(ledger.get_usd_balance().await, -400);
}

#[tokio::test]
async fn balance_limit_holds_in_both_directions() {
    let ledger = LedgerFixture::create().await;
    for build_transaction in [build_deposit, build_withdrawal] {
        let account_id = create_account(&ledger.owner, "Dana Levi").await;
        let build_body =
            |amount_minor| confirm_negative_balance(build_transaction(&account_id, amount_minor));
        for _ in 0..9 {
            post_transaction(&ledger.owner, build_body(1_000_000_000_000_000)).await;
        }

        let response = ledger.owner.post("/transactions", build_body(1)).await;

        response.assert_error(422, "balance_limit_exceeded");
    }
}
