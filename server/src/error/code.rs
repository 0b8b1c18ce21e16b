use actix_web::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

/// The stable identifier of an error, which clients translate.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    Unauthenticated,
    InvalidCredentials,
    Forbidden,
    StaffDisabled,
    NotFound,
    NegativeBalance,
    AccountArchived,
    AlreadyVoided,
    AlreadyDecided,
    CurrencyInUse,
    EmailInUse,
    PayloadTooLarge,
    InvalidAmount,
    InvalidCommission,
    CommissionExceedsAmount,
    InvalidRate,
    InvalidConvertedAmount,
    SameCurrency,
    SameAccount,
    CurrencyInactive,
    BalanceLimitExceeded,
    InvalidOneTimeCode,
    InvalidPhoto,
    PhotoLimitExceeded,
    InvalidImport,
    RateLimited,
    InternalError,
    Unavailable,
}

impl ErrorCode {
    pub fn status(self) -> StatusCode {
        match self {
            Self::InvalidRequest => StatusCode::BAD_REQUEST,
            Self::Unauthenticated | Self::InvalidCredentials => StatusCode::UNAUTHORIZED,
            Self::Forbidden | Self::StaffDisabled => StatusCode::FORBIDDEN,
            Self::NotFound => StatusCode::NOT_FOUND,
            Self::NegativeBalance
            | Self::AccountArchived
            | Self::AlreadyVoided
            | Self::AlreadyDecided
            | Self::CurrencyInUse
            | Self::EmailInUse => StatusCode::CONFLICT,
            Self::PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::InvalidAmount
            | Self::InvalidCommission
            | Self::CommissionExceedsAmount
            | Self::InvalidRate
            | Self::InvalidConvertedAmount
            | Self::SameCurrency
            | Self::SameAccount
            | Self::CurrencyInactive
            | Self::BalanceLimitExceeded
            | Self::InvalidOneTimeCode
            | Self::InvalidPhoto
            | Self::PhotoLimitExceeded
            | Self::InvalidImport => StatusCode::UNPROCESSABLE_ENTITY,
            Self::RateLimited => StatusCode::TOO_MANY_REQUESTS,
            Self::InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            Self::Unavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }

    pub fn default_message(self) -> &'static str {
        match self {
            Self::InvalidRequest => "The request is invalid.",
            Self::Unauthenticated => "The token is missing, invalid, expired or revoked.",
            Self::InvalidCredentials => "The email address or password is incorrect.",
            Self::Forbidden => "The signed-in user lacks permission for this request.",
            Self::StaffDisabled => "The staff member is disabled.",
            Self::NotFound => "The resource does not exist.",
            Self::NegativeBalance => "The request would take a balance below zero.",
            Self::AccountArchived => "The account is archived.",
            Self::AlreadyVoided => "The transaction is already voided.",
            Self::AlreadyDecided => "The approval request is already decided.",
            Self::CurrencyInUse => "An account has a non-zero balance in the currency.",
            Self::EmailInUse => "The email address already belongs to a user.",
            Self::PayloadTooLarge => "The request body exceeds the size limit.",
            Self::InvalidAmount => "The amount is out of range.",
            Self::InvalidCommission => "The commission is invalid.",
            Self::CommissionExceedsAmount => "The commission must be less than the amount.",
            Self::InvalidRate => "The rate is invalid.",
            Self::InvalidConvertedAmount => "The converted amount is out of range.",
            Self::SameCurrency => "The two currencies must differ.",
            Self::SameAccount => "The two accounts must differ.",
            Self::CurrencyInactive => "The currency is not active for the business.",
            Self::BalanceLimitExceeded => "The request would take a balance past its limit.",
            Self::InvalidOneTimeCode => "The one-time code is unknown, expired or already used.",
            Self::InvalidPhoto => "The file is not a complete JPEG within the size limits.",
            Self::PhotoLimitExceeded => "The transaction has the maximum number of photos.",
            Self::InvalidImport => "The import file is invalid.",
            Self::RateLimited => "Too many attempts. Retry later.",
            Self::InternalError => "The server failed to process the request.",
            Self::Unavailable => "The service is temporarily unavailable. Retry later.",
        }
    }
}
