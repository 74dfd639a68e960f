import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import type { ListedAchievement } from '../../../application/selectors/progress';
import { BadgeArt } from '../../../art/BadgeArt';
import { Pill } from '../../../components/common/Pill';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Text } from '../../../components/common/Text';
import { useDateOf } from '../hooks/useDateOf';

interface Props {
  achievement: ListedAchievement;
}

export function AchievementDetail({ achievement }: Props): ReactElement {
  const { t } = useTranslation();
  const dateOf = useDateOf();
  const { id, progress, target, unlockedAt } = achievement;
  const share = t('progress.share', { done: progress, total: target });
  return (
    <Stack>
      <BadgeArt achievementId={id} unlocked={unlockedAt !== null} size={132} />
      <Text align="center">{t(`achievements.${id}.description`)}</Text>
      {unlockedAt === null ? (
        <>
          <Bar value={progress / target} />
          <Pill icon="lock-closed" label={`${t('progress.locked')} · ${share}`} />
        </>
      ) : (
        <Pill
          icon="checkmark-circle"
          tone="success"
          label={t('progress.unlockedOn', { date: dateOf(unlockedAt) })}
        />
      )}
    </Stack>
  );
}

const Stack = styled.View`
  align-items: center;
  gap: ${({ theme }) => theme.space.md}px;
`;

const Bar = styled(ProgressBar)`
  width: 200px;
`;
