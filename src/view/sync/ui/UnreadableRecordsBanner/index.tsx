import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutboxState, useUnseenUnreadableRecords } from '~/entity/outbox';
import { useDevice } from '~/shared/device';
import { useErrorMessage } from '~/shared/i18n';
import { Banner, showToast } from '~/shared/ui';

export function UnreadableRecordsBanner(): ReactElement | null {
  const { t } = useTranslation('sync');
  const { documents } = useDevice();
  const getErrorMessage = useErrorMessage();
  const records = useOutboxState((state) => state.unreadableRecords);
  const { unseenCount, markRecordsSeen } = useUnseenUnreadableRecords();

  useEffect(() => {
    if (unseenCount > 0) markRecordsSeen();
  }, [unseenCount, markRecordsSeen]);

  function shareRecords(): void {
    documents
      .shareText(records.map((record) => record.text).join('\n\n'))
      .catch((error: unknown) => showToast(getErrorMessage(error), 'error'));
  }

  if (records.length === 0) return null;
  return (
    <Banner
      variant="error"
      title={t('counts.unreadable', { count: records.length })}
      message={t('unreadable.message')}
      action={{ label: t('unreadable.share'), onPress: shareRecords }}
    />
  );
}
