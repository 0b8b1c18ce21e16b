use std::time::Duration;

use actix_web::{HttpRequest, HttpResponse, get, web};
use actix_ws::{CloseCode, CloseReason, Message, MessageStream, Session};
use serde_json::json;
use sqlx::PgPool;
use tokio::time::{interval, timeout};
use tokio_util::sync::CancellationToken;
use utoipa_actix_web::service_config::ServiceConfig;

use super::model::{ServerEvent, SubscribeMessage};
use crate::auth::{AccessTokenKeys, authenticate_session};
use crate::domain::ids::SessionId;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::events::{EventType, Subscriptions};

const SUBSCRIBE_TIMEOUT: Duration = Duration::from_secs(10);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(20);
const SESSION_CHECK_TIMEOUT: Duration = Duration::from_secs(5);
const MAX_FRAME_BYTES: usize = 4096;

pub fn configure_public_routes(config: &mut ServiceConfig) {
    config.service(subscribe_to_events);
}

/// Receive live updates
///
/// A WebSocket. The client sends one `SubscribeMessage`; the server answers with a heartbeat, then
/// sends a `ServerEvent` for each change and a heartbeat every 20 seconds. It closes with code 1008
/// and an `ErrorCode` as the reason when the token, the session or the staff member is not valid.
#[utoipa::path(tag = "events", responses((status = 101, description = "The WebSocket is open")))]
#[get("/events")]
async fn subscribe_to_events(
    request: HttpRequest,
    payload: web::Payload,
    pool: web::Data<PgPool>,
    keys: web::Data<AccessTokenKeys>,
    subscriptions: web::Data<Subscriptions>,
    shutdown: web::Data<CancellationToken>,
) -> ApiResult<HttpResponse> {
    let (response, sender, messages) = actix_ws::handle(&request, payload)
        .map_err(|error| ApiError::new(ErrorCode::InvalidRequest, error.to_string()))?;
    let mut socket = Socket {
        sender,
        messages: messages.max_frame_size(MAX_FRAME_BYTES),
    };
    actix_web::rt::spawn(async move {
        let close_reason = tokio::select! {
            result = socket.stream_events(&pool, &keys, &subscriptions) => match result {
                Ok(()) => CloseCode::Normal.into(),
                Err(error) => build_close_reason(error.code()),
            },
            () = shutdown.cancelled() => CloseCode::Away.into(),
        };
        // Closing fails only if the client is already gone.
        let _ = socket.sender.close(Some(close_reason)).await;
    });
    Ok(response)
}

struct Socket {
    sender: Session,
    messages: MessageStream,
}

impl Socket {
    /// Returns `Ok` when the client disconnects.
    async fn stream_events(
        &mut self,
        pool: &PgPool,
        keys: &AccessTokenKeys,
        subscriptions: &Subscriptions,
    ) -> ApiResult<()> {
        let session_id = keys.verify_token(&self.receive_access_token().await?)?;
        let user = authenticate_session(pool, session_id).await?;
        let business_id = user.member.ok_or(ErrorCode::Forbidden)?.business_id;

        let mut events = subscriptions.subscribe(business_id);
        let mut heartbeats = interval(HEARTBEAT_INTERVAL);
        loop {
            let event_type = tokio::select! {
                biased;
                _ = heartbeats.tick() => EventType::Heartbeat,
                // A client that lags behind the channel reconnects and fetches the changes.
                event = events.recv() => event.map_err(|_| ErrorCode::Unavailable)?,
                text = self.receive_text() => match text {
                    Some(_) => continue,
                    None => return Ok(()),
                },
            };
            if matches!(event_type, EventType::Staff | EventType::Heartbeat) {
                check_session(pool, session_id).await?;
            }
            let message = json!(ServerEvent { event_type }).to_string();
            if self.sender.text(message).await.is_err() {
                return Ok(());
            }
        }
    }

    async fn receive_access_token(&mut self) -> ApiResult<String> {
        let text = timeout(SUBSCRIBE_TIMEOUT, self.receive_text()).await;
        let text = text.ok().flatten().ok_or(ErrorCode::Unauthenticated)?;
        let message: SubscribeMessage =
            serde_json::from_str(&text).map_err(|_| ErrorCode::Unauthenticated)?;
        Ok(message.access_token)
    }

    /// Answers pings while it waits. Returns `None` when the connection ends.
    async fn receive_text(&mut self) -> Option<String> {
        loop {
            match self.messages.recv().await?.ok()? {
                Message::Text(text) => return Some(text.into()),
                Message::Ping(bytes) => self.sender.pong(&bytes).await.ok()?,
                Message::Close(_) => return None,
                _ => {}
            }
        }
    }
}

/// A database outage keeps the socket open; the `Staff` event that follows it repeats the check.
async fn check_session(pool: &PgPool, session_id: SessionId) -> ApiResult<()> {
    match timeout(
        SESSION_CHECK_TIMEOUT,
        authenticate_session(pool, session_id),
    )
    .await
    {
        Ok(Err(error)) if error.code() != ErrorCode::Unavailable => Err(error),
        _ => Ok(()),
    }
}

fn build_close_reason(error_code: ErrorCode) -> CloseReason {
    let is_refusal = error_code.status().is_client_error();
    CloseReason {
        code: if is_refusal {
            CloseCode::Policy
        } else {
            CloseCode::Again
        },
        description: json!(error_code).as_str().map(str::to_owned),
    }
}
