use std::collections::BTreeMap;
use std::sync::LazyLock;

use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::domain::breakdown::RateDirection;
use crate::domain::money::CurrencyCode;

/// The snapshot of a business whose owner has entered none. `data/README.md` credits its source.
pub static BUNDLED_SNAPSHOT: LazyLock<RateSnapshot> = LazyLock::new(|| {
    serde_json::from_str(include_str!("../../data/rates.json"))
        .expect("data/rates.json holds a RateSnapshot")
});

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RateSnapshot {
    pub base: String,
    /// Decimal strings by currency code: 1 `base` = `quotes[C]` C.
    pub quotes: BTreeMap<String, String>,
    /// Where `divide`, 1 C = `quotes[C]` `base`. A currency that is absent has `multiply`.
    pub quote_directions: BTreeMap<String, RateDirection>,
    pub fetched_at: Timestamp,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewRateSnapshot {
    pub base: CurrencyCode,
    /// Above 0 and at most 10^9, with at most 12 decimals.
    #[schema(value_type = BTreeMap<String, String>)]
    pub quotes: BTreeMap<CurrencyCode, String>,
    #[schema(value_type = Option<BTreeMap<String, RateDirection>>)]
    pub quote_directions: Option<BTreeMap<CurrencyCode, RateDirection>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PairRate {
    pub base: String,
    pub quote: String,
    /// What the office pays in `quote` for 1 `base`.
    pub buy_rate: String,
    /// What the office charges in `quote` for 1 `base`.
    pub sell_rate: String,
    /// When either rate last changed.
    pub updated_at: Timestamp,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewPairRate {
    pub base: CurrencyCode,
    pub quote: CurrencyCode,
    pub buy_rate: String,
    pub sell_rate: String,
}

#[derive(Deserialize, ToSchema)]
pub struct PairRatesRequest {
    pub items: Vec<NewPairRate>,
}
