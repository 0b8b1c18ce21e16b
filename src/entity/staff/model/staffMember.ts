import type { ApiSchemas } from '~/shared/api';

export type StaffMember = ApiSchemas['StaffMember'];

/** One member's sign-in on one phone. */
export type StaffSession = ApiSchemas['Session'];
