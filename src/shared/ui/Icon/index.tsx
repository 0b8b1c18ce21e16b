import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useLayoutDirection } from '~/shared/i18n';
import { type ColorName, useThemeColors } from '~/shared/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

const DIRECTIONAL_NAMES = /(^|-)(back|forward|undo|redo|send|log-in|log-out|enter|exit|open)(-|$)/;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Without a label the icon is decorative, and screen readers skip it. */
  label?: string;
}

export function Icon({ name, size = 22, color = 'foreground', label }: IconProps): ReactElement {
  const colors = useThemeColors();
  const isMirrored = useLayoutDirection() === 'rtl' && DIRECTIONAL_NAMES.test(name);

  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && MIRRORED_STYLE}
      role="img"
      aria-label={label}
      aria-hidden={label === undefined}
    />
  );
}
