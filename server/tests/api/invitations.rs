use futures_util::future::join_all;
use serde_json::json;

use crate::support::*;

const EMAIL: &str = "dana@example.com";

#[tokio::test]
async fn accepted_invitation_joins_the_business() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let staff = app.create_staff(&owner).await;

    let member = &staff.get("/me").await.body["staffMember"];
    assert_eq!(staff.business_id, owner.business_id);
    assert_eq!(member["role"], "staff");
    assert_eq!(member["status"], "active");
    assert_eq!(member["canVoid"], false);
}

#[tokio::test]
async fn code_is_accepted_once_among_simultaneous_requests() {
    let app = TestApp::spawn().await;
    let code = app.invite_owner(EMAIL).await;

    let responses = join_all((0..4).map(|_| app.accept_invite(&code, "Dana"))).await;

    assert_eq!(sort_statuses(&responses), [200, 422, 422, 422]);
}

#[tokio::test]
async fn pasted_code_may_have_surrounding_whitespace() {
    let app = TestApp::spawn().await;
    let code = app.invite_owner(EMAIL).await;

    app.accept_invite(&format!(" {code}\n"), "Dana")
        .await
        .expect_status(200);
}

#[tokio::test]
async fn invitation_lasts_seven_days() {
    let app = TestApp::spawn().await;
    let first_code = app.invite_owner(EMAIL).await;
    let second_code = app.invite_owner(&generate_email()).await;

    app.age_rows("one_time_codes", "6 days 23 hours").await;
    app.accept_invite(&first_code, "Dana")
        .await
        .expect_status(200);

    app.age_rows("one_time_codes", "1 hour").await;
    app.accept_invite(&second_code, "Omar")
        .await
        .assert_error(422, "invalid_one_time_code");
}

#[tokio::test]
async fn resending_invalidates_the_earlier_code() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let earlier_code = app.invite_staff(&owner, EMAIL).await;

    let later_code = app.invite_staff(&owner, EMAIL).await;

    app.accept_invite(&earlier_code, "Dana")
        .await
        .assert_error(422, "invalid_one_time_code");
    app.accept_invite(&later_code, "Dana")
        .await
        .expect_status(200);
    assert_eq!(app.count_rows("staff_members").await, 2);
}

#[tokio::test]
async fn disabling_invalidates_the_code_permanently() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let member = owner
        .post("/staff", json!({"email": EMAIL}))
        .await
        .expect_status(201);
    let code = app.smtp.receive_mail(EMAIL).await.get_code();
    let path = format!("/staff/{}", member["id"].as_str().unwrap());

    owner
        .patch(&path, json!({"status": "disabled"}))
        .await
        .expect_status(200);
    let enabled = owner
        .patch(&path, json!({"status": "active"}))
        .await
        .expect_status(200);

    assert_eq!(enabled["status"], "invited");
    app.accept_invite(&code, "Dana")
        .await
        .assert_error(422, "invalid_one_time_code");
}

#[tokio::test]
async fn address_of_another_business_is_refused_only_on_acceptance() {
    let app = TestApp::spawn().await;
    let (owner, other_owner) = (app.create_owner().await, app.create_owner().await);
    let other_staff = app.create_staff(&other_owner).await;

    let code = app.invite_staff(&owner, &other_staff.email).await;

    app.accept_invite(&code, "Dana")
        .await
        .assert_error(409, "email_in_use");
}

#[tokio::test]
async fn invitation_from_another_business_reserves_nothing() {
    let app = TestApp::spawn().await;
    let code = app.invite_staff(&app.create_owner().await, EMAIL).await;

    app.invite_staff(&app.create_owner().await, EMAIL).await;

    app.accept_invite(&code, "Dana").await.expect_status(200);
}

#[tokio::test]
async fn member_who_accepted_cannot_be_invited_again() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let response = owner
        .post("/staff", json!({"email": owner.email.to_uppercase()}))
        .await;

    response.assert_error(409, "email_in_use");
}

#[tokio::test]
async fn refused_password_leaves_the_code_usable() {
    let app = TestApp::spawn().await;
    let code = app.invite_owner(EMAIL).await;

    for password in ["س".repeat(11), "p".repeat(129)] {
        let body = json!({"oneTimeCode": code, "displayName": "Dana", "password": password});
        let response = app
            .create_anonymous_client()
            .post("/auth/accept-invite", body)
            .await;
        response.assert_invalid_field("password");
    }

    app.accept_invite(&code, "Dana").await.expect_status(200);
}
