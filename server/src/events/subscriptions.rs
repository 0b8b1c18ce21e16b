use std::collections::HashMap;
use std::sync::Arc;

use parking_lot::Mutex;
use tokio::sync::broadcast::{Receiver, Sender};

use super::EventType;
use crate::domain::ids::BusinessId;

const CHANNEL_CAPACITY: usize = 64;

/// The open sockets of this instance, by business.
#[derive(Clone, Default)]
pub struct Subscriptions {
    senders: Arc<Mutex<HashMap<BusinessId, Sender<EventType>>>>,
}

impl Subscriptions {
    pub fn subscribe(&self, business_id: BusinessId) -> Receiver<EventType> {
        self.senders
            .lock()
            .entry(business_id)
            .or_insert_with(|| Sender::new(CHANNEL_CAPACITY))
            .subscribe()
    }

    pub(super) fn send_to_business(&self, business_id: BusinessId, event_type: EventType) {
        let mut senders = self.senders.lock();
        // Sending fails once the last receiver is gone.
        if let Some(sender) = senders.get(&business_id)
            && sender.send(event_type).is_err()
        {
            senders.remove(&business_id);
        }
    }

    pub(super) fn send_to_all(&self, event_type: EventType) {
        self.senders
            .lock()
            .retain(|_, sender| sender.send(event_type).is_ok());
    }
}
