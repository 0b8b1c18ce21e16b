//! Extractors for the caller. Actix reports the error of the first extractor that fails, so one of
//! these must be a handler's first parameter for its 403 to precede a 400.

use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpMessage, HttpRequest};
use derive_more::Deref;

use crate::domain::ids::{BusinessId, SessionId, StaffId, UserId};
use crate::domain::staff::StaffRole;
use crate::error::{ApiError, ApiResult, ErrorCode};

#[derive(Clone)]
pub struct SignedInUser {
    pub user_id: UserId,
    pub session_id: SessionId,
    pub email: String,
    /// `None` for an owner who has not set up a business yet.
    pub member: Option<Member>,
}

/// An active staff member, the owner included.
#[derive(Clone)]
pub struct Member {
    pub business_id: BusinessId,
    pub staff_id: StaffId,
    pub session_id: SessionId,
    pub role: StaffRole,
    pub can_void: bool,
    pub display_name: String,
}

impl Member {
    pub fn is_owner(&self) -> bool {
        self.role == StaffRole::Owner
    }
}

#[derive(Deref)]
pub struct Owner(pub Member);

/// The owner, or a staff member with `can_void`.
#[derive(Deref)]
pub struct VoidingMember(pub Member);

impl FromRequest for SignedInUser {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(get_user(request))
    }
}

impl FromRequest for Member {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(authorize_member(request, |_| true))
    }
}

impl FromRequest for Owner {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(authorize_member(request, Member::is_owner).map(Self))
    }
}

impl FromRequest for VoidingMember {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(authorize_member(request, |member| member.can_void).map(Self))
    }
}

fn get_user(request: &HttpRequest) -> ApiResult<SignedInUser> {
    let user = request.extensions().get().cloned();
    user.ok_or(ErrorCode::Unauthenticated.into())
}

fn authorize_member(request: &HttpRequest, is_allowed: fn(&Member) -> bool) -> ApiResult<Member> {
    let member = get_user(request)?.member.filter(is_allowed);
    member.ok_or(ErrorCode::Forbidden.into())
}
