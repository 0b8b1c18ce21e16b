//! What callers ask the ledger to write, and the rules that need no stored data.

use jiff::{SignedDuration, Timestamp};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::breakdown::{BreakdownError, CommissionType, RateDirection, TransactionType};
use crate::domain::ids::{BusinessId, StaffId};
use crate::domain::money::CurrencyCode;
use crate::domain::text::{LongText, Reason};
use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_OCCURRED_AT_AGE: SignedDuration = SignedDuration::from_hours(30 * 24);
/// The precision of PostgreSQL. With more digits, a response would differ from later reads.
const MICROSECOND: i32 = 1_000;
/// The precision of server times. Further digits would only enlarge the change feed.
pub(super) const MILLISECOND: i32 = 1_000_000;

#[derive(Debug, Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewTransaction {
    /// The idempotency key: repeating it returns the original transaction.
    pub client_id: Uuid,
    #[serde(rename = "type")]
    pub transaction_type: TransactionType,
    pub account_id: Uuid,
    /// The receiver. Transfers only.
    pub to_account_id: Option<Uuid>,
    pub currency: CurrencyCode,
    pub amount_minor: i64,
    /// Exchanges only.
    pub to_currency: Option<CurrencyCode>,
    /// Exchanges only. A decimal above 0 and at most 10^9, with at most 6 decimals.
    pub rate: Option<String>,
    /// Defaults to `multiply`.
    pub rate_direction: Option<RateDirection>,
    pub commission_type: CommissionType,
    /// A decimal: an amount in `currency` if fixed, or a percentage.
    pub commission_value: String,
    pub memo: Option<LongText>,
    /// The server's time replaces it if it is absent, in the future or over 30 days old.
    pub occurred_at: Option<Timestamp>,
    /// Lets the owner take a balance below zero.
    pub confirm_negative_balance: Option<bool>,
}

impl NewTransaction {
    pub fn list_account_ids(&self) -> impl Iterator<Item = Uuid> + use<> {
        std::iter::once(self.account_id).chain(self.to_account_id)
    }

    /// Checks that the optional fields fit `transaction_type`.
    pub(super) fn check_fields(&self) -> ApiResult<()> {
        let is_transfer = self.transaction_type == TransactionType::Transfer;
        let is_exchange = self.transaction_type == TransactionType::Exchange;
        if self.to_account_id.is_some() != is_transfer {
            let message = "toAccountId must be set for a transfer, and for no other type";
            return Err(ApiError::invalid_field("toAccountId", message));
        }
        if self.to_currency.is_some() != is_exchange {
            let message = "toCurrency must be set for an exchange, and for no other type";
            return Err(ApiError::invalid_field("toCurrency", message));
        }
        if self.rate.is_some() && !is_exchange {
            return Err(ApiError::invalid_field(
                "rate",
                "rate is allowed only for an exchange",
            ));
        }
        if self.to_account_id == Some(self.account_id) {
            return Err(ApiError::from(ErrorCode::SameAccount).with_field("toAccountId"));
        }
        Ok(())
    }

    pub(super) fn resolve_occurred_at(&self, now: Timestamp) -> Timestamp {
        self.occurred_at
            .filter(|time| (now - MAX_OCCURRED_AT_AGE..=now).contains(time))
            .map_or(now, |time| truncate_timestamp(time, MICROSECOND))
    }
}

pub(super) fn truncate_timestamp(time: Timestamp, unit_nanoseconds: i32) -> Timestamp {
    time - SignedDuration::from_nanos((time.subsec_nanosecond() % unit_nanoseconds).into())
}

/// Whether a write may lower a balance to below zero.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum NegativeBalance {
    Allowed,
    Refused,
}

#[derive(Debug, Clone, Copy)]
pub struct StaffReference<'a> {
    pub id: StaffId,
    pub display_name: &'a str,
}

/// A new transaction with the staff members who answer for it.
#[derive(Debug, Clone, Copy)]
pub struct Posting<'a> {
    pub business_id: BusinessId,
    pub request: &'a NewTransaction,
    pub author: StaffReference<'a>,
    pub approver: Option<StaffReference<'a>>,
    pub negative_balance: NegativeBalance,
}

#[derive(Debug, Clone, Copy)]
pub struct Void<'a> {
    pub transaction_id: Uuid,
    pub staff_id: StaffId,
    pub reason: &'a Reason,
}

impl From<BreakdownError> for ApiError {
    fn from(error: BreakdownError) -> Self {
        let (code, field) = match error {
            BreakdownError::InvalidAmount => (ErrorCode::InvalidAmount, "amountMinor"),
            BreakdownError::InvalidCommission => (ErrorCode::InvalidCommission, "commissionValue"),
            BreakdownError::CommissionExceedsAmount => {
                (ErrorCode::CommissionExceedsAmount, "commissionValue")
            }
            BreakdownError::InvalidRate => (ErrorCode::InvalidRate, "rate"),
            BreakdownError::InvalidConvertedAmount => {
                (ErrorCode::InvalidConvertedAmount, "amountMinor")
            }
            BreakdownError::SameCurrency => (ErrorCode::SameCurrency, "toCurrency"),
        };
        Self::new(code, error.to_string()).with_field(field)
    }
}
