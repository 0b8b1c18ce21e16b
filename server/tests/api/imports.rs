use futures_util::future::join_all;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::photos::build_upload_form;
use crate::reports::{get_summary, select_fields};
use crate::support::*;

const FILE: &str = "Name,Phone,ID number,Note,USD,JOD
شركة الأمل,0599123456,012345678,Pays on Fridays,1250.50,26.233
חנות שלום,,,,-300,
Café Müller,,,,,
";

async fn preview_file(client: &ApiClient, file: impl Into<Vec<u8>>) -> ApiResponse {
    client
        .post_multipart("/imports/preview", build_upload_form("", file))
        .await
}

async fn import_with_id(client: &ApiClient, id: Uuid, file: impl Into<Vec<u8>>) -> ApiResponse {
    client
        .post_multipart("/imports", build_upload_form(id, file))
        .await
}

pub async fn import_file(client: &ApiClient, file: impl Into<Vec<u8>>) -> ApiResponse {
    import_with_id(client, Uuid::new_v4(), file).await
}

/// The imported fields of every account, in an order that depends only on them.
pub async fn list_customers(client: &ApiClient) -> Value {
    let page = client.get("/accounts?limit=1000").await.expect_status(200);
    let mut customers = select_fields(
        &page["items"],
        &["name", "phone", "idNumber", "note", "balances"],
    );
    customers
        .as_array_mut()
        .unwrap()
        .sort_by_key(Value::to_string);
    customers
}

async fn assert_file_is_imported_once(client: &ApiClient) {
    let expected = json!([
        ["Café Müller", null, null, null, []],
        ["חנות שלום", null, null, null, [{"currency": "USD", "amountMinor": -30_000}]],
        ["شركة الأمل", "0599123456", "012345678", "Pays on Fridays", [
            {"currency": "JOD", "amountMinor": 26_233},
            {"currency": "USD", "amountMinor": 125_050},
        ]],
    ]);
    assert_eq!(list_customers(client).await, expected);
}

#[tokio::test]
async fn the_preview_gives_the_count_and_totals_and_writes_nothing() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let preview = preview_file(&owner, FILE).await.expect_status(200);

    assert_eq!(preview["accountCount"], 3);
    assert_eq!(preview["errors"], json!([]));
    let totals = select_fields(&preview["totals"], &["currency", "amountMinor"]);
    assert_eq!(totals, json!([["USD", "95050"], ["JOD", "26233"]]));
    assert_eq!(list_customers(&owner).await, json!([]));
}

#[tokio::test]
async fn the_preview_locates_each_problem() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let file = "Name;JOD;GBP\nDana;1,250;5\nOmar;ten\nTotal;9";
    let preview = preview_file(&owner, file).await.expect_status(200);

    let expected = json!([
        [1, "GBP", "currency_inactive", "GBP"],
        [2, "JOD", "ambiguous_amount", "1,250"],
        [3, "JOD", "invalid_amount", "ten"],
        [4, "Name", "totals_row", "Total"],
    ]);
    let fields = ["rowNumber", "columnName", "code", "value"];
    assert_eq!(select_fields(&preview["errors"], &fields), expected);
}

#[tokio::test]
async fn balances_become_opening_deposits_and_withdrawals() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    import_file(&owner, FILE).await.expect_status(201);

    let transactions = owner.get("/transactions").await.body;
    let fields = ["sequenceNumber", "type", "amountMinor", "isOpeningBalance"];
    let expected = json!([
        [3, "withdrawal", 30_000, true],
        [2, "deposit", 26_233, true],
        [1, "deposit", 125_050, true],
    ]);
    assert_eq!(select_fields(&transactions["items"], &fields), expected);
}

#[tokio::test]
async fn the_summary_lists_opening_balances_apart_from_turnover() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    import_file(&owner, FILE).await.expect_status(201);

    let dollars = &get_summary(&owner, (1, 0)).await["totals"][0];

    assert_eq!(
        dollars["openingBalances"],
        json!({"count": 2, "amountMinor": "95050"})
    );
    assert_eq!(
        [
            &dollars["deposits"]["count"],
            &dollars["withdrawals"]["count"]
        ],
        [0, 0]
    );
}

