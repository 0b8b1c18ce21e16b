//! Records, voids and corrects transactions.

use jiff::Timestamp;
use serde::Serialize;
use sqlx::{Connection, PgConnection};
use utoipa::ToSchema;
use uuid::Uuid;

use super::account::{Account, find_account};
use super::changes::{VersionConflict, store_draft};
use super::counter::lock_business;
use super::draft::{Draft, Origin};
use super::request::{NegativeBalance, Posting, Void};
use super::rows::TransactionRow;
use super::state::{AccountState, read_state};
use super::transaction::{References, Transaction, find_transaction, find_transaction_row};
use crate::domain::ids::BusinessId;
use crate::error::{ApiError, ApiResult, ErrorCode};

#[derive(Debug, Serialize, ToSchema)]
pub struct TransactionResult {
    pub transaction: Transaction,
    /// The affected accounts as they now stand.
    pub accounts: Vec<Account>,
}

pub struct PostingOutcome {
    pub result: TransactionResult,
    /// Whether the `client_id` was already recorded, so that nothing was written.
    pub is_repeat: bool,
}

/// Records a transaction, once for each `client_id`.
///
/// Writes of one business rarely overlap, so the first attempt reads without the lock and saves
/// three round trips. If another write intervenes, the second attempt takes the lock first.
pub async fn post_transaction(
    connection: &mut PgConnection,
    posting: &Posting<'_>,
) -> ApiResult<PostingOutcome> {
    if let Ok(outcome) = attempt_posting(connection, posting, None).await? {
        return Ok(outcome);
    }
    let mut database_transaction = connection.begin().await?;
    lock_business(&mut database_transaction, posting.business_id).await?;
    let outcome = attempt_posting(&mut database_transaction, posting, None).await??;
    database_transaction.commit().await?;
    Ok(outcome)
}

/// Returns the transaction that [`post_transaction`] would return, and writes nothing.
pub async fn preview_transaction(
    connection: &mut PgConnection,
    posting: &Posting<'_>,
) -> ApiResult<Transaction> {
    let (result, draft) = prepare_posting(connection, posting, None).await?;
    if let Some(draft) = draft {
        draft.check_balances(posting.negative_balance)?;
    }
    Ok(result.transaction)
}

/// Voids a transaction and records `replacement` in one write.
pub async fn correct_transaction(
    connection: &mut PgConnection,
    void: &Void<'_>,
    replacement: &Posting<'_>,
) -> ApiResult<PostingOutcome> {
    let mut database_transaction = connection.begin().await?;
    let original = lock_original(&mut database_transaction, replacement.business_id, void).await?;
    let outcome = attempt_posting(
        &mut database_transaction,
        replacement,
        Some((original, void)),
    )
    .await??;
    database_transaction.commit().await?;
    if outcome.result.transaction.replaced_transaction_id != Some(void.transaction_id) {
        let message = "clientId belongs to a transaction that does not replace this one";
        return Err(ApiError::invalid_field("clientId", message));
    }
    Ok(outcome)
}

/// Reverses the effects of a transaction, unless it is already voided.
pub async fn void_transaction(
    connection: &mut PgConnection,
    business_id: BusinessId,
    void: &Void<'_>,
    negative_balance: NegativeBalance,
) -> ApiResult<TransactionResult> {
    let mut database_transaction = connection.begin().await?;
    let original = lock_original(&mut database_transaction, business_id, void).await?;
    if original.voided_at.is_none() {
        let account_ids: Vec<Uuid> = original.list_account_ids().collect();
        let state = read_state(&mut database_transaction, business_id, &account_ids, None).await?;
        let mut draft = Draft::new(state, Timestamp::now());
        draft.add_void(original, void)?;
        store_draft(&mut database_transaction, &draft, negative_balance).await??;
    }
    database_transaction.commit().await?;
    load_result(connection, business_id, void.transaction_id).await
}

/// Reads the transaction after taking the lock, so that the second of two voids sees the first.
async fn lock_original(
    connection: &mut PgConnection,
    business_id: BusinessId,
    void: &Void<'_>,
) -> ApiResult<TransactionRow> {
    lock_business(connection, business_id).await?;
    let original = find_transaction_row(connection, business_id, void.transaction_id).await?;
    Ok(original.ok_or(ErrorCode::NotFound)?)
}

