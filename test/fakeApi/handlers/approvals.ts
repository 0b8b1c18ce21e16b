import { randomUUID } from 'node:crypto';
import type { ApiSchemas } from '~/shared/api';
import { requireMember, requireOwner } from '../access';
import { getCurrentTime, type Membership, type Office } from '../database';
import { refuseRequest } from '../errors';
import { publishEvents } from '../events';
import { http } from '../http';
import { paginateItems } from '../paginate';
import { buildResult, buildTransaction, findByClientId, postTransaction } from '../transactions';

type ApprovalRequest = ApiSchemas['ApprovalRequest'];

function requireApproval(office: Office, approvalId: string): ApprovalRequest {
  return office.approvalRequests.find(({ id }) => id === approvalId) ?? refuseRequest('not_found');
}

function storeDecision(
  { office, staffMember }: Membership,
  approval: ApprovalRequest,
  decision: Partial<ApprovalRequest>
): void {
  if (approval.status !== 'pending') return;
  Object.assign(approval, decision);
  approval.decidedAt = getCurrentTime();
  approval.decidedByName = staffMember.displayName;
  publishEvents(office, 'approval_requests');
}

function postApprovedTransaction(
  { office, staffMember }: Membership,
  { request, createdBy, createdByName }: ApprovalRequest
): ApiSchemas['Transaction'] {
  const transaction = {
    ...buildTransaction(office, request, { id: createdBy, displayName: createdByName }),
    approvedBy: staffMember.id,
    approvedByName: staffMember.displayName,
  };
  postTransaction(office, transaction, true);
  return transaction;
}

export const approvalHandlers = [
  http.get('/approval-requests', ({ request, query, response }) => {
    const { office, staffMember } = requireMember(request);
    const approvals = office.approvalRequests
      .filter(({ createdBy }) => staffMember.role === 'owner' || createdBy === staffMember.id)
      .filter(({ status }) => status === (query.get('status') ?? status))
      .filter(({ clientId }) => clientId === (query.get('clientId') ?? clientId));
    return response(200).json(paginateItems(approvals.reverse(), query));
  }),

  http.post('/approval-requests', async ({ request, response }) => {
    const { office, staffMember } = requireMember(request);
    const body = await request.json();
    const existing = office.approvalRequests.find(({ clientId }) => clientId === body.clientId);
    if (existing) return response(200).json(existing);

    const preview = buildTransaction(office, body, staffMember);
    const approval: ApprovalRequest = {
      id: randomUUID(),
      status: 'pending',
      clientId: body.clientId,
      request: body,
      accountName: preview.accountName,
      toAccountName: preview.toAccountName,
      commissionMinor: preview.commissionMinor,
      netMinor: preview.netMinor,
      toAmountMinor: preview.toAmountMinor,
      createdBy: staffMember.id,
      createdByName: staffMember.displayName,
      createdAt: preview.createdAt,
      decidedAt: null,
      decidedByName: null,
      declineReason: null,
      transactionId: null,
    };
    office.approvalRequests.push(approval);
    publishEvents(office, 'approval_requests');
    return response(201).json(approval);
  }),

  http.post('/approval-requests/{id}/approve', ({ request, params, response }) => {
    const owner = requireOwner(request);
    const approval = requireApproval(owner.office, params.id);
    if (approval.status === 'declined') refuseRequest('already_decided');

    const transaction =
      findByClientId(owner.office, approval.clientId) ?? postApprovedTransaction(owner, approval);
    storeDecision(owner, approval, { status: 'approved', transactionId: transaction.id });
    return response(200).json(buildResult(owner.office, transaction));
  }),

  http.post('/approval-requests/{id}/decline', async ({ request, params, response }) => {
    const owner = requireOwner(request);
    const { reason } = await request.json();
    const approval = requireApproval(owner.office, params.id);
    if (approval.status === 'approved') refuseRequest('already_decided');

    storeDecision(owner, approval, { status: 'declined', declineReason: reason });
    return response(200).json(approval);
  }),
];
