import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Text } from '../../../components/common/Text';
import { useMissionLayout } from '../hooks/useMissionLayout';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Remark, type Verdict } from './Remark';

interface Props {
  title: string;
  remark: string;
  verdict?: Verdict | null;
}

export function Instruction({ title, remark, verdict }: Props): ReactElement {
  const { isCompact } = useMissionLayout();
  useAnnouncement(title);
  return (
    <Lines $roomy={!isCompact}>
      <Text variant={isCompact ? 'title' : 'display'} align="center">
        {title}
      </Text>
      <Remark text={remark} verdict={verdict} />
    </Lines>
  );
}

const Lines = styled.View<{ $roomy: boolean }>`
  gap: ${({ theme }) => theme.space.xs}px;
  padding-bottom: ${({ theme, $roomy }) => ($roomy ? theme.space.md : theme.space.xs)}px;
`;
