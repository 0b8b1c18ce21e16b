//! Validates business settings against the currency table.

use std::collections::HashSet;

use jiff::Timestamp;
use jiff::tz::TimeZone;
use sqlx::types::Json;

use super::model::{Business, BusinessPatch, Currency, DefaultCommission, NewBusiness};
use crate::domain::breakdown::{Commission, CommissionType};
use crate::domain::ids::BusinessId;
use crate::domain::money::CurrencyCode;
use crate::error::{ApiError, ApiResult, ErrorCode};

const COMMISSIONS_FIELD: &str = "defaultCommissions";

impl Business {
    pub(super) fn new(
        id: BusinessId,
        request: &NewBusiness,
        table: &[Currency],
    ) -> ApiResult<Self> {
        let mut business = Self {
            id,
            name: request.name.as_str().to_owned(),
            main_currency: String::new(),
            currencies: parse_currencies(&request.currencies, table)?,
            time_zone: parse_time_zone(&request.time_zone)?,
            default_commissions: Json(Vec::new()),
            created_at: Timestamp::now(),
        };
        business.set_main_currency(&request.main_currency, table)?;
        Ok(business)
    }

    pub(super) fn has_same_setup(&self, other: &Self) -> bool {
        self.name == other.name
            && self.main_currency == other.main_currency
            && self.currencies == other.currencies
            && self.time_zone == other.time_zone
    }

    pub(super) fn apply_patch(
        &mut self,
        patch: BusinessPatch,
        table: &[Currency],
    ) -> ApiResult<()> {
        if let Some(name) = patch.name {
            self.name = name.as_str().to_owned();
        }
        if let Some(time_zone) = patch.time_zone {
            self.time_zone = parse_time_zone(&time_zone)?;
        }
        if let Some(currencies) = patch.currencies {
            self.currencies = parse_currencies(&currencies, table)?;
        }
        if let Some(main_currency) = patch.main_currency {
            self.set_main_currency(&main_currency, table)?;
        }
        if !self.is_currency_active(&self.main_currency) {
            return Err(ApiError::invalid_field(
                "currencies",
                "currencies: must include the main currency",
            ));
        }
        self.default_commissions.0 = match patch.default_commissions {
            Some(commissions) => self.parse_commissions(commissions.unwrap_or_default(), table)?,
            None => self.list_applicable_commissions(),
        };
        Ok(())
    }

    pub fn is_currency_active(&self, code: &str) -> bool {
        self.currencies
            .iter()
            .any(|active_code| active_code == code)
    }

    fn set_main_currency(&mut self, code: &CurrencyCode, table: &[Currency]) -> ApiResult<()> {
        self.main_currency = find_currency(table, code, "mainCurrency")?.code.clone();
        if !self.is_currency_active(code.as_str()) {
            self.currencies.insert(0, code.to_string());
        }
        Ok(())
    }

    /// Leaves out fixed commissions in a currency that is no longer active.
    fn list_applicable_commissions(&self) -> Vec<DefaultCommission> {
        let mut commissions = self.default_commissions.0.clone();
        commissions.retain(|commission| {
            let currency = commission.currency.as_ref();
            currency.is_none_or(|code| self.is_currency_active(code.as_str()))
        });
        commissions
    }

    fn parse_commissions(
        &self,
        commissions: Vec<DefaultCommission>,
        table: &[Currency],
    ) -> ApiResult<Vec<DefaultCommission>> {
        let mut transaction_types = HashSet::new();
        if !commissions
            .iter()
            .all(|commission| transaction_types.insert(commission.transaction_type))
        {
            let message = "defaultCommissions: must have at most one item per type";
            return Err(ApiError::invalid_field(COMMISSIONS_FIELD, message));
        }
        commissions
            .into_iter()
            .map(|commission| self.parse_commission(commission, table))
            .collect::<ApiResult<_>>()
            .map_err(|error| error.with_field(COMMISSIONS_FIELD))
    }

    fn parse_commission(
        &self,
        mut commission: DefaultCommission,
        table: &[Currency],
    ) -> ApiResult<DefaultCommission> {
        let mut exponent = 0;
        match (commission.commission_type, &commission.currency) {
            (CommissionType::Fixed, None) => {
                let message = "A fixed default commission requires a currency.";
                return Err(ApiError::new(ErrorCode::InvalidCommission, message));
            }
            (CommissionType::Fixed, Some(code)) if !self.is_currency_active(code.as_str()) => {
                return Err(ErrorCode::CurrencyInactive.into());
            }
            (CommissionType::Fixed, Some(code)) => {
                exponent = find_currency(table, code, COMMISSIONS_FIELD)?
                    .exponent
                    .unsigned_abs();
            }
            (CommissionType::Percent, _) => commission.currency = None,
            (CommissionType::None, _) => {
                commission.currency = None;
                commission.commission_value = "0".to_owned();
            }
        }
        Commission::parse(
            commission.commission_type,
            &commission.commission_value,
            exponent.into(),
        )
        .map_err(|error| ApiError::new(ErrorCode::InvalidCommission, error.to_string()))?;
        Ok(commission)
    }
}

fn parse_currencies(codes: &[CurrencyCode], table: &[Currency]) -> ApiResult<Vec<String>> {
    if codes.is_empty() {
        return Err(ApiError::invalid_field(
            "currencies",
            "currencies: must not be empty",
        ));
    }
    let mut unique_codes = Vec::new();
    for code in codes {
        let currency = find_currency(table, code, "currencies")?;
        if !unique_codes.contains(&currency.code) {
            unique_codes.push(currency.code.clone());
        }
    }
    Ok(unique_codes)
}

fn find_currency<'a>(
    table: &'a [Currency],
    code: &CurrencyCode,
    field: &'static str,
) -> ApiResult<&'a Currency> {
    let currency = table.iter().find(|currency| currency.code == code.as_str());
    currency.ok_or_else(|| {
        ApiError::invalid_field(
            field,
            format!("{field}: {code} is not an ISO 4217 currency"),
        )
    })
}

/// Returns the name with the capitalization of the time zone database.
fn parse_time_zone(name: &str) -> ApiResult<String> {
    let time_zone = TimeZone::get(name).ok();
    time_zone
        .and_then(|time_zone| time_zone.iana_name().map(str::to_owned))
        .ok_or_else(|| ApiError::invalid_field("timeZone", "timeZone: not an IANA time zone name"))
}
