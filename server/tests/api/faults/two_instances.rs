use futures_util::future::join_all;
use serde_json::json;

use super::ProcessFixture;
use crate::ledger::{build_deposit, get_balance};
use crate::support::*;

/// Also returns the owner's session on the second instance.
async fn spawn_two_instances() -> (ProcessFixture, ServerProcess, ApiClient) {
    let fixture = ProcessFixture::create().await;
    let second_server = ServerProcess::spawn(&fixture.app).await;
    let second_client = fixture.owner.with_base_url(&second_server.base_url);
    (fixture, second_server, second_client)
}

#[tokio::test]
async fn duplicate_sent_to_both_applies_once() {
    let (fixture, _second_server, second_client) = spawn_two_instances().await;

    for _ in 0..20 {
        let deposit = build_deposit(&fixture.account_id, 100);
        let requests = [&fixture.owner, &second_client]
            .map(|client| client.post("/transactions", deposit.clone()));
        assert_eq!(sort_statuses(&join_all(requests).await), [200, 201]);
    }

    assert_eq!(
        get_balance(&second_client, &fixture.account_id, "USD").await,
        2000
    );
    fixture.assert_ledger_is_consistent().await;
}

#[tokio::test]
async fn event_crosses_between_instances() {
    let (fixture, _second_server, second_client) = spawn_two_instances().await;
    let mut socket = fixture.app.connect_events(&second_client).await;

    fixture.post_deposit().await;

    socket.wait_for_event("transactions").await;
}

#[tokio::test]
async fn each_invitation_is_sent_once() {
    let (fixture, _second_server, second_client) = spawn_two_instances().await;
    let emails: [String; 30] = std::array::from_fn(|_| generate_email());
    let clients = [&fixture.owner, &second_client].into_iter().cycle();

    join_all(
        clients
            .zip(&emails)
            .map(|(client, email)| client.post("/staff", json!({"email": email}))),
    )
    .await;

    wait_until("an empty mail queue", async || {
        fixture.app.count_rows("mail_queue").await == 0
    })
    .await;
    let mail_counts = emails.map(|email| fixture.app.smtp.count_unread_mails(&email));
    assert_eq!(mail_counts, [1; 30]);
}
