use serde_json::json;

use super::*;
use crate::ledger::{build_deposit, build_exchange, build_transfer, build_withdrawal};

fn build_total(count: i64, amount_minor: i64) -> Value {
    json!({"count": count, "amountMinor": amount_minor.to_string()})
}

#[tokio::test]
async fn a_day_has_the_count_and_total_of_each_type_per_currency() {
    let (_app, owner, dana) = create_fixture().await;
    let omar = create_account(&owner, "Omar").await;
    for body in [
        build_deposit(&dana, 10_000),
        build_deposit(&omar, 20_000),
        build_withdrawal(&dana, 3000),
        build_exchange(&dana, 5000, "EUR", "0.9"),
        build_transfer(&dana, &omar, 1000),
    ] {
        post_on_day(&owner, 2, add_commission(body, "1")).await;
    }

    let days = &get_summary(&owner, (3, 0)).await["days"];

    assert_eq!(select_fields(days, &["date"]), json!([[get_date(2)]]));
    let expected = json!({
        "currency": "USD",
        "deposits": build_total(2, 30_000),
        "withdrawals": build_total(1, 3000),
        "exchangesIn": build_total(0, 0),
        "exchangesOut": build_total(1, 5000),
        "transfers": build_total(1, 1000),
        "openingBalances": build_total(0, 0),
        "reversals": build_total(0, 0),
        "chargedCommissionMinor": "390",
        "reversedCommissionMinor": "0",
        "commissionMinor": "390",
        "netMinor": "21610",
    });
    assert_eq!(days[0]["currencies"][0], expected);
    assert_eq!(
        days[0]["currencies"][1]["exchangesIn"],
        build_total(1, 4500)
    );
}

#[tokio::test]
async fn a_void_takes_back_the_amount_and_the_commission_on_its_own_day() {
    let (_app, owner, dana) = create_fixture().await;
    let id = post_on_day(&owner, 1, add_commission(build_deposit(&dana, 10_000), "2")).await;
    void_transaction(&owner, &id).await;

    let summary = get_summary(&owner, (1, 0)).await;

    let select_figures =
        |items| select_fields(items, &["deposits", "reversals", "commissionMinor"]);
    let (none, deposit, reversal) = (
        build_total(0, 0),
        build_total(1, 10_000),
        build_total(1, -10_000),
    );
    assert_eq!(
        select_figures(&summary["days"][0]["currencies"]),
        json!([[deposit, none, "200"]])
    );
    assert_eq!(
        select_figures(&summary["days"][1]["currencies"]),
        json!([[none, reversal, "-200"]])
    );
    assert_eq!(
        select_figures(&summary["totals"]),
        json!([[deposit, reversal, "0"]])
    );
}

#[tokio::test]
async fn staff_totals_count_a_reversal_for_the_author_of_the_original() {
    let (app, owner, dana) = create_fixture().await;
    let staff = app.create_staff(&owner).await;
    post_on_day(&owner, 1, add_commission(build_deposit(&dana, 100), "1")).await;
    post_on_day(&staff, 2, add_commission(build_deposit(&dana, 2000), "1")).await;
    let id = post_on_day(&staff, 1, add_commission(build_deposit(&dana, 30_000), "1")).await;
    void_transaction(&owner, &id).await;

    let summary = get_summary(&owner, (2, 0)).await;

    for (client, expected) in [(owner, "1"), (staff, "20")] {
        let mut members = summary["staff"].as_array().unwrap().iter();
        let member = members
            .find(|member| member["staffId"] == json!(client.staff_id))
            .unwrap();
        assert_eq!(member["displayName"], client.display_name);
        assert_eq!(member["currencies"][0]["commissionMinor"], expected);
    }
}

#[tokio::test]
async fn positions_are_those_at_the_end_date_and_include_archived_accounts() {
    let (_app, owner, dana) = create_fixture().await;
    let omar = create_account(&owner, "Omar").await;
    post_on_day(&owner, 9, build_deposit(&dana, 1000)).await;
    post_on_day(&owner, 2, build_withdrawal(&omar, 300)).await;
    post_on_day(&owner, 1, build_deposit(&omar, 5000)).await;
    owner
        .delete(&format!("/accounts/{dana}"))
        .await
        .expect_status(200);

    let summary = get_summary(&owner, (3, 2)).await;

    let expected = json!([{
        "currency": "USD", "owedToCustomersMinor": "1000", "owedByCustomersMinor": "300",
        "netMinor": "700",
    }]);
    assert_eq!(summary["positions"], expected);
}

#[tokio::test]
async fn a_total_past_two_to_the_power_53_is_exact() {
    let (_app, owner, dana) = create_fixture().await;
    for _ in 0..11 {
        post_on_day(&owner, 0, build_deposit(&dana, 999_999_999_999_999)).await;
        post_on_day(&owner, 0, build_withdrawal(&dana, 999_999_999_999_999)).await;
    }

    let summary = get_summary(&owner, (0, 0)).await;

    assert_eq!(
        summary["totals"][0]["deposits"]["amountMinor"],
        "10999999999999989"
    );
}

#[tokio::test]
async fn the_summary_covers_only_its_own_business() {
    let (app, owner, dana) = create_fixture().await;
    post_on_day(&owner, 0, build_deposit(&dana, 100)).await;

    let summary = get_summary(&app.create_owner().await, (0, 0)).await;

    for field in ["days", "totals", "staff", "positions"] {
        assert_eq!(summary[field], json!([]));
    }
}

#[tokio::test]
async fn positions_on_an_old_date_come_from_the_stored_history() {
    let (app, owner, dana) = create_fixture().await;
    post_on_day(&owner, 9, build_deposit(&dana, 1000)).await;
    refresh_position_histories(&app.pool).await.unwrap();
    post_on_day(&owner, 0, build_deposit(&dana, 20)).await;

    app.execute_sql("UPDATE position_changes SET net_minor = net_minor + 1")
        .await;

    assert_eq!(
        get_summary(&owner, (5, 5)).await["positions"][0]["netMinor"],
        "1001"
    );
}

#[tokio::test]
async fn positions_include_offline_work_that_arrived_after_the_history_was_stored() {
    let (app, owner, dana) = create_fixture().await;
    post_on_day(&owner, 9, build_deposit(&dana, 1000)).await;
    refresh_position_histories(&app.pool).await.unwrap();

    post_on_day(&owner, 5, build_deposit(&dana, 20)).await;

    assert_eq!(
        get_summary(&owner, (5, 5)).await["positions"][0]["netMinor"],
        "1020"
    );
}

#[tokio::test]
async fn two_instances_replace_the_history_of_the_day_before_once() {
    let (app, owner, dana) = create_fixture().await;
    post_on_day(&owner, 9, build_deposit(&dana, 1000)).await;
    let refresh = || refresh_position_histories(&app.pool);
    refresh().await.unwrap();
    post_on_day(&owner, 5, build_deposit(&dana, 20)).await;
    app.execute_sql("UPDATE position_histories SET last_date = last_date - 1")
        .await;

    tokio::try_join!(refresh(), refresh()).unwrap();

    assert_eq!(app.count_rows("position_changes").await, 2);
}
