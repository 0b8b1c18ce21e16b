//! The English, Arabic and Hebrew words that offices use in headings and totals rows.

use std::sync::LazyLock;

use crate::domain::search::normalize_search_text;

/// No heading, label or amount is longer, and normalizing a long text is slow.
pub const MAX_PHRASE_BYTES: usize = 200;
/// One edit turns a shorter phrase into another word, such as "pound" into "round".
const MIN_TYPO_PHRASE_LENGTH: usize = 6;

/// Phrases in order of preference, compared by `split_words`.
pub struct Vocabulary(Vec<String>);

impl Vocabulary {
    fn new(languages: [&str; 3]) -> Self {
        let phrases = languages.iter().flat_map(|phrases| phrases.split('|'));
        Self(phrases.map(|phrase| split_words(phrase).concat()).collect())
    }

    /// `key` is the concatenation of a phrase's words.
    pub fn find_rank(&self, key: &str) -> Option<usize> {
        self.0.iter().position(|phrase| phrase == key)
    }

    pub fn contains(&self, key: &str) -> bool {
        self.find_rank(key).is_some()
    }

    /// Also accepts one added, missing, replaced or transposed letter in a long phrase.
    pub fn contains_with_typo(&self, key: &str) -> bool {
        let key_length = key.chars().count();
        let is_one_edit_away = |phrase: &String| {
            let length = phrase.chars().count();
            length >= MIN_TYPO_PHRASE_LENGTH
                && length.abs_diff(key_length) <= 1
                && strsim::osa_distance(phrase, key) == 1
        };
        self.contains(key) || self.0.iter().any(is_one_edit_away)
    }
}

/// Normalized words, without punctuation. An abbreviation such as ת.ז or סה"כ is one word.
pub fn split_words(text: &str) -> Vec<String> {
    if text.len() > MAX_PHRASE_BYTES {
        return Vec::new();
    }
    normalize_search_text(text)
        .replace(['.', '"', '\''], "")
        .split(|character: char| !character.is_alphanumeric() && !"$€£₪¥₺".contains(character))
        .filter(|word| !word.is_empty())
        .map(str::to_owned)
        .collect()
}

pub static NAME_HEADINGS: LazyLock<Vocabulary> = LazyLock::new(|| {
    Vocabulary::new([
        "name|full name|customer name|client name|account name|customer|client",
        "الاسم|اسم|الاسم الكامل|اسم العميل|اسم الزبون|اسم الحساب|العميل|الزبون",
        "שם|שם מלא|שם הלקוח|שם לקוח|שם החשבון|שם חשבון|לקוח",
    ])
});

pub static PHONE_HEADINGS: LazyLock<Vocabulary> = LazyLock::new(|| {
    Vocabulary::new([
        "phone|phone number|phone no|telephone|tel|mobile|mobile number|mobile phone|cell",
        "الهاتف|هاتف|رقم الهاتف|الجوال|جوال|رقم الجوال|الموبايل|موبايل|رقم الموبايل|التلفون|تلفون",
        "טלפון|מספר טלפון|מס טלפון|טל|נייד|טלפון נייד|פלאפון",
    ])
});

pub static ID_NUMBER_HEADINGS: LazyLock<Vocabulary> = LazyLock::new(|| {
    Vocabulary::new([
        "id number|id no|national id|identity number|id card",
        "رقم الهوية|الهوية|هوية|رقم هوية|الرقم الوطني",
        // A bare "ID" comes last, since it can also be a row's number.
        "מספר זהות|מספר תעודת זהות|תעודת זהות|תז|מס זהות|מספר תז|מס תז|id",
    ])
});

pub static NOTE_HEADINGS: LazyLock<Vocabulary> = LazyLock::new(|| {
    Vocabulary::new([
        "note|notes|remark|remarks|comment|comments",
        "ملاحظة|ملاحظات|الملاحظة|الملاحظات",
        "הערה|הערות",
    ])
});

