//! Invariants of the reports over seeded random ledgers with voids.

use std::collections::BTreeMap;

use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};

use super::*;
use crate::ledger::{build_deposit, build_exchange, build_transfer, build_withdrawal};

const CURRENCIES: [&str; 3] = ["USD", "JOD", "JPY"];
const DAY_COUNT: i64 = 12;

/// Non-zero amounts by currency.
type Amounts = BTreeMap<String, i128>;

struct RandomLedger {
    pool: sqlx::PgPool,
    owner: ApiClient,
    account_ids: Vec<String>,
    /// Consecutive, from the first posting date to today.
    periods: [DayRange; 3],
}

async fn create_random_ledger(app: &TestApp, seed: u64) -> RandomLedger {
    let mut random = StdRng::seed_from_u64(seed);
    let owner = app.create_owner().await;
    let mut account_ids = Vec::new();
    for name in ["Dana", "Omar", "Lina"] {
        account_ids.push(create_account(&owner, name).await);
    }
    for _ in 0..40 {
        let (account_index, currency_index) =
            (random.random_range(0..3), random.random_range(0..3));
        let account_id = &account_ids[account_index];
        let amount_minor = random.random_range(1000..1_000_000);
        let body = match random.random_range(0..4) {
            0 => build_deposit(account_id, amount_minor),
            1 => build_withdrawal(account_id, amount_minor),
            2 => build_transfer(
                account_id,
                &account_ids[(account_index + 1) % 3],
                amount_minor,
            ),
            _ => build_exchange(
                account_id,
                amount_minor,
                CURRENCIES[(currency_index + 1) % 3],
                "1.37",
            ),
        };
        let body = merge_json(body, json!({"currency": CURRENCIES[currency_index]}));
        let body = add_commission(body, &format!("0.{}", random.random_range(0..100)));
        let id = post_on_day(&owner, random.random_range(0..=DAY_COUNT), body).await;
        if random.random_bool(0.25) {
            void_transaction(&owner, &id).await;
        }
    }
    let (first_end, second_end) = (random.random_range(7..DAY_COUNT), random.random_range(1..7));
    let periods = [
        (DAY_COUNT, first_end),
        (first_end - 1, second_end),
        (second_end - 1, 0),
    ];
    RandomLedger {
        pool: app.pool.clone(),
        owner,
        account_ids,
        periods,
    }
}

async fn check_random_ledgers(check_ledger: impl AsyncFn(RandomLedger)) {
    let app = TestApp::spawn().await;
    for seed in 0..5 {
        println!("seed {seed}");
        check_ledger(create_random_ledger(&app, seed).await).await;
    }
}

fn parse_minor(value: &Value) -> i128 {
    value.to_string().trim_matches('"').parse().unwrap()
}

fn list_items(value: &Value) -> &[Value] {
    value.as_array().unwrap()
}

fn sum_by_currency(items: &[Value], get_amount: impl Fn(&Value) -> i128) -> Amounts {
    let mut amounts = Amounts::new();
    for item in items {
        *amounts.entry(item["currency"].to_string()).or_default() += get_amount(item);
    }
    amounts.retain(|_, amount| *amount != 0);
    amounts
}

fn sum_field(items: &[Value], field: &str) -> Amounts {
    sum_by_currency(items, |item| parse_minor(&item[field]))
}

/// The `currencies` of every item, concatenated.
fn flatten_currencies(items: &[Value]) -> Vec<Value> {
    items
        .iter()
        .flat_map(|item| list_items(&item["currencies"]))
        .cloned()
        .collect()
}

impl RandomLedger {
    async fn list_sections(&self, account_id: &str, period: DayRange) -> Vec<Value> {
        flatten_currencies(&[get_statement(&self.owner, account_id, period).await])
    }

    async fn list_all_sections(&self, period: DayRange) -> Vec<Value> {
        let mut sections = Vec::new();
        for account_id in &self.account_ids {
            sections.extend(self.list_sections(account_id, period).await);
        }
        assert!(!sections.is_empty());
        sections
    }
}

#[tokio::test]
async fn opening_plus_entries_is_closing() {
    check_random_ledgers(async |ledger| {
        for period in ledger.periods {
            for section in ledger.list_all_sections(period).await {
                let mut balance = parse_minor(&section["openingMinor"]);
                for entry in list_items(&section["entries"]) {
                    balance += parse_minor(&entry["amountMinor"]);
                    assert_eq!(parse_minor(&entry["balanceMinor"]), balance);
                }
                assert_eq!(parse_minor(&section["closingMinor"]), balance);
            }
        }
    })
    .await;
}

#[tokio::test]
async fn each_closing_is_the_next_opening_and_the_last_is_the_balance() {
    check_random_ledgers(async |ledger| {
        for account_id in &ledger.account_ids {
            let mut closing = Amounts::new();
            for period in ledger.periods {
                let sections = ledger.list_sections(account_id, period).await;
                assert_eq!(sum_field(&sections, "openingMinor"), closing);
                closing = sum_field(&sections, "closingMinor");
            }
            let account = ledger
                .owner
                .get(&format!("/accounts/{account_id}"))
                .await
                .body;
            assert_eq!(
                sum_field(list_items(&account["balances"]), "amountMinor"),
                closing
            );
        }
    })
    .await;
}

#[tokio::test]
async fn the_summary_agrees_with_the_statements() {
    check_random_ledgers(async |ledger| {
        for period in ledger.periods {
            let sections = ledger.list_all_sections(period).await;
            let summary = get_summary(&ledger.owner, period).await;
            let get_closing = |section: &Value| parse_minor(&section["closingMinor"]);

            let change = sum_by_currency(&sections, |section| {
                get_closing(section) - parse_minor(&section["openingMinor"])
            });
            for activity in [
                list_items(&summary["totals"]),
                &flatten_currencies(list_items(&summary["days"])),
                &flatten_currencies(list_items(&summary["staff"])),
            ] {
                assert_eq!(sum_field(activity, "netMinor"), change);
                assert_eq!(sum_by_currency(activity, add_listed_figures), change);
                assert_eq!(
                    sum_field(activity, "commissionMinor"),
                    sum_field(&sections, "commissionMinor")
                );
            }
            for (field, sign) in [("owedToCustomersMinor", 1), ("owedByCustomersMinor", -1)] {
                let expected =
                    sum_by_currency(&sections, |section| (sign * get_closing(section)).max(0));
                assert_eq!(
                    sum_field(list_items(&summary["positions"]), field),
                    expected
                );
            }
        }
    })
    .await;
}

#[tokio::test]
async fn the_stored_history_changes_no_position() {
    check_random_ledgers(async |ledger| {
        let list_daily_positions = async || {
            let mut positions = Vec::new();
            for day in 0..=DAY_COUNT {
                positions.push(get_summary(&ledger.owner, (day, day)).await["positions"].take());
            }
            positions
        };
        let expected = list_daily_positions().await;

        refresh_position_histories(&ledger.pool).await.unwrap();

        assert_eq!(list_daily_positions().await, expected);
    })
    .await;
}

fn add_listed_figures(activity: &Value) -> i128 {
    let get_total = |field: &str| parse_minor(&activity[field]["amountMinor"]);
    get_total("deposits") - get_total("withdrawals") + get_total("exchangesIn")
        - get_total("exchangesOut")
        + get_total("reversals")
        - parse_minor(&activity["commissionMinor"])
}
