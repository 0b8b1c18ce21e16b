use actix_web::{get, web};
use serde::Serialize;
use sqlx::{Connection, PgPool};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::{ApiResult, ErrorCode};
use crate::http::Json;

pub fn configure_public_routes(config: &mut ServiceConfig) {
    config.service(get_health);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum HealthStatus {
    Ok,
}

#[derive(Serialize, ToSchema)]
struct Health {
    #[schema(inline)]
    status: HealthStatus,
}

/// Check that the database answers
#[utoipa::path(tag = "health", responses((status = 200, body = Health)))]
#[get("/health")]
async fn get_health(pool: web::Data<PgPool>) -> ApiResult<Json<Health>> {
    let ping = async { pool.acquire().await?.ping().await };
    ping.await.map_err(|_| ErrorCode::Unavailable)?;
    Ok(Json(Health {
        status: HealthStatus::Ok,
    }))
}
