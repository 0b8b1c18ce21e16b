use sqlx::{AssertSqlSafe, Connection, PgConnection};
use url::Url;
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "postgres://localhost/postgres";

/// An empty database that is dropped with this value.
pub struct TestDatabase {
    pub url: Url,
    name: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let name = format!("mizan_test_{}", Uuid::new_v4().simple());
        execute_statement(format!("CREATE DATABASE {name}"))
            .await
            .expect("cannot create a database on the PostgreSQL server at DATABASE_URL");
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

fn build_database_url(database_name: &str) -> Url {
    let base_url = std::env::var("DATABASE_URL").unwrap_or(DEFAULT_DATABASE_URL.to_owned());
    let mut url: Url = base_url.parse().expect("DATABASE_URL is invalid");
    url.set_path(database_name);
    url
}

async fn execute_statement(statement: String) -> sqlx::Result<()> {
    let mut connection = PgConnection::connect(build_database_url("postgres").as_str()).await?;
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(&mut connection)
        .await?;
    connection.close().await
}
