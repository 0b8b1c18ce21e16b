import type { ReactElement } from 'react';
import { Icon, type IconName } from '../Icon';
import { joinClasses } from '../lib/joinClasses';
import { ScalePressable } from '../ScalePressable';

const VARIANTS = {
  plain: { backgroundClass: 'bg-transparent', color: 'foreground' },
  muted: { backgroundClass: 'bg-transparent', color: 'muted' },
  neutral: { backgroundClass: 'bg-surface', color: 'foreground' },
  primary: { backgroundClass: 'bg-accent', color: 'onAccent' },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { backgroundClass, color } = VARIANTS[variant];

  return (
    <ScalePressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={joinClasses(
        'size-touch items-center justify-center rounded-full',
        isDisabled && 'opacity-40',
        backgroundClass
      )}>
      <Icon name={icon} size={24} color={color} />
    </ScalePressable>
  );
}
