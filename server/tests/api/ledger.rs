//! Tests of the ledger's invariants, and the request builders that other modules share.

mod concurrency;
mod property;
mod verification;

use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::*;

/// A new business with one customer, Harbor Trading.
pub struct LedgerFixture {
    pub app: TestApp,
    pub owner: ApiClient,
    pub account_id: String,
}

impl LedgerFixture {
    pub async fn create() -> Self {
        let app = TestApp::spawn().await;
        let owner = app.create_owner().await;
        let account_id = create_account(&owner, "Harbor Trading").await;
        Self {
            app,
            owner,
            account_id,
        }
    }

    pub async fn create_staff(&self) -> ApiClient {
        self.app.create_staff(&self.owner).await
    }

    pub async fn post_deposit(&self, amount_minor: i64) -> Value {
        post_transaction(&self.owner, build_deposit(&self.account_id, amount_minor)).await
    }

    pub async fn post_withdrawal(&self, amount_minor: i64) -> Value {
        post_transaction(
            &self.owner,
            build_withdrawal(&self.account_id, amount_minor),
        )
        .await
    }

    /// Posts a deposit of 1.00 USD with `overrides` applied.
    pub async fn post_deposit_with(&self, overrides: Value) -> Value {
        let body = merge_json(build_deposit(&self.account_id, 100), overrides);
        post_transaction(&self.owner, body).await
    }

    pub async fn get_usd_balance(&self) -> i64 {
        get_balance(&self.owner, &self.account_id, "USD").await
    }

    pub async fn verify_ledger(&self) -> Vec<String> {
        mizan_server::ledger::verify_ledger(&self.app.pool)
            .await
            .unwrap()
    }
}

pub fn merge_json(mut base: Value, overrides: Value) -> Value {
    for (key, value) in overrides.as_object().unwrap() {
        base[key] = value.clone();
    }
    base
}

pub fn get_id(resource: &Value) -> &str {
    resource["id"].as_str().unwrap()
}

pub async fn create_account(client: &ApiClient, name: &str) -> String {
    let id = Uuid::new_v4().to_string();
    client
        .post("/accounts", json!({"id": id, "name": name}))
        .await
        .expect_status(201);
    id
}

pub fn build_deposit(account_id: &str, amount_minor: i64) -> Value {
    json!({
        "clientId": Uuid::new_v4(),
        "type": "deposit",
        "accountId": account_id,
        "currency": "USD",
        "amountMinor": amount_minor,
        "commissionType": "none",
        "commissionValue": "0",
    })
}

pub fn build_withdrawal(account_id: &str, amount_minor: i64) -> Value {
    merge_json(
        build_deposit(account_id, amount_minor),
        json!({"type": "withdrawal"}),
    )
}

pub fn build_transfer(account_id: &str, to_account_id: &str, amount_minor: i64) -> Value {
    let fields = json!({"type": "transfer", "toAccountId": to_account_id});
    merge_json(build_deposit(account_id, amount_minor), fields)
}

pub fn build_exchange(account_id: &str, amount_minor: i64, to_currency: &str, rate: &str) -> Value {
    let fields = json!({"type": "exchange", "toCurrency": to_currency, "rate": rate});
    merge_json(build_deposit(account_id, amount_minor), fields)
}

pub fn confirm_negative_balance(body: Value) -> Value {
    merge_json(body, json!({"confirmNegativeBalance": true}))
}

pub async fn post_transaction(client: &ApiClient, body: Value) -> Value {
    client.post("/transactions", body).await.expect_status(201)["transaction"].take()
}

pub async fn get_transaction(client: &ApiClient, transaction: &Value) -> Value {
    client
        .get(&format!("/transactions/{}", get_id(transaction)))
        .await
        .expect_status(200)
}

pub async fn send_void(client: &ApiClient, transaction: &Value) -> ApiResponse {
    let path = format!("/transactions/{}/void", get_id(transaction));
    client.post(&path, json!({"reason": "Entered twice"})).await
}

pub async fn send_correction(
    client: &ApiClient,
    original: &Value,
    replacement: Value,
) -> ApiResponse {
    let path = format!("/transactions/{}/correct", get_id(original));
    client
        .post(
            &path,
            json!({"reason": "Wrong amount", "replacement": replacement}),
        )
        .await
}

pub async fn get_balance(client: &ApiClient, account_id: &str, currency: &str) -> i64 {
    let account = client
        .get(&format!("/accounts/{account_id}"))
        .await
        .expect_status(200);
    let mut balances = account["balances"].as_array().unwrap().iter();
    let balance = balances.find(|balance| balance["currency"] == currency);
    balance.map_or(0, |balance| balance["amountMinor"].as_i64().unwrap())
}

/// Returns the values of `field` in an array of objects.
pub fn pluck_field(items: &Value, field: &str) -> Vec<Value> {
    items
        .as_array()
        .unwrap()
        .iter()
        .map(|item| item[field].clone())
        .collect()
}

/// Follows `GET /transactions?{query}` through every page and returns the sequence numbers.
pub async fn list_sequence_numbers(client: &ApiClient, query: &str) -> Vec<Value> {
    let mut numbers = Vec::new();
    let mut path = format!("/transactions?{query}");
    loop {
        let page = client.get(&path).await.expect_status(200);
        numbers.extend(pluck_field(&page["items"], "sequenceNumber"));
        match page["nextCursor"].as_str() {
            Some(cursor) => path = format!("/transactions?{query}&cursor={cursor}"),
            None => return numbers,
        }
    }
}

/// Asserts that `actual` has each field of `expected`, and ignores its other fields.
#[track_caller]
pub fn assert_fields(actual: &Value, expected: Value) {
    for (field, value) in expected.as_object().unwrap() {
        assert_eq!(actual.get(field), Some(value), "field {field} of {actual}");
    }
}
