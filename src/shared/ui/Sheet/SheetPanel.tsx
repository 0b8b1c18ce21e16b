import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../IconButton';
import { useKeyboardHeight } from '../lib/useKeyboardHeight';
import { Title } from '../Title';
import { SheetScrollView } from './SheetScrollView';

/** The handle, and the strip of backdrop that stays visible above the tallest sheet. */
const TOP_CLEARANCE = 48;
const ANIMATION_TIMING = { duration: 200 };

export interface SheetPanelProps {
  title: string;
  onClose(): void;
  /** While false, the user cannot close the sheet. */
  isDismissible?: boolean;
  /** Fills the screen and leaves scrolling and gutters to `children`, such as a `List`. */
  isFullHeight?: boolean;
  /** Stays at the bottom while `children` scroll. */
  footer?: ReactNode;
  children?: ReactNode;
}

// The library's own handle and background have English accessibility labels.
function SheetHandle(): ReactElement {
  return (
    <View className="items-center pb-3 pt-2">
      <View className="h-1 w-10 rounded-full bg-outline/50" />
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return (
    <View
      className="pointer-events-none rounded-t-sheet border-t border-line bg-background"
      style={style}
    />
  );
}

export function SheetPanel({
  title,
  onClose,
  isDismissible = true,
  isFullHeight = false,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const maxHeight = windowHeight - insets.top - TOP_CLEARANCE;

  // The library animates the index from -1 (closed) to 0 (open).
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  const dismissSheet = (): void => {
    if (isDismissible) onClose();
  };
  const handleBackdropPress = (): void => {
    // The second tap of a double tap on the opening button lands here while the sheet slides in.
    if (animatedIndex.get() > -0.05) dismissSheet();
  };
  const handleBackPress = useEffectEvent(() => {
    dismissSheet();
    return true;
  });

  // Subscribes once, because Android calls the newest listener first and that must be the top sheet.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable className="flex-1 bg-black/60" onPress={handleBackdropPress} />
      </Animated.View>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_TIMING}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enableContentPanningGesture={false}
        overDragResistanceFactor={0}
        enablePanDownToClose={isDismissible}
        onClose={onClose}>
        <BottomSheetView>
          <View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={dismissSheet}
            style={{
              maxHeight,
              height: isFullHeight ? maxHeight : undefined,
              paddingBottom: Math.max(keyboardHeight, insets.bottom),
            }}>
            <View className="mb-1 min-h-touch flex-row items-center gap-2 pe-1 ps-4">
              <Title size="heading" numberOfLines={3} className="flex-1">
                {title}
              </Title>
              {isDismissible && (
                <IconButton
                  variant="muted"
                  icon="close"
                  label={t('actions.close')}
                  onPress={onClose}
                />
              )}
            </View>
            {isFullHeight ? (
              <View className="flex-1">{children}</View>
            ) : (
              <SheetScrollView isKeyboardOpen={keyboardHeight > 0}>{children}</SheetScrollView>
            )}
            {!!footer && <View className="gap-2 px-4 pb-4 pt-2">{footer}</View>}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </>
  );
}
