import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

const APP_ICON: number = require('../../../../assets/icon.png');

export function Logo({ size = 72 }: { size?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Image
      accessible
      aria-label={t('appName')}
      source={APP_ICON}
      resizeMethod="resize"
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
