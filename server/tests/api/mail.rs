use serde_json::json;

use crate::support::*;

const EMAIL: &str = "dana@example.com";

async fn wait_for_mail_status(owner: &ApiClient, expected_status: &str) {
    wait_until(&format!("the mail status {expected_status}"), async || {
        owner.get("/staff").await.body["items"][1]["invitationMailStatus"] == expected_status
    })
    .await;
}

#[tokio::test]
async fn invitation_is_written_in_the_requested_language() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;

    for (language, direction, product_name) in [
        ("en", "ltr", "Mizan"),
        ("ar", "rtl", "ميزان"),
        ("he", "rtl", "מיזאן"),
    ] {
        owner
            .post("/staff", json!({"email": EMAIL, "language": language}))
            .await;

        let mail = app.smtp.receive_mail(EMAIL).await;
        assert!(mail.subject.contains(product_name), "{}", mail.subject);
        assert!(mail.text.contains(product_name), "{}", mail.text);
        assert!(
            mail.html
                .contains(&format!(r#"lang="{language}" dir="{direction}""#))
        );
    }
}

#[tokio::test]
async fn both_parts_of_an_invitation_name_the_business_and_hold_the_link() {
    let app = TestApp::spawn().await;

    app.create_owner()
        .await
        .post("/staff", json!({"email": EMAIL}))
        .await;

    let mail = app.smtp.receive_mail(EMAIL).await;
    let link = format!("{PUBLIC_URL}/invite?code={}", mail.get_code());
    for part in [mail.text, mail.html] {
        assert!(
            part.contains(&link) && part.contains("Harbor Exchange"),
            "{part}"
        );
    }
}

#[tokio::test]
async fn reset_mail_links_to_the_reset_page() {
    let app = TestApp::spawn().await;
    let staff = app.create_staff(&app.create_owner().await).await;

    let body = json!({"email": staff.email, "language": "he"});
    staff.post("/auth/request-password-reset", body).await;

    let mail = app.smtp.receive_mail(&staff.email).await;
    assert_eq!(mail.subject, "איפוס הסיסמה שלך במיזאן");
    assert!(
        mail.text
            .contains(&format!("{PUBLIC_URL}/reset-password?code="))
    );
}

#[tokio::test]
async fn business_name_stays_text_in_the_mail() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let name = "<b>Haddad & Sons</b>\r\nX-Injected: yes";
    owner
        .patch("/business", json!({"name": name}))
        .await
        .expect_status(200);

    owner.post("/staff", json!({"email": EMAIL})).await;

    let mail = app.smtp.receive_mail(EMAIL).await;
    assert!(!mail.html.contains("<b>"), "{}", mail.html);
    assert!(mail.subject.contains("X-Injected: yes"), "{}", mail.subject);
}

#[tokio::test]
async fn smtp_outage_delays_an_invitation_without_losing_it() {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    app.smtp.set_mode(SmtpMode::Rejecting);

    owner
        .post("/staff", json!({"email": EMAIL}))
        .await
        .expect_status(201);
    wait_for_mail_status(&owner, "delayed").await;
    app.smtp.set_mode(SmtpMode::Accepting);

    wait_for_mail_status(&owner, "sent").await;
    let code = app.smtp.receive_mail(EMAIL).await.get_code();
    app.accept_invite(&code, "Dana").await.expect_status(200);
}

#[tokio::test]
async fn sent_mail_is_deleted_with_its_code_in_clear_text() {
    let app = TestApp::spawn().await;

    app.invite_owner(EMAIL).await;

    app.smtp.receive_mail(EMAIL).await;
    wait_until("an empty mail queue", async || {
        app.count_rows("mail_queue").await == 0
    })
    .await;
}
