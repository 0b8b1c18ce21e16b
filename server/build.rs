fn main() {
    // `sqlx::migrate!` embeds the migrations at compile time.
    println!("cargo::rerun-if-changed=migrations");

    // Check queries against `.sqlx/` by default, so that a build never depends on DATABASE_URL.
    println!("cargo::rerun-if-env-changed=SQLX_OFFLINE");
    if std::env::var_os("SQLX_OFFLINE").is_none() {
        println!("cargo::rustc-env=SQLX_OFFLINE=true");
    }
}
