import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import type { ListedAchievement } from '../../../application/selectors/progress';
import { BadgeArt } from '../../../art/BadgeArt';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Text } from '../../../components/common/Text';
import { useDateOf } from '../hooks/useDateOf';
import { GridTile } from './tileRows';

interface Props {
  achievement: ListedAchievement;
  onPress: (achievement: ListedAchievement) => void;
}

export const AchievementTile = memo(function AchievementTile({
  achievement,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const dateOf = useDateOf();
  const { id, progress, target, unlockedAt } = achievement;
  const title = t(`achievements.${id}.title`);
  const date = unlockedAt === null ? null : dateOf(unlockedAt);
  const share = t('progress.share', { done: progress, total: target });
  const status = t(date ? 'progress.unlocked' : 'progress.locked');

  return (
    <GridTile
      aria-label={[title, date ?? share, status].join(', ')}
      onPress={() => onPress(achievement)}
    >
      <BadgeArt achievementId={id} unlocked={date !== null} size={64} />
      <Title variant="caption" weight="semiBold" align="center">
        {title}
      </Title>
      {date === null && <Bar value={progress / target} height={4} />}
      <Text variant="tiny" tone="quiet" align="center">
        {date ?? share}
      </Text>
    </GridTile>
  );
});

const Title = styled(Text)`
  flex-grow: 1;
  align-self: stretch;
`;

const Bar = styled(ProgressBar)`
  width: 64px;
`;
