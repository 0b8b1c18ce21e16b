use actix_web::{get, put, web};
use sqlx::PgPool;
use utoipa_actix_web::service_config::ServiceConfig;

use super::model::{BUNDLED_SNAPSHOT, NewRateSnapshot, PairRate, PairRatesRequest, RateSnapshot};
use super::queries;
use super::validation::{validate_pair_rates, validate_snapshot};
use crate::auth::{Member, Owner};
use crate::business::queries::{get_business, list_currencies};
use crate::error::ApiResult;
use crate::events::{EventPublisher, EventType};
use crate::http::{Json, Page};
use crate::ledger::lock_business;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_rates)
        .service(save_rates)
        .service(list_pair_rates)
        .service(replace_pair_rates);
}

/// The owner's latest snapshot, or the bundled one with its true date.
#[utoipa::path(tag = "rates", responses((status = 200, body = RateSnapshot)))]
#[get("/rates")]
async fn get_rates(member: Member, pool: web::Data<PgPool>) -> ApiResult<Json<RateSnapshot>> {
    let mut connection = pool.acquire().await?;
    let snapshot = queries::find_latest_snapshot(&mut connection, member.business_id).await?;
    Ok(Json(snapshot.unwrap_or_else(|| BUNDLED_SNAPSHOT.clone())))
}

/// Appends a snapshot. A currency that it omits has no quote from then on.
#[utoipa::path(
    tag = "rates",
    request_body = NewRateSnapshot,
    responses((status = 200, body = RateSnapshot))
)]
#[put("/rates")]
async fn save_rates(
    owner: Owner,
    pool: web::Data<PgPool>,
    events: web::Data<EventPublisher>,
    Json(request): Json<NewRateSnapshot>,
) -> ApiResult<Json<RateSnapshot>> {
    let mut connection = pool.acquire().await?;
    let currencies = list_currencies(&mut connection).await?;
    let known_codes: Vec<_> = currencies
        .into_iter()
        .map(|currency| currency.code)
        .collect();
    validate_snapshot(&request, &known_codes)?;

    let snapshot =
        queries::insert_snapshot(&mut connection, owner.business_id, owner.staff_id, request)
            .await?;
    events.publish(owner.business_id, EventType::Rates);
    Ok(Json(snapshot))
}

/// Every pair's buy and sell rate, in the owner's order.
#[utoipa::path(tag = "rates", responses((status = 200, body = Page<PairRate>)))]
#[get("/pair-rates")]
async fn list_pair_rates(
    member: Member,
    pool: web::Data<PgPool>,
) -> ApiResult<Json<Page<PairRate>>> {
    let mut connection = pool.acquire().await?;
    let pairs = queries::list_pair_rates(&mut connection, member.business_id).await?;
    Ok(Json(Page::from_all(pairs)))
}

/// Replaces the list of pairs.
#[utoipa::path(
    tag = "rates",
    request_body = PairRatesRequest,
    responses((status = 200, body = Page<PairRate>))
)]
#[put("/pair-rates")]
async fn replace_pair_rates(
    owner: Owner,
    pool: web::Data<PgPool>,
    events: web::Data<EventPublisher>,
    Json(request): Json<PairRatesRequest>,
) -> ApiResult<Json<Page<PairRate>>> {
    let business_id = owner.business_id;
    let mut transaction = pool.begin().await?;
    // Without the lock, two simultaneous requests would leave the union of their lists.
    lock_business(&mut transaction, business_id).await?;
    let business = get_business(&mut transaction, business_id).await?;
    let stored_pairs = queries::list_pair_rates(&mut transaction, business_id).await?;
    validate_pair_rates(&request.items, &stored_pairs, &business.currencies)?;

    queries::replace_pair_rates(&mut transaction, business_id, &request.items).await?;
    let pairs = queries::list_pair_rates(&mut transaction, business_id).await?;
    transaction.commit().await?;
    events.publish(business_id, EventType::PairRates);
    Ok(Json(Page::from_all(pairs)))
}
