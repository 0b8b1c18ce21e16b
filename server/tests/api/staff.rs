use serde_json::{Value, json};

use crate::support::*;

async fn spawn_with_staff() -> (TestApp, ApiClient, ApiClient) {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let staff = app.create_staff(&owner).await;
    (app, owner, staff)
}

async fn list_field(reader: &ApiClient, field: &str) -> Value {
    let members = reader.get_all_pages("/staff?limit=2").await;
    members.iter().map(|member| member[field].clone()).collect()
}

#[tokio::test]
async fn owner_lists_members_in_order_of_invitation() {
    let (app, owner, staff) = spawn_with_staff().await;

    app.invite_staff(&owner, "dana@example.com").await;

    assert_eq!(
        list_field(&owner, "email").await,
        json!([owner.email, staff.email, "dana@example.com"])
    );
    assert_eq!(
        list_field(&owner, "status").await,
        json!(["active", "active", "invited"])
    );
}

#[tokio::test]
async fn staff_read_names_but_not_addresses_of_colleagues() {
    let (_app, owner, staff) = spawn_with_staff().await;

    assert_eq!(
        list_field(&staff, "displayName").await,
        json!([owner.display_name, staff.display_name])
    );
    assert_eq!(
        list_field(&staff, "email").await,
        json!([null, staff.email])
    );
}

#[tokio::test]
async fn disabled_member_is_refused_on_requests_refresh_and_login() {
    let (app, owner, staff) = spawn_with_staff().await;

    owner
        .update_staff(&staff, json!({"status": "disabled"}))
        .await;

    staff.get("/me").await.assert_error(403, "staff_disabled");
    staff
        .request_refresh()
        .await
        .assert_error(403, "staff_disabled");
    app.request_login(&staff.email, PASSWORD)
        .await
        .assert_error(403, "staff_disabled");
}

#[tokio::test]
async fn wrong_password_does_not_reveal_that_a_member_is_disabled() {
    let (app, owner, staff) = spawn_with_staff().await;
    owner
        .update_staff(&staff, json!({"status": "disabled"}))
        .await;

    let response = app.request_login(&staff.email, "wrong").await;

    response.assert_error(401, "invalid_credentials");
}

#[tokio::test]
async fn disabling_closes_the_socket() {
    let (app, owner, staff) = spawn_with_staff().await;
    let mut socket = app.connect_events(&staff).await;

    owner
        .update_staff(&staff, json!({"status": "disabled"}))
        .await;

    socket.assert_closed(1008, "staff_disabled").await;
}

#[tokio::test]
async fn enabled_member_signs_in_again() {
    let (app, owner, staff) = spawn_with_staff().await;

    for status in ["disabled", "active"] {
        owner.update_staff(&staff, json!({"status": status})).await;
    }

    assert_eq!(app.log_in(&staff.email).await.staff_id, staff.staff_id);
}

#[tokio::test]
async fn status_change_keeps_the_right_to_void() {
    let (_app, owner, staff) = spawn_with_staff().await;
    owner.update_staff(&staff, json!({"canVoid": true})).await;

    owner
        .update_staff(&staff, json!({"status": "active"}))
        .await;

    assert_eq!(staff.get("/me").await.body["staffMember"]["canVoid"], true);
}

#[tokio::test]
async fn owner_cannot_be_disabled_or_restricted() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    for patch in [json!({"status": "disabled"}), json!({"canVoid": false})] {
        let response = owner
            .patch(&format!("/staff/{}", owner.staff_id), patch)
            .await;
        response.assert_error(403, "forbidden");
    }
}

#[tokio::test]
async fn active_member_cannot_become_invited() {
    let (_app, owner, staff) = spawn_with_staff().await;

    let response = owner
        .patch(
            &format!("/staff/{}", staff.staff_id),
            json!({"status": "invited"}),
        )
        .await;

    response.assert_invalid_field("status");
}
