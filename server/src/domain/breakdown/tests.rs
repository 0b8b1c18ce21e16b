use serde_json::{Value, from_value};

use super::*;

const CASES: &str = include_str!("../../../../test/cases/breakdown.json");

fn get_currency_unit(code: &str) -> CurrencyUnit<'_> {
    let exponent = match code {
        "JPY" => 0,
        "IQD" | "JOD" | "KWD" => 3,
        _ => 2,
    };
    CurrencyUnit { code, exponent }
}

fn parse_input(input: &Value) -> BreakdownInput<'_> {
    BreakdownInput {
        transaction_type: from_value(input["type"].clone()).unwrap(),
        currency: get_currency_unit(input["currency"].as_str().unwrap()),
        amount_minor: input["amountMinor"].as_i64().unwrap(),
        commission_type: from_value(input["commissionType"].clone()).unwrap(),
        commission_value: input["commissionValue"].as_str().unwrap(),
        conversion: input["toCurrency"].as_str().map(|code| Conversion {
            to_currency: get_currency_unit(code),
            rate: input["rate"].as_str().unwrap(),
            rate_direction: from_value(input["rateDirection"].clone()).unwrap(),
        }),
    }
}

fn parse_expected_result(case: &Value) -> Result<Breakdown, BreakdownError> {
    let Some(expected) = case.get("expected") else {
        return Err(from_value(case["expectedError"].clone()).unwrap());
    };
    Ok(Breakdown {
        commission_minor: expected["commissionMinor"].as_i64().unwrap(),
        net_minor: expected["netMinor"].as_i64().unwrap(),
        to_amount_minor: expected["toAmountMinor"].as_i64(),
    })
}

#[test]
fn shared_cases_give_the_expected_breakdown() {
    let cases: Vec<Value> = serde_json::from_str(CASES).unwrap();

    assert!(!cases.is_empty());
    for case in &cases {
        let result = calculate_breakdown(&parse_input(&case["input"]));
        assert_eq!(result, parse_expected_result(case), "{}", case["name"]);
    }
}

#[test]
fn largest_amount_at_the_largest_rate_does_not_overflow() {
    let conversion = Conversion {
        to_currency: get_currency_unit("KWD"),
        rate: "1000000000",
        rate_direction: RateDirection::Multiply,
    };

    let result = convert_amount(MAX_AMOUNT_MINOR, get_currency_unit("JPY"), conversion);

    assert_eq!(result, Err(BreakdownError::InvalidConvertedAmount));
}

#[test]
fn fixed_commission_above_the_largest_amount_is_refused() {
    let result = Commission::parse(CommissionType::Fixed, "1000000000000001", 0);

    assert_eq!(result, Err(BreakdownError::InvalidCommission));
}
