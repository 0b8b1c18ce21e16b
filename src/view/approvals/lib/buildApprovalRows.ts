import type { ApprovalRequest } from '~/entity/approval';

type Section = 'pending' | 'decided';

export type ApprovalRow =
  { type: 'heading'; key: Section } | { type: Section; key: string; request: ApprovalRequest };

function buildSection(section: Section, requests: ApprovalRequest[]): ApprovalRow[] {
  const rows = requests.map((request) => ({ type: section, key: request.id, request }));
  return rows.length === 0 ? [] : [{ type: 'heading', key: section }, ...rows];
}

/** The two lists are fetched separately, so a request in both counts as decided. */
export function buildApprovalRows(
  pendingRequests: ApprovalRequest[],
  history: ApprovalRequest[]
): ApprovalRow[] {
  const decidedRequests = history.filter(({ status }) => status !== 'pending');
  const decidedIds = new Set(decidedRequests.map(({ id }) => id));
  const undecidedRequests = pendingRequests.filter(({ id }) => !decidedIds.has(id));
  return [
    ...buildSection('pending', undecidedRequests),
    ...buildSection('decided', decidedRequests),
  ];
}
