import type { HebrewTranslation } from '../../translation';

export const receipts: HebrewTranslation<'receipts'> = {
  title: 'קבלה',
  language: 'שפת הלקוח',
  sharePdf: 'שיתוף PDF',
  shareText: 'שיתוף טקסט',
  titles: {
    deposit: 'קבלה על הפקדה',
    withdrawal: 'קבלה על משיכה',
    exchange: 'קבלה על המרה',
    transfer: 'קבלה על העברה',
    opening_balance: 'יתרת פתיחה',
  },
  credited: 'זיכוי החשבון',
  debited: 'חיוב החשבון',
  creditedToReceiver: 'זיכוי המקבל',
  notices: {
    pending: {
      title: 'בהמתנה',
      message: 'העסקה עדיין אינה סופית. היא תקבל מספר כשתגיע לרישומי המשרד.',
    },
    awaiting_approval: {
      title: 'ממתינה לאישור',
      message: 'העסקה תיכנס לתוקף רק אם בעל העסק יאשר אותה.',
    },
    failed: {
      title: 'לא נשמרה',
      message: 'העסקה לא נרשמה ולא שינתה אף יתרה. הקבלה אינה תקפה.',
    },
    declined: {
      title: 'נדחתה',
      message: 'העסקה נדחתה ולא שינתה אף יתרה. הקבלה אינה תקפה.',
    },
    voided: {
      title: 'בוטלה',
      message: 'העסקה בוטלה ב־{{time}}. הקבלה אינה תקפה עוד.',
    },
  },
};
