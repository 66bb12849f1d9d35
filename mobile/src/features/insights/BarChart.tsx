import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';
import { Touchable } from '../../components/Touchable';
import { FONT_FAMILIES, useTheme } from '../../theme';

export type Bar = {
  value: number;
  /** The part of `value` that is drawn as overtime. */
  overtimeValue?: number;
  /** Drawn above the bar. */
  valueLabel?: string;
  /** Drawn below the bar. */
  axisLabel?: string;
  /** The text equivalent of the bar. */
  description: string;
};

const LABEL_HEIGHT = 20;
const PLOT_HEIGHT = 104;
const BASELINE_Y = LABEL_HEIGHT + PLOT_HEIGHT;
const CHART_HEIGHT = BASELINE_Y + LABEL_HEIGHT;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_RADIUS = 7;
const BAR_WIDTH_FRACTION = 0.75;
/** In a narrower column, a centred label at either end would be clipped. */
const MIN_CENTERED_LABEL_WIDTH = 30;

type BarChartProps = {
  label: string;
  bars: readonly Bar[];
  selectedIndex: number;
  onSelect: (index: number) => void;
};

export function BarChart({ label, bars, selectedIndex, onSelect }: BarChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const scale = PLOT_HEIGHT / (Math.max(...bars.map(({ value }) => value)) || 1);
  const columnWidth = width / bars.length;
  const barWidth = columnWidth * BAR_WIDTH_FRACTION;

  function getTextAnchor(index: number): 'start' | 'middle' | 'end' {
    if (columnWidth >= MIN_CENTERED_LABEL_WIDTH) return 'middle';
    if (index === 0) return 'start';
    return index === bars.length - 1 ? 'end' : 'middle';
  }

  function renderBar(
    { value, overtimeValue = 0, valueLabel, axisLabel }: Bar,
    index: number,
  ): ReactNode {
    const isSelected = index === selectedIndex;
    const centerX = (index + 0.5) * columnWidth;
    const height = Math.max(MIN_BAR_HEIGHT, value * scale);
    const overtimeHeight =
      overtimeValue > 0 ? Math.min(height - 1, Math.max(MIN_BAR_HEIGHT, overtimeValue * scale)) : 0;
    const topY = BASELINE_Y - height;
    const rectangle = {
      x: centerX - barWidth / 2,
      width: barWidth,
      rx: Math.min(MAX_BAR_RADIUS, barWidth / 3),
      opacity: isSelected || value === 0 ? 1 : 0.4,
    };
    const text = {
      x: centerX,
      textAnchor: getTextAnchor(index),
      fontSize: 12,
      fontFamily: FONT_FAMILIES.medium,
      fill: isSelected ? colors.text : colors.textSecondary,
    };
    return (
      <G key={index}>
        {overtimeHeight > 0 && (
          <Rect
            {...rectangle}
            rx={Math.min(rectangle.rx, overtimeHeight / 2)}
            y={topY}
            height={overtimeHeight - 1}
            fill={colors.danger}
          />
        )}
        <Rect
          {...rectangle}
          rx={Math.min(rectangle.rx, (height - overtimeHeight) / 2)}
          y={topY + overtimeHeight}
          height={height - overtimeHeight}
          fill={value > 0 || isSelected ? colors.accent : colors.surfaceRaised}
        />
        {valueLabel ? (
          <SvgText {...text} y={topY - 7}>
            {valueLabel}
          </SvgText>
        ) : null}
        {axisLabel ? (
          <SvgText {...text} y={CHART_HEIGHT - 3}>
            {axisLabel}
          </SvgText>
        ) : null}
      </G>
    );
  }

  return (
    <View
      role="group"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={width} height={CHART_HEIGHT}>
          {bars.map(renderBar)}
        </Svg>
      </View>
      {bars.map(({ description }, index) => (
        <Touchable
          key={index}
          feedback="highlight"
          aria-label={description}
          selected={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={styles.column}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, flexDirection: 'row' },
  column: { flex: 1, borderRadius: MAX_BAR_RADIUS },
});
