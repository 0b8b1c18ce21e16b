use futures_util::future::join_all;
use serde_json::json;

use crate::passwords::request_reset;
use crate::support::*;

async fn spawn_behind_proxy() -> TestApp {
    TestApp::spawn_with_variables(&[("TRUSTED_PROXY_ADDRESSES", "127.0.0.1")]).await
}

/// `host_number` only varies the `X-Forwarded-For` header; the request goes to loopback.
async fn get_login_status(app: &TestApp, host_number: u8, email: &str, password: &str) -> u16 {
    let request = app
        .create_anonymous_client()
        .build_request(Method::POST, "/auth/login")
        .header("X-Forwarded-For", format!("127.0.1.{host_number}"))
        .json(&json!({"email": email, "password": password}));
    send_request(request).await.status
}

#[tokio::test]
async fn ten_wrong_passwords_block_that_user_at_that_address_only() {
    let app = spawn_behind_proxy().await;
    let owner = app.create_owner().await;
    let colleague = app.create_staff(&owner).await;

    for _ in 0..10 {
        assert_eq!(get_login_status(&app, 1, &owner.email, "wrong").await, 401);
    }

    assert_eq!(get_login_status(&app, 1, &owner.email, PASSWORD).await, 429);
    assert_eq!(get_login_status(&app, 2, &owner.email, PASSWORD).await, 200);
    assert_eq!(
        get_login_status(&app, 1, &colleague.email, PASSWORD).await,
        200
    );
}

#[tokio::test]
async fn guesses_from_many_addresses_are_limited() {
    let app = spawn_behind_proxy().await;
    let email = generate_email();

    join_all((0..30).map(|host_number| get_login_status(&app, host_number, &email, "wrong"))).await;

    assert_eq!(get_login_status(&app, 99, &email, "wrong").await, 429);
}

#[tokio::test]
async fn forwarded_address_is_ignored_without_a_trusted_proxy() {
    let app = TestApp::spawn().await;
    let email = generate_email();

    for host_number in 0..10 {
        get_login_status(&app, host_number, &email, "wrong").await;
    }

    assert_eq!(get_login_status(&app, 99, &email, "wrong").await, 429);
}

#[tokio::test]
async fn parallel_guesses_pass_the_limit_by_at_most_one() {
    let app = TestApp::spawn().await;
    let email = generate_email();

    let responses = join_all((0..40).map(|_| app.request_login(&email, "wrong"))).await;

    assert_eq!(sort_statuses(&responses)[11..], [429; 29]);
}

#[tokio::test]
async fn successful_sign_ins_are_not_limited() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let responses = join_all((0..15).map(|_| app.request_login(&owner.email, PASSWORD))).await;

    assert_eq!(sort_statuses(&responses), [200; 15]);
}

#[tokio::test]
async fn wrong_codes_are_limited_by_address() {
    let app = TestApp::spawn().await;

    join_all((0..100).map(|_| app.accept_invite("wrong", "Dana"))).await;

    app.accept_invite("wrong", "Dana")
        .await
        .assert_error(429, "rate_limited");
}

#[tokio::test]
async fn reset_requests_are_limited_alike_for_known_and_unknown_addresses() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    for email in [&owner.email, &generate_email()] {
        for expected_status in [204, 204, 204, 204, 204, 429] {
            request_reset(&owner, email)
                .await
                .expect_status(expected_status);
        }
    }
}

#[tokio::test]
async fn parallel_reset_requests_do_not_pass_the_limit() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let responses = join_all((0..20).map(|_| request_reset(&owner, &owner.email))).await;

    assert_eq!(sort_statuses(&responses)[5..], [429; 15]);
}

#[tokio::test]
async fn limit_ends_after_15_minutes() {
    let app = TestApp::spawn().await;
    let (client, email) = (app.create_anonymous_client(), generate_email());
    join_all((0..5).map(|_| request_reset(&client, &email))).await;

    app.age_rows("limited_attempts", "15 minutes").await;

    request_reset(&client, &email).await.expect_status(204);
}
