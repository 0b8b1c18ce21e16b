use serde_json::{Value, json};

use crate::ledger::*;
use crate::support::*;

async fn get_next_page(client: &ApiClient, page: &Value) -> Value {
    let cursor = page["nextCursor"].as_str().unwrap();
    client
        .get(&format!("/accounts?cursor={cursor}"))
        .await
        .expect_status(200)
}

#[tokio::test]
async fn empty_feed_has_a_cursor_for_later_accounts() {
    let ledger = LedgerFixture::create().await;
    let owner = ledger.app.create_owner().await;
    let empty_page = owner.get("/accounts").await.expect_status(200);

    create_account(&owner, "Dana Levi").await;

    assert_eq!(empty_page["items"], json!([]));
    assert_eq!(
        pluck_field(&get_next_page(&owner, &empty_page).await["items"], "name"),
        ["Dana Levi"]
    );
}

#[tokio::test]
async fn unchanged_feed_returns_no_items_and_the_same_cursor() {
    let ledger = LedgerFixture::create().await;
    let page = ledger.owner.get("/accounts").await.expect_status(200);

    let next_page = get_next_page(&ledger.owner, &page).await;

    assert_eq!(
        next_page,
        json!({"items": [], "nextCursor": page["nextCursor"], "hasMore": false})
    );
}

#[tokio::test]
async fn transfer_puts_only_its_two_accounts_in_the_feed() {
    let ledger = LedgerFixture::create().await;
    let receiver_id = create_account(&ledger.owner, "Dana Levi").await;
    create_account(&ledger.owner, "Unrelated").await;
    ledger.post_deposit(500).await;
    let page = ledger.owner.get("/accounts").await.expect_status(200);

    let transfer = build_transfer(&ledger.account_id, &receiver_id, 200);
    let result = ledger
        .owner
        .post("/transactions", transfer)
        .await
        .expect_status(201);

    assert_eq!(
        get_next_page(&ledger.owner, &page).await["items"],
        result["accounts"]
    );
}

#[tokio::test]
async fn page_boundary_between_the_accounts_of_a_transfer_skips_neither() {
    let ledger = LedgerFixture::create().await;
    let receiver_id = create_account(&ledger.owner, "Dana Levi").await;
    ledger.post_deposit(500).await;
    post_transaction(
        &ledger.owner,
        build_transfer(&ledger.account_id, &receiver_id, 200),
    )
    .await;

    let page = ledger
        .owner
        .get("/accounts?limit=1")
        .await
        .expect_status(200);
    let next_page = get_next_page(&ledger.owner, &page).await;

    assert_eq!(page["hasMore"], true);
    assert_eq!(pluck_field(&page["items"], "name"), ["Harbor Trading"]);
    assert_eq!(pluck_field(&next_page["items"], "name"), ["Dana Levi"]);
}

#[tokio::test]
async fn deleted_account_appears_as_deleted() {
    let ledger = LedgerFixture::create().await;
    let page = ledger.owner.get("/accounts").await.expect_status(200);

    ledger
        .owner
        .delete(&format!("/accounts/{}", ledger.account_id))
        .await
        .expect_status(200);

    assert_eq!(
        pluck_field(
            &get_next_page(&ledger.owner, &page).await["items"],
            "deleted"
        ),
        [true]
    );
}

#[tokio::test]
async fn new_account_publishes_an_event() {
    let ledger = LedgerFixture::create().await;
    let owner = ledger.app.create_owner().await;
    let mut socket = ledger.app.connect_events(&owner).await;

    create_account(&owner, "Dana Levi").await;

    socket.wait_for_event("accounts").await;
}
