import type { ApiSchemas } from '~/shared/api';
import { requireMember, requireOwner } from '../access';
import { refuseRequest } from '../errors';
import { closeInactiveSockets, publishEvents } from '../events';
import { http } from '../http';
import { addStaffMember } from '../offices';
import { issueCode, normalizeEmail, revokeCode } from '../oneTimeCodes';
import { paginateItems } from '../paginate';

type StaffMember = ApiSchemas['StaffMember'];

function disableStaffMember(staffMember: StaffMember): void {
  staffMember.status = 'disabled';
  staffMember.invitationMailStatus = null;
  revokeCode(staffMember.email ?? '');
  closeInactiveSockets();
}

export const staffHandlers = [
  http.get('/staff', ({ request, query, response }) => {
    const { office, staffMember: reader } = requireMember(request);
    const staffMembers = office.staffMembers.map((member) =>
      reader.role === 'owner' || member === reader
        ? member
        : { ...member, authSubject: null, email: null, invitationMailStatus: null }
    );
    return response(200).json(paginateItems(staffMembers, query));
  }),

  http.post('/staff', async ({ request, response }) => {
    const { office } = requireOwner(request);
    const email = normalizeEmail((await request.json()).email);
    const existing = office.staffMembers.find((member) => member.email === email);
    if (existing?.authSubject) refuseRequest('email_in_use', 'email');

    const staffMember = existing ?? addStaffMember(office, { email });
    staffMember.status = 'invited';
    staffMember.invitationMailStatus = 'sent';
    issueCode({ purpose: 'invitation', email, membership: { office, staffMember } });
    publishEvents(office, 'staff');
    return response(existing ? 200 : 201).json(staffMember);
  }),

  http.patch('/staff/{id}', async ({ request, params, response }) => {
    const { office } = requireOwner(request);
    const { status, canVoid } = await request.json();
    const member = office.staffMembers.find(({ id }) => id === params.id);
    if (!member) refuseRequest('not_found');
    if (member.role === 'owner') refuseRequest('forbidden');

    member.canVoid = canVoid ?? member.canVoid;
    if (status === 'disabled') disableStaffMember(member);
    else if (status) member.status = member.authSubject ? 'active' : 'invited';
    publishEvents(office, 'staff');
    return response(200).json(member);
  }),
];
