//! Imports customers and their opening balances from a spreadsheet.

mod model;
mod parser;
mod plan;
mod problem;
mod queries;
mod routes;

pub use routes::configure_routes;
