import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  selectAchievements,
  type ListedAchievement,
} from '../../../application/selectors/progress';
import { Sheet } from '../../../components/layout/Sheet';
import { useSelector } from '../../../hooks/useSelector';
import { AchievementDetail } from './AchievementDetail';
import { AchievementTile } from './AchievementTile';
import { Section } from './Section';
import { TileGrid } from './TileGrid';

export function AchievementGrid(): ReactElement {
  const { t } = useTranslation();
  const achievements = useSelector(selectAchievements);
  const [opened, setOpened] = useState<ListedAchievement | null>(null);
  const unlocked = achievements.filter(({ unlockedAt }) => unlockedAt !== null);
  const locked = achievements.filter(({ unlockedAt }) => unlockedAt === null);

  return (
    <>
      <Section
        heading={t('progress.achievements')}
        aside={t('progress.share', { done: unlocked.length, total: achievements.length })}
      >
        <TileGrid>
          {[...unlocked, ...locked].map((achievement) => (
            <AchievementTile key={achievement.id} achievement={achievement} onPress={setOpened} />
          ))}
        </TileGrid>
      </Section>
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
