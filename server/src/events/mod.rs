//! Change notifications. They travel through PostgreSQL's `NOTIFY`, so every instance sees them.

mod listener;
mod publisher;
mod subscriptions;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::domain::ids::BusinessId;

pub use listener::EventListener;
pub use publisher::{EventPublisher, notify_every_business};
pub use subscriptions::Subscriptions;

const CHANNEL: &str = "mizan_events";

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum EventType {
    Heartbeat,
    Accounts,
    Transactions,
    Business,
    /// A staff member or a session changed. Open sockets check their own session again.
    Staff,
    Rates,
    PairRates,
    ApprovalRequests,
}

impl EventType {
    const CHANGES: [Self; 7] = [
        Self::Staff,
        Self::Accounts,
        Self::Transactions,
        Self::Business,
        Self::Rates,
        Self::PairRates,
        Self::ApprovalRequests,
    ];
}

/// The payload of one `NOTIFY`.
#[derive(Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
struct Notification {
    business_id: BusinessId,
    event_type: EventType,
}
