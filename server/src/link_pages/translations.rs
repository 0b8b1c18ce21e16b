use crate::domain::language::Language::{self, Ar, En, He};
use crate::domain::one_time_code::CodePurpose::{self, Invitation, PasswordReset};

pub struct PageText {
    pub title: &'static str,
    pub description: &'static str,
}

pub struct CodeText {
    pub open_app: &'static str,
    pub hint: &'static str,
    pub copy: &'static str,
    pub copied: &'static str,
}

pub fn translate_page(purpose: CodePurpose, is_valid: bool, language: Language) -> PageText {
    let (title, description) = match (purpose, is_valid, language) {
        (Invitation, true, En) => (
            "You’re invited",
            "Continue in the Mizan app on your phone to enter your name and choose a password.",
        ),
        (Invitation, true, Ar) => (
            "لديك دعوة",
            "تابع في تطبيق ميزان على هاتفك لإدخال اسمك واختيار كلمة مرور.",
        ),
        (Invitation, true, He) => (
            "קיבלת הזמנה",
            "יש להמשיך באפליקציית מיזאן בטלפון כדי להזין שם ולבחור סיסמה.",
        ),
        (Invitation, false, En) => (
            "This invitation is no longer valid",
            "It was already used, has expired or was replaced. If you have joined, sign in from the app. Otherwise, ask for a new invitation.",
        ),
        (Invitation, false, Ar) => (
            "هذه الدعوة لم تعد صالحة",
            "استُخدمت من قبل أو انتهت صلاحيتها أو استُبدلت. إن كنت قد انضممت فسجّل الدخول من التطبيق، وإلا فاطلب دعوة جديدة.",
        ),
        (Invitation, false, He) => (
            "ההזמנה כבר לא בתוקף",
            "היא כבר נוצלה, פגה או הוחלפה. אם כבר הצטרפת, אפשר להתחבר מהאפליקציה. אחרת, יש לבקש הזמנה חדשה.",
        ),
        (PasswordReset, true, En) => (
            "Reset your password",
            "Continue in the Mizan app on your phone to choose a new password.",
        ),
        (PasswordReset, true, Ar) => (
            "إعادة تعيين كلمة المرور",
            "تابع في تطبيق ميزان على هاتفك لاختيار كلمة مرور جديدة.",
        ),
        (PasswordReset, true, He) => (
            "איפוס הסיסמה",
            "יש להמשיך באפליקציית מיזאן בטלפון כדי לבחור סיסמה חדשה.",
        ),
        (PasswordReset, false, En) => (
            "This link is no longer valid",
            "A reset link works once, for 30 minutes. Ask for a new one from the app’s sign-in screen.",
        ),
        (PasswordReset, false, Ar) => (
            "هذا الرابط لم يعد صالحًا",
            "يُستخدم رابط إعادة التعيين مرة واحدة خلال 30 دقيقة. اطلب رابطًا جديدًا من شاشة تسجيل الدخول في التطبيق.",
        ),
        (PasswordReset, false, He) => (
            "הקישור כבר לא בתוקף",
            "קישור לאיפוס הוא חד־פעמי ותקף ל־30 דקות. אפשר לבקש קישור חדש ממסך הכניסה באפליקציה.",
        ),
    };
    PageText { title, description }
}

pub fn translate_code_text(language: Language) -> CodeText {
    match language {
        En => CodeText {
            open_app: "Open Mizan",
            hint: "If the app doesn’t open, paste this code into it.",
            copy: "Copy code",
            copied: "Copied",
        },
        Ar => CodeText {
            open_app: "فتح ميزان",
            hint: "إن لم يفتح التطبيق، الصق هذا الرمز فيه.",
            copy: "نسخ الرمز",
            copied: "تم النسخ",
        },
        He => CodeText {
            open_app: "פתיחת מיזאן",
            hint: "אם האפליקציה לא נפתחת, יש להדביק בה את הקוד הזה.",
            copy: "העתקת הקוד",
            copied: "הועתק",
        },
    }
}
