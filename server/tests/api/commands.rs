use crate::support::*;

#[tokio::test]
async fn invite_owner_on_an_empty_database_prints_the_link_that_it_mails() {
    let mut app = TestApp::create_without_server().await;
    app.execute_sql("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
        .await;

    let output = run_command(&app, &["invite-owner", "Dana@Example.com"]).await;

    let _server = app.spawn_process().await;
    let code = app.smtp.receive_mail("dana@example.com").await.get_code();
    assert_eq!(output.stdout, format!("{PUBLIC_URL}/invite?code={code}\n"));
    app.accept_invite(&code, "Dana").await.expect_status(200);
}

#[tokio::test]
async fn revoke_sessions_signs_every_phone_out() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let mut socket = app.connect_events(&owner).await;

    let output = run_command(&app, &["revoke-sessions"]).await;

    assert!(output.is_success, "{}", output.stderr);
    owner.assert_signed_out().await;
    socket.assert_closed(1008, "unauthenticated").await;
}

#[tokio::test]
async fn print_openapi_needs_no_configuration() {
    let mut app = TestApp::create_without_server().await;
    app.variables.clear();

    let output = run_command(&app, &["print-openapi"]).await;

    assert!(
        output.stdout.contains(r#""/auth/login""#),
        "{}",
        output.stderr
    );
}

#[tokio::test]
async fn missing_or_invalid_variable_stops_startup_and_is_named() {
    let mut app = TestApp::create_without_server().await;
    let valid_variables = app.variables.clone();
    let occupied_address = app.smtp.url.replace("smtp://", "");
    let missing_database = app.variables["DATABASE_URL"].replace("mizan_test_", "missing_");

    for (name, value) in [
        ("DATABASE_URL", ""),
        ("DATABASE_URL", "mysql://localhost/mizan"),
        ("DATABASE_URL", &missing_database),
        ("DATABASE_MAX_CONNECTIONS", "0"),
        ("BIND_ADDRESS", "8080"),
        ("BIND_ADDRESS", &occupied_address),
        ("WORKER_COUNT", "many"),
        ("PUBLIC_URL", ""),
        ("PUBLIC_URL", "localhost:8080"),
        ("JWT_SECRET", ""),
        ("JWT_SECRET", "confidential"),
        ("SMTP_URL", ""),
        ("SMTP_URL", "http://user:confidential@localhost"),
        ("MAIL_FROM", "Mizan"),
        ("PHOTO_DIRECTORY", ""),
        ("CORS_ORIGINS", "*"),
        ("RUST_LOG", "mizan_server=verbose"),
        ("TRUSTED_PROXY_ADDRESSES", "127.0.0.1,proxy"),
    ] {
        app.variables = valid_variables.clone();
        app.set_variable(name, value);

        let output = run_command(&app, &["serve"]).await;

        assert!(!output.is_success, "{name}={value}");
        assert!(
            output.stderr.contains(name),
            "{name}={value}: {}",
            output.stderr
        );
        assert!(!output.stderr.contains("confidential"), "{}", output.stderr);
    }
}
