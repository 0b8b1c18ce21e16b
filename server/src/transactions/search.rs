//! Finds transactions by sequence number, or by words that are each in the memo or in the name of
//! one of the two customers.
//!
//! A common term fills its page from the newest rows. Only a rare one goes on to the indexes, where
//! it has few candidates.

use std::collections::BTreeMap;

use sqlx::PgConnection;
use uuid::Uuid;

use super::scope::{Scope, SqlBuilder, fetch_ids, push_order_and_limit};
use crate::domain::search::hash_ngrams;

/// For each requested match, the number of rows worth reading in order before using an index.
const SCANNED_ROWS_PER_MATCH: i64 = 100;

/// An account whose name contains at least one word of the query.
struct NameMatch {
    id: Uuid,
    search_name: String,
    transaction_count: i64,
}

struct Search<'a> {
    scope: &'a Scope<'a>,
    words: Vec<String>,
    sequence_number: Option<i64>,
    name_matches: Vec<NameMatch>,
    limit: i64,
    scan_limit: i64,
}

/// Returns the ids of the first `limit` transactions in `scope` that match the normalized `words`.
pub async fn search_transaction_ids(
    connection: &mut PgConnection,
    scope: &Scope<'_>,
    words: Vec<String>,
    limit: i64,
) -> sqlx::Result<Vec<Uuid>> {
    let search = Search {
        scope,
        sequence_number: parse_sequence_number(&words),
        name_matches: find_name_matches(connection, scope, &words).await?,
        words,
        limit,
        scan_limit: limit.saturating_mul(SCANNED_ROWS_PER_MATCH),
    };
    let transaction_ids = search.scan_newest_rows(connection).await?;
    let is_page_full = i64::try_from(transaction_ids.len()) == Ok(limit);
    if is_page_full || !search.has_unscanned_rows(connection).await? {
        return Ok(transaction_ids);
    }
    search.scan_candidates(connection).await
}

fn parse_sequence_number(words: &[String]) -> Option<i64> {
    match words {
        [word] => word.trim_start_matches('#').parse().ok(),
        _ => None,
    }
}

async fn find_name_matches(
    connection: &mut PgConnection,
    scope: &Scope<'_>,
    words: &[String],
) -> sqlx::Result<Vec<NameMatch>> {
    let patterns: Vec<String> = words.iter().map(|word| build_like_pattern(word)).collect();
    sqlx::query_as!(
        NameMatch,
        "SELECT id, search_name, transaction_count FROM accounts
         WHERE business_id = $1 AND transaction_count > 0 AND search_name LIKE ANY($2)",
        scope.business_id.0,
        &patterns,
    )
    .fetch_all(connection)
    .await
}

fn build_like_pattern(word: &str) -> String {
    let escaped = word
        .replace('\\', r"\\")
        .replace('%', r"\%")
        .replace('_', r"\_");
    format!("%{escaped}%")
}

impl Search<'_> {
    async fn scan_newest_rows(&self, connection: &mut PgConnection) -> sqlx::Result<Vec<Uuid>> {
        let mut sql = SqlBuilder::new("SELECT id FROM ");
        self.scope.push_scan(&mut sql, self.scan_limit);
        sql.push(" WHERE ");
        self.push_match_condition(&mut sql);
        fetch_ids(connection, sql, self.limit).await
    }

    async fn has_unscanned_rows(&self, connection: &mut PgConnection) -> sqlx::Result<bool> {
        let mut sql = SqlBuilder::new("SELECT count(*) FROM ");
        self.scope.push_scan(&mut sql, self.scan_limit);
        let row_count: i64 = sql
            .build_query_scalar()
            .persistent(false)
            .fetch_one(connection)
            .await?;
        Ok(row_count == self.scan_limit)
    }

    async fn scan_candidates(&self, connection: &mut PgConnection) -> sqlx::Result<Vec<Uuid>> {
        let (memo_terms, account_ids) = self.choose_candidates();
        // `OFFSET 0` keeps the outer conditions from drawing the planner to another index.
        let mut sql = SqlBuilder::new(
            "SELECT id, posting_date, sequence_number FROM (SELECT * FROM transactions WHERE (",
        );
        sql.push("business_id = ")
            .push_bind(self.scope.business_id.0);
        sql.push(" AND sequence_number = ")
            .push_bind(self.sequence_number)
            .push(")");
        for term in &memo_terms {
            sql.push(" OR memo_ngrams @> ").push_bind(hash_ngrams(term));
        }
        sql.push(" OFFSET 0) candidates WHERE ");
        self.scope.push_conditions(&mut sql);
        sql.push(" AND ");
        self.push_match_condition(&mut sql);

        sql.push(" UNION SELECT matches.* FROM unnest(")
            .push_bind(account_ids);
        sql.push(") party_id, LATERAL (SELECT id, posting_date, sequence_number FROM (");
        self.scope.push_account_scan(&mut sql, i64::MAX, |sql| {
            sql.push("party_id");
        });
        sql.push(") scan WHERE ");
        self.push_match_condition(&mut sql);
        self.scope.push_account_condition(&mut sql);
        push_order_and_limit(&mut sql, self.limit);
        sql.push(") matches");
        fetch_ids(connection, sql, self.limit).await
    }

    /// Returns memo terms and account ids such that every match has one of the terms in its memo
    /// or belongs to one of the accounts.
    fn choose_candidates(&self) -> (Vec<String>, Vec<Uuid>) {
        // Where a name lacks words, the memo must have them, and the longest is likely the rarest.
        let mut accounts_by_missing_word: BTreeMap<_, Vec<&NameMatch>> = BTreeMap::new();
        for account in &self.name_matches {
            let missing_words = self
                .words
                .iter()
                .filter(|word| !account.search_name.contains(*word));
            let longest_word = missing_words.max_by_key(|word| word.chars().count());
            accounts_by_missing_word
                .entry(longest_word)
                .or_default()
                .push(account);
        }

        let mut memo_terms = vec![self.words.join(" ")];
        let mut account_ids = Vec::new();
        for (missing_word, accounts) in accounts_by_missing_word {
            let row_count: i64 = accounts
                .iter()
                .map(|account| account.transaction_count)
                .sum();
            match missing_word {
                Some(word) if row_count > self.scan_limit => memo_terms.push(word.clone()),
                _ => account_ids.extend(accounts.iter().map(|account| account.id)),
            }
        }
        (memo_terms, account_ids)
    }

    fn push_match_condition(&self, sql: &mut SqlBuilder) {
        sql.push("(sequence_number = ")
            .push_bind(self.sequence_number);
        for party_column in ["account_id", "to_account_id"] {
            sql.push(" OR true");
            for word in &self.words {
                let accounts = self
                    .name_matches
                    .iter()
                    .filter(|account| account.search_name.contains(word));
                let account_ids: Vec<Uuid> = accounts.map(|account| account.id).collect();
                sql.push(" AND (search_memo LIKE ")
                    .push_bind(build_like_pattern(word));
                sql.push(format_args!(" OR {party_column} IN (SELECT unnest("))
                    .push_bind(account_ids)
                    .push(")))");
            }
        }
        sql.push(")");
    }
}
