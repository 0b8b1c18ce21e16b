import type { ReactElement } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';

interface ChipRowProps extends Pick<ViewProps, 'role' | 'aria-label' | 'children'> {
  /** Keeps the chips on one line that scrolls across the page's gutters, instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipRow({
  isScrollable = false,
  children,
  ...viewProps
}: ChipRowProps): ReactElement {
  if (!isScrollable) {
    return (
      <View className="flex-row flex-wrap gap-x-2" {...viewProps}>
        {children}
      </View>
    );
  }

  return (
    <View className="-mx-4" {...viewProps}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-2 px-4">
        {children}
      </ScrollView>
    </View>
  );
}
