use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::reports::MinorSum;
use crate::reports::positions::CurrencyPosition;

/// Each list of currencies is in the business's order.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DailySummary {
    pub business_name: String,
    pub start_date: Date,
    pub end_date: Date,
    pub generated_at: Timestamp,
    /// The days that have a transaction or a reversal, oldest first.
    pub days: Vec<DayActivity>,
    /// The whole range.
    pub totals: Vec<CurrencyActivity>,
    /// The whole range by author, in order of name.
    pub staff: Vec<StaffActivity>,
    /// At the end of `endDate`, for each currency in which an account has a balance.
    pub positions: Vec<CurrencyPosition>,
}

#[derive(Serialize, ToSchema)]
pub struct DayActivity {
    pub date: Date,
    pub currencies: Vec<CurrencyActivity>,
}

/// A reversal counts for the author of the transaction that it reverses.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffActivity {
    pub staff_id: Uuid,
    pub display_name: String,
    pub currencies: Vec<CurrencyActivity>,
}

/// Amounts are before commission. A voided transaction stays in the figures of its own day, and
/// counts under `reversals` on the day of the void.
///
/// `netMinor` = deposits − withdrawals + exchangesIn − exchangesOut + openingBalances + reversals
/// − `commissionMinor`.
#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CurrencyActivity {
    pub currency: String,
    pub deposits: ActivityTotal,
    pub withdrawals: ActivityTotal,
    /// Exchanges into this currency: what customers' accounts received.
    pub exchanges_in: ActivityTotal,
    /// Exchanges out of this currency: what customers' accounts gave.
    pub exchanges_out: ActivityTotal,
    pub transfers: ActivityTotal,
    /// Imported balances, signed. They are not turnover, so no other figure includes them.
    pub opening_balances: ActivityTotal,
    /// Signed: negative for a voided deposit, positive for a withdrawal, zero for a transfer.
    pub reversals: ActivityTotal,
    pub charged_commission_minor: MinorSum,
    /// What voids returned to customers.
    pub reversed_commission_minor: MinorSum,
    /// Commission earned: charged less reversed.
    pub commission_minor: MinorSum,
    /// The change in the sum of customers' balances.
    pub net_minor: MinorSum,
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ActivityTotal {
    pub count: i64,
    pub amount_minor: MinorSum,
}
