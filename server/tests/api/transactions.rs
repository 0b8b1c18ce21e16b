mod correction;
mod dates;
mod list;
mod negative_balance;
mod posting;
mod search;
mod validation;
mod void;
