import type { ReactElement } from 'react';
import { useDisplayedAccount } from '~/entity/balance';
import { MissingAccountPage } from '../MissingAccountPage';
import { AccountEditor } from './AccountEditor';

export function EditAccountPage({ accountId }: { accountId: string }): ReactElement {
  const account = useDisplayedAccount(accountId);
  return account ? <AccountEditor key={accountId} account={account} /> : <MissingAccountPage />;
}
