use std::sync::Arc;
use std::time::{Duration, Instant};

use parking_lot::Mutex;
use tokio::sync::watch;

/// Whether the database accepts connections, as last observed by the event listener.
#[derive(Clone)]
pub struct DatabaseStatus {
    is_reachable: watch::Sender<bool>,
    disconnected_at: Arc<Mutex<Option<Instant>>>,
}

impl Default for DatabaseStatus {
    fn default() -> Self {
        Self {
            is_reachable: watch::Sender::new(true),
            disconnected_at: Arc::default(),
        }
    }
}

impl DatabaseStatus {
    pub fn record_disconnection(&self) {
        *self.disconnected_at.lock() = Some(Instant::now());
    }

    pub(super) fn has_disconnected_within(&self, period: Duration) -> bool {
        self.disconnected_at
            .lock()
            .is_some_and(|instant| instant.elapsed() < period)
    }

    pub fn set_reachable(&self, is_reachable: bool) {
        self.is_reachable.send_replace(is_reachable);
    }

    pub async fn wait_until_unreachable(&self) {
        let mut receiver = self.is_reachable.subscribe();
        // `self` holds a sender, so the channel cannot close.
        let _ = receiver.wait_for(|is_reachable| !is_reachable).await;
    }
}
