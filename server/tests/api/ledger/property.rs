//! Runs seeded random operations against the server and against a model of the balances.

use std::collections::BTreeMap;

use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use rand::{RngExt, SeedableRng};

use super::*;

const SEEDS: [u64; 3] = [11, 2027, 90_210];
const OPERATION_COUNT: usize = 80;
const CURRENCIES: [&str; 3] = ["USD", "JPY", "KWD"];

/// Non-zero balances by account id and currency.
type Balances = BTreeMap<(String, String), i64>;

fn generate_transaction(random: &mut StdRng, account_ids: &[String]) -> Value {
    let [account_id, to_account_id] = account_ids.sample_array(random).unwrap();
    let [currency, to_currency] = CURRENCIES.sample_array(random).unwrap();
    let amount_minor = random.random_range(1..50_000);
    let body = match random.random_range(0..5) {
        0 => build_withdrawal(&account_id, amount_minor),
        1 => build_transfer(&account_id, &to_account_id, amount_minor),
        2 => build_exchange(&account_id, amount_minor, to_currency, "1.234567"),
        _ => build_deposit(&account_id, amount_minor),
    };
    let overrides = json!({
        "currency": currency,
        "commissionType": (["none", "fixed", "percent"].choose(random)),
        "commissionValue": random.random_range(0..4).to_string(),
        "confirmNegativeBalance": random.random_bool(0.3),
    });
    merge_json(body, overrides)
}

/// Returns the transactions that are still saved at the end.
async fn run_operations(owner: &ApiClient, seed: u64) -> Vec<Value> {
    let mut random = StdRng::seed_from_u64(seed);
    let mut account_ids = Vec::new();
    for name in ["Harbor Trading", "Dana Levi", "مكتب النور"] {
        account_ids.push(create_account(owner, name).await);
    }
    let mut saved: Vec<Value> = Vec::new();
    for _ in 0..OPERATION_COUNT {
        let body = generate_transaction(&mut random, &account_ids);
        let target = saved
            .choose(&mut random)
            .filter(|_| random.random_bool(0.3))
            .cloned();
        let mut response = match &target {
            Some(original) if random.random() => send_void(owner, original).await,
            Some(original) => send_correction(owner, original, body).await,
            None => owner.post("/transactions", body).await,
        };
        assert!(
            matches!(response.status, 200 | 201 | 409 | 422),
            "seed {seed}: {}",
            response.body
        );
        if response.status < 300 {
            saved.retain(|transaction| Some(transaction) != target.as_ref());
        }
        if response.status == 201 {
            saved.push(response.body["transaction"].take());
        }
    }
    saved
}

fn calculate_expected_balances(transactions: &[Value]) -> Balances {
    let mut balances = Balances::new();
    for transaction in transactions {
        let get_text = |field: &str| transaction[field].as_str().unwrap().to_owned();
        let get_number = |field: &str| transaction[field].as_i64().unwrap();
        let mut add_amount = |account_field, currency_field, amount_minor: i64| {
            *balances
                .entry((get_text(account_field), get_text(currency_field)))
                .or_default() += amount_minor;
        };
        let amount_minor = get_number("amountMinor");
        let sign = if transaction["type"] == "deposit" {
            1
        } else {
            -1
        };
        add_amount(
            "accountId",
            "currency",
            sign * amount_minor - get_number("commissionMinor"),
        );
        match get_text("type").as_str() {
            "transfer" => add_amount("toAccountId", "currency", amount_minor),
            "exchange" => add_amount("accountId", "toCurrency", get_number("toAmountMinor")),
            _ => {}
        }
    }
    balances.retain(|_, amount_minor| *amount_minor != 0);
    balances
}

async fn sum_table(app: &TestApp, table: &str) -> Balances {
    let sql = format!(
        "SELECT account_id::text, currency, sum(amount_minor)::bigint FROM {table}
         GROUP BY 1, 2 HAVING sum(amount_minor) <> 0"
    );
    let rows: Vec<(String, String, i64)> = sqlx::query_as(sqlx::AssertSqlSafe(sql))
        .fetch_all(&app.pool)
        .await
        .unwrap();
    rows.into_iter()
        .map(|(account_id, currency, sum)| ((account_id, currency), sum))
        .collect()
}

#[tokio::test]
async fn balances_equal_the_sum_of_entries_after_random_operations() {
    let app = TestApp::spawn().await;
    let mut saved = Vec::new();
    for seed in SEEDS {
        saved.extend(run_operations(&app.create_owner().await, seed).await);
    }

    let expected_balances = calculate_expected_balances(&saved);

    assert!(expected_balances.len() > 20);
    assert_eq!(sum_table(&app, "balances").await, expected_balances);
    assert_eq!(sum_table(&app, "entries").await, expected_balances);
    assert_eq!(
        mizan_server::ledger::verify_ledger(&app.pool)
            .await
            .unwrap(),
        [""; 0]
    );
}
