import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCurrencyName, useLanguage } from '~/shared/i18n';
import { Badge, IconButton, Row } from '~/shared/ui';

interface CurrencyRowProps {
  code: string;
  isMain: boolean;
  isRemovable: boolean;
  onRemove(): void;
}

export function CurrencyRow({
  code,
  isMain,
  isRemovable,
  onRemove,
}: CurrencyRowProps): ReactElement {
  const { t } = useTranslation(['business', 'common']);
  const language = useLanguage();

  return (
    <Row
      label={code}
      description={getCurrencyName(code, language)}
      trailing={
        isRemovable ? (
          <View className="-my-1 -me-3">
            <IconButton
              variant="muted"
              icon="remove-circle-outline"
              label={t('common:actions.removeItem', { name: code })}
              onPress={onRemove}
            />
          </View>
        ) : (
          <Badge
            tone={isMain ? 'accent' : 'neutral'}
            label={t(isMain ? 'currencies.mainBadge' : 'currencies.heldBadge')}
          />
        )
      }
    />
  );
}
