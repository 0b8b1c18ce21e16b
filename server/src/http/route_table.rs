//! Answers unknown paths with 404 and unknown methods with 405, before authentication.

use std::collections::HashMap;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::{Method, header};
use actix_web::middleware::Next;
use actix_web::{HttpResponse, ResponseError, web};
use utoipa::openapi::{OpenApi, PathItem};

use crate::error::{ApiError, ErrorCode};

/// The allowed methods of each path pattern.
pub struct RouteTable(HashMap<String, Vec<Method>>);

impl RouteTable {
    pub fn new(document: &OpenApi) -> Self {
        let paths = document.paths.paths.iter();
        Self(
            paths
                .map(|(pattern, item)| (pattern.clone(), list_methods(item)))
                .collect(),
        )
    }
}

fn list_methods(item: &PathItem) -> Vec<Method> {
    [
        (Method::GET, &item.get),
        (Method::POST, &item.post),
        (Method::PUT, &item.put),
        (Method::PATCH, &item.patch),
        (Method::DELETE, &item.delete),
    ]
    .into_iter()
    .filter_map(|(method, operation)| operation.is_some().then_some(method))
    .collect()
}

pub async fn reject_unknown_route(
    table: web::Data<RouteTable>,
    request: ServiceRequest,
    next: Next<impl MessageBody + 'static>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let methods = request
        .match_pattern()
        .and_then(|pattern| table.0.get(&pattern));
    let response = match methods {
        Some(methods) if methods.contains(request.method()) => {
            return Ok(next.call(request).await?.map_into_left_body());
        }
        Some(methods) => HttpResponse::MethodNotAllowed()
            .insert_header(header::Allow(methods.clone()))
            .json(ApiError::new(
                ErrorCode::InvalidRequest,
                "The path does not support this method.",
            )),
        None => ApiError::new(ErrorCode::NotFound, "No route matches the path.").error_response(),
    };
    Ok(request.into_response(response).map_into_right_body())
}
