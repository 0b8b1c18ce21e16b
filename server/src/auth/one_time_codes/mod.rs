//! The single-use codes in invitation and password reset links.

pub mod queries;

use sqlx::{PgConnection, PgPool};
use url::Url;

use super::Secret;
use super::rate_limit::{Attempt, AttemptKind};
use crate::domain::email::Email;
use crate::domain::ids::StaffId;
use crate::domain::language::Language;
use crate::domain::one_time_code::CodePurpose;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::ClientAddress;
use crate::mail::{self, MailKind};

pub struct NewCode<'a> {
    pub mail_kind: MailKind<'a>,
    pub email: &'a Email,
    pub staff_id: Option<StaffId>,
    pub language: Language,
}

pub struct StoredCode {
    pub email: String,
    pub staff_id: Option<StaffId>,
    pub language: Language,
}

/// Replaces the recipient's earlier code, queues the mail and returns the link in it.
pub async fn issue_code(
    connection: &mut PgConnection,
    public_url: &Url,
    new_code: &NewCode<'_>,
) -> ApiResult<String> {
    let NewCode {
        mail_kind,
        email,
        staff_id,
        language,
    } = *new_code;
    let purpose = mail_kind.purpose();
    let code = Secret::generate();
    let base_url = public_url.as_str().trim_end_matches('/');
    let link = format!("{base_url}{}?code={}", purpose.page_path(), code.as_str());
    let content =
        mail::render_mail(mail_kind, language, &link, code.as_str()).map_err(ApiError::internal)?;

    queries::delete_codes(connection, purpose, email.as_str(), staff_id).await?;
    queries::insert_code(connection, &code, new_code).await?;
    mail::enqueue_mail(connection, &code.to_hash(), email, &content).await?;
    Ok(link)
}

pub async fn invite_owner(
    pool: &PgPool,
    public_url: &Url,
    email: &Email,
    language: Language,
) -> ApiResult<String> {
    let new_code = NewCode {
        mail_kind: MailKind::OwnerInvitation,
        email,
        staff_id: None,
        language,
    };
    let mut transaction = pool.begin().await?;
    let link = issue_code(&mut transaction, public_url, &new_code).await?;
    transaction.commit().await?;
    Ok(link)
}

/// Checks `code` without consuming it, so that a wrong one costs no password hash.
pub(super) async fn verify_code(
    pool: &PgPool,
    client_address: ClientAddress,
    purpose: CodePurpose,
    code: &Secret,
) -> ApiResult<StoredCode> {
    let attempt = Attempt {
        kind: AttemptKind::WrongCode,
        email: None,
        client_address,
    };
    attempt.check_limits(pool).await?;
    if let Some(stored_code) = queries::find_code(pool, purpose, code).await? {
        return Ok(stored_code);
    }
    attempt.count_against_limits(pool).await?;
    Err(build_invalid_code_error())
}

pub(super) async fn consume_code(connection: &mut PgConnection, code: &Secret) -> ApiResult<()> {
    let is_deleted = queries::delete_code(connection, code).await?;
    is_deleted
        .then_some(())
        .ok_or_else(build_invalid_code_error)
}

fn build_invalid_code_error() -> ApiError {
    ApiError::from(ErrorCode::InvalidOneTimeCode).with_field("oneTimeCode")
}
