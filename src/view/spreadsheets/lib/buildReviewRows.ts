import type { ImportAccount, ImportPreview, ImportProblem } from '~/entity/spreadsheet';

export type ReviewRow =
  | { kind: 'problem'; problem: ImportProblem }
  | { kind: 'account'; account: ImportAccount }
  | { kind: 'totals' | 'sampleHeading' | 'skippedHeading' };

function buildAccountRows(heading: ReviewRow, accounts: ImportAccount[]): ReviewRow[] {
  if (accounts.length === 0) return [];
  return [heading, ...accounts.map((account) => ({ kind: 'account' as const, account }))];
}

export function buildReviewRows(preview: ImportPreview): ReviewRow[] {
  return [
    ...preview.errors.map((problem) => ({ kind: 'problem' as const, problem })),
    ...(preview.accountCount > 0 ? [{ kind: 'totals' as const }] : []),
    ...buildAccountRows({ kind: 'sampleHeading' }, preview.sampleAccounts),
    ...buildAccountRows({ kind: 'skippedHeading' }, preview.skippedAccounts),
  ];
}
