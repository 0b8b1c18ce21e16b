import type { ArabicTranslation } from '../../translation';

export const business: ArabicTranslation<'business'> = {
  setup: {
    title: 'بيانات منشأتك',
    introduction: 'بضع تفاصيل وتصبح جاهزًا لأول عميل. يمكنك تغييرها لاحقًا.',
    submit: 'إنشاء المنشأة',
    alreadyExists: 'سبق إعداد منشأتك. راجع بياناتها في الإعدادات.',
  },
  detailsTitle: 'الاسم والمنطقة الزمنية',
  name: 'اسم المنشأة',
  nameHint: 'يُطبع على الإيصالات وكشوف الحساب.',
  timeZone: 'المنطقة الزمنية',
  timeZoneHint: 'تحدّد اليوم الذي تُحتسب فيه كل معاملة جديدة.',
  unsupportedTimeZone: 'هذا الهاتف لا يعرف هذه المنطقة الزمنية. اختر مدينة قريبة.',
  saved: 'حُفظت التغييرات',
  currencies: {
    title: 'العملات',
    main: 'العملة الرئيسية',
    mainHint: 'يُعرض بها إجمالي كل عميل، ولا تغيّر أي رصيد.',
    active: 'العملات المفعّلة',
    add: 'إضافة عملات',
    mainBadge: 'الرئيسية',
    heldBadge: 'مستخدمة',
    heldHint: 'تبقى العملة مفعّلة ما دام لأحد العملاء رصيد بها.',
  },
  commissions: {
    title: 'العمولات الافتراضية',
    introduction: 'تبدأ كل معاملة جديدة بهذه العمولة، ويمكن للموظف تغييرها.',
    titles: {
      deposit: 'عمولة الإيداع',
      withdrawal: 'عمولة السحب',
      exchange: 'عمولة الصرف',
      transfer: 'عمولة التحويل',
    },
    type: 'نوع العمولة',
    amount: 'مبلغ العمولة',
    percent: 'نسبة العمولة',
    currency: 'العملة',
    noneHint: 'تبدأ هذه المعاملات بدون عمولة.',
    fixedHint: 'تُطبّق على المعاملات بعملة {{currency}} فقط.',
    errors: {
      invalid_amount: 'أدخل مبلغًا أكبر من صفر وضمن الحد المسموح.',
      invalid_percent: 'أدخل نسبة أكبر من 0 ولا تزيد على 100.',
      too_many_decimals: 'استخدم أرقامًا أقل بعد الفاصلة العشرية.',
    },
  },
};
