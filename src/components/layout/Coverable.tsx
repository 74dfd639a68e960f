import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { CoveredContext, useIsCovered } from '../../hooks/useIsCovered';

interface Props extends Pick<ViewProps, 'children'> {
  covered: boolean;
}

/** Fills its parent. While covered, it is out of reach of touch, keys and screen readers. */
export function Coverable({ covered, children }: Props): ReactElement {
  const coveredFromAbove = useIsCovered();
  return (
    <View
      // Otherwise a phone would flatten this view away and rebuild it with each change.
      collapsable={false}
      aria-hidden={covered}
      {...(Platform.OS === 'web' && { inert: covered })}
      style={[
        StyleSheet.absoluteFill,
        { overflow: 'hidden', pointerEvents: covered ? 'none' : 'auto' },
      ]}
    >
      <CoveredContext value={covered || coveredFromAbove}>{children}</CoveredContext>
    </View>
  );
}
