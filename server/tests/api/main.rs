mod accounts;
mod approvals;
mod business;
mod exports;
mod imports;
mod ledger;
mod openapi;
mod photos;
mod rates;
mod reports;
mod transactions;

pub mod support;
