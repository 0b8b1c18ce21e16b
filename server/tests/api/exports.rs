use std::io::Cursor;

use calamine::{Data, Reader, Xlsx};
use serde_json::json;
use uuid::Uuid;

use crate::imports::{import_file, list_customers};
use crate::ledger::{
    build_deposit, build_exchange, build_withdrawal, create_account, get_id, merge_json,
    post_transaction,
};
use crate::reports::{get_date, post_on_day};
use crate::support::*;

async fn download_file(client: &ApiClient, path: &str) -> Vec<u8> {
    let response = client.get(path).await;
    assert_eq!(response.status, 200, "{}", response.body);
    response.bytes.to_vec()
}

async fn download_rows(client: &ApiClient, path: &str) -> Vec<Vec<Data>> {
    let mut workbook = Xlsx::new(Cursor::new(download_file(client, path).await)).unwrap();
    let range = workbook.worksheet_range_at(0).unwrap().unwrap();
    range.rows().map(<[Data]>::to_vec).collect()
}

/// The cells below `heading`.
fn get_column(rows: &[Vec<Data>], heading: &str) -> Vec<Data> {
    let index = rows[0].iter().position(|cell| cell == heading).unwrap();
    rows[1..].iter().map(|row| row[index].clone()).collect()
}

#[tokio::test]
async fn balances_are_numbers_and_phones_are_text() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    import_file(&owner, "Name,Phone,JOD\n007,0599123456,-26.233")
        .await
        .expect_status(201);

    let rows = download_rows(&owner, "/exports/balances").await;

    assert_eq!(get_column(&rows, "Name"), ["007"]);
    assert_eq!(get_column(&rows, "Phone"), ["0599123456"]);
    assert_eq!(get_column(&rows, "JOD"), [-26.233]);
}

#[tokio::test]
async fn a_balance_that_a_spreadsheet_would_round_is_text() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let file = "Name,LBP\nA,9999999999999.99\nB,-89999999999999.99";
    import_file(&owner, file).await.expect_status(201);

    let rows = download_rows(&owner, "/exports/balances").await;

    let expected = [
        Data::Float(9_999_999_999_999.99),
        Data::String("-89999999999999.99".into()),
    ];
    assert_eq!(get_column(&rows, "LBP"), expected);
}

#[tokio::test]
async fn filters_select_the_accounts_and_the_currency_of_a_balance_export() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let dana = create_account(&owner, "Dana Levi").await;
    create_account(&owner, "Omar Levi").await;

    for filter in [&format!("accountId={dana}"), "search=LEVI+dan"] {
        let rows = download_rows(&owner, &format!("/exports/balances?currency=JOD&{filter}")).await;

        assert_eq!(get_column(&rows, "Name"), ["Dana Levi"], "{filter}");
        assert_eq!(rows[0][4..], ["JOD", "Status", "Account ID"]);
    }
}

#[tokio::test]
async fn an_end_date_gives_the_balances_of_that_day_even_in_a_deactivated_currency() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let dana = create_account(&owner, "Dana").await;
    post_on_day(&owner, 3, build_deposit(&dana, 500)).await;
    post_on_day(&owner, 2, build_withdrawal(&dana, 500)).await;
    let patch = json!({"mainCurrency": "EUR", "currencies": ["EUR"]});
    owner.patch("/business", patch).await.expect_status(200);

    let path = format!("/exports/balances?endDate={}", get_date(3));

    assert_eq!(
        get_column(&download_rows(&owner, &path).await, "USD"),
        [5.0]
    );
}

