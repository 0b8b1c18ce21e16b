//! Value types and rules. Nothing here performs I/O.

pub mod breakdown;
pub mod date;
pub mod email;
pub mod ids;
pub mod language;
pub mod money;
pub mod one_time_code;
pub mod password;
pub mod search;
pub mod staff;
pub mod text;
