use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::email::Email;
use crate::domain::ids::{BusinessId, StaffId};
use crate::domain::language::Language;
use crate::domain::staff::{StaffRole, StaffStatus};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::deserialize_present;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffMember {
    pub id: StaffId,
    pub business_id: BusinessId,
    /// The `sub` claim of the member's access tokens; null until the invitation is accepted.
    #[schema(required)]
    pub auth_subject: Option<Uuid>,
    /// Null when a member other than the owner reads a colleague.
    #[schema(required)]
    pub email: Option<String>,
    /// Empty until the invitation is accepted.
    pub display_name: String,
    pub role: StaffRole,
    pub can_void: bool,
    pub status: StaffStatus,
    /// Null without an open invitation. For an invited member that means that it has expired.
    #[schema(required)]
    pub invitation_mail_status: Option<MailStatus>,
}

impl StaffMember {
    pub(super) fn redact_private_fields(&mut self) {
        self.auth_subject = None;
        self.email = None;
        self.invitation_mail_status = None;
    }

    pub(super) fn apply_patch(&mut self, patch: &StaffMemberPatch) -> ApiResult<()> {
        let has_accepted = self.auth_subject.is_some();
        self.status = match patch.status.unwrap_or(self.status) {
            StaffStatus::Invited if has_accepted => {
                return Err(ApiError::invalid_field(
                    "status",
                    "status: must be active or disabled",
                ));
            }
            StaffStatus::Active if !has_accepted => StaffStatus::Invited,
            status => status,
        };
        self.can_void = patch.can_void.unwrap_or(self.can_void);
        if self.role == StaffRole::Owner && (self.status != StaffStatus::Active || !self.can_void) {
            return Err(ApiError::new(
                ErrorCode::Forbidden,
                "The owner cannot be disabled or restricted.",
            ));
        }
        Ok(())
    }
}

#[derive(Clone, Copy, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum MailStatus {
    Queued,
    /// At least one attempt failed. The server keeps retrying.
    Delayed,
    Sent,
}

#[derive(Deserialize, ToSchema)]
pub struct NewStaffMember {
    pub email: Email,
    /// The language of the invitation; English by default.
    pub language: Option<Language>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffMemberPatch {
    /// Enabling a member who never accepted gives `invited`; the invitation must then be resent.
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub status: Option<StaffStatus>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub can_void: Option<bool>,
}
