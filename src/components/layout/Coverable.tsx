import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { CoveredContext, useIsCovered } from '../../hooks/useIsCovered';

interface Props extends Pick<ViewProps, 'children'> {
  covered: boolean;
  /** What covers it lets none of it show. */
  wholly?: boolean;
}

const STOWED = { contentVisibility: 'hidden' } as ViewStyle;

/** Fills its parent. While covered, it is out of reach of touch, keys and screen readers. */
export function Coverable({ covered, wholly = false, children }: Props): ReactElement {
  const coveredFromAbove = useIsCovered();
  // A browser then keeps its layout and paints nothing, where `inert` would style it all again.
  const isStowed = covered && wholly && Platform.OS === 'web';
  const isBarred = covered && !isStowed;
  return (
    <View
      // Otherwise a phone would flatten this view away and rebuild it with each change.
      collapsable={false}
      aria-hidden={covered}
      {...(Platform.OS === 'web' && { inert: isBarred })}
      style={[
        StyleSheet.absoluteFill,
        { overflow: 'hidden', pointerEvents: isBarred ? 'none' : 'auto' },
        isStowed && STOWED,
      ]}
    >
      <CoveredContext value={covered || coveredFromAbove}>{children}</CoveredContext>
    </View>
  );
}
