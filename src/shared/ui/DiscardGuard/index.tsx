import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ConfirmSheet';

export interface DiscardGuardHandle {
  /** Call after a successful save, before navigating away. */
  allowExit(): void;
}

interface DiscardGuardProps {
  isDirty: boolean;
  ref?: Ref<DiscardGuardHandle>;
}

/** Asks before the back button, the back gesture or a link removes a screen with unsaved input. */
export function DiscardGuard({ isDirty, ref }: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExitAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  useImperativeHandle(ref, () => ({
    allowExit: () => {
      isExitAllowedRef.current = true;
    },
  }));

  // The navigator does not intercept the same action object twice.
  usePreventRemove(isDirty, ({ data }) => {
    if (isExitAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('actions.discard')}
      cancelLabel={t('discard.keepEditing')}
      onClose={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
