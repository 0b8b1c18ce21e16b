import type { HebrewTranslation } from '../../translation';

export const sync: HebrewTranslation<'sync'> = {
  title: 'סנכרון',
  counts: {
    pending_one: 'רישום אחד ממתין',
    pending_two: 'שני רישומים ממתינים',
    pending_other: '{{count}} רישומים ממתינים',
    failed_one: 'רישום אחד נכשל',
    failed_two: 'שני רישומים נכשלו',
    failed_other: '{{count}} רישומים נכשלו',
    colleague_one: 'רישום אחד שהשאיר עובד',
    colleague_two: 'שני רישומים שהשאירו עובדים',
    colleague_other: '{{count}} רישומים שהשאירו עובדים',
    unreadable_one: 'רישום אחד אינו קריא',
    unreadable_two: 'שני רישומים אינם קריאים',
    unreadable_other: '{{count}} רישומים אינם קריאים',
  },
  status: {
    offline: 'אין חיבור',
    offlineHint: 'אפשר להמשיך לעבוד. הרישומים נשמרים בטלפון ויישלחו כשהחיבור יחזור.',
    interrupted: 'הסנכרון נעצר',
    sending: 'הסנכרון מתבצע',
    sendingHint: 'בינתיים אפשר להמשיך לעבוד.',
    attention: 'יש רישומים לטיפולך',
    attentionHint: 'הם לא נכללים באף יתרה עד שיטופלו.',
    synced: 'הכול מסונכרן',
    lastSynced: 'סנכרון אחרון: {{date}}',
    syncNow: 'סנכרון עכשיו',
  },
  newCustomer: 'לקוח חדש',
  sendToOwner: 'שליחה לבעל העסק',
  discard: {
    action: 'מחיקה',
    title: 'למחוק את הרישום?',
    transactionMessage:
      'הוא לא ייכנס לספרים. אם הכסף כבר נמסר או התקבל, יש לרשום אותו במקום למחוק. אי אפשר לבטל את המחיקה.',
    accountMessage: 'הלקוח לא יתווסף. אי אפשר לבטל את המחיקה.',
    keep: 'להשאיר',
  },
  colleague: {
    hint: 'עובדים אישרו אותם בטלפון הזה והתנתקו לפני שנשלחו.',
    author: 'הוזן על ידי {{name}}, {{date}}',
    unsent: 'לא נשלח',
    record: 'רישום בשמי',
    recordAll: 'רישום הכול בשמי',
    recordAllTitle: 'לרשום את כולם בשמך?',
    recordAllMessage: 'הם יישלחו לפי סדר ההזנה. מה שכבר רשום בספרים לא יירשם שוב.',
  },
  outcomes: {
    queued: 'הרישום נשלח בשמך',
    already_saved: 'זה כבר רשום בספרים, ולכן דבר לא השתנה',
    discarded: 'הרישום נמחק',
  },
  unreadable: {
    message:
      'הנתונים שמורים בטלפון, אך לא נשלחים ולא נספרים. יש לעדכן את מיזאן. אם זה לא עוזר, יש לבדוק את עסקאות היום ולרשום את מה שחסר.',
    share: 'שיתוף הנתונים השמורים',
  },
  alert: {
    title_one: 'הרישום לא נשמר',
    title_two: 'שני רישומים לא נשמרו',
    title_other: '{{count}} רישומים לא נשמרו',
    consequence: 'אף יתרה לא השתנתה. כדאי לטפל בזה לפני שהלקוח עוזב.',
    remaining: 'ועוד {{remainingCount}}',
    review: 'בדיקה',
    later: 'אחר כך',
  },
};
