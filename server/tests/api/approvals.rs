use jiff::{SignedDuration, Timestamp};
use serde_json::{Value, json};

use crate::ledger::*;
use crate::support::*;

async fn create_request(client: &ApiClient, body: Value) -> Value {
    client
        .post("/approval-requests", body)
        .await
        .expect_status(201)
}

/// Returns a new staff member and their request to withdraw 400.00 USD.
async fn create_staff_request(ledger: &LedgerFixture) -> (ApiClient, Value) {
    let staff = ledger.create_staff().await;
    let request = create_request(&staff, build_withdrawal(&ledger.account_id, 40_000)).await;
    (staff, request)
}

async fn send_approval(client: &ApiClient, request: &Value) -> ApiResponse {
    client
        .post(
            &format!("/approval-requests/{}/approve", get_id(request)),
            json!({}),
        )
        .await
}

async fn send_decline(client: &ApiClient, request: &Value) -> ApiResponse {
    let path = format!("/approval-requests/{}/decline", get_id(request));
    client.post(&path, json!({"reason": "No credit"})).await
}

async fn list_requests(client: &ApiClient, query: &str) -> Value {
    client
        .get(&format!("/approval-requests?{query}"))
        .await
        .expect_status(200)
}

#[tokio::test]
async fn second_payment_of_400_from_500_is_approved_once() {
    let ledger = LedgerFixture::create().await;
    let (first_teller, second_teller) = (ledger.create_staff().await, ledger.create_staff().await);
    ledger.post_deposit(50_000).await;
    post_transaction(&first_teller, build_withdrawal(&ledger.account_id, 40_000)).await;
    let withdrawal = build_withdrawal(&ledger.account_id, 40_000);
    second_teller
        .post("/transactions", withdrawal.clone())
        .await
        .assert_error(409, "negative_balance");
    let request = create_request(&second_teller, withdrawal).await;

    let (first, second) = tokio::join!(
        send_approval(&ledger.owner, &request),
        send_approval(&ledger.owner, &request)
    );

    assert_eq!(first.expect_status(200), second.expect_status(200));
    assert_eq!(ledger.get_usd_balance().await, -30_000);
}

#[tokio::test]
async fn pending_request_shows_its_breakdown_and_changes_no_balance() {
    let ledger = LedgerFixture::create().await;
    let commission = json!({"commissionType": "percent", "commissionValue": "1"});
    let exchange = merge_json(
        build_exchange(&ledger.account_id, 10_000, "EUR", "0.9"),
        commission,
    );

    let request = create_request(&ledger.create_staff().await, exchange).await;

    let expected = json!({
        "status": "pending",
        "accountName": "Harbor Trading",
        "commissionMinor": 100,
        "netMinor": -10_100,
        "toAmountMinor": 9_000,
        "transactionId": null,
    });
    assert_fields(&request, expected);
    assert_eq!(ledger.get_usd_balance().await, 0);
}

#[tokio::test]
async fn approved_transaction_keeps_its_author_client_id_and_time() {
    let ledger = LedgerFixture::create().await;
    let staff = ledger.create_staff().await;
    let occurred_at = Timestamp::from_second(Timestamp::now().as_second()).unwrap()
        - SignedDuration::from_hours(48);
    let withdrawal = merge_json(
        build_withdrawal(&ledger.account_id, 100),
        json!({"occurredAt": occurred_at}),
    );
    let request = create_request(&staff, withdrawal.clone()).await;

    let result = send_approval(&ledger.owner, &request)
        .await
        .expect_status(200);

    let staff_ids = json!({"createdBy": staff.staff_id, "approvedBy": ledger.owner.staff_id});
    assert_fields(&result["transaction"], merge_json(withdrawal, staff_ids));
}

#[tokio::test]
async fn author_sees_the_approval() {
    let ledger = LedgerFixture::create().await;
    let (staff, request) = create_staff_request(&ledger).await;

    let result = send_approval(&ledger.owner, &request)
        .await
        .expect_status(200);

    let expected = json!({
        "status": "approved",
        "decidedByName": ledger.owner.display_name,
        "transactionId": result["transaction"]["id"],
    });
    assert_fields(&list_requests(&staff, "").await["items"][0], expected);
}

#[tokio::test]
async fn declined_request_keeps_its_reason_and_cannot_be_approved() {
    let ledger = LedgerFixture::create().await;
    let (_, request) = create_staff_request(&ledger).await;

    let declined = send_decline(&ledger.owner, &request)
        .await
        .expect_status(200);

    assert_fields(
        &declined,
        json!({"status": "declined", "declineReason": "No credit"}),
    );
    assert_eq!(
        send_decline(&ledger.owner, &request)
            .await
            .expect_status(200),
        declined
    );
    send_approval(&ledger.owner, &request)
        .await
        .assert_error(409, "already_decided");
    assert_eq!(ledger.get_usd_balance().await, 0);
}

