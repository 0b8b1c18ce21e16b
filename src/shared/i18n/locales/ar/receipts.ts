import type { ArabicTranslation } from '../../translation';

export const receipts: ArabicTranslation<'receipts'> = {
  title: 'إيصال',
  language: 'لغة العميل',
  sharePdf: 'مشاركة PDF',
  shareText: 'مشاركة النص',
  titles: {
    deposit: 'إيصال إيداع',
    withdrawal: 'إيصال سحب',
    exchange: 'إيصال صرف عملة',
    transfer: 'إيصال تحويل',
    opening_balance: 'رصيد افتتاحي',
  },
  credited: 'أُضيف إلى الحساب',
  debited: 'خُصم من الحساب',
  creditedToReceiver: 'أُضيف إلى حساب المستلم',
  notices: {
    pending: {
      title: 'قيد الانتظار',
      message: 'هذه المعاملة ليست نهائية بعد. تحصل على رقمها عند وصولها إلى سجلات المكتب.',
    },
    awaiting_approval: {
      title: 'بانتظار الموافقة',
      message: 'لا تسري هذه المعاملة إلا بموافقة المالك.',
    },
    failed: {
      title: 'لم تُحفظ',
      message: 'لم تُسجَّل هذه المعاملة ولم تغيّر أي رصيد. هذا الإيصال غير صالح.',
    },
    declined: {
      title: 'مرفوضة',
      message: 'رُفضت هذه المعاملة ولم تغيّر أي رصيد. هذا الإيصال غير صالح.',
    },
    voided: {
      title: 'ملغاة',
      message: 'أُلغيت هذه المعاملة في {{time}}. هذا الإيصال لم يعد صالحًا.',
    },
  },
};
