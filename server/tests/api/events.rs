use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn accepted_token_is_answered_with_a_heartbeat() {
    let app = TestApp::spawn().await;

    let mut socket = EventSocket::connect(&app.create_owner().await).await;

    assert_eq!(socket.receive_event().await, json!({"type": "heartbeat"}));
}

#[tokio::test]
async fn invalid_first_message_closes_the_socket() {
    let app = TestApp::spawn().await;

    for message in [
        r#"{"accessToken": "wrong"}"#,
        "{}",
        "not JSON",
        &"x".repeat(5000),
    ] {
        let mut socket = EventSocket::connect_with_message(&app.base_url, message).await;

        socket.assert_closed(1008, "unauthenticated").await;
    }
}

#[tokio::test]
async fn owner_without_a_business_cannot_subscribe() {
    let app = TestApp::spawn().await;

    let mut socket = EventSocket::connect(&app.create_owner_without_business().await).await;

    socket.assert_closed(1008, "forbidden").await;
}

#[tokio::test]
async fn events_of_another_business_are_not_delivered() {
    let app = TestApp::spawn().await;
    let (owner, other_owner) = (app.create_owner().await, app.create_owner().await);
    let mut socket = app.connect_events(&owner).await;
    let mut other_socket = app.connect_events(&other_owner).await;

    other_owner
        .patch("/business", json!({"name": "Other"}))
        .await;
    other_socket.wait_for_event("business").await;
    app.invite_staff(&owner, &generate_email()).await;

    assert_eq!(socket.receive_event().await, json!({"type": "staff"}));
}

#[tokio::test]
async fn request_without_a_websocket_upgrade_is_refused() {
    let app = TestApp::spawn().await;

    let response = app.create_anonymous_client().get("/events").await;

    response.assert_error(400, "invalid_request");
}
