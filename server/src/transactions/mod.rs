//! The routes that record, void, correct, list and search transactions.

mod list;
mod model;
mod routes;
mod scope;
mod search;

pub use list::list_transactions;
pub use model::{TransactionCursor, TransactionFilter};
pub use routes::configure_routes;
