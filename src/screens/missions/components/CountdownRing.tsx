import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { Icon, type IconName } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { Flourish } from '../../../components/motion/Flourish';
import type { Routine } from '../../../components/motion/routine';
import { useMissionLayout } from '../hooks/useMissionLayout';
import { DURATION } from '../../../theme/motion';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { RingDial } from './RingDial';

interface Props {
  done: number;
  total: number;
  icon: IconName;
  /** What the number that is left counts. */
  unit: string;
}

/** Speech could not keep up with every step or shake. */
const ANNOUNCE_EVERY = 5;
const SMALLER_NUMBER = { fontSize: 56, lineHeight: 62 };
const PULSE: Routine = { frames: { scale: [1, 1.12, 1.04, 1] }, duration: DURATION.normal };

/** A ring that fills, around the number that is left. */
export function CountdownRing({ done, total, icon, unit }: Props): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useMissionLayout();
  const milestone = done - (done % Math.max(ANNOUNCE_EVERY, Math.round(total / 10)));
  useAnnouncement(t('missions.progress', { done: milestone, total }));

  return (
    <Middle>
      <RingDial share={done / total} />
      <Icon name={icon} size={isCompact ? 24 : 32} />
      <Flourish routine={PULSE} cue={done}>
        <Text variant="giant" style={isCompact && SMALLER_NUMBER}>
          {total - done}
        </Text>
      </Flourish>
      <Text
        variant={isCompact ? 'caption' : 'label'}
        weight="medium"
        tone="quiet"
        maxFontSizeMultiplier={1.3}
      >
        {unit}
      </Text>
    </Middle>
  );
}

const Middle = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
`;
