import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertSheet } from '~/shared/notice';
import { Banner, RowGroup } from '~/shared/ui';
import { type ItemAction, useFailedItemActions } from '../../model/useFailedItemActions';
import { useUnseenFailures } from '../../model/useUnseenFailures';
import { OutboxItemRow } from '../OutboxItemRow';

const MAX_LISTED_COUNT = 3;

/** Interrupts any screen with the failed items that the member has not seen. */
export function RefusalAlert(): ReactElement | null {
  const { t } = useTranslation('sync');
  const { failedItems, markFailuresSeen } = useUnseenFailures();
  const getItemActions = useFailedItemActions();
  const [firstItem] = failedItems;
  if (!firstItem) return null;

  const count = failedItems.length;
  const remainingCount = count - MAX_LISTED_COUNT;
  const actions: ItemAction[] =
    count === 1
      ? getItemActions(firstItem)
      : [{ label: t('alert.review'), variant: 'primary', onPress: () => router.navigate('/sync') }];
  const dismissingActions = actions.map((action) => ({
    ...action,
    onPress: () => {
      markFailuresSeen();
      action.onPress();
    },
  }));

  return (
    <AlertSheet
      title={t('alert.title', { count })}
      actions={[
        ...dismissingActions,
        { label: t('alert.later'), variant: 'text', onPress: markFailuresSeen },
      ]}>
      <Banner variant="warning" message={t('alert.consequence')} />
      <RowGroup
        footnote={
          remainingCount > 0
            ? t('alert.remaining', { remainingCount: String(remainingCount) })
            : undefined
        }>
        {failedItems.slice(0, MAX_LISTED_COUNT).map((item) => (
          <OutboxItemRow key={item.id} item={item} />
        ))}
      </RowGroup>
    </AlertSheet>
  );
}
