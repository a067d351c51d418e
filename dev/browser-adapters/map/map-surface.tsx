import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

const LAND_COLOR = '#EDF0E9';
const PARK_COLOR = '#D6E9D2';
const RIVER_COLOR = '#CFE2EC';
const STREET_COLOR = '#FFFFFF';

const RIVER_PATH = 'M-20 590C60 550 110 640 190 610S300 410 410 436';
const MAIN_STREET_PATH = 'M-10 258 400 214M-10 20 400-24M106-10 184 854M305-10 380 854M-10 730 400 688';
const SIDE_STREET_PATH =
  'M-10 140 400 98M-10 412 400 374M-10 566 400 526M-10 820 400 780M28-10 102 854M204-10 280 854';

/** A view with a fixed, fictional street plan behind its children. */
export function MapSurface({ children, style, ...viewProps }: ViewProps): ReactElement {
  return (
    <View role="group" style={[styles.surface, style]} {...viewProps}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 844"
        preserveAspectRatio="xMidYMid slice"
        style={styles.backdrop}
      >
        <G fill={PARK_COLOR}>
          <Rect x={226} y={168} width={112} height={110} rx={16} />
          <Rect x={18} y={372} width={80} height={84} rx={14} />
        </G>
        <G fill="none">
          <Path d={RIVER_PATH} stroke={RIVER_COLOR} strokeWidth={28} />
          <Path d={MAIN_STREET_PATH} stroke={STREET_COLOR} strokeWidth={8} />
          <Path d={SIDE_STREET_PATH} stroke={STREET_COLOR} strokeWidth={4} />
        </G>
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden', backgroundColor: LAND_COLOR },
  backdrop: { position: 'absolute' },
});
