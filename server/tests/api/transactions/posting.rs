use serde_json::json;

use crate::ledger::*;

#[tokio::test]
async fn deposit_credits_the_amount_less_commission() {
    let ledger = LedgerFixture::create().await;
    let fields =
        json!({"amountMinor": 10_000, "commissionType": "percent", "commissionValue": "2"});

    let deposit = ledger.post_deposit_with(fields).await;

    assert_fields(&deposit, json!({"commissionMinor": 200, "netMinor": 9_800}));
    assert_eq!(ledger.get_usd_balance().await, 9_800);
}

#[tokio::test]
async fn withdrawal_debits_the_amount_plus_commission() {
    let ledger = LedgerFixture::create().await;
    ledger.post_deposit(10_000).await;
    let commission = json!({"commissionType": "fixed", "commissionValue": "1.5"});

    post_transaction(
        &ledger.owner,
        merge_json(build_withdrawal(&ledger.account_id, 2_000), commission),
    )
    .await;

    assert_eq!(ledger.get_usd_balance().await, 7_850);
}

#[tokio::test]
async fn exchange_returns_the_account_with_both_balances() {
    let ledger = LedgerFixture::create().await;
    ledger.post_deposit(9_800).await;
    let commission = json!({"commissionType": "fixed", "commissionValue": "1.00"});
    let exchange = merge_json(
        build_exchange(&ledger.account_id, 5_000, "EUR", "0.90"),
        commission,
    );

    let result = ledger
        .owner
        .post("/transactions", exchange)
        .await
        .expect_status(201);

    assert_fields(
        &result["transaction"],
        json!({"rate": "0.90", "rateDirection": "multiply"}),
    );
    let expected_balances = json!([
        {"currency": "EUR", "amountMinor": 4_500},
        {"currency": "USD", "amountMinor": 4_700},
    ]);
    assert_eq!(
        pluck_field(&result["accounts"], "balances"),
        [expected_balances]
    );
}

#[tokio::test]
async fn exchange_divides_with_the_stored_exponents() {
    let ledger = LedgerFixture::create().await;
    let exchange = build_exchange(&ledger.account_id, 100_000, "JOD", "5.21");
    let exchange = merge_json(
        exchange,
        json!({"currency": "ILS", "rateDirection": "divide"}),
    );

    post_transaction(&ledger.owner, confirm_negative_balance(exchange)).await;

    assert_eq!(
        get_balance(&ledger.owner, &ledger.account_id, "JOD").await,
        191_939
    );
}

#[tokio::test]
async fn transfer_charges_commission_to_the_sender() {
    let ledger = LedgerFixture::create().await;
    let receiver_id = create_account(&ledger.owner, "Dana Levi").await;
    ledger.post_deposit(4_700).await;
    let commission = json!({"commissionType": "fixed", "commissionValue": "0.25"});
    let transfer = merge_json(
        build_transfer(&ledger.account_id, &receiver_id, 1_000),
        commission,
    );

    post_transaction(&ledger.owner, transfer).await;

    assert_eq!(ledger.get_usd_balance().await, 3_675);
    assert_eq!(get_balance(&ledger.owner, &receiver_id, "USD").await, 1_000);
}

#[tokio::test]
async fn detail_equals_the_response_of_the_write() {
    let ledger = LedgerFixture::create().await;
    let staff = ledger.create_staff().await;
    let receiver_id = create_account(&staff, "Dana Levi").await;
    ledger.post_deposit(500).await;
    let transfer = merge_json(
        build_transfer(&ledger.account_id, &receiver_id, 100),
        json!({"memo": "Rent"}),
    );

    let transfer = post_transaction(&staff, transfer).await;

    assert_eq!(get_transaction(&ledger.owner, &transfer).await, transfer);
    let expected = json!({
        "sequenceNumber": 2,
        "status": "saved",
        "memo": "Rent",
        "accountName": "Harbor Trading",
        "toAccountName": "Dana Levi",
        "createdBy": staff.staff_id,
        "createdByName": staff.display_name,
    });
    assert_fields(&transfer, expected);
}

#[tokio::test]
async fn repeated_client_id_returns_the_original_before_any_rule() {
    let ledger = LedgerFixture::create().await;
    let original = ledger.post_deposit(500).await;
    ledger.post_deposit(100).await;
    let repeat = merge_json(
        build_withdrawal(&ledger.account_id, -1),
        json!({"clientId": original["clientId"]}),
    );

    let result = ledger
        .owner
        .post("/transactions", repeat)
        .await
        .expect_status(200);

    assert_eq!(result["transaction"], original);
    assert_eq!(result["accounts"][0]["balances"][0]["amountMinor"], 600);
}

#[tokio::test]
async fn client_ids_and_sequence_numbers_are_separate_for_each_business() {
    let ledger = LedgerFixture::create().await;
    let first = ledger.post_deposit(500).await;
    let other_owner = ledger.app.create_owner().await;
    let deposit = build_deposit(&create_account(&other_owner, "Dana Levi").await, 70);

    let second = post_transaction(
        &other_owner,
        merge_json(deposit, json!({"clientId": first["clientId"]})),
    )
    .await;

    assert_fields(&second, json!({"sequenceNumber": 1, "amountMinor": 70}));
}

#[tokio::test]
async fn transaction_of_another_business_is_not_found() {
    let ledger = LedgerFixture::create().await;
    let deposit = ledger.post_deposit(500).await;
    let other_owner = ledger.app.create_owner().await;
    let other_account_id = create_account(&other_owner, "Dana Levi").await;
    let transfer = build_transfer(&other_account_id, &ledger.account_id, 1);

    let responses = [
        other_owner
            .get(&format!("/transactions/{}", get_id(&deposit)))
            .await,
        send_void(&other_owner, &deposit).await,
        send_correction(&other_owner, &deposit, build_deposit(&other_account_id, 1)).await,
        other_owner
            .post("/transactions", build_deposit(&ledger.account_id, 1))
            .await,
        other_owner
            .post("/transactions", confirm_negative_balance(transfer))
            .await,
    ];

    for response in responses {
        response.assert_error(404, "not_found");
    }
}

#[tokio::test]
async fn write_publishes_events() {
    let ledger = LedgerFixture::create().await;
    for event_type in ["transactions", "accounts"] {
        let mut socket = ledger.app.connect_events(&ledger.owner).await;

        ledger.post_deposit(100).await;

        socket.wait_for_event(event_type).await;
    }
}
