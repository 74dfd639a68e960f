import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { BARK, BLUE, CARAMEL, GREEN, INK, PINE, RED, SKY, TEAL } from '../../../art/pen/palette';
import type { Element } from '../../../domain/creatures/types';

interface Props {
  element: Element;
}

/** Where each creature stands, in percent of the stage. */
export const FOOTHOLDS = { wild: { cx: 75, cy: 57 }, lead: { cx: 25, cy: 92 } } as const;

/** Far to near, in percent of the stage. */
const RIDGES = [
  'M0 43C10 39 20 42 32 46S56 45 68 41 90 38 100 42V100H0Z',
  'M0 57C16 59 32 55 50 51S84 46 100 50V100H0Z',
  'M0 70C18 65 40 68 58 73S88 76 100 73V100H0Z',
];

/** A plant is about 20 high, and stands on the origin. */
const LANDS = {
  fire: {
    ground: RED.shade,
    haze: BARK.lit,
    clearing: CARAMEL.shade,
    plant:
      'M-2 0V-6Q-7-6-7-11V-13A1.5 1.5 0 0 1-4-13V-11Q-4-9-2-9V-18A2 2 0 0 1 2-18V-11Q4-11 4-13V-15A1.5 1.5 0 0 1 7-15V-13Q7-8 2-8V0Z',
  },
  water: {
    ground: BLUE.shade,
    haze: TEAL.shade,
    clearing: SKY.shade,
    plant:
      'M-1 0V-12Q-3-16-.5-21Q2-16 .2-12L.6-3Q3-11 8-14Q4-8 2.5 0ZM-1.5 0Q-3-8-8-11Q-5-6-3.5 0Z',
  },
  leaf: {
    ground: PINE.shade,
    haze: GREEN.shade,
    clearing: GREEN.lit,
    plant: 'M-1 0V-3H-7L-3-9H-5.5L-2-14H-3.5L0-21L3.5-14H2L5.5-9H3L7-3H1V0Z',
  },
} as const satisfies Record<Element, object>;

/** Across and down in percent of the stage, and size. */
const PLANTS = [
  [5, 43, 0.8],
  [11, 42.5, 1.1],
  [17, 43, 0.7],
  [91, 41, 0.9],
  [96, 42.5, 0.7],
  [7, 59, 1.3],
  [41, 54.5, 1.1],
  [47, 53.5, 0.8],
  [57, 74.5, 1.5],
  [93, 76, 2],
  [85, 76.5, 1.3],
] as const;

/** The wild creature's home: red dunes, a reedy lake or pine hills. */
export const Habitat = memo(function Habitat({ element }: Props): ReactElement {
  const { ground, haze, clearing, plant } = LANDS[element];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Path d={RIDGES[0]} fill={ground} />
        <Path d={RIDGES[0]} fill={haze} fillOpacity={0.5} />
        {RIDGES.map((ridge) => (
          <Path key={ridge} d={ridge} fill={INK} fillOpacity={0.28} />
        ))}
        <Ellipse {...FOOTHOLDS.wild} rx={20} ry={4} fill={clearing} fillOpacity={0.45} />
        <Ellipse {...FOOTHOLDS.lead} rx={21} ry={4.4} fill={clearing} fillOpacity={0.35} />
        {PLANTS.map(([x, y, size]) => (
          <Path
            key={x}
            d={plant}
            fill={INK}
            fillOpacity={0.25 + y / 160}
            transform={`translate(${x} ${y}) scale(${size / 3} ${size / 3.6})`}
          />
        ))}
      </Svg>
    </View>
  );
});
