import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  selectAchievements,
  selectRoster,
  selectWakeCount,
} from '../../application/selectors/progress';
import type { State } from '../../application/state';
import { SceneArt } from '../../art/SceneArt';
import { BlankState } from '../../components/common/BlankState';
import { TabPage } from '../../components/layout/TabPage';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useSelector } from '../../hooks/useSelector';
import { Collections } from './components/Collections';

const selectHasProgress = (state: State): boolean =>
  selectWakeCount(state) > 0 ||
  selectRoster(state).length > 0 ||
  selectAchievements(state).some(({ progress }) => progress > 0);

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useLayoutSize();
  const hasProgress = useSelector(selectHasProgress);
  const [peeking, setPeeking] = useState(false);
  const isEmpty = !hasProgress && !peeking;

  return (
    <TabPage tab="Progress" scroll={isEmpty}>
      {isEmpty ? (
        <BlankState
          art={<SceneArt scene="progress" size={isCompact ? 132 : 184} />}
          title={t('progress.empty.title')}
          message={t('progress.empty.message')}
          action={{ label: t('progress.empty.action'), onPress: () => setPeeking(true) }}
        />
      ) : (
        <Collections />
      )}
    </TabPage>
  );
}
