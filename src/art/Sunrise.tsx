import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { css, styled, useTheme } from 'styled-components/native';
import { Flourish } from '../components/motion/Flourish';
import { BUTTER } from './pen/palette';
import { oval } from './pen/paths';
import { sparkles } from './pen/parts';
import { finished, patch, put } from './pen/strokes';
import { Picture } from './Picture';
import { cloud, sun } from './things';

interface Props {
  height: number;
  /** More sky above the scene, for the status bar. */
  headroom: number;
  /** Who stands on the near hill. The sun makes room for them. */
  children?: ReactNode;
}

const RISE = { duration: 1600, eased: true };
const SKY = ['#2E1A24', '#6E3133', '#D9703A', '#FFC46B'] as const;
const FAR_HILLS = '#8A4526';
const MIDDLE_HILLS = '#4F2917';

const SUN = put(sun(), [60, 60, 1.45]);
const HALO = finished([60, 47, 35].map((radius) => patch(oval(60, 60, radius), BUTTER.lit, 0.09)));
const LEFT_SKY = finished([sparkles([22, 22, 0.6], [52, 10, 0.4]), put(cloud(), [20, 46, 0.46])]);
const RIGHT_SKY = finished([sparkles([84, 12, 0.5], [112, 50, 0.4]), put(cloud(), [102, 27, 0.4])]);

/** The sun comes up behind hills. The nearest is the color of the page, and runs on into it. */
export function Sunrise({ height, headroom, children }: Props): ReactElement {
  const { colors } = useTheme();
  const aside = children ? height * 0.22 : 0;
  const rising = { translateX: [aside, aside], translateY: [height * 0.6, 0] };
  const shifted = (translateX: number) => ({ height, transform: [{ translateX }] });

  return (
    <Sky
      colors={SKY}
      locations={[0, 0.35, 0.68, 0.85]}
      style={{ height: height + headroom }}
      aria-hidden
    >
      <Rising routine={{ ...RISE, frames: { ...rising, opacity: [0, 1] } }} style={{ height }}>
        <Picture drawing={HALO} size={height * 1.5} />
      </Rising>
      <Rising routine={{ ...RISE, frames: rising }} style={{ height }}>
        <Picture drawing={SUN} size={height * 0.74} />
      </Rising>
      <Centered style={shifted(-height * 0.22)}>
        <Picture drawing={LEFT_SKY} size={height} />
      </Centered>
      <Centered style={shifted(height * 0.24)}>
        <Picture drawing={RIGHT_SKY} size={height} />
      </Centered>
      <Hills width="100%" height={height * 0.4} viewBox="0 0 400 100" preserveAspectRatio="none">
        <Path d="M0 22C50-4 110 10 170 24C250 40 330-8 400 12V100H0Z" fill={FAR_HILLS} />
        <Path d="M0 40C70 30 150 70 240 52C310 36 360 30 400 42V100H0Z" fill={MIDDLE_HILLS} />
        <Path d="M0 84C100 52 220 56 400 88V100H0Z" fill={colors.page} />
      </Hills>
      <Standing style={shifted(-aside * 1.25)}>{children}</Standing>
    </Sky>
  );
}

const Sky = styled(LinearGradient)`
  flex-grow: 2;
  overflow: hidden;
`;

const centered = css`
  position: absolute;
  right: 0;
  bottom: 0;
  left: 0;
  align-items: center;
  justify-content: center;
`;

const Centered = styled.View`
  ${centered}
`;

const Rising = styled(Flourish)`
  ${centered}
`;

const Standing = styled(Centered)`
  justify-content: flex-end;
`;

// One point lower, so that rounding leaves no line of sky under the hills.
const Hills = styled(Svg)`
  position: absolute;
  bottom: -1px;
`;
