import type { ApiSchemas } from '~/shared/api';

export type StaffMember = ApiSchemas['StaffMember'];
