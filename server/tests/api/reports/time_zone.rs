use mizan_server::ledger::{
    Draft, NegativeBalance, NewTransaction, Origin, read_state, store_draft,
};

use super::*;
use crate::ledger::build_deposit;

/// Records a deposit as a server whose clock reads `time` would. The API cannot: it replaces an
/// `occurredAt` that is over 30 days old.
async fn store_deposit(app: &TestApp, author: &ApiClient, body: Value, time: &str) {
    let request: NewTransaction = serde_json::from_value(body).unwrap();
    let origin = Origin {
        created_by: author.staff_id.into(),
        approved_by: None,
        is_opening_balance: false,
    };
    let mut connection = app.pool.acquire().await.unwrap();
    let state = read_state(
        &mut connection,
        author.business_id.into(),
        &[request.account_id],
        None,
    )
    .await;
    let mut draft = Draft::new(state.unwrap(), time.parse().unwrap());
    draft.add_transaction(&request, &origin).unwrap();
    let result = store_draft(&mut connection, &draft, NegativeBalance::Refused).await;
    result.unwrap().unwrap();
}

#[tokio::test]
async fn a_day_runs_from_midnight_to_midnight_in_the_time_zone_of_the_business() {
    let (app, owner, dana) = create_fixture().await;
    owner
        .patch("/business", json!({"timeZone": "Asia/Jerusalem"}))
        .await
        .expect_status(200);
    // Jerusalem is three hours ahead of UTC in summer.
    for (amount_minor, time) in [
        (1, "2026-06-30T20:59:59.5Z"),
        (20, "2026-06-30T21:30:00Z"),
        (300, "2026-07-01T20:59:59.5Z"),
        (4000, "2026-07-01T21:00:00Z"),
    ] {
        store_deposit(&app, &owner, build_deposit(&dana, amount_minor), time).await;
    }

    let path = format!("/reports?accountId={dana}&startDate=2026-07-01&endDate=2026-07-01");
    let statement = owner.get(&format!("{path}&type=statement")).await.body;
    let summary = owner.get(&format!("{path}&type=daily_summary")).await.body;

    let balances = select_fields(&statement["currencies"], &["openingMinor", "closingMinor"]);
    assert_eq!(balances, json!([["1", "321"]]));
    assert_eq!(summary["totals"][0]["deposits"]["amountMinor"], "320");
}
