use serde_json::json;
use uuid::Uuid;

use super::Access::{Member, Owner, Public, SignedInUser, VoidingMember};
use super::Sample;
use crate::ledger::{
    build_deposit, build_exchange, build_withdrawal, create_account, get_id, post_transaction,
};
use crate::photos::{build_upload_form, encode_jpeg};
use crate::support::*;

/// The name of the customers that the samples refer to.
pub const CUSTOMER_NAME: &str = "Nadia Khoury";

const DATE_RANGE: &str = "startDate=2026-01-01&endDate=2026-01-31";
const IMPORT_FILE: &str = "Name,USD\nImported customer,10\n";

/// Creates the records that the samples refer to. `owner` can send them all, in this order.
pub async fn create_samples(app: &TestApp, owner: &ApiClient) -> Vec<Sample> {
    let account_id = create_account(owner, CUSTOMER_NAME).await;
    [
        list_public_samples(),
        create_business_samples(app, owner).await,
        create_account_samples(owner).await,
        create_transaction_samples(owner, &account_id).await,
        create_approval_samples(owner, &account_id).await,
        list_rate_samples(),
        list_document_samples(&account_id),
    ]
    .concat()
}

fn list_public_samples() -> Vec<Sample> {
    let email = generate_email();
    let refresh = json!({"refreshToken": "unknown"});
    let login = json!({"email": email, "password": PASSWORD});
    let acceptance = json!({"oneTimeCode": "unknown", "displayName": "Dana", "password": PASSWORD});
    let reset = json!({"oneTimeCode": "unknown", "password": PASSWORD});
    vec![
        Sample::new(Public, "GET /health"),
        Sample::new(Public, "GET /events"),
        Sample::new(Public, "GET /invite"),
        Sample::new(Public, "GET /reset-password"),
        Sample::new(Public, "POST /auth/login").with_json(login),
        Sample::new(Public, "POST /auth/refresh").with_json(refresh.clone()),
        Sample::new(Public, "POST /auth/logout").with_json(refresh),
        Sample::new(Public, "POST /auth/accept-invite").with_json(acceptance),
        Sample::new(Public, "POST /auth/request-password-reset").with_json(json!({"email": email})),
        Sample::new(Public, "POST /auth/reset-password").with_json(reset),
    ]
}

async fn create_business_samples(app: &TestApp, owner: &ApiClient) -> Vec<Sample> {
    let colleague = app.create_staff(owner).await;
    let colleague_session = &owner.get("/sessions").await.body["items"][0];
    let passwords = json!({"currentPassword": PASSWORD, "newPassword": PASSWORD});
    vec![
        Sample::new(SignedInUser, "GET /me"),
        Sample::new(SignedInUser, "GET /currencies"),
        Sample::new(SignedInUser, "POST /auth/change-password").with_json(passwords),
        Sample::new(Owner, "POST /business").with_json(build_new_business()),
        Sample::new(Owner, "PATCH /business").with_json(json!({"name": "Renamed"})),
        Sample::new(Member, "GET /staff"),
        Sample::new(Owner, "POST /staff").with_json(json!({"email": generate_email()})),
        Sample::new(Owner, "PATCH /staff/{id}")
            .with_id(colleague.staff_id)
            .with_json(json!({"canVoid": true})),
        Sample::new(Owner, "GET /sessions"),
        Sample::new(Owner, "DELETE /sessions/{id}").with_id(get_id(colleague_session)),
    ]
}

async fn create_account_samples(owner: &ApiClient) -> Vec<Sample> {
    let id = &create_account(owner, CUSTOMER_NAME).await;
    let new_account = json!({"id": Uuid::new_v4(), "name": "New customer"});
    vec![
        Sample::new(Member, "GET /accounts"),
        Sample::new(Member, "POST /accounts").with_json(new_account),
        Sample::new(Member, "GET /accounts/{id}").with_id(id),
        Sample::new(Member, "PATCH /accounts/{id}")
            .with_id(id)
            .with_json(json!({"note": "Edited"})),
        Sample::new(Owner, "PATCH /accounts/{id}")
            .with_id(id)
            .with_json(json!({"archived": false})),
        Sample::new(Owner, "DELETE /accounts/{id}").with_id(id),
    ]
}

