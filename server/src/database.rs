//! The connection pool, migrations and the database's reachability.

use std::io;
use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{ConnectOptions, Connection, PgPool, PgTransaction};
use tokio::sync::watch;

const STARTUP_CONNECT_TIMEOUT: Duration = Duration::from_secs(10);
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(4);
const PING_TIMEOUT: Duration = Duration::from_secs(1);
/// A connection that was used more recently than this skips the ping and its round trip.
const MAX_UNTESTED_IDLE_TIME: Duration = Duration::from_millis(250);

pub async fn connect_pool(
    options: PgConnectOptions,
    max_connections: u32,
) -> anyhow::Result<PgPool> {
    let options = options.options([
        // Releases the locks of an instance that lost its network in the middle of a write.
        ("idle_in_transaction_session_timeout", "60s"),
        // Compiling a query takes longer than running any of ours.
        ("jit", "off"),
    ]);

    // The pool retries and then reports only a timeout; a direct connection reports the cause.
    let connection = run_with_timeout(STARTUP_CONNECT_TIMEOUT, options.connect())
        .await
        .map_err(|error| anyhow::anyhow!("cannot connect to DATABASE_URL: {error}"))?;
    connection.close().await?;

    Ok(PgPoolOptions::new()
        .max_connections(max_connections)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > MAX_UNTESTED_IDLE_TIME {
                    run_with_timeout(PING_TIMEOUT, connection.ping()).await?;
                }
                Ok(true)
            })
        })
        .connect_lazy_with(options))
}

pub async fn apply_migrations(pool: &PgPool) -> anyhow::Result<()> {
    sqlx::migrate!()
        .run(pool)
        .await
        .context("cannot apply migrations")
}

/// Begins a read-only transaction in which every query sees the same committed state.
pub async fn begin_snapshot(pool: &PgPool) -> sqlx::Result<PgTransaction<'static>> {
    pool.begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ, READ ONLY")
        .await
}

/// Turns a database that does not answer within `timeout` into an I/O error.
pub async fn run_with_timeout<T>(
    timeout: Duration,
    operation: impl Future<Output = sqlx::Result<T>>,
) -> sqlx::Result<T> {
    tokio::time::timeout(timeout, operation)
        .await
        .map_err(io::Error::from)?
}

/// Whether the database accepts connections, as last observed by the event listener.
#[derive(Clone)]
pub struct DatabaseStatus {
    is_reachable: watch::Sender<bool>,
}

impl Default for DatabaseStatus {
    fn default() -> Self {
        Self {
            is_reachable: watch::Sender::new(true),
        }
    }
}

impl DatabaseStatus {
    pub fn set_reachable(&self, is_reachable: bool) {
        self.is_reachable.send_replace(is_reachable);
    }

    pub async fn wait_until_unreachable(&self) {
        let mut receiver = self.is_reachable.subscribe();
        // `self` holds a sender, so the channel cannot close.
        let _ = receiver.wait_for(|is_reachable| !is_reachable).await;
    }
}
