//! Photos of receipts and documents, attached to transactions.

mod attach;
mod jpeg;
mod model;
mod queries;
mod routes;
mod storage;

pub use routes::configure_routes;
