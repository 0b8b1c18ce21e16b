use std::collections::HashSet;
use std::sync::Arc;
use std::time::Duration;

use parking_lot::Mutex;
use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor, PgPool};
use tokio::sync::Notify;
use tokio_util::sync::CancellationToken;

use super::{CHANNEL, EventType, Notification};
use crate::database::run_with_timeout;
use crate::domain::ids::BusinessId;

/// `NOTIFY` takes a cluster-wide lock at commit, so one per write would serialize all businesses.
const BATCH_INTERVAL: Duration = Duration::from_millis(50);
const SEND_TIMEOUT: Duration = Duration::from_secs(5);

#[derive(Default)]
pub struct EventPublisher {
    pending: Mutex<HashSet<Notification>>,
    has_pending: Notify,
}

impl EventPublisher {
    /// Call after commit: a client that receives the event fetches the change at once.
    pub fn publish(&self, business_id: BusinessId, event_type: EventType) {
        self.pending.lock().insert(Notification {
            business_id,
            event_type,
        });
        self.has_pending.notify_one();
    }

    /// Sends batches until `stop` is cancelled and nothing is pending. A failed batch is retried.
    pub async fn run(self: Arc<Self>, pool: PgPool, stop: CancellationToken) {
        loop {
            tokio::select! {
                biased;
                () = self.has_pending.notified() => {}
                () = stop.cancelled() => return,
            }
            let batch: Vec<_> = self.pending.lock().drain().collect();
            if let Err(error) = run_with_timeout(SEND_TIMEOUT, send_batch(&pool, &batch)).await {
                tracing::warn!(%error, "cannot publish events");
                self.pending.lock().extend(batch);
                self.has_pending.notify_one();
            }
            tokio::time::sleep(BATCH_INTERVAL).await;
        }
    }
}

/// For commands, which exit before an `EventPublisher` would send.
pub async fn notify_every_business(
    connection: &mut PgConnection,
    event_type: EventType,
) -> sqlx::Result<()> {
    let batch = sqlx::query!("SELECT id FROM businesses")
        .map(|row| Notification {
            business_id: row.id.into(),
            event_type,
        })
        .fetch_all(&mut *connection)
        .await?;
    send_batch(connection, &batch).await
}

async fn send_batch(executor: impl PgExecutor<'_>, batch: &[Notification]) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT pg_notify($1, payload) FROM jsonb_array_elements_text($2) AS payload",
        CHANNEL,
        Json(batch) as _
    )
    .execute(executor)
    .await?;
    Ok(())
}
