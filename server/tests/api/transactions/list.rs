use jiff::{SignedDuration, Timestamp};
use serde_json::{Value, json};

use crate::ledger::*;

async fn post_past_deposit(ledger: &LedgerFixture, day_count: i64) -> Value {
    let occurred_at = Timestamp::now() - SignedDuration::from_hours(24 * day_count);
    ledger
        .post_deposit_with(json!({"occurredAt": occurred_at}))
        .await
}

#[tokio::test]
async fn order_is_by_posting_date_and_then_number() {
    let ledger = LedgerFixture::create().await;
    for day_count in [0, 3, 0, 1] {
        post_past_deposit(&ledger, day_count).await;
    }

    assert_eq!(
        list_sequence_numbers(&ledger.owner, "limit=1").await,
        [3, 1, 4, 2]
    );
}

#[tokio::test]
async fn paging_rows_with_one_timestamp_returns_each_once_during_inserts() {
    let ledger = LedgerFixture::create().await;
    let same_time = json!({"occurredAt": Timestamp::now()});
    for _ in 0..120 {
        ledger.post_deposit_with(same_time.clone()).await;
    }

    let mut page = ledger.owner.get("/transactions").await.expect_status(200);
    let mut numbers = pluck_field(&page["items"], "sequenceNumber");
    while let Some(cursor) = page["nextCursor"].as_str() {
        ledger.post_deposit_with(same_time.clone()).await;
        page = ledger
            .owner
            .get(&format!("/transactions?cursor={cursor}"))
            .await
            .expect_status(200);
        numbers.extend(pluck_field(&page["items"], "sequenceNumber"));
    }

    assert_eq!(numbers, (1..=120).rev().collect::<Vec<i64>>());
}

#[tokio::test]
async fn date_range_includes_both_ends() {
    let ledger = LedgerFixture::create().await;
    let mut dates = Vec::new();
    for day_count in [8, 6, 4, 2] {
        let deposit = post_past_deposit(&ledger, day_count).await;
        dates.push(deposit["postingDate"].as_str().unwrap().to_owned());
    }

    let query = format!("startDate={}&endDate={}&limit=1", dates[1], dates[2]);

    assert_eq!(list_sequence_numbers(&ledger.owner, &query).await, [3, 2]);
}

#[tokio::test]
async fn filters_select_alone_and_together() {
    let ledger = LedgerFixture::create().await;
    let (owner, staff) = (&ledger.owner, &ledger.create_staff().await);
    let (sender_id, receiver_id) = (
        &ledger.account_id,
        &create_account(owner, "Dana Levi").await,
    );
    let deposit = post_transaction(owner, build_deposit(sender_id, 9_000)).await;
    post_transaction(staff, build_exchange(sender_id, 1_000, "EUR", "0.9")).await;
    post_transaction(staff, build_transfer(sender_id, receiver_id, 1_000)).await;
    let withdrawal = post_transaction(owner, build_withdrawal(receiver_id, 500)).await;
    ledger.post_deposit_with(json!({"currency": "EUR"})).await;
    send_void(owner, &withdrawal).await.expect_status(200);
    let (staff_id, client_id) = (staff.staff_id, deposit["clientId"].as_str().unwrap());

    let cases: [(String, &[i64]); _] = [
        ("type=exchange".into(), &[2]),
        ("currency=EUR".into(), &[5, 2]),
        ("currency=USD".into(), &[4, 3, 2, 1]),
        ("currency=EUR&type=exchange".into(), &[2]),
        ("currency=EUR&type=deposit".into(), &[5]),
        (format!("staffId={staff_id}"), &[3, 2]),
        (format!("staffId={staff_id}&currency=EUR"), &[2]),
        (format!("accountId={sender_id}"), &[5, 3, 2, 1]),
        (format!("accountId={receiver_id}"), &[4, 3]),
        (format!("accountId={sender_id}&currency=EUR"), &[5, 2]),
        (
            format!("accountId={receiver_id}&type=transfer&staffId={staff_id}"),
            &[3],
        ),
        (format!("clientId={client_id}"), &[1]),
        (format!("clientId={client_id}&accountId={receiver_id}"), &[]),
    ];
    for (query, expected_numbers) in cases {
        let numbers = list_sequence_numbers(staff, &format!("{query}&limit=2")).await;
        assert_eq!(numbers, expected_numbers, "{query}");
    }
}

#[tokio::test]
async fn no_filter_reaches_another_business() {
    let ledger = LedgerFixture::create().await;
    let deposit = ledger.post_deposit(500).await;
    let other_owner = ledger.app.create_owner().await;
    let queries = [
        String::new(),
        "search=harbor".into(),
        format!("accountId={}", ledger.account_id),
        format!("staffId={}", ledger.owner.staff_id),
        format!("clientId={}", deposit["clientId"].as_str().unwrap()),
    ];
    for query in queries {
        assert_eq!(
            list_sequence_numbers(&other_owner, &query).await,
            [0; 0],
            "{query}"
        );
    }
}
