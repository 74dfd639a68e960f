import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { groupRowLayout } from '../../../components/common/RowGroup';
import { Text } from '../../../components/common/Text';
import { useLayoutSize } from '../../../hooks/useLayoutSize';

interface Props {
  art: ReactNode;
  /** What kind of news this is. */
  kicker?: string;
  title: string;
  detail?: string;
  children?: ReactNode;
}

export const REWARD_ART_SIZE = 72;

export function RewardRow({ art, kicker, title, detail, children }: Props): ReactElement {
  const { largeText } = useLayoutSize();
  return (
    <Row $stacked={largeText}>
      <Art>{art}</Art>
      <Words $stacked={largeText}>
        {kicker ? (
          <Text variant="caption" weight="semiBold" tone="accent">
            {kicker}
          </Text>
        ) : null}
        <Text variant="label">{title}</Text>
        {detail ? (
          <Text variant="caption" weight="regular" tone="quiet">
            {detail}
          </Text>
        ) : null}
        {children}
      </Words>
    </Row>
  );
}

const Row = styled.View<{ $stacked: boolean }>`
  ${groupRowLayout}
  ${({ $stacked }) => ($stacked ? 'flex-direction: column; align-items: stretch;' : '')}
`;

const Art = styled.View`
  width: ${REWARD_ART_SIZE}px;
  align-items: center;
`;

const Words = styled.View<{ $stacked: boolean }>`
  ${({ $stacked }) => ($stacked ? '' : 'flex: 1;')}
  gap: 2px;
`;
