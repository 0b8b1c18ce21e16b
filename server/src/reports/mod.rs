//! Account statements and the daily summary. They hold every figure, so a client only formats them.

mod currency_order;
mod minor_sum;
mod period;
mod positions;
mod routes;
mod statement;
mod summary;

pub use minor_sum::MinorSum;
pub use positions::{refresh_position_histories, run_position_history_task};
pub use routes::configure_routes;
