import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isolateLtrText } from '~/shared/i18n';
import { Button, EmptyState, Screen, ScrollContent } from '~/shared/ui';
import { CloseButton } from '../CloseButton';

interface MailSentPageProps {
  email: string;
  onRetry(): void;
}

export function MailSentPage({ email, onRetry }: MailSentPageProps): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <Screen hasBackButton={false} actions={<CloseButton />}>
      <ScrollContent>
        <EmptyState
          icon="mail-outline"
          title={t('forgotPassword.sentTitle')}
          message={t('forgotPassword.sentMessage', { email: isolateLtrText(email) })}>
          <Button
            label={t('forgotPassword.enterCode')}
            onPress={() => router.navigate('/reset-password')}
          />
          <Button variant="text" label={t('forgotPassword.sendAgain')} onPress={onRetry} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
