use serde_json::json;

use crate::support::*;

const ORIGIN: &str = "http://localhost:8082";

#[tokio::test]
async fn health_reports_ok() {
    let app = TestApp::spawn().await;

    let response = app.create_anonymous_client().get("/health").await;

    assert_eq!(response.expect_status(200), json!({"status": "ok"}));
}

#[tokio::test]
async fn unknown_path_gets_the_error_body() {
    let app = TestApp::spawn().await;

    let response = app.create_anonymous_client().get("/unknown").await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn unknown_method_lists_the_allowed_ones() {
    let app = TestApp::spawn().await;

    let response = app.create_anonymous_client().delete("/staff").await;

    response.assert_error(405, "invalid_request");
    assert_eq!(response.headers["allow"], "GET, POST");
}

#[tokio::test]
async fn invalid_body_names_the_field() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    owner
        .post("/staff", json!({}))
        .await
        .assert_invalid_field("email");
    owner
        .post("/staff", json!({"email": 7}))
        .await
        .assert_invalid_field("email");
    let patch = json!({"defaultCommissions": [{}]});
    owner
        .patch("/business", patch)
        .await
        .assert_invalid_field("defaultCommissions[0].type");
}

#[tokio::test]
async fn invalid_query_names_the_parameter() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    for (name, value) in [
        ("limit", "0"),
        ("limit", "1001"),
        ("limit", "x"),
        ("cursor", "x"),
    ] {
        owner
            .get(&format!("/staff?{name}={value}"))
            .await
            .assert_invalid_field(name);
    }
}

#[tokio::test]
async fn json_body_is_limited_to_64_kib() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    for (byte_count, expected_status) in [(65_536, 200), (65_537, 413)] {
        let body = " ".repeat(byte_count - 2) + "{}";
        send_request(owner.build_request(Method::PATCH, "/business").body(body))
            .await
            .expect_status(expected_status);
    }
}

#[tokio::test]
async fn only_large_responses_are_compressed() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let http = reqwest::Client::builder()
        .no_proxy()
        .no_gzip()
        .build()
        .unwrap();

    for (path, expected_encoding) in [("/currencies", Some("gzip")), ("/me", None)] {
        let request = http
            .get(format!("{}{path}", app.base_url))
            .bearer_auth(&owner.access_token);
        let response = send_request(request.header("Accept-Encoding", "gzip")).await;

        let encoding = response.headers.get("content-encoding");
        assert_eq!(
            encoding.map(|value| value.to_str().unwrap()),
            expected_encoding,
            "{path}"
        );
    }
}

#[tokio::test]
async fn only_a_configured_origin_can_read_a_response() {
    let app = TestApp::spawn_with_variables(&[("CORS_ORIGINS", ORIGIN)]).await;
    let client = app.create_anonymous_client();

    for path in ["/health", "/me", "/unknown"] {
        for (origin, is_allowed) in [(ORIGIN, true), ("http://localhost:9999", false)] {
            let response = send_request(
                client
                    .build_request(Method::GET, path)
                    .header("Origin", origin),
            )
            .await;

            let has_header = response.headers.contains_key("access-control-allow-origin");
            assert_eq!(has_header, is_allowed, "{origin} on {path}");
        }
    }
}
