//! Customers' accounts and the change feed from which phones replicate them.

mod model;
mod queries;
mod routes;

pub use routes::configure_routes;