async fn create_transaction_samples(owner: &ApiClient, account_id: &str) -> Vec<Sample> {
    let first = post_transaction(owner, build_deposit(account_id, 100)).await;
    let second = post_transaction(owner, build_deposit(account_id, 100)).await;
    let id = get_id(&first);
    let form = build_upload_form(Uuid::new_v4(), encode_jpeg());
    let photo = owner
        .post_multipart(&format!("/transactions/{id}/photos"), form)
        .await
        .body;
    let correction =
        json!({"reason": "Wrong amount", "replacement": build_deposit(account_id, 90)});
    vec![
        Sample::new(Member, "GET /transactions"),
        Sample::new(Member, "POST /transactions").with_json(build_deposit(account_id, 100)),
        Sample::new(Member, "POST /transactions")
            .with_json(build_exchange(account_id, 10, "EUR", "0.9")),
        Sample::new(Member, "GET /transactions/{id}").with_id(id),
        Sample::new(Member, "POST /transactions/{id}/photos")
            .with_id(id)
            .with_file(encode_jpeg()),
        Sample::new(Member, "GET /photos/{id}").with_id(get_id(&photo)),
        Sample::new(VoidingMember, "POST /transactions/{id}/void")
            .with_id(id)
            .with_json(json!({"reason": "Entered twice"})),
        Sample::new(VoidingMember, "POST /transactions/{id}/correct")
            .with_id(get_id(&second))
            .with_json(correction),
    ]
}

async fn create_approval_samples(owner: &ApiClient, account_id: &str) -> Vec<Sample> {
    let build_overdraft = || build_withdrawal(account_id, 100_000);
    let first = owner.post("/approval-requests", build_overdraft()).await;
    let second = owner.post("/approval-requests", build_overdraft()).await;
    vec![
        Sample::new(Member, "GET /approval-requests"),
        Sample::new(Member, "POST /approval-requests").with_json(build_overdraft()),
        Sample::new(Owner, "POST /approval-requests/{id}/approve").with_id(get_id(&first.body)),
        Sample::new(Owner, "POST /approval-requests/{id}/decline")
            .with_id(get_id(&second.body))
            .with_json(json!({"reason": "No cover"})),
    ]
}

fn list_rate_samples() -> Vec<Sample> {
    let snapshot = json!({"base": "USD", "quotes": {"EUR": "0.9"}});
    let pair = json!({"base": "USD", "quote": "ILS", "buyRate": "3.68", "sellRate": "3.72"});
    vec![
        Sample::new(Member, "GET /rates"),
        Sample::new(Owner, "PUT /rates").with_json(snapshot),
        Sample::new(Member, "GET /pair-rates"),
        Sample::new(Owner, "PUT /pair-rates").with_json(json!({"items": [pair]})),
    ]
}

fn list_document_samples(account_id: &str) -> Vec<Sample> {
    let statement_query = format!("type=statement&accountId={account_id}&{DATE_RANGE}");
    vec![
        Sample::new(Owner, "GET /reports").with_query(statement_query),
        Sample::new(Owner, "GET /reports").with_query(format!("type=daily_summary&{DATE_RANGE}")),
        Sample::new(Owner, "GET /exports/balances"),
        Sample::new(Owner, "GET /exports/transactions"),
        Sample::new(Owner, "GET /imports/template"),
        Sample::new(Owner, "POST /imports/preview").with_file(IMPORT_FILE),
        Sample::new(Owner, "POST /imports").with_file(IMPORT_FILE),
    ]
}
