import type { HebrewTranslation } from '../../translation';

export const business: HebrewTranslation<'business'> = {
  setup: {
    title: 'העסק שלך',
    introduction: 'עוד כמה פרטים, ואפשר לקבל את הלקוח הראשון. ניתן לשנות אותם בהמשך.',
    submit: 'יצירת העסק',
    alreadyExists: 'העסק כבר הוגדר. כדאי לבדוק את פרטיו בהגדרות.',
  },
  detailsTitle: 'שם ואזור זמן',
  name: 'שם העסק',
  nameHint: 'מודפס על קבלות ועל דפי חשבון.',
  timeZone: 'אזור זמן',
  timeZoneHint: 'קובע לאיזה יום משויכת כל עסקה חדשה.',
  unsupportedTimeZone: 'הטלפון אינו מכיר את אזור הזמן הזה. יש לבחור עיר קרובה.',
  saved: 'השינויים נשמרו',
  currencies: {
    title: 'מטבעות',
    main: 'מטבע ראשי',
    mainHint: 'הסכום הכולל של כל לקוח מוצג בו. הוא אינו משנה יתרות.',
    active: 'מטבעות פעילים',
    add: 'הוספת מטבעות',
    mainBadge: 'ראשי',
    heldBadge: 'בשימוש',
    heldHint: 'מטבע נשאר פעיל כל עוד יש ללקוח יתרה בו.',
  },
  commissions: {
    title: 'עמלות ברירת מחדל',
    introduction: 'כל עסקה חדשה מתחילה בעמלה הזו. אפשר לשנות אותה בזמן הרישום.',
    titles: {
      deposit: 'עמלת הפקדה',
      withdrawal: 'עמלת משיכה',
      exchange: 'עמלת המרה',
      transfer: 'עמלת העברה',
    },
    type: 'סוג העמלה',
    amount: 'סכום העמלה',
    percent: 'אחוז העמלה',
    currency: 'מטבע',
    noneHint: 'העסקאות האלה מתחילות ללא עמלה.',
    fixedHint: 'חלה על עסקאות במטבע {{currency}} בלבד.',
    errors: {
      invalid_amount: 'יש להזין סכום גדול מאפס ובטווח המותר.',
      invalid_percent: 'יש להזין אחוז גדול מ־0 ועד 100.',
      too_many_decimals: 'יש להזין פחות ספרות אחרי הנקודה.',
    },
  },
};
