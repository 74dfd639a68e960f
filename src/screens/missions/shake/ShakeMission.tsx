import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { CountdownRing } from '../components/CountdownRing';
import { Instruction } from '../components/Instruction';
import { MissionFrame } from '../components/MissionFrame';
import { missionIcon } from '../missionIcon';
import type { MissionViewProps } from '../MissionViewProps';
import { StrengthMeter } from './StrengthMeter';
import { useShakes } from './useShakes';

export function ShakeMission(props: MissionViewProps<'shake'>): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayoutSize();
  const { done, strength } = useShakes(props);
  const total = props.config.shakes;
  return (
    <MissionFrame
      anchor="middle"
      progress={{ done, total, segments: 0 }}
      controlsHeight={{ min: 220, max: isTablet ? 500 : 360 }}
      prompt={
        <Instruction title={t('missions.shake.instruction')} remark={t('missions.shake.hint')} />
      }
    >
      <CountdownRing
        done={done}
        total={total}
        icon={missionIcon('shake')}
        unit={t('missions.shake.left', { count: total - done })}
      />
      <StrengthMeter strength={strength} />
    </MissionFrame>
  );
}
