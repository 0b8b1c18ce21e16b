export { FONT_ASSETS } from './fonts';
export { default as FONT_SIZES } from './fontSizes.json';
export { type ColorName, LIGHT_COLORS, useThemeColors } from './useThemeColors';
