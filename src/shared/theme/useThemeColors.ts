import { useColorScheme } from 'react-native';
import palette from './palette.json';

export type ThemeColors = typeof palette.light;
export type ColorName = keyof ThemeColors;

/** For output that has no dark mode, such as a PDF. */
export const LIGHT_COLORS: ThemeColors = palette.light;

/** For props that take a color value. Everything else uses the NativeWind classes. */
export function useThemeColors(): ThemeColors {
  return useColorScheme() === 'dark' ? palette.dark : palette.light;
}
