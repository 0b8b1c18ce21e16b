use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::User;
use crate::domain::ids::{BusinessId, StaffId, UserId};
use crate::domain::text::Name;

pub async fn find_user(executor: impl PgExecutor<'_>, email: &str) -> sqlx::Result<Option<User>> {
    sqlx::query_as!(
        User,
        r#"SELECT u.id, u.password_hash, m.business_id AS "business_id?: BusinessId",
                  m.status IS NOT DISTINCT FROM 'disabled' AS "is_disabled!"
           FROM users u
           LEFT JOIN staff_members m ON m.user_id = u.id
           WHERE u.email = $1"#,
        email
    )
    .fetch_optional(executor)
    .await
}

/// Returns `None` if `email` already belongs to a user.
pub async fn insert_user(
    connection: &mut PgConnection,
    email: &str,
    display_name: &Name,
    password_hash: &str,
) -> sqlx::Result<Option<UserId>> {
    sqlx::query_scalar!(
        r#"INSERT INTO users (id, email, display_name, password_hash) VALUES ($1, $2, $3, $4)
           ON CONFLICT (email) DO NOTHING
           RETURNING id AS "id: UserId""#,
        Uuid::now_v7(),
        email,
        display_name.as_str(),
        password_hash
    )
    .fetch_optional(connection)
    .await
}

/// Returns false if the password changed since `user` was read.
pub async fn update_password_hash(
    connection: &mut PgConnection,
    user: &User,
    new_password_hash: &str,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE users SET password_hash = $3 WHERE id = $1 AND password_hash = $2",
        user.id.0,
        user.password_hash,
        new_password_hash
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}

pub async fn lock_staff_member(
    connection: &mut PgConnection,
    staff_id: StaffId,
) -> sqlx::Result<BusinessId> {
    sqlx::query_scalar!(
        r#"SELECT business_id AS "business_id: BusinessId"
           FROM staff_members WHERE id = $1 FOR UPDATE"#,
        staff_id.0
    )
    .fetch_one(connection)
    .await
}

pub async fn activate_staff_member(
    connection: &mut PgConnection,
    staff_id: StaffId,
    user_id: UserId,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE staff_members m
         SET status = 'active', user_id = u.id, display_name = u.display_name
         FROM users u WHERE m.id = $1 AND u.id = $2",
        staff_id.0,
        user_id.0
    )
    .execute(connection)
    .await?;
    Ok(())
}
