import type { ComponentProps, ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const PRESSED_SCALE = 0.96;
const PRESS_TIMING = { duration: 100 };

// The wrapper makes NativeWind resolve `className` below Reanimated, which then receives its
// animated style unmerged.
function StyledPressable(props: ComponentProps<typeof Pressable>): ReactElement {
  return <Pressable {...props} />;
}

const AnimatedPressable = Animated.createAnimatedComponent(StyledPressable);

export function ScalePressable(
  props: Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'>
): ReactElement {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      {...props}
      style={animatedStyle}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, PRESS_TIMING))}
      onPressOut={() => scale.set(withTiming(1, PRESS_TIMING))}
    />
  );
}
