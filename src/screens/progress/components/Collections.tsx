import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import {
  selectAchievements,
  selectRoster,
  type ListedAchievement,
} from '../../../application/selectors/progress';
import { Sheet } from '../../../components/layout/Sheet';
import { usePagePadding } from '../../../components/layout/usePagePadding';
import { SPECIES } from '../../../domain/creatures/species';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useListWindow } from '../../../hooks/useListWindow';
import { useSelector } from '../../../hooks/useSelector';
import { useColumnCount } from '../hooks/useColumnCount';
import { AchievementDetail } from './AchievementDetail';
import { AchievementTile } from './AchievementTile';
import { CatalogTile } from './CatalogTile';
import { CollectionHeading } from './CollectionHeading';
import { Overview } from './Overview';
import { ROSTER_CARD_WIDTH, RosterCard } from './RosterCard';
import { RosterShelf } from './RosterShelf';
import { tileRows } from './tileRows';

const MIN_TILE_WIDTH = 96;

/** Roster, catalog and achievements as one virtual list: all their art is about a thousand nodes. */
export function Collections(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayoutSize();
  const padding = usePagePadding({ wide: true });
  const listWindow = useListWindow(3);
  const tileColumns = useColumnCount(MIN_TILE_WIDTH);
  const cardColumns = useColumnCount(ROSTER_CARD_WIDTH);
  const roster = useSelector(selectRoster);
  const achievements = useSelector(selectAchievements);
  const [opened, setOpened] = useState<ListedAchievement | null>(null);

  const unlocked = achievements.filter(({ unlockedAt }) => unlockedAt !== null);
  const locked = achievements.filter(({ unlockedAt }) => unlockedAt === null);
  const cards = roster.map((creature) => <RosterCard key={creature.id} creature={creature} />);
  const entries = SPECIES.map((species) => <CatalogTile key={species.id} species={species} />);
  const badges = [...unlocked, ...locked].map((achievement) => (
    <AchievementTile key={achievement.id} achievement={achievement} onPress={setOpened} />
  ));

  const rosterRows = [
    <CollectionHeading key="roster" title={t('progress.roster')} />,
    ...(isTablet ? tileRows('roster', cardColumns, cards) : [<RosterShelf key="shelf" />]),
  ];
  const catalogRows = [
    <CollectionHeading
      key="catalog"
      title={t('progress.catalog')}
      collected={{ done: roster.length, total: SPECIES.length }}
    />,
    ...tileRows('catalog', tileColumns, entries),
  ];
  const achievementRows = [
    <CollectionHeading
      key="achievements"
      title={t('progress.achievements')}
      collected={{ done: unlocked.length, total: achievements.length }}
    />,
    ...tileRows('achievements', tileColumns, badges),
  ];
  // A lone creature is the lead and has its card above. Until there are more, badges come first.
  const rows =
    roster.length > 1
      ? [...rosterRows, ...catalogRows, ...achievementRows]
      : [...achievementRows, ...catalogRows];

  return (
    <>
      <FlatList
        testID="collections"
        data={rows}
        renderItem={({ item }) => item}
        ListHeaderComponent={Overview}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        updateCellsBatchingPeriod={16}
        {...listWindow}
        removeClippedSubviews={false}
        contentContainerStyle={padding}
      />
      <Sheet
        open={opened !== null}
        onClose={() => setOpened(null)}
        title={opened ? t(`achievements.${opened.id}.title`) : ''}
      >
        {opened && <AchievementDetail achievement={opened} />}
      </Sheet>
    </>
  );
}
