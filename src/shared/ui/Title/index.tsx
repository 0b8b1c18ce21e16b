import type { ReactElement } from 'react';
import { useLanguage } from '~/shared/i18n';
import { Text, type TextProps } from '../Text';

interface TitleProps extends Omit<TextProps, 'font'> {
  /** User text can be in any script, so it keeps the system font. */
  isUserText?: boolean;
}

export function Title({
  isUserText = false,
  size = 'title',
  ...textProps
}: TitleProps): ReactElement {
  const font = useLanguage() === 'en' && !isUserText ? 'brand' : 'strong';
  return <Text role="heading" size={size} font={font} maxFontSizeMultiplier={1.5} {...textProps} />;
}
