import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetExponent } from '~/shared/session';
import { Amount, Text } from '~/shared/ui';
import { parseFormValues } from '../../lib/parseFormValues';
import type { FormValues } from '../../model/formValues';

/** Larger figures would leave no room for a field above the keyboard. The sheet has no limit. */
const MAX_FONT_SCALE = 1.15;

interface FigureProps {
  label: string;
  /** Absent while the form's numbers are incomplete or invalid. */
  amountMinor: number | null | undefined;
  currency: string;
  /** A change of balance is larger and has a sign. */
  isEffect?: boolean;
}

function Figure({ label, amountMinor, currency, isEffect = false }: FigureProps): ReactElement {
  const size = isEffect ? 'body' : 'caption';

  return (
    <View
      accessible
      role="row"
      className="max-w-full flex-row flex-wrap items-center justify-end gap-x-1.5">
      <Text
        size="caption"
        color={isEffect ? 'foreground' : 'muted'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="grow">
        {label}
      </Text>
      {typeof amountMinor === 'number' ? (
        <Amount
          size={size}
          font={isEffect ? 'strong' : 'regular'}
          hasPlusSign={isEffect}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          amountMinor={amountMinor}
          currency={currency}
        />
      ) : (
        <Text size={size} color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          —
        </Text>
      )}
    </View>
  );
}

/** The breakdown in few lines, so that it fits between the fields and the number pad. */
export function LiveBreakdown(): ReactElement {
  const { t } = useTranslation('transactionForm');
  const { values } = useFormikContext<FormValues>();
  const { type, currency, toCurrency } = values;
  const result = parseFormValues(values, useGetExponent());
  const figures = 'fields' in result ? { ...result.fields, ...result.breakdown } : null;

  return (
    <View role="table" aria-label={t('breakdown.label')} className="gap-0.5">
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Figure
          label={t('breakdown.gross')}
          amountMinor={figures?.amountMinor}
          currency={currency}
        />
        <Figure
          label={t('commission.label')}
          amountMinor={figures?.commissionMinor}
          currency={currency}
        />
      </View>
      <Figure
        isEffect
        label={t(type === 'transfer' ? 'breakdown.senderNet' : 'breakdown.net')}
        amountMinor={figures?.netMinor}
        currency={currency}
      />
      {type === 'exchange' && (
        <Figure
          isEffect
          label={
            figures?.rate
              ? t('breakdown.convertedAt', { rate: figures.rate })
              : t('breakdown.converted')
          }
          amountMinor={figures?.toAmountMinor}
          currency={toCurrency}
        />
      )}
    </View>
  );
}
