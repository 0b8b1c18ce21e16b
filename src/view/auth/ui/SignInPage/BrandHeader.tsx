import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Logo, Text, Title } from '~/shared/ui';
import { LanguageChip } from './LanguageChip';

export function BrandHeader(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);

  return (
    <View className="grow">
      <LanguageChip />
      <View className="grow items-center justify-center gap-1">
        <Logo size={80} />
        <Title size="display" align="center" className="mt-2">
          {t('common:appName')}
        </Title>
        <Text color="muted" align="center">
          {t('signIn.tagline')}
        </Text>
      </View>
    </View>
  );
}
