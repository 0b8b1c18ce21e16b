use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::auth::Secret;
use crate::domain::email::Email;
use crate::domain::ids::{SessionId, StaffId, UserId};
use crate::domain::password::Password;
use crate::domain::text::BoundedText;

pub type DeviceName = BoundedText<0, 200>;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LoginRequest {
    pub email: Email,
    #[schema(value_type = String, max_length = 128)]
    pub password: Password,
    pub device_name: Option<DeviceName>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RefreshRequest {
    #[schema(value_type = String)]
    pub refresh_token: Secret,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TokenPair {
    pub access_token: String,
    #[schema(value_type = String)]
    pub refresh_token: Secret,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Session {
    pub id: SessionId,
    pub staff_id: StaffId,
    pub display_name: String,
    #[schema(required)]
    pub device_name: Option<String>,
    pub created_at: Timestamp,
    /// The last token refresh, which an active phone performs every 15 minutes.
    pub last_used_at: Timestamp,
    pub is_current: bool,
}

pub struct StoredRefreshToken {
    pub session_id: SessionId,
    pub user_id: UserId,
    pub generation: i32,
    pub is_superseded: bool,
    pub is_staff_disabled: bool,
}
