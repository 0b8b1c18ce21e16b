use std::fs;

use serde_json::json;
use uuid::Uuid;

use super::ProcessFixture;
use crate::ledger::{get_id, get_transaction};
use crate::photos::{build_upload_form, encode_jpeg};
use crate::support::*;

#[tokio::test]
async fn unwritable_photo_directory_affects_only_photos() {
    let app = TestApp::create_without_server().await;
    // Unlike permission bits, a file in place of the directory also stops root.
    fs::write(&app.photo_directory, "").unwrap();
    let fixture = ProcessFixture::create_from(app).await;
    let (owner, transaction) = (&fixture.owner, fixture.post_deposit().await);
    let (path, photo_id) = (
        format!("/transactions/{}/photos", get_id(&transaction)),
        Uuid::new_v4(),
    );
    let upload_photo = || owner.post_multipart(&path, build_upload_form(photo_id, encode_jpeg()));

    upload_photo().await.assert_error(503, "unavailable");

    owner.get("/health").await.expect_status(200);
    assert_eq!(
        get_transaction(owner, &transaction).await["photoIds"],
        json!([])
    );
    fs::remove_file(&fixture.app.photo_directory).unwrap();
    upload_photo().await.expect_status(201);
    fixture.assert_ledger_is_consistent().await;
}

#[tokio::test]
async fn silent_smtp_server_affects_only_mail() {
    let fixture = ProcessFixture::create().await;
    let smtp = &fixture.app.smtp;
    let emails: [String; 6] = std::array::from_fn(|_| generate_email());
    smtp.set_mode(SmtpMode::Silent);

    // The second round replaces invitations that are in the middle of being sent.
    for expected_status in [201, 200] {
        for email in &emails {
            fixture
                .owner
                .post("/staff", json!({"email": email}))
                .await
                .expect_status(expected_status);
        }
    }
    fixture.post_deposit().await;

    smtp.set_mode(SmtpMode::Accepting);
    for email in &emails {
        let code = smtp.receive_mail(email).await.get_code();
        fixture
            .app
            .accept_invite(&code, "Dana")
            .await
            .expect_status(200);
    }
    fixture.assert_ledger_is_consistent().await;
}
