import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { SectionHeading } from '../../../components/common/SectionHeading';
import type { Reward } from '../../../domain/progress/types';
import { hasRewardRows } from '../../greeting/logic/rewardRows';
import { RewardList } from '../../greeting/RewardList';

interface Props {
  reward: Reward;
}

export function Earnings({ reward }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!hasRewardRows(reward)) return null;
  return (
    <Section>
      <SectionHeading title={t('reports.detail.earned')} />
      <RewardList reward={reward} />
    </Section>
  );
}

const Section = styled.View`
  gap: ${({ theme }) => theme.space.sm}px;
`;
