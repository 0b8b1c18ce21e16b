//! The test harness: a real server on loopback, with its own database and SMTP listener.

mod app;
mod client;
mod database;
mod database_proxy;
mod process;
mod server_thread;
mod smtp;
mod socket;

use std::time::Duration;

pub use app::{JWT_SECRET, PASSWORD, PUBLIC_URL, TestApp, build_new_business, generate_email};
pub use client::{ApiClient, ApiResponse, send_request, sort_statuses};
pub use database_proxy::{DatabaseProxy, ProxyMode};
pub use process::{ServerProcess, run_command};
pub use reqwest::Method;
pub use smtp::{ReceivedMail, SmtpMode};
pub use socket::EventSocket;

pub const TIMEOUT: Duration = Duration::from_secs(30);

pub async fn run_with_timeout<T>(description: &str, future: impl Future<Output = T>) -> T {
    tokio::time::timeout(TIMEOUT, future)
        .await
        .unwrap_or_else(|_| panic!("timed out waiting for {description}"))
}

/// Polls a condition that no event announces.
pub async fn wait_until(description: &str, mut condition: impl AsyncFnMut() -> bool) {
    let mut polls = tokio::time::interval(Duration::from_millis(25));
    let polling = async {
        while !condition().await {
            polls.tick().await;
        }
    };
    run_with_timeout(description, polling).await;
}
