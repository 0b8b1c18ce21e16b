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
    invalid: 'יש להזין שער גדול מאפס.',
    tooLarge: 'השער גדול מדי.',
    tooManyDecimals: 'אפשר להזין עד {{max}} ספרות אחרי הנקודה.',
    buyAboveSell: 'לא יכול להיות נמוך משער הקנייה.',
  },
  snapshot: {
    title: 'שערים לסיכום',
    hint: 'לפיהם מחושב הסך הכולל של כל חשבון ב־{{currency}}. השמירה מאשרת את כולם כשערי היום.',
    fieldLabel: 'שער {{currency}}',
    swap: 'היפוך הכיוון של שער {{currency}}',
    missingHint: 'בלי שער, המטבע לא נכלל בסך הכולל.',
  },
  pairs: {
    title: 'שערי קנייה ומכירה',
    hint: 'הם ממולאים אוטומטית בהמרה בכל טלפון, גם בלי חיבור.',
    unit: 'מחיר {{base}} ב־{{quote}}',
    buy: 'קניית {{currency}}',
    sell: 'מכירת {{currency}}',
    buyLabel: 'שער קנייה {{pair}}',
    sellLabel: 'שער מכירה {{pair}}',
    add: 'הוספת צמד',
    base: 'המטבע שקונים ומוכרים',
    quote: 'מטבע המחיר',
    duplicate: 'הצמד הזה כבר ברשימה.',
    emptyTitle: 'אין צמדים עדיין',
    emptyMessage: 'קובעים שערים פעם אחת, והעובדים לא צריכים להקליד אותם בכל המרה.',
  },
};
