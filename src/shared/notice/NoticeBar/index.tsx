import type { ReactElement } from 'react';
import { Icon, type IconName, joinClasses, ScalePressable, Text } from '~/shared/ui';

const VARIANTS = {
  quiet: { frameClass: 'border border-line', color: 'muted' },
  action: { frameClass: 'bg-accent-soft', color: 'accent' },
  error: { frameClass: 'bg-danger-soft', color: 'danger' },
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
  const { frameClass, color } = VARIANTS[variant];

  return (
    <ScalePressable
      aria-label={message}
      onPress={() => onPress()}
      className={joinClasses(
        'min-h-touch flex-row items-center gap-2.5 rounded-control px-3.5 py-2',
        frameClass,
        className
      )}>
      <Icon name={icon} size={20} color={color} />
      <Text size="caption" font="strong" color={color} className="flex-1">
        {message}
      </Text>
      <Icon name="chevron-forward" size={16} color={color} />
    </ScalePressable>
  );
}
