//! The subcommands of `mizan-server`. Each reads only the variables that it needs.

use anyhow::{Result, ensure};
use sqlx::PgPool;
use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;

use crate::auth::{one_time_codes, sessions};
use crate::config::{Config, Variables};
use crate::database::DatabaseStatus;
use crate::domain::email::Email;
use crate::domain::language::Language;
use crate::startup::Application;
use crate::{database, events, openapi};

pub async fn serve() -> Result<()> {
    let config = Config::parse(&Variables::from_environment())?;
    let shutdown = CancellationToken::new();
    let application = Application::build(config, shutdown.clone()).await?;

    let mut terminate = signal(SignalKind::terminate())?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    tokio::spawn(async move {
        tokio::select! {
            _ = terminate.recv() => {}
            _ = interrupt.recv() => {}
        }
        tracing::info!("shutting down");
        shutdown.cancel();
    });

    tracing::info!(address = %application.address, "listening");
    Ok(application.run().await?)
}

pub async fn invite_owner(email: &Email, language: Language) -> Result<()> {
    let public_url = Variables::from_environment().get_public_url()?;
    let pool = connect_to_database().await?;
    database::apply_migrations(&pool).await?;
    let link = one_time_codes::invite_owner(&pool, &public_url, email, language).await?;
    println!("{link}");
    Ok(())
}

pub async fn verify_ledger() -> Result<()> {
    let pool = connect_to_database().await?;
    let discrepancies = crate::ledger::verify_ledger(&pool).await?;
    for discrepancy in &discrepancies {
        println!("{discrepancy}");
    }
    ensure!(
        discrepancies.is_empty(),
        "ledger verification failed; discrepancy count: {}",
        discrepancies.len()
    );
    println!("Balances, entries and transactions agree.");
    Ok(())
}

pub async fn revoke_sessions() -> Result<()> {
    let pool = connect_to_database().await?;
    let mut connection = pool.acquire().await?;
    let session_count = sessions::queries::delete_all_sessions(&mut connection).await?;
    events::notify_every_business(&mut connection, events::EventType::Staff).await?;
    println!("Revoked sessions: {session_count}");
    Ok(())
}

pub fn print_openapi() -> Result<()> {
    println!("{}", openapi::build_document().to_pretty_json()?);
    Ok(())
}

async fn connect_to_database() -> Result<PgPool> {
    let options = Variables::from_environment().get_database_options()?;
    database::connect_pool(options, DatabaseStatus::default()).await
}
