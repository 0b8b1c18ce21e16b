use super::MailKind;
use crate::domain::language::Language;

pub struct MailText {
    pub subject: String,
    pub introduction: String,
    pub action: &'static str,
    pub footer: &'static str,
}

pub fn translate_mail(kind: MailKind, language: Language) -> MailText {
    match kind {
        MailKind::OwnerInvitation => translate_owner_invitation(language),
        MailKind::StaffInvitation {
            inviter_name,
            business_name,
        } => translate_staff_invitation(
            language,
            &isolate_direction(inviter_name),
            &isolate_direction(business_name),
        ),
        MailKind::PasswordReset => translate_password_reset(language),
    }
}

pub fn get_code_hint(language: Language) -> &'static str {
    match language {
        Language::En => "Or paste this code into the Mizan app:",
        Language::Ar => "أو الصق هذا الرمز في تطبيق ميزان:",
        Language::He => "אפשר גם להדביק את הקוד הזה באפליקציית מיזאן:",
    }
}

/// Keeps a name in one script from reordering the sentence around it in another.
fn isolate_direction(name: &str) -> String {
    format!("\u{2068}{name}\u{2069}")
}

fn translate_owner_invitation(language: Language) -> MailText {
    let (subject, introduction) = match language {
        Language::En => (
            "Set up your office on Mizan",
            "You are invited to keep your customers’ accounts in Mizan. Open this invitation on your phone to choose a password and set up your office.",
        ),
        Language::Ar => (
            "جهّز مكتبك في ميزان",
            "أنت مدعوّ لإدارة حسابات عملائك في ميزان. افتح هذه الدعوة على هاتفك لاختيار كلمة مرور وإعداد مكتبك.",
        ),
        Language::He => (
            "הגדרת העסק שלך במיזאן",
            "הוזמנת לנהל את חשבונות הלקוחות שלך במיזאן. יש לפתוח את ההזמנה בטלפון כדי לבחור סיסמה ולהגדיר את העסק.",
        ),
    };
    build_invitation(language, subject.to_owned(), introduction.to_owned())
}

fn translate_staff_invitation(language: Language, inviter: &str, business: &str) -> MailText {
    let (subject, introduction) = match language {
        Language::En => (
            format!("Join {business} on Mizan"),
            format!(
                "{inviter} invited you to join the staff of {business} on Mizan. Open this invitation on your phone to choose a password."
            ),
        ),
        Language::Ar => (
            format!("دعوة للانضمام إلى {business} في ميزان"),
            format!(
                "وصلتك دعوة من {inviter} للانضمام إلى فريق {business} في ميزان. افتح هذه الدعوة على هاتفك لاختيار كلمة مرور."
            ),
        ),
        Language::He => (
            format!("הזמנה להצטרף אל {business} במיזאן"),
            format!(
                "קיבלת הזמנה מאת {inviter} להצטרף לצוות של {business} במיזאן. יש לפתוח את ההזמנה בטלפון כדי לבחור סיסמה."
            ),
        ),
    };
    build_invitation(language, subject, introduction)
}

fn build_invitation(language: Language, subject: String, introduction: String) -> MailText {
    let (action, footer) = match language {
        Language::En => (
            "Accept invitation",
            "This invitation works once and expires in 7 days. If you did not expect it, you can ignore this email.",
        ),
        Language::Ar => (
            "قبول الدعوة",
            "تُستخدم هذه الدعوة مرة واحدة وتنتهي صلاحيتها بعد 7 أيام. إن لم تكن تتوقعها فتجاهل هذه الرسالة.",
        ),
        Language::He => (
            "אישור ההזמנה",
            "ההזמנה חד־פעמית ותקפה ל־7 ימים. אם לא ציפית לה, אפשר להתעלם מההודעה.",
        ),
    };
    MailText {
        subject,
        introduction,
        action,
        footer,
    }
}

fn translate_password_reset(language: Language) -> MailText {
    let (subject, introduction, action, footer) = match language {
        Language::En => (
            "Reset your Mizan password",
            "We received a request to reset your password. Open this link on your phone to choose a new one.",
            "Choose a new password",
            "This link works once and expires in 30 minutes. If you did not ask for it, ignore this email and your password stays the same.",
        ),
        Language::Ar => (
            "إعادة تعيين كلمة المرور في ميزان",
            "وصلنا طلب لإعادة تعيين كلمة مرورك. افتح هذا الرابط على هاتفك لاختيار كلمة مرور جديدة.",
            "اختيار كلمة مرور جديدة",
            "يُستخدم هذا الرابط مرة واحدة وتنتهي صلاحيته بعد 30 دقيقة. إن لم تطلبه فتجاهل هذه الرسالة وستبقى كلمة مرورك كما هي.",
        ),
        Language::He => (
            "איפוס הסיסמה שלך במיזאן",
            "קיבלנו בקשה לאפס את הסיסמה שלך. יש לפתוח את הקישור בטלפון כדי לבחור סיסמה חדשה.",
            "בחירת סיסמה חדשה",
            "הקישור חד־פעמי ותקף ל־30 דקות. אם לא ביקשת אותו, אפשר להתעלם מההודעה והסיסמה לא תשתנה.",
        ),
    };
    MailText {
        subject: subject.to_owned(),
        introduction: introduction.to_owned(),
        action,
        footer,
    }
}
