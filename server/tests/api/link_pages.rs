use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn invitation_page_hands_the_code_to_the_app_without_consuming_it() {
    let app = TestApp::spawn().await;
    let code = app.invite_owner(&generate_email()).await;

    let page = app
        .create_anonymous_client()
        .get(&format!("/invite?code={code}"))
        .await;

    assert!(
        page.get_text()
            .contains(&format!(r#"href="mizan://accept-invite?code={code}""#))
    );
    app.accept_invite(&code, "Dana").await.expect_status(200);
}

#[tokio::test]
async fn reset_page_opens_in_the_language_of_its_mail() {
    let app = TestApp::spawn().await;
    let staff = app.create_staff(&app.create_owner().await).await;
    staff
        .post(
            "/auth/request-password-reset",
            json!({"email": staff.email, "language": "ar"}),
        )
        .await;
    let code = app.smtp.receive_mail(&staff.email).await.get_code();

    let page = staff.get(&format!("/reset-password?code={code}")).await;

    assert!(page.get_text().contains(r#"<html lang="ar" dir="rtl">"#));
    assert!(
        page.get_text()
            .contains(&format!("mizan://reset-password?code={code}"))
    );
}

#[tokio::test]
async fn unknown_code_is_explained_in_the_language_of_the_browser() {
    let app = TestApp::spawn().await;
    let request = app
        .create_anonymous_client()
        .build_request(Method::GET, "/invite?code=unknown");

    let page = send_request(request.header("Accept-Language", "fr, he-IL;q=0.8, en;q=0.5")).await;

    assert!(page.get_text().contains("ההזמנה כבר לא בתוקף"));
    assert!(!page.get_text().contains("mizan://"));
}

#[tokio::test]
async fn unknown_code_is_not_repeated_in_the_page() {
    let app = TestApp::spawn().await;

    let page = app
        .create_anonymous_client()
        .get("/invite?code=%22%3E%3Cmarquee%3E")
        .await;

    assert_eq!(page.status, 200);
    assert!(!page.get_text().contains("marquee"));
}

#[tokio::test]
async fn page_is_neither_cached_nor_sent_as_a_referrer() {
    let app = TestApp::spawn().await;

    let page = app.create_anonymous_client().get("/reset-password").await;

    assert_eq!(page.headers["cache-control"], "no-store");
    assert_eq!(page.headers["referrer-policy"], "no-referrer");
}
