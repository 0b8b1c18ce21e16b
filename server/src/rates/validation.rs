use std::collections::HashSet;

use super::model::{NewPairRate, NewRateSnapshot, PairRate};
use crate::domain::money::{CurrencyCode, MAX_RATE, Rate, parse_scaled_decimal};
use crate::error::{ApiError, ApiResult, ErrorCode};

const QUOTE_SCALE: u32 = 12;
const SCALED_ONE: i128 = 10_i128.pow(QUOTE_SCALE);

pub fn validate_snapshot(snapshot: &NewRateSnapshot, known_codes: &[String]) -> ApiResult<()> {
    let check_code = |field, code: &CurrencyCode| {
        if contains_code(known_codes, code) {
            return Ok(());
        }
        Err(ApiError::invalid_field(
            field,
            format!("{code} is not a known currency."),
        ))
    };
    check_code("base", &snapshot.base)?;
    for (code, quote) in &snapshot.quotes {
        check_code("quotes", code)?;
        let scaled_quote = parse_scaled_decimal(quote, QUOTE_SCALE)
            .filter(|scaled| (1..=i128::from(MAX_RATE) * SCALED_ONE).contains(scaled));
        let message = match scaled_quote {
            None => format!(
                "The quote of {code} must be above 0 and at most {MAX_RATE}, \
                 with at most {QUOTE_SCALE} decimals."
            ),
            Some(scaled) if *code == snapshot.base && scaled != SCALED_ONE => {
                format!("The quote of the base currency {code} must be 1.")
            }
            Some(_) => continue,
        };
        return Err(ApiError::new(ErrorCode::InvalidRate, message).with_field("quotes"));
    }

    let mut directions = snapshot.quote_directions.iter().flatten();
    if let Some((code, _)) = directions.find(|(code, _)| !snapshot.quotes.contains_key(code)) {
        let message = format!("{code} has a direction but no quote.");
        return Err(ApiError::invalid_field("quoteDirections", message));
    }
    Ok(())
}

/// A pair in `stored_pairs` may have an inactive currency, or deactivating one would make the
/// whole list unsavable.
pub fn validate_pair_rates(
    pairs: &[NewPairRate],
    stored_pairs: &[PairRate],
    active_codes: &[String],
) -> ApiResult<()> {
    let mut seen_pairs = HashSet::new();
    for pair @ NewPairRate { base, quote, .. } in pairs {
        if base == quote {
            return Err(ApiError::from(ErrorCode::SameCurrency).with_field("quote"));
        }
        if !seen_pairs.insert((base.min(quote), base.max(quote))) {
            let message = format!("The pair of {base} and {quote} is listed twice.");
            return Err(ApiError::invalid_field("items", message));
        }
        let is_stored = stored_pairs
            .iter()
            .any(|stored| stored.base == base.as_str() && stored.quote == quote.as_str());
        for (field, code) in [("base", base), ("quote", quote)] {
            if !is_stored && !contains_code(active_codes, code) {
                let message = format!("{code} is not an active currency.");
                return Err(ApiError::new(ErrorCode::CurrencyInactive, message).with_field(field));
            }
        }
        validate_spread(pair)?;
    }
    Ok(())
}

fn validate_spread(pair: &NewPairRate) -> ApiResult<()> {
    let parse_rate = |field, text| {
        Rate::parse(text).ok_or_else(|| ApiError::from(ErrorCode::InvalidRate).with_field(field))
    };
    if parse_rate("buyRate", &pair.buy_rate)? > parse_rate("sellRate", &pair.sell_rate)? {
        let message = format!(
            "buyRate of {}/{} is above its sellRate.",
            pair.base, pair.quote
        );
        return Err(ApiError::new(ErrorCode::InvalidRate, message).with_field("buyRate"));
    }
    Ok(())
}

fn contains_code(codes: &[String], code: &CurrencyCode) -> bool {
    codes.iter().any(|candidate| candidate == code.as_str())
}