#[tokio::test]
async fn exported_balances_import_into_a_new_business_unchanged() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let file = "No.,Name,Phone,ID number,Note,USD,JOD,JPY
1,شركة الأمل,+970599123456,012345678,\"=2+3\n<b>_x000D_\",-0.01,1.250,9000000000000000
2,חנות שלום,,,,89999999999999.99,-8999999999999.990,-8999999999999999
3,Dana,,,,5,,
4,Dana,,,,5,,";
    import_file(&owner, file).await.expect_status(201);
    owner
        .post("/accounts", json!({"id": Uuid::new_v4(), "name": "Total"}))
        .await
        .expect_status(201);

    for language in ["en", "ar", "he"] {
        let new_owner = app.create_owner().await;
        let export = download_file(&owner, &format!("/exports/balances?language={language}")).await;

        import_file(&new_owner, export).await.expect_status(201);

        assert_eq!(
            list_customers(&new_owner).await,
            list_customers(&owner).await
        );
    }
}

#[tokio::test]
async fn a_transaction_has_its_amounts_as_numbers_and_its_memo_as_text() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let dana = create_account(&owner, "Dana").await;
    let fields = json!({
        "memo": "=2+3", "commissionType": "fixed", "commissionValue": "1",
        "confirmNegativeBalance": true,
    });
    post_transaction(
        &owner,
        merge_json(build_exchange(&dana, 3700, "JOD", "0.709"), fields),
    )
    .await;

    let rows = download_rows(&owner, "/exports/transactions").await;

    assert_eq!(get_column(&rows, "Memo"), ["=2+3"]);
    for (heading, expected) in [
        ("Amount", 37.0),
        ("Commission", 1.0),
        ("Net to account", -38.0),
        ("Converted amount", 26.233),
        ("Rate", 0.709),
    ] {
        assert_eq!(get_column(&rows, heading), [expected], "{heading}");
    }
}

#[tokio::test]
async fn a_voided_transaction_is_exported_as_voided() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let dana = create_account(&owner, "Dana").await;
    let transaction = post_transaction(&owner, build_deposit(&dana, 100)).await;
    let path = format!("/transactions/{}/void", get_id(&transaction));
    owner
        .post(&path, json!({"reason": "Entered twice"}))
        .await
        .expect_status(200);

    let rows = download_rows(&owner, "/exports/transactions").await;

    assert_eq!(get_column(&rows, "Status"), ["Voided"]);
    assert_eq!(get_column(&rows, "Void reason"), ["Entered twice"]);
}

#[tokio::test]
async fn an_export_of_several_batches_has_each_matching_transaction_once() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let lines: String = (1..=2100)
        .map(|number| format!("C{number},{number},\n"))
        .collect();
    import_file(&owner, format!("Name,JPY,USD\n{lines}Dana,,5"))
        .await
        .expect_status(201);

    let rows = download_rows(&owner, "/exports/transactions?currency=JPY").await;

    let expected: Vec<_> = (1..=2100).rev().map(f64::from).collect();
    assert_eq!(get_column(&rows, "Amount"), expected);
}

#[tokio::test]
async fn the_template_has_translated_headings_and_the_active_currencies() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    owner
        .patch("/business", json!({"currencies": ["USD", "ILS"]}))
        .await
        .expect_status(200);

    let rows = download_rows(&owner, "/imports/template?language=he").await;

    assert_eq!(
        rows[1..],
        [["שם", "טלפון", "מספר זהות", "הערה", "USD", "ILS"]]
    );
}

#[tokio::test]
async fn a_download_has_a_length_for_its_progress_bar() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    let response = owner.get("/exports/transactions").await;

    assert_eq!(response.status, 200);
    assert!(!response.headers.contains_key("content-encoding"));
    assert_eq!(
        response.headers["content-length"],
        response.bytes.len().to_string()
    );
}

#[tokio::test]
async fn exports_are_for_the_owner_of_the_business() {
    let app = TestApp::spawn().await;
    let (owner, other_owner) = (app.create_owner().await, app.create_owner().await);
    let staff = app.create_staff(&owner).await;
    import_file(&owner, "Name,USD\nDana,5")
        .await
        .expect_status(201);

    for path in ["/exports/balances", "/exports/transactions"] {
        staff.get(path).await.assert_error(403, "forbidden");
        assert_eq!(download_rows(&other_owner, path).await.len(), 1);
    }
}
