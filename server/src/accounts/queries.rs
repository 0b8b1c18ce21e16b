use sqlx::PgConnection;

use super::model::NewAccount;
use crate::domain::ids::BusinessId;
use crate::domain::search::normalize_search_text;
use crate::domain::text::BoundedText;
use crate::ledger::{Account, AccountRow, BalanceRow};

/// Lists the accounts whose version is above `after_version`, in order of version.
///
/// Versions are allocated under the business's lock, so none is committed after a higher one.
/// The condition on the counter skips the scan when nothing has changed.
pub async fn list_changed_accounts(
    connection: &mut PgConnection,
    business_id: BusinessId,
    after_version: i64,
    limit: i64,
) -> sqlx::Result<Vec<Account>> {
    sqlx::query!(
        r#"SELECT account AS "account!: AccountRow", balances AS "balances!: Vec<BalanceRow>"
           FROM accounts_with_balances
           WHERE (account).business_id = $1 AND (account).version > $2
             AND (SELECT version FROM ledger_counters WHERE business_id = $1) > $2
           ORDER BY (account).version
           LIMIT $3"#,
        business_id.0,
        after_version,
        limit,
    )
    .map(|record| Account::from_rows(record.account, record.balances))
    .fetch_all(connection)
    .await
}

/// Inserts the account unless its id exists.
pub async fn insert_account(
    connection: &mut PgConnection,
    business_id: BusinessId,
    account: &NewAccount,
    version: i64,
) -> sqlx::Result<bool> {
    let result =
        sqlx::query!(
        "INSERT INTO accounts (id, business_id, version, name, search_name, phone, id_number, note)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT (id) DO NOTHING",
        account.id,
        business_id.0,
        version,
        account.name.as_str(),
        normalize_search_text(account.name.as_str()),
        account.phone.as_ref().and_then(BoundedText::as_non_empty),
        account.id_number.as_ref().and_then(BoundedText::as_non_empty),
        account.note.as_ref().and_then(BoundedText::as_non_empty),
    )
        .execute(connection)
        .await?;
    Ok(result.rows_affected() == 1)
}

/// Stores the editable fields of `account` under `version` and returns it as stored.
pub async fn update_account(
    connection: &mut PgConnection,
    account: Account,
    version: i64,
) -> sqlx::Result<Account> {
    let updated_at = sqlx::query_scalar!(
        "UPDATE accounts
         SET version = $2, name = $3, search_name = $4, phone = $5, id_number = $6, note = $7,
             archived = $8, deleted = $9, updated_at = clock_timestamp()
         WHERE id = $1
         RETURNING updated_at",
        account.id,
        version,
        account.name,
        normalize_search_text(&account.name),
        account.phone,
        account.id_number,
        account.note,
        account.archived,
        account.deleted,
    )
    .fetch_one(connection)
    .await?;
    Ok(Account {
        version,
        updated_at: updated_at.to_jiff(),
        ..account
    })
}
