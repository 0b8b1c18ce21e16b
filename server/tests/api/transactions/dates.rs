use jiff::civil::{Date, time};
use jiff::{SignedDuration, Timestamp, ToSpan};
use serde_json::json;

use crate::ledger::*;

async fn set_time_zone(ledger: &LedgerFixture, time_zone: &str) {
    ledger
        .owner
        .patch("/business", json!({"timeZone": time_zone}))
        .await
        .expect_status(200);
}

fn get_past_date(day_count: i32) -> Date {
    Timestamp::now().in_tz("UTC").unwrap().date() - day_count.days()
}

#[tokio::test]
async fn posting_date_changes_at_midnight_in_jerusalem() {
    let ledger = LedgerFixture::create().await;
    set_time_zone(&ledger, "Asia/Jerusalem").await;
    let date = get_past_date(5);

    for local_time in [
        time(0, 0, 0, 0),
        time(0, 30, 0, 0),
        time(23, 59, 59, 999_999_999),
    ] {
        let occurred_at = date
            .to_datetime(local_time)
            .in_tz("Asia/Jerusalem")
            .unwrap()
            .timestamp();

        let deposit = ledger
            .post_deposit_with(json!({"occurredAt": occurred_at}))
            .await;

        assert_eq!(deposit["postingDate"], json!(date), "{occurred_at}");
    }
}

#[tokio::test]
async fn late_transaction_keeps_its_time_and_names_the_day_it_arrived() {
    let ledger = LedgerFixture::create().await;
    let occurred_at = format!("{}T10:00:00Z", get_past_date(29));

    let deposit = ledger
        .post_deposit_with(json!({"occurredAt": occurred_at}))
        .await;

    assert_eq!(deposit["occurredAt"], occurred_at);
    assert_eq!(
        deposit["receivedDate"],
        deposit["createdAt"].as_str().unwrap()[..10]
    );
}

#[tokio::test]
async fn server_time_replaces_an_absent_future_or_old_time() {
    let ledger = LedgerFixture::create().await;
    let now = Timestamp::now();
    let times = [
        None,
        Some(now + SignedDuration::from_hours(1)),
        Some(now - SignedDuration::from_hours(30 * 24 + 1)),
        Some(Timestamp::MIN),
        Some(Timestamp::MAX),
    ];
    for occurred_at in times {
        let deposit = ledger
            .post_deposit_with(json!({"occurredAt": occurred_at}))
            .await;

        assert_eq!(
            deposit["occurredAt"], deposit["createdAt"],
            "{occurred_at:?}"
        );
    }
}

#[tokio::test]
async fn reversal_posts_on_the_day_of_the_void() {
    let ledger = LedgerFixture::create().await;
    let date = get_past_date(5);
    let deposit = ledger
        .post_deposit_with(json!({"occurredAt": format!("{date}T10:00:00Z")}))
        .await;

    let voided = &send_void(&ledger.owner, &deposit).await.expect_status(200)["transaction"];

    assert_eq!(voided["postingDate"], json!(date));
    assert_eq!(
        voided["voidPostingDate"],
        voided["voidedAt"].as_str().unwrap()[..10]
    );
}

#[tokio::test]
async fn reversal_never_posts_before_its_original() {
    let ledger = LedgerFixture::create().await;
    // These zones are 25 hours apart, so their dates always differ.
    set_time_zone(&ledger, "Pacific/Kiritimati").await;
    let deposit = ledger.post_deposit(100).await;
    set_time_zone(&ledger, "Pacific/Pago_Pago").await;

    let result = send_void(&ledger.owner, &deposit).await.expect_status(200);

    assert_eq!(
        result["transaction"]["voidPostingDate"],
        deposit["postingDate"]
    );
}
