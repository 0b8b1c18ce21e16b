mod change_feed;

use serde_json::json;
use uuid::Uuid;

use crate::ledger::*;

fn get_account_path(ledger: &LedgerFixture) -> String {
    format!("/accounts/{}", ledger.account_id)
}

#[tokio::test]
async fn staff_create_an_account_with_no_balances() {
    let ledger = LedgerFixture::create().await;
    let staff = ledger.create_staff().await;
    let body = json!({"id": Uuid::new_v4(), "name": "مكتب النور", "phone": "0501234567"});

    let account = staff
        .post("/accounts", body.clone())
        .await
        .expect_status(201);

    let defaults =
        json!({"note": null, "balances": [], "archived": false, "hasTransactions": false});
    assert_fields(&account, merge_json(body, defaults));
}

#[tokio::test]
async fn repeated_id_returns_the_existing_account() {
    let ledger = LedgerFixture::create().await;
    let existing = ledger
        .owner
        .get(&get_account_path(&ledger))
        .await
        .expect_status(200);

    let response = ledger
        .owner
        .post(
            "/accounts",
            json!({"id": ledger.account_id, "name": "Other"}),
        )
        .await;

    assert_eq!(response.expect_status(200), existing);
}

#[tokio::test]
async fn invalid_fields_are_refused_by_name() {
    let ledger = LedgerFixture::create().await;
    let cases = [
        ("id", json!("7")),
        ("name", json!("  ")),
        ("name", json!("n".repeat(201))),
        ("name", json!("a\0b")),
        ("phone", json!("1".repeat(51))),
        ("idNumber", json!(7)),
        ("note", json!("n".repeat(2001))),
    ];
    for (field, value) in cases {
        let body = merge_json(
            json!({"id": Uuid::new_v4(), "name": "Dana"}),
            json!({field: value}),
        );

        let response = ledger.owner.post("/accounts", body).await;

        response.assert_invalid_field(field);
    }
}

#[tokio::test]
async fn patch_changes_given_fields_and_null_clears_one() {
    let ledger = LedgerFixture::create().await;
    let path = get_account_path(&ledger);
    ledger
        .owner
        .patch(&path, json!({"phone": "050", "note": "Check ID"}))
        .await
        .expect_status(200);

    let account = ledger
        .owner
        .patch(&path, json!({"phone": null}))
        .await
        .expect_status(200);

    assert_fields(
        &account,
        json!({"name": "Harbor Trading", "phone": null, "note": "Check ID"}),
    );
    assert_eq!(ledger.owner.get(&path).await.body, account);
}

#[tokio::test]
async fn account_without_transactions_is_deleted() {
    let ledger = LedgerFixture::create().await;
    let path = get_account_path(&ledger);
    ledger
        .owner
        .patch(&path, json!({"idNumber": "012345678"}))
        .await
        .expect_status(200);

    let account = ledger.owner.delete(&path).await.expect_status(200);

    assert_fields(&account, json!({"deleted": true, "idNumber": null}));
    ledger.owner.get(&path).await.assert_error(404, "not_found");
}

#[tokio::test]
async fn account_with_only_a_voided_incoming_transfer_is_archived() {
    let ledger = LedgerFixture::create().await;
    let sender_id = create_account(&ledger.owner, "Dana Levi").await;
    let transfer = confirm_negative_balance(build_transfer(&sender_id, &ledger.account_id, 100));
    let transfer = post_transaction(&ledger.owner, transfer).await;
    send_void(&ledger.owner, &transfer).await.expect_status(200);

    let account = ledger
        .owner
        .delete(&get_account_path(&ledger))
        .await
        .expect_status(200);

    assert_fields(&account, json!({"deleted": false, "archived": true}));
}

#[tokio::test]
async fn archived_account_refuses_transactions_until_it_is_restored() {
    let ledger = LedgerFixture::create().await;
    let path = get_account_path(&ledger);
    ledger.post_deposit(500).await;
    ledger.owner.delete(&path).await.expect_status(200);
    let deposit = build_deposit(&ledger.account_id, 100);

    ledger
        .owner
        .post("/transactions", deposit.clone())
        .await
        .assert_error(409, "account_archived");
    ledger
        .owner
        .patch(&path, json!({"archived": false}))
        .await
        .expect_status(200);
    post_transaction(&ledger.owner, deposit).await;

    assert_eq!(ledger.get_usd_balance().await, 600);
}

#[tokio::test]
async fn staff_cannot_delete_archive_or_restore() {
    let ledger = LedgerFixture::create().await;
    let staff = ledger.create_staff().await;
    let path = get_account_path(&ledger);

    staff.delete(&path).await.assert_error(403, "forbidden");
    for archived in [true, false] {
        staff
            .patch(&path, json!({"archived": archived}))
            .await
            .assert_error(403, "forbidden");
    }
}

#[tokio::test]
async fn account_of_another_business_is_not_found() {
    let ledger = LedgerFixture::create().await;
    let other_owner = ledger.app.create_owner().await;
    let path = get_account_path(&ledger);

    let responses = [
        other_owner.get(&path).await,
        other_owner.patch(&path, json!({"name": "Other"})).await,
        other_owner.delete(&path).await,
        other_owner
            .post(
                "/accounts",
                json!({"id": ledger.account_id, "name": "Other"}),
            )
            .await,
    ];

    for response in responses {
        response.assert_error(404, "not_found");
    }
}
