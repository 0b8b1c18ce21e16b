import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { joinClasses } from '../lib/joinClasses';

/** A full-width row that is tinted while pressed. It holds no animation, so it suits long lists. */
export function RowPressable({ className, ...pressableProps }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={joinClasses('active:bg-muted/10', className)}
      {...pressableProps}
    />
  );
}
