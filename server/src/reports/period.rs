use jiff::civil::Date;

use crate::error::{ApiError, ApiResult};

/// Posting dates, both ends inclusive.
#[derive(Clone, Copy)]
pub struct Period {
    pub start_date: Date,
    pub end_date: Date,
}

impl Period {
    pub fn new(start_date: Date, end_date: Date) -> ApiResult<Self> {
        if end_date < start_date {
            return Err(ApiError::invalid_field(
                "startDate",
                "startDate is after endDate.",
            ));
        }
        Ok(Self {
            start_date,
            end_date,
        })
    }
}
