//! HTTP plumbing that every feature shares.

mod client_address;
pub mod compression;
mod extract;
pub mod middleware;
mod page;
pub mod route_table;

pub use client_address::ClientAddress;
pub use extract::{Json, Path, Query, deserialize_present};
pub use page::{Page, PageLimit, PageQuery};
