import type { HebrewTranslation } from '../../translation';

export const common: HebrewTranslation<'common'> = {
  actions: {
    add: 'הוספה',
    apply: 'אישור',
    back: 'חזרה',
    cancel: 'ביטול',
    close: 'סגירה',
    confirm: 'אישור',
    discard: 'יציאה בלי לשמור',
    done: 'סיום',
    removeItem: 'הסרת {{name}}',
    retry: 'ניסיון חוזר',
    save: 'שמירה',
  },
  tabs: {
    accounts: 'חשבונות',
    transactions: 'עסקאות',
    reports: 'דוחות',
    settings: 'הגדרות',
  },
  transactionTypes: {
    deposit: 'הפקדה',
    withdrawal: 'משיכה',
    exchange: 'המרה',
    transfer: 'העברה',
  },
  commissionTypes: {
    none: 'ללא',
    fixed: 'קבועה',
    percent: 'אחוז',
  },
  validation: {
    required: 'יש למלא שדה זה.',
    invalidEmail: 'יש להזין כתובת אימייל תקינה.',
    invalid: 'יש לבדוק שדה זה.',
    tooShort: 'יש להזין לפחות {{min}} תווים.',
    tooLong: 'אפשר להזין עד {{max}} תווים.',
  },
  password: {
    show: 'הצגת הסיסמה',
    hide: 'הסתרת הסיסמה',
  },
  search: {
    label: 'חיפוש',
    clear: 'ניקוי החיפוש',
    noResults: 'לא נמצאו תוצאות',
    noResultsHint: 'כדאי לבדוק את האיות או לנסות פחות אותיות.',
  },
  select: {
    placeholder: 'בחירה',
  },
  states: {
    loading: 'בטעינה',
    loadFailed: 'הטעינה נכשלה',
    offline: 'אין חיבור',
  },
  crash: {
    title: 'משהו השתבש',
    message: 'לא ניתן להציג את המסך. כל מה שאישרת שמור.',
  },
  discard: {
    title: 'לצאת בלי לשמור?',
    message: 'מה שהזנת עדיין לא נשמר.',
    keepEditing: 'המשך עריכה',
  },
  dates: {
    today: 'היום',
    yesterday: 'אתמול',
    last7Days: '7 הימים האחרונים',
    thisMonth: 'החודש',
    lastMonth: 'החודש שעבר',
    thisYear: 'השנה',
  },
  calendar: {
    title: 'טווח תאריכים',
    hint: 'יש לבחור את היום הראשון ואז את האחרון.',
    previous: 'הקודם',
    next: 'הבא',
    selectYear: 'בחירת שנה',
  },
  appName: 'מיזאן',
};
