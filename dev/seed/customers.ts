import type { AccountFields } from '../backend/office';

export type Currency = 'USD' | 'EUR' | 'ILS' | 'JOD';

export interface Customer extends AccountFields {
  /** The customer deposits the first currency and buys the second. Omitted for an unused account. */
  currencies?: [Currency, Currency];
  memos?: string[];
}

// Every name and number is fictitious.
export const CUSTOMERS: Customer[] = [
  {
    name: 'أحمد الخطيب',
    phone: '059-555-0101',
    idNumber: '900000101',
    note: 'لا يُصرف له أي مبلغ إلا بحضوره شخصيًا مع الهوية.',
    currencies: ['USD', 'JOD'],
    memos: ['حوالة من دبي', 'قسط الجامعة'],
  },
  {
    name: 'Daniel Weiss',
    phone: '052-555-0102',
    idNumber: '000000102',
    note: 'Call him before any withdrawal over 5,000 USD.',
    currencies: ['USD', 'ILS'],
    memos: ['Office rent', 'Consulting fee'],
  },
  {
    name: 'משה כהן',
    phone: '050-555-0103',
    currencies: ['ILS', 'USD'],
    memos: ['שכר דירה', 'מקדמה לספק'],
  },
  {
    name: 'شركة النور لاستيراد وتوزيع المواد الغذائية',
    phone: '02-555-0104',
    note: 'المفوَّض بالتوقيع: أبو خالد فقط.',
    currencies: ['ILS', 'EUR'],
    memos: ['فاتورة رقم 2217', 'دفعة لشركة Anatolia Foods'],
  },
  { name: 'Maria Rossi', phone: '054-555-0105', currencies: ['EUR', 'ILS'], memos: ['Salary'] },
  {
    name: 'فاطمة الزهراء حمدان',
    phone: '056-555-0106',
    currencies: ['JOD', 'ILS'],
    memos: ['إيجار الشقة'],
  },
  {
    name: 'נועה לוי',
    phone: '053-555-0107',
    idNumber: '000000107',
    note: 'מעדיפה שטרות של 100 דולר.',
    currencies: ['USD', 'EUR'],
    memos: ['נסיעה לברלין'],
  },
  {
    name: 'Olive Branch Tours Ltd',
    phone: '02-555-0108',
    currencies: ['EUR', 'USD'],
    memos: ['Group booking 418', 'Hotel deposit', 'Guide fees'],
  },
  { name: 'يوسف أبو عيشة', phone: '059-555-0109', currencies: ['JOD', 'USD'] },
  {
    name: 'מאפיית אברהם ובניו',
    phone: '02-555-0110',
    currencies: ['ILS', 'JOD'],
    memos: ['חשבונית 5531'],
  },
  { name: 'Zoë Müller', currencies: ['EUR', 'ILS'] },
  { name: 'ليلى ناصر', phone: '056-555-0112', currencies: ['USD', 'ILS'], memos: ['مصاريف علاج'] },
  { name: 'George Sabbagh', phone: '052-555-0113' },
];

export const OVERDRAWN_CUSTOMER: AccountFields = {
  name: 'خالد المصري',
  phone: '059-555-0114',
  note: 'وعد بتسديد الرصيد نهاية الشهر.',
};
