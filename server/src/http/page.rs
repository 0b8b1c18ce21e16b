//! Keyset pagination.

use std::str::FromStr;

use serde::{Deserialize, Serialize};
use utoipa::openapi::{ObjectBuilder, RefOr, Schema, Type};
use utoipa::{IntoParams, PartialSchema, ToSchema};

use crate::error::{ApiError, ApiResult};

const DEFAULT_LIMIT: u16 = 50;
const MAX_LIMIT: u16 = 1000;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    #[schema(required)]
    pub next_cursor: Option<String>,
    pub has_more: bool,
}

impl<T> Page<T> {
    /// `rows` must have been fetched with `limit.get_fetch_count()`.
    pub fn from_rows(
        mut rows: Vec<T>,
        limit: PageLimit,
        build_cursor: impl FnOnce(&T) -> String,
    ) -> Self {
        let has_more = rows.len() > limit.get();
        rows.truncate(limit.get());
        Self {
            next_cursor: rows.last().filter(|_| has_more).map(build_cursor),
            items: rows,
            has_more,
        }
    }

    pub fn from_all(items: Vec<T>) -> Self {
        Self {
            items,
            next_cursor: None,
            has_more: false,
        }
    }
}

#[derive(Clone, Copy, Debug, Deserialize)]
#[serde(try_from = "u16")]
pub struct PageLimit(u16);

impl PageLimit {
    pub fn get(self) -> usize {
        self.0.into()
    }

    /// One row more than the page holds, which shows whether another page follows.
    pub fn get_fetch_count(self) -> i64 {
        i64::from(self.0) + 1
    }
}

impl Default for PageLimit {
    fn default() -> Self {
        Self(DEFAULT_LIMIT)
    }
}

impl TryFrom<u16> for PageLimit {
    type Error = String;

    fn try_from(limit: u16) -> Result<Self, String> {
        if (1..=MAX_LIMIT).contains(&limit) {
            Ok(Self(limit))
        } else {
            Err(format!("must be between 1 and {MAX_LIMIT}"))
        }
    }
}

impl PartialSchema for PageLimit {
    fn schema() -> RefOr<Schema> {
        ObjectBuilder::new()
            .schema_type(Type::Integer)
            .minimum(Some(1))
            .maximum(Some(MAX_LIMIT))
            .default(Some(DEFAULT_LIMIT.into()))
            .into()
    }
}

impl ToSchema for PageLimit {}

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page.
    pub cursor: Option<String>,
    #[serde(default)]
    #[param(inline)]
    pub limit: PageLimit,
}

impl PageQuery {
    pub fn parse_cursor<T: FromStr>(&self) -> ApiResult<Option<T>> {
        let cursor = self.cursor.as_deref().map(str::parse).transpose();
        cursor.map_err(|_| ApiError::invalid_field("cursor", "cursor: not a cursor of this list"))
    }
}
