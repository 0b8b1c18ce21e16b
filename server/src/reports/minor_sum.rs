use serde::{Serialize, Serializer};
use sqlx::error::BoxDynError;
use sqlx::postgres::PgValueRef;
use sqlx::{Decode, Postgres};
use utoipa::ToSchema;

/// Signed minor units as an integer string, because a sum can exceed 2^53.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, ToSchema)]
#[schema(value_type = String, pattern = "^-?[0-9]+$", example = "-125050")]
pub struct MinorSum(pub i128);

impl Serialize for MinorSum {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.collect_str(&self.0)
    }
}

impl From<i64> for MinorSum {
    fn from(amount_minor: i64) -> Self {
        Self(amount_minor.into())
    }
}

/// Decodes `sum(...)::text`: PostgreSQL has no 128-bit integer type.
impl Decode<'_, Postgres> for MinorSum {
    fn decode(value: PgValueRef<'_>) -> Result<Self, BoxDynError> {
        Ok(Self(value.as_str()?.parse()?))
    }
}
