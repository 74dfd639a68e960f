import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, type GestureResponderEvent, type ViewProps } from 'react-native';
import { styled } from 'styled-components/native';
import { clamp, type Bounds } from '../../domain/bounds';
import { DURATION } from '../../theme/motion';
import { glide } from '../motion/glide';
import { adjustActions } from './adjustActions';
import { RowText } from './RowText';
import { Text } from './Text';

interface Props extends Pick<ViewProps, 'style'> {
  label: string;
  value: number;
  bounds: Bounds;
  step?: number;
  onChange: (value: number) => void;
  /** The thumb was let go, or moved by a key or a screen reader. */
  onSettle?: (value: number) => void;
  format?: (value: number) => string;
}

const THUMB = 28;
const DRAG_SLOP = 3;
/** A key or a screen reader crosses the whole range in about this many moves. */
const NUDGES = 20;

export function Slider({
  label,
  value,
  bounds,
  step = 1,
  onChange,
  onSettle,
  format = String,
  style,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { min, max } = bounds;
  const share = (clamp(value, bounds) - min) / (max - min);
  const nudge = step * Math.max(1, Math.round((max - min) / step / NUDGES));
  const travel = useRef(1);
  const touch = useRef<{ pageX: number; pageY: number; along: number } | null>(null);
  const [scale] = useState(() => new Animated.Value(1));

  const move = (to: number): number => {
    const next = clamp(min + Math.round((to - min) / step) * step, bounds);
    if (next !== value) onChange(next);
    return next;
  };
  const settle = (to: number): void => {
    const next = move(to);
    onSettle?.(next);
  };
  const valueUnder = ({ nativeEvent }: GestureResponderEvent): number => {
    if (!touch.current) return value;
    const along = touch.current.along + nativeEvent.pageX - touch.current.pageX;
    return min + (along / travel.current) * (max - min);
  };
  const begin = ({ nativeEvent: { pageX, pageY, locationX } }: GestureResponderEvent): void => {
    const [finger, thumb] = [locationX - THUMB / 2, share * travel.current];
    // A thumb that is grabbed off center must not jump under the finger.
    touch.current = { pageX, pageY, along: Math.abs(finger - thumb) <= THUMB / 2 ? thumb : finger };
  };
  const isSideways = ({ nativeEvent }: GestureResponderEvent): boolean =>
    touch.current !== null &&
    Math.abs(nativeEvent.pageX - touch.current.pageX) >
      Math.max(DRAG_SLOP, Math.abs(nativeEvent.pageY - touch.current.pageY));
  const end = (at: number): void => {
    touch.current = null;
    glide(scale, 1, DURATION.quick).start();
    settle(at);
  };

  const commands: Record<string, number> = {
    increment: value + nudge,
    ArrowRight: value + nudge,
    ArrowUp: value + nudge,
    decrement: value - nudge,
    ArrowLeft: value - nudge,
    ArrowDown: value - nudge,
    Home: min,
    End: max,
  };

  // The track takes a touch and leaves the page free to scroll. Once the finger moves sideways,
  // the frame takes over and, by returning true when granted, holds the page still.
  return (
    <Frame
      style={style}
      onMoveShouldSetResponderCapture={isSideways}
      onResponderGrant={() => {
        glide(scale, 1.15, DURATION.quick).start();
        return true;
      }}
      onResponderMove={(event) => void move(valueUnder(event))}
      onResponderTerminationRequest={() => false}
      onResponderRelease={(event) => end(valueUnder(event))}
      onResponderTerminate={() => end(value)}
      onStartShouldSetResponderCapture={() => {
        touch.current = null;
        return false;
      }}
    >
      <Caption aria-hidden>
        <RowText label={label} />
        <Text variant="label" tone="accent" tabular>
          {format(value)}
        </Text>
      </Caption>
      <Track
        accessible
        accessibilityRole="adjustable"
        role={Platform.OS === 'web' ? 'slider' : undefined}
        tabIndex={0}
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={format(value)}
        accessibilityActions={adjustActions(label, t)}
        onAccessibilityAction={({ nativeEvent }) =>
          settle(commands[nativeEvent.actionName] ?? value)
        }
        onKeyDown={(event) => {
          const to = commands[event.nativeEvent.key];
          if (to === undefined) return;
          event.preventDefault();
          settle(to);
        }}
        onLayout={({ nativeEvent }) => {
          travel.current = Math.max(1, nativeEvent.layout.width - THUMB);
        }}
        onStartShouldSetResponder={() => true}
        onResponderGrant={begin}
        onResponderRelease={(event) => end(valueUnder(event))}
      >
        <Rail>
          <Filled style={{ flexGrow: share }} />
          <Thumb style={{ transform: [{ scale }] }} />
          <Unfilled style={{ flexGrow: 1 - share }} />
        </Rail>
      </Track>
    </Frame>
  );
}

const Frame = styled.View`
  ${Platform.OS === 'web' ? 'touch-action: pan-y; user-select: none;' : ''}
`;

const Caption = styled.View`
  flex-direction: row;
  gap: ${({ theme }) => theme.space.sm}px;
`;

const Track = styled.View`
  height: ${({ theme }) => theme.size.target}px;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radius.control}px;
  cursor: pointer;
`;

const Rail = styled.View`
  flex-direction: row;
  align-items: center;
  pointer-events: none;
`;

const Unfilled = styled.View`
  width: ${THUMB / 2}px;
  height: 8px;
  border-radius: 4px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

const Filled = styled(Unfilled)`
  background-color: ${({ theme }) => theme.colors.control};
`;

const Thumb = styled(Animated.View)`
  z-index: 1;
  width: ${THUMB}px;
  height: ${THUMB}px;
  margin: 0 ${-THUMB / 2}px;
  border-radius: ${THUMB / 2}px;
  border-width: 7px;
  border-color: ${({ theme }) => theme.colors.control};
  background-color: ${({ theme }) => theme.colors.onControl};
`;
