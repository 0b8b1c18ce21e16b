use actix_web::http::header::{self, AcceptLanguage, ContentType};
use actix_web::{HttpMessage, HttpRequest, HttpResponse, get, web};
use askama::Template;
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::translations::{CodeText, PageText, translate_code_text, translate_page};
use crate::auth::{Secret, one_time_codes};
use crate::domain::language::Language;
use crate::domain::one_time_code::CodePurpose;
use crate::error::{ApiError, ApiResult};
use crate::http::Query;

pub fn configure_public_routes(config: &mut ServiceConfig) {
    config
        .service(get_invitation_page)
        .service(get_password_reset_page);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct LinkQuery {
    #[serde(default)]
    #[param(value_type = String)]
    code: Secret,
    /// Defaults to the language of the mail, then to the browser's.
    language: Option<Language>,
}

#[derive(Template)]
#[template(path = "link_page.html")]
struct LinkPage<'a> {
    language: Language,
    purpose: CodePurpose,
    /// `None` if the code is not valid, so that the page never repeats arbitrary input.
    code: Option<&'a str>,
    text: PageText,
    code_text: CodeText,
    nonce: Uuid,
}

/// Show the page that opens an invitation in the app
#[utoipa::path(tag = "pages", params(LinkQuery), responses((status = 200, body = String, content_type = "text/html")))]
#[get("/invite")]
async fn get_invitation_page(
    request: HttpRequest,
    pool: web::Data<PgPool>,
    query: Query<LinkQuery>,
) -> ApiResult<HttpResponse> {
    render_page(&request, &pool, &query, CodePurpose::Invitation).await
}

/// Show the page that opens a password reset in the app
#[utoipa::path(tag = "pages", params(LinkQuery), responses((status = 200, body = String, content_type = "text/html")))]
#[get("/reset-password")]
async fn get_password_reset_page(
    request: HttpRequest,
    pool: web::Data<PgPool>,
    query: Query<LinkQuery>,
) -> ApiResult<HttpResponse> {
    render_page(&request, &pool, &query, CodePurpose::PasswordReset).await
}

async fn render_page(
    request: &HttpRequest,
    pool: &PgPool,
    query: &LinkQuery,
    purpose: CodePurpose,
) -> ApiResult<HttpResponse> {
    let stored_code = one_time_codes::queries::find_code(pool, purpose, &query.code).await?;
    let is_valid = stored_code.is_some();
    let language = query
        .language
        .or(stored_code.map(|code| code.language))
        .or_else(|| get_browser_language(request))
        .unwrap_or_default();
    let nonce = Uuid::new_v4();
    let page = LinkPage {
        language,
        purpose,
        code: is_valid.then(|| query.code.as_str()),
        text: translate_page(purpose, is_valid, language),
        code_text: translate_code_text(language),
        nonce,
    };
    let policy = format!(
        "default-src 'none'; style-src 'nonce-{nonce}'; script-src 'nonce-{nonce}'; \
         base-uri 'none'; frame-ancestors 'none'"
    );
    Ok(HttpResponse::Ok()
        .insert_header(ContentType::html())
        .insert_header((header::CONTENT_SECURITY_POLICY, policy))
        .insert_header((header::REFERRER_POLICY, "no-referrer"))
        .body(page.render().map_err(ApiError::internal)?))
}

fn get_browser_language(request: &HttpRequest) -> Option<Language> {
    let preferences = request.get_header::<AcceptLanguage>()?.ranked();
    preferences
        .iter()
        .find_map(|preference| Language::from_code(preference.item()?.primary_language()))
}
