//! Gzip for JSON. Actix's own middleware is fixed at level 1, which is too weak for a first sync,
//! and it also encodes bodies that are too small to gain from it.

use std::io::{self, Write};

use actix_web::body::{self, MessageBody};
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::header::{self, AcceptEncoding, Encoding, HeaderValue};
use actix_web::middleware::Next;
use actix_web::{HttpMessage, HttpResponse, web};
use flate2::Compression;
use flate2::write::GzEncoder;

use crate::error::{ApiError, ApiResult};

/// Below this size, gzip costs more processor time than it saves on the network.
const MIN_COMPRESSED_BYTES: u64 = 4096;
/// Above this size, encoding would delay the worker's other requests.
const MAX_INLINE_BYTES: usize = 64 * 1024;

pub async fn compress_response(
    request: ServiceRequest,
    next: Next<impl MessageBody + 'static>,
) -> actix_web::Result<ServiceResponse> {
    let (request, mut response) = next.call(request).await?.map_into_boxed_body().into_parts();
    if is_large_json(&response) {
        response
            .headers_mut()
            .append(header::VARY, header::ACCEPT_ENCODING.into());
        let supported = [Encoding::gzip(), Encoding::identity()];
        let accepted = request.get_header::<AcceptEncoding>();
        if accepted.and_then(|header| header.negotiate(supported.iter())) == Some(Encoding::gzip())
        {
            response = encode_response(response).await?;
        }
    }
    Ok(ServiceResponse::new(request, response))
}

fn is_large_json(response: &HttpResponse) -> bool {
    let content_type = response.headers().get(header::CONTENT_TYPE);
    matches!(
        response.body().size(),
        body::BodySize::Sized(MIN_COMPRESSED_BYTES..)
    ) && content_type.is_some_and(|value| value == "application/json")
}

async fn encode_response(response: HttpResponse) -> ApiResult<HttpResponse> {
    let (mut response, body) = response.into_parts();
    let bytes = body::to_bytes(body).await.map_err(ApiError::internal)?;
    let encoded = if bytes.len() <= MAX_INLINE_BYTES {
        encode_gzip(&bytes)
    } else {
        web::block(move || encode_gzip(&bytes))
            .await
            .map_err(ApiError::internal)?
    };
    response
        .headers_mut()
        .insert(header::CONTENT_ENCODING, HeaderValue::from_static("gzip"));
    Ok(response.set_body(encoded.map_err(ApiError::internal)?.boxed()))
}

fn encode_gzip(bytes: &[u8]) -> io::Result<Vec<u8>> {
    let mut encoder = GzEncoder::new(Vec::new(), Compression::default());
    encoder.write_all(bytes)?;
    encoder.finish()
}
