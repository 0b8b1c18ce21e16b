import type { ReactElement } from 'react';
import { Icon } from '../Icon';
import { RowContent, type RowContentProps } from '../RowContent';
import { RowPressable } from '../RowPressable';

/** A settings row: a link or an action with `onPress`, a read-only value without. */
export function Row({ onPress, ...content }: RowContentProps & { onPress?(): void }): ReactElement {
  if (!onPress) return <RowContent {...content} />;

  return (
    <RowPressable
      aria-label={content.label}
      aria-valuetext={content.value}
      accessibilityHint={content.description}
      disabled={content.isDisabled}
      onPress={() => onPress()}>
      <RowContent
        {...content}
        trailing={
          <>
            {content.trailing}
            {!content.isDestructive && <Icon name="chevron-forward" size={18} color="outline" />}
          </>
        }
      />
    </RowPressable>
  );
}
