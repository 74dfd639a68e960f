import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { BUTTER, CREAM, NAVY, ORANGE, PEACH, PLUM, SKY } from '../../../art/pen/palette';
import { Glider } from '../../../components/motion/Glider';
import { faded } from '../../../theme/theme';

interface Props {
  /** From 0, the end of the night, to 1, with the sun up. */
  light: number;
  sunSize: number;
}

const RISE_MS = 900;
const NIGHT_SKY = `linear-gradient(${faded(NAVY.shade, 0.32)}, ${faded(PLUM.shade, 0.5)} 26%, ${faded(ORANGE.lit, 0.8)} 48%)`;
const MORNING_SKY = `linear-gradient(${SKY.shade}, ${PEACH.lit} 28%, ${BUTTER.shade} 48%)`;

/** In percent of the stage's height, from left to right. */
const STAR_DEPTHS = [33, 27, 31, 4, 25, 6, 19, 10, 4, 15, 25];

const STARS = (
  <Svg width="100%" height="100%">
    {STAR_DEPTHS.map((depth, index) => (
      <Circle
        key={index}
        cx={`${7 + 9 * index}%`}
        cy={`${depth}%`}
        r={index % 4 === 1 ? 1.5 : 1}
        fill={CREAM.lit}
      />
    ))}
  </Svg>
);

/** The battle's sky. The sun climbs as the wild creature tires, and a win brings the morning. */
export const Daybreak = memo(function Daybreak({ light, sunSize }: Props): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundImage: NIGHT_SKY }]}>
      {STARS}
      <Glider
        to={{ opacity: light }}
        duration={RISE_MS}
        style={[StyleSheet.absoluteFill, { backgroundImage: MORNING_SKY }]}
      />
      <Glider
        to={{ translateY: -sunSize * (0.22 + 0.78 * light) }}
        duration={RISE_MS}
        style={{
          position: 'absolute',
          left: '27%',
          top: '47%',
          width: sunSize,
          height: sunSize,
          borderRadius: sunSize,
          backgroundImage: `linear-gradient(${CREAM.lit}, ${BUTTER.lit})`,
          boxShadow: `0px 0px 48px 14px ${faded(BUTTER.lit, 0.45)}`,
        }}
      />
    </View>
  );
});
