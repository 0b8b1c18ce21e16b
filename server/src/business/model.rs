use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;

use crate::domain::breakdown::{CommissionType, TransactionType};
use crate::domain::ids::BusinessId;
use crate::domain::money::CurrencyCode;
use crate::domain::text::Name;
use crate::http::deserialize_present;
use crate::staff::StaffMember;

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Business {
    pub id: BusinessId,
    pub name: String,
    pub main_currency: String,
    /// The active currencies, which always include the main currency.
    pub currencies: Vec<String>,
    pub time_zone: String,
    #[schema(value_type = Vec<DefaultCommission>)]
    pub default_commissions: Json<Vec<DefaultCommission>>,
    pub created_at: Timestamp,
}

/// The commission that the app prefills for one transaction type.
#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DefaultCommission {
    #[serde(rename = "type")]
    pub transaction_type: TransactionType,
    pub commission_type: CommissionType,
    pub commission_value: String,
    /// The only currency that a fixed commission applies to; null for the other commission types.
    #[schema(required)]
    pub currency: Option<CurrencyCode>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewBusiness {
    pub name: Name,
    pub main_currency: CurrencyCode,
    #[schema(min_items = 1)]
    pub currencies: Vec<CurrencyCode>,
    /// An IANA time zone name.
    #[schema(example = "Asia/Amman")]
    pub time_zone: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BusinessPatch {
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub name: Option<Name>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub main_currency: Option<CurrencyCode>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub currencies: Option<Vec<CurrencyCode>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub time_zone: Option<String>,
    /// Replaces the list, which holds at most one item per transaction type.
    #[serde(default, deserialize_with = "deserialize_present")]
    pub default_commissions: Option<Option<Vec<DefaultCommission>>>,
}

#[derive(Clone, Serialize, ToSchema)]
pub struct Currency {
    pub code: String,
    /// The number of decimal places.
    pub exponent: i16,
}

/// `staffMember` and `business` are null until the owner has set up the business.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Me {
    pub email: String,
    #[schema(required)]
    pub staff_member: Option<StaffMember>,
    #[schema(required)]
    pub business: Option<Business>,
}
