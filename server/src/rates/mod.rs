//! Rate snapshots, which total balances in the main currency, and the buy and sell rates that
//! prefill an exchange.

mod model;
mod queries;
mod routes;
mod validation;

pub use routes::configure_routes;
