import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { type ColorName, useThemeColors } from '~/shared/theme';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorName;
}

export function Spinner({ size = 'small', color = 'accent' }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      // ActivityIndicator ignores `aria-label`.
      accessibilityLabel={t('states.loading')}
      size={size}
      color={colors[color]}
    />
  );
}
