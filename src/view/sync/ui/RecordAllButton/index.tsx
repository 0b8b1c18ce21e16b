import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox } from '~/entity/outbox';
import { Button, ConfirmSheet } from '~/shared/ui';
import { useRecordColleagueItems } from '../../model/useRecordColleagueItems';

export function RecordAllButton(): ReactElement {
  const { t } = useTranslation('sync');
  const { store } = useOutbox();
  const recordMutation = useRecordColleagueItems();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function closeSheet(): void {
    setIsSheetOpen(false);
    recordMutation.reset();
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
        isLoading={recordMutation.isPending}
        error={recordMutation.error}
        onConfirm={() =>
          recordMutation.mutate(store.getState().colleagueItems, { onSuccess: closeSheet })
        }
        onClose={closeSheet}
      />
    </>
  );
}
