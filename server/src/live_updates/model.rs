use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::events::EventType;

/// The client's first message on `GET /events`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SubscribeMessage {
    pub access_token: String,
}

/// A message from the server on `GET /events`.
#[derive(Serialize, ToSchema)]
pub struct ServerEvent {
    #[serde(rename = "type")]
    pub event_type: EventType,
}