/// Words that may stand beside the code in a balance heading, as in "Opening balance (USD)".
pub static BALANCE_WORDS: LazyLock<Vocabulary> = LazyLock::new(|| {
    Vocabulary::new([
        "balance|balances|opening|closing|final|current|amount|in",
        "رصيد|الرصيد|الأرصدة|افتتاحي|الافتتاحي|ختامي|الختامي|النهائي|الحالي|مبلغ|المبلغ",
        "יתרה|יתרת|יתרות|פתיחה|סגירה|סופית|נוכחית|סכום|ב",
    ])
});

/// Words that name a debt, but neither its currency nor its sign.
pub static DEBT_WORDS: LazyLock<Vocabulary> = LazyLock::new(|| {
    Vocabulary::new([
        "balance|debit|credit|debt|owes|owed|outstanding",
        "رصيد|الرصيد|مدين|دائن|دين|له|عليه|لنا|علينا",
        "יתרה|יתרת|חובה|זכות|חוב",
    ])
});

/// Words that make a column an extra one even beside a currency, as in "Credit limit (USD)".
pub static NON_BALANCE_WORDS: LazyLock<Vocabulary> = LazyLock::new(|| {
    Vocabulary::new([
        "limit|rate|phone|iban",
        "حد|الحد|سقف|السقف|سعر",
        "מסגרת|תקרה|שער",
    ])
});

/// Currency names and symbols. Most stand for several currencies, so a heading needs the code.
pub static CURRENCY_WORDS: LazyLock<Vocabulary> = LazyLock::new(|| {
    Vocabulary::new([
        "$|€|£|₪|¥|₺|us|us$|dollar|dollars|euro|euros|shekel|shekels|nis|jordanian|dinar|dinars|jd|\
         kd|pound|pounds|sterling|lira|liras|tl|riyal|riyals|rial|dirham|dirhams|franc|francs|yen|\
         yuan|rmb|rupee|rupees|ruble|rubles|usdt|btc|xau",
        "دولار|الدولار|بالدولار|دولارات|أمريكي|يورو|اليورو|باليورو|شيكل|الشيكل|بالشيكل|شيقل|شواكل|\
         دينار|الدينار|بالدينار|دنانير|أردني|جنيه|الجنيه|إسترليني|ليرة|الليرة|ريال|الريال|درهم|\
         الدرهم|فرنك|ين|يوان",
        "דולר|דולרים|בדולר|בדולרים|יורו|ביורו|אירו|באירו|שקל|שקלים|בשקלים|שח|בשח|דינר|דינרים|ירדני|\
         לירה|לישט|פרנק|ין|יואן",
    ])
});

pub static TOTAL_WORDS: LazyLock<Vocabulary> = LazyLock::new(|| {
    Vocabulary::new([
        "total|totals|subtotal|sum",
        "المجموع|مجموع|المجاميع|الإجمالي|إجمالي",
        "סהכ|סך|סיכום",
    ])
});

/// Words that may stand beside one of `TOTAL_WORDS` in a label, as in "Grand total".
pub static TOTAL_QUALIFIERS: LazyLock<Vocabulary> = LazyLock::new(|| {
    Vocabulary::new([
        "grand|sub|net|of|all|customers",
        "الكلي|كلي|العام|عام|الفرعي|فرعي|العملاء",
        "הכל|הכול|כללי|כולל|ביניים|לקוחות",
    ])
});

/// What may be typed beside an amount in `currency_code`, normalized and longest first.
pub fn list_currency_symbols(currency_code: &str) -> &'static [&'static str] {
    match currency_code {
        "USD" => &["us$", "$"],
        "AUD" | "CAD" => &["$"],
        "EUR" => &["€"],
        "GBP" => &["£"],
        "JPY" | "CNY" => &["¥"],
        "TRY" => &["₺"],
        "ILS" => &["nis", "ש\"ח", "₪"],
        "JOD" => &["د.ا.", "د.ا", "jd"],
        "AED" => &["د.ا.", "د.ا"],
        "EGP" => &["ج.م.", "ج.م"],
        "KWD" => &["د.ك.", "د.ك", "kd"],
        "LBP" => &["ل.ل.", "ل.ل"],
        "SAR" => &["ر.س.", "ر.س"],
        _ => &[],
    }
}
