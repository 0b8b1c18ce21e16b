use actix_web::{HttpResponse, post, web};
use sqlx::{PgPool, PgTransaction};

use super::model::{
    AcceptInviteRequest, ChangePasswordRequest, PasswordResetRequest, ResetPasswordRequest,
};
use super::{User, queries, verify_credentials};
use crate::auth::one_time_codes::{self, NewCode};
use crate::auth::rate_limit::{self, Attempt, AttemptKind};
use crate::auth::sessions::{self, TokenPair, start_session};
use crate::auth::{AccessTokenKeys, PasswordHasher, SignedInUser};
use crate::config::Config;
use crate::domain::ids::SessionId;
use crate::domain::one_time_code::CodePurpose::{Invitation, PasswordReset};
use crate::error::{ApiResult, ErrorCode};
use crate::events::{EventPublisher, EventType};
use crate::http::{ClientAddress, Json};
use crate::mail::{MailKind, MailWorker};

/// Create a user from an invitation and sign in
#[utoipa::path(tag = "auth", responses((status = 200, body = TokenPair)))]
#[post("/auth/accept-invite")]
pub async fn accept_invite(
    client_address: ClientAddress,
    pool: web::Data<PgPool>,
    hasher: web::Data<PasswordHasher>,
    keys: web::Data<AccessTokenKeys>,
    events: web::Data<EventPublisher>,
    Json(request): Json<AcceptInviteRequest>,
) -> ApiResult<Json<TokenPair>> {
    let code = &request.one_time_code;
    let invitation = one_time_codes::verify_code(&pool, client_address, Invitation, code).await?;
    let password_hash = hasher.hash_password(request.password).await?;

    let mut transaction = pool.begin().await?;
    // Disabling and resending lock the member before the code; the same order avoids a deadlock.
    let business_id = match invitation.staff_id {
        Some(staff_id) => Some(queries::lock_staff_member(&mut transaction, staff_id).await?),
        None => None,
    };
    one_time_codes::consume_code(&mut transaction, code).await?;
    let (email, display_name) = (&invitation.email, &request.display_name);
    let user_id = queries::insert_user(&mut transaction, email, display_name, &password_hash)
        .await?
        .ok_or(ErrorCode::EmailInUse)?;
    if let Some(staff_id) = invitation.staff_id {
        queries::activate_staff_member(&mut transaction, staff_id, user_id).await?;
    }
    let user = User {
        id: user_id,
        password_hash,
        business_id,
        is_disabled: false,
    };
    let tokens =
        start_session(&mut transaction, &keys, &user, request.device_name.as_ref()).await?;
    commit_user_change(transaction, &events, &user).await?;
    Ok(Json(tokens))
}

/// Mail a password reset link
///
/// The answer is the same whether or not the address belongs to a user.
#[utoipa::path(tag = "auth", responses((status = 204, description = "The request is accepted")))]
#[post("/auth/request-password-reset")]
pub async fn request_password_reset(
    client_address: ClientAddress,
    pool: web::Data<PgPool>,
    config: web::Data<Config>,
    mail_worker: web::Data<MailWorker>,
    Json(request): Json<PasswordResetRequest>,
) -> ApiResult<HttpResponse> {
    let email = request.email.as_str();
    let attempt = Attempt {
        kind: AttemptKind::ResetRequest,
        email: Some(email),
        client_address,
    };

    // One commit for known and unknown addresses alike, since the commit dominates the timing.
    let mut transaction = pool.begin().await?;
    rate_limit::lock_attempts(&mut transaction, email).await?;
    attempt.check_limits(&mut *transaction).await?;
    attempt.count_against_limits(&mut *transaction).await?;
    let user = queries::find_user(&mut *transaction, email).await?;
    if user.is_some_and(|user| !user.is_disabled) {
        let new_code = NewCode {
            mail_kind: MailKind::PasswordReset,
            email: &request.email,
            staff_id: None,
            language: request.language.unwrap_or_default(),
        };
        one_time_codes::issue_code(&mut transaction, &config.public_url, &new_code).await?;
    }
    transaction.commit().await?;
    mail_worker.notify_queued();
    Ok(HttpResponse::NoContent().finish())
}

/// Set a new password with a mailed code, and revoke every session of the user
#[utoipa::path(tag = "auth", responses((status = 204, description = "The password is changed")))]
#[post("/auth/reset-password")]
pub async fn reset_password(
    client_address: ClientAddress,
    pool: web::Data<PgPool>,
    hasher: web::Data<PasswordHasher>,
    events: web::Data<EventPublisher>,
    Json(request): Json<ResetPasswordRequest>,
) -> ApiResult<HttpResponse> {
    let code = &request.one_time_code;
    let reset = one_time_codes::verify_code(&pool, client_address, PasswordReset, code).await?;
    let password_hash = hasher.hash_password(request.password).await?;

    let mut transaction = pool.begin().await?;
    one_time_codes::consume_code(&mut transaction, code).await?;
    let user = queries::find_user(&mut *transaction, &reset.email)
        .await?
        .ok_or(ErrorCode::InvalidOneTimeCode)?;
    replace_password(&mut transaction, &reset.email, &user, &password_hash, None).await?;
    commit_user_change(transaction, &events, &user).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Change the password, and revoke the user's other sessions
#[utoipa::path(tag = "auth", responses((status = 204, description = "The password is changed")))]
#[post("/auth/change-password")]
pub async fn change_password(
    caller: SignedInUser,
    client_address: ClientAddress,
    pool: web::Data<PgPool>,
    hasher: web::Data<PasswordHasher>,
    events: web::Data<EventPublisher>,
    Json(request): Json<ChangePasswordRequest>,
) -> ApiResult<HttpResponse> {
    let (email, password) = (&caller.email, request.current_password);
    let user = verify_credentials(&pool, &hasher, client_address, email, password).await?;
    let password_hash = hasher.hash_password(request.new_password).await?;

    let mut transaction = pool.begin().await?;
    replace_password(
        &mut transaction,
        email,
        &user,
        &password_hash,
        Some(caller.session_id),
    )
    .await?;
    commit_user_change(transaction, &events, &user).await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn replace_password(
    transaction: &mut PgTransaction<'_>,
    email: &str,
    user: &User,
    new_password_hash: &str,
    retained_session_id: Option<SessionId>,
) -> ApiResult<()> {
    one_time_codes::queries::delete_codes(transaction, PasswordReset, email, None).await?;
    if !queries::update_password_hash(transaction, user, new_password_hash).await? {
        return Err(ErrorCode::InvalidCredentials.into());
    }
    sessions::queries::delete_user_sessions(transaction, user.id, retained_session_id).await?;
    Ok(rate_limit::clear_attempts(transaction, email).await?)
}

async fn commit_user_change(
    transaction: PgTransaction<'_>,
    events: &EventPublisher,
    user: &User,
) -> sqlx::Result<()> {
    transaction.commit().await?;
    if let Some(business_id) = user.business_id {
        events.publish(business_id, EventType::Staff);
    }
    Ok(())
}
