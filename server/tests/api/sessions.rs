use futures_util::future::join_all;
use jsonwebtoken::{DecodingKey, EncodingKey, Header, Validation};
use serde_json::{Value, json};

use crate::support::*;

async fn refresh_tokens(client: &ApiClient) -> ApiClient {
    client.with_tokens(&client.request_refresh().await.expect_status(200))
}

fn decode_claims(client: &ApiClient) -> Value {
    let key = DecodingKey::from_secret(JWT_SECRET.as_bytes()).unwrap();
    jsonwebtoken::decode(&client.access_token, &key, &Validation::default())
        .unwrap()
        .claims
}

fn sign_claims(claims: &Value, secret: &str) -> String {
    let key = EncodingKey::from_secret(secret.as_bytes()).unwrap();
    jsonwebtoken::encode(&Header::default(), claims, &key).unwrap()
}

#[tokio::test]
async fn login_ignores_case_and_whitespace_in_the_address() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let second_phone = app
        .log_in(&format!(" {} ", owner.email.to_uppercase()))
        .await;

    assert_eq!(second_phone.staff_id, owner.staff_id);
}

#[tokio::test]
async fn wrong_password_and_unknown_address_get_the_same_answer() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let wrong_password = app.request_login(&owner.email, "short").await;
    let unknown_address = app.request_login(&generate_email(), PASSWORD).await;

    wrong_password.assert_error(401, "invalid_credentials");
    assert_eq!(unknown_address.expect_status(401), wrong_password.body);
}

#[tokio::test]
async fn access_token_names_the_auth_subject_and_lasts_15_minutes() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let claims = decode_claims(&owner);

    assert_eq!(
        claims["sub"],
        owner.get("/me").await.body["staffMember"]["authSubject"]
    );
    assert_eq!(claims["exp"], claims["iat"].as_u64().unwrap() + 15 * 60);
}

#[tokio::test]
async fn expired_access_token_is_refused() {
    let app = TestApp::spawn().await;
    let mut owner = app.create_owner().await;
    let mut claims = decode_claims(&owner);
    claims["exp"] = json!(jsonwebtoken::get_current_timestamp() - 1);

    owner.access_token = sign_claims(&claims, JWT_SECRET);

    owner.get("/me").await.assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn access_token_signed_with_another_secret_is_refused() {
    let app = TestApp::spawn().await;
    let mut owner = app.create_owner().await;

    owner.access_token = sign_claims(&decode_claims(&owner), &JWT_SECRET.to_uppercase());

    owner.get("/me").await.assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn refresh_token_stays_valid_after_a_lost_response() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    refresh_tokens(&owner).await;

    let retried = refresh_tokens(&owner).await;

    retried.get("/me").await.expect_status(200);
}

#[tokio::test]
async fn every_response_to_parallel_refreshes_is_usable() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let clients = join_all((0..6).map(|_| refresh_tokens(&owner))).await;

    for client in clients.iter().rev() {
        client.request_refresh().await.expect_status(200);
    }
}

#[tokio::test]
async fn reuse_after_a_later_generation_revokes_the_session() {
    let app = TestApp::spawn().await;
    let first = app.create_owner().await;
    let third = refresh_tokens(&refresh_tokens(&first).await).await;

    first
        .request_refresh()
        .await
        .assert_error(401, "unauthenticated");

    third.assert_signed_out().await;
}

#[tokio::test]
async fn session_expires_after_30_idle_days() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    app.age_rows("sessions", "30 days").await;

    owner.assert_signed_out().await;
}

#[tokio::test]
async fn refresh_restarts_the_idle_period() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    app.age_rows("sessions", "29 days").await;
    let refreshed = refresh_tokens(&owner).await;
    app.age_rows("sessions", "29 days").await;

    refreshed.request_refresh().await.expect_status(200);
}

#[tokio::test]
async fn logout_revokes_only_its_own_session() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let second_phone = app.log_in(&owner.email).await;

    let body = json!({"refreshToken": owner.refresh_token});
    app.create_anonymous_client()
        .post("/auth/logout", body)
        .await
        .expect_status(204);

    owner.assert_signed_out().await;
    second_phone.get("/me").await.expect_status(200);
}

#[tokio::test]
async fn owner_lists_the_phones_of_the_business_newest_first() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let staff = app.create_staff(&owner).await;
    let login = json!({"email": staff.email, "password": PASSWORD, "deviceName": "Galaxy A16"});
    staff.post("/auth/login", login).await.expect_status(200);
    app.create_owner().await;

    let sessions = owner.get_all_pages("/sessions?limit=2").await;

    let summaries: Value = sessions
        .iter()
        .map(|session| {
            json!([
                session["displayName"],
                session["deviceName"],
                session["isCurrent"]
            ])
        })
        .collect();
    let expected = json!([
        ["Sara Cohen", "Galaxy A16", false],
        ["Sara Cohen", null, false],
        ["Omar Haddad", null, true],
    ]);
    assert_eq!(summaries, expected);
}

#[tokio::test]
async fn revoked_phone_is_signed_out_and_disconnected() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let staff = app.create_staff(&owner).await;
    let mut socket = app.connect_events(&staff).await;
    let session = &owner.get("/sessions").await.body["items"][0];

    owner
        .delete(&format!("/sessions/{}", session["id"].as_str().unwrap()))
        .await
        .expect_status(204);

    staff.assert_signed_out().await;
    socket.assert_closed(1008, "unauthenticated").await;
}

#[tokio::test]
async fn cleanup_deletes_only_expired_rows() {
    let app = TestApp::spawn().await;
    let tables = ["sessions", "one_time_codes", "limited_attempts"];
    let create_one_row_per_table = async || {
        app.create_owner_without_business().await;
        app.invite_owner(&generate_email()).await;
        app.request_login(&generate_email(), PASSWORD).await;
    };
    create_one_row_per_table().await;
    for table in tables {
        app.age_rows(table, "30 days").await;
    }
    create_one_row_per_table().await;

    // The schedule begins with a run at startup.
    let _second_instance = ServerProcess::spawn(&app).await;

    for table in tables.into_iter().chain(["refresh_tokens"]) {
        wait_until(&format!("one row in {table}"), async || {
            app.count_rows(table).await == 1
        })
        .await;
    }
}
