import type { HebrewTranslation } from '../../translation';

export const approvals: HebrewTranslation<'approvals'> = {
  title: 'בקשות לאישור',
  banner: {
    owner_one: 'בקשה אחת ממתינה לאישורך',
    owner_two: 'שתי בקשות ממתינות לאישורך',
    owner_other: '{{count}} בקשות ממתינות לאישורך',
    staff_one: 'בקשה אחת ממתינה לבעל העסק',
    staff_two: 'שתי בקשות ממתינות לבעל העסק',
    staff_other: '{{count}} בקשות ממתינות לבעל העסק',
  },
  newRequest: 'בקשה חדשה לאישור מאת {{name}}',
  sections: { pending: 'ממתינות', decided: 'טופלו' },
  empty: {
    title: 'אין עדיין בקשות',
    ownerMessage: 'כשעובדים צריכים להכניס יתרה למינוס, הבקשה מגיעה לכאן.',
    staffMessage: 'כשעסקה מכניסה יתרה למינוס, אפשר לשלוח אותה לאישור בעל העסק.',
  },
  offline: 'אין חיבור, וייתכן שהרשימה אינה עדכנית.',
  requestedBy: 'בקשה מאת {{name}}, {{date}}',
  rate: 'שער',
  commission: 'מתוכם עמלה',
  balanceBefore: 'יתרה לפני',
  balanceAfter: 'יתרה אחרי',
  approve: {
    action: 'אישור',
    title: 'לאשר את הבקשה?',
    done: 'הבקשה אושרה ונרשמה',
  },
  decline: {
    action: 'דחייה',
    title: 'לדחות את הבקשה?',
    reason: 'סיבה',
    reasonHint: 'הסיבה תוצג אצל {{name}}.',
    done: 'הבקשה נדחתה',
  },
  outcome: {
    approvedTitle: 'הבקשה שלך אושרה',
    declinedTitle: 'הבקשה שלך נדחתה',
    severalTitle: 'התקבלו תשובות לבקשות שלך',
    approvedBy: 'אושרה על ידי {{name}}, {{date}}',
    declinedBy: 'נדחתה על ידי {{name}}, {{date}}',
    recorded: 'נרשמה ללא אישור',
    approvedHint: 'הרישום כבר בספרים. אין להזין אותו שוב.',
    declinedHint: 'מה שנדחה לא נרשם בספרים ולא שינה אף יתרה.',
    acknowledge: 'הבנתי',
  },
};
