export {
  divideHalfUp,
  getPowerOfTen,
  MAX_AMOUNT_MINOR,
  MAX_BALANCE_MINOR,
  parseScaledDecimal,
} from './decimal';
export {
  type DecimalInputError,
  normalizeDecimalInput,
  parseAmountInput,
  parseDecimalInput,
} from './decimalInput';
export {
  formatAmount,
  formatAmountInput,
  formatMoney,
  type MinorUnits,
  splitAmount,
} from './formatMoney';
