//! What a search matches: a sequence number, or words that are each in the memo or in the name of
//! one of the two customers.

use std::collections::BTreeMap;

use sqlx::PgConnection;
use uuid::Uuid;

use crate::domain::ids::BusinessId;
use crate::transactions::scope::SqlBuilder;

pub struct SearchTerms {
    pub words: Vec<String>,
    pub sequence_number: Option<i64>,
    name_matches: Vec<NameMatch>,
}

/// An account whose name contains at least one of the words.
struct NameMatch {
    id: Uuid,
    search_name: String,
    transaction_count: i64,
}

/// Every match has one of `memo_texts` in its memo, or belongs to one of `account_ids`.
pub struct Candidates {
    pub memo_texts: Vec<String>,
    pub account_ids: Vec<Uuid>,
}

impl SearchTerms {
    pub async fn load(
        connection: &mut PgConnection,
        business_id: BusinessId,
        words: Vec<String>,
    ) -> sqlx::Result<Self> {
        let patterns: Vec<String> = words.iter().map(|word| build_like_pattern(word)).collect();
        let name_matches = sqlx::query_as!(
            NameMatch,
            "SELECT id, search_name, transaction_count FROM accounts
             WHERE business_id = $1 AND transaction_count > 0 AND search_name LIKE ANY($2)",
            business_id.0,
            &patterns,
        )
        .fetch_all(connection)
        .await?;
        let sequence_number = match words.as_slice() {
            [word] => word.trim_start_matches('#').parse().ok(),
            _ => None,
        };
        Ok(Self {
            words,
            sequence_number,
            name_matches,
        })
    }

    pub fn push_match_condition(&self, sql: &mut SqlBuilder) {
        sql.push("(sequence_number = ")
            .push_bind(self.sequence_number);
        for party_column in ["account_id", "to_account_id"] {
            sql.push(" OR true");
            for word in &self.words {
                sql.push(" AND (search_memo LIKE ")
                    .push_bind(build_like_pattern(word))
                    .push(format_args!(" OR {party_column} IN (SELECT unnest("))
                    .push_bind(self.list_accounts_named(word))
                    .push(")))");
            }
        }
        sql.push(")");
    }

    /// Chooses for each group of accounts the index that should yield fewer rows.
    /// `memo_counts` holds the estimated number of memos with each word.
    pub fn choose_candidates(&self, memo_counts: &[i64]) -> Candidates {
        // The words that a name lacks must be in the memo, so the rarest of them finds its matches.
        let mut groups: BTreeMap<_, Vec<&NameMatch>> = BTreeMap::new();
        for account in &self.name_matches {
            let rarest_missing_word = (memo_counts.iter().zip(&self.words))
                .filter(|(_, word)| !account.search_name.contains(*word))
                .min();
            groups.entry(rarest_missing_word).or_default().push(account);
        }

        let mut memo_texts = vec![self.words.join(" ")];
        let mut account_ids = Vec::new();
        for (rarest_missing_word, accounts) in groups {
            let row_count: i64 = accounts
                .iter()
                .map(|account| account.transaction_count)
                .sum();
            match rarest_missing_word {
                Some((&memo_count, word)) if memo_count < row_count => {
                    memo_texts.push(word.clone())
                }
                _ => account_ids.extend(accounts.iter().map(|account| account.id)),
            }
        }
        Candidates {
            memo_texts,
            account_ids,
        }
    }

    fn list_accounts_named(&self, word: &str) -> Vec<Uuid> {
        self.name_matches
            .iter()
            .filter(|account| account.search_name.contains(word))
            .map(|account| account.id)
            .collect()
    }
}

pub fn build_like_pattern(word: &str) -> String {
    let escaped = word
        .replace('\\', r"\\")
        .replace('%', r"\%")
        .replace('_', r"\_");
    format!("%{escaped}%")
}
