//! Middleware that wraps every route.

use std::time::{Duration, Instant};

use actix_cors::Cors;
use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::header;
use actix_web::middleware::{Condition, DefaultHeaders, Next};
use actix_web::{Result, web};

use crate::database::DatabaseStatus;
use crate::error::{ApiError, ErrorCode};

const SLOW_REQUEST_THRESHOLD: Duration = Duration::from_secs(1);
const CORS_MAX_AGE_SECONDS: usize = 3600;
/// Lets requests succeed between the database's return and the next probe of it.
const OUTAGE_GRACE_PERIOD: Duration = Duration::from_secs(1);

/// Logs the route pattern and never the URL, whose query can hold a customer's name or a code.
pub async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>> {
    let start = Instant::now();
    let method = request.method().clone();
    let route = request.match_pattern();
    let result = next.call(request).await;
    let status = match &result {
        Ok(response) => response.status(),
        Err(error) => error.as_response_error().status_code(),
    };
    let (method, status) = (method.as_str(), status.as_u16());
    let duration_ms = start.elapsed().as_micros() as f64 / 1000.0;
    if status >= 400 || start.elapsed() >= SLOW_REQUEST_THRESHOLD {
        tracing::info!(method, route, status, duration_ms, "request");
    } else {
        tracing::debug!(method, route, status, duration_ms, "request");
    }
    result
}

/// Answers 503 when the database stops responding without closing its connections. A fixed request
/// timeout would also abort long exports and imports.
pub async fn abort_on_database_outage(
    database_status: web::Data<DatabaseStatus>,
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>> {
    let outage = async {
        tokio::time::sleep(OUTAGE_GRACE_PERIOD).await;
        database_status.wait_until_unreachable().await;
    };
    tokio::select! {
        result = next.call(request) => result,
        () = outage => Err(ApiError::from(ErrorCode::Unavailable).into()),
    }
}

pub fn build_default_headers() -> DefaultHeaders {
    DefaultHeaders::new()
        .add((header::CACHE_CONTROL, "no-store"))
        .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
}

pub fn build_cors(origins: &[String]) -> Condition<Cors> {
    let cors = origins
        .iter()
        .fold(Cors::default(), |cors, origin| cors.allowed_origin(origin))
        .allow_any_method()
        .allow_any_header()
        .expose_headers([header::CONTENT_DISPOSITION])
        .max_age(CORS_MAX_AGE_SECONDS);
    Condition::new(!origins.is_empty(), cors)
}
