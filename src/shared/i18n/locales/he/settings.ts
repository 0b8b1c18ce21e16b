import type { HebrewTranslation } from '../../translation';

export const settings: HebrewTranslation<'settings'> = {
  sections: {
    phone: 'הטלפון הזה',
    pricing: 'שערים ועמלות',
    business: 'העסק',
    records: 'נתונים',
    signIn: 'הכניסה שלך',
  },
  roles: {
    owner: 'בעל העסק',
    staff: 'עובד',
  },
  language: 'שפה',
  currencySummary: 'ראשי: {{mainCurrency}} · פעילים: {{activeCount}}',
  delayedInvitation: 'יש הזמנה שעדיין לא נשלחה',
  version: 'מיזאן, גרסה {{version}}',
  offline: 'אין חיבור. שינויים כאן דורשים חיבור.',
};
