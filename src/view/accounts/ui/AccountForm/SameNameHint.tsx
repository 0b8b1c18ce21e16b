import { router } from 'expo-router';
import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountIdByName } from '~/entity/balance';
import { Banner } from '~/shared/ui';

interface SameNameHintProps {
  name: string;
  /** The account that the form edits or creates. */
  accountId: string;
}

/** Two customers may share a name, so this does not block Save. */
export function SameNameHint({ name, accountId }: SameNameHintProps): ReactElement | null {
  const { t } = useTranslation('accounts');
  const existingId = useAccountIdByName(useDeferredValue(name), accountId);
  if (!existingId) return null;

  return (
    <Banner
      variant="info"
      message={t('form.sameName')}
      action={{
        label: t('form.openExisting'),
        onPress: () => router.navigate(`/accounts/${existingId}`),
      }}
    />
  );
}
