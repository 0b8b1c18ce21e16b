use serde_json::{Value, json};
use uuid::Uuid;

use crate::ledger::*;

/// Sends `body` with `field` set to `value`, and expects an error for that field and no write.
async fn assert_refused(
    ledger: &LedgerFixture,
    body: &Value,
    (field, value): (&str, Value),
    status: u16,
    code: &str,
) {
    let body = merge_json(
        confirm_negative_balance(body.clone()),
        json!({field: value}),
    );

    let response = ledger.owner.post("/transactions", body.clone()).await;

    assert_eq!(response.body["field"], field, "{body}");
    response.assert_error(status, code);
    assert_eq!(list_sequence_numbers(&ledger.owner, "").await, [0; 0]);
}

#[tokio::test]
async fn malformed_fields_give_invalid_request() {
    let ledger = LedgerFixture::create().await;
    let deposit = build_deposit(&ledger.account_id, 500);
    let changes = [
        ("clientId", json!("not-a-uuid")),
        ("type", json!("loan")),
        ("accountId", json!(null)),
        ("currency", json!("usd")),
        ("currency", json!("U\0D")),
        ("amountMinor", json!("500")),
        ("amountMinor", json!(1.5)),
        ("amountMinor", json!(1e30)),
        ("commissionType", json!("tiered")),
        ("commissionValue", json!(2)),
        ("memo", json!("m".repeat(2001))),
        ("memo", json!("a\0b")),
        ("occurredAt", json!("yesterday")),
        ("confirmNegativeBalance", json!("yes")),
    ];
    for change in changes {
        assert_refused(&ledger, &deposit, change, 400, "invalid_request").await;
    }
}

#[tokio::test]
async fn fields_must_fit_the_type() {
    let ledger = LedgerFixture::create().await;
    let receiver_id = create_account(&ledger.owner, "Dana Levi").await;
    let deposit = build_deposit(&ledger.account_id, 500);
    let cases = [
        (&deposit, ("toAccountId", json!(receiver_id))),
        (&deposit, ("toCurrency", json!("EUR"))),
        (&deposit, ("rate", json!("1"))),
        (
            &build_transfer(&ledger.account_id, &receiver_id, 1),
            ("toAccountId", json!(null)),
        ),
        (
            &build_exchange(&ledger.account_id, 1, "EUR", "1"),
            ("toCurrency", json!(null)),
        ),
    ];
    for (body, change) in cases {
        assert_refused(&ledger, body, change, 400, "invalid_request").await;
    }
}

#[tokio::test]
async fn each_broken_rule_has_its_own_code() {
    let ledger = LedgerFixture::create().await;
    let deposit = merge_json(
        build_deposit(&ledger.account_id, 500),
        json!({"commissionType": "fixed"}),
    );
    let exchange = build_exchange(&ledger.account_id, 500, "EUR", "0.1");
    let transfer = build_transfer(&ledger.account_id, "", 500);
    let cases = [
        (&deposit, ("amountMinor", json!(0)), "invalid_amount"),
        (&deposit, ("amountMinor", json!(i64::MIN)), "invalid_amount"),
        (&deposit, ("amountMinor", json!(i64::MAX)), "invalid_amount"),
        (
            &deposit,
            ("commissionValue", json!("0.001")),
            "invalid_commission",
        ),
        (
            &deposit,
            ("commissionValue", json!("9".repeat(60))),
            "invalid_commission",
        ),
        (
            &deposit,
            ("commissionValue", json!("5")),
            "commission_exceeds_amount",
        ),
        (&deposit, ("currency", json!("GBP")), "currency_inactive"),
        (&exchange, ("toCurrency", json!("ZZZ")), "currency_inactive"),
        (&exchange, ("toCurrency", json!("USD")), "same_currency"),
        (&exchange, ("rate", json!("1\0")), "invalid_rate"),
        (&exchange, ("rate", json!(null)), "invalid_rate"),
        (
            &exchange,
            ("amountMinor", json!(1)),
            "invalid_converted_amount",
        ),
        (
            &transfer,
            ("toAccountId", json!(ledger.account_id)),
            "same_account",
        ),
    ];
    for (body, change, code) in cases {
        assert_refused(&ledger, body, change, 422, code).await;
    }
}

#[tokio::test]
async fn unknown_account_is_not_found() {
    let ledger = LedgerFixture::create().await;
    let receiver_id = create_account(&ledger.owner, "Dana Levi").await;
    let transfer = build_transfer(&ledger.account_id, &receiver_id, 500);

    for field in ["accountId", "toAccountId"] {
        assert_refused(
            &ledger,
            &transfer,
            (field, json!(Uuid::new_v4())),
            404,
            "not_found",
        )
        .await;
    }
}

#[tokio::test]
async fn malformed_list_parameters_give_invalid_request() {
    let ledger = LedgerFixture::create().await;
    let long_search = format!("search={}", "s".repeat(201));
    let queries = [
        "limit=0",
        "limit=1001",
        "cursor=abc",
        "cursor=-009999-01-01_1",
        "type=loan",
        "currency=usd",
        "staffId=7",
        "startDate=2026-02-30",
        "endDate=-009999-01-01",
        "search=a%00b",
        &long_search,
    ];
    for query in queries {
        ledger
            .owner
            .get(&format!("/transactions?{query}"))
            .await
            .assert_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn timestamp_in_a_date_filter_is_refused() {
    let ledger = LedgerFixture::create().await;

    let response = ledger
        .owner
        .get("/transactions?startDate=2026-06-30T21:30:00-04:00")
        .await;

    response.assert_invalid_field("startDate");
}
