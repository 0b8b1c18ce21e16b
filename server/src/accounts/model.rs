use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::text::{BoundedText, LongText, Name, ShortText};
use crate::http::deserialize_present;
use crate::ledger::Account;

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewAccount {
    /// Chosen by the client. Repeating it returns the existing account.
    pub id: Uuid,
    pub name: Name,
    pub phone: Option<ShortText>,
    pub id_number: Option<ShortText>,
    pub note: Option<LongText>,
}

/// Changes only the given fields. `null` clears `phone`, `idNumber` or `note`.
#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AccountPatch {
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub name: Option<Name>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub phone: Option<Option<ShortText>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub id_number: Option<Option<ShortText>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub note: Option<Option<LongText>>,
    /// Owner only. `false` restores an archived account.
    pub archived: Option<bool>,
}

impl AccountPatch {
    pub fn apply_to(&self, account: &mut Account) {
        if let Some(name) = &self.name {
            name.as_str().clone_into(&mut account.name);
        }
        patch_text(&mut account.phone, &self.phone);
        patch_text(&mut account.id_number, &self.id_number);
        patch_text(&mut account.note, &self.note);
        account.archived = self.archived.unwrap_or(account.archived);
    }
}

fn patch_text<const MAX: usize>(
    field: &mut Option<String>,
    patch: &Option<Option<BoundedText<0, MAX>>>,
) {
    if let Some(text) = patch {
        *field = text
            .as_ref()
            .and_then(BoundedText::as_non_empty)
            .map(str::to_owned);
    }
}
