import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox } from '~/entity/outbox';
import { Button, ConfirmSheet } from '~/shared/ui';
import { useRecordColleagueItems } from '../../model/useRecordColleagueItems';

export function RecordAllButton(): ReactElement {
  const { t } = useTranslation('sync');
  const { store } = useOutbox();
  const recording = useRecordColleagueItems();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function closeSheet(): void {
    setIsSheetOpen(false);
    recording.reset();
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('colleague.recordAll')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t('colleague.recordAllTitle')}
        message={t('colleague.recordAllMessage')}
        confirmLabel={t('colleague.recordAll')}
        isLoading={recording.isPending}
        error={recording.error}
        onConfirm={() =>
          recording.mutate(store.getState().colleagueItems, { onSuccess: closeSheet })
        }
        onClose={closeSheet}
      />
    </>
  );
}
