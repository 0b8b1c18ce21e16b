use actix_web::http::StatusCode;
use actix_web::{HttpResponse, get, patch, post, web};
use sqlx::PgPool;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::model::{NewStaffMember, StaffMember, StaffMemberPatch};
use super::queries;
use crate::auth::one_time_codes::queries::delete_codes;
use crate::auth::one_time_codes::{NewCode, issue_code};
use crate::auth::{Member, Owner};
use crate::config::Config;
use crate::domain::ids::StaffId;
use crate::domain::one_time_code::CodePurpose;
use crate::domain::staff::StaffStatus;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::events::{EventPublisher, EventType};
use crate::http::{Json, Page, PageQuery, Path, Query};
use crate::mail::{MailKind, MailWorker};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_staff_members)
        .service(invite_staff_member)
        .service(update_staff_member);
}

/// List the staff of the business
#[utoipa::path(tag = "staff", params(PageQuery), responses((status = 200, body = Page<StaffMember>)))]
#[get("/staff")]
async fn list_staff_members(
    reader: Member,
    pool: web::Data<PgPool>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<StaffMember>>> {
    let (cursor, fetch_count) = (page.parse_cursor()?, page.limit.get_fetch_count());
    let mut connection = pool.acquire().await?;
    let mut members =
        queries::list_staff_members(&mut connection, reader.business_id, cursor, fetch_count)
            .await?;
    if !reader.is_owner() {
        members
            .iter_mut()
            .filter(|member| member.id != reader.staff_id)
            .for_each(StaffMember::redact_private_fields);
    }
    Ok(Json(Page::from_rows(members, page.limit, |last| {
        last.id.0.to_string()
    })))
}

/// Invite a staff member by email
#[utoipa::path(
    tag = "staff",
    responses(
        (status = 201, description = "The invitation is queued", body = StaffMember),
        (status = 200, description = "It replaces an earlier invitation", body = StaffMember),
    )
)]
#[post("/staff")]
async fn invite_staff_member(
    owner: Owner,
    pool: web::Data<PgPool>,
    config: web::Data<Config>,
    events: web::Data<EventPublisher>,
    mail_worker: web::Data<MailWorker>,
    Json(request): Json<NewStaffMember>,
) -> ApiResult<HttpResponse> {
    let (business_id, email) = (owner.business_id, &request.email);
    let new_id = StaffId(Uuid::now_v7());
    let mut transaction = pool.begin().await?;
    let staff_id = queries::upsert_invited_member(&mut transaction, business_id, new_id, email)
        .await?
        .ok_or_else(|| ApiError::from(ErrorCode::EmailInUse).with_field("email"))?;
    let new_code = NewCode {
        mail_kind: MailKind::StaffInvitation {
            inviter_name: &owner.display_name,
            business_name: &queries::get_business_name(&mut transaction, business_id).await?,
        },
        email,
        staff_id: Some(staff_id),
        language: request.language.unwrap_or_default(),
    };
    issue_code(&mut transaction, &config.public_url, &new_code).await?;
    let member = queries::get_staff_member(&mut transaction, business_id, staff_id).await?;
    transaction.commit().await?;

    mail_worker.notify_queued();
    events.publish(business_id, EventType::Staff);
    let status = if staff_id == new_id {
        StatusCode::CREATED
    } else {
        StatusCode::OK
    };
    Ok(HttpResponse::build(status).json(member))
}

/// Disable or enable a staff member, or change the right to void
#[utoipa::path(tag = "staff", responses((status = 200, body = StaffMember)))]
#[patch("/staff/{id}")]
async fn update_staff_member(
    owner: Owner,
    pool: web::Data<PgPool>,
    events: web::Data<EventPublisher>,
    id: Path<Uuid>,
    Json(patch): Json<StaffMemberPatch>,
) -> ApiResult<Json<StaffMember>> {
    let (business_id, staff_id) = (owner.business_id, StaffId(*id));
    let mut transaction = pool.begin().await?;
    let email = queries::lock_staff_member(&mut transaction, business_id, staff_id)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    let mut member = queries::get_staff_member(&mut transaction, business_id, staff_id).await?;
    member.apply_patch(&patch)?;
    queries::update_staff_member(&mut transaction, &member).await?;
    if member.status == StaffStatus::Disabled {
        delete_codes(
            &mut transaction,
            CodePurpose::Invitation,
            &email,
            Some(staff_id),
        )
        .await?;
        member.invitation_mail_status = None;
    }
    transaction.commit().await?;
    events.publish(business_id, EventType::Staff);
    Ok(Json(member))
}
