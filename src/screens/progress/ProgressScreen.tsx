import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  selectAchievements,
  selectLeadCreature,
  selectStreak,
  selectWakeCount,
} from '../../application/selectors/progress';
import { SceneArt } from '../../art/SceneArt';
import { BlankState } from '../../components/common/BlankState';
import { NumberTiles } from '../../components/common/NumberTiles';
import { TabPage } from '../../components/layout/TabPage';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useSelector } from '../../hooks/useSelector';
import { AchievementGrid } from './components/AchievementGrid';
import { Catalog } from './components/Catalog';
import { LeadCard } from './components/LeadCard';
import { Roster } from './components/Roster';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useLayoutSize();
  const lead = useSelector(selectLeadCreature);
  const wakeCount = useSelector(selectWakeCount);
  const streak = useSelector(selectStreak);
  const hasBegun = useSelector((state) =>
    selectAchievements(state).some(({ progress }) => progress > 0),
  );
  const [peeking, setPeeking] = useState(false);
  const isPastFirstPaint = useDeferredValue(true, false);

  if (!lead && !hasBegun && wakeCount === 0 && !peeking) {
    return (
      <TabPage tab="Progress">
        <BlankState
          art={<SceneArt scene="progress" size={isCompact ? 132 : 184} />}
          title={t('progress.empty.title')}
          message={t('progress.empty.message')}
          action={{ label: t('progress.empty.action'), onPress: () => setPeeking(true) }}
        />
      </TabPage>
    );
  }

  return (
    <TabPage tab="Progress" wide>
      <LeadCard lead={lead} />
      <NumberTiles
        tiles={[
          { value: wakeCount, label: t('progress.wakeUps') },
          { value: streak.current, label: t('progress.streak'), icon: 'flame' },
          { value: streak.best, label: t('progress.bestStreak') },
        ]}
      />
      {isPastFirstPaint && (
        <>
          <Roster />
          {lead ? (
            <>
              <Catalog />
              <AchievementGrid />
            </>
          ) : (
            <>
              <AchievementGrid />
              <Catalog />
            </>
          )}
        </>
      )}
    </TabPage>
  );
}
