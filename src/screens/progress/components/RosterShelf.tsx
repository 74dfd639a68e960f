import { memo, type ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { selectRoster } from '../../../application/selectors/progress';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useSelector } from '../../../hooks/useSelector';
import { ROSTER_CARD_WIDTH, RosterCard } from './RosterCard';

/** The roster on a phone, where it scrolls sideways from edge to edge. */
export const RosterShelf = memo(function RosterShelf(): ReactElement {
  const { space } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { width, gutter } = useLayoutSize();
  const roster = useSelector(selectRoster);
  const cardWidth = Math.min(ROSTER_CARD_WIDTH * Math.max(1, fontScale), width - 3 * gutter);
  const slot = { width: cardWidth, padding: space.xs };

  return (
    <FlatList
      horizontal
      data={roster}
      renderItem={({ item }) => (
        <View style={slot}>
          <RosterCard creature={item} />
        </View>
      )}
      initialNumToRender={3}
      maxToRenderPerBatch={1}
      windowSize={2}
      removeClippedSubviews={false}
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -gutter }}
      contentContainerStyle={{ paddingHorizontal: gutter - space.xs }}
    />
  );
});
