//! Account statements and the daily summary. They hold every figure, so a client only formats them.

mod currency_order;
mod minor_sum;
mod period;
mod routes;
mod statement;
mod summary;

pub use minor_sum::MinorSum;
pub use routes::configure_routes;
