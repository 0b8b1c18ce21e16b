use serde::Deserialize;
use utoipa::ToSchema;

#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Deserialize, ToSchema, sqlx::Type, clap::ValueEnum,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "language_code", rename_all = "snake_case")]
pub enum Language {
    #[default]
    En,
    Ar,
    He,
}

impl Language {
    pub const ALL: [Self; 3] = [Self::En, Self::Ar, Self::He];

    pub fn from_code(code: &str) -> Option<Self> {
        Self::ALL
            .into_iter()
            .find(|language| language.code() == code)
    }

    pub fn code(self) -> &'static str {
        match self {
            Self::En => "en",
            Self::Ar => "ar",
            Self::He => "he",
        }
    }

    pub fn is_right_to_left(self) -> bool {
        self != Self::En
    }

    /// The value of HTML's `dir` attribute.
    pub fn direction(self) -> &'static str {
        if self.is_right_to_left() {
            "rtl"
        } else {
            "ltr"
        }
    }

    pub fn native_name(self) -> &'static str {
        match self {
            Self::En => "English",
            Self::Ar => "العربية",
            Self::He => "עברית",
        }
    }

    pub fn product_name(self) -> &'static str {
        match self {
            Self::En => "Mizan",
            Self::Ar => "ميزان",
            Self::He => "מיזאן",
        }
    }
}
