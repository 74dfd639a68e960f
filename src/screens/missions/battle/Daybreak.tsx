import { memo, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { BARK, BUTTER, CARAMEL, PEACH } from '../../../art/pen/palette';
import { useGlide } from '../../../hooks/useGlide';
import { faded } from '../../../theme/theme';

interface Size {
  width: number;
  height: number;
}

interface Props extends Size {
  /** From 0, the end of the night, to 1, with the sun up. */
  light: number;
}

const RISE_MS = 900;

/** Across, down (both in percent of the stage) and radius. */
const STARS = [
  [7, 33, 1],
  [18, 27, 1.4],
  [31, 31, 0.9],
  [44, 25, 1.1],
  [58, 6, 1.5],
  [63, 19, 0.9],
  [72, 10, 1],
  [83, 4, 1],
  [89, 14, 1.6],
  [96, 25, 1],
] as const;

const Stars = memo(function Stars({ width, height }: Size): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={height}>
      {STARS.map(([x, y, radius]) => (
        <Circle key={x} cx={`${x}%`} cy={`${y}%`} r={radius} fill={colors.text} />
      ))}
    </Svg>
  );
});

const Hills = memo(function Hills({ width, height }: Size): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg
      width={width}
      height={height}
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Path d="M0 43C10 39 20 42 32 46S56 45 68 41 90 38 100 42V100H0Z" fill={BARK.shade} />
      <Path d="M0 58C16 60 32 55 50 51S84 46 100 50V100H0Z" fill={colors.heroFrom} />
      <Ellipse cx={76} cy={56} rx={20} ry={4} fill={BARK.shade} />
      <Path d="M0 69C18 64 40 67 58 72S88 75 100 72V100H0Z" fill={colors.heroTo} />
      <Ellipse cx={24} cy={92.5} rx={21} ry={4.4} fill={colors.heroFrom} />
    </Svg>
  );
});

/** The battle's scenery. The sun climbs as the wild creature tires, and a win brings the morning. */
export const Daybreak = memo(function Daybreak({ width, height, light }: Props): ReactElement {
  const { colors } = useTheme();
  const rise = useGlide(light, RISE_MS);
  const between = (night: number, day: number): Animated.AnimatedInterpolation<number> =>
    rise.interpolate({ inputRange: [0, 1], outputRange: [night, day] });
  const sun = Math.min(width, height) * 0.24;

  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        {
          backgroundImage: `linear-gradient(${colors.raised}, ${colors.heroTo} 22%, ${BARK.lit} 48%)`,
        },
      ]}
    >
      <Stars width={width} height={height} />
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          {
            opacity: rise,
            backgroundImage: `linear-gradient(${CARAMEL.shade}, ${PEACH.shade} 26%, ${BUTTER.shade} 48%)`,
          },
        ]}
      />
      <Animated.View
        style={{
          position: 'absolute',
          left: width * 0.4 - sun / 2,
          top: height * 0.47,
          width: sun,
          height: sun,
          borderRadius: sun,
          backgroundColor: BUTTER.lit,
          boxShadow: `0px 0px ${sun * 0.7}px ${sun * 0.2}px ${faded(BUTTER.lit, 0.45)}`,
          transform: [{ translateY: between(-sun * 0.22, -sun * 0.95) }],
        }}
      />
      <Hills width={width} height={height} />
    </View>
  );
});
