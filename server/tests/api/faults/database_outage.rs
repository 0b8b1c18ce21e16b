use std::time::Duration;

use futures_util::future::join_all;

use super::ProcessFixture;
use crate::ledger::{build_deposit, get_balance};
use crate::support::*;

const MAX_RESPONSE_TIME: Duration = Duration::from_secs(5);

async fn create_fixture() -> (ProcessFixture, DatabaseProxy) {
    let mut app = TestApp::create_without_server().await;
    // One worker has one pool, which a test can fill.
    app.set_variable("WORKER_COUNT", "1");
    let proxy = DatabaseProxy::start(&mut app).await;
    (ProcessFixture::create_from(app).await, proxy)
}

async fn restore_database(fixture: &ProcessFixture, proxy: &DatabaseProxy) {
    proxy.set_mode(ProxyMode::Forwarding);
    fixture
        .server
        .wait_for_log("event listener reconnected")
        .await;
    wait_until("a healthy server", async || {
        fixture.owner.get("/health").await.status == 200
    })
    .await;
}

async fn assert_unavailable(request: impl Future<Output = ApiResponse>) {
    let response = tokio::time::timeout(MAX_RESPONSE_TIME, request).await;
    response
        .expect("no response within MAX_RESPONSE_TIME")
        .assert_error(503, "unavailable");
}

async fn assert_recovery_from(mode: ProxyMode) {
    let (fixture, proxy) = create_fixture().await;
    let owner = &fixture.owner;
    let mut socket = fixture.app.connect_events(owner).await;

    proxy.set_mode(mode);
    tokio::join!(
        assert_unavailable(owner.get("/health")),
        assert_unavailable(owner.get("/accounts")),
        assert_unavailable(owner.post("/transactions", build_deposit(&fixture.account_id, 100))),
        assert_unavailable(owner.request_refresh()),
        assert_unavailable(fixture.app.request_login(&owner.email, PASSWORD)),
    );
    restore_database(&fixture, &proxy).await;

    // Every event type is sent once after an outage, and this one is the last.
    socket.wait_for_event("approval_requests").await;
    assert_eq!(fixture.post_deposit().await["sequenceNumber"], 1);
    socket.wait_for_event("transactions").await;
    fixture.assert_ledger_is_consistent().await;
}

#[tokio::test]
async fn server_recovers_from_closed_database_connections() {
    assert_recovery_from(ProxyMode::Closing).await;
}

#[tokio::test]
async fn server_recovers_from_a_silent_database() {
    assert_recovery_from(ProxyMode::Discarding).await;
}

#[tokio::test]
async fn write_that_loses_its_connection_applies_once_when_replayed() {
    let (fixture, proxy) = create_fixture().await;
    let deposit = build_deposit(&fixture.account_id, 100);
    let lock = fixture.lock_ledger().await;

    let (response, ()) = tokio::join!(
        fixture.owner.post("/transactions", deposit.clone()),
        async {
            fixture.wait_for_blocked_writes(1).await;
            proxy.set_mode(ProxyMode::Closing);
        }
    );
    response.assert_error(503, "unavailable");
    lock.rollback().await.unwrap();
    restore_database(&fixture, &proxy).await;
    wait_until("the replay to succeed", async || {
        fixture
            .owner
            .post("/transactions", deposit.clone())
            .await
            .status
            < 300
    })
    .await;

    assert_eq!(
        get_balance(&fixture.owner, &fixture.account_id, "USD").await,
        100
    );
}

#[tokio::test]
async fn pool_recovers_when_every_connection_goes_silent_during_a_query() {
    let (fixture, proxy) = create_fixture().await;
    let pool_size = fixture.app.variables["DATABASE_MAX_CONNECTIONS"]
        .parse()
        .unwrap();
    let lock = fixture.lock_ledger().await;
    let writes = (0..pool_size).map(|_| {
        fixture
            .owner
            .post("/transactions", build_deposit(&fixture.account_id, 100))
    });

    let (responses, ()) = tokio::join!(join_all(writes), async {
        fixture.wait_for_blocked_writes(pool_size).await;
        proxy.set_mode(ProxyMode::Discarding);
    });
    lock.rollback().await.unwrap();
    restore_database(&fixture, &proxy).await;

    assert!(responses.iter().all(|response| response.status == 503));
    fixture.post_deposit().await;
    fixture.assert_ledger_is_consistent().await;
}