#[tokio::test]
async fn other_phones_learn_of_an_import() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let staff = app.create_staff(&owner).await;
    let mut socket = app.connect_events(&staff).await;

    import_file(&owner, FILE).await.expect_status(201);

    socket.wait_for_event("accounts").await;
    assert_file_is_imported_once(&staff).await;
}

#[tokio::test]
async fn one_bad_row_imports_nothing() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let response = import_file(&owner, format!("{FILE}Omar,,,,ten,")).await;

    response.assert_error(422, "invalid_import");
    assert!(
        response.body["message"]
            .as_str()
            .unwrap()
            .starts_with("Row 5, column USD")
    );
    assert_eq!(list_customers(&owner).await, json!([]));
}

#[tokio::test]
async fn importing_a_file_again_doubles_nothing() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let first = import_file(&owner, FILE).await.expect_status(201);
    let second = import_file(&owner, FILE).await.expect_status(201);

    assert_eq!(first, json!({"accountCount": 3, "skippedCount": 0}));
    assert_eq!(second, json!({"accountCount": 0, "skippedCount": 3}));
    assert_file_is_imported_once(&owner).await;
}

#[tokio::test]
async fn simultaneous_imports_of_a_file_double_nothing() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let ids = [1, 1, 2, 3].map(Uuid::from_u128);
    let responses = join_all(ids.map(|id| import_with_id(&owner, id, FILE))).await;

    assert!(responses.iter().all(|response| response.status < 300));
    assert_file_is_imported_once(&owner).await;
}

#[tokio::test]
async fn a_repeated_id_imports_nothing_and_returns_the_first_result() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let id = Uuid::new_v4();
    let first = import_with_id(&owner, id, FILE).await.expect_status(201);

    let second = import_with_id(&owner, id, "Name\nOmar")
        .await
        .expect_status(200);

    assert_eq!(second, first);
    assert_file_is_imported_once(&owner).await;
}

#[tokio::test]
async fn a_row_is_skipped_when_its_normalized_name_phone_and_id_number_all_match() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    import_file(&owner, FILE).await.expect_status(201);

    let file = "Name,Phone,ID number,USD
        شركه  الامل,٠٥٩-٩١٢٣٤٥٦,12345678,1
        CAFE MULLER,,,2
        Café Müller,0521234567,,4";
    let preview = preview_file(&owner, file).await.expect_status(200);

    assert_eq!(
        select_fields(&preview["skippedAccounts"], &["rowNumber"]),
        json!([[2], [3]])
    );
    assert_eq!(preview["accountCount"], 1);
    assert_eq!(preview["totals"][0]["amountMinor"], "400");
}

#[tokio::test]
async fn an_archived_account_is_skipped_and_a_deleted_one_is_not() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    import_file(&owner, FILE).await.expect_status(201);
    for account in owner.get("/accounts").await.body["items"]
        .as_array()
        .unwrap()
    {
        let path = format!("/accounts/{}", account["id"].as_str().unwrap());
        owner.delete(&path).await.expect_status(200);
    }

    let preview = preview_file(&owner, FILE).await.expect_status(200);

    assert_eq!(
        select_fields(&preview["sampleAccounts"], &["name"]),
        json!([["Café Müller"]])
    );
}

#[tokio::test]
async fn a_file_over_ten_mebibytes_is_refused() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let response = preview_file(&owner, vec![b'a'; (10 << 20) + 1]).await;

    response.assert_error(413, "payload_too_large");
}

#[tokio::test]
async fn only_the_owner_imports() {
    let app = TestApp::spawn().await;
    let staff = app.create_staff(&app.create_owner().await).await;

    preview_file(&staff, FILE)
        .await
        .assert_error(403, "forbidden");
    import_file(&staff, FILE)
        .await
        .assert_error(403, "forbidden");
}
