//! Assembles the HTTP server and its background tasks.

use std::io;
use std::net::{SocketAddr, TcpListener};
use std::sync::Arc;
use std::time::Duration;

use actix_web::dev::Server;
use actix_web::middleware::from_fn;
use actix_web::web::Data;
use actix_web::{App, HttpServer};
use anyhow::Context;
use sqlx::PgPool;
use tokio::task::JoinSet;
use tokio_util::sync::CancellationToken;
use utoipa_actix_web::AppExt;

use crate::auth::{self, AccessTokenKeys, PasswordHasher};
use crate::config::Config;
use crate::database::{self, DatabaseStatus};
use crate::events::{EventListener, EventPublisher, Subscriptions};
use crate::http::compression::compress_response;
use crate::http::middleware;
use crate::http::route_table::{RouteTable, reject_unknown_route};
use crate::mail::MailWorker;
use crate::{openapi, reports, routes};

/// Longer than a proxy's idle timeout, so that the proxy never reuses a connection as it closes.
const KEEP_ALIVE_TIMEOUT: Duration = Duration::from_secs(150);
const TASK_SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(2);

pub struct Application {
    pub address: SocketAddr,
    server: Server,
    state: State,
    event_listener: EventListener,
}

/// Handlers can extract each `Data` field, and their worker's `PgPool`.
#[derive(Clone)]
struct State {
    config: Data<Config>,
    background_pool: PgPool,
    database_status: Data<DatabaseStatus>,
    access_token_keys: Data<AccessTokenKeys>,
    password_hasher: Data<PasswordHasher>,
    event_publisher: Data<EventPublisher>,
    subscriptions: Data<Subscriptions>,
    mail_worker: Data<MailWorker>,
    route_table: Data<RouteTable>,
    shutdown: Data<CancellationToken>,
}

impl Application {
    /// Applies migrations and binds the address. Cancelling `shutdown` stops the server gracefully.
    pub async fn build(config: Config, shutdown: CancellationToken) -> anyhow::Result<Self> {
        let database_options = config.database_options.clone();
        let database_status = DatabaseStatus::default();
        let pool =
            database::connect_pool(database_options.clone(), database_status.clone()).await?;
        database::apply_migrations(&pool).await?;

        // Not fatal: an office must be able to record transactions while photo storage is broken.
        if let Err(error) = tokio::fs::create_dir_all(&config.photo_directory).await {
            tracing::error!(%error, "cannot create PHOTO_DIRECTORY");
        }

        let subscriptions = Subscriptions::default();
        let event_listener = EventListener::connect(
            database_options,
            subscriptions.clone(),
            database_status.clone(),
        )
        .await?;

        let listener = TcpListener::bind(config.bind_address)
            .with_context(|| format!("cannot listen on BIND_ADDRESS {}", config.bind_address))?;
        let event_publisher = Arc::<EventPublisher>::default();
        let mail_worker = MailWorker::new(&config, pool.clone(), event_publisher.clone());
        let state = State {
            access_token_keys: Data::new(AccessTokenKeys::new(&config.jwt_secret)?),
            config: Data::new(config),
            background_pool: pool,
            database_status: Data::new(database_status),
            password_hasher: Data::default(),
            event_publisher: event_publisher.into(),
            subscriptions: Data::new(subscriptions),
            mail_worker: Data::new(mail_worker),
            route_table: Data::new(RouteTable::new(&openapi::build_document())),
            shutdown: Data::new(shutdown),
        };
        Ok(Self {
            address: listener.local_addr()?,
            server: build_server(listener, state.clone())?,
            state,
            event_listener,
        })
    }

    pub async fn run(self) -> io::Result<()> {
        let State {
            background_pool: pool,
            event_publisher,
            mail_worker,
            ..
        } = self.state;
        let cleanup = auth::run_scheduled_cleanup(pool.clone());
        let position_history = reports::run_position_history_task(pool.clone());

        // These tasks outlive the last request, to deliver the events and mail that it produced.
        let stop = CancellationToken::new();
        let mut tasks = JoinSet::new();
        tasks.spawn(event_publisher.into_inner().run(pool, stop.clone()));
        tasks.spawn(mail_worker.into_inner().run(stop.clone()));

        let result = tokio::select! {
            result = self.server => result,
            never = self.event_listener.run() => match never {},
            never = cleanup => match never {},
            never = position_history => match never {},
        };
        stop.cancel();
        if tokio::time::timeout(TASK_SHUTDOWN_TIMEOUT, tasks.join_all())
            .await
            .is_err()
        {
            tracing::warn!("background tasks aborted at the shutdown timeout");
        }
        result
    }
}

fn build_server(listener: TcpListener, state: State) -> io::Result<Server> {
    let worker_count = state.config.worker_count;
    let pool_size = state
        .config
        .database_max_connections
        .div_ceil(worker_count.into());
    let shutdown = CancellationToken::clone(&state.shutdown);
    let server = HttpServer::new(move || {
        // A socket belongs to the thread that opened it, so with a shared pool most database
        // replies would wake a second thread.
        let pool = database::copy_pool(&state.background_pool, pool_size);
        // The middleware that is wrapped last runs first.
        App::new()
            .into_utoipa_app()
            .configure(routes::configure_public_routes)
            .configure(routes::configure_authenticated_routes)
            .into_app()
            .app_data(state.config.clone())
            .app_data(Data::new(pool))
            .app_data(state.database_status.clone())
            .app_data(state.access_token_keys.clone())
            .app_data(state.password_hasher.clone())
            .app_data(state.event_publisher.clone())
            .app_data(state.subscriptions.clone())
            .app_data(state.mail_worker.clone())
            .app_data(state.route_table.clone())
            .app_data(state.shutdown.clone())
            .wrap(from_fn(middleware::abort_on_database_outage))
            .wrap(from_fn(reject_unknown_route))
            .wrap(from_fn(compress_response))
            .wrap(middleware::build_default_headers())
            .wrap(middleware::build_cors(&state.config.cors_origins))
            .wrap(from_fn(middleware::log_request))
    });
    Ok(server
        .workers(worker_count.into())
        .tcp_nodelay(true)
        .keep_alive(KEEP_ALIVE_TIMEOUT)
        .shutdown_signal(shutdown.cancelled_owned())
        .listen(listener)?
        .run())
}
