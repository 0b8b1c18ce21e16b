use std::hash::{DefaultHasher, Hash, Hasher};

use sqlx::{AssertSqlSafe, Connection, PgConnection};
use tokio::sync::OnceCell;
use url::Url;
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "postgres://localhost/postgres?sslmode=disable";

static TEMPLATE_NAME: OnceCell<String> = OnceCell::const_new();

/// A migrated database that is dropped with this value.
pub struct TestDatabase {
    pub url: Url,
    name: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let name = format!("mizan_test_{}", Uuid::new_v4().simple());
        let template_name = TEMPLATE_NAME
            .get_or_try_init(prepare_template)
            .await
            .expect("cannot create a database on the PostgreSQL server at DATABASE_URL");
        execute_statement(format!("CREATE DATABASE {name} TEMPLATE {template_name}"))
            .await
            .unwrap();
        Self {
            url: build_database_url(&name),
            name,
        }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // `drop` cannot await, and the test's runtime cannot be blocked on from inside.
        let thread = std::thread::spawn(move || {
            let runtime = tokio::runtime::Builder::new_current_thread()
                .enable_all()
                .build()?;
            runtime.block_on(execute_statement(statement))
        });
        if let Ok(Err(error)) = thread.join() {
            eprintln!("cannot drop database {}: {error}", self.name);
        }
    }
}

/// Copying a database is quicker than migrating one. The template is named after the migrations
/// and is kept for later runs.
async fn prepare_template() -> sqlx::Result<String> {
    let migrator = sqlx::migrate!();
    let mut hasher = DefaultHasher::new();
    for migration in migrator.iter() {
        migration.checksum.hash(&mut hasher);
    }
    let name = format!("mizan_template_{:x}", hasher.finish());

    // Another test process may be preparing it too. Closing the connection releases the lock.
    let mut lock = connect_to_database("postgres").await?;
    sqlx::query("SELECT pg_advisory_lock(hashtext($1))")
        .bind(&name)
        .execute(&mut lock)
        .await?;
    let is_complete =
        sqlx::query("SELECT FROM pg_database WHERE datname = $1 AND NOT datallowconn")
            .bind(&name)
            .fetch_optional(&mut lock)
            .await?
            .is_some();
    if !is_complete {
        execute_statement(format!("DROP DATABASE IF EXISTS {name}")).await?;
        execute_statement(format!("CREATE DATABASE {name}")).await?;
        let mut connection = connect_to_database(&name).await?;
        migrator.run(&mut connection).await?;
        connection.close().await?;
        execute_statement(format!("ALTER DATABASE {name} ALLOW_CONNECTIONS false")).await?;
    }
    lock.close().await?;
    Ok(name)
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
