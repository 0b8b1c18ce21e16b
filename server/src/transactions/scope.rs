//! Builds the SQL for a filter. Each combination of filters gets its own statement, with only the
//! conditions that it needs, so that each can follow an index in list order.

use jiff_sqlx::ToSqlx;
use sqlx::{PgConnection, Postgres, QueryBuilder};
use uuid::Uuid;

use super::model::{TransactionCursor, TransactionFilter};
use crate::domain::breakdown::TransactionType;
use crate::domain::ids::BusinessId;

pub type SqlBuilder = QueryBuilder<Postgres>;

const LIST_ORDER: &str = " ORDER BY posting_date DESC, sequence_number DESC";

/// The transactions of a business that follow `cursor` and match `filter`, its search aside.
pub struct Scope<'a> {
    pub business_id: BusinessId,
    pub filter: &'a TransactionFilter,
    pub cursor: Option<TransactionCursor>,
}

impl Scope<'_> {
    /// Pushes a subquery for the first `limit` transactions, with the columns `id`,
    /// `posting_date`, `sequence_number`, `account_id`, `to_account_id` and `search_memo`.
    pub fn push_scan(&self, sql: &mut SqlBuilder, limit: i64) {
        let filter = self.filter;
        sql.push("(");
        if filter.client_id.is_some() {
            push_transaction_scan(sql, limit, |sql| self.push_conditions(sql));
        } else if let Some(account_id) = filter.account_id {
            self.push_account_scan(sql, limit, |sql| {
                sql.push("(SELECT id FROM accounts WHERE id = ")
                    .push_bind(account_id)
                    .push(" AND business_id = ")
                    .push_bind(self.business_id.0)
                    .push(")");
            });
        } else if let Some(currency) = &filter.currency {
            self.push_currency_scan(sql, limit, currency.as_str());
        } else {
            push_transaction_scan(sql, limit, |sql| self.push_business_conditions(sql));
        }
        sql.push(") scan");
    }

    /// Like [`Self::push_scan`], for the account whose id `push_account_id` pushes.
    ///
    /// It follows the account's entries, which cover both sides of a transfer or an exchange.
    /// PostgreSQL skips the left join when no column of `transactions` is used.
    pub fn push_account_scan(
        &self,
        sql: &mut SqlBuilder,
        limit: i64,
        push_account_id: impl FnOnce(&mut SqlBuilder),
    ) {
        sql.push(
            "SELECT e.transaction_id AS id, e.posting_date, e.sequence_number,
                    t.account_id, t.to_account_id, t.search_memo
             FROM (SELECT DISTINCT ON (posting_date, sequence_number)
                          transaction_id, posting_date, sequence_number
                   FROM entries WHERE NOT is_reversal AND account_id = ",
        );
        push_account_id(sql);
        if let Some(currency) = &self.filter.currency {
            sql.push(" AND currency = ").push_bind(currency.as_str());
        }
        self.push_shared_conditions(sql);
        push_order_and_limit(sql, limit);
        sql.push(") e LEFT JOIN transactions t ON t.id = e.transaction_id");
        push_order_and_limit(sql, limit);
    }

    /// Merges one scan for each side of an exchange, because no index serves an `OR` in order.
    fn push_currency_scan(&self, sql: &mut SqlBuilder, limit: i64, currency: &str) {
        let push_side = |sql: &mut SqlBuilder, column: &str| {
            sql.push("(");
            push_transaction_scan(sql, limit, |sql| {
                self.push_business_conditions(sql);
                sql.push(format_args!(" AND {column} = "))
                    .push_bind(currency);
            });
            sql.push(")");
        };
        push_side(sql, "currency");
        if matches!(
            self.filter.transaction_type,
            None | Some(TransactionType::Exchange)
        ) {
            sql.push(" UNION ALL ");
            push_side(sql, "to_currency");
            push_order_and_limit(sql, limit);
        }
    }

    /// Pushes the condition that a row of `transactions` is in the scope.
    pub fn push_conditions(&self, sql: &mut SqlBuilder) {
        self.push_business_conditions(sql);
        self.push_account_condition(sql);
        if let Some(currency) = &self.filter.currency {
            sql.push(" AND ")
                .push_bind(currency.as_str())
                .push(" IN (currency, to_currency)");
        }
        if let Some(client_id) = self.filter.client_id {
            sql.push(" AND client_id = ").push_bind(client_id);
        }
    }

    pub fn push_account_condition(&self, sql: &mut SqlBuilder) {
        if let Some(account_id) = self.filter.account_id {
            sql.push(" AND ")
                .push_bind(account_id)
                .push(" IN (account_id, to_account_id)");
        }
    }

    fn push_business_conditions(&self, sql: &mut SqlBuilder) {
        sql.push("business_id = ").push_bind(self.business_id.0);
        self.push_shared_conditions(sql);
    }

    /// Pushes the conditions on the columns that `transactions` and `entries` have in common.
    fn push_shared_conditions(&self, sql: &mut SqlBuilder) {
        let filter = self.filter;
        if let Some(transaction_type) = filter.transaction_type {
            sql.push(" AND type = ").push_bind(transaction_type);
        }
        if let Some(staff_id) = filter.staff_id {
            sql.push(" AND created_by = ").push_bind(staff_id);
        }
        if let Some(start_date) = filter.start_date {
            sql.push(" AND posting_date >= ")
                .push_bind(start_date.0.to_sqlx());
        }
        // Given two upper bounds, an index scan can start at the higher one: push only the lower.
        match (self.cursor, filter.end_date) {
            (Some(cursor), end_date)
                if end_date.is_none_or(|date| cursor.posting_date <= date.0) =>
            {
                sql.push(" AND (posting_date, sequence_number) < (")
                    .push_bind(cursor.posting_date.to_sqlx())
                    .push(", ")
                    .push_bind(cursor.sequence_number)
                    .push(")");
            }
            (_, Some(end_date)) => {
                sql.push(" AND posting_date <= ")
                    .push_bind(end_date.0.to_sqlx());
            }
            (_, None) => {}
        }
    }
}

fn push_transaction_scan(
    sql: &mut SqlBuilder,
    limit: i64,
    push_conditions: impl FnOnce(&mut SqlBuilder),
) {
    sql.push(
        "SELECT id, posting_date, sequence_number, account_id, to_account_id, search_memo
         FROM transactions WHERE ",
    );
    push_conditions(sql);
    push_order_and_limit(sql, limit);
}

/// The subquery hides `limit` from the planner, which then always prefers an index in list order.
/// Where it underestimates the matches, it would otherwise read all of them and sort.
pub fn push_order_and_limit(sql: &mut SqlBuilder, limit: i64) {
    sql.push(LIST_ORDER)
        .push(" LIMIT (SELECT ")
        .push_bind(limit)
        .push(")");
}

/// Runs a query that selects `id` first, and returns the first `limit` ids in list order.
pub async fn fetch_ids(
    connection: &mut PgConnection,
    mut sql: SqlBuilder,
    limit: i64,
) -> sqlx::Result<Vec<Uuid>> {
    push_order_and_limit(&mut sql, limit);
    // Not prepared, so that each plan fits its values: a rare currency, a common word.
    sql.build_query_scalar()
        .persistent(false)
        .fetch_all(connection)
        .await
}
