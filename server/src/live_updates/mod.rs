//! `GET /events`: tells the phones of a business what changed, over a WebSocket.

mod model;
mod routes;

pub use model::{ServerEvent, SubscribeMessage};
pub use routes::configure_public_routes;
