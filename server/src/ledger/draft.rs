//! Applies transactions and voids to a [`LedgerState`] in memory.

use jiff::Timestamp;
use jiff::civil::Date;
use jiff_sqlx::ToSqlx;
use uuid::Uuid;

use super::request::{MILLISECOND, NegativeBalance, NewTransaction, Void, truncate_timestamp};
use super::rows::{AccountRow, EntryRow, TransactionRow};
use super::state::{AccountState, LedgerState};
use crate::domain::breakdown::CommissionType;
use crate::domain::ids::StaffId;
use crate::domain::money::MAX_BALANCE_MINOR;
use crate::domain::search::{hash_ngrams, normalize_search_text};
use crate::error::{ApiError, ApiResult, ErrorCode};

/// The fields of a new transaction that no request can set.
pub struct Origin {
    pub created_by: StaffId,
    pub approved_by: Option<StaffId>,
    pub is_opening_balance: bool,
}

/// A write that is not stored yet. After a method returns an error, the draft must be discarded.
pub struct Draft {
    /// The ledger as it will be after the write.
    pub state: LedgerState,
    /// The counter's version when `state` was read.
    pub base_version: i64,
    pub now: Timestamp,
    pub transactions: Vec<TransactionRow>,
    pub entries: Vec<EntryRow>,
    pub voided_transaction: Option<TransactionRow>,
}

impl Draft {
    pub fn new(state: LedgerState, now: Timestamp) -> Self {
        Self {
            base_version: state.version,
            state,
            now: truncate_timestamp(now, MILLISECOND),
            transactions: Vec::new(),
            entries: Vec::new(),
            voided_transaction: None,
        }
    }

    pub fn add_account(&mut self, row: AccountRow) {
        let row = AccountRow {
            version: self.allocate_version(),
            ..row
        };
        self.state
            .accounts
            .insert(row.id, AccountState::from_rows(row, Vec::new()));
    }

    /// Adds a transaction. If the draft has a void, the transaction becomes its replacement.
    pub fn add_transaction(
        &mut self,
        request: &NewTransaction,
        origin: &Origin,
    ) -> ApiResult<&TransactionRow> {
        request.check_fields()?;
        self.state
            .get_open_account(request.account_id, "accountId")?;
        if let Some(to_account_id) = request.to_account_id {
            self.state.get_open_account(to_account_id, "toAccountId")?;
        }
        self.state.last_sequence_number += 1;
        let mut row = self.build_row(request, origin)?;
        if let Some(original) = &mut self.voided_transaction {
            original.replacement_transaction_id = Some(row.id);
            row.replaced_transaction_id = Some(original.id);
            // A corrected opening balance stays out of the turnover in reports.
            row.is_opening_balance = original.is_opening_balance && row.can_be_opening_balance();
        }
        for account_id in row.list_account_ids() {
            self.get_account_mut(account_id)?.row.transaction_count += 1;
        }
        self.add_entries(&row)?;
        Ok(self.transactions.push_mut(row))
    }

    pub fn add_void(&mut self, original: TransactionRow, void: &Void) -> ApiResult<()> {
        if original.voided_at.is_some() {
            return Err(ErrorCode::AlreadyVoided.into());
        }
        for effect in original.list_effects() {
            self.state.get_active_currency(effect.currency)?;
        }
        // After a change of time zone, today can be earlier than the original's date.
        let posting_date = self
            .get_local_date(self.now)
            .max(original.posting_date.to_jiff());
        let row = TransactionRow {
            voided_at: Some(self.now.to_sqlx()),
            voided_by: Some(void.staff_id.0),
            void_posting_date: Some(posting_date.to_sqlx()),
            void_reason: Some(void.reason.as_str().to_owned()),
            ..original
        };
        self.add_entries(&row)?;
        self.voided_transaction = Some(row);
        Ok(())
    }