#[tokio::test]
async fn approved_request_cannot_be_declined() {
    let ledger = LedgerFixture::create().await;
    let (_, request) = create_staff_request(&ledger).await;
    send_approval(&ledger.owner, &request)
        .await
        .expect_status(200);

    send_decline(&ledger.owner, &request)
        .await
        .assert_error(409, "already_decided");
}

#[tokio::test]
async fn refused_approval_leaves_the_request_pending() {
    let ledger = LedgerFixture::create().await;
    ledger.post_deposit(100).await;
    let (staff, request) = create_staff_request(&ledger).await;
    ledger
        .owner
        .delete(&format!("/accounts/{}", ledger.account_id))
        .await
        .expect_status(200);

    send_approval(&ledger.owner, &request)
        .await
        .assert_error(409, "account_archived");

    assert_eq!(
        list_requests(&staff, "status=pending").await["items"],
        json!([request])
    );
}

#[tokio::test]
async fn request_whose_client_id_was_recorded_directly_counts_as_approved() {
    let ledger = LedgerFixture::create().await;
    let (staff, request) = create_staff_request(&ledger).await;
    ledger.post_deposit(50_000).await;

    post_transaction(&staff, request["request"].clone()).await;

    assert_eq!(
        list_requests(&ledger.owner, "status=pending").await["items"],
        json!([])
    );
    send_decline(&ledger.owner, &request)
        .await
        .assert_error(409, "already_decided");
    send_approval(&ledger.owner, &request)
        .await
        .expect_status(200);
    assert_eq!(ledger.get_usd_balance().await, 10_000);
}

#[tokio::test]
async fn repeated_client_id_returns_the_existing_request() {
    let ledger = LedgerFixture::create().await;
    let (staff, request) = create_staff_request(&ledger).await;

    let response = staff
        .post("/approval-requests", request["request"].clone())
        .await;

    assert_eq!(response.expect_status(200), request);
}

#[tokio::test]
async fn request_that_breaks_another_rule_is_refused() {
    let ledger = LedgerFixture::create().await;

    let response = ledger
        .owner
        .post(
            "/approval-requests",
            build_withdrawal(&ledger.account_id, 0),
        )
        .await;

    response.assert_error(422, "invalid_amount");
}

#[tokio::test]
async fn owner_pages_through_all_requests_and_staff_see_their_own() {
    let ledger = LedgerFixture::create().await;
    let (first_staff, first_request) = create_staff_request(&ledger).await;
    let (_, second_request) = create_staff_request(&ledger).await;

    let page = list_requests(&ledger.owner, "limit=1").await;
    let next_query = format!("cursor={}", page["nextCursor"].as_str().unwrap());

    assert_eq!(page["items"], json!([second_request]));
    assert_eq!(
        list_requests(&ledger.owner, &next_query).await["items"],
        json!([first_request])
    );
    assert_eq!(
        list_requests(&first_staff, "").await["items"],
        json!([first_request])
    );
}

#[tokio::test]
async fn only_the_owner_of_the_business_decides() {
    let ledger = LedgerFixture::create().await;
    let (staff, request) = create_staff_request(&ledger).await;
    let other_owner = ledger.app.create_owner().await;

    for (client, status, code) in [(&staff, 403, "forbidden"), (&other_owner, 404, "not_found")] {
        send_approval(client, &request)
            .await
            .assert_error(status, code);
        send_decline(client, &request)
            .await
            .assert_error(status, code);
    }
}

#[tokio::test]
async fn owner_is_notified_of_a_new_request() {
    let ledger = LedgerFixture::create().await;
    let mut socket = ledger.app.connect_events(&ledger.owner).await;

    create_staff_request(&ledger).await;

    socket.wait_for_event("approval_requests").await;
}

#[tokio::test]
async fn client_id_filter_finds_one_visible_request() {
    let ledger = LedgerFixture::create().await;
    let (other_staff, _) = create_staff_request(&ledger).await;
    let (_, request) = create_staff_request(&ledger).await;
    create_staff_request(&ledger).await;
    let query = format!("clientId={}", request["clientId"].as_str().unwrap());

    let cases = [
        (&ledger.owner, query.clone(), json!([request])),
        (&ledger.owner, format!("{query}&status=declined"), json!([])),
        (
            &ledger.owner,
            format!("clientId={}", ledger.account_id),
            json!([]),
        ),
        (&other_staff, query, json!([])),
    ];
    for (client, query, expected_items) in cases {
        assert_eq!(
            list_requests(client, &query).await["items"],
            expected_items,
            "{query}"
        );
    }
}
