use askama::Template;

use super::translations::{MailText, get_code_hint, translate_mail};
use crate::domain::language::Language;
use crate::domain::one_time_code::CodePurpose;

#[derive(Clone, Copy)]
pub enum MailKind<'a> {
    OwnerInvitation,
    StaffInvitation {
        inviter_name: &'a str,
        business_name: &'a str,
    },
    PasswordReset,
}

impl MailKind<'_> {
    pub fn purpose(self) -> CodePurpose {
        match self {
            Self::OwnerInvitation | Self::StaffInvitation { .. } => CodePurpose::Invitation,
            Self::PasswordReset => CodePurpose::PasswordReset,
        }
    }
}

pub struct MailContent {
    pub subject: String,
    pub text_body: String,
    pub html_body: String,
}

#[derive(Template)]
#[template(path = "mail.html")]
struct HtmlBody<'a> {
    language: Language,
    text: &'a MailText,
    code_hint: &'a str,
    link: &'a str,
    code: &'a str,
}

pub fn render_mail(
    kind: MailKind,
    language: Language,
    link: &str,
    code: &str,
) -> askama::Result<MailContent> {
    let text = &translate_mail(kind, language);
    let code_hint = get_code_hint(language);
    let MailText {
        subject,
        introduction,
        action,
        footer,
    } = text;
    Ok(MailContent {
        // A business name can hold a line break, which a header cannot.
        subject: subject.replace(char::is_control, " "),
        text_body: format!(
            "{introduction}\n\n{action}:\n{link}\n\n{code_hint}\n{code}\n\n{footer}\n"
        ),
        html_body: HtmlBody {
            language,
            text,
            code_hint,
            link,
            code,
        }
        .render()?,
    })
}
