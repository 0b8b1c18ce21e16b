import type { ReactElement } from 'react';
import { normalizeDecimalInput } from '~/shared/money';
import { FONT_SIZES } from '~/shared/theme';
import { useFittedFontSize } from '../lib/useFittedFontSize';
import { type FormikBoundProps, useFormikInput } from '../lib/useFormikInput';
import { Text } from '../Text';
import { TextField, type TextFieldProps } from '../TextField';
import { useAmountPadding } from './useAmountPadding';

/** The page's gutters, the field's padding and its unit. */
const RESERVED_WIDTH = 120;
const MIN_FONT_SIZE = 12;

interface DecimalFieldProps extends Omit<TextFieldProps, 'isPassword' | 'multiline'> {
  /** Set for an amount. On blur, a valid amount is padded to this many decimals. */
  exponent?: number;
  /** A currency code or "%". */
  unit?: string;
  isLarge?: boolean;
  /** The width beside the text, if `leading` or `trailing` is wider than a unit. */
  reservedWidth?: number;
}

export function DecimalField({
  value,
  onChangeText,
  onBlur,
  exponent,
  unit,
  isLarge = false,
  reservedWidth = RESERVED_WIDTH,
  trailing,
  style,
  ...fieldProps
}: DecimalFieldProps): ReactElement {
  const fontSize = useFittedFontSize(
    isLarge ? FONT_SIZES.display : FONT_SIZES.body,
    value.length,
    reservedWidth
  );
  const padAmount = useAmountPadding(value, exponent, onChangeText);

  return (
    <TextField
      inputMode="decimal"
      autoCorrect={false}
      value={value}
      onChangeText={(text) => onChangeText(normalizeDecimalInput(text))}
      onBlur={() => {
        onBlur?.();
        padAmount();
      }}
      className={isLarge ? 'h-16 font-brand' : undefined}
      style={[{ fontSize: Math.max(fontSize, MIN_FONT_SIZE), writingDirection: 'ltr' }, style]}
      trailing={
        <>
          {!!unit && (
            <Text font="strong" color="muted" className="me-3.5">
              {unit}
            </Text>
          )}
          {trailing}
        </>
      }
      {...fieldProps}
    />
  );
}

export function FormDecimalField({
  name,
  ...fieldProps
}: FormikBoundProps<DecimalFieldProps>): ReactElement {
  return <DecimalField {...fieldProps} {...useFormikInput(name)} />;
}
