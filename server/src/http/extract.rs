//! Extractors that refuse input with the API's error body and name the field at fault.

use std::fmt::Display;
use std::future::{Ready, ready};

use actix_web::body::BoxBody;
use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpRequest, HttpResponse, Responder, body};
use derive_more::Deref;
use futures_util::future::LocalBoxFuture;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Deserializer, Serialize};

use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_JSON_BYTES: usize = 64 * 1024;

/// A JSON request or response body.
#[derive(Deref)]
pub struct Json<T>(pub T);

impl<T: DeserializeOwned> FromRequest for Json<T> {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(_: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let stream = body::BodyStream::new(payload.take());
        Box::pin(async move {
            let bytes = body::to_bytes_limited(stream, MAX_JSON_BYTES)
                .await
                .map_err(|_| {
                    let message = format!("The JSON body exceeds {MAX_JSON_BYTES} bytes.");
                    ApiError::new(ErrorCode::PayloadTooLarge, message)
                })?
                .map_err(build_request_error)?;
            parse_json_object(&bytes).map(Self)
        })
    }
}

impl<T: Serialize> Responder for Json<T> {
    type Body = BoxBody;

    fn respond_to(self, _: &HttpRequest) -> HttpResponse {
        HttpResponse::Ok().json(self.0)
    }
}

#[derive(Deref)]
pub struct Query<T>(pub T);

impl<T: DeserializeOwned> FromRequest for Query<T> {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let pairs = url::form_urlencoded::parse(request.query_string().as_bytes());
        let result = serde_path_to_error::deserialize(serde_urlencoded::Deserializer::new(pairs));
        ready(result.map(Self).map_err(build_field_error))
    }
}

#[derive(Deref)]
pub struct Path<T>(pub T);

impl<T: DeserializeOwned> FromRequest for Path<T> {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let result = request.match_info().load();
        ready(result.map(Self).map_err(build_request_error))
    }
}

/// For a PATCH field with `#[serde(default)]`: `None` means absent. On an `Option<Option<T>>`,
/// null becomes `Some(None)`; on an `Option<T>`, null is refused.
pub fn deserialize_present<'de, T: Deserialize<'de>, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<T>, D::Error> {
    T::deserialize(deserializer).map(Some)
}

fn parse_json_object<T: DeserializeOwned>(bytes: &[u8]) -> ApiResult<T> {
    // Serde would also read a struct from an array, by position.
    if !bytes.trim_ascii_start().starts_with(b"{") {
        return Err(build_request_error("The body must be a JSON object."));
    }
    let mut deserializer = serde_json::Deserializer::from_slice(bytes);
    let value = serde_path_to_error::deserialize(&mut deserializer).map_err(build_field_error)?;
    deserializer.end().map_err(build_request_error)?;
    Ok(value)
}

fn build_request_error(cause: impl Display) -> ApiError {
    ApiError::new(ErrorCode::InvalidRequest, cause.to_string())
}

fn build_field_error(error: serde_path_to_error::Error<impl Display>) -> ApiError {
    let path = error.path().to_string();
    let cause = error.inner().to_string();
    // Serde reports a missing field at its parent's path, and names it only in the message.
    let missing_field = cause
        .strip_prefix("missing field `")
        .and_then(|rest| rest.split('`').next());
    let field = match (path.as_str(), missing_field) {
        ("." | "?", None) => return build_request_error(cause),
        (".", Some(name)) => name.to_owned(),
        (_, Some(name)) => format!("{path}.{name}"),
        (_, None) => path,
    };
    let message = format!("{field}: {cause}");
    ApiError::invalid_field(field, message)
}
