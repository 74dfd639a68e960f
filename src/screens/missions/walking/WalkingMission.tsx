import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../hooks/useRuntime';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { CountdownRing } from '../components/CountdownRing';
import { Instruction } from '../components/Instruction';
import { MissionFrame } from '../components/MissionFrame';
import { missionIcon } from '../missionIcon';
import type { MissionViewProps } from '../MissionViewProps';

export function WalkingMission({
  config: { steps: total },
  onInteract,
  onComplete,
}: MissionViewProps<'walking'>): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayoutSize();
  const { motion } = useServices();
  const [done, setDone] = useState(0);

  useEffect(() => {
    let counted = 0;
    return motion.watchSteps((steps) => {
      if (steps <= counted) return;
      counted = steps;
      setDone(Math.min(steps, total));
      onInteract();
      if (steps >= total) onComplete();
    });
  }, [motion, onComplete, onInteract, total]);

  return (
    <MissionFrame
      anchor="middle"
      progress={{ done, total, segments: 0 }}
      controlsHeight={{ min: 180, max: isTablet ? 440 : 300 }}
      prompt={
        <Instruction
          title={t('missions.walking.instruction')}
          remark={t('missions.walking.hint')}
        />
      }
    >
      <CountdownRing
        done={done}
        total={total}
        icon={missionIcon('walking')}
        unit={t('missions.walking.left', { count: total - done })}
      />
    </MissionFrame>
  );
}
