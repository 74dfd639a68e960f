import { memo, type ReactElement } from 'react';
import { Animated } from 'react-native';
import { styled } from 'styled-components/native';
import { Text } from '../../../components/common/Text';

export const ROW_HEIGHT = 52;
/** The wheel's height above its middle row, and below it. */
export const WHEEL_MARGIN = 64;
export const WHEEL_HEIGHT = ROW_HEIGHT + 2 * WHEEL_MARGIN;

interface Props {
  row: number;
  offset: Animated.Value;
  text: string;
  kind: 'digits' | 'words';
  onTap: (row: number) => void;
}

/** How a row looks on its way round the drum, by its distance in rows from the middle. */
const DRUM = {
  distance: [-2.6, -2, -1, 0, 1, 2, 2.6],
  opacity: [0, 0.2, 0.55, 1, 0.55, 0.2, 0],
  scaleX: [0.58, 0.62, 0.72, 1, 0.72, 0.62, 0.58],
  scaleY: [0.1, 0.4, 0.68, 1, 0.68, 0.4, 0.1],
  translateY: [-48, -26, -3, 0, 3, 26, 48],
};

export const WheelRow = memo(function WheelRow({
  row,
  offset,
  text,
  kind,
  onTap,
}: Props): ReactElement {
  const inputRange = DRUM.distance.map((distance) => (row + distance) * ROW_HEIGHT);
  const turning = (outputRange: number[]): Animated.AnimatedInterpolation<number> =>
    offset.interpolate({ inputRange, outputRange, extrapolate: 'clamp' });

  return (
    <Slot
      style={{ top: WHEEL_MARGIN + row * ROW_HEIGHT }}
      tabIndex={-1}
      accessible={false}
      onPress={() => onTap(row)}
    >
      <Face
        style={{
          opacity: turning(DRUM.opacity),
          transform: [
            { translateY: turning(DRUM.translateY) },
            { scaleX: turning(DRUM.scaleX) },
            { scaleY: turning(DRUM.scaleY) },
          ],
        }}
      >
        <Text
          variant={kind === 'digits' ? 'clock' : 'title'}
          maxFontSizeMultiplier={1.1}
          numberOfLines={1}
        >
          {text}
        </Text>
      </Face>
    </Slot>
  );
});

const Slot = styled.Pressable`
  position: absolute;
  left: 0;
  right: 0;
`;

const Face = styled(Animated.View)`
  height: ${ROW_HEIGHT}px;
  align-items: center;
  justify-content: center;
  pointer-events: none;
`;
