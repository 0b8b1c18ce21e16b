use std::process::ExitCode;

use anyhow::Result;
use clap::Parser;
use mizan_server::commands;
use mizan_server::config::Variables;
use mizan_server::domain::email::Email;
use mizan_server::domain::language::Language;

#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

/// The Mizan ledger server. Configuration comes from environment variables.
#[derive(Parser)]
#[command(version)]
enum Command {
    /// Apply migrations, then listen for requests
    Serve,
    /// Queue an invitation for the owner of a new business and print its link
    InviteOwner {
        email: Email,
        /// Language of the invitation
        #[arg(long, default_value = "en")]
        language: Language,
    },
    /// Check that balances, entries and transactions agree
    VerifyLedger,
    /// Sign every phone out; the last step of a restore
    RevokeSessions,
    /// Print the OpenAPI document
    PrintOpenapi,
}

#[tokio::main(flavor = "current_thread")]
async fn main() -> ExitCode {
    match run_command(Command::parse()).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_command(command: Command) -> Result<()> {
    initialize_logging()?;
    match command {
        Command::Serve => commands::serve().await,
        Command::InviteOwner { email, language } => commands::invite_owner(&email, language).await,
        Command::VerifyLedger => commands::verify_ledger().await,
        Command::RevokeSessions => commands::revoke_sessions().await,
        Command::PrintOpenapi => commands::print_openapi(),
    }
}

fn initialize_logging() -> Result<()> {
    let filter = Variables::from_environment().get_log_filter()?;
    tracing_subscriber::fmt()
        .json()
        .flatten_event(true)
        .with_env_filter(filter)
        .with_writer(std::io::stderr)
        .init();
    Ok(())
}
