use serde_json::{Value, json};

use crate::support::*;

fn build_percent(transaction_type: &str, value: &str) -> Value {
    json!({"type": transaction_type, "commissionType": "percent", "commissionValue": value, "currency": null})
}

fn build_fixed(value: &str, currency: Option<&str>) -> Value {
    json!({"type": "transfer", "commissionType": "fixed", "commissionValue": value, "currency": currency})
}

async fn set_defaults(owner: &ApiClient, defaults: &Value) -> ApiResponse {
    owner
        .patch("/business", json!({"defaultCommissions": defaults}))
        .await
}

#[tokio::test]
async fn new_defaults_replace_the_list() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    set_defaults(&owner, &json!([build_percent("exchange", "1")]))
        .await
        .expect_status(200);
    let defaults = json!([
        build_percent("deposit", "0.25"),
        build_fixed("1.500", Some("JOD"))
    ]);

    set_defaults(&owner, &defaults).await.expect_status(200);

    assert_eq!(
        owner.get("/me").await.body["business"]["defaultCommissions"],
        defaults
    );
}

#[tokio::test]
async fn invalid_default_is_refused() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    for (default, expected_code) in [
        (build_percent("deposit", "100.1"), "invalid_commission"),
        (build_percent("deposit", "-1"), "invalid_commission"),
        (build_fixed("1.5", Some("JPY")), "invalid_commission"),
        (build_fixed("1", None), "invalid_commission"),
        (build_fixed("1", Some("GBP")), "currency_inactive"),
    ] {
        set_defaults(&owner, &json!([default]))
            .await
            .assert_error(422, expected_code);
    }
}

#[tokio::test]
async fn two_defaults_for_one_type_are_refused() {
    let app = TestApp::spawn().await;
    let defaults = json!([
        build_percent("transfer", "1"),
        build_fixed("1", Some("USD"))
    ]);

    let response = set_defaults(&app.create_owner().await, &defaults).await;

    response.assert_invalid_field("defaultCommissions");
}

#[tokio::test]
async fn deactivating_a_currency_removes_its_fixed_default() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let percent = build_percent("deposit", "2");
    set_defaults(&owner, &json!([percent, build_fixed("5", Some("ILS"))]))
        .await
        .expect_status(200);

    let business = owner
        .patch("/business", json!({"currencies": ["USD"]}))
        .await
        .expect_status(200);

    assert_eq!(business["defaultCommissions"], json!([percent]));
}
