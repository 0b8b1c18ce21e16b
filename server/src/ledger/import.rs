//! Creates many accounts with opening balances.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::changes::store_draft;
use super::draft::{Draft, Origin};
use super::request::{NegativeBalance, NewTransaction};
use super::rows::AccountRow;
use super::state::read_state;
use crate::domain::breakdown::{CommissionType, TransactionType};
use crate::domain::ids::{BusinessId, StaffId};
use crate::domain::money::CurrencyCode;
use crate::domain::search::normalize_search_text;
use crate::domain::text::{LongText, Name, ShortText};
use crate::error::ApiResult;

/// Bounds the memory and the size of each statement.
const ACCOUNTS_PER_DRAFT: usize = 500;

#[derive(Debug, Clone, Copy)]
pub struct Author {
    pub business_id: BusinessId,
    pub staff_id: StaffId,
}

#[derive(Debug, Clone)]
pub struct ImportedAccount {
    pub name: Name,
    pub phone: Option<ShortText>,
    pub id_number: Option<ShortText>,
    pub note: Option<LongText>,
    /// Signed amounts in minor units. A zero records no transaction.
    pub opening_balances: Vec<(CurrencyCode, i64)>,
}

/// Creates `accounts` and records each opening balance as a deposit or a withdrawal.
///
/// The caller's database transaction must hold [`lock_business`](super::lock_business).
pub async fn import_accounts(
    connection: &mut PgConnection,
    author: Author,
    accounts: Vec<ImportedAccount>,
) -> ApiResult<()> {
    let origin = Origin {
        created_by: author.staff_id,
        approved_by: None,
        is_opening_balance: true,
    };
    for chunk in accounts.chunks(ACCOUNTS_PER_DRAFT) {
        let state = read_state(connection, author.business_id, &[], None).await?;
        let mut draft = Draft::new(state, Timestamp::now());
        for account in chunk {
            let account_id = Uuid::now_v7();
            draft.add_account(build_account_row(account_id, account, &draft));
            for (currency, amount_minor) in &account.opening_balances {
                if *amount_minor != 0 {
                    let request = build_opening_transaction(account_id, currency, *amount_minor);
                    draft.add_transaction(&request, &origin)?;
                }
            }
        }
        store_draft(connection, &draft, NegativeBalance::Allowed).await??;
    }
    Ok(())
}

fn build_account_row(id: Uuid, account: &ImportedAccount, draft: &Draft) -> AccountRow {
    AccountRow {
        id,
        business_id: draft.state.business_id.0,
        version: 0,
        transaction_count: 0,
        created_at: draft.now.to_sqlx(),
        updated_at: draft.now.to_sqlx(),
        archived: false,
        deleted: false,
        name: account.name.as_str().to_owned(),
        search_name: normalize_search_text(account.name.as_str()),
        phone: account
            .phone
            .as_ref()
            .and_then(ShortText::as_non_empty)
            .map(str::to_owned),
        id_number: account
            .id_number
            .as_ref()
            .and_then(ShortText::as_non_empty)
            .map(str::to_owned),
        note: account
            .note
            .as_ref()
            .and_then(LongText::as_non_empty)
            .map(str::to_owned),
    }
}

fn build_opening_transaction(
    account_id: Uuid,
    currency: &CurrencyCode,
    amount_minor: i64,
) -> NewTransaction {
    NewTransaction {
        client_id: Uuid::now_v7(),
        transaction_type: if amount_minor > 0 {
            TransactionType::Deposit
        } else {
            TransactionType::Withdrawal
        },
        account_id,
        to_account_id: None,
        currency: currency.clone(),
        amount_minor: amount_minor.saturating_abs(),
        to_currency: None,
        rate: None,
        rate_direction: None,
        commission_type: CommissionType::None,
        commission_value: String::new(),
        memo: None,
        occurred_at: None,
        confirm_negative_balance: None,
    }
}
