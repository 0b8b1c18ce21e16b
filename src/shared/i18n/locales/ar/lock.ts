import type { ArabicTranslation } from '../../translation';

export const lock: ArabicTranslation<'lock'> = {
  title: 'ميزان مقفل',
  instructions: {
    biometric: 'افتح القفل بالوجه أو البصمة أو رمز قفل الهاتف.',
    passcode: 'افتح القفل برمز قفل الهاتف.',
  },
  failure: 'تعذّر التحقق من هويتك.',
  unlock: 'فتح القفل',
  retry: 'إعادة المحاولة',
  prompts: {
    unlock: 'فتح قفل ميزان',
    enable: 'تفعيل قفل التطبيق',
    disable: 'إيقاف قفل التطبيق',
  },
  setting: {
    label: 'قفل التطبيق',
    biometric: 'الوجه أو البصمة عند الفتح وبعد غياب دقيقتين',
    passcode: 'رمز قفل الهاتف عند الفتح وبعد غياب دقيقتين',
    none: 'لاستخدام القفل، عيّن أولًا رمز قفل من إعدادات الهاتف.',
  },
};
