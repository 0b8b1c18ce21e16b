import type { HebrewTranslation } from '../../translation';

export const rates: HebrewTranslation<'rates'> = {
  total: {
    label: 'סה״כ ב־{{currency}}',
    missing: 'לא כולל {{currencies}}: חסר שער',
  },
  date: {
    current: 'שערים מ־{{date}}',
    outdated: 'שערים ישנים מ־{{date}}',
  },
  offline: 'אין חיבור. שמירת שערים דורשת חיבור.',
  saved: 'השערים נשמרו',
  singleCurrency: {
    title: 'מטבע אחד בלבד',
    message: 'יש להפעיל מטבע נוסף בהגדרות כדי לקבוע לו שער.',
  },
  validation: {
    summary: 'יש לבדוק את השערים המסומנים באדום.',
    invalid: 'יש להזין שער גדול מאפס.',
    tooLarge: 'השער גדול מדי.',
    tooManyDecimals: 'אפשר להזין עד {{max}} ספרות אחרי הנקודה.',
    buyAboveSell: 'לא יכול להיות נמוך משער הקנייה.',
  },
  snapshot: {
    title: 'שערים לסכום הכולל',
    hint: 'לפי השערים האלה מחושב הסכום הכולל של כל חשבון ב־{{currency}}. השמירה מאשרת את כולם כשערי היום.',
    fieldLabel: 'מחיר {{unitCurrency}} ב־{{priceCurrency}}',
    swap: 'היפוך הכיוון של שער {{currency}}',
    missingHint: 'בלי שער, המטבע לא נכלל בסכום הכולל.',
  },
  pairs: {
    title: 'שערי קנייה ומכירה',
    hint: 'השערים האלה מופיעים אוטומטית בהמרה בכל טלפון, גם בלי חיבור.',
    unit: 'מחיר {{base}} ב־{{quote}}',
    buy: 'קניית {{currency}}',
    sell: 'מכירת {{currency}}',
    buyLabel: 'שער קנייה {{pair}}',
    sellLabel: 'שער מכירה {{pair}}',
    updated: 'נקבע ב־{{date}}',
    add: 'הוספת צמד',
    base: 'המטבע שקונים ומוכרים',
    quote: 'מטבע המחיר',
    invertedRate: 'יש לבדוק את כיוון הצמד. לפי השערים לסכום הכולל:\n{{rate}}',
    allListed: 'כל צמדי המטבעות שלך כבר ברשימה. אפשר להפעיל מטבעות נוספים בהגדרות.',
    emptyTitle: 'אין עדיין צמדים',
    emptyMessage: 'קובעים שערים פעם אחת, והעובדים לא צריכים להקליד אותם בכל המרה.',
  },
};
