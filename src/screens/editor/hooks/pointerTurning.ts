import type { ComponentRef, RefObject } from 'react';
import type { ScrollView } from 'react-native';

export interface PointerTurning {
  scrollRef: RefObject<ComponentRef<typeof ScrollView> | null>;
  rowHeight: number;
  row: number;
  onGrab: () => void;
  onTurnTo: (row: number) => void;
}
