//! The whole business's activity in a period, and what it owes and is owed at the end.

mod activity;
mod model;
mod queries;

use std::collections::{BTreeMap, HashMap};

use futures_util::TryStreamExt;
use jiff::Timestamp;
use sqlx::PgConnection;

use self::activity::ActivityByCurrency;
pub use self::model::DailySummary;
use self::model::{DayActivity, StaffActivity};
use super::period::Period;
use super::positions::list_positions;
use crate::business::Business;

pub async fn build_summary(
    connection: &mut PgConnection,
    business: Business,
    period: Period,
) -> sqlx::Result<DailySummary> {
    let mut total_activity = ActivityByCurrency::default();
    let mut activity_by_date = BTreeMap::<_, ActivityByCurrency>::new();
    let mut activity_by_author = HashMap::<_, ActivityByCurrency>::new();
    let mut groups = queries::stream_transaction_groups(connection, business.id, period);
    while let Some(group) = groups.try_next().await? {
        for activity in [
            &mut total_activity,
            activity_by_date.entry(group.date.to_jiff()).or_default(),
            activity_by_author.entry(group.created_by).or_default(),
        ] {
            activity.add_group(&group);
        }
    }
    drop(groups);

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

    Ok(DailySummary {
        start_date: period.start_date,
        end_date: period.end_date,
        generated_at: Timestamp::now(),
        days: days.collect(),
        totals: total_activity.into_sorted(active_codes),
        staff: staff.collect(),
        positions: list_positions(connection, &business, period.end_date).await?,
        business_name: business.name,
    })
}
