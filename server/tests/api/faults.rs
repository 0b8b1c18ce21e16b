//! Crashes and outages, on real server processes.

mod crash;
mod database_outage;
mod dependency_outage;
mod two_instances;

use serde_json::Value;
use sqlx::PgTransaction;

use crate::ledger::{build_deposit, create_account, post_transaction};
use crate::support::*;

/// A server process, and a business with one customer.
pub struct ProcessFixture {
    pub server: ServerProcess,
    pub app: TestApp,
    pub owner: ApiClient,
    pub account_id: String,
}

impl ProcessFixture {
    pub async fn create() -> Self {
        Self::create_from(TestApp::create_without_server().await).await
    }

    pub async fn create_from(mut app: TestApp) -> Self {
        let server = app.spawn_process().await;
        let owner = app.create_owner().await;
        let account_id = create_account(&owner, "Harbor Trading").await;
        Self {
            server,
            app,
            owner,
            account_id,
        }
    }

    pub async fn post_deposit(&self) -> Value {
        post_transaction(&self.owner, build_deposit(&self.account_id, 100)).await
    }

    pub async fn assert_ledger_is_consistent(&self) {
        let output = run_command(&self.app, &["verify-ledger"]).await;
        assert!(output.is_success, "{}{}", output.stdout, output.stderr);
    }

    /// Blocks every write until the returned database transaction ends.
    async fn lock_ledger(&self) -> PgTransaction<'static> {
        let mut lock = self.app.pool.begin().await.unwrap();
        sqlx::query("SELECT FROM ledger_counters FOR UPDATE")
            .execute(&mut *lock)
            .await
            .unwrap();
        lock
    }

    async fn wait_for_blocked_writes(&self, write_count: i64) {
        let blocked =
            "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
        wait_until("blocked writes", async || {
            self.app.count_rows(blocked).await >= write_count
        })
        .await;
    }
}

#[tokio::test]
async fn verify_ledger_fails_and_names_an_altered_balance() {
    let fixture = ProcessFixture::create().await;
    fixture.post_deposit().await;
    fixture
        .app
        .execute_sql("UPDATE balances SET amount_minor = amount_minor + 1")
        .await;

    let output = run_command(&fixture.app, &["verify-ledger"]).await;

    assert!(!output.is_success);
    assert!(
        output.stdout.contains(&fixture.account_id),
        "{}",
        output.stdout
    );
}
