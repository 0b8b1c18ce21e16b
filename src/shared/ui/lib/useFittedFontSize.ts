import { useWindowDimensions } from 'react-native';

/** An upper bound on the mean width of a number's characters, in em. */
const CHARACTER_WIDTH_EM = 0.58;

/**
 * Returns `fontSize`, reduced if necessary so that a number of `characterCount` characters fits on
 * one line in the window's width less `reservedWidth`, at the user's text size.
 */
export function useFittedFontSize(
  fontSize: number,
  characterCount: number,
  reservedWidth: number
): number {
  const { width, fontScale } = useWindowDimensions();
  const widthEm = characterCount * CHARACTER_WIDTH_EM * fontScale;
  return Math.min(fontSize, Math.floor((width - reservedWidth) / widthEm));
}
