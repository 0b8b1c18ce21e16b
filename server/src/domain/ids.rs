//! Identifiers that scope access, as distinct types so that one cannot be passed as another.

use derive_more::From;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Hash, From, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[sqlx(transparent)]
pub struct BusinessId(pub Uuid);

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Hash, From, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[sqlx(transparent)]
pub struct StaffId(pub Uuid);

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Hash, From, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[sqlx(transparent)]
pub struct UserId(pub Uuid);

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Hash, From, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[sqlx(transparent)]
pub struct SessionId(pub Uuid);
