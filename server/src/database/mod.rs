//! The connection pool, migrations and the database's reachability.

mod status;

use std::io;
use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{ConnectOptions, Connection, PgConnection, PgPool, PgTransaction};

pub use status::DatabaseStatus;

const BACKGROUND_POOL_SIZE: u32 = 3;
const STARTUP_CONNECT_TIMEOUT: Duration = Duration::from_secs(10);
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(4);
const PING_TIMEOUT: Duration = Duration::from_secs(1);
/// A connection that was used more recently than this skips the ping and its round trip.
const MAX_UNTESTED_IDLE_TIME: Duration = Duration::from_millis(250);

/// Returns a small pool, for a command or for the server's background tasks.
pub async fn connect_pool(
    options: PgConnectOptions,
    status: DatabaseStatus,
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
        .max_connections(BACKGROUND_POOL_SIZE)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            let may_be_closed = metadata.idle_for > MAX_UNTESTED_IDLE_TIME;
            Box::pin(test_connection(connection, may_be_closed))
        })
        .after_release(move |connection, metadata| {
            // The pool's own ping has no timeout, so a silent connection would never free its slot.
            let may_be_silent = status.has_disconnected_within(metadata.age);
            Box::pin(test_connection(connection, may_be_silent))
        })
        .connect_lazy_with(options))
}

/// Returns a pool with the settings of `pool` and connections of its own.
pub fn copy_pool(pool: &PgPool, max_connections: u32) -> PgPool {
    let options = pool.options().clone().max_connections(max_connections);
    options.connect_lazy_with(PgConnectOptions::clone(&pool.connect_options()))
}

/// An error makes the pool discard `connection`.
async fn test_connection(connection: &mut PgConnection, needs_ping: bool) -> sqlx::Result<bool> {
    if needs_ping {
        run_with_timeout(PING_TIMEOUT, connection.ping()).await?;
    }
    Ok(true)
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
