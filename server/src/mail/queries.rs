use std::time::Duration;

use sqlx::{PgConnection, PgPool};

use super::content::MailContent;
use crate::domain::email::Email;
use crate::domain::ids::BusinessId;

pub(super) struct QueuedMail {
    pub code_hash: Vec<u8>,
    pub recipient: String,
    pub subject: String,
    pub text_body: String,
    pub html_body: String,
    pub failure_count: i32,
    /// The inviting business, whose owner sees the delivery status.
    pub business_id: Option<BusinessId>,
}

pub async fn enqueue_mail(
    connection: &mut PgConnection,
    code_hash: &[u8],
    recipient: &Email,
    content: &MailContent,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO mail_queue (code_hash, recipient, subject, text_body, html_body)
         VALUES ($1, $2, $3, $4, $5)",
        code_hash,
        recipient.as_str(),
        content.subject,
        content.text_body,
        content.html_body
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Hides due mail from other instances for `duration`. Unlike a row lock, a lease holds no database
/// connection while the SMTP server is silent.
pub(super) async fn lease_due_mail(
    pool: &PgPool,
    duration: Duration,
    limit: i64,
) -> sqlx::Result<Vec<QueuedMail>> {
    sqlx::query_as!(
        QueuedMail,
        r#"UPDATE mail_queue q SET next_attempt_at = now() + make_interval(secs => $1)
           WHERE code_hash = ANY (ARRAY(
               SELECT code_hash FROM mail_queue JOIN one_time_codes USING (code_hash)
               WHERE next_attempt_at <= now() AND expires_at > now()
               ORDER BY next_attempt_at LIMIT $2 FOR UPDATE OF mail_queue SKIP LOCKED
           ))
           RETURNING code_hash, recipient, subject, text_body, html_body, failure_count,
               (SELECT m.business_id FROM one_time_codes c JOIN staff_members m ON m.id = c.staff_id
                WHERE c.code_hash = q.code_hash) AS "business_id: BusinessId""#,
        duration.as_secs_f64(),
        limit
    )
    .fetch_all(pool)
    .await
}

pub(super) async fn schedule_retry(
    pool: &PgPool,
    mail: &QueuedMail,
    delay: Duration,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE mail_queue
         SET failure_count = failure_count + 1, next_attempt_at = now() + make_interval(secs => $2)
         WHERE code_hash = $1",
        mail.code_hash,
        delay.as_secs_f64()
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub(super) async fn delete_mail(pool: &PgPool, mail: &QueuedMail) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM mail_queue WHERE code_hash = $1",
        mail.code_hash
    )
    .execute(pool)
    .await?;
    Ok(())
}
