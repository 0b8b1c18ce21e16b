//! Requests from staff to the owner to record a transaction that takes a balance below zero.

mod model;
mod queries;
mod routes;

pub use routes::configure_routes;
