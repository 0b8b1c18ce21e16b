//! The XLSX files that the server writes: balances, transactions and the import template.

mod balances;
mod download;
mod labels;
mod queries;
mod routes;
mod table;
mod transactions;
mod writer;

pub use routes::configure_routes;
