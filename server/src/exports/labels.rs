//! The words in exported files. The import recognizes the four customer headings.

use crate::domain::language::Language;

/// In English, Arabic and Hebrew.
#[derive(Clone, Copy)]
pub struct Label(&'static str, &'static str, &'static str);

impl Label {
    pub fn get_text(self, language: Language) -> &'static str {
        match language {
            Language::En => self.0,
            Language::Ar => self.1,
            Language::He => self.2,
        }
    }
}

pub const BALANCES: Label = Label("Balances", "الأرصدة", "יתרות");
pub const CUSTOMERS: Label = Label("Customers", "العملاء", "לקוחות");
pub const TRANSACTIONS: Label = Label("Transactions", "المعاملات", "עסקאות");

pub const TEMPLATE_INSTRUCTIONS: Label = Label(
    "One customer per row. Only the name is required. A positive balance is what you owe the \
     customer; a negative balance is what the customer owes you.",
    "عميل واحد في كل صف، والاسم وحده مطلوب. الرصيد الموجب هو ما للعميل عندك، \
     والرصيد السالب هو ما عليه لك.",
    "לקוח אחד בכל שורה. רק השם הוא חובה. יתרה חיובית היא מה שאתם חייבים ללקוח, \
     ויתרה שלילית היא מה שהלקוח חייב לכם.",
);

pub const NAME: Label = Label("Name", "الاسم", "שם");
pub const PHONE: Label = Label("Phone", "الهاتف", "טלפון");
pub const ID_NUMBER: Label = Label("ID number", "رقم الهوية", "מספר זהות");
pub const NOTE: Label = Label("Note", "ملاحظة", "הערה");
pub const STATUS: Label = Label("Status", "الحالة", "סטטוס");
pub const ACTIVE: Label = Label("Active", "نشط", "פעיל");
pub const ARCHIVED: Label = Label("Archived", "مؤرشف", "בארכיון");
pub const ACCOUNT_ID: Label = Label("Account ID", "معرّف الحساب", "מזהה חשבון");

pub const NUMBER: Label = Label("Number", "الرقم", "מספר");
pub const DATE: Label = Label("Date", "التاريخ", "תאריך");
pub const TIME: Label = Label("Time", "الوقت", "שעה");
pub const TYPE: Label = Label("Type", "النوع", "סוג");
pub const CUSTOMER: Label = Label("Customer", "العميل", "לקוח");
pub const CURRENCY: Label = Label("Currency", "العملة", "מטבע");
pub const AMOUNT: Label = Label("Amount", "المبلغ", "סכום");
pub const COMMISSION: Label = Label("Commission", "العمولة", "עמלה");
pub const NET: Label = Label("Net to account", "الصافي للحساب", "נטו לחשבון");
pub const TO_CUSTOMER: Label = Label("To customer", "إلى العميل", "ללקוח");
pub const TO_CURRENCY: Label = Label("To currency", "إلى العملة", "למטבע");
pub const CONVERTED_AMOUNT: Label = Label("Converted amount", "المبلغ بعد الصرف", "סכום לאחר המרה");
pub const RATE: Label = Label("Rate", "سعر الصرف", "שער");
pub const RATE_PAIR: Label = Label("Rate pair", "زوج العملات", "צמד מטבעות");
pub const MEMO: Label = Label("Memo", "البيان", "תיאור");
pub const RECORDED_BY: Label = Label("Recorded by", "سجّلها", "נרשמה על ידי");
pub const APPROVED_BY: Label = Label("Approved by", "وافق عليها", "אושרה על ידי");
pub const VOID_DATE: Label = Label("Void date", "تاريخ الإلغاء", "תאריך ביטול");
pub const VOIDED_BY: Label = Label("Voided by", "ألغاها", "בוטלה על ידי");
pub const VOID_REASON: Label = Label("Void reason", "سبب الإلغاء", "סיבת ביטול");

pub const DEPOSIT: Label = Label("Deposit", "إيداع", "הפקדה");
pub const WITHDRAWAL: Label = Label("Withdrawal", "سحب", "משיכה");
pub const EXCHANGE: Label = Label("Exchange", "صرف", "המרה");
pub const TRANSFER: Label = Label("Transfer", "تحويل", "העברה");
pub const OPENING_BALANCE: Label = Label("Opening balance", "رصيد افتتاحي", "יתרת פתיחה");
pub const SAVED: Label = Label("Saved", "محفوظة", "נשמרה");
pub const VOIDED: Label = Label("Voided", "ملغاة", "בוטלה");
