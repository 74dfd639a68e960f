import type { ReactElement } from 'react';
import { styled, useTheme } from 'styled-components/native';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Text } from '../../../components/common/Text';
import { useFormat } from '../../../hooks/useFormat';

interface Props {
  /** The first is picked out. */
  spans: readonly { label: string; ms: number }[];
}

/** Lengths of time, side by side. */
export function SpanBars({ spans }: Props): ReactElement {
  const format = useFormat();
  const { colors } = useTheme();
  const longest = Math.max(1, ...spans.map(({ ms }) => ms));
  return (
    <>
      {spans.map(({ label, ms }, index) => (
        <Entry key={label} accessible role="group" aria-label={`${label}: ${format.span(ms)}`}>
          <Caption>
            <Text variant="caption" tone="quiet">
              {label}
            </Text>
            <Text variant="caption" weight="semiBold">
              {format.span(ms)}
            </Text>
          </Caption>
          <ProgressBar value={ms / longest} color={index === 0 ? colors.control : colors.outline} />
        </Entry>
      ))}
    </>
  );
}

const Entry = styled.View`
  gap: 6px;
`;

const Caption = styled.View`
  flex-flow: row wrap;
  justify-content: space-between;
  column-gap: ${({ theme }) => theme.space.sm}px;
`;
