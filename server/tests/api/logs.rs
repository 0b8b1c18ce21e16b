use serde_json::{Value, json};

use crate::faults::ProcessFixture;
use crate::ledger::{build_deposit, build_withdrawal, merge_json};
use crate::support::*;

const AMOUNT_MINOR: i64 = 918_273_645;
const MEMO: &str = "Rent for the warehouse";

/// Makes PostgreSQL fail with a message that quotes the memo and the amount.
const BREAK_TRANSACTIONS: &str =
    "ALTER TABLE transactions ADD CHECK ((memo || amount_minor)::integer > 0) NOT VALID";

#[tokio::test]
async fn logs_are_json_without_names_amounts_memos_tokens_or_queries() {
    let mut app = TestApp::create_without_server().await;
    app.set_variable("RUST_LOG", "debug");
    app.smtp.set_mode(SmtpMode::Rejecting);
    let ProcessFixture {
        app,
        server,
        owner,
        account_id,
    } = &ProcessFixture::create_from(app).await;
    let build_body = || {
        merge_json(
            build_deposit(account_id, AMOUNT_MINOR),
            json!({"memo": MEMO}),
        )
    };
    let code = app.invite_owner("dana@example.com").await;

    owner
        .post("/transactions", build_withdrawal(account_id, AMOUNT_MINOR))
        .await
        .expect_status(409);
    owner
        .post("/transactions", build_body())
        .await
        .expect_status(201);
    owner
        .post("/transactions", json!({"amountMinor": MEMO}))
        .await
        .expect_status(400);
    owner
        .get("/transactions?search=Harbor")
        .await
        .expect_status(200);
    owner.get("/Harbor?search=Harbor").await.expect_status(404);
    owner
        .get(&format!("/invite?code={code}"))
        .await
        .expect_status(200);
    owner.request_refresh().await.expect_status(200);
    app.connect_events(owner).await;
    app.execute_sql(BREAK_TRANSACTIONS).await;
    owner
        .post("/transactions", build_body())
        .await
        .assert_error(500, "internal_error");
    server.wait_for_log("cannot send mail").await;

    let log = server.read_log();
    let secrets = [
        PASSWORD,
        JWT_SECRET,
        &owner.access_token,
        &owner.refresh_token,
        &code,
    ];
    let user_data = [
        "Harbor",
        "Haddad",
        "@example.com",
        MEMO,
        &AMOUNT_MINOR.to_string(),
        "search=",
    ];
    // The server may be in the middle of writing the last line.
    for line in log.lines().rev().skip(1) {
        assert!(serde_json::from_str::<Value>(line).is_ok(), "{line}");
        assert!(
            !secrets
                .iter()
                .chain(&user_data)
                .any(|value| line.contains(value)),
            "{line}"
        );
    }
    assert!(log.contains(r#""route":"/transactions","status":500"#));
}
