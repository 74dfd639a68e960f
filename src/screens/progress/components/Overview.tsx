import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import {
  selectLeadCreature,
  selectStreak,
  selectWakeCount,
} from '../../../application/selectors/progress';
import { NumberTiles } from '../../../components/common/NumberTiles';
import { useSelector } from '../../../hooks/useSelector';
import { LeadCard } from './LeadCard';

export const Overview = memo(function Overview(): ReactElement {
  const { t } = useTranslation();
  const lead = useSelector(selectLeadCreature);
  const wakeCount = useSelector(selectWakeCount);
  const streak = useSelector(selectStreak);
  return (
    <Stack>
      <LeadCard lead={lead} />
      <NumberTiles
        tiles={[
          { value: wakeCount, label: t('progress.wakeUps') },
          { value: streak.current, label: t('progress.streak'), icon: 'flame' },
          { value: streak.best, label: t('progress.bestStreak') },
        ]}
      />
    </Stack>
  );
});

const Stack = styled.View`
  gap: ${({ theme }) => theme.space.md}px;
  padding-bottom: ${({ theme }) => theme.space.xs}px;
`;
