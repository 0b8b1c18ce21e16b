use actix_web::{HttpResponse, delete, get, post, web};
use sqlx::{PgPool, PgTransaction};
use uuid::Uuid;

use super::model::{LoginRequest, RefreshRequest, Session, TokenPair};
use super::{issue_tokens, queries, start_session};
use crate::auth::users::verify_credentials;
use crate::auth::{AccessTokenKeys, Owner, PasswordHasher, Secret};
use crate::error::{ApiResult, ErrorCode};
use crate::events::{EventPublisher, EventType};
use crate::http::{ClientAddress, Json, Page, PageQuery, Path, Query};

/// Sign in with an email address and a password
#[utoipa::path(tag = "auth", responses((status = 200, body = TokenPair)))]
#[post("/auth/login")]
pub async fn log_in(
    client_address: ClientAddress,
    pool: web::Data<PgPool>,
    hasher: web::Data<PasswordHasher>,
    keys: web::Data<AccessTokenKeys>,
    Json(request): Json<LoginRequest>,
) -> ApiResult<Json<TokenPair>> {
    let email = request.email.as_str();
    let user = verify_credentials(&pool, &hasher, client_address, email, request.password).await?;
    if user.is_disabled {
        return Err(ErrorCode::StaffDisabled.into());
    }
    let mut transaction = pool.begin().await?;
    let tokens =
        start_session(&mut transaction, &keys, &user, request.device_name.as_ref()).await?;
    transaction.commit().await?;
    Ok(Json(tokens))
}

/// Exchange a refresh token for the next pair of tokens
#[utoipa::path(tag = "auth", responses((status = 200, body = TokenPair)))]
#[post("/auth/refresh")]
pub async fn refresh_session(
    pool: web::Data<PgPool>,
    keys: web::Data<AccessTokenKeys>,
    events: web::Data<EventPublisher>,
    Json(request): Json<RefreshRequest>,
) -> ApiResult<Json<TokenPair>> {
    let mut transaction = pool.begin().await?;
    let token = queries::lock_session_by_token(&mut transaction, &request.refresh_token)
        .await?
        .ok_or(ErrorCode::Unauthenticated)?;
    if token.is_superseded {
        tracing::warn!(session_id = %token.session_id.0, "superseded refresh token reused");
        end_session(transaction, &events, &request.refresh_token).await?;
        return Err(ErrorCode::Unauthenticated.into());
    }
    if token.is_staff_disabled {
        return Err(ErrorCode::StaffDisabled.into());
    }
    queries::extend_session(&mut transaction, &token).await?;
    let tokens = issue_tokens(
        &mut transaction,
        &keys,
        token.user_id,
        token.session_id,
        token.generation + 1,
    )
    .await?;
    transaction.commit().await?;
    Ok(Json(tokens))
}

/// Revoke the session of a refresh token
#[utoipa::path(tag = "auth", responses((status = 204, description = "The session no longer exists")))]
#[post("/auth/logout")]
pub async fn log_out(
    pool: web::Data<PgPool>,
    events: web::Data<EventPublisher>,
    Json(request): Json<RefreshRequest>,
) -> ApiResult<HttpResponse> {
    end_session(pool.begin().await?, &events, &request.refresh_token).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// List the signed-in phones of the business
#[utoipa::path(tag = "sessions", params(PageQuery), responses((status = 200, body = Page<Session>)))]
#[get("/sessions")]
pub async fn list_sessions(
    owner: Owner,
    pool: web::Data<PgPool>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<Session>>> {
    let (cursor, fetch_count) = (page.parse_cursor()?, page.limit.get_fetch_count());
    let mut connection = pool.acquire().await?;
    let rows = queries::list_sessions(&mut connection, &owner, cursor, fetch_count).await?;
    Ok(Json(Page::from_rows(rows, page.limit, |last| {
        last.id.0.to_string()
    })))
}

/// Sign a phone out
#[utoipa::path(tag = "sessions", responses((status = 204, description = "The session is revoked")))]
#[delete("/sessions/{id}")]
pub async fn revoke_session(
    owner: Owner,
    pool: web::Data<PgPool>,
    events: web::Data<EventPublisher>,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut connection = pool.acquire().await?;
    if !queries::delete_session(&mut connection, owner.business_id, id.0.into()).await? {
        return Err(ErrorCode::NotFound.into());
    }
    events.publish(owner.business_id, EventType::Staff);
    Ok(HttpResponse::NoContent().finish())
}

async fn end_session(
    mut transaction: PgTransaction<'_>,
    events: &EventPublisher,
    refresh_token: &Secret,
) -> sqlx::Result<()> {
    let business_id = queries::delete_session_by_token(&mut transaction, refresh_token).await?;
    transaction.commit().await?;
    if let Some(business_id) = business_id {
        events.publish(business_id, EventType::Staff);
    }
    Ok(())
}