    /// Checks the final balances, so a correction may pass through a negative one.
    pub fn check_balances(&self, negative_balance: NegativeBalance) -> ApiResult<()> {
        for (currency, balance) in self
            .state
            .accounts
            .values()
            .flat_map(|account| &account.balances)
        {
            if balance.amount_minor.abs() > MAX_BALANCE_MINOR {
                let message = format!("the {currency} balance would exceed 9 × 10^15 minor units");
                return Err(ApiError::new(ErrorCode::BalanceLimitExceeded, message));
            }
            let is_lowered = balance.amount_minor < balance.stored_minor.unwrap_or(0);
            if is_lowered
                && balance.amount_minor < 0
                && negative_balance == NegativeBalance::Refused
            {
                let message = format!("the {currency} balance would be negative");
                return Err(ApiError::new(ErrorCode::NegativeBalance, message));
            }
        }
        Ok(())
    }

    fn build_row(&self, request: &NewTransaction, origin: &Origin) -> ApiResult<TransactionRow> {
        let breakdown = self.state.calculate_breakdown(request)?;
        let occurred_at = request.resolve_occurred_at(self.now);
        let memo = request.memo.as_ref().and_then(|memo| memo.as_non_empty());
        let search_memo = memo.map(normalize_search_text);
        Ok(TransactionRow {
            // Time-ordered, so inserts stay on the last page of the primary key.
            id: Uuid::now_v7(),
            business_id: self.state.business_id.0,
            client_id: request.client_id,
            sequence_number: self.state.last_sequence_number,
            account_id: request.account_id,
            to_account_id: request.to_account_id,
            amount_minor: request.amount_minor,
            commission_minor: breakdown.commission_minor,
            net_minor: breakdown.net_minor,
            to_amount_minor: breakdown.to_amount_minor,
            created_by: origin.created_by.0,
            approved_by: origin.approved_by.map(|staff_id| staff_id.0),
            created_at: self.now.to_sqlx(),
            occurred_at: occurred_at.to_sqlx(),
            posting_date: self.get_local_date(occurred_at).to_sqlx(),
            received_date: self.get_local_date(self.now).to_sqlx(),
            transaction_type: request.transaction_type,
            commission_type: request.commission_type,
            rate_direction: request
                .rate
                .is_some()
                .then(|| request.rate_direction.unwrap_or_default()),
            is_opening_balance: origin.is_opening_balance,
            currency: request.currency.clone().into(),
            to_currency: request.to_currency.clone().map(Into::into),
            commission_value: match request.commission_type {
                CommissionType::None => "0".to_owned(),
                _ => request.commission_value.clone(),
            },
            rate: request.rate.clone(),
            replaced_transaction_id: None,
            replacement_transaction_id: None,
            voided_at: None,
            voided_by: None,
            void_posting_date: None,
            void_reason: None,
            memo: memo.map(str::to_owned),
            memo_ngrams: search_memo.as_deref().map(hash_ngrams),
            search_memo,
        })
    }

    /// Appends the entries of `row`, or their reversals if it is voided, and applies them.
    fn add_entries(&mut self, row: &TransactionRow) -> ApiResult<()> {
        let is_reversal = row.voided_at.is_some();
        let updated_at = self.now.to_sqlx();
        for effect in row.list_effects() {
            let amount_minor = if is_reversal {
                -effect.amount_minor
            } else {
                effect.amount_minor
            };
            let version = self.allocate_version();
            let account = self.get_account_mut(effect.account_id)?;
            account.row.version = version;
            account.row.updated_at = updated_at;
            account
                .balances
                .entry(effect.currency.to_owned())
                .or_default()
                .amount_minor += amount_minor;
            self.entries.push(EntryRow {
                business_id: row.business_id,
                transaction_id: row.id,
                account_id: effect.account_id,
                version,
                amount_minor,
                sequence_number: row.sequence_number,
                created_by: row.created_by,
                transaction_type: row.transaction_type,
                posting_date: row.void_posting_date.unwrap_or(row.posting_date),
                is_reversal,
                currency: effect.currency.to_owned(),
            });
        }
        Ok(())
    }

    fn allocate_version(&mut self) -> i64 {
        self.state.version += 1;
        self.state.version
    }

    fn get_account_mut(&mut self, account_id: Uuid) -> ApiResult<&mut AccountState> {
        Ok(self
            .state
            .accounts
            .get_mut(&account_id)
            .ok_or(ErrorCode::NotFound)?)
    }

    fn get_local_date(&self, time: Timestamp) -> Date {
        self.state.time_zone.to_datetime(time).date()
    }
}
