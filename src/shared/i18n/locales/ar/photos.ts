import type { ArabicTranslation } from '../../translation';

export const photos: ArabicTranslation<'photos'> = {
  title: 'الصور',
  sources: {
    camera: 'الكاميرا',
    library: 'المعرض',
  },
  cameraDenied:
    'لا يملك ميزان إذن استخدام الكاميرا. امنحه الإذن من إعدادات الهاتف أو اختر صورة من المعرض.',
  openSettings: 'فتح الإعدادات',
  removePhoto: 'إزالة الصورة {{number}}',
  recovered: 'أُعيد تشغيل ميزان أثناء إضافة صورة، وقد احتُفظ بها.',
  attachRecovered: 'إرفاقها هنا',
  tile: {
    uploaded: 'الصورة {{number}}',
    local: 'الصورة {{number}}، بانتظار الرفع',
    failed: 'الصورة {{number}}، لم تُرفع',
  },
  localHint: 'الصور التي عليها رمز الساعة محفوظة على هذا الهاتف وستُرفع تلقائيًا.',
  failedTitle: 'لم تُرفع الصورة {{number}}',
  remove: 'إزالة',
  viewer: {
    position: '{{number}} من {{total}}',
    previous: 'الصورة السابقة',
    next: 'الصورة التالية',
    zoomIn: 'تكبير',
    zoomOut: 'تصغير',
    loadFailed: 'تعذّر تحميل الصورة',
    loadFailedHint: 'عرض الصور المرفوعة يحتاج إلى اتصال.',
  },
};
