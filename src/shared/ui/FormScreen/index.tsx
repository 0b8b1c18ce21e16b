import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Footer } from '../Footer';
import { Screen, type ScreenProps } from '../Screen';

/** Space between the caret and the footer: the rest of the field and one line of error. */
const CARET_CLEARANCE = 48;

/** A scrolling screen whose `footer` and focused field stay above the keyboard. */
export function FormScreen({ footer, children, ...headerProps }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen {...headerProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}>
        <View className="grow gap-5 px-4 pb-6 pt-2">{children}</View>
      </KeyboardAwareScrollView>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </Footer>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}
