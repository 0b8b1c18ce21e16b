import type { ArabicTranslation } from '../../translation';

export const auth: ArabicTranslation<'auth'> = {
  fields: {
    email: 'البريد الإلكتروني',
    password: 'كلمة المرور',
    currentPassword: 'كلمة المرور الحالية',
    newPassword: 'كلمة المرور الجديدة',
    passwordHint: '{{min}} حرفًا على الأقل. تصلح عبارة من بضع كلمات.',
    code: 'الرمز أو الرابط',
    codeHint: 'انسخه من الرسالة والصقه هنا.',
  },
  signIn: {
    tagline: 'رصيد كل عميل، بكل عملة.',
    submit: 'تسجيل الدخول',
    forgotPassword: 'نسيت كلمة المرور؟',
    useInvitation: 'لديّ دعوة',
  },
  signedOut: {
    title: 'تم تسجيل خروجك',
    staff_disabled:
      'أوقف المالك صلاحية دخولك. تبقى القيود غير المرسلة على هذا الهاتف ليسوّيها المالك.',
    session_expired: 'انتهت جلستك أو أُنهيت من هاتف آخر. سجّل الدخول من جديد لتُرسل القيود المتبقية.',
    passcode_removed:
      'أُزيل رمز قفل هذا الهاتف، فلم يعد قفل التطبيق يحميه. سجّل الدخول بكلمة المرور.',
  },
  invitation: {
    title: 'أهلًا بك في ميزان',
    introduction: 'اختر اسمك وكلمة مرور. ستسجّل الدخول لاحقًا بالبريد الإلكتروني الذي وصلته الدعوة.',
    name: 'اسمك',
    nameHint: 'يظهر على المعاملات التي تسجّلها.',
    submit: 'قبول الدعوة',
    invalidCode:
      'الدعوة غير صحيحة أو مستخدمة أو منتهية. إن كنت قبلتها من قبل فسجّل الدخول، وإلا فاطلب دعوة جديدة.',
  },
  forgotPassword: {
    title: 'نسيت كلمة المرور',
    introduction:
      'أدخل البريد الإلكتروني الذي تسجّل الدخول به، وسنرسل رابطًا لاختيار كلمة مرور جديدة.',
    submit: 'إرسال الرابط',
    sentTitle: 'تفقّد بريدك',
    sentMessage: 'إن كان {{email}} مسجّلًا فالرابط في طريقه إليك، وهو صالح لمدة 30 دقيقة.',
    enterCode: 'إدخال الرمز',
    sendAgain: 'لم تصلني الرسالة',
  },
  resetPassword: {
    title: 'إعادة تعيين كلمة المرور',
    introduction: 'عند اختيار كلمة مرور جديدة يُسجَّل خروجك من كل الهواتف.',
    submit: 'حفظ كلمة المرور',
    invalidCode:
      'الرابط غير صحيح أو مستخدم أو منتهي الصلاحية. اطلب رابطًا جديدًا من شاشة تسجيل الدخول.',
    done: 'حُفظت كلمة المرور. سجّل الدخول بها الآن.',
  },
  changePassword: {
    title: 'تغيير كلمة المرور',
    introduction: 'يبقى دخولك مسجّلًا هنا، ويُسجَّل خروجك من هواتفك الأخرى.',
    wrongPassword: 'هذه ليست كلمة مرورك الحالية.',
    done: 'تم تغيير كلمة المرور',
  },
  signOut: {
    action: 'تسجيل الخروج',
    title: 'تسجيل الخروج؟',
    message: 'ستحتاج إلى كلمة المرور وإلى اتصال لتسجيل الدخول من جديد.',
    cancel: 'البقاء في ميزان',
    unsentItems_zero: 'أُرسلت كل القيود',
    unsentItems_one: 'قيد واحد لم يُرسل',
    unsentItems_two: 'قيدان لم يُرسلا',
    unsentItems_few: '{{count}} قيود لم تُرسل',
    unsentItems_many: '{{count}} قيدًا لم تُرسل',
    unsentItems_other: '{{count}} قيد لم تُرسل',
    unsentPhotos_zero: 'أُرسلت كل الصور',
    unsentPhotos_one: 'صورة واحدة لم تُرسل',
    unsentPhotos_two: 'صورتان لم تُرسلا',
    unsentPhotos_few: '{{count}} صور لم تُرسل',
    unsentPhotos_many: '{{count}} صورة لم تُرسل',
    unsentPhotos_other: '{{count}} صورة لم تُرسل',
    unsentMessage:
      'يبقى ما لم يُرسل على هذا الهاتف، ولن يظهر في الدفاتر حتى تسجّل الدخول هنا من جديد.',
  },
  link: {
    title: 'سجّل الخروج لاستخدام الرابط',
    signedInAs: 'هذا الهاتف مسجّل الدخول باسم {{name}}.',
    signedIn: 'هناك من سجّل الدخول على هذا الهاتف.',
    signOut: 'تسجيل الخروج والمتابعة',
  },
  notFound: {
    title: 'هذا الرابط لا يعمل',
    message: 'قد يكون ناقصًا أو قديمًا.',
    action: 'العودة إلى ميزان',
  },
};
