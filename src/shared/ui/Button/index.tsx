import type { ReactElement } from 'react';
import { Icon, type IconName } from '../Icon';
import { joinClasses } from '../lib/joinClasses';
import { ScalePressable } from '../ScalePressable';
import { Spinner } from '../Spinner';
import { Text } from '../Text';

const VARIANTS = {
  primary: { backgroundClass: 'bg-accent', color: 'onAccent' },
  secondary: { backgroundClass: 'bg-accent-soft', color: 'accent' },
  neutral: { backgroundClass: 'bg-muted/10', color: 'foreground' },
  danger: { backgroundClass: 'bg-danger', color: 'background' },
  text: { backgroundClass: 'bg-transparent', color: 'accent' },
  dangerText: { backgroundClass: 'bg-transparent', color: 'danger' },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const { backgroundClass, color } = VARIANTS[variant];

  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={joinClasses(
        'flex-row items-center justify-center gap-2 rounded-control py-2',
        isCompact ? 'min-h-touch px-3' : 'min-h-control px-4',
        isDisabled && 'opacity-40',
        backgroundClass,
        className
      )}>
      {isLoading ? <Spinner color={color} /> : icon && <Icon name={icon} size={20} color={color} />}
      <Text
        size={isCompact ? 'caption' : 'body'}
        font="strong"
        color={color}
        align="center"
        className="shrink">
        {label}
      </Text>
    </ScalePressable>
  );
}
