import type { ArabicTranslation } from '../../translation';

export const rates: ArabicTranslation<'rates'> = {
  total: {
    label: 'الإجمالي بعملة {{currency}}',
    missing: 'لا يشمل {{currencies}}: السعر غير متوفر',
  },
  date: {
    current: 'أسعار {{date}}',
    outdated: 'أسعار قديمة من {{date}}',
  },
  offline: 'لا يوجد اتصال. حفظ الأسعار يحتاج إلى اتصال.',
  saved: 'حُفظت الأسعار',
  singleCurrency: {
    title: 'عملة واحدة فقط',
    message: 'فعّل عملة ثانية من الإعدادات لتحدد سعرها.',
  },
  validation: {
    summary: 'راجع الأسعار المحددة بالأحمر.',
    invalid: 'أدخل سعرًا أكبر من صفر.',
    tooLarge: 'هذا السعر كبير جدًا.',
    tooManyDecimals: 'الحد الأقصى للخانات العشرية {{max}}.',
    buyAboveSell: 'لا يجوز أن يقل عن سعر الشراء.',
  },
  snapshot: {
    title: 'أسعار احتساب الإجمالي',
    hint: 'بهذه الأسعار يُحتسب إجمالي كل حساب بعملة {{currency}}. الحفظ يعتمدها كلها أسعارًا لليوم.',
    fieldLabel: 'سعر {{unitCurrency}} بعملة {{priceCurrency}}',
    swap: 'عكس اتجاه سعر {{currency}}',
    missingHint: 'من دون سعر لا تدخل هذه العملة في الإجمالي.',
  },
  pairs: {
    title: 'أسعار الشراء والبيع',
    hint: 'تظهر هذه الأسعار تلقائيًا عند الصرف على كل هاتف، حتى دون اتصال.',
    unit: 'سعر {{base}} بعملة {{quote}}',
    buy: 'نشتري {{currency}}',
    sell: 'نبيع {{currency}}',
    buyLabel: 'سعر شراء {{pair}}',
    sellLabel: 'سعر بيع {{pair}}',
    updated: 'آخر تحديث {{date}}',
    add: 'إضافة زوج عملات',
    base: 'العملة التي تشتريها وتبيعها',
    quote: 'مسعّرة بعملة',
    invertedRate: 'راجع اتجاه هذا الزوج. في أسعار احتساب الإجمالي:\n{{rate}}',
    allListed: 'كل أزواج عملاتك مدرجة. فعّل عملات أخرى من الإعدادات.',
    emptyTitle: 'لا توجد أزواج عملات بعد',
    emptyMessage: 'حدّد أسعارك مرة واحدة، فلا يحتاج الموظفون إلى كتابتها في كل عملية صرف.',
  },
};
