//! Business setup and settings, the currency table, and the signed-in user's profile.

mod model;
pub mod queries;
mod routes;
mod settings;

pub use model::{Business, Currency};
pub use routes::configure_routes;
