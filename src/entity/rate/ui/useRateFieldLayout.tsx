import type { ComponentProps } from 'react';
import { isolateLtrText, useLayoutDirection } from '~/shared/i18n';
import { type DecimalField, IconButton, Text } from '~/shared/ui';

/** The page's gutters, both currency labels and the swap button. */
const RESERVED_WIDTH = 220;
const MAX_LABEL_FONT_SCALE = 1.15;

interface RateFieldOptions {
  unitCurrency: string;
  priceCurrency: string;
  swapLabel: string;
  onSwap(): void;
}

type LayoutProps = Pick<
  ComponentProps<typeof DecimalField>,
  'leading' | 'trailing' | 'style' | 'reservedWidth'
>;

/** Makes a decimal field read "1 USD = [3.68] ILS" from left to right in every language. */
export function useRateFieldLayout(options: RateFieldOptions): LayoutProps {
  const { unitCurrency, priceCurrency, swapLabel, onSwap } = options;
  const isRtl = useLayoutDirection() === 'rtl';
  const unitLabel = (
    <Text font="strong" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} className="mx-3.5">
      {isolateLtrText(`1 ${unitCurrency} =`)}
    </Text>
  );
  const priceLabel = (
    <Text
      font="strong"
      color="muted"
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      className={isRtl ? 'ms-3.5' : undefined}>
      {priceCurrency}
    </Text>
  );

  return {
    reservedWidth: RESERVED_WIDTH,
    style: { textAlign: 'left', paddingLeft: 0, paddingRight: 0 },
    leading: isRtl ? priceLabel : unitLabel,
    trailing: (
      <>
        {isRtl ? unitLabel : priceLabel}
        <IconButton icon="swap-horizontal" label={swapLabel} onPress={onSwap} />
      </>
    ),
  };
}
