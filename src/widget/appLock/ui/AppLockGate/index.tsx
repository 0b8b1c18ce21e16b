import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { useLockState } from '~/entity/lock';
import { Logo, setAnnouncementsMuted } from '~/shared/ui';
import { LockScreen } from '../LockScreen';

/** Hides `children` while the app is locked. They stay mounted, so a half-filled form survives. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const { status } = useLockState();
  const isHidden = status !== 'unlocked';

  // A layout effect runs before the effects in which the screens announce their messages.
  useLayoutEffect(() => {
    setAnnouncementsMuted(isHidden);
    return () => setAnnouncementsMuted(false);
  }, [isHidden]);

  return (
    <View className="flex-1">
      <View
        collapsable={false}
        aria-hidden={isHidden}
        pointerEvents={isHidden ? 'none' : 'auto'}
        className="flex-1">
        {children}
      </View>
      {isHidden && (
        <View className="absolute inset-0 items-center justify-center bg-background">
          {status === 'locked' ? <LockScreen /> : <Logo size={88} />}
        </View>
      )}
    </View>
  );
}
