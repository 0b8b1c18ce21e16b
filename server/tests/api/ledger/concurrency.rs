use futures_util::future::join_all;

use super::*;

fn count_status(responses: &[ApiResponse], status: u16) -> usize {
    responses
        .iter()
        .filter(|response| response.status == status)
        .count()
}

#[tokio::test]
async fn ten_of_twenty_simultaneous_staff_withdrawals_succeed() {
    let ledger = LedgerFixture::create().await;
    let staff = ledger.create_staff().await;
    ledger.post_deposit(10_000).await;

    let requests =
        (0..20).map(|_| staff.post("/transactions", build_withdrawal(&ledger.account_id, 1_000)));
    let responses = join_all(requests).await;

    assert_eq!(count_status(&responses, 201), 10);
    assert_eq!(count_status(&responses, 409), 10);
    assert_eq!(ledger.get_usd_balance().await, 0);
}

#[tokio::test]
async fn simultaneous_repeats_of_a_client_id_apply_once() {
    let ledger = LedgerFixture::create().await;
    let deposit = build_deposit(&ledger.account_id, 500);

    let responses =
        join_all((0..20).map(|_| ledger.owner.post("/transactions", deposit.clone()))).await;

    assert_eq!(count_status(&responses, 201), 1);
    assert_eq!(count_status(&responses, 200), 19);
    for response in &responses {
        assert_eq!(response.body, responses[0].body);
    }
    assert_eq!(ledger.get_usd_balance().await, 500);
}

#[tokio::test]
async fn simultaneous_opposite_transfers_get_gapless_numbers() {
    let ledger = LedgerFixture::create().await;
    let account_ids = [
        &ledger.account_id,
        &create_account(&ledger.owner, "Dana Levi").await,
    ];

    let transfers = (0..40).map(|index| {
        let transfer = build_transfer(account_ids[index % 2], account_ids[1 - index % 2], 100);
        post_transaction(&ledger.owner, confirm_negative_balance(transfer))
    });
    join_all(transfers).await;

    let expected_numbers: Vec<i64> = (1..=40).rev().collect();
    assert_eq!(
        list_sequence_numbers(&ledger.owner, "").await,
        expected_numbers
    );
    assert_eq!(ledger.verify_ledger().await, [""; 0]);
}

#[tokio::test]
async fn simultaneous_voids_reverse_once() {
    let ledger = LedgerFixture::create().await;
    ledger.post_deposit(10_000).await;
    let deposit = ledger.post_deposit(300).await;

    let responses = join_all((0..8).map(|_| send_void(&ledger.owner, &deposit))).await;

    assert_eq!(count_status(&responses, 200), 8);
    assert_eq!(ledger.get_usd_balance().await, 10_000);
}

#[tokio::test]
async fn one_of_several_simultaneous_corrections_succeeds() {
    let ledger = LedgerFixture::create().await;
    let original = ledger.post_deposit(300).await;

    let corrections = (0..8).map(|_| {
        send_correction(
            &ledger.owner,
            &original,
            build_deposit(&ledger.account_id, 200),
        )
    });
    let responses = join_all(corrections).await;

    assert_eq!(count_status(&responses, 201), 1);
    assert_eq!(count_status(&responses, 409), 7);
    assert_eq!(ledger.get_usd_balance().await, 200);
}

#[tokio::test]
async fn deposit_that_races_a_deletion_is_either_refused_or_kept() {
    let ledger = LedgerFixture::create().await;
    for _ in 0..10 {
        let account_id = create_account(&ledger.owner, "Dana Levi").await;
        let path = format!("/accounts/{account_id}");

        let (deposit, deletion) = tokio::join!(
            ledger
                .owner
                .post("/transactions", build_deposit(&account_id, 100)),
            ledger.owner.delete(&path),
        );

        let is_deleted = deletion.expect_status(200)["deleted"] == true;
        assert_eq!(deposit.status, if is_deleted { 404 } else { 201 });
    }
}

#[tokio::test]
async fn deposit_and_deactivation_of_its_currency_never_both_succeed() {
    let app = TestApp::spawn().await;
    for _ in 0..5 {
        let owner = app.create_owner().await;
        let deposit = build_deposit(&create_account(&owner, "Dana Levi").await, 100);

        let (deposit, deactivation) = tokio::join!(
            owner.post(
                "/transactions",
                merge_json(deposit, json!({"currency": "EUR"}))
            ),
            owner.patch("/business", json!({"currencies": ["USD"]})),
        );

        let statuses = (deposit.status, deactivation.status);
        assert!(matches!(statuses, (201, 409) | (422, 200)), "{statuses:?}");
    }
}
