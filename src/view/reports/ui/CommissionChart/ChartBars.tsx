import type { ReactElement } from 'react';
import { type GestureResponderEvent, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useLayoutDirection } from '~/shared/i18n';
import { useThemeColors } from '~/shared/theme';
import { type ChartLayout, findNearestBar } from '../../lib/commissionChart';

/** The page's gutters and the card's padding. */
const RESERVED_WIDTH = 64;
const PLOT_HEIGHT = 112;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_RATIO = 0.7;

interface ChartBarsProps {
  label: string;
  layout: ChartLayout;
  selectedDate: string;
  onSelect(date: string): void;
}

/** Days run in the reading direction. A touch selects the nearest bar. */
export function ChartBars({ label, layout, selectedDate, onSelect }: ChartBarsProps): ReactElement {
  const colors = useThemeColors();
  const width = useWindowDimensions().width - RESERVED_WIDTH;
  const isRtl = useLayoutDirection() === 'rtl';
  const applyDirection = (position: number): number => (isRtl ? 1 - position : position);
  const dayWidth = width / layout.dayCount;
  const barWidth = Math.min(Math.max(dayWidth * BAR_WIDTH_RATIO, 1), MAX_BAR_WIDTH);
  const baselineY = MIN_BAR_HEIGHT + layout.baseline * PLOT_HEIGHT;

  const selectTouchedBar = ({ nativeEvent }: GestureResponderEvent): void =>
    onSelect(findNearestBar(layout, applyDirection(nativeEvent.locationX / width)).date);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedBar}
      onResponderMove={selectTouchedBar}>
      <View className="pointer-events-none">
        <Svg width={width} height={PLOT_HEIGHT + 2 * MIN_BAR_HEIGHT}>
          <Rect y={baselineY} width={width} height={1} fill={colors.line} />
          {layout.bars.map(({ date, commissionMinor, center, height }) => {
            const barHeight = Math.max(height * PLOT_HEIGHT, MIN_BAR_HEIGHT);
            const isNegative = commissionMinor < 0n;
            return (
              <Rect
                key={date}
                x={applyDirection(center) * width - barWidth / 2}
                y={isNegative ? baselineY : baselineY - barHeight}
                width={barWidth}
                height={barHeight}
                rx={barWidth / 6}
                fill={isNegative ? colors.danger : colors.accent}
                opacity={date === selectedDate ? 1 : 0.45}
              />
            );
          })}
        </Svg>
      </View>
    </View>
  );
}
