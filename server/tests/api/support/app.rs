use std::collections::HashMap;
use std::path::PathBuf;

use mizan_server::auth::one_time_codes;
use mizan_server::config::Variables;
use mizan_server::domain::language::Language;
use serde_json::{Value, json};
use sqlx::PgPool;
use sqlx::postgres::PgPoolOptions;
use tempfile::TempDir;
use uuid::Uuid;

use super::database::TestDatabase;
use super::server_thread::ServerThread;
use super::smtp::{SmtpListener, extract_code};
use super::{ApiClient, ApiResponse, EventSocket, ServerProcess};

pub const PASSWORD: &str = "correct horse battery";
pub const PUBLIC_URL: &str = "https://ledger.example.com";
pub const JWT_SECRET: &str = "a secret of more than thirty-two bytes, for tests";

pub fn generate_email() -> String {
    format!("user-{}@example.com", Uuid::new_v4().simple())
}

pub fn build_new_business() -> Value {
    json!({
        "name": "Harbor Exchange",
        "mainCurrency": "USD",
        "currencies": ["USD", "EUR", "ILS", "JOD", "JPY", "KWD", "LBP"],
        "timeZone": "UTC",
    })
}

pub struct TestApp {
    pub base_url: String,
    pub pool: PgPool,
    pub photo_directory: PathBuf,
    pub smtp: SmtpListener,
    /// The configuration of every server that the test starts.
    pub variables: HashMap<String, String>,
    // Fields drop in this order, so the server stops before its database is removed.
    server: Option<ServerThread>,
    _database: TestDatabase,
    _temporary_directory: TempDir,
}

impl TestApp {
    pub async fn spawn() -> Self {
        Self::spawn_with_variables(&[]).await
    }

    pub async fn spawn_with_variables(overrides: &[(&str, &str)]) -> Self {
        let _ = tracing_subscriber::fmt()
            .with_env_filter("error")
            .with_test_writer()
            .try_init();
        let mut app = Self::create_without_server().await;
        for (name, value) in overrides {
            app.set_variable(name, value);
        }
        let (server, base_url) = ServerThread::spawn(Variables(app.variables.clone())).await;
        app.server = Some(server);
        app.base_url = base_url;
        app
    }

    pub async fn create_without_server() -> Self {
        let database = TestDatabase::create().await;
        let smtp = SmtpListener::start().await;
        let temporary_directory = TempDir::new().unwrap();
        let photo_directory = temporary_directory.path().join("photos");
        let variables = [
            ("DATABASE_URL", database.url.as_str()),
            ("DATABASE_MAX_CONNECTIONS", "4"),
            ("WORKER_COUNT", "2"),
            ("BIND_ADDRESS", "127.0.0.1:0"),
            ("PUBLIC_URL", PUBLIC_URL),
            ("JWT_SECRET", JWT_SECRET),
            ("SMTP_URL", &smtp.url),
            ("MAIL_FROM", "Mizan <mizan@example.com>"),
            ("PHOTO_DIRECTORY", photo_directory.to_str().unwrap()),
        ]
        .map(|(name, value)| (name.to_owned(), value.to_owned()));
        Self {
            base_url: String::new(),
            pool: PgPoolOptions::new()
                .max_connections(3)
                .connect_lazy(database.url.as_str())
                .unwrap(),
            photo_directory,
            smtp,
            variables: variables.into(),
            server: None,
            _database: database,
            _temporary_directory: temporary_directory,
        }
    }

    /// Starts a server process and directs new clients to it.
    pub async fn spawn_process(&mut self) -> ServerProcess {
        let server = ServerProcess::spawn(self).await;
        self.base_url = server.base_url.clone();
        server
    }

    pub fn set_variable(&mut self, name: &str, value: &str) {
        self.variables.insert(name.to_owned(), value.to_owned());
    }

    pub fn create_anonymous_client(&self) -> ApiClient {
        ApiClient::new(&self.base_url)
    }

    /// Returns the one-time code.
    pub async fn invite_owner(&self, email: &str) -> String {
        let (public_url, email) = (PUBLIC_URL.parse().unwrap(), email.parse().unwrap());
        let link =
            one_time_codes::invite_owner(&self.pool, &public_url, &email, Language::En).await;
        extract_code(&link.unwrap())
    }

    /// Returns the one-time code from the mail.
    pub async fn invite_staff(&self, owner: &ApiClient, email: &str) -> String {
        let response = owner.post("/staff", json!({"email": email})).await;
        assert!(response.status < 300, "body: {}", response.body);
        self.smtp.receive_mail(email).await.get_code()
    }

    pub async fn accept_invite(&self, code: &str, display_name: &str) -> ApiResponse {
        let body = json!({"oneTimeCode": code, "displayName": display_name, "password": PASSWORD});
        self.create_anonymous_client()
            .post("/auth/accept-invite", body)
            .await
    }

    pub async fn request_login(&self, email: &str, password: &str) -> ApiResponse {
        let body = json!({"email": email, "password": password});
        self.create_anonymous_client()
            .post("/auth/login", body)
            .await
    }

    /// Starts another session of an existing user.
    pub async fn log_in(&self, email: &str) -> ApiClient {
        self.create_client(self.request_login(email, PASSWORD).await)
            .await
    }

    pub async fn create_owner_without_business(&self) -> ApiClient {
        let code = self.invite_owner(&generate_email()).await;
        self.create_client(self.accept_invite(&code, "Omar Haddad").await)
            .await
    }

    /// Creates a new business on each call.
    pub async fn create_owner(&self) -> ApiClient {
        let owner = self.create_owner_without_business().await;
        owner
            .post("/business", build_new_business())
            .await
            .expect_status(201);
        owner.load_profile().await
    }

    pub async fn create_staff(&self, owner: &ApiClient) -> ApiClient {
        let code = self.invite_staff(owner, &generate_email()).await;
        self.create_client(self.accept_invite(&code, "Sara Cohen").await)
            .await
    }

    /// Returns once the server has accepted the token, so no later event is missed.
    pub async fn connect_events(&self, client: &ApiClient) -> EventSocket {
        let mut socket = EventSocket::connect(client).await;
        socket.wait_for_event("heartbeat").await;
        socket
    }

    pub async fn execute_sql(&self, statements: &str) {
        sqlx::raw_sql(sqlx::AssertSqlSafe(statements))
            .execute(&self.pool)
            .await
            .unwrap();
    }

    /// Moves `expires_at` of every row back, as if `interval` had passed.
    pub async fn age_rows(&self, table: &str, interval: &str) {
        self.execute_sql(&format!(
            "UPDATE {table} SET expires_at = expires_at - interval '{interval}'"
        ))
        .await;
    }

    pub async fn count_rows(&self, table: &str) -> i64 {
        let statement = sqlx::AssertSqlSafe(format!("SELECT count(*) FROM {table}"));
        sqlx::query_scalar(statement)
            .fetch_one(&self.pool)
            .await
            .unwrap()
    }

    async fn create_client(&self, token_response: ApiResponse) -> ApiClient {
        let token_pair = token_response.expect_status(200);
        self.create_anonymous_client()
            .with_tokens(&token_pair)
            .load_profile()
            .await
    }
}
