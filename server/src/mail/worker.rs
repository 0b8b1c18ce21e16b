use std::sync::Arc;
use std::time::Duration;

use anyhow::anyhow;
use futures_util::future::join_all;
use lettre::message::{Mailbox, MultiPart};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use sqlx::PgPool;
use tokio::sync::Notify;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use super::queries::{self, QueuedMail};
use crate::config::Config;
use crate::database::run_with_timeout;
use crate::events::{EventPublisher, EventType};

const BATCH_SIZE: i64 = 4;
const POLL_INTERVAL: Duration = Duration::from_secs(1);
const SEND_TIMEOUT: Duration = Duration::from_secs(20);
/// Longer than `SEND_TIMEOUT`, so that no other instance takes mail that is still being sent.
const LEASE_DURATION: Duration = Duration::from_secs(30);
const MAX_RETRY_DELAY: Duration = Duration::from_mins(5);

pub struct MailWorker {
    pool: PgPool,
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
    events: Arc<EventPublisher>,
    has_queued_mail: Notify,
}

impl MailWorker {
    pub fn new(config: &Config, pool: PgPool, events: Arc<EventPublisher>) -> Self {
        Self {
            pool,
            transport: config.smtp_transport.clone(),
            sender: config.mail_from.clone(),
            events,
            has_queued_mail: Notify::new(),
        }
    }

    /// Call after commit, to send without waiting for the next poll.
    pub fn notify_queued(&self) {
        self.has_queued_mail.notify_one();
    }

    /// Retries each mail until it is sent or its code expires.
    pub async fn run(self: Arc<Self>, stop: CancellationToken) {
        while !stop.is_cancelled() {
            match run_with_timeout(LEASE_DURATION, self.process_batch()).await {
                Ok(0) => {}
                Ok(_) => continue,
                Err(error) => tracing::warn!(%error, "cannot process the mail queue"),
            }
            tokio::select! {
                () = self.has_queued_mail.notified() => {}
                () = tokio::time::sleep(POLL_INTERVAL) => {}
                () = stop.cancelled() => {}
            }
        }
    }

    /// Returns the number of mails that were due.
    async fn process_batch(&self) -> sqlx::Result<usize> {
        let batch = queries::lease_due_mail(&self.pool, LEASE_DURATION, BATCH_SIZE).await?;
        for result in join_all(batch.iter().map(|mail| self.process_mail(mail))).await {
            result?;
        }
        Ok(batch.len())
    }

    async fn process_mail(&self, mail: &QueuedMail) -> sqlx::Result<()> {
        let result = self.send_mail(mail).await;
        match &result {
            Ok(()) => queries::delete_mail(&self.pool, mail).await?,
            Err(error) => {
                tracing::warn!(%error, failure_count = mail.failure_count + 1, "cannot send mail");
                queries::schedule_retry(&self.pool, mail, get_retry_delay(mail.failure_count))
                    .await?;
            }
        }
        let has_status_changed = result.is_ok() || mail.failure_count == 0;
        if let Some(business_id) = mail.business_id
            && has_status_changed
        {
            self.events.publish(business_id, EventType::Staff);
        }
        Ok(())
    }

    async fn send_mail(&self, mail: &QueuedMail) -> anyhow::Result<()> {
        let message_id = format!("<{}@{}>", Uuid::new_v4(), self.sender.email.domain());
        let message = Message::builder()
            .message_id(Some(message_id))
            .from(self.sender.clone())
            .to(mail.recipient.parse()?)
            .subject(&mail.subject)
            .multipart(MultiPart::alternative_plain_html(
                mail.text_body.clone(),
                mail.html_body.clone(),
            ))?;
        // The transport's own timeout covers only connecting.
        let result = tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message)).await?;
        result.map(drop).map_err(|error| match error.status() {
            // The text of an SMTP reply often quotes the recipient, which must not be logged.
            Some(code) => anyhow!("SMTP reply code {code}"),
            None => error.into(),
        })
    }
}

fn get_retry_delay(failure_count: i32) -> Duration {
    let seconds = 2_u64.saturating_pow(failure_count.unsigned_abs());
    Duration::from_secs(seconds).min(MAX_RETRY_DELAY)
}
