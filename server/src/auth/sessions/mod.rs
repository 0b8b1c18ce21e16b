//! Signed-in phones and their refresh tokens.
//!
//! Using a token of generation N issues one of generation N + 1. A token stays valid until a later
//! generation is used, so a lost or late response signs nobody out. After that, its reuse shows
//! that two clients hold the session, which is then revoked.

mod model;
pub mod queries;
pub(super) mod routes;

use sqlx::PgConnection;

use super::users::User;
use super::{AccessTokenKeys, Secret};
use crate::domain::ids::{SessionId, UserId};
use crate::error::{ApiResult, ErrorCode};

pub(super) use model::{DeviceName, TokenPair};

pub(super) const MAX_IDLE_DAYS: i32 = 30;

pub(super) async fn start_session(
    connection: &mut PgConnection,
    keys: &AccessTokenKeys,
    user: &User,
    device_name: Option<&DeviceName>,
) -> ApiResult<TokenPair> {
    let device_name = device_name.and_then(DeviceName::as_non_empty);
    let session_id = queries::insert_session(connection, user, device_name)
        .await?
        .ok_or(ErrorCode::InvalidCredentials)?;
    issue_tokens(connection, keys, user.id, session_id, 0).await
}

async fn issue_tokens(
    connection: &mut PgConnection,
    keys: &AccessTokenKeys,
    user_id: UserId,
    session_id: SessionId,
    generation: i32,
) -> ApiResult<TokenPair> {
    let refresh_token = Secret::generate();
    queries::insert_refresh_token(connection, &refresh_token, session_id, generation).await?;
    Ok(TokenPair {
        access_token: keys.sign_token(user_id, session_id)?,
        refresh_token,
    })
}
