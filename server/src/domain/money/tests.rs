use super::*;

#[test]
fn decimal_is_scaled_exactly() {
    assert_eq!(parse_scaled_decimal("12.5", 2), Some(1250));
    assert_eq!(parse_scaled_decimal("007", 0), Some(7));
    assert_eq!(parse_scaled_decimal("0.000000000001", 12), Some(1));
}

#[test]
fn decimal_with_excess_zero_decimals_is_refused() {
    assert_eq!(parse_scaled_decimal("2.450", 2), None);
}

#[test]
fn decimal_in_another_notation_is_refused() {
    for text in [
        "", ".", ".5", "5.", "+1", "-1", "1e2", "1,5", " 1", "1.2.3", "١",
    ] {
        assert_eq!(parse_scaled_decimal(text, 6), None, "{text:?}");
    }
}

#[test]
fn decimal_that_overflows_is_refused() {
    assert_eq!(parse_scaled_decimal(&"9".repeat(32), 12), None);
}

#[test]
fn rate_maximum_is_inclusive() {
    assert!(Rate::parse("1000000000").is_some());
    assert!(Rate::parse("1000000000.000001").is_none());
}

#[test]
fn currency_code_needs_three_uppercase_letters() {
    assert_eq!(CurrencyCode::parse("USD").unwrap().as_str(), "USD");
    for text in ["", "usd", "US", "USDT", "U$D", "ÜS"] {
        assert_eq!(
            CurrencyCode::parse(text),
            Err(InvalidCurrencyCode),
            "{text:?}"
        );
    }
}
