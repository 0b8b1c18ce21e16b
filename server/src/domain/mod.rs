pub mod breakdown;
pub mod money;
pub mod search;
