import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '~/entity/auth';
import { ConfirmSheet, Row, RowGroup } from '~/shared/ui';
import { UnsentItemsWarning } from '~/widget/signOut';
import { LinkRow } from '../LinkRow';

export function SignInSection(): ReactElement {
  const { t } = useTranslation(['auth', 'settings']);
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <RowGroup title={t('settings:sections.signIn')}>
        <LinkRow href="/settings/password" icon="key-outline" label={t('changePassword.title')} />
        <Row
          isDestructive
          icon="log-out-outline"
          label={t('signOut.action')}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        cancelLabel={t('signOut.cancel')}
        onClose={() => setIsConfirming(false)}
        onConfirm={signOut}>
        <UnsentItemsWarning />
      </ConfirmSheet>
    </>
  );
}
