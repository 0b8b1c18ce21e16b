use serde_json::{Value, json};
use url::form_urlencoded::byte_serialize;

use crate::ledger::*;
use crate::support::*;

/// With `limit=1`, a search reads the newest 200 rows before it uses the indexes.
const NEWER_ROW_COUNT: usize = 210;

async fn search_numbers(client: &ApiClient, text: &str, filter: &str) -> Vec<Value> {
    let encoded: String = byte_serialize(text.as_bytes()).collect();
    list_sequence_numbers(client, &format!("search={encoded}&limit=1&{filter}")).await
}

/// Records transactions 1 to 5 and returns the id of the account that receives the transfer.
async fn post_searchable_transactions(ledger: &LedgerFixture) -> String {
    let receiver_id = create_account(&ledger.owner, "شركة الأمل").await;
    ledger
        .post_deposit_with(json!({"memo": "March rent"}))
        .await;
    ledger
        .post_deposit_with(json!({"memo": "Invoice 9041", "currency": "EUR"}))
        .await;
    post_transaction(
        &ledger.owner,
        build_transfer(&ledger.account_id, &receiver_id, 50),
    )
    .await;
    ledger
        .post_deposit_with(json!({"accountId": receiver_id, "memo": "rent, fee 2%"}))
        .await;
    ledger
        .post_deposit_with(json!({"accountId": receiver_id, "memo": "שָׁלוֹם Harbor"}))
        .await;
    receiver_id
}

async fn assert_search_results(client: &ApiClient, receiver_id: &str) {
    let account_filter = format!("accountId={receiver_id}");
    let cases: [(&str, &str, &[i64]); _] = [
        ("rent", "", &[4, 1]),
        ("rent march", "", &[1]),
        ("nv", "", &[2]),
        ("%", "", &[4]),
        ("שלום", "", &[5]),
        ("٩٠٤١", "", &[2]),
        ("3", "", &[3]),
        ("#2", "", &[2]),
        ("الامل", "", &[5, 4, 3]),
        ("harbor", "", &[5, 3, 2, 1]),
        ("harbor rent", "", &[1]),
        ("harbor march", "", &[1]),
        ("trading الامل", "", &[]),
        ("harbor bakery", "", &[]),
        ("r_nt", "", &[]),
        ("\\", "", &[]),
        ("harbor", "type=transfer", &[3]),
        ("harbor", "currency=USD", &[5, 3, 1]),
        ("harbor", &account_filter, &[5, 3]),
    ];
    for (text, filter, expected_numbers) in cases {
        assert_eq!(
            search_numbers(client, text, filter).await,
            expected_numbers,
            "{text} {filter}"
        );
    }
}

async fn post_newer_rows(ledger: &LedgerFixture, account_id: &str) {
    for _ in 0..NEWER_ROW_COUNT {
        ledger
            .post_deposit_with(json!({"accountId": account_id, "memo": "March"}))
            .await;
    }
}

#[tokio::test]
async fn recent_transactions_are_found_by_memo_name_and_number() {
    let ledger = LedgerFixture::create().await;
    let receiver_id = post_searchable_transactions(&ledger).await;

    assert_search_results(&ledger.owner, &receiver_id).await;
}

#[tokio::test]
async fn old_transactions_are_found_through_the_indexes() {
    let ledger = LedgerFixture::create().await;
    let other_owner = ledger.app.create_owner().await;
    let other_deposit = build_deposit(&create_account(&other_owner, "Harbor").await, 100);
    post_transaction(
        &other_owner,
        merge_json(other_deposit, json!({"memo": "rent"})),
    )
    .await;
    let receiver_id = post_searchable_transactions(&ledger).await;
    post_newer_rows(&ledger, &create_account(&ledger.owner, "Dana Levi").await).await;

    assert_search_results(&ledger.owner, &receiver_id).await;
}

#[tokio::test]
async fn old_transactions_of_a_large_account_are_found() {
    let ledger = LedgerFixture::create().await;
    post_searchable_transactions(&ledger).await;
    post_newer_rows(&ledger, &ledger.account_id).await;
    let account_filter = format!("accountId={}", ledger.account_id);

    assert_eq!(search_numbers(&ledger.owner, "harbor rent", "").await, [1]);
    assert_eq!(
        search_numbers(&ledger.owner, "الامل", &account_filter).await,
        [3]
    );
}

#[tokio::test]
async fn search_uses_the_current_name() {
    let ledger = LedgerFixture::create().await;
    ledger.post_deposit(500).await;
    let path = format!("/accounts/{}", ledger.account_id);

    ledger
        .owner
        .patch(&path, json!({"name": "Cedar Imports"}))
        .await
        .expect_status(200);

    assert_eq!(search_numbers(&ledger.owner, "cedar", "").await, [1]);
    assert_eq!(search_numbers(&ledger.owner, "harbor", "").await, [0; 0]);
}

#[tokio::test]
async fn shared_cases_hold_for_memos_and_names() {
    let cases: Vec<Value> =
        serde_json::from_str(include_str!("../../../../test/cases/search.json")).unwrap();
    let ledger = LedgerFixture::create().await;
    for case in cases {
        let text = case["text"].as_str().unwrap();
        for (name, memo) in [(text, None), ("Z", Some(text))] {
            let account_id = create_account(&ledger.owner, name).await;
            ledger
                .post_deposit_with(json!({"accountId": account_id, "memo": memo}))
                .await;

            let filter = format!("accountId={account_id}");
            let numbers =
                search_numbers(&ledger.owner, case["query"].as_str().unwrap(), &filter).await;

            assert_eq!(
                !numbers.is_empty(),
                case["expectedMatch"],
                "{} in {name}",
                case["name"]
            );
        }
    }
}
