//! Staff members: invitations, status and permissions.

mod model;
pub mod queries;
mod routes;

pub use model::StaffMember;
pub use routes::configure_routes;
