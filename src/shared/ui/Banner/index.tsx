import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { TONES } from '../lib/tones';
import { useAnnouncement } from '../lib/announcements';
import { ScalePressable } from '../ScalePressable';
import { Text } from '../Text';

const VARIANTS = {
  note: { tone: TONES.note, defaultIcon: 'document-text', isAlert: false },
  warning: { tone: TONES.danger, defaultIcon: 'warning', isAlert: true },
  error: { tone: TONES.danger, defaultIcon: 'alert-circle', isAlert: true },
  info: { tone: TONES.accent, defaultIcon: 'information-circle', isAlert: false },
} as const;

interface BannerProps {
  variant: keyof typeof VARIANTS;
  message: string;
  title?: string;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function Banner({ variant, message, title, icon, action }: BannerProps): ReactElement {
  const { tone, defaultIcon, isAlert } = VARIANTS[variant];
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View className={`flex-row gap-2.5 rounded-control px-3.5 py-3 ${tone.backgroundClass}`}>
      <Icon name={icon ?? defaultIcon} size={20} color={tone.color} />
      <View className="flex-1 gap-0.5">
        {!!title && (
          <Text font="strong" color={tone.color}>
            {title}
          </Text>
        )}
        <Text role={isAlert ? 'alert' : undefined} color={tone.color}>
          {message}
        </Text>
        {action && (
          <ScalePressable
            onPress={() => action.onPress()}
            className="-mb-3 min-h-touch min-w-touch justify-center self-start">
            <Text font="strong" color={tone.color} className="underline">
              {action.label}
            </Text>
          </ScalePressable>
        )}
      </View>
    </View>
  );
}
