use std::convert::Infallible;
use std::time::Duration;

use sqlx::postgres::{PgConnectOptions, PgListener, PgPoolOptions};
use sqlx::{Acquire, Connection};
use tokio::time::{sleep, timeout};

use super::{CHANNEL, EventType, Notification, Subscriptions};
use crate::database::{DatabaseStatus, run_with_timeout};

// A silent database is reported after one interval, one ping and one reconnect: 4 s at most.
const PING_INTERVAL: Duration = Duration::from_secs(1);
const PING_TIMEOUT: Duration = Duration::from_secs(1);
const RECONNECT_TIMEOUT: Duration = Duration::from_secs(2);
const RECONNECT_DELAY: Duration = Duration::from_millis(250);

/// Holds this instance's `LISTEN` connection, which also serves as the probe of the database.
pub struct EventListener {
    listener: PgListener,
    options: PgConnectOptions,
    subscriptions: Subscriptions,
    database_status: DatabaseStatus,
}

impl EventListener {
    pub async fn connect(
        options: PgConnectOptions,
        subscriptions: Subscriptions,
        database_status: DatabaseStatus,
    ) -> sqlx::Result<Self> {
        Ok(Self {
            listener: open_listener(&options).await?,
            options,
            subscriptions,
            database_status,
        })
    }

    pub async fn run(mut self) -> Infallible {
        loop {
            let error = self.forward_until_disconnected().await.err();
            tracing::warn!(
                error = error.map(tracing::field::display),
                "event listener disconnected"
            );
            self.database_status.record_disconnection();
            self.reconnect().await;
            tracing::info!("event listener reconnected");
            // PostgreSQL does not replay the notifications that were sent in between.
            for event_type in EventType::CHANGES {
                self.subscriptions.send_to_all(event_type);
            }
        }
    }

    async fn forward_until_disconnected(&mut self) -> sqlx::Result<()> {
        loop {
            let Ok(received) = timeout(PING_INTERVAL, self.listener.try_recv()).await else {
                let connection = self.listener.acquire().await?;
                run_with_timeout(PING_TIMEOUT, connection.ping()).await?;
                continue;
            };
            let Some(message) = received? else {
                return Ok(());
            };
            match serde_json::from_str(message.payload()) {
                Ok(Notification {
                    business_id,
                    event_type,
                }) => {
                    self.subscriptions.send_to_business(business_id, event_type);
                }
                Err(error) => tracing::warn!(%error, "cannot parse notification"),
            }
        }
    }

    async fn reconnect(&mut self) {
        loop {
            let result = run_with_timeout(RECONNECT_TIMEOUT, open_listener(&self.options)).await;
            self.database_status.set_reachable(result.is_ok());
            if let Ok(listener) = result {
                self.listener = listener;
                return;
            }
            sleep(RECONNECT_DELAY).await;
        }
    }
}

async fn open_listener(options: &PgConnectOptions) -> sqlx::Result<PgListener> {
    // A pool of its own, so that a busy request pool is not mistaken for an outage.
    let pool = PgPoolOptions::new()
        .max_connections(1)
        .max_lifetime(None)
        .idle_timeout(None)
        .connect_lazy_with(options.clone());
    let mut listener = PgListener::connect_with(&pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    Ok(listener)
}
