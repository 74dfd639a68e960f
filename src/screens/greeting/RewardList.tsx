import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeArt } from '../../art/BadgeArt';
import { CreatureArt } from '../../art/CreatureArt';
import { IconDisc } from '../../components/common/IconDisc';
import { RowGroup } from '../../components/common/RowGroup';
import { speciesById } from '../../domain/creatures/species';
import type { Reward } from '../../domain/progress/types';
import { Experience } from '../progress/components/Experience';
import { Portrait } from '../progress/components/Portrait';
import { FORM_LEVELS } from '../progress/logic/formLevels';
import { REWARD_ART_SIZE, RewardRow } from './components/RewardRow';
import { achievementsOf, hasRewardRows } from './logic/rewardRows';

interface Props {
  reward: Reward;
}

/** What one wake-up earned, as a card of rows. */
export function RewardList({ reward }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!hasRewardRows(reward)) return null;
  const { streak, fighter, xp, leveledUp, joinedSpeciesIds } = reward;

  return (
    <RowGroup>
      {streak ? (
        <RewardRow
          art={<IconDisc icon="flame" size={44} />}
          title={t('greeting.rewards.streak', { days: streak })}
        />
      ) : null}
      {joinedSpeciesIds.map(speciesById).map(({ id, name, element }) => (
        <RewardRow
          key={id}
          art={
            <Portrait element={element}>
              <CreatureArt speciesId={id} level={1} size={REWARD_ART_SIZE} />
            </Portrait>
          }
          kicker={t('greeting.rewards.discovery')}
          title={t('greeting.rewards.joined', { name })}
          detail={t(`creatures.character.${id}`)}
        />
      ))}
      {fighter && (
        <RewardRow
          art={
            <CreatureArt
              speciesId={fighter.speciesId}
              level={fighter.level}
              size={REWARD_ART_SIZE}
            />
          }
          kicker={
            leveledUp
              ? t(
                  `greeting.rewards.${FORM_LEVELS.includes(fighter.level) ? 'newForm' : 'newLevel'}`,
                  { level: fighter.level },
                )
              : undefined
          }
          title={t('greeting.rewards.xp', { name: speciesById(fighter.speciesId).name, xp })}
        >
          <Experience creature={fighter} />
        </RewardRow>
      )}
      {achievementsOf(reward).map((id) => (
        <RewardRow
          key={id}
          art={<BadgeArt achievementId={id} unlocked size={56} />}
          kicker={t('greeting.rewards.achievement')}
          title={t(`achievements.${id}.title`)}
          detail={t(`achievements.${id}.description`)}
        />
      ))}
    </RowGroup>
  );
}
