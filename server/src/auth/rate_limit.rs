//! Limits on guessing. Successful sign-ins are not counted, so many tellers can share an address.

use sqlx::{PgConnection, PgExecutor};

use crate::error::{ApiResult, ErrorCode};
use crate::http::ClientAddress;

const WINDOW_MINUTES: i32 = 15;
const MAX_ATTEMPTS_PER_ADDRESS: i64 = 100;

#[derive(Clone, Copy, sqlx::Type)]
#[sqlx(type_name = "attempt_kind", rename_all = "snake_case")]
pub enum AttemptKind {
    WrongPassword,
    WrongCode,
    ResetRequest,
}

impl AttemptKind {
    fn max_per_email_and_address(self) -> i64 {
        match self {
            Self::WrongPassword | Self::WrongCode => 10,
            Self::ResetRequest => 5,
        }
    }

    /// Higher than the limit for one address, so that one client cannot lock another user out.
    fn max_per_email(self) -> i64 {
        3 * self.max_per_email_and_address()
    }
}

pub(super) struct Attempt<'a> {
    pub kind: AttemptKind,
    pub email: Option<&'a str>,
    pub client_address: ClientAddress,
}

impl Attempt<'_> {
    pub async fn check_limits(&self, executor: impl PgExecutor<'_>) -> ApiResult<()> {
        let counts = sqlx::query!(
            r#"SELECT count(*) FILTER (WHERE email = $2) AS "by_email!",
                      count(*) FILTER (WHERE client_address = $3) AS "by_address!",
                      count(*) FILTER (WHERE email = $2 AND client_address = $3) AS "by_both!"
               FROM limited_attempts
               WHERE kind = $1 AND (email = $2 OR client_address = $3) AND expires_at > now()"#,
            self.kind as _,
            self.email,
            self.client_address.to_string()
        )
        .fetch_one(executor)
        .await?;

        if counts.by_both >= self.kind.max_per_email_and_address()
            || counts.by_email >= self.kind.max_per_email()
            || counts.by_address >= MAX_ATTEMPTS_PER_ADDRESS
        {
            return Err(ErrorCode::RateLimited.into());
        }
        Ok(())
    }

    pub async fn count_against_limits(&self, executor: impl PgExecutor<'_>) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO limited_attempts (kind, email, client_address, expires_at)
             VALUES ($1, $2, $3, now() + make_interval(mins => $4))",
            self.kind as _,
            self.email,
            self.client_address.to_string(),
            WINDOW_MINUTES
        )
        .execute(executor)
        .await?;
        Ok(())
    }
}

/// Blocks other callers with the same `email` until the database transaction ends, so that parallel
/// attempts cannot all pass the check before one of them is counted.
pub(super) async fn lock_attempts(connection: &mut PgConnection, email: &str) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT pg_advisory_xact_lock(hashtextextended($1, 0))",
        email
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(super) async fn clear_attempts(connection: &mut PgConnection, email: &str) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM limited_attempts WHERE email = $1", email)
        .execute(connection)
        .await?;
    Ok(())
}
