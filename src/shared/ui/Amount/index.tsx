import type { ReactElement } from 'react';
import { Text as NativeText, type TextStyle } from 'react-native';
import { type MinorUnits, splitAmount } from '~/shared/money';
import { useGetExponent } from '~/shared/session';
import { FONT_SIZES } from '~/shared/theme';
import { joinClasses } from '../lib/joinClasses';
import { useFittedFontSize } from '../lib/useFittedFontSize';
import { Text, type TextColor, type TextProps } from '../Text';

/** The page's gutters and a card's padding. */
const RESERVED_WIDTH = 64;
const SMALL_DECIMALS_RATIO = 0.65;
const BRAND_FONT_WIDTH_RATIO = 0.86;
const SIGN_COLORS = { '-': 'danger', '+': 'credit', '': 'foreground' } as const;
// eslint-disable-next-line no-restricted-syntax -- Unlike the class, the style works on a phone.
const NUMBER_STYLE: TextStyle = { writingDirection: 'ltr', fontVariant: ['tabular-nums'] };

interface AmountProps extends Pick<
  TextProps,
  'size' | 'font' | 'align' | 'isStruckThrough' | 'maxFontSizeMultiplier' | 'className'
> {
  amountMinor: MinorUnits;
  currency: string;
  /** Overrides the color that follows the sign. */
  color?: TextColor;
  /** For a change of balance: a positive amount gets a plus sign and the credit color. */
  hasPlusSign?: boolean;
}

export function Amount({
  amountMinor,
  currency,
  size = 'body',
  color,
  hasPlusSign = false,
  className,
  ...textProps
}: AmountProps): ReactElement {
  const getExponent = useGetExponent();
  const parts = splitAmount(amountMinor, getExponent(currency));
  const sign = hasPlusSign && BigInt(amountMinor) > 0n ? '+' : parts.sign;
  const suffix = `${parts.fractionPart} ${currency}`;

  // Smaller decimals keep 25.000 IQD from being read as 25,000.
  const isLarge = size === 'display' || size === 'title';
  const integerLength = sign.length + parts.integerPart.length;
  const characterCount = isLarge
    ? (integerLength + suffix.length * SMALL_DECIMALS_RATIO) * BRAND_FONT_WIDTH_RATIO
    : integerLength + suffix.length;
  const fontSize = useFittedFontSize(FONT_SIZES[size], characterCount, RESERVED_WIDTH);

  return (
    <Text
      font="strong"
      color={color ?? (textProps.isStruckThrough ? 'muted' : SIGN_COLORS[sign])}
      className={joinClasses('max-w-full', className)}
      style={[NUMBER_STYLE, { fontSize }]}
      {...textProps}>
      {/* The sign keeps the system font, because the brand font's is a hairline. */}
      {sign}
      {isLarge ? (
        <NativeText className="font-brand font-normal">
          {parts.integerPart}
          <NativeText style={{ fontSize: fontSize * SMALL_DECIMALS_RATIO }}>{suffix}</NativeText>
        </NativeText>
      ) : (
        parts.integerPart + suffix
      )}
    </Text>
  );
}
