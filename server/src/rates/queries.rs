use std::collections::BTreeMap;

use sqlx::PgConnection;
use sqlx::types::Json;

use super::model::{NewPairRate, NewRateSnapshot, PairRate, RateSnapshot};
use crate::domain::breakdown::RateDirection;
use crate::domain::ids::{BusinessId, StaffId};
use crate::domain::money::CurrencyCode;

pub async fn find_latest_snapshot(
    connection: &mut PgConnection,
    business_id: BusinessId,
) -> sqlx::Result<Option<RateSnapshot>> {
    sqlx::query!(
        r#"SELECT base, fetched_at,
                  quotes AS "quotes: Json<BTreeMap<String, String>>",
                  quote_directions AS "directions: Json<BTreeMap<String, RateDirection>>"
           FROM rate_snapshots WHERE business_id = $1 ORDER BY id DESC LIMIT 1"#,
        business_id.0,
    )
    .map(|row| RateSnapshot {
        base: row.base,
        quotes: row.quotes.0,
        quote_directions: row.directions.0,
        fetched_at: row.fetched_at.into(),
    })
    .fetch_optional(connection)
    .await
}

pub async fn insert_snapshot(
    connection: &mut PgConnection,
    business_id: BusinessId,
    created_by: StaffId,
    snapshot: NewRateSnapshot,
) -> sqlx::Result<RateSnapshot> {
    let quotes = convert_keys(snapshot.quotes);
    let quote_directions = convert_keys(snapshot.quote_directions.unwrap_or_default());
    let fetched_at = sqlx::query_scalar!(
        "INSERT INTO rate_snapshots (business_id, created_by, base, quotes, quote_directions)
         VALUES ($1, $2, $3, $4, $5) RETURNING fetched_at",
        business_id.0,
        created_by.0,
        snapshot.base.as_str(),
        Json(&quotes) as _,
        Json(&quote_directions) as _,
    )
    .fetch_one(connection)
    .await?;
    Ok(RateSnapshot {
        base: snapshot.base.into(),
        quotes,
        quote_directions,
        fetched_at: fetched_at.into(),
    })
}

fn convert_keys<T>(map: BTreeMap<CurrencyCode, T>) -> BTreeMap<String, T> {
    map.into_iter()
        .map(|(code, value)| (code.into(), value))
        .collect()
}

pub async fn list_pair_rates(
    connection: &mut PgConnection,
    business_id: BusinessId,
) -> sqlx::Result<Vec<PairRate>> {
    sqlx::query_as!(
        PairRate,
        "SELECT base, quote, buy_rate, sell_rate, updated_at
         FROM pair_rates WHERE business_id = $1 ORDER BY position",
        business_id.0,
    )
    .fetch_all(connection)
    .await
}

/// A pair whose rates are unchanged keeps its `updated_at`.
pub async fn replace_pair_rates(
    connection: &mut PgConnection,
    business_id: BusinessId,
    pairs: &[NewPairRate],
) -> sqlx::Result<()> {
    let collect_column =
        |get_field: fn(&NewPairRate) -> &str| pairs.iter().map(get_field).collect::<Vec<_>>();
    sqlx::query!(
        "WITH pairs AS (
             SELECT * FROM unnest($2::text[], $3::text[], $4::text[], $5::text[])
                 WITH ORDINALITY AS pair (base, quote, buy_rate, sell_rate, position)
         ), removed AS (
             DELETE FROM pair_rates
             WHERE business_id = $1 AND (base, quote) NOT IN (SELECT base, quote FROM pairs)
         )
         INSERT INTO pair_rates AS stored (business_id, base, quote, buy_rate, sell_rate, position)
         SELECT $1, base, quote, buy_rate, sell_rate, position FROM pairs
         ON CONFLICT (business_id, base, quote) DO UPDATE SET
             buy_rate = excluded.buy_rate,
             sell_rate = excluded.sell_rate,
             position = excluded.position,
             updated_at = CASE
                 WHEN (stored.buy_rate, stored.sell_rate) = (excluded.buy_rate, excluded.sell_rate)
                 THEN stored.updated_at ELSE excluded.updated_at
             END",
        business_id.0,
        collect_column(|pair| pair.base.as_str()) as _,
        collect_column(|pair| pair.quote.as_str()) as _,
        collect_column(|pair| &pair.buy_rate) as _,
        collect_column(|pair| &pair.sell_rate) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}
