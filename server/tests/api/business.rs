use futures_util::future::join_all;
use serde_json::json;

use crate::ledger::{assert_fields, merge_json};
use crate::support::*;

#[tokio::test]
async fn owner_has_no_business_before_setup() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner_without_business().await;

    let me = owner.get("/me").await.expect_status(200);

    assert_eq!(
        me,
        json!({"email": owner.email, "staffMember": null, "business": null})
    );
}

#[tokio::test]
async fn setup_creates_the_business_and_its_owner() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner_without_business().await;

    let business = owner
        .post("/business", build_new_business())
        .await
        .expect_status(201);

    let me = owner.get("/me").await.expect_status(200);
    assert_eq!(me["business"], business);
    assert_fields(&business, build_new_business());
    assert_eq!(business["defaultCommissions"], json!([]));
    assert_eq!(me["staffMember"]["role"], "owner");
    assert_eq!(me["staffMember"]["displayName"], "Omar Haddad");
    assert_eq!(me["staffMember"]["canVoid"], true);
}

#[tokio::test]
async fn simultaneous_setup_requests_create_one_business() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner_without_business().await;

    let responses = join_all((0..4).map(|_| owner.post("/business", build_new_business()))).await;

    assert_eq!(sort_statuses(&responses), [200, 200, 200, 201]);
    assert_eq!(app.count_rows("businesses").await, 1);
}

#[tokio::test]
async fn second_business_is_refused() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let second = merge_json(build_new_business(), json!({"name": "Second"}));
    let response = owner.post("/business", second).await;

    response.assert_error(403, "forbidden");
}

#[tokio::test]
async fn invalid_setting_is_refused_with_its_field() {
    let app = TestApp::spawn().await;
    let new_owner = app.create_owner_without_business().await;
    let owner = app.create_owner().await;

    for (field, value) in [
        ("name", json!(" ")),
        ("name", json!(null)),
        ("name", json!("n".repeat(201))),
        ("mainCurrency", json!("usd")),
        ("mainCurrency", json!("XAU")),
        ("currencies", json!([])),
        ("currencies", json!(["USD", "ZZZ"])),
        ("timeZone", json!("Mars/Olympus")),
        ("timeZone", json!("Etc/Unknown")),
        ("timeZone", json!("+02:00")),
    ] {
        let patch = json!({field: value});
        new_owner
            .post("/business", merge_json(build_new_business(), patch.clone()))
            .await
            .assert_invalid_field(field);
        owner
            .patch("/business", patch)
            .await
            .assert_invalid_field(field);
    }
}

#[tokio::test]
async fn patch_changes_only_the_given_fields() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let mut expected = owner.get("/me").await.body["business"].clone();
    expected["timeZone"] = json!("Asia/Jerusalem");

    owner
        .patch("/business", json!({"timeZone": "asia/jerusalem"}))
        .await
        .expect_status(200);

    assert_eq!(owner.get("/me").await.body["business"], expected);
}

#[tokio::test]
async fn choosing_a_main_currency_activates_it() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let patch = json!({"mainCurrency": "GBP", "currencies": ["EUR", "USD", "EUR"]});

    let business = owner.patch("/business", patch).await.expect_status(200);

    assert_eq!(business["currencies"], json!(["GBP", "EUR", "USD"]));
}

#[tokio::test]
async fn main_currency_cannot_be_deactivated() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let response = owner
        .patch("/business", json!({"currencies": ["EUR"]}))
        .await;

    response.assert_invalid_field("currencies");
}

#[tokio::test]
async fn settings_change_reaches_the_staff() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let staff = app.create_staff(&owner).await;
    let mut socket = app.connect_events(&staff).await;

    owner
        .patch("/business", json!({"name": "Renamed"}))
        .await
        .expect_status(200);

    socket.wait_for_event("business").await;
    assert_eq!(staff.get("/me").await.body["business"]["name"], "Renamed");
}

#[tokio::test]
async fn currencies_have_iso_exponents() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner_without_business().await;

    let page = owner.get("/currencies").await.expect_status(200);

    let items = page["items"].as_array().unwrap();
    for (code, exponent) in [
        ("JPY", 0),
        ("USD", 2),
        ("LBP", 2),
        ("IRR", 2),
        ("IQD", 3),
        ("KWD", 3),
    ] {
        assert!(
            items.contains(&json!({"code": code, "exponent": exponent})),
            "{code}"
        );
    }
    assert_eq!(page["hasMore"], false);
}
