//! Users, sessions, one-time codes and the request extractors.

mod access_token;
mod cleanup;
mod extractors;
mod middleware;
pub mod one_time_codes;
mod password_hasher;
pub mod rate_limit;
mod secret;
pub mod sessions;
mod users;

use utoipa_actix_web::service_config::ServiceConfig;

pub use access_token::AccessTokenKeys;
pub use cleanup::run_scheduled_cleanup;
pub use extractors::{Member, Owner, SignedInUser, VoidingMember};
pub use middleware::{authenticate_request, authenticate_session};
pub use password_hasher::PasswordHasher;
pub use secret::Secret;

pub fn configure_public_routes(config: &mut ServiceConfig) {
    config
        .service(sessions::routes::log_in)
        .service(sessions::routes::refresh_session)
        .service(sessions::routes::log_out)
        .service(users::routes::accept_invite)
        .service(users::routes::request_password_reset)
        .service(users::routes::reset_password);
}

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(sessions::routes::list_sessions)
        .service(sessions::routes::revoke_session)
        .service(users::routes::change_password);
}
