import {
  useCallback,
  useDeferredValue,
  useLayoutEffect,
  useMemo,
  useRef,
  type ComponentRef,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, type ScrollView } from 'react-native';
import { styled } from 'styled-components/native';
import { adjustActions } from '../../../components/common/adjustActions';
import { useWheel } from '../hooks/useWheel';
import { createWheelTrack } from '../logic/wheelTrack';
import { ROW_HEIGHT, WHEEL_HEIGHT, WHEEL_MARGIN, WheelRow } from './WheelRow';

interface Props {
  label: string;
  /** The values run from 0 to one below this. */
  valueCount: number;
  value: number;
  onChange: (value: number) => void;
  textOf: (value: number) => string;
  /** Digits go round and round; words have a first and a last. */
  kind: 'digits' | 'words';
  /** The value in the middle was tapped, or a digit was typed at it. */
  onType?: () => void;
}

const ROWS_IN_VIEW_EACH_SIDE = 2;
/** More than are in view, so that a fling does not outrun them. */
const ROWS_EACH_SIDE = 7;

const STEPS: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowUp: 1,
  ArrowDown: -1,
  PageUp: 5,
  PageDown: -5,
};

export function Wheel({
  label,
  valueCount,
  value,
  onChange,
  textOf,
  kind,
  onType,
}: Props): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const track = useMemo(() => createWheelTrack(valueCount, kind === 'digits'), [valueCount, kind]);
  const { row, offset, scrollProps, turnTo } = useWheel({
    scrollRef,
    track,
    rowHeight: ROW_HEIGHT,
    value,
    onChange,
  });
  const reach = useDeferredValue(ROWS_EACH_SIDE, ROWS_IN_VIEW_EACH_SIDE);
  const first = track.rowAt(row - reach);
  const rows = Array.from(
    { length: track.rowAt(row + reach) - first + 1 },
    (_, index) => first + index,
  );

  // One handler that never changes, so that a turn draws only the row that it brings in.
  const onTap = useRef<(tapped: number) => void>(null);
  useLayoutEffect(() => {
    onTap.current = (tapped) => (tapped === row ? onType?.() : turnTo(tapped));
  });
  const tap = useCallback((tapped: number) => onTap.current?.(tapped), []);

  return (
    <Frame
      accessible
      accessibilityRole="adjustable"
      role={Platform.OS === 'web' ? 'spinbutton' : undefined}
      tabIndex={0}
      aria-label={label}
      aria-valuetext={textOf(value)}
      // A phone's screen reader would read a range out as a percentage.
      {...(Platform.OS === 'web' && {
        'aria-valuemin': 0,
        'aria-valuemax': valueCount - 1,
        'aria-valuenow': value,
      })}
      accessibilityActions={adjustActions(label, t)}
      onAccessibilityAction={({ nativeEvent }) =>
        turnTo(row + (STEPS[nativeEvent.actionName] ?? 0))
      }
      onKeyDown={(event) => {
        const { key } = event.nativeEvent;
        const step = STEPS[key];
        if (/^\d$/.test(key)) onType?.();
        if (step === undefined) return;
        event.preventDefault();
        turnTo(row + step);
      }}
    >
      <Animated.ScrollView
        ref={scrollRef}
        {...scrollProps}
        testID="wheel-strip"
        aria-hidden
        // A phone's scroll view ignores aria-hidden, and TalkBack would scroll it off its value.
        importantForAccessibility="no-hide-descendants"
        tabIndex={-1}
        nestedScrollEnabled
        scrollsToTop={false}
        // At iOS's usual rate a light flick coasts through half a day.
        decelerationRate={Platform.OS === 'ios' ? 0.995 : 'normal'}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        contentContainerStyle={{ height: track.rowCount * ROW_HEIGHT + 2 * WHEEL_MARGIN }}
      >
        {rows.map((each) => (
          <WheelRow
            key={each}
            row={each}
            offset={offset}
            text={textOf(track.valueAt(each))}
            kind={kind}
            onTap={tap}
          />
        ))}
      </Animated.ScrollView>
    </Frame>
  );
}

const Frame = styled.View`
  flex: 0 1 84px;
  height: ${WHEEL_HEIGHT}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  ${Platform.OS === 'web' ? 'user-select: none;' : ''}
`;
