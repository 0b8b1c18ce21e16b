//! Runs a search. A common term fills its page from the newest rows. Only a rare one goes on to
//! the indexes, where it has few candidates.

mod terms;

use sqlx::PgConnection;
use uuid::Uuid;

use super::scope::{Scope, SqlBuilder, fetch_ids, push_order_and_limit};
use crate::domain::search::hash_ngrams;
use terms::{Candidates, SearchTerms, build_like_pattern};

/// The length of the first scan, in rows for each requested match.
const SHORT_SCAN_FACTOR: i64 = 100;
const LONG_SCAN_FACTOR: i64 = 3_000;

struct Search<'a> {
    scope: &'a Scope<'a>,
    terms: SearchTerms,
    limit: i64,
}

/// Returns the ids of the first `limit` transactions in `scope` that match the normalized `words`.
pub async fn search_transaction_ids(
    connection: &mut PgConnection,
    scope: &Scope<'_>,
    words: Vec<String>,
    limit: i64,
) -> sqlx::Result<Vec<Uuid>> {
    let terms = SearchTerms::load(connection, scope.business_id, words).await?;
    let search = Search {
        scope,
        terms,
        limit,
    };

    let mut ids = search
        .scan_newest_rows(connection, SHORT_SCAN_FACTOR)
        .await?;
    let expected_long_scan_matches = ids.len() as i64 * LONG_SCAN_FACTOR / SHORT_SCAN_FACTOR;
    if (ids.len() as i64) < limit && expected_long_scan_matches >= 2 * limit {
        ids = search
            .scan_newest_rows(connection, LONG_SCAN_FACTOR)
            .await?;
    }
    if ids.len() as i64 == limit {
        return Ok(ids);
    }
    let Some(memo_counts) = search.estimate_memo_counts(connection).await? else {
        return Ok(ids);
    };
    let candidates = search.terms.choose_candidates(&memo_counts);
    search.scan_candidates(connection, candidates).await
}

impl Search<'_> {
    async fn scan_newest_rows(
        &self,
        connection: &mut PgConnection,
        scan_factor: i64,
    ) -> sqlx::Result<Vec<Uuid>> {
        let mut sql = SqlBuilder::new("SELECT id FROM ");
        self.scope.push_scan(&mut sql, self.limit * scan_factor);
        sql.push(" WHERE ");
        self.terms.push_match_condition(&mut sql);
        fetch_ids(connection, sql, self.limit).await
    }

    /// Extrapolates from the rows of the short scan how many of the business's memos have each
    /// word. Returns `None` if that scan has already covered the whole scope.
    async fn estimate_memo_counts(
        &self,
        connection: &mut PgConnection,
    ) -> sqlx::Result<Option<Vec<i64>>> {
        let sample_size = self.limit * SHORT_SCAN_FACTOR;
        let mut sql = SqlBuilder::new("SELECT ARRAY[");
        let mut elements = sql.separated(", ");
        for word in &self.terms.words {
            elements
                .push("count(*) FILTER (WHERE search_memo LIKE ")
                .push_bind_unseparated(build_like_pattern(word))
                .push_unseparated(") * max(sequence_number) / count(*)");
        }
        sql.push("] FROM ");
        self.scope.push_scan(&mut sql, sample_size);
        sql.push(" HAVING count(*) = ").push_bind(sample_size);
        sql.build_query_scalar()
            .persistent(false)
            .fetch_optional(connection)
            .await
    }

    async fn scan_candidates(
        &self,
        connection: &mut PgConnection,
        candidates: Candidates,
    ) -> sqlx::Result<Vec<Uuid>> {
        let mut sql = SqlBuilder::default();
        self.push_number_and_memo_matches(&mut sql, &candidates.memo_texts);
        sql.push(" UNION ");
        self.push_account_matches(&mut sql, &candidates.account_ids);
        fetch_ids(connection, sql, self.limit).await
    }

    fn push_number_and_memo_matches(&self, sql: &mut SqlBuilder, memo_texts: &[String]) {
        sql.push("SELECT id, posting_date, sequence_number FROM (")
            .push("SELECT * FROM transactions WHERE business_id = ")
            .push_bind(self.scope.business_id.0)
            .push(" AND sequence_number = ")
            .push_bind(self.terms.sequence_number);
        for text in memo_texts {
            sql.push(" OR memo_ngrams @> ").push_bind(hash_ngrams(text));
        }
        // `OFFSET 0` keeps the outer conditions from drawing the planner to another index.
        sql.push(" OFFSET 0) candidates WHERE ");
        self.scope.push_conditions(sql);
        sql.push(" AND ");
        self.terms.push_match_condition(sql);
    }

    fn push_account_matches(&self, sql: &mut SqlBuilder, account_ids: &[Uuid]) {
        sql.push("SELECT matches.* FROM unnest(")
            .push_bind(account_ids)
            .push(") party_id, LATERAL (SELECT id, posting_date, sequence_number FROM (");
        self.scope.push_account_scan(sql, i64::MAX, |sql| {
            sql.push("party_id");
        });
        sql.push(") scan WHERE ");
        self.terms.push_match_condition(sql);
        self.scope.push_account_condition(sql);
        push_order_and_limit(sql, self.limit);
        sql.push(") matches");
    }
}
