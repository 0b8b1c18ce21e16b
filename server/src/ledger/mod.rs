//! The only code that writes transactions, entries and balances.
//!
//! Every write takes the same three steps: `state` reads what the rules need in one statement,
//! `draft` applies the rules in memory, and `changes` stores the result in one statement, provided
//! that the business's counter still has the version that was read. `posting` combines the steps.
//!
//! Lookups by id compare `business_id` with `IS NOT DISTINCT FROM`, which no index serves. With `=`
//! and no statistics yet, the planner can choose an index on `business_id` and scan the business.

mod account;
mod changes;
mod counter;
mod draft;
mod import;
mod posting;
mod request;
mod rows;
mod state;
mod transaction;
mod verify;

pub use account::{Account, Balance, find_account};
pub use changes::store_draft;
pub use counter::{create_counter, find_currency_in_use, lock_business};
pub use draft::{Draft, Origin};
pub use import::{Author, ImportedAccount, import_accounts};
pub use posting::{
    PostingOutcome, TransactionResult, correct_transaction, post_transaction, preview_transaction,
    void_transaction,
};
pub use request::{NegativeBalance, NewTransaction, Posting, StaffReference, Void};
pub use rows::{AccountRow, BalanceRow, TransactionRow};
pub use state::read_state;
pub use transaction::{Transaction, TransactionStatus, find_transaction, load_transactions};
pub use verify::verify_ledger;
