import { type ReactElement, type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, TextInput, View } from 'react-native';

/** The height of a field's label, and of one line of its error. */
const INPUT_CLEARANCE = 28;

interface SheetScrollViewProps {
  isKeyboardOpen: boolean;
  children: ReactNode;
}

/** Keeps the focused input visible when the keyboard shrinks the viewport, which iOS does not. */
export function SheetScrollView({ isKeyboardOpen, children }: SheetScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const revealFocusedInput = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (!isKeyboardOpen || !contentRef.current) return;
    const viewportHeight = nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) => {
        const bottomAlignedOffset = y + height + INPUT_CLEARANCE - viewportHeight;
        const offset = Math.min(bottomAlignedOffset, y - INPUT_CLEARANCE);
        scrollViewRef.current?.scrollTo({ y: Math.max(offset, 0) });
      }
    );
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}>
      <View ref={contentRef} className="gap-3 px-4 pb-4">
        {children}
      </View>
    </ScrollView>
  );
}
