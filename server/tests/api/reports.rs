mod properties;
mod statement;
mod summary;
mod time_zone;

use jiff::civil::Date;
use jiff::tz::TimeZone;
use jiff::{Timestamp, ToSpan};
use mizan_server::reports::refresh_position_histories;
use serde_json::{Value, json};

use crate::ledger::{create_account, get_id, merge_json, post_transaction};
use crate::support::*;

/// A range of days, each given as the number of days before today.
type DayRange = (i64, i64);

/// A server, an owner and the id of the account "Dana".
async fn create_fixture() -> (TestApp, ApiClient, String) {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let account_id = create_account(&owner, "Dana").await;
    (app, owner, account_id)
}

pub fn get_date(days_ago: i64) -> Date {
    Timestamp::now().to_zoned(TimeZone::UTC).date() - days_ago.days()
}

/// Records `body` as confirmed at the start of the day `days_ago`, and returns its id.
pub async fn post_on_day(client: &ApiClient, days_ago: i64, body: Value) -> String {
    let occurred_at = format!("{}T00:00:00Z", get_date(days_ago));
    let fields = json!({"occurredAt": occurred_at, "confirmNegativeBalance": true});
    let transaction = post_transaction(client, merge_json(body, fields)).await;
    get_id(&transaction).to_owned()
}

fn add_commission(body: Value, percent: &str) -> Value {
    merge_json(
        body,
        json!({"commissionType": "percent", "commissionValue": percent}),
    )
}

async fn void_transaction(client: &ApiClient, id: &str) {
    let body = json!({"reason": "Entered twice", "confirmNegativeBalance": true});
    client
        .post(&format!("/transactions/{id}/void"), body)
        .await
        .expect_status(200);
}

async fn request_report(client: &ApiClient, query: &str, (start, end): DayRange) -> ApiResponse {
    let (start_date, end_date) = (get_date(start), get_date(end));
    client
        .get(&format!(
            "/reports?{query}&startDate={start_date}&endDate={end_date}"
        ))
        .await
}

async fn request_statement(client: &ApiClient, account_id: &str, range: DayRange) -> ApiResponse {
    request_report(
        client,
        &format!("type=statement&accountId={account_id}"),
        range,
    )
    .await
}

async fn get_statement(client: &ApiClient, account_id: &str, range: DayRange) -> Value {
    request_statement(client, account_id, range)
        .await
        .expect_status(200)
}

pub async fn get_summary(client: &ApiClient, range: DayRange) -> Value {
    request_report(client, "type=daily_summary", range)
        .await
        .expect_status(200)
}

/// The named fields of each item, as an array of arrays.
pub fn select_fields(items: &Value, fields: &[&str]) -> Value {
    let select_from_item = |item: &Value| {
        fields
            .iter()
            .map(|field| item[field].clone())
            .collect::<Value>()
    };
    items
        .as_array()
        .unwrap()
        .iter()
        .map(select_from_item)
        .collect()
}

#[tokio::test]
async fn reports_are_for_the_owner_of_the_business() {
    let app = TestApp::spawn().await;
    let (owner, other_owner) = (app.create_owner().await, app.create_owner().await);
    let staff = app.create_staff(&owner).await;
    let account_id = create_account(&owner, "Dana").await;

    request_statement(&staff, &account_id, (0, 0))
        .await
        .assert_error(403, "forbidden");
    request_statement(&other_owner, &account_id, (0, 0))
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn an_invalid_query_names_its_field() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    for (query, expected_field) in [
        (
            "type=statement&startDate=2026-01-01&endDate=2026-01-01",
            "accountId",
        ),
        (
            "type=daily_summary&startDate=2026-01-02&endDate=2026-01-01",
            "startDate",
        ),
        (
            "type=daily_summary&startDate=-009999-01-01&endDate=2026-01-01",
            "startDate",
        ),
        (
            "type=daily_summary&startDate=2026-02-01&endDate=2026-02-30",
            "endDate",
        ),
        (
            "type=daily_summary&startDate=2026-06-01&endDate=2026-06-30T21:30:00-04:00",
            "endDate",
        ),
        (
            "type=yearly&startDate=2026-01-01&endDate=2026-01-01",
            "type",
        ),
    ] {
        let error = owner
            .get(&format!("/reports?{query}"))
            .await
            .expect_status(400);
        assert_eq!(error["field"], expected_field, "{query}");
    }
}
