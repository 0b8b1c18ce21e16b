import { useEffect, useEffectEvent, useRef } from 'react';
import { formatAmountInput, parseAmountInput } from '~/shared/money';

/**
 * Returns a function that pads a valid `text` to `exponent` decimals. Padding is redone when
 * `exponent` changes, so that zeros the user never typed cannot become excess decimals.
 */
export function useAmountPadding(
  text: string,
  exponent: number | undefined,
  onChangeText: (text: string) => void
): () => void {
  const lastPaddingRef = useRef<{ typedText: string; paddedText: string }>(null);

  const padAmount = (): void => {
    if (exponent === undefined) return;
    const lastPadding = lastPaddingRef.current;
    const typedText = text === lastPadding?.paddedText ? lastPadding.typedText : text;
    const result = parseAmountInput(typedText, exponent);
    const paddedText =
      'error' in result ? typedText : formatAmountInput(result.amountMinor, exponent);
    lastPaddingRef.current = { typedText, paddedText };
    if (paddedText !== text) onChangeText(paddedText);
  };

  const redoPadding = useEffectEvent(() => {
    if (text === lastPaddingRef.current?.paddedText) padAmount();
  });
  useEffect(() => redoPadding(), [exponent]);

  return padAmount;
}
