use std::fmt;
use std::str::FromStr;

use jiff::civil::Date;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::domain::breakdown::TransactionType;
use crate::domain::date::RequestDate;
use crate::domain::money::CurrencyCode;
use crate::domain::text::{Reason, SearchText};
use crate::ledger::{NewTransaction, Transaction};

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VoidRequest {
    pub reason: Reason,
    /// Lets the owner take a balance below zero.
    pub confirm_negative_balance: Option<bool>,
}

#[derive(Debug, Deserialize, ToSchema)]
pub struct CorrectionRequest {
    pub reason: Reason,
    pub replacement: NewTransaction,
}

#[derive(Debug, Clone, Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct TransactionFilter {
    /// A sequence number, or words that are each in the memo or in one customer's name.
    #[param(inline)]
    pub search: Option<SearchText>,
    #[serde(rename = "type")]
    pub transaction_type: Option<TransactionType>,
    /// Matches either side of an exchange.
    pub currency: Option<CurrencyCode>,
    /// The author.
    pub staff_id: Option<Uuid>,
    /// Matches either side of a transfer.
    pub account_id: Option<Uuid>,
    /// The first `postingDate`, inclusive.
    #[param(value_type = Option<Date>)]
    pub start_date: Option<RequestDate>,
    /// The last `postingDate`, inclusive.
    #[param(value_type = Option<Date>)]
    pub end_date: Option<RequestDate>,
    pub client_id: Option<Uuid>,
}

/// The sort key of the last transaction on a page.
#[derive(Debug, Clone, Copy)]
pub struct TransactionCursor {
    pub posting_date: Date,
    pub sequence_number: i64,
}

impl From<&Transaction> for TransactionCursor {
    fn from(transaction: &Transaction) -> Self {
        Self {
            posting_date: transaction.posting_date,
            sequence_number: transaction.sequence_number,
        }
    }
}

impl fmt::Display for TransactionCursor {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{}_{}", self.posting_date, self.sequence_number)
    }
}

impl FromStr for TransactionCursor {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let (date, number) = text.split_once('_').unwrap_or_default();
        Ok(Self {
            posting_date: RequestDate::try_from(date.to_owned())?.0,
            sequence_number: number.parse()?,
        })
    }
}
