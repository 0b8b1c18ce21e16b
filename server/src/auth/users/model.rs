use serde::Deserialize;
use utoipa::ToSchema;

use crate::auth::Secret;
use crate::auth::sessions::DeviceName;
use crate::domain::email::Email;
use crate::domain::ids::{BusinessId, UserId};
use crate::domain::language::Language;
use crate::domain::password::{NewPassword, Password};
use crate::domain::text::Name;

pub struct User {
    pub id: UserId,
    pub password_hash: String,
    pub business_id: Option<BusinessId>,
    pub is_disabled: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AcceptInviteRequest {
    #[schema(value_type = String)]
    pub one_time_code: Secret,
    pub display_name: Name,
    #[schema(value_type = String, min_length = 12, max_length = 128)]
    pub password: NewPassword,
    pub device_name: Option<DeviceName>,
}

#[derive(Deserialize, ToSchema)]
pub struct PasswordResetRequest {
    pub email: Email,
    /// The language of the mail; English by default.
    pub language: Option<Language>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ResetPasswordRequest {
    #[schema(value_type = String)]
    pub one_time_code: Secret,
    #[schema(value_type = String, min_length = 12, max_length = 128)]
    pub password: NewPassword,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChangePasswordRequest {
    #[schema(value_type = String, max_length = 128)]
    pub current_password: Password,
    #[schema(value_type = String, min_length = 12, max_length = 128)]
    pub new_password: NewPassword,
}
