use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::header::AUTHORIZATION;
use actix_web::middleware::Next;
use actix_web::{HttpMessage, web};
use sqlx::PgPool;
use uuid::Uuid;

use super::{AccessTokenKeys, Member, SignedInUser};
use crate::domain::ids::{SessionId, UserId};
use crate::domain::staff::{StaffRole, StaffStatus};
use crate::error::{ApiResult, ErrorCode};

/// Runs before any extractor, so 401 and `staff_disabled` precede every other error.
pub async fn authenticate_request(
    pool: web::Data<PgPool>,
    keys: web::Data<AccessTokenKeys>,
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let session_id = keys.verify_token(get_bearer_token(&request).unwrap_or_default())?;
    let user = authenticate_session(&pool, session_id).await?;
    request.extensions_mut().insert(user);
    next.call(request).await
}

/// Checks, in one query, that the session and its staff member are still active.
pub async fn authenticate_session(pool: &PgPool, session_id: SessionId) -> ApiResult<SignedInUser> {
    let row = sqlx::query_as!(
        SessionRow,
        r#"SELECT s.user_id, u.email, u.display_name, m.id AS "staff_id?",
                  m.business_id AS "business_id?", m.role AS "role?", m.can_void AS "can_void?",
                  m.status AS "status?"
           FROM sessions s
           JOIN users u ON u.id = s.user_id
           LEFT JOIN staff_members m ON m.user_id = s.user_id
           WHERE s.id = $1 AND s.expires_at > now()"#,
        session_id.0
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ErrorCode::Unauthenticated)?;

    if row.status == Some(StaffStatus::Disabled) {
        return Err(ErrorCode::StaffDisabled.into());
    }
    Ok(SignedInUser {
        member: row.to_member(session_id),
        user_id: row.user_id,
        email: row.email,
        session_id,
    })
}

/// The optional columns are null together, before business setup.
struct SessionRow {
    user_id: UserId,
    email: String,
    display_name: String,
    staff_id: Option<Uuid>,
    business_id: Option<Uuid>,
    role: Option<StaffRole>,
    can_void: Option<bool>,
    status: Option<StaffStatus>,
}

impl SessionRow {
    fn to_member(&self, session_id: SessionId) -> Option<Member> {
        Some(Member {
            business_id: self.business_id?.into(),
            staff_id: self.staff_id?.into(),
            session_id,
            role: self.role?,
            can_void: self.can_void?,
            display_name: self.display_name.clone(),
        })
    }
}

fn get_bearer_token(request: &ServiceRequest) -> Option<&str> {
    let header = request.headers().get(AUTHORIZATION)?.to_str().ok()?;
    let (scheme, token) = header.split_once(' ')?;
    scheme.eq_ignore_ascii_case("Bearer").then_some(token)
}
