import type { ReactElement } from 'react';
import { Icon, type IconName, joinClasses, ScalePressable, Text } from '~/shared/ui';

const VARIANTS = {
  quiet: { backgroundClass: 'bg-surface', color: 'muted', font: 'regular' },
  action: { backgroundClass: 'bg-accent-soft', color: 'accent', font: 'strong' },
  error: { backgroundClass: 'bg-danger-soft', color: 'danger', font: 'strong' },
} as const;

export interface NoticeBarProps {
  variant: keyof typeof VARIANTS;
  icon: IconName;
  message: string;
  onPress(): void;
  className?: string;
}

/** A one-line status that opens the screen with its details. */
export function NoticeBar({
  variant,
  icon,
  message,
  onPress,
  className,
}: NoticeBarProps): ReactElement {
  const { backgroundClass, color, font } = VARIANTS[variant];

  return (
    <ScalePressable
      aria-label={message}
      onPress={() => onPress()}
      className={joinClasses(
        'min-h-touch flex-row items-center gap-2.5 rounded-control px-3.5 py-2',
        backgroundClass,
        className
      )}>
      <Icon name={icon} size={20} color={color} />
      <Text size="caption" font={font} color={color} className="flex-1">
        {message}
      </Text>
      <Icon name="chevron-forward" size={16} color={color} />
    </ScalePressable>
  );
}
