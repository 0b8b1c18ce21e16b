use serde::Serialize;
use utoipa::ToSchema;

use super::parser::Customer;
use super::problem::ImportProblem;
use crate::reports::MinorSum;

/// While `errors` is not empty, the other fields cover only the rows without one.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportPreview {
    /// The customers that the import will add.
    pub account_count: usize,
    /// The signed sum of their balances, in the business's order of currencies.
    pub totals: Vec<ImportAmount>,
    /// The first five of them, as they were read.
    pub sample_accounts: Vec<ImportAccount>,
    /// The rows that match an existing account. They are left out, with their balances.
    pub skipped_accounts: Vec<ImportAccount>,
    /// The headings of the columns that are not imported.
    pub ignored_columns: Vec<String>,
    /// The first 200 problems, by row.
    pub errors: Vec<ImportProblem>,
    pub error_count: usize,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportAmount {
    pub currency: String,
    pub amount_minor: MinorSum,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportAccount {
    pub row_number: u32,
    pub name: String,
    #[schema(required)]
    pub phone: Option<String>,
    #[schema(required)]
    pub id_number: Option<String>,
    pub balances: Vec<ImportAmount>,
}

impl From<&Customer> for ImportAccount {
    fn from(customer: &Customer) -> Self {
        let balances = customer.balances.iter().map(|balance| ImportAmount {
            currency: balance.currency.to_string(),
            amount_minor: balance.amount_minor.into(),
        });
        Self {
            row_number: customer.row_number,
            name: customer.name.as_str().to_owned(),
            phone: customer.phone.as_ref().map(|text| text.as_str().to_owned()),
            id_number: customer
                .id_number
                .as_ref()
                .map(|text| text.as_str().to_owned()),
            balances: balances.collect(),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportResult {
    /// The customers that were added.
    pub account_count: i32,
    /// The rows that matched an existing account.
    pub skipped_count: i32,
}
