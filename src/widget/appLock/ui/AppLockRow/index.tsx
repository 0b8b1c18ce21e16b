import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppLock, useLockState } from '~/entity/lock';
import { useErrorMessage } from '~/shared/i18n';
import { showToast, SwitchRow } from '~/shared/ui';

export function AppLockRow(): ReactElement {
  const { t } = useTranslation('lock');
  const getErrorMessage = useErrorMessage();
  const { setLockEnabled } = useAppLock();
  const { isEnabled, enrolledLevel } = useLockState();

  return (
    <SwitchRow
      icon="lock-closed-outline"
      label={t('setting.label')}
      description={t(`setting.${enrolledLevel}`)}
      isDisabled={enrolledLevel === 'none'}
      value={isEnabled}
      onChange={(value) =>
        setLockEnabled(value).catch((error: unknown) => showToast(getErrorMessage(error), 'error'))
      }
    />
  );
}
