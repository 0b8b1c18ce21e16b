//! What a business owes its customers, and what they owe it, at the end of a date.
//!
//! That takes every account's balance on that date: its current one less everything posted since.
//! For an old date this reads most of the ledger, so a daily task stores the history of positions.

mod history;
mod queries;

use jiff::civil::Date;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

pub use self::history::{refresh_position_histories, run_position_history_task};
use super::MinorSum;
use super::currency_order::sort_by_currency;
use crate::business::Business;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CurrencyPosition {
    pub currency: String,
    /// The sum of the positive balances.
    pub owed_to_customers_minor: MinorSum,
    /// The magnitude of the sum of the negative balances.
    pub owed_by_customers_minor: MinorSum,
    /// Owed to customers less owed by them.
    pub net_minor: MinorSum,
}

pub async fn list_positions(
    connection: &mut PgConnection,
    business: &Business,
    date: Date,
) -> sqlx::Result<Vec<CurrencyPosition>> {
    let rows = if queries::is_date_in_history(connection, business.id, date).await? {
        queries::read_from_history(connection, business.id, date).await?
    } else {
        queries::derive_from_balances(connection, business.id, date).await?
    };
    let positions = rows.into_iter().filter_map(|row| {
        let (owed_to_customers, net) = (row.owed_to_customers_minor.0, row.net_minor.0);
        let position = CurrencyPosition {
            currency: row.currency.clone(),
            owed_to_customers_minor: MinorSum(owed_to_customers),
            owed_by_customers_minor: MinorSum(owed_to_customers - net),
            net_minor: MinorSum(net),
        };
        (owed_to_customers != 0 || net != 0).then_some((row.currency, position))
    });
    Ok(sort_by_currency(positions, &business.currencies))
}
