import type { HebrewTranslation } from '../../translation';

export const staff: HebrewTranslation<'staff'> = {
  title: 'צוות',
  introduction: 'לכל אחד כניסה משלו, כך שבכל עסקה רואים מי רשם אותה.',
  memberTitle: 'עובד',
  memberNotFound: 'העובד לא נמצא',
  statuses: {
    owner: 'בעל העסק',
    active: 'פעיל',
    disabled: 'מושבת',
    queued: 'ההזמנה בשליחה',
    delayed: 'ההזמנה טרם נשלחה',
    sent: 'נשלחה הזמנה',
    expired: 'תוקף ההזמנה פג',
  },
  invitations: {
    queued: 'ההזמנה נשלחת כעת.',
    delayed: 'שרת הדואר עדיין לא קיבל את ההזמנה, ומיזאן ממשיכה לנסות. כדאי לוודא שהכתובת נכונה.',
    sent: 'ההזמנה טרם אושרה. היא תקפה ל־7 ימים, ושליחה מחדש מחליפה אותה.',
    expired: 'ההזמנה כבר אינה תקפה. יש לשלוח הזמנה חדשה.',
  },
  invite: {
    title: 'הזמנת עובד',
    introduction: 'יישלח אימייל בעברית עם קישור לבחירת שם וסיסמה.',
    submit: 'שליחת הזמנה',
    done: 'ההזמנה בדרך',
    alreadyMember: 'הכתובת הזו כבר ברשימת הצוות.',
    resend: 'שליחת ההזמנה מחדש',
    resent: 'הזמנה חדשה בדרך',
  },
  permissions: 'הרשאות',
  permissionsHint:
    'כל הצוות יכול להוסיף לקוחות ולרשום עסקאות. משיכות יתר, דוחות והגדרות העסק שמורים לך בלבד.',
  canVoid: {
    label: 'ביטול ותיקון',
    description: 'הרשאה לבטל או לתקן כל עסקה שנשמרה',
    badge: 'הרשאת ביטול',
  },
  disable: {
    action: 'השבתת הגישה',
    title: 'להשבית את הגישה?',
    memberMessage:
      'הטלפונים של {{name}} ינותקו, והכניסה תיחסם עד להפעלת הגישה מחדש. העסקאות שנרשמו יישארו בספרים.',
    invitationMessage: 'ההזמנה תפסיק לפעול.',
    confirm: 'השבתה',
  },
  disabledHint:
    'הכניסה של העובד חסומה. כדי לטפל ברישומים שלא נשלחו, יש להיכנס בטלפון שלו ולפתוח את מסך הסנכרון.',
  enable: 'הפעלת הגישה',
  phones: {
    title: 'טלפונים מחוברים',
    introduction: 'כאן אפשר לנתק טלפון שאבד או שאינו מוכר לך.',
    current: 'הטלפון הזה',
    unknownDevice: 'טלפון לא מזוהה',
    lastUsedAt: 'שימוש אחרון: {{time}}',
    member: 'שם',
    device: 'טלפון',
    signedIn: 'כניסה',
    lastUsed: 'שימוש אחרון',
    revokeTitle: 'לנתק את הטלפון?',
    revokeMessage:
      'ברגע שיתחבר לרשת הוא ינותק, ועותק החשבונות שבו יימחק. רישומים שלא נשלחו יישמרו בו.',
    revoke: 'ניתוק הטלפון',
    revoked: 'הטלפון נותק',
  },
};
