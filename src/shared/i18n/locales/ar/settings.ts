import type { ArabicTranslation } from '../../translation';

export const settings: ArabicTranslation<'settings'> = {
  sections: {
    phone: 'هذا الهاتف',
    pricing: 'الأسعار والعمولات',
    business: 'المنشأة',
    records: 'السجلات',
    signIn: 'تسجيل دخولك',
  },
  roles: {
    owner: 'المالك',
    staff: 'موظف',
  },
  language: 'اللغة',
  currencySummary: 'الرئيسية: {{mainCurrency}} · المفعّلة: {{activeCount}}',
  delayedInvitation: 'هناك دعوة لم تُرسل بعد',
  version: 'ميزان، الإصدار {{version}}',
  offline: 'لا يوجد اتصال. التغييرات هنا تحتاج إلى اتصال.',
};
