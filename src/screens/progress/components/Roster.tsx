import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { selectRoster } from '../../../application/selectors/progress';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useSelector } from '../../../hooks/useSelector';
import { RosterCard } from './RosterCard';
import { Section } from './Section';
import { TileGrid } from './TileGrid';

const CARD_WIDTH = 162;

/** A shelf that scrolls sideways on a phone, and a grid on a tablet. */
export function Roster(): ReactElement | null {
  const { t } = useTranslation();
  const { space } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { width, gutter, isTablet } = useLayoutSize();
  const roster = useSelector(selectRoster);

  // A lone creature is the lead, and has its card above.
  if (roster.length < 2) return null;
  const cards = roster.map((creature) => <RosterCard key={creature.id} creature={creature} />);
  const cardWidth = Math.min(CARD_WIDTH * Math.max(1, fontScale), width - 3 * gutter);

  return (
    <Section heading={t('progress.roster')}>
      {isTablet ? (
        <TileGrid minTileWidth={CARD_WIDTH + space.sm}>{cards}</TileGrid>
      ) : (
        <ScrollView
          horizontal
          style={{ marginHorizontal: -gutter }}
          contentContainerStyle={{ paddingHorizontal: gutter, gap: space.sm }}
        >
          {cards.map((card) => (
            <View key={card.key} style={{ width: cardWidth }}>
              {card}
            </View>
          ))}
        </ScrollView>
      )}
    </Section>
  );
}
