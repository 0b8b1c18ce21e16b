const ARABIC_INDIC_AND_PERSIAN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

export function convertToWesternDigits(text: string): string {
  // Both digit blocks start at a multiple of 16.
  return text.replace(ARABIC_INDIC_AND_PERSIAN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}
