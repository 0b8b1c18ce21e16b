use serde_json::json;

use super::*;
use crate::ledger::{build_deposit, build_exchange, build_transfer, build_withdrawal};

#[tokio::test]
async fn entries_run_from_the_opening_to_the_closing_balance_in_date_order() {
    let (_app, owner, dana) = create_fixture().await;
    post_on_day(&owner, 9, build_deposit(&dana, 500)).await;
    post_on_day(
        &owner,
        4,
        add_commission(build_withdrawal(&dana, 3000), "1"),
    )
    .await;
    post_on_day(&owner, 5, add_commission(build_deposit(&dana, 10_000), "2")).await;
    post_on_day(&owner, 1, build_deposit(&dana, 77)).await;

    let sections = &get_statement(&owner, &dana, (5, 4)).await["currencies"];

    let totals = [
        "openingMinor",
        "commissionMinor",
        "debitMinor",
        "creditMinor",
        "closingMinor",
    ];
    assert_eq!(
        select_fields(sections, &totals),
        json!([["500", "230", "3030", "9800", "7270"]])
    );
    let columns = [
        "sequenceNumber",
        "commissionMinor",
        "debitMinor",
        "creditMinor",
        "balanceMinor",
    ];
    assert_eq!(
        select_fields(&sections[0]["entries"], &columns),
        json!([
            [3, "200", null, "9800", "10300"],
            [2, "30", "3030", null, "7270"]
        ])
    );
}

#[tokio::test]
async fn each_side_of_a_transfer_names_the_other_and_only_the_sender_pays() {
    let (_app, owner, dana) = create_fixture().await;
    let omar = create_account(&owner, "Omar").await;
    post_on_day(
        &owner,
        0,
        add_commission(build_transfer(&dana, &omar, 1000), "1"),
    )
    .await;

    for (account_id, expected) in [
        (dana, json!([["transfer_out", "Omar", "10", "-1010"]])),
        (omar, json!([["transfer_in", "Dana", "0", "1000"]])),
    ] {
        let statement = get_statement(&owner, &account_id, (0, 0)).await;
        let columns = ["kind", "otherAccountName", "commissionMinor", "amountMinor"];
        assert_eq!(
            select_fields(&statement["currencies"][0]["entries"], &columns),
            expected
        );
    }
}

#[tokio::test]
async fn an_exchange_appears_in_both_currencies_with_its_rate_as_typed() {
    let (_app, owner, dana) = create_fixture().await;
    let exchange = build_exchange(&dana, 12_500, "EUR", "1.250");
    post_on_day(
        &owner,
        0,
        merge_json(exchange, json!({"rateDirection": "divide"})),
    )
    .await;

    let sections = &get_statement(&owner, &dana, (0, 0)).await["currencies"];

    let expected = json!({
        "currency": "USD", "amountMinor": "12500", "toCurrency": "EUR", "toAmountMinor": "10000",
        "rate": "1.250", "rateBase": "EUR", "rateQuote": "USD",
    });
    for (index, kind) in ["exchange_out", "exchange_in"].into_iter().enumerate() {
        let entries = select_fields(&sections[index]["entries"], &["kind", "exchange"]);
        assert_eq!(entries, json!([[kind, expected]]));
    }
}

#[tokio::test]
async fn a_currency_with_no_movement_is_listed() {
    let (_app, owner, dana) = create_fixture().await;
    post_on_day(&owner, 9, build_deposit(&dana, 500)).await;

    let statement = get_statement(&owner, &dana, (3, 0)).await;

    let fields = ["currency", "openingMinor", "entries", "closingMinor"];
    assert_eq!(
        select_fields(&statement["currencies"], &fields),
        json!([["USD", "500", [], "500"]])
    );
}

#[tokio::test]
async fn the_private_note_is_left_out() {
    let (_app, owner, dana) = create_fixture().await;
    owner
        .patch(&format!("/accounts/{dana}"), json!({"note": "Pays late"}))
        .await
        .expect_status(200);

    let statement = get_statement(&owner, &dana, (0, 0)).await;

    assert_eq!(statement["account"]["name"], "Dana");
    assert!(!statement.to_string().contains("Pays late"));
}

#[tokio::test]
async fn an_entry_that_arrived_on_a_later_day_says_when() {
    let (_app, owner, dana) = create_fixture().await;
    post_on_day(&owner, 2, build_deposit(&dana, 100)).await;
    post_on_day(&owner, 0, build_deposit(&dana, 100)).await;

    let statement = get_statement(&owner, &dana, (2, 0)).await;

    let dates = select_fields(&statement["currencies"][0]["entries"], &["receivedDate"]);
    assert_eq!(dates, json!([[get_date(0)], [null]]));
}

#[tokio::test]
async fn a_later_void_only_marks_the_entry_of_an_earlier_statement() {
    let (_app, owner, dana) = create_fixture().await;
    let id = post_on_day(&owner, 3, add_commission(build_deposit(&dana, 10_000), "2")).await;
    let mut expected = get_statement(&owner, &dana, (3, 1)).await["currencies"].take();

    void_transaction(&owner, &id).await;

    expected[0]["entries"][0]["voidPostingDate"] = json!(get_date(0));
    assert_eq!(
        get_statement(&owner, &dana, (3, 1)).await["currencies"],
        expected
    );
}

#[tokio::test]
async fn a_reversal_returns_the_commission_on_the_day_of_the_void() {
    let (_app, owner, dana) = create_fixture().await;
    let id = post_on_day(
        &owner,
        3,
        add_commission(build_withdrawal(&dana, 1000), "2"),
    )
    .await;
    void_transaction(&owner, &id).await;

    let statement = get_statement(&owner, &dana, (0, 0)).await;

    let columns = [
        "isReversal",
        "commissionMinor",
        "creditMinor",
        "balanceMinor",
    ];
    let entries = select_fields(&statement["currencies"][0]["entries"], &columns);
    assert_eq!(entries, json!([[true, "-20", "1020", "0"]]));
}

#[tokio::test]
async fn over_twenty_thousand_entries_are_refused_until_the_range_is_shortened() {
    let (app, owner, dana) = create_fixture().await;
    post_on_day(&owner, 0, build_deposit(&dana, 1)).await;
    let copy_entry_to_yesterday = "
        INSERT INTO entries
        SELECT business_id, transaction_id, account_id, number, amount_minor, number, created_by,
               type, posting_date - 1, is_reversal, currency
        FROM entries, generate_series(1, 20000) number";
    sqlx::query(copy_entry_to_yesterday)
        .execute(&app.pool)
        .await
        .unwrap();

    let error = request_statement(&owner, &dana, (1, 0))
        .await
        .expect_status(400);

    assert_eq!(error["field"], "endDate");
    assert_eq!(
        get_statement(&owner, &dana, (1, 1)).await["entryCount"],
        20_000
    );
}
