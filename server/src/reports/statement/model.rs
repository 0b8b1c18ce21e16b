use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::breakdown::TransactionType;
use crate::reports::MinorSum;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Statement {
    pub business_name: String,
    pub account: StatementAccount,
    pub start_date: Date,
    pub end_date: Date,
    pub generated_at: Timestamp,
    /// Over all currencies.
    pub entry_count: i64,
    /// Every currency that the account used up to `endDate`, in the business's order.
    pub currencies: Vec<CurrencyStatement>,
}

/// The customer receives the statement, so it never holds the account's note.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StatementAccount {
    pub id: Uuid,
    pub name: String,
    #[schema(required)]
    pub phone: Option<String>,
    #[schema(required)]
    pub id_number: Option<String>,
}

/// `closingMinor` = `openingMinor` + `creditMinor` − `debitMinor`.
#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CurrencyStatement {
    pub currency: String,
    pub opening_minor: MinorSum,
    pub commission_minor: MinorSum,
    pub debit_minor: MinorSum,
    pub credit_minor: MinorSum,
    pub closing_minor: MinorSum,
    /// By posting date, then in the order of writing.
    pub entries: Vec<StatementEntry>,
}

/// What the transaction did to this account in this currency. A reversal has its original's kind.
#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum StatementEntryKind {
    OpeningBalance,
    Deposit,
    Withdrawal,
    ExchangeOut,
    ExchangeIn,
    TransferOut,
    TransferIn,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StatementEntry {
    pub transaction_id: Uuid,
    pub sequence_number: i64,
    #[serde(rename = "type")]
    pub transaction_type: TransactionType,
    pub kind: StatementEntryKind,
    /// True for the entry that a void appended.
    pub is_reversal: bool,
    pub posting_date: Date,
    /// Set only if the transaction reached the server on a day after `postingDate`.
    #[schema(required)]
    pub received_date: Option<Date>,
    /// Set on the original entry of a voided transaction: the posting date of its reversal.
    #[schema(required)]
    pub void_posting_date: Option<Date>,
    /// The other party of a transfer.
    #[schema(required)]
    pub other_account_name: Option<String>,
    #[schema(required)]
    pub exchange: Option<StatementExchange>,
    #[schema(required)]
    pub memo: Option<String>,
    /// Included in `amountMinor`. Zero on the receiving side, and negative on a reversal.
    pub commission_minor: MinorSum,
    /// The signed effect on the balance.
    pub amount_minor: MinorSum,
    /// The magnitude of a negative `amountMinor`.
    #[schema(required)]
    pub debit_minor: Option<MinorSum>,
    /// A positive `amountMinor`.
    #[schema(required)]
    pub credit_minor: Option<MinorSum>,
    /// The balance after this entry.
    pub balance_minor: MinorSum,
}

/// Both sides of an exchange. Its rate reads 1 `rateBase` = `rate` `rateQuote`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StatementExchange {
    pub currency: String,
    pub amount_minor: MinorSum,
    pub to_currency: String,
    pub to_amount_minor: MinorSum,
    pub rate: String,
    pub rate_base: String,
    pub rate_quote: String,
}
