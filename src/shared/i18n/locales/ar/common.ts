import type { ArabicTranslation } from '../../translation';

export const common: ArabicTranslation<'common'> = {
  actions: {
    add: 'إضافة',
    apply: 'تطبيق',
    back: 'رجوع',
    cancel: 'إلغاء',
    close: 'إغلاق',
    confirm: 'تأكيد',
    discard: 'تجاهل',
    done: 'تم',
    removeItem: 'إزالة {{name}}',
    retry: 'إعادة المحاولة',
    save: 'حفظ',
  },
  tabs: {
    accounts: 'الحسابات',
    transactions: 'المعاملات',
    reports: 'التقارير',
    settings: 'الإعدادات',
  },
  transactionTypes: {
    deposit: 'إيداع',
    withdrawal: 'سحب',
    exchange: 'صرف',
    transfer: 'تحويل',
  },
  commissionTypes: {
    none: 'بدون',
    fixed: 'ثابتة',
    percent: 'نسبة',
  },
  validation: {
    required: 'هذا الحقل مطلوب.',
    invalidEmail: 'أدخل بريدًا إلكترونيًا صحيحًا.',
    invalid: 'راجع هذا الحقل.',
    tooShort: 'يجب ألا يقل عدد الأحرف عن {{min}}.',
    tooLong: 'يجب ألا يزيد عدد الأحرف على {{max}}.',
  },
  password: {
    show: 'إظهار كلمة المرور',
    hide: 'إخفاء كلمة المرور',
  },
  search: {
    label: 'بحث',
    clear: 'مسح البحث',
    noResults: 'لا توجد نتائج',
    noResultsHint: 'تحقق من الكتابة أو جرّب أحرفًا أقل.',
  },
  select: {
    placeholder: 'اختر',
  },
  states: {
    loading: 'جارٍ التحميل',
    loadFailed: 'تعذّر التحميل',
    offline: 'لا يوجد اتصال',
  },
  crash: {
    title: 'حدث خطأ ما',
    message: 'تعذّر عرض هذه الشاشة. كل ما أكّدته محفوظ.',
  },
  discard: {
    title: 'تجاهل التغييرات؟',
    message: 'لم يُحفظ ما أدخلته بعد.',
    keepEditing: 'متابعة التعديل',
  },
  dates: {
    today: 'اليوم',
    yesterday: 'أمس',
    last7Days: 'آخر 7 أيام',
    thisMonth: 'هذا الشهر',
    lastMonth: 'الشهر الماضي',
    thisYear: 'هذه السنة',
  },
  calendar: {
    title: 'الفترة',
    hint: 'اختر اليوم الأول ثم الأخير.',
    previous: 'السابق',
    next: 'التالي',
    selectYear: 'اختر السنة',
  },
  appName: 'ميزان',
};
