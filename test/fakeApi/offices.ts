import { randomUUID } from 'node:crypto';
import type { ApiSchemas } from '~/shared/api';
import { getCurrentTime, type Office } from './database';

type StaffMember = ApiSchemas['StaffMember'];

/** Stands in for the server's bundled snapshot, with round numbers and few currencies. */
const BUNDLED_RATES: ApiSchemas['RateSnapshot'] = {
  base: 'USD',
  quotes: { EUR: '0.9', GBP: '0.8', ILS: '3.7', JOD: '0.709', JPY: '150' },
  quoteDirections: {},
  fetchedAt: '2026-09-29T00:00:00Z',
};

export function includeCurrency(currencies: string[], currency: string): string[] {
  return currencies.includes(currency) ? currencies : [currency, ...currencies];
}

export function buildOffice(newBusiness: ApiSchemas['NewBusiness']): Office {
  return {
    business: {
      ...newBusiness,
      id: randomUUID(),
      currencies: includeCurrency(newBusiness.currencies, newBusiness.mainCurrency),
      defaultCommissions: [],
      createdAt: getCurrentTime(),
    },
    staffMembers: [],
    accounts: new Map(),
    lastAccountVersion: 0,
    transactions: [],
    photos: new Map(),
    rates: BUNDLED_RATES,
    pairRates: [],
    approvalRequests: [],
  };
}

export function addStaffMember(office: Office, fields: Partial<StaffMember>): StaffMember {
  const staffMember: StaffMember = {
    id: randomUUID(),
    businessId: office.business.id,
    authSubject: null,
    email: null,
    displayName: '',
    role: 'staff',
    canVoid: false,
    status: 'invited',
    invitationMailStatus: null,
    ...fields,
  };
  office.staffMembers.push(staffMember);
  return staffMember;
}
