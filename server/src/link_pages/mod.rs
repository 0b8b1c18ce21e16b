//! The pages that mailed links open. They hand the code to the app and never consume it, because
//! mail scanners also follow links.

mod routes;
mod translations;

pub use routes::configure_public_routes;
