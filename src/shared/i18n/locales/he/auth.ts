import type { HebrewTranslation } from '../../translation';

export const auth: HebrewTranslation<'auth'> = {
  fields: {
    email: 'אימייל',
    password: 'סיסמה',
    currentPassword: 'סיסמה נוכחית',
    newPassword: 'סיסמה חדשה',
    passwordHint: 'לפחות {{min}} תווים. אפשר לבחור צירוף של כמה מילים.',
    code: 'קוד או קישור',
    codeHint: 'יש להעתיק מהאימייל ולהדביק כאן.',
  },
  signIn: {
    tagline: 'היתרה של כל לקוח, בכל מטבע.',
    submit: 'כניסה',
    forgotPassword: 'שכחתי את הסיסמה',
    useInvitation: 'יש לי הזמנה',
  },
  signedOut: {
    title: 'נותקת ממיזאן',
    staff_disabled: 'בעל העסק השבית את הגישה שלך. רישומים שלא נשלחו נשמרים בטלפון הזה לטיפולו.',
    session_expired:
      'תוקף הכניסה פג, או שהיא נותקה מטלפון אחר. רישומים שלא נשלחו יישלחו אחרי כניסה מחדש.',
    passcode_removed:
      'קוד הגישה של הטלפון הוסר, ולכן נעילת האפליקציה אינה פועלת. יש להיכנס עם הסיסמה.',
  },
  invitation: {
    title: 'ברוכים הבאים למיזאן',
    introduction: 'יש לבחור שם וסיסמה. מעכשיו הכניסה תהיה עם כתובת האימייל שאליה נשלחה ההזמנה.',
    name: 'השם שלך',
    nameHint: 'מופיע בעסקאות שנרשמות על ידך.',
    submit: 'אישור ההזמנה',
    invalidCode:
      'ההזמנה שגויה, כבר נוצלה או שפג תוקפה. אם כבר אישרת אותה, אפשר להיכנס. אחרת, יש לבקש הזמנה חדשה.',
  },
  forgotPassword: {
    title: 'שחזור סיסמה',
    introduction: 'יש להזין את כתובת האימייל המשמשת לכניסה, ונשלח אליה קישור לבחירת סיסמה חדשה.',
    submit: 'שליחת קישור',
    sentTitle: 'כדאי לבדוק את האימייל',
    sentMessage: 'אם הכתובת {{email}} רשומה, קישור בדרך אליה. הוא תקף ל־30 דקות.',
    enterCode: 'הזנת הקוד',
    sendAgain: 'לא קיבלתי אימייל',
  },
  resetPassword: {
    title: 'איפוס סיסמה',
    introduction: 'בחירת סיסמה חדשה תנתק אותך בכל הטלפונים.',
    submit: 'שמירת הסיסמה',
    invalidCode: 'הקישור שגוי, כבר נוצל או שפג תוקפו. אפשר לבקש קישור חדש במסך הכניסה.',
    done: 'הסיסמה נשמרה. אפשר להיכנס איתה עכשיו.',
  },
  changePassword: {
    title: 'שינוי סיסמה',
    introduction: 'הטלפון הזה יישאר מחובר, ושאר הטלפונים שלך ינותקו.',
    wrongPassword: 'זו אינה הסיסמה הנוכחית שלך.',
    done: 'הסיסמה שונתה',
  },
  signOut: {
    action: 'יציאה',
    title: 'לצאת ממיזאן?',
    message: 'לכניסה מחדש יידרשו הסיסמה וחיבור לרשת.',
    cancel: 'להישאר במיזאן',
    unsentItems_one: 'רישום אחד לא נשלח',
    unsentItems_two: 'שני רישומים לא נשלחו',
    unsentItems_other: '{{count}} רישומים לא נשלחו',
    unsentPhotos_one: 'תמונה אחת לא נשלחה',
    unsentPhotos_two: 'שתי תמונות לא נשלחו',
    unsentPhotos_other: '{{count}} תמונות לא נשלחו',
    unsentMessage: 'מה שלא נשלח נשמר בטלפון הזה, ולא יופיע בספרים עד לכניסה הבאה שלך כאן.',
  },
  link: {
    title: 'כדי להשתמש בקישור יש לצאת',
    signedInAs: 'הטלפון הזה מחובר בשם {{name}}.',
    signedIn: 'מישהו כבר מחובר בטלפון הזה.',
    signOut: 'יציאה והמשך',
  },
  notFound: {
    title: 'הקישור אינו תקין',
    message: 'ייתכן שהוא חלקי או ישן.',
    action: 'חזרה למיזאן',
  },
};
