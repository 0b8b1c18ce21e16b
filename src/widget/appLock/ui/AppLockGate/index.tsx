import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLockState } from '~/entity/lock';
import { Logo } from '~/shared/ui';
import { LockScreen } from '../LockScreen';

/** Hides `children` while the app is locked. They stay mounted, so a half-filled form survives. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const { status } = useLockState();
  const isHidden = status !== 'unlocked';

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
