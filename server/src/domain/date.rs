use jiff::civil::Date;
use serde::Deserialize;

#[derive(Debug, thiserror::Error)]
#[error("must be a date in the form YYYY-MM-DD, from the year 1 on")]
pub struct InvalidDate;

/// A date in a request. `Date` alone also accepts a timestamp, whose offset it ignores, and years
/// that PostgreSQL cannot store.
#[derive(Clone, Copy, Debug, Deserialize)]
#[serde(try_from = "String")]
pub struct RequestDate(pub Date);

impl TryFrom<String> for RequestDate {
    type Error = InvalidDate;

    fn try_from(text: String) -> Result<Self, InvalidDate> {
        match text.parse::<Date>() {
            Ok(date) if date.year() >= 1 && date.to_string() == text => Ok(Self(date)),
            _ => Err(InvalidDate),
        }
    }
}
