//! A database for each test, copied from a template that each test run migrates once.

use sqlx::{AssertSqlSafe, Connection, PgConnection};
use tokio::sync::{OnceCell, Semaphore, SemaphorePermit};
use url::Url;
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "postgres://localhost/postgres?sslmode=disable";
const NAME_PREFIX: &str = "mizan_test_run_";

static TEMPLATE: OnceCell<Template> = OnceCell::const_new();
/// A test opens about ten connections, and PostgreSQL allows 100 by default.
static DATABASE_PERMITS: Semaphore = Semaphore::const_new(6);

/// A migrated database that is dropped with this value.
pub struct TestDatabase {
    pub url: Url,
    name: String,
    _permit: SemaphorePermit<'static>,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let permit = DATABASE_PERMITS.acquire().await.unwrap();
        let template = TEMPLATE
            .get_or_try_init(Template::create)
            .await
            .expect("cannot create a database on the PostgreSQL server at DATABASE_URL");
        let name = format!("{}_{}", template.name, Uuid::new_v4().simple());
        execute_statement(format!("CREATE DATABASE {name} TEMPLATE {}", template.name))
            .await
            .unwrap();
        Self {
            url: build_database_url(&name),
            name,
            _permit: permit,
        }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let name = self.name.clone();
        // `drop` cannot await, and the test's runtime cannot be blocked on from inside.
        let thread = std::thread::spawn(move || {
            let runtime = tokio::runtime::Builder::new_current_thread()
                .enable_all()
                .build()?;
            runtime.block_on(drop_database(&name))
        });
        if let Ok(Err(error)) = thread.join() {
            eprintln!("cannot drop database {}: {error}", self.name);
        }
    }
}

/// A test binary has no teardown hook, so the next run drops this database.
struct Template {
    name: String,
    /// Open until the run ends. Its backend process id is in the name of each database of the run.
    _run_connection: PgConnection,
}

impl Template {
    async fn create() -> sqlx::Result<Self> {
        let mut run_connection = connect_to_database("postgres").await?;
        drop_databases_of_ended_runs(&mut run_connection).await?;

        let run_id: i32 = sqlx::query_scalar("SELECT pg_backend_pid()")
            .fetch_one(&mut run_connection)
            .await?;
        let name = format!("{NAME_PREFIX}{run_id}");
        execute_statement(format!("CREATE DATABASE {name}")).await?;
        let mut connection = connect_to_database(&name).await?;
        sqlx::migrate!().run(&mut connection).await?;
        connection.close().await?;
        Ok(Self {
            name,
            _run_connection: run_connection,
        })
    }
}

async fn drop_databases_of_ended_runs(connection: &mut PgConnection) -> sqlx::Result<()> {
    let names: Vec<String> = sqlx::query_scalar(
        "SELECT datname::text FROM pg_database
         WHERE datname ~ $1 AND pg_get_userbyid(datdba) = current_user
           AND substring(datname FROM $1) NOT IN
               (SELECT pid::text FROM pg_stat_activity WHERE pid <> pg_backend_pid())",
    )
    .bind(format!("^{NAME_PREFIX}([0-9]+)"))
    .fetch_all(connection)
    .await?;
    for name in names {
        drop_database(&name).await?;
    }
    Ok(())
}

async fn drop_database(name: &str) -> sqlx::Result<()> {
    execute_statement(format!("DROP DATABASE IF EXISTS {name} WITH (FORCE)")).await
}

async fn connect_to_database(database_name: &str) -> sqlx::Result<PgConnection> {
    PgConnection::connect(build_database_url(database_name).as_str()).await
}

fn build_database_url(database_name: &str) -> Url {
    let base_url = std::env::var("DATABASE_URL").unwrap_or(DEFAULT_DATABASE_URL.to_owned());
    let mut url: Url = base_url.parse().expect("DATABASE_URL is invalid");
    url.set_path(database_name);
    url
}

async fn execute_statement(statement: String) -> sqlx::Result<()> {
    let mut connection = connect_to_database("postgres").await?;
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(&mut connection)
        .await?;
    connection.close().await
}
