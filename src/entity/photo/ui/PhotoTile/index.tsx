import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '~/shared/theme';
import { Icon, type IconName, ScalePressable } from '~/shared/ui';

interface PhotoTileProps {
  label: string;
  badge?: { icon: IconName; color: ColorName };
  onPress(): void;
  /** The image, which fills the tile. */
  children: ReactNode;
}

export function PhotoTile({ label, badge, onPress, children }: PhotoTileProps): ReactElement {
  return (
    <ScalePressable
      aria-label={label}
      onPress={() => onPress()}
      className="size-[88px] overflow-hidden rounded-control border border-line bg-surface">
      {children}
      {badge && (
        <View className="absolute end-1 top-1 size-7 items-center justify-center rounded-full bg-background">
          <Icon name={badge.icon} size={18} color={badge.color} />
        </View>
      )}
    </ScalePressable>
  );
}
