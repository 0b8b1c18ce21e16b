import type { ReactElement } from 'react';
import type { IconName } from '../Icon';
import { IconCircle } from '../IconCircle';
import { ScalePressable } from '../ScalePressable';
import { Text } from '../Text';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** A round icon above its label. Several share a `flex-row` view. */
export function ActionTile({ icon, label, onPress }: ActionTileProps): ReactElement {
  return (
    <ScalePressable
      aria-label={label}

      onPress={() => onPress()}
      className="min-w-[22%] grow items-center gap-1.5 py-1">
      <IconCircle name={icon} size={52} />
      <Text size="caption" font="strong" align="center" maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </ScalePressable>
  );
}
