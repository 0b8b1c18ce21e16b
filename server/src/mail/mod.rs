//! Outgoing mail. It is queued in the transaction that causes it and sent by a background task.

mod content;
mod queries;
mod translations;
mod worker;

pub use content::{MailKind, render_mail};
pub use queries::enqueue_mail;
pub use worker::MailWorker;
