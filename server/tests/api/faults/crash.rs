use futures_util::future::join_all;
use serde_json::Value;
use tokio::sync::watch;

use super::ProcessFixture;
use crate::ledger::{build_deposit, get_balance};
use crate::support::*;

const KILL_COUNT: usize = 20;
const PHONE_COUNT: usize = 6;
const AMOUNT_MINOR: i64 = 100;

/// Sends deposits until the server dies, and leaves the unanswered one in `pending`.
async fn write_until_failure(
    phone: &ApiClient,
    pending: &mut Value,
    acknowledged: &watch::Sender<Vec<Value>>,
) -> reqwest::Result<()> {
    loop {
        let response = phone
            .build_request(Method::POST, "/transactions")
            .json(pending)
            .send()
            .await?;
        assert!(response.status().is_success(), "{response:?}");
        let mut body: Value = response.json().await?;
        acknowledged.send_modify(|transactions| transactions.push(body["transaction"].take()));
        *pending = build_deposit(pending["accountId"].as_str().unwrap(), AMOUNT_MINOR);
    }
}

#[tokio::test]
async fn every_acknowledged_transaction_survives_sigkill_exactly_once() {
    let mut fixture = ProcessFixture::create().await;
    let mut outboxes: [Value; PHONE_COUNT] =
        std::array::from_fn(|_| build_deposit(&fixture.account_id, AMOUNT_MINOR));
    let (acknowledged, mut acknowledgements) = watch::channel(Vec::new());

    for kill_index in 0..KILL_COUNT {
        let kill_threshold = acknowledged.borrow().len() + 1 + kill_index;
        let writes = outboxes
            .iter_mut()
            .map(|pending| write_until_failure(&fixture.owner, pending, &acknowledged));
        let kill = async {
            drop(
                acknowledgements
                    .wait_for(|transactions| transactions.len() >= kill_threshold)
                    .await,
            );
            fixture.server.kill().await;
        };
        run_with_timeout("the writes", async { tokio::join!(join_all(writes), kill) }).await;
        fixture.server = fixture.app.spawn_process().await;
        fixture.owner = fixture.owner.with_base_url(&fixture.server.base_url);
    }
    let mut expected = acknowledged.borrow().clone();
    for pending in outboxes {
        expected
            .push(fixture.owner.post("/transactions", pending).await.body["transaction"].take());
    }

    let mut stored = fixture
        .owner
        .get_all_pages("/transactions?limit=1000")
        .await;
    let get_number = |transaction: &Value| transaction["sequenceNumber"].as_i64().unwrap();
    stored.sort_by_key(get_number);
    expected.sort_by_key(get_number);
    let count = expected.len() as i64;
    assert_eq!(stored, expected);
    assert!(stored.iter().map(get_number).eq(1..=count));
    assert_eq!(
        get_balance(&fixture.owner, &fixture.account_id, "USD").await,
        count * AMOUNT_MINOR
    );
    fixture.assert_ledger_is_consistent().await;
}

#[tokio::test]
async fn sigterm_closes_sockets_and_finishes_an_open_request() {
    let mut fixture = ProcessFixture::create().await;
    let mut socket = fixture.app.connect_events(&fixture.owner).await;
    let lock = fixture.lock_ledger().await;

    let (transaction, ()) = tokio::join!(fixture.post_deposit(), async {
        fixture.wait_for_blocked_writes(1).await;
        fixture.server.send_sigterm().await;
        socket.assert_closed(1001, "").await;
        lock.rollback().await.unwrap();
    });

    assert_eq!(transaction["sequenceNumber"], 1);
    drop(socket);
    assert!(fixture.server.wait_for_exit().await.success());
}
