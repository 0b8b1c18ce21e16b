import type { HebrewTranslation } from '../../translation';

export const lock: HebrewTranslation<'lock'> = {
  title: 'מיזאן נעולה',
  instructions: {
    biometric: 'אפשר לפתוח בזיהוי פנים, בטביעת אצבע או בקוד הגישה.',
    passcode: 'אפשר לפתוח בקוד הגישה של הטלפון.',
  },
  failure: 'לא ניתן היה לאמת את זהותך.',
  unlock: 'ביטול הנעילה',
  retry: 'ניסיון חוזר',
  prompts: {
    unlock: 'ביטול הנעילה של מיזאן',
    enable: 'הפעלת נעילת האפליקציה',
    disable: 'כיבוי נעילת האפליקציה',
  },
  setting: {
    label: 'נעילת האפליקציה',
    biometric: 'פנים או טביעת אצבע בפתיחה ואחרי שתי דקות ברקע',
    passcode: 'קוד הגישה של הטלפון בפתיחה ואחרי שתי דקות ברקע',
    none: 'כדי להשתמש בנעילה, יש להגדיר קודם קוד גישה בהגדרות הטלפון.',
  },
};
