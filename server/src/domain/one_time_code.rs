use std::time::Duration;

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "code_purpose", rename_all = "snake_case")]
pub enum CodePurpose {
    Invitation,
    PasswordReset,
}

impl CodePurpose {
    pub fn lifetime(self) -> Duration {
        match self {
            Self::Invitation => Duration::from_hours(7 * 24),
            Self::PasswordReset => Duration::from_mins(30),
        }
    }

    /// The server page that the mailed link opens.
    pub fn page_path(self) -> &'static str {
        match self {
            Self::Invitation => "/invite",
            Self::PasswordReset => "/reset-password",
        }
    }

    /// The app screen that takes the code.
    pub fn app_url(self) -> &'static str {
        match self {
            Self::Invitation => "mizan://accept-invite",
            Self::PasswordReset => "mizan://reset-password",
        }
    }
}
