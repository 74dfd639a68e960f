import { memo, type ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { useMissionLayout } from '../hooks/useMissionLayout';

export type Verdict = 'right' | 'wrong';

export const VERDICT_LOOKS = {
  right: { icon: 'checkmark-circle', tone: 'success' },
  wrong: { icon: 'close-circle', tone: 'error' },
} as const;

interface Props {
  text: string;
  verdict?: Verdict | null;
}

/** A line of advice, or how the last try went. */
export const Remark = memo(function Remark({ text, verdict }: Props): ReactElement {
  const { isCompact, textGrowth } = useMissionLayout();
  const look = verdict && VERDICT_LOOKS[verdict];
  return (
    <Line>
      {look && <Icon name={look.icon} tone={look.tone} size={18} />}
      <Words
        variant={isCompact ? 'caption' : 'label'}
        weight="medium"
        tone={look?.tone ?? 'quiet'}
        align="center"
        maxFontSizeMultiplier={textGrowth}
      >
        {text}
      </Words>
    </Line>
  );
});

const Line = styled.View`
  min-height: 22px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
`;

const Words = styled(Text)`
  flex-shrink: 1;
`;
