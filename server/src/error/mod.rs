//! The one error type of the HTTP API.

mod code;

use std::borrow::Cow;
use std::fmt::Display;

use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use serde::Serialize;
use utoipa::ToSchema;

pub use code::ErrorCode;

pub type ApiResult<T> = Result<T, ApiError>;

/// The body of every error response.
#[derive(Clone, Debug, Serialize, ToSchema, thiserror::Error)]
#[schema(as = ErrorBody)]
#[error("{message}")]
pub struct ApiError {
    code: ErrorCode,
    #[schema(value_type = String)]
    message: Cow<'static, str>,
    /// The request field that caused the error.
    #[schema(required, value_type = Option<String>)]
    field: Option<Cow<'static, str>>,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<Cow<'static, str>>) -> Self {
        Self {
            code,
            message: message.into(),
            field: None,
        }
    }

    pub fn invalid_field(
        field: impl Into<Cow<'static, str>>,
        message: impl Into<Cow<'static, str>>,
    ) -> Self {
        Self::new(ErrorCode::InvalidRequest, message).with_field(field)
    }

    /// Logs `cause`, which must hold no user data, and hides it from the client.
    pub fn internal(cause: impl Display) -> Self {
        tracing::error!(%cause, "internal error");
        ErrorCode::InternalError.into()
    }

    pub fn with_field(mut self, field: impl Into<Cow<'static, str>>) -> Self {
        self.field = Some(field.into());
        self
    }

    pub fn code(&self) -> ErrorCode {
        self.code
    }
}

impl From<ErrorCode> for ApiError {
    fn from(code: ErrorCode) -> Self {
        Self::new(code, code.default_message())
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        let cause = describe_database_error(&error);
        if is_transient(&error) {
            tracing::warn!(cause, "database unavailable");
            ErrorCode::Unavailable.into()
        } else {
            Self::internal(cause)
        }
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.code.status()
    }

    fn error_response(&self) -> HttpResponse {
        let mut response = HttpResponse::build(self.status_code());
        if self.status_code() == StatusCode::UNAUTHORIZED {
            response.insert_header((header::WWW_AUTHENTICATE, "Bearer"));
        }
        response.json(self)
    }
}

/// Leaves out PostgreSQL's message, which can quote the values of a statement.
fn describe_database_error(error: &sqlx::Error) -> String {
    match error.as_database_error() {
        Some(error) => format!(
            "SQLSTATE {}, table {:?}, constraint {:?}",
            error.code().unwrap_or_default(),
            error.table(),
            error.constraint()
        ),
        None => error.to_string(),
    }
}

fn is_transient(error: &sqlx::Error) -> bool {
    // Connection exception, transaction rollback, insufficient resources, operator intervention,
    // a read-only standby, an idle transaction's timeout, a database that refuses connections.
    const SQLSTATE_PREFIXES: [&str; 7] = ["08", "40", "53", "57", "25006", "25P03", "55000"];
    match error {
        sqlx::Error::Io(_)
        | sqlx::Error::Tls(_)
        | sqlx::Error::Protocol(_)
        | sqlx::Error::PoolTimedOut
        | sqlx::Error::PoolClosed => true,
        sqlx::Error::Database(error) => error.code().is_some_and(|code| {
            SQLSTATE_PREFIXES
                .iter()
                .any(|prefix| code.starts_with(prefix))
        }),
        _ => false,
    }
}
