use serde_json::{Value, json};

use crate::support::*;

fn build_pair(base: &str, quote: &str, buy_rate: &str, sell_rate: &str) -> Value {
    json!({"base": base, "quote": quote, "buyRate": buy_rate, "sellRate": sell_rate})
}

async fn put_pairs(client: &ApiClient, pairs: &[Value]) -> ApiResponse {
    client.put("/pair-rates", json!({"items": pairs})).await
}

async fn put_quotes(client: &ApiClient, quotes: Value) -> ApiResponse {
    client
        .put("/rates", json!({"base": "USD", "quotes": quotes}))
        .await
}

#[tokio::test]
async fn a_new_business_has_a_dated_bundled_quote_for_every_currency() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let snapshot = owner.get("/rates").await.expect_status(200);

    assert_eq!(snapshot["fetchedAt"], "2026-09-29T12:00:00Z");
    let currencies = owner.get("/currencies").await.expect_status(200);
    for currency in currencies["items"].as_array().unwrap() {
        assert!(
            snapshot["quotes"][currency["code"].as_str().unwrap()].is_string(),
            "{currency}"
        );
    }
}

#[tokio::test]
async fn saving_the_bundled_snapshot_confirms_its_quotes() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let bundled = owner.get("/rates").await.expect_status(200);

    let saved = owner
        .put("/rates", bundled.clone())
        .await
        .expect_status(200);

    assert_eq!(saved["quotes"], bundled["quotes"]);
    assert_ne!(saved["fetchedAt"], bundled["fetchedAt"]);
}

#[tokio::test]
async fn staff_read_the_latest_quotes_as_they_were_typed() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let staff = app.create_staff(&owner).await;
    put_quotes(&owner, json!({"EUR": "0.9"}))
        .await
        .expect_status(200);
    let request = json!({
        "base": "ILS",
        "quotes": {"USD": "3.70", "JOD": "5.20", "KWD": "0.083000000001"},
        "quoteDirections": {"USD": "divide", "JOD": "divide"},
    });

    owner
        .put("/rates", request.clone())
        .await
        .expect_status(200);

    let snapshot = staff.get("/rates").await.expect_status(200);
    for field in ["base", "quotes", "quoteDirections"] {
        assert_eq!(snapshot[field], request[field]);
    }
}

#[tokio::test]
async fn an_invalid_quote_is_refused() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    for quote in [
        "0",
        "-1",
        "",
        "1e3",
        "3,7",
        "0.0000000000001",
        "1000000000.1",
    ] {
        put_quotes(&owner, json!({"ILS": quote}))
            .await
            .assert_error(422, "invalid_rate");
    }
    put_quotes(&owner, json!({"USD": "2"}))
        .await
        .assert_error(422, "invalid_rate");
    put_quotes(&owner, json!({"ILS": 3.7}))
        .await
        .assert_error(400, "invalid_request");
    put_quotes(&owner, json!({"ZZZ": "1"}))
        .await
        .assert_error(400, "invalid_request");
}

#[tokio::test]
async fn rates_belong_to_one_business() {
    let app = TestApp::spawn().await;
    let (owner, other_owner) = (app.create_owner().await, app.create_owner().await);

    put_quotes(&owner, json!({"ILS": "9"}))
        .await
        .expect_status(200);
    put_pairs(&owner, &[build_pair("USD", "ILS", "3.68", "3.72")])
        .await
        .expect_status(200);

    assert_ne!(
        other_owner.get("/rates").await.expect_status(200)["quotes"]["ILS"],
        "9"
    );
    assert_eq!(
        other_owner.get("/pair-rates").await.body["items"],
        json!([])
    );
}

#[tokio::test]
async fn only_the_owner_sets_rates() {
    let app = TestApp::spawn().await;
    let staff = app.create_staff(&app.create_owner().await).await;

    put_quotes(&staff, json!({}))
        .await
        .assert_error(403, "forbidden");
    put_pairs(&staff, &[]).await.assert_error(403, "forbidden");
}

#[tokio::test]
async fn other_phones_learn_of_new_rates_at_once() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let staff = app.create_staff(&owner).await;
    let mut socket = app.connect_events(&staff).await;

    put_quotes(&owner, json!({"ILS": "3.7"}))
        .await
        .expect_status(200);
    socket.wait_for_event("rates").await;
    put_pairs(&owner, &[build_pair("USD", "ILS", "3.68", "3.720")])
        .await
        .expect_status(200);
    socket.wait_for_event("pair_rates").await;

    let pair = &staff.get("/pair-rates").await.body["items"][0];
    assert_eq!([&pair["buyRate"], &pair["sellRate"]], ["3.68", "3.720"]);
}

#[tokio::test]
async fn saving_pairs_replaces_the_list_and_dates_only_the_changed_ones() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let dollar = build_pair("USD", "ILS", "3.68", "3.72");
    let pairs = [
        dollar.clone(),
        build_pair("JOD", "ILS", "5", "5.2"),
        build_pair("EUR", "ILS", "4", "4"),
    ];
    let before = put_pairs(&owner, &pairs).await.expect_status(200);

    let after = put_pairs(&owner, &[build_pair("JOD", "ILS", "5.1", "5.2"), dollar])
        .await
        .body;

    assert_eq!(after["items"].as_array().unwrap().len(), 2);
    assert_eq!(after["items"][1], before["items"][0]);
    assert_ne!(
        after["items"][0]["updatedAt"],
        before["items"][1]["updatedAt"]
    );
}

#[tokio::test]
async fn one_invalid_pair_refuses_the_whole_list() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    for (pair, status, code) in [
        (build_pair("USD", "ILS", "10", "9.5"), 422, "invalid_rate"),
        (build_pair("USD", "ILS", "0", "3.72"), 422, "invalid_rate"),
        (
            build_pair("USD", "ILS", "3.68", "3.7200001"),
            422,
            "invalid_rate",
        ),
        (build_pair("USD", "USD", "1", "1"), 422, "same_currency"),
        (build_pair("USD", "GBP", "1", "1"), 422, "currency_inactive"),
        (build_pair("USD", "EUR", "1", "1"), 400, "invalid_request"),
    ] {
        let pairs = [build_pair("EUR", "USD", "1.1", "1.2"), pair];
        put_pairs(&owner, &pairs).await.assert_error(status, code);
    }
    assert_eq!(owner.get("/pair-rates").await.body["items"], json!([]));
}

#[tokio::test]
async fn a_list_stays_savable_after_one_of_its_currencies_is_deactivated() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let pairs = [build_pair("USD", "ILS", "3.68", "3.72")];
    put_pairs(&owner, &pairs).await.expect_status(200);

    owner
        .patch("/business", json!({"currencies": ["USD"]}))
        .await
        .expect_status(200);

    put_pairs(&owner, &pairs).await.expect_status(200);
}
