//! Users and their passwords.

mod model;
mod queries;
pub(super) mod routes;

use sqlx::PgPool;

use super::PasswordHasher;
use super::rate_limit::{Attempt, AttemptKind};
use crate::domain::password::Password;
use crate::error::{ApiResult, ErrorCode};
use crate::http::ClientAddress;

pub use model::User;

/// Answers alike, and takes as long, for an unknown `email` as for a wrong `password`.
pub async fn verify_credentials(
    pool: &PgPool,
    hasher: &PasswordHasher,
    client_address: ClientAddress,
    email: &str,
    password: Password,
) -> ApiResult<User> {
    let attempt = Attempt {
        kind: AttemptKind::WrongPassword,
        email: Some(email),
        client_address,
    };
    // Held until the failure is counted, so that parallel guesses cannot all pass the check first.
    let permit = hasher.acquire_permit().await?;
    attempt.check_limits(pool).await?;

    let user = queries::find_user(pool, email).await?;
    let stored_hash = user.as_ref().map(|user| user.password_hash.as_str());
    let is_correct = permit.verify_password(password, stored_hash).await?;
    if let Some(user) = user
        && is_correct
    {
        return Ok(user);
    }
    attempt.count_against_limits(pool).await?;
    Err(ErrorCode::InvalidCredentials.into())
}
