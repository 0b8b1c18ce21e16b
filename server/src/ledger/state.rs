//! Reads everything that a write depends on, from one database snapshot.

use std::collections::BTreeMap;

use jiff::tz::TimeZone;
use sqlx::PgConnection;
use tokio::sync::OnceCell;
use uuid::Uuid;

use super::account::Account;
use super::request::NewTransaction;
use super::rows::{AccountRow, AccountWithBalances, BalanceRow};
use crate::domain::breakdown::{self, Breakdown, BreakdownInput, Conversion, CurrencyUnit};
use crate::domain::ids::BusinessId;
use crate::error::{ApiError, ApiResult, ErrorCode};

/// Exponents by currency code. Only a migration changes them, so they are read once.
static EXPONENTS: OnceCell<BTreeMap<String, u32>> = OnceCell::const_new();

pub struct LedgerState {
    pub business_id: BusinessId,
    pub version: i64,
    pub last_sequence_number: i64,
    pub time_zone: TimeZone,
    active_currencies: Vec<String>,
    exponents: &'static BTreeMap<String, u32>,
    /// The requested accounts that exist in the business and are not deleted.
    pub accounts: BTreeMap<Uuid, AccountState>,
    /// The transaction that already has the requested `client_id`.
    pub existing_transaction_id: Option<Uuid>,
}

pub struct AccountState {
    pub row: AccountRow,
    pub balances: BTreeMap<String, BalanceState>,
}

#[derive(Default)]
pub struct BalanceState {
    /// `None` if the account has never held the currency.
    pub stored_minor: Option<i64>,
    pub amount_minor: i64,
}

pub async fn read_state(
    connection: &mut PgConnection,
    business_id: BusinessId,
    account_ids: &[Uuid],
    client_id: Option<Uuid>,
) -> ApiResult<LedgerState> {
    // The shape of the accounts subquery keeps one plan, of primary key lookups, at any table size.
    // `id = ANY($2)` is planned again for each call, or scans a table that was small when planned.
    let record = sqlx::query!(
        r#"SELECT counter.version, counter.last_sequence_number,
                  business.time_zone, business.currencies,
                  ARRAY(SELECT (SELECT a FROM accounts_with_balances a
                                WHERE (account).id = requested_id AND NOT (account).deleted
                                  AND (account).business_id IS NOT DISTINCT FROM $1)
                        FROM unnest((SELECT $2::uuid[])) requested_id)
                      AS "accounts!: Vec<Option<AccountWithBalances>>",
                  (SELECT id FROM transactions
                   WHERE client_id = $3 AND business_id IS NOT DISTINCT FROM $1)
                      AS existing_transaction_id
           FROM ledger_counters counter, businesses business
           WHERE counter.business_id = $1 AND business.id = $1"#,
        business_id.0,
        account_ids,
        client_id,
    )
    .fetch_one(&mut *connection)
    .await?;

    let accounts = record.accounts.into_iter().flatten();
    Ok(LedgerState {
        business_id,
        version: record.version,
        last_sequence_number: record.last_sequence_number,
        time_zone: TimeZone::get(&record.time_zone).map_err(ApiError::internal)?,
        active_currencies: record.currencies,
        exponents: EXPONENTS
            .get_or_try_init(|| load_exponents(connection))
            .await?,
        accounts: accounts
            .map(|rows| {
                (
                    rows.account.id,
                    AccountState::from_rows(rows.account, rows.balances),
                )
            })
            .collect(),
        existing_transaction_id: record.existing_transaction_id,
    })
}

async fn load_exponents(connection: &mut PgConnection) -> sqlx::Result<BTreeMap<String, u32>> {
    let rows = sqlx::query!("SELECT code, exponent FROM currencies")
        .map(|row| (row.code, row.exponent.unsigned_abs().into()))
        .fetch_all(connection)
        .await?;
    Ok(rows.into_iter().collect())
}

impl AccountState {
    pub fn from_rows(row: AccountRow, balances: Vec<BalanceRow>) -> Self {
        let balances = balances
            .into_iter()
            .map(|balance| {
                let state = BalanceState {
                    stored_minor: Some(balance.amount_minor),
                    amount_minor: balance.amount_minor,
                };
                (balance.currency, state)
            })
            .collect();
        Self { row, balances }
    }

    /// Returns a row for each balance that satisfies `predicate`.
    pub fn list_balance_rows(
        &self,
        predicate: fn(&BalanceState) -> bool,
    ) -> impl Iterator<Item = BalanceRow> {
        self.balances
            .iter()
            .filter(move |(_, balance)| predicate(balance))
            .map(|(currency, balance)| BalanceRow {
                account_id: self.row.id,
                currency: currency.clone(),
                amount_minor: balance.amount_minor,
            })
    }

    pub fn to_account(&self) -> Account {
        Account::from_rows(self.row.clone(), self.list_balance_rows(|_| true))
    }
}

impl LedgerState {
    /// Returns the account, which the request names in `field`, if it accepts new transactions.
    pub fn get_open_account(
        &self,
        account_id: Uuid,
        field: &'static str,
    ) -> ApiResult<&AccountRow> {
        let error_code = match self.accounts.get(&account_id) {
            Some(account) if !account.row.archived => return Ok(&account.row),
            Some(_) => ErrorCode::AccountArchived,
            None => ErrorCode::NotFound,
        };
        Err(ApiError::from(error_code).with_field(field))
    }

    pub fn get_active_currency<'a>(&self, code: &'a str) -> ApiResult<CurrencyUnit<'a>> {
        let is_active = self
            .active_currencies
            .iter()
            .any(|active_code| active_code == code);
        let exponent = *self
            .exponents
            .get(code)
            .filter(|_| is_active)
            .ok_or_else(|| {
                ApiError::new(
                    ErrorCode::CurrencyInactive,
                    format!("currency {code} is not active"),
                )
            })?;
        Ok(CurrencyUnit { code, exponent })
    }

    pub fn calculate_breakdown(&self, request: &NewTransaction) -> ApiResult<Breakdown> {
        let currency = self
            .get_active_currency(request.currency.as_str())
            .map_err(|error| error.with_field("currency"))?;
        let to_currency = request
            .to_currency
            .as_ref()
            .map(|code| self.get_active_currency(code.as_str()))
            .transpose()
            .map_err(|error| error.with_field("toCurrency"))?;
        let input = BreakdownInput {
            transaction_type: request.transaction_type,
            currency,
            amount_minor: request.amount_minor,
            commission_type: request.commission_type,
            commission_value: &request.commission_value,
            conversion: to_currency.map(|to_currency| Conversion {
                to_currency,
                rate: request.rate.as_deref().unwrap_or_default(),
                rate_direction: request.rate_direction.unwrap_or_default(),
            }),
        };
        Ok(breakdown::calculate_breakdown(&input)?)
    }
}
