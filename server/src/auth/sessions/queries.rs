use sqlx::PgConnection;
use uuid::Uuid;

use super::MAX_IDLE_DAYS;
use super::model::{Session, StoredRefreshToken};
use crate::auth::users::User;
use crate::auth::{Member, Secret};
use crate::domain::ids::{BusinessId, SessionId, UserId};

/// Returns `None` if the password changed since `user` was read. `FOR SHARE` makes a concurrent
/// password reset either wait and revoke this session, or win and prevent it.
pub(super) async fn insert_session(
    connection: &mut PgConnection,
    user: &User,
    device_name: Option<&str>,
) -> sqlx::Result<Option<SessionId>> {
    sqlx::query_scalar!(
        r#"INSERT INTO sessions (id, user_id, device_name, expires_at)
           SELECT $1, id, $4, now() + make_interval(days => $5)
           FROM users WHERE id = $2 AND password_hash = $3 FOR SHARE
           RETURNING id AS "id: SessionId""#,
        Uuid::now_v7(),
        user.id.0,
        user.password_hash,
        device_name,
        MAX_IDLE_DAYS
    )
    .fetch_optional(connection)
    .await
}

pub(super) async fn insert_refresh_token(
    connection: &mut PgConnection,
    token: &Secret,
    session_id: SessionId,
    generation: i32,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO refresh_tokens (token_hash, session_id, generation) VALUES ($1, $2, $3)",
        token.to_hash(),
        session_id.0,
        generation
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(super) async fn lock_session_by_token(
    connection: &mut PgConnection,
    token: &Secret,
) -> sqlx::Result<Option<StoredRefreshToken>> {
    sqlx::query_as!(
        StoredRefreshToken,
        r#"SELECT t.session_id, s.user_id, t.generation,
                  t.generation < s.used_generation AS "is_superseded!",
                  m.status IS NOT DISTINCT FROM 'disabled' AS "is_staff_disabled!"
           FROM refresh_tokens t
           JOIN sessions s ON s.id = t.session_id
           LEFT JOIN staff_members m ON m.user_id = s.user_id
           WHERE t.token_hash = $1 AND s.expires_at > now()
           FOR UPDATE OF s"#,
        token.to_hash()
    )
    .fetch_optional(connection)
    .await
}

pub(super) async fn extend_session(
    connection: &mut PgConnection,
    token: &StoredRefreshToken,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sessions
         SET used_generation = $2, last_used_at = now(),
             expires_at = now() + make_interval(days => $3)
         WHERE id = $1",
        token.session_id.0,
        token.generation,
        MAX_IDLE_DAYS
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Newest first: session ids are ordered by time.
pub(super) async fn list_sessions(
    connection: &mut PgConnection,
    reader: &Member,
    cursor: Option<Uuid>,
    limit: i64,
) -> sqlx::Result<Vec<Session>> {
    sqlx::query_as!(
        Session,
        r#"SELECT s.id, m.id AS staff_id, m.display_name, s.device_name, s.created_at,
                  s.last_used_at, s.id = $2 AS "is_current!"
           FROM staff_members m
           JOIN sessions s ON s.user_id = m.user_id
           WHERE m.business_id = $1 AND m.status = 'active' AND s.expires_at > now()
             AND ($3::uuid IS NULL OR s.id < $3)
           ORDER BY s.id DESC
           LIMIT $4"#,
        reader.business_id.0,
        reader.session_id.0,
        cursor,
        limit
    )
    .fetch_all(connection)
    .await
}

/// Returns whether the business had such a session.
pub(super) async fn delete_session(
    connection: &mut PgConnection,
    business_id: BusinessId,
    session_id: SessionId,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "DELETE FROM sessions s USING staff_members m
         WHERE s.id = $2 AND m.user_id = s.user_id AND m.business_id = $1",
        business_id.0,
        session_id.0
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// Returns the business of the deleted session's user, if there is one.
pub(super) async fn delete_session_by_token(
    connection: &mut PgConnection,
    token: &Secret,
) -> sqlx::Result<Option<BusinessId>> {
    sqlx::query_scalar!(
        r#"WITH deleted AS (
               DELETE FROM sessions s USING refresh_tokens t
               WHERE t.token_hash = $1 AND s.id = t.session_id
               RETURNING s.user_id
           )
           SELECT business_id AS "business_id: BusinessId"
           FROM staff_members JOIN deleted USING (user_id)"#,
        token.to_hash()
    )
    .fetch_optional(connection)
    .await
}

pub(in crate::auth) async fn delete_user_sessions(
    connection: &mut PgConnection,
    user_id: UserId,
    excluded_session_id: Option<SessionId>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2",
        user_id.0,
        excluded_session_id.map(|id| id.0)
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_all_sessions(connection: &mut PgConnection) -> sqlx::Result<u64> {
    let result = sqlx::query!("DELETE FROM sessions")
        .execute(connection)
        .await?;
    Ok(result.rows_affected())
}