async fn attempt_posting(
    connection: &mut PgConnection,
    posting: &Posting<'_>,
    replaced: Option<(TransactionRow, &Void<'_>)>,
) -> ApiResult<Result<PostingOutcome, VersionConflict>> {
    let (result, draft) = prepare_posting(connection, posting, replaced).await?;
    let stored = match &draft {
        Some(draft) => store_draft(connection, draft, posting.negative_balance).await?,
        None => Ok(()),
    };
    Ok(stored.map(|()| PostingOutcome {
        result,
        is_repeat: draft.is_none(),
    }))
}

/// Returns the result of `posting` with the draft to store, or with no draft for a repeat.
async fn prepare_posting(
    connection: &mut PgConnection,
    posting: &Posting<'_>,
    replaced: Option<(TransactionRow, &Void<'_>)>,
) -> ApiResult<(TransactionResult, Option<Draft>)> {
    let Posting {
        business_id,
        request,
        ..
    } = *posting;
    let replaced_account_ids = replaced
        .iter()
        .flat_map(|(original, _)| original.list_account_ids());
    let account_ids: Vec<Uuid> = request
        .list_account_ids()
        .chain(replaced_account_ids)
        .collect();
    let state = read_state(
        connection,
        business_id,
        &account_ids,
        Some(request.client_id),
    )
    .await?;
    if let Some(transaction_id) = state.existing_transaction_id {
        return Ok((
            load_result(connection, business_id, transaction_id).await?,
            None,
        ));
    }

    let mut draft = Draft::new(state, Timestamp::now());
    if let Some((original, void)) = replaced {
        draft.add_void(original, void)?;
    }
    let transaction = add_posting(&mut draft, posting)?;
    let accounts = remove_duplicates(account_ids)
        .iter()
        .filter_map(|account_id| draft.state.accounts.get(account_id))
        .map(AccountState::to_account)
        .collect();
    Ok((
        TransactionResult {
            transaction,
            accounts,
        },
        Some(draft),
    ))
}

fn add_posting(draft: &mut Draft, posting: &Posting) -> ApiResult<Transaction> {
    let origin = Origin {
        created_by: posting.author.id,
        approved_by: posting.approver.map(|approver| approver.id),
        is_opening_balance: false,
    };
    let row = draft.add_transaction(posting.request, &origin)?.clone();
    let get_account_name = |account_id: Uuid| draft.state.accounts[&account_id].row.name.clone();
    let references = References {
        account_name: get_account_name(row.account_id),
        to_account_name: row.to_account_id.map(get_account_name),
        created_by_name: posting.author.display_name.to_owned(),
        approved_by_name: posting
            .approver
            .map(|approver| approver.display_name.to_owned()),
        voided_by_name: None,
        photo_ids: Vec::new(),
    };
    Ok(Transaction::from_row(row, references))
}

/// Loads a stored transaction with its accounts and those of the transaction that it replaced.
async fn load_result(
    connection: &mut PgConnection,
    business_id: BusinessId,
    transaction_id: Uuid,
) -> ApiResult<TransactionResult> {
    let transaction = find_transaction(connection, business_id, transaction_id)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    let mut account_ids = vec![transaction.account_id];
    account_ids.extend(transaction.to_account_id);
    if let Some(replaced_id) = transaction.replaced_transaction_id {
        let replaced = find_transaction_row(connection, business_id, replaced_id).await?;
        account_ids.extend(replaced.iter().flat_map(TransactionRow::list_account_ids));
    }
    let mut accounts = Vec::new();
    for account_id in remove_duplicates(account_ids) {
        accounts.extend(find_account(connection, business_id, account_id).await?);
    }
    Ok(TransactionResult {
        transaction,
        accounts,
    })
}

/// Keeps the first occurrence of each id.
fn remove_duplicates(mut ids: Vec<Uuid>) -> Vec<Uuid> {
    let mut seen_ids = std::collections::BTreeSet::new();
    ids.retain(|&id| seen_ids.insert(id));
    ids
}
