use serde_json::json;

use crate::ledger::*;
use crate::support::*;

async fn create_voiding_staff(ledger: &LedgerFixture) -> ApiClient {
    let staff = ledger.create_staff().await;
    ledger
        .owner
        .update_staff(&staff, json!({"canVoid": true}))
        .await;
    staff
}

#[tokio::test]
async fn void_restores_the_balances_for_every_type() {
    let ledger = LedgerFixture::create().await;
    let account_id = &ledger.account_id;
    let receiver_id = create_account(&ledger.owner, "Dana Levi").await;
    ledger.post_deposit(10_000).await;
    let bodies = [
        build_deposit(account_id, 1_000),
        build_withdrawal(account_id, 1_000),
        build_exchange(account_id, 1_000, "EUR", "0.9"),
        build_transfer(account_id, &receiver_id, 1_000),
    ];
    for body in bodies {
        let body = merge_json(
            body,
            json!({"commissionType": "percent", "commissionValue": "2"}),
        );
        let transaction = post_transaction(&ledger.owner, body).await;

        send_void(&ledger.owner, &transaction)
            .await
            .expect_status(200);

        assert_eq!(ledger.get_usd_balance().await, 10_000);
        assert_eq!(get_balance(&ledger.owner, account_id, "EUR").await, 0);
        assert_eq!(get_balance(&ledger.owner, &receiver_id, "USD").await, 0);
    }
}

#[tokio::test]
async fn voided_transaction_stays_listed_with_who_and_why() {
    let ledger = LedgerFixture::create().await;
    let staff = create_voiding_staff(&ledger).await;
    let deposit = ledger.post_deposit(500).await;

    send_void(&staff, &deposit).await.expect_status(200);

    let page = ledger.owner.get("/transactions").await.expect_status(200);
    let expected = json!({
        "status": "voided",
        "voidReason": "Entered twice",
        "voidedBy": staff.staff_id,
        "voidedByName": staff.display_name,
    });
    assert_fields(&page["items"][0], expected);
}

#[tokio::test]
async fn repeated_void_changes_nothing() {
    let ledger = LedgerFixture::create().await;
    let deposit = ledger.post_deposit(500).await;
    let first_result = send_void(&ledger.owner, &deposit).await.expect_status(200);

    let path = format!("/transactions/{}/void", get_id(&deposit));
    let response = ledger
        .owner
        .post(&path, json!({"reason": "Another reason"}))
        .await;

    assert_eq!(response.expect_status(200), first_result);
}

#[tokio::test]
async fn void_needs_a_reason() {
    let ledger = LedgerFixture::create().await;
    let path = format!(
        "/transactions/{}/void",
        get_id(&ledger.post_deposit(500).await)
    );

    for body in [
        json!({}),
        json!({"reason": " "}),
        json!({"reason": "r".repeat(2001)}),
    ] {
        ledger
            .owner
            .post(&path, body)
            .await
            .assert_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn staff_without_can_void_can_neither_void_nor_correct() {
    let ledger = LedgerFixture::create().await;
    let staff = ledger.create_staff().await;
    let deposit = ledger.post_deposit(500).await;

    send_void(&staff, &deposit)
        .await
        .assert_error(403, "forbidden");
    send_correction(&staff, &deposit, build_deposit(&ledger.account_id, 1))
        .await
        .assert_error(403, "forbidden");
}

#[tokio::test]
async fn void_to_a_negative_balance_needs_the_owners_confirmation() {
    let ledger = LedgerFixture::create().await;
    let staff = create_voiding_staff(&ledger).await;
    let deposit = ledger.post_deposit(9_800).await;
    ledger.post_withdrawal(6_100).await;
    let path = format!("/transactions/{}/void", get_id(&deposit));
    let confirmed = confirm_negative_balance(json!({"reason": "Counterfeit notes"}));

    send_void(&ledger.owner, &deposit)
        .await
        .assert_error(409, "negative_balance");
    staff
        .post(&path, confirmed.clone())
        .await
        .assert_error(409, "negative_balance");
    ledger.owner.post(&path, confirmed).await.expect_status(200);

    assert_eq!(ledger.get_usd_balance().await, -6_100);
}

#[tokio::test]
async fn inactive_currency_refuses_a_void() {
    let ledger = LedgerFixture::create().await;
    ledger.post_deposit(500).await;
    let withdrawal = ledger.post_withdrawal(500).await;
    let currencies = json!({"mainCurrency": "EUR", "currencies": ["EUR"]});
    ledger
        .owner
        .patch("/business", currencies)
        .await
        .expect_status(200);

    send_void(&ledger.owner, &withdrawal)
        .await
        .assert_error(422, "currency_inactive");
}

#[tokio::test]
async fn transaction_of_an_archived_account_can_be_voided() {
    let ledger = LedgerFixture::create().await;
    let deposit = ledger.post_deposit(500).await;
    ledger
        .owner
        .delete(&format!("/accounts/{}", ledger.account_id))
        .await
        .expect_status(200);

    send_void(&ledger.owner, &deposit).await.expect_status(200);

    assert_eq!(ledger.get_usd_balance().await, 0);
}
