import { addDisplacement, getDisplacement, type Coordinates } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { SPACING, useTheme } from '../../theme';
import { MAP_HEIGHT, MAP_SPAN_M, type RegionMapProps } from './regionMapProps';

const POINTS_PER_METRE = MAP_HEIGHT / MAP_SPAN_M;
const GRID_SPACING_M = 500;
const GRID_SPACING = GRID_SPACING_M * POINTS_PER_METRE;
/** A pin whose tip is at the origin. */
const PIN_PATH = 'M0 0C-4-6-8-10-8-15a8 8 0 0 1 16 0C8-10 4-6 0 0Z';

function buildGridPath(width: number): string {
  const lineCount = Math.ceil(width / 2 / GRID_SPACING);
  return Array.from({ length: lineCount * 2 + 1 }, (_, index) => {
    const offset = (index - lineCount) * GRID_SPACING;
    return `M${offset} ${-MAP_HEIGHT}V${MAP_HEIGHT}M${-width} ${offset}H${width}`;
  }).join('');
}

/** Draws the region to scale, north up, on a grid around the position that it first had. */
export function RadiusDiagram({ region, label, onMove }: RegionMapProps): ReactNode {
  const { colors } = useTheme();
  const [origin] = useState<Coordinates>(region);
  const [width, setWidth] = useState(0);
  const { eastM, northM } = getDisplacement(origin, region);

  function movePin({ nativeEvent }: GestureResponderEvent): void {
    onMove(
      addDisplacement(origin, {
        eastM: (nativeEvent.locationX - width / 2) / POINTS_PER_METRE,
        northM: (MAP_HEIGHT / 2 - nativeEvent.locationY) / POINTS_PER_METRE,
      }),
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={movePin}
      style={[styles.diagram, { backgroundColor: colors.background }]}
    >
      <View style={styles.drawing}>
        <Svg width={width} height={MAP_HEIGHT}>
          <G transform={`translate(${width / 2} ${MAP_HEIGHT / 2})`}>
            <Path d={buildGridPath(width)} stroke={colors.border} />
            <Circle r={3} fill={colors.textSecondary} />
            <G transform={`translate(${eastM * POINTS_PER_METRE} ${-northM * POINTS_PER_METRE})`}>
              <Circle
                r={region.radiusM * POINTS_PER_METRE}
                fill={colors.accentBackground}
                stroke={colors.accent}
                strokeWidth={1.5}
              />
              <Path d={PIN_PATH} fill={colors.accent} />
              <Circle cy={-15} r={3} fill={colors.onAccent} />
            </G>
          </G>
        </Svg>
        <View style={styles.scale}>
          <Text variant="small" color="textSecondary">
            {t('locationReminders.metres', { count: GRID_SPACING_M })}
          </Text>
          <View style={[styles.scaleBar, { backgroundColor: colors.textSecondary }]} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { height: MAP_HEIGHT, cursor: 'pointer' },
  // A touch must target the diagram itself, because its coordinates are relative to the target.
  drawing: { flex: 1, pointerEvents: 'none' },
  scale: { position: 'absolute', left: SPACING.md, bottom: SPACING.md, gap: 2 },
  scaleBar: { width: GRID_SPACING, height: 2 },
});
