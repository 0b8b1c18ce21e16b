use actix_web::{HttpResponse, get, patch, post, web};
use sqlx::PgPool;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::model::{Business, BusinessPatch, Currency, Me, NewBusiness};
use super::queries;
use crate::auth::{Owner, SignedInUser};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::events::{EventPublisher, EventType};
use crate::http::{Json, Page};
use crate::{ledger, staff};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_me)
        .service(create_business)
        .service(update_business)
        .service(list_currencies);
}

/// Get the signed-in user's staff record and business
#[utoipa::path(tag = "business", responses((status = 200, body = Me)))]
#[get("/me")]
async fn get_me(user: SignedInUser, pool: web::Data<PgPool>) -> ApiResult<Json<Me>> {
    let mut me = Me {
        email: user.email,
        staff_member: None,
        business: None,
    };
    if let Some(member) = user.member {
        let mut connection = pool.acquire().await?;
        me.staff_member = Some(
            staff::queries::get_staff_member(&mut connection, member.business_id, member.staff_id)
                .await?,
        );
        me.business = Some(queries::get_business(&mut connection, member.business_id).await?);
    }
    Ok(Json(me))
}

/// Set up the signed-in owner's business
#[utoipa::path(
    tag = "business",
    request_body = NewBusiness,
    responses(
        (status = 201, description = "The business is created", body = Business),
        (status = 200, description = "The same request already created it", body = Business),
    )
)]
#[post("/business")]
async fn create_business(
    user: SignedInUser,
    pool: web::Data<PgPool>,
    request: ApiResult<Json<NewBusiness>>,
) -> ApiResult<HttpResponse> {
    if user.member.is_some_and(|member| !member.is_owner()) {
        return Err(ErrorCode::Forbidden.into());
    }
    let request = request?;

    let mut transaction = pool.begin().await?;
    let currency_table = queries::list_currencies(&mut transaction).await?;
    let business = Business::new(Uuid::now_v7().into(), &request, &currency_table)?;

    queries::lock_user(&mut transaction, user.user_id).await?;
    if let Some(existing_id) = queries::find_business_id(&mut transaction, user.user_id).await? {
        let existing = queries::get_business(&mut transaction, existing_id).await?;
        if !existing.has_same_setup(&business) {
            return Err(ApiError::new(
                ErrorCode::Forbidden,
                "The user already has a business.",
            ));
        }
        return Ok(HttpResponse::Ok().json(existing));
    }
    queries::upsert_business(&mut transaction, &business).await?;
    staff::queries::insert_owner(&mut transaction, business.id, user.user_id).await?;
    ledger::create_counter(&mut transaction, business.id).await?;
    let created = queries::get_business(&mut transaction, business.id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(created))
}

/// Change the business's settings
#[utoipa::path(tag = "business", responses((status = 200, body = Business)))]
#[patch("/business")]
async fn update_business(
    owner: Owner,
    pool: web::Data<PgPool>,
    events: web::Data<EventPublisher>,
    Json(patch): Json<BusinessPatch>,
) -> ApiResult<Json<Business>> {
    let mut transaction = pool.begin().await?;
    // Keeps a transaction from being posted in a currency between the check and its deactivation.
    ledger::lock_business(&mut transaction, owner.business_id).await?;
    let mut business = queries::get_business(&mut transaction, owner.business_id).await?;
    let mut deactivated_codes = business.currencies.clone();
    business.apply_patch(patch, &queries::list_currencies(&mut transaction).await?)?;
    deactivated_codes.retain(|code| !business.is_currency_active(code));

    if let Some(code) =
        ledger::find_currency_in_use(&mut transaction, business.id, &deactivated_codes).await?
    {
        let message = format!("{code} cannot be deactivated: an account has a balance in it.");
        return Err(ApiError::new(ErrorCode::CurrencyInUse, message).with_field("currencies"));
    }
    queries::upsert_business(&mut transaction, &business).await?;
    transaction.commit().await?;
    events.publish(business.id, EventType::Business);
    Ok(Json(business))
}

/// List every currency, on one page
#[utoipa::path(tag = "business", responses((status = 200, body = Page<Currency>)))]
#[get("/currencies")]
async fn list_currencies(
    _user: SignedInUser,
    pool: web::Data<PgPool>,
) -> ApiResult<Json<Page<Currency>>> {
    let mut connection = pool.acquire().await?;
    let currencies = queries::list_currencies(&mut connection).await?;
    Ok(Json(Page::from_all(currencies)))
}
