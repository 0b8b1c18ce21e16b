import type { ApiSchemas } from '~/shared/api';

/** One business with everything that belongs to it. Each array is in order of creation. */
export interface Office {
  business: ApiSchemas['Business'];
  staffMembers: ApiSchemas['StaffMember'][];
  accounts: Map<string, ApiSchemas['Account']>;
  lastAccountVersion: number;
  transactions: ApiSchemas['Transaction'][];
  photos: Map<string, { photo: ApiSchemas['Photo']; file: Blob }>;
  rates: ApiSchemas['RateSnapshot'];
  pairRates: ApiSchemas['PairRate'][];
  approvalRequests: ApiSchemas['ApprovalRequest'][];
}

export interface Membership {
  office: Office;
  staffMember: ApiSchemas['StaffMember'];
}

export interface User {
  id: string;
  email: string;
  password: string;
  displayName: string;
  /** Null for an owner who has not set up the business. */
  membership: Membership | null;
}

export interface Session {
  id: string;
  user: User;
  deviceName: string | null;
  createdAt: string;
  lastUsedAt: string;
  /** The highest refresh token generation that has been used. */
  usedGeneration: number;
}

export interface OneTimeCode {
  purpose: 'invitation' | 'password_reset';
  email: string;
  /** Set for the invitation of a staff member. */
  membership?: Membership;
}

export const database = {
  usersByEmail: new Map<string, User>(),
  sessions: new Map<string, Session>(),
  sessionIdsByAccessToken: new Map<string, string>(),
  refreshTokens: new Map<string, { sessionId: string; generation: number }>(),
  oneTimeCodes: new Map<string, OneTimeCode>(),
};

export function clearDatabase(): void {
  Object.values(database).forEach((table) => table.clear());
}

export function getCurrentTime(): string {
  return new Date().toISOString();
}
