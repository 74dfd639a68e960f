import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Text } from '../../../components/common/Text';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useMissionLayout } from '../hooks/useMissionLayout';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Remark, type Verdict } from './Remark';

interface Props {
  title: string;
  remark: string;
  verdict?: Verdict | null;
}

export function Instruction({ title, remark, verdict }: Props): ReactElement {
  const { isCompact, textGrowth } = useMissionLayout();
  const { largeText } = useLayoutSize();
  useAnnouncement(title);
  return (
    <Lines $roomy={!isCompact}>
      <Text
        variant={isCompact || largeText ? 'title' : 'display'}
        align="center"
        maxFontSizeMultiplier={textGrowth}
      >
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
