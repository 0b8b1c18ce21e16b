import type { ReactElement } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { joinClasses } from '../lib/joinClasses';

const SIZE_CLASSES = {
  display: 'text-display',
  title: 'text-title',
  heading: 'text-heading',
  large: 'text-large',
  body: 'text-body',
  caption: 'text-caption',
};

// Before Android 9 (API level 28), any weight under 700 is drawn as regular.
const HAS_SEMIBOLD = Platform.OS !== 'android' || Platform.Version >= 28;

const FONT_CLASSES = {
  regular: 'font-normal',
  strong: HAS_SEMIBOLD ? 'font-semibold' : 'font-bold',
  brand: 'font-brand font-normal',
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  accent: 'text-accent',
  onAccent: 'text-on-accent',
  credit: 'text-credit',
  danger: 'text-danger',
  note: 'text-note',
  background: 'text-background',
};

// React Native swaps left and right text alignment in a right-to-left layout.
const ALIGN_CLASSES = { start: 'text-left', center: 'text-center', end: 'text-right' };

type TextSize = keyof typeof SIZE_CLASSES;
export type TextColor = keyof typeof COLOR_CLASSES;

export interface TextProps extends NativeTextProps {
  size?: TextSize;
  /** `brand` is DM Serif Display, which has Latin glyphs only. */
  font?: keyof typeof FONT_CLASSES;
  color?: TextColor;
  align?: keyof typeof ALIGN_CLASSES;
  isStruckThrough?: boolean;
}

export function Text({
  size = 'body',
  font = 'regular',
  color = 'foreground',
  align = 'start',
  isStruckThrough = false,
  className,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      // Unlike View, Text does not convert `aria-live` itself.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      className={joinClasses(
        SIZE_CLASSES[size],
        FONT_CLASSES[font],
        COLOR_CLASSES[color],
        ALIGN_CLASSES[align],
        isStruckThrough && 'line-through',
        className
      )}
      {...textProps}
    />
  );
}
