import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePairQuote } from '~/entity/rate';
import type { ApiSchemas } from '~/shared/api';
import { useDateFormatter } from '~/shared/date';
import { useProfile } from '~/shared/session';
import { FormDecimalField, IconButton, Text } from '~/shared/ui';

interface PairFieldsProps {
  /** The path of `pair` in the Formik values. */
  name: string;
  pair: ApiSchemas['NewPairRate'];
  onRemove(): void;
}

export function PairFields({ name, pair, onRemove }: PairFieldsProps): ReactElement {
  const { t } = useTranslation(['rates', 'common']);
  const { formatDateTime } = useDateFormatter(useProfile().business.timeZone);
  const { base, quote } = pair;
  const savedQuote = usePairQuote(base, quote);
  const pairName = `${base}/${quote}`;

  return (
    <View className="gap-2 rounded-card border border-line p-4 pt-2">
      <View className="-me-3 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2.5">
          <Text role="heading" size="large" font="strong">
            {pairName}
          </Text>
          <Text size="caption" color="muted">
            {t('pairs.unit', { base, quote })}
          </Text>
        </View>
        <IconButton
          variant="muted"
          icon="trash-outline"
          label={t('common:actions.removeItem', { name: pairName })}
          onPress={onRemove}
        />
      </View>
      <View className="flex-row gap-3">
        {(['buy', 'sell'] as const).map((side) => (
          <View key={side} className="flex-1">
            <FormDecimalField
              name={`${name}.${side}Rate`}
              label={t(`pairs.${side}`, { currency: base })}
              aria-label={t(`pairs.${side}Label`, { pair: pairName })}
              autoFocus={side === 'buy' && pair.buyRate === ''}
              selectTextOnFocus
            />
          </View>
        ))}
      </View>
      {savedQuote && (
        <Text size="caption" color="muted">
          {t('pairs.updated', { date: formatDateTime(savedQuote.updatedAt) })}
        </Text>
      )}
    </View>
  );
}
