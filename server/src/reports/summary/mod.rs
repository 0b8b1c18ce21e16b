//! The whole business's activity in a period, and what it owes and is owed at the end.

mod activity;
mod model;
mod queries;

use std::collections::{BTreeMap, HashMap};

use jiff::Timestamp;
use sqlx::PgConnection;

use self::activity::ActivityByCurrency;
pub use self::model::DailySummary;
use self::model::{DayActivity, StaffActivity};
use super::currency_order::sort_by_currency;
use super::period::Period;
use crate::business::Business;

pub async fn build_summary(
    connection: &mut PgConnection,
    business: Business,
    period: Period,
) -> sqlx::Result<DailySummary> {
    let mut total_activity = ActivityByCurrency::default();
    let mut activity_by_date = BTreeMap::<_, ActivityByCurrency>::new();
    let mut activity_by_author = HashMap::<_, ActivityByCurrency>::new();
    for group in queries::list_transaction_groups(connection, business.id, period).await? {
        if let Some(date) = group.date {
            activity_by_date
                .entry(date.to_jiff())
                .or_default()
                .add_group(&group);
        } else if let Some(staff_id) = group.created_by {
            activity_by_author
                .entry(staff_id)
                .or_default()
                .add_group(&group);
            total_activity.add_group(&group);
        }
    }

    let active_codes = &business.currencies;
    let days = activity_by_date
        .into_iter()
        .map(|(date, activity)| DayActivity {
            date,
            currencies: activity.into_sorted(active_codes),
        });
    let staff_names = queries::list_staff_names(connection, business.id).await?;
    let staff = staff_names
        .into_iter()
        .filter_map(|(staff_id, display_name)| {
            Some(StaffActivity {
                staff_id,
                display_name,
                currencies: activity_by_author
                    .remove(&staff_id)?
                    .into_sorted(active_codes),
            })
        });
    let positions = queries::list_positions(connection, business.id, period.end_date).await?;
    let positions = positions
        .into_iter()
        .map(|position| (position.currency.clone(), position));

    Ok(DailySummary {
        start_date: period.start_date,
        end_date: period.end_date,
        generated_at: Timestamp::now(),
        days: days.collect(),
        totals: total_activity.into_sorted(active_codes),
        staff: staff.collect(),
        positions: sort_by_currency(positions, active_codes),
        business_name: business.name,
    })
}
