//! Whole table rows, sent to and from PostgreSQL as composite values. One array parameter can then
//! carry any number of rows. The fields must stay in the column order of their table.

use jiff_sqlx::{Date, Timestamp};
use uuid::Uuid;

use crate::domain::breakdown::{CommissionType, RateDirection, TransactionType};

#[derive(Debug, Clone, sqlx::Type)]
#[sqlx(type_name = "accounts")]
pub struct AccountRow {
    pub id: Uuid,
    pub business_id: Uuid,
    pub version: i64,
    pub transaction_count: i64,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
    pub archived: bool,
    pub deleted: bool,
    pub name: String,
    pub search_name: String,
    pub phone: Option<String>,
    pub id_number: Option<String>,
    pub note: Option<String>,
}

#[derive(Debug, Clone, sqlx::Type)]
#[sqlx(type_name = "balances")]
pub struct BalanceRow {
    pub account_id: Uuid,
    pub currency: String,
    pub amount_minor: i64,
}

#[derive(Debug, sqlx::Type)]
#[sqlx(type_name = "accounts_with_balances")]
pub struct AccountWithBalances {
    pub account: AccountRow,
    pub balances: Vec<BalanceRow>,
}

#[derive(Debug, Clone, sqlx::Type)]
#[sqlx(type_name = "transactions")]
pub struct TransactionRow {
    pub id: Uuid,
    pub business_id: Uuid,
    pub client_id: Uuid,
    pub sequence_number: i64,
    pub account_id: Uuid,
    pub to_account_id: Option<Uuid>,
    pub amount_minor: i64,
    pub commission_minor: i64,
    pub net_minor: i64,
    pub to_amount_minor: Option<i64>,
    pub created_by: Uuid,
    pub approved_by: Option<Uuid>,
    pub created_at: Timestamp,
    pub occurred_at: Timestamp,
    pub posting_date: Date,
    pub received_date: Date,
    pub transaction_type: TransactionType,
    pub commission_type: CommissionType,
    pub rate_direction: Option<RateDirection>,
    pub is_opening_balance: bool,
    pub currency: String,
    pub to_currency: Option<String>,
    pub commission_value: String,
    pub rate: Option<String>,
    pub replaced_transaction_id: Option<Uuid>,
    pub replacement_transaction_id: Option<Uuid>,
    pub voided_at: Option<Timestamp>,
    pub voided_by: Option<Uuid>,
    pub void_posting_date: Option<Date>,
    pub void_reason: Option<String>,
    pub memo: Option<String>,
    pub search_memo: Option<String>,
    pub memo_ngrams: Option<Vec<i16>>,
}

#[derive(Debug, Clone, sqlx::Type)]
#[sqlx(type_name = "entries")]
pub struct EntryRow {
    pub business_id: Uuid,
    pub transaction_id: Uuid,
    pub account_id: Uuid,
    pub version: i64,
    pub amount_minor: i64,
    pub sequence_number: i64,
    pub created_by: Uuid,
    pub transaction_type: TransactionType,
    pub posting_date: Date,
    pub is_reversal: bool,
    pub currency: String,
}

/// A signed change to one balance.
pub struct Effect<'a> {
    pub account_id: Uuid,
    pub currency: &'a str,
    pub amount_minor: i64,
}

impl TransactionRow {
    pub fn can_be_opening_balance(&self) -> bool {
        use TransactionType::{Deposit, Withdrawal};
        matches!(self.transaction_type, Deposit | Withdrawal) && self.commission_minor == 0
    }

    pub fn list_account_ids(&self) -> impl Iterator<Item = Uuid> + use<> {
        std::iter::once(self.account_id).chain(self.to_account_id)
    }

    pub fn list_effects(&self) -> impl Iterator<Item = Effect<'_>> {
        let source = Effect {
            account_id: self.account_id,
            currency: &self.currency,
            amount_minor: self.net_minor,
        };
        let transfer_credit = self.to_account_id.map(|account_id| Effect {
            account_id,
            amount_minor: self.amount_minor,
            ..source
        });
        let exchange_credit = self.to_currency.as_deref().zip(self.to_amount_minor).map(
            |(currency, amount_minor)| Effect {
                currency,
                amount_minor,
                ..source
            },
        );
        [Some(source), transfer_credit, exchange_credit]
            .into_iter()
            .flatten()
    }
}
