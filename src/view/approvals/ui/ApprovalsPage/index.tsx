import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApprovalHistory, usePendingApprovalRequests } from '~/entity/approval';
import { useIsOffline } from '~/entity/sync';
import { usePermissions } from '~/shared/session';
import {
  EmptyState,
  ErrorBanner,
  ErrorState,
  List,
  LoadingState,
  Screen,
  SectionHeading,
} from '~/shared/ui';
import { OfflineNotice } from '~/widget/offlineNotice';
import { type ApprovalRow, buildApprovalRows } from '../../lib/buildApprovalRows';
import { ApproveSheet } from '../ApproveSheet';
import { DecidedRequestCard } from '../DecidedRequestCard';
import { DeclineSheet } from '../DeclineSheet';
import { PendingRequestCard } from '../PendingRequestCard';

interface OpenDecision {
  requestId: string;
  action: 'approve' | 'decline';
}

export function ApprovalsPage(): ReactElement {
  const { t } = useTranslation('approvals');
  const { isOwner } = usePermissions();
  const isOffline = useIsOffline();
  const pending = usePendingApprovalRequests();
  const history = useApprovalHistory();
  const [decision, setDecision] = useState<OpenDecision | null>(null);

  const historyRequests = history.data?.pages.flatMap((page) => page.items);
  const rows = buildApprovalRows(pending.data ?? [], historyRequests ?? []);
  const error = pending.error ?? history.error;
  const refetchRequests = (): Promise<unknown> =>
    Promise.all([pending.refetch(), history.refetch()]);

  // The sheet closes once its request is decided, on this phone or on another.
  const openRequest = pending.data?.find(({ id }) => id === decision?.requestId);
  const DecisionSheet = decision?.action === 'approve' ? ApproveSheet : DeclineSheet;

  function renderRow(row: ApprovalRow): ReactElement {
    if (row.type === 'heading') return <SectionHeading>{t(`sections.${row.key}`)}</SectionHeading>;
    if (row.type === 'decided') return <DecidedRequestCard request={row.request} isLink />;
    return (
      <PendingRequestCard
        request={row.request}
        onApprove={() => setDecision({ requestId: row.request.id, action: 'approve' })}
        onDecline={() => setDecision({ requestId: row.request.id, action: 'decline' })}
      />
    );
  }

  function renderEmptyState(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={refetchRequests} />;
    if (pending.isPending || history.isPending) return <LoadingState />;
    return (
      <EmptyState
        icon="shield-checkmark-outline"
        title={t('empty.title')}
        message={t(isOwner ? 'empty.ownerMessage' : 'empty.staffMessage')}
      />
    );
  }

  const statusBanner = isOffline ? (
    <OfflineNotice message={t('offline')} />
  ) : (
    <ErrorBanner error={history.isFetchNextPageError ? null : error} onRetry={refetchRequests} />
  );

  return (
    <Screen title={t('title')}>
      <List
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) => <View className="px-4 pb-3">{renderRow(row)}</View>}
        paging={history}
        onRefresh={refetchRequests}
        ListHeaderComponent={rows.length > 0 ? <View className="px-4">{statusBanner}</View> : null}
        ListEmptyComponent={renderEmptyState()}
      />
      {openRequest && <DecisionSheet request={openRequest} onClose={() => setDecision(null)} />}
    </Screen>
  );
}
