import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { useStore } from 'zustand';
import { BalanceContext } from '~/entity/balance';
import { OutboxContext } from '~/entity/outbox';
import { PhotoQueueContext } from '~/entity/photo';
import { SyncContext } from '~/entity/sync';
import { ApiContext, ProfileContext, useSessionState } from '~/shared/session';
import { useServices } from './ServicesProvider';

/** Renders `children` only while a member is signed in. */
export function MemberServicesProvider({ children }: PropsWithChildren): ReactNode {
  const session = useSessionState();
  const member = useStore(useServices().memberStore);
  if (session.status !== 'signed_in' || !member) return null;

  return (
    <ApiContext value={session.api}>
      <ProfileContext value={session.profile}>
        <QueryClientProvider client={member.queryClient}>
          <OutboxContext value={member.outbox}>
            <BalanceContext value={member.balanceStore}>
              <SyncContext value={member.syncWorker}>
                <PhotoQueueContext value={member.photoQueue}>{children}</PhotoQueueContext>
              </SyncContext>
            </BalanceContext>
          </OutboxContext>
        </QueryClientProvider>
      </ProfileContext>
    </ApiContext>
  );
}
