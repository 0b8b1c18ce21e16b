import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Footer } from '../Footer';
import { Header, type HeaderProps } from '../Header';

export interface ScreenProps extends HeaderProps {
  /** Stays at the bottom while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The safe area and the header. It does not scroll: its child is a `ScrollContent` or a `List`. */
export function Screen({ footer, children, ...headerProps }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: headerProps.isTab ? 0 : insets.bottom }}>
      <Header {...headerProps} />
      <View className="flex-1">{children}</View>
      {!!footer && <Footer>{footer}</Footer>}
    </View>
  );
}
