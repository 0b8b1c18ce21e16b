use sqlx::{PgConnection, PgPool};

use super::{NewCode, StoredCode};
use crate::auth::Secret;
use crate::domain::ids::StaffId;
use crate::domain::one_time_code::CodePurpose;

pub(super) async fn insert_code(
    connection: &mut PgConnection,
    code: &Secret,
    new_code: &NewCode<'_>,
) -> sqlx::Result<()> {
    let purpose = new_code.mail_kind.purpose();
    sqlx::query!(
        "INSERT INTO one_time_codes (code_hash, purpose, email, staff_id, language, expires_at)
         VALUES ($1, $2, $3, $4, $5, now() + make_interval(secs => $6))",
        code.to_hash(),
        purpose as _,
        new_code.email.as_str(),
        new_code.staff_id.map(|id| id.0),
        new_code.language as _,
        purpose.lifetime().as_secs_f64()
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn find_code(
    pool: &PgPool,
    purpose: CodePurpose,
    code: &Secret,
) -> sqlx::Result<Option<StoredCode>> {
    sqlx::query_as!(
        StoredCode,
        r#"SELECT email, staff_id AS "staff_id: StaffId", language
           FROM one_time_codes WHERE code_hash = $1 AND purpose = $2 AND expires_at > now()"#,
        code.to_hash(),
        purpose as _
    )
    .fetch_optional(pool)
    .await
}

/// Returns whether the code existed.
pub(super) async fn delete_code(
    connection: &mut PgConnection,
    code: &Secret,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "DELETE FROM one_time_codes WHERE code_hash = $1",
        code.to_hash()
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// Also deletes their unsent mail. Invitations to `email` from other businesses stay valid.
pub async fn delete_codes(
    connection: &mut PgConnection,
    purpose: CodePurpose,
    email: &str,
    staff_id: Option<StaffId>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM one_time_codes
         WHERE purpose = $1 AND email = $2 AND staff_id IS NOT DISTINCT FROM $3",
        purpose as _,
        email,
        staff_id.map(|id| id.0)
    )
    .execute(connection)
    .await?;
    Ok(())
}
