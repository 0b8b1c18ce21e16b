import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppLock, useLockState } from '~/entity/lock';
import { Button, Logo, Text, Title } from '~/shared/ui';
import { useInputBlock } from '../../model/useInputBlock';

export function LockScreen(): ReactElement {
  const { t } = useTranslation('lock');
  const insets = useSafeAreaInsets();
  const { unlockApp } = useAppLock();
  const { promptStatus, enrolledLevel } = useLockState();
  const method = enrolledLevel === 'biometric' ? 'biometric' : 'passcode';
  const hasFailed = promptStatus === 'failed';
  useInputBlock(promptStatus === 'open');

  return (
    <View
      className="w-full flex-1 px-4"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <View className="flex-1 items-center justify-center gap-2 px-4">
        <Logo size={88} />
        <Title align="center" className="mt-4">
          {t('title')}
        </Title>
        <Text aria-live="polite" color="muted" align="center">
          {t(hasFailed ? 'failure' : `instructions.${method}`)}
        </Text>
      </View>
      <Button
        icon={method === 'biometric' ? 'finger-print' : 'keypad'}
        label={t(hasFailed ? 'retry' : 'unlock')}
        className="mb-4"
        onPress={unlockApp}
      />
    </View>
  );
}
