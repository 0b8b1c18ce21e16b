import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Button, Sheet, useAnnouncement } from '~/shared/ui';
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
  useAnnouncement(title);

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
