import { type ComponentProps, type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button, Sheet } from '~/shared/ui';
import { useDelayedFlag } from '../useDelayedFlag';

// The buttons appear where the number pad was, so a tap meant for a digit must not press one.
const INPUT_DELAY_MS = 600;

interface AlertSheetProps {
  title: string;
  actions: Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'onPress'>[];
  children: ReactNode;
}

/** A sheet that interrupts any screen. It is open while mounted, and has no exit but `actions`. */
export function AlertSheet({ title, actions, children }: AlertSheetProps): ReactElement {
  const isInputEnabled = useDelayedFlag(true, INPUT_DELAY_MS);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Sheet
      isOpen
      isDismissible={false}
      title={title}
      onClose={() => undefined}
      footer={actions.map((action) => (
        <Button key={action.label} {...action} isDisabled={!isInputEnabled} />
      ))}>
      {children}
    </Sheet>
  );
}
