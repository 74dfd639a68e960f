import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  type ComponentRef,
  type RefObject,
} from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { NATIVE_DRIVER } from '../../../theme/motion';
import type { WheelTrack } from '../logic/wheelTrack';
import { usePointerTurning } from './usePointerTurning';

interface Options {
  scrollRef: RefObject<ComponentRef<typeof ScrollView> | null>;
  track: WheelTrack;
  rowHeight: number;
  value: number;
  onChange: (value: number) => void;
}

interface Position {
  row: number;
  /** The view follows a thumb as it goes, glides after a tap or a key, and jumps to a new value. */
  leader: 'thumb' | 'step' | 'value';
}

interface Wheel {
  /** The row that holds the value. */
  row: number;
  offset: Animated.Value;
  scrollProps: ScrollViewProps;
  turnTo: (row: number) => void;
}

/** Longer than a glide to another row takes. */
const ASTRAY_MS = 600;

/** Keeps a scroll view and a value in step. */
export function useWheel({ scrollRef, track, rowHeight, value, onChange }: Options): Wheel {
  const glides = !useReducedMotion();
  const [start] = useState(() => ({ x: 0, y: track.rowOf(value) * rowHeight }));
  const [offset] = useState(() => new Animated.Value(start.y));
  const [at, setAt] = useState<Position>({ row: track.rowOf(value), leader: 'value' });

  if (track.valueAt(at.row) !== value) setAt({ row: track.rowOf(value, at.row), leader: 'value' });

  useLayoutEffect(() => {
    if (at.leader === 'thumb') return;
    scrollRef.current?.scrollTo({
      y: at.row * rowHeight,
      animated: glides && at.leader === 'step',
    });
  }, [at, scrollRef, rowHeight, glides]);

  const moveTo = (position: number, leader: Position['leader']): void => {
    const row = track.rowAt(position);
    if (leader === 'thumb' && row === at.row) return;
    setAt({ row, leader });
    onChange(track.valueAt(row));
  };
  const turnTo = (row: number): void => moveTo(row, 'step');
  const grab = (): void => setAt(({ row }) => ({ row, leader: 'thumb' }));

  // Whatever else scrolls the view, such as Android's arrow keys, must not leave a false time on show.
  const [isAstray, setAstray] = useState(false);
  useEffect(() => {
    if (!isAstray || at.leader === 'thumb') return undefined;
    const timer = setTimeout(() => {
      setAstray(false);
      setAt({ row: at.row, leader: 'value' });
    }, ASTRAY_MS);
    return () => clearTimeout(timer);
  }, [isAstray, at]);

  usePointerTurning({ scrollRef, rowHeight, row: at.row, onGrab: grab, onTurnTo: turnTo });

  // Android rounds `snapToInterval` to whole pixels, which adds up to rows over a strip this long.
  const snapToOffsets = useMemo(
    () => Array.from({ length: track.rowCount }, (_, row) => row * rowHeight),
    [track, rowHeight],
  );

  const onScroll = Animated.event([{ nativeEvent: { contentOffset: { y: offset } } }], {
    useNativeDriver: NATIVE_DRIVER,
    listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      const position = nativeEvent.contentOffset.y / rowHeight;
      // Layout and a glide to another row scroll the view too, and must never change the value.
      if (at.leader === 'thumb') moveTo(position, 'thumb');
      else setAstray(track.rowAt(position) !== at.row);
    },
  });

  return {
    row: at.row,
    offset,
    turnTo,
    scrollProps: {
      contentOffset: start,
      snapToOffsets,
      onScroll,
      onScrollBeginDrag: grab,
      // A mouse wheel on Android begins no drag.
      onMomentumScrollBegin: grab,
      // A view cannot scroll until its content has a size.
      onContentSizeChange: () => setAt(({ row }) => ({ row, leader: 'value' })),
    },
  };
}
