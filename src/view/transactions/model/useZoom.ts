import { useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { panTransform, type Point, scaleTransform } from '../lib/zoomTransform';

const TOGGLE_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface Zoom {
  /** `gesture` and `onLayout` go on the viewport, and `contentStyle` on a child that fills it. */
  gesture: ComposedGesture;
  onLayout(event: LayoutChangeEvent): void;
  contentStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  isZoomed: boolean;
  toggleZoom(): void;
}

/** Pinch, double tap and drag. While not zoomed, a horizontal drag calls `onSwipe` instead. */
export function useZoom(onSwipe: (direction: 'left' | 'right') => void): Zoom {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  const toggleZoomAt = (focus: Point): void => {
    'worklet';
    const current = transform.get();
    const target = scaleTransform(current, current.scale > 1 ? 0 : TOGGLE_SCALE, focus, viewport);
    transform.set(withTiming({ ...target }));
    scheduleOnRN(setIsZoomed, target.scale > 1);
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX, y: focalY };
      transform.set(scaleTransform(transform.get(), scaleChange, focus, viewport));
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, transform.get().scale > 1));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      transform.set(panTransform(transform.get(), { x: changeX, y: changeY }, viewport));
    })
    .onEnd(({ translationX }, isCompleted) => {
      const isSwipe = transform.get().scale === 1 && Math.abs(translationX) >= MIN_SWIPE_DISTANCE;
      if (isCompleted && isSwipe) scheduleOnRN(onSwipe, translationX < 0 ? 'left' : 'right');
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => toggleZoomAt({ x, y }));

  const contentStyle = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    onLayout: ({ nativeEvent }) => setViewport(nativeEvent.layout),
    contentStyle,
    isZoomed,
    toggleZoom: () => toggleZoomAt({ x: viewport.width / 2, y: viewport.height / 2 }),
  };
}
