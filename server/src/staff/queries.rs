use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{MailStatus, StaffMember};
use crate::domain::email::Email;
use crate::domain::ids::{BusinessId, StaffId, UserId};

pub async fn get_staff_member(
    connection: &mut PgConnection,
    business_id: BusinessId,
    staff_id: StaffId,
) -> sqlx::Result<StaffMember> {
    let mut members =
        select_staff_members(connection, business_id, Some(staff_id.0), None, 1).await?;
    members.pop().ok_or(sqlx::Error::RowNotFound)
}

/// In order of invitation: staff ids are ordered by time.
pub(super) async fn list_staff_members(
    connection: &mut PgConnection,
    business_id: BusinessId,
    cursor: Option<Uuid>,
    limit: i64,
) -> sqlx::Result<Vec<StaffMember>> {
    select_staff_members(connection, business_id, None, cursor, limit).await
}

async fn select_staff_members(
    connection: &mut PgConnection,
    business_id: BusinessId,
    staff_id: Option<Uuid>,
    cursor: Option<Uuid>,
    limit: i64,
) -> sqlx::Result<Vec<StaffMember>> {
    sqlx::query_as!(
        StaffMember,
        r#"SELECT m.id, m.business_id, m.user_id AS auth_subject, m.email AS "email?",
                  m.display_name, m.role, m.can_void, m.status,
                  (SELECT CASE WHEN q.code_hash IS NULL THEN 'sent'
                               WHEN q.failure_count > 0 THEN 'delayed'
                               ELSE 'queued' END
                   FROM one_time_codes c LEFT JOIN mail_queue q USING (code_hash)
                   WHERE c.staff_id = m.id AND c.expires_at > now()
                  ) AS "invitation_mail_status: MailStatus"
           FROM staff_members m
           WHERE m.business_id = $1
             AND ($2::uuid IS NULL OR m.id = $2) AND ($3::uuid IS NULL OR m.id > $3)
           ORDER BY m.id
           LIMIT $4"#,
        business_id.0,
        staff_id,
        cursor,
        limit
    )
    .fetch_all(connection)
    .await
}

pub async fn insert_owner(
    connection: &mut PgConnection,
    business_id: BusinessId,
    user_id: UserId,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO staff_members
             (id, business_id, user_id, email, display_name, role, can_void, status)
         SELECT $1, $2, id, email, display_name, 'owner', true, 'active' FROM users WHERE id = $3",
        Uuid::now_v7(),
        business_id.0,
        user_id.0
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns `None` if the business has a member with `email` who has already accepted.
pub(super) async fn upsert_invited_member(
    connection: &mut PgConnection,
    business_id: BusinessId,
    new_id: StaffId,
    email: &Email,
) -> sqlx::Result<Option<StaffId>> {
    sqlx::query_scalar!(
        r#"INSERT INTO staff_members AS m (id, business_id, email, role, status)
           VALUES ($1, $2, $3, 'staff', 'invited')
           ON CONFLICT (business_id, email) DO UPDATE SET status = 'invited' WHERE m.user_id IS NULL
           RETURNING id AS "id: StaffId""#,
        new_id.0,
        business_id.0,
        email.as_str()
    )
    .fetch_optional(connection)
    .await
}

/// Returns the member's email address, or `None` if the business has no such member.
pub(super) async fn lock_staff_member(
    connection: &mut PgConnection,
    business_id: BusinessId,
    staff_id: StaffId,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        "SELECT email FROM staff_members WHERE business_id = $1 AND id = $2 FOR NO KEY UPDATE",
        business_id.0,
        staff_id.0
    )
    .fetch_optional(connection)
    .await
}

pub(super) async fn update_staff_member(
    connection: &mut PgConnection,
    member: &StaffMember,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE staff_members SET status = $2, can_void = $3 WHERE id = $1",
        member.id.0,
        member.status as _,
        member.can_void
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(super) async fn get_business_name(
    connection: &mut PgConnection,
    business_id: BusinessId,
) -> sqlx::Result<String> {
    sqlx::query_scalar!("SELECT name FROM businesses WHERE id = $1", business_id.0)
        .fetch_one(connection)
        .await
}
