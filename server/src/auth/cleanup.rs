use std::convert::Infallible;
use std::time::Duration;

use sqlx::PgPool;

use super::sessions::MAX_IDLE_DAYS;

const CLEANUP_INTERVAL: Duration = Duration::from_hours(1);

pub async fn run_scheduled_cleanup(pool: PgPool) -> Infallible {
    loop {
        if let Err(error) = delete_expired_rows(&pool).await {
            tracing::warn!(%error, "cannot delete expired rows");
        }
        tokio::time::sleep(CLEANUP_INTERVAL).await;
    }
}

/// Only reclaims space: every query that reads these tables checks the expiry itself.
async fn delete_expired_rows(pool: &PgPool) -> sqlx::Result<()> {
    let statements = [
        sqlx::query!("DELETE FROM sessions WHERE expires_at <= now()"),
        sqlx::query!("DELETE FROM one_time_codes WHERE expires_at <= now()"),
        sqlx::query!("DELETE FROM limited_attempts WHERE expires_at <= now()"),
        // Superseded tokens are kept this long to detect their reuse.
        sqlx::query!(
            "DELETE FROM refresh_tokens t USING sessions s
             WHERE s.id = t.session_id AND t.generation < s.used_generation
               AND t.created_at <= now() - make_interval(days => $1)",
            MAX_IDLE_DAYS
        ),
    ];
    for statement in statements {
        statement.execute(pool).await?;
    }
    Ok(())
}
