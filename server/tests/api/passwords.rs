use serde_json::json;

use crate::support::*;

const NEW_PASSWORD: &str = "a different password";

pub async fn request_reset(client: &ApiClient, email: &str) -> ApiResponse {
    client
        .post("/auth/request-password-reset", json!({"email": email}))
        .await
}

/// A staff member, whose invitation has already been removed from the unread mail.
async fn spawn_with_user() -> (TestApp, ApiClient) {
    let app = TestApp::spawn().await;
    let user = app.create_staff(&app.create_owner().await).await;
    (app, user)
}

async fn receive_reset_code(app: &TestApp, user: &ApiClient) -> String {
    request_reset(user, &user.email).await.expect_status(204);
    app.smtp.receive_mail(&user.email).await.get_code()
}

async fn reset_password(app: &TestApp, code: &str) -> ApiResponse {
    let body = json!({"oneTimeCode": code, "password": NEW_PASSWORD});
    app.create_anonymous_client()
        .post("/auth/reset-password", body)
        .await
}

async fn change_password(user: &ApiClient, current: &str, new: &str) -> ApiResponse {
    let body = json!({"currentPassword": current, "newPassword": new});
    user.post("/auth/change-password", body).await
}

#[tokio::test]
async fn reset_replaces_the_password() {
    let (app, user) = spawn_with_user().await;
    let code = receive_reset_code(&app, &user).await;

    reset_password(&app, &code).await.expect_status(204);

    app.request_login(&user.email, PASSWORD)
        .await
        .assert_error(401, "invalid_credentials");
    app.request_login(&user.email, NEW_PASSWORD)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn reset_revokes_every_session() {
    let (app, user) = spawn_with_user().await;
    let second_phone = app.log_in(&user.email).await;
    let mut socket = app.connect_events(&second_phone).await;

    reset_password(&app, &receive_reset_code(&app, &user).await).await;

    user.assert_signed_out().await;
    second_phone.assert_signed_out().await;
    socket.assert_closed(1008, "unauthenticated").await;
}

#[tokio::test]
async fn only_the_latest_reset_code_works_and_only_once() {
    let (app, user) = spawn_with_user().await;
    let earlier_code = receive_reset_code(&app, &user).await;
    let code = receive_reset_code(&app, &user).await;

    for (code, expected_status) in [(&earlier_code, 422), (&code, 204), (&code, 422)] {
        reset_password(&app, code)
            .await
            .expect_status(expected_status);
    }
}

#[tokio::test]
async fn reset_code_expires_after_30_minutes() {
    let (app, user) = spawn_with_user().await;
    let code = receive_reset_code(&app, &user).await;

    app.age_rows("one_time_codes", "30 minutes").await;

    reset_password(&app, &code)
        .await
        .assert_error(422, "invalid_one_time_code");
}

#[tokio::test]
async fn invitation_code_does_not_reset_a_password() {
    let (app, user) = spawn_with_user().await;

    let code = app.invite_owner(&user.email).await;

    reset_password(&app, &code)
        .await
        .assert_error(422, "invalid_one_time_code");
}

#[tokio::test]
async fn reset_request_for_an_unknown_address_succeeds_without_a_code() {
    let app = TestApp::spawn().await;

    request_reset(&app.create_anonymous_client(), &generate_email())
        .await
        .expect_status(204);

    assert_eq!(app.count_rows("one_time_codes").await, 0);
}

#[tokio::test]
async fn reset_lifts_the_sign_in_rate_limit() {
    let (app, user) = spawn_with_user().await;
    for _ in 0..10 {
        app.request_login(&user.email, "wrong")
            .await
            .expect_status(401);
    }

    reset_password(&app, &receive_reset_code(&app, &user).await).await;

    app.request_login(&user.email, NEW_PASSWORD)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn change_requires_the_current_password() {
    let (app, user) = spawn_with_user().await;

    change_password(&user, "wrong", NEW_PASSWORD)
        .await
        .assert_error(401, "invalid_credentials");

    app.request_login(&user.email, PASSWORD)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn change_revokes_only_the_other_sessions() {
    let (app, user) = spawn_with_user().await;
    let second_phone = app.log_in(&user.email).await;

    change_password(&user, PASSWORD, NEW_PASSWORD)
        .await
        .expect_status(204);

    user.request_refresh().await.expect_status(200);
    second_phone.assert_signed_out().await;
}

#[tokio::test]
async fn change_invalidates_an_open_reset_code() {
    let (app, user) = spawn_with_user().await;
    let code = receive_reset_code(&app, &user).await;

    change_password(&user, PASSWORD, NEW_PASSWORD)
        .await
        .expect_status(204);

    reset_password(&app, &code)
        .await
        .assert_error(422, "invalid_one_time_code");
}

#[tokio::test]
async fn composed_and_decomposed_letters_are_the_same_password() {
    let (app, user) = spawn_with_user().await;

    change_password(&user, PASSWORD, "كلمة مرور \u{0622}منة")
        .await
        .expect_status(204);

    app.request_login(&user.email, "كلمة مرور \u{0627}\u{0653}منة")
        .await
        .expect_status(200);
}
