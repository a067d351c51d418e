import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Circle, Polygon, Polyline, Svg } from 'react-native-svg';

import type { PetWeight } from '@/core/queries/pet-weights';
import { colors } from '@/ui';

import { computeChartPoints } from './weight-trend';

const CHART_HEIGHT = 72;
const LINE_RANGE_HEIGHT = 52;
const LINE_WIDTH = 2.5;
const MARKER_RADIUS = 5;

/** Decorative: the surrounding card states the latest weight and the change. */
export function WeightChart({ weights }: { weights: PetWeight[] }): ReactElement {
  const [width, setWidth] = useState(0);
  const right = width - MARKER_RADIUS;
  const points = computeChartPoints(weights).map(({ x, y }) => ({
    x: LINE_WIDTH + x * (right - LINE_WIDTH),
    y: MARKER_RADIUS + (1 - y) * LINE_RANGE_HEIGHT,
  }));
  const linePoints = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const areaPoints = `${LINE_WIDTH},${CHART_HEIGHT} ${linePoints} ${right},${CHART_HEIGHT}`;

  return (
    <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width={width} height={CHART_HEIGHT}>
        <Polygon points={areaPoints} fill={colors.primarySoft} />
        <Polyline
          points={linePoints}
          fill="none"
          stroke={colors.primary}
          strokeWidth={LINE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={right} cy={points.at(-1)?.y} r={MARKER_RADIUS} fill={colors.primary} />
      </Svg>
    </View>
  );
}
