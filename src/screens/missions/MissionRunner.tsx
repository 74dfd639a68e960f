import { useMemo, useRef, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { FALLBACKS } from '../../domain/missions/fallback';
import type {
  AttemptFailure,
  BattleVictory,
  Mission,
  MissionResult,
  MissionType,
  SwapReason,
} from '../../domain/missions/types';
import { BareArithmetic } from './arithmetic/BareArithmetic';
import { SensorGate } from './components/SensorGate';
import { useHandler } from './hooks/useHandler';
import { MissionRunContext } from './hooks/useMissionRun';
import { MissionView } from './MissionView';
import type { MissionMode } from './MissionViewProps';

interface Props {
  mission: Mission;
  mode: MissionMode;
  onInteract?: () => void;
  onFail?: (failure: AttemptFailure) => void;
  onSwap?: (to: MissionType, reason: SwapReason) => void;
  onComplete: (result: MissionResult) => void;
}

/** Runs a mission, or whichever one has to take its place, and completes exactly once. */
export function MissionRunner({
  mission: chosen,
  mode,
  onInteract,
  onFail,
  onSwap,
  onComplete,
}: Props): ReactElement {
  const [reason, setReason] = useState<SwapReason | null>(null);
  const completed = useRef(false);
  const mission = reason ? FALLBACKS[reason] : chosen;

  const swap = useHandler((next: SwapReason) => {
    if (completed.current || next === reason) return;
    setReason(next);
    onSwap?.(FALLBACKS[next].type, next);
  });
  const run = useMemo(() => ({ mission, reason, swap }), [mission, reason, swap]);

  const viewProps = {
    mode,
    onInteract: useHandler(() => {
      if (!completed.current) onInteract?.();
    }),
    onFail: useHandler((failure: AttemptFailure) => {
      if (!completed.current) onFail?.(failure);
    }),
    onComplete: useHandler((victory?: BattleVictory) => {
      if (completed.current) return;
      completed.current = true;
      onComplete({ type: mission.type, victory });
    }),
  };

  return (
    <MissionRunContext value={run}>
      <ErrorBoundary
        key={reason}
        onError={() => swap('crashed')}
        fallback={
          reason === 'crashed' ? (
            <BareArithmetic config={FALLBACKS.crashed.config} {...viewProps} />
          ) : null
        }
      >
        <SensorGate type={mission.type} onBlocked={swap}>
          <MissionView mission={mission} {...viewProps} />
        </SensorGate>
      </ErrorBoundary>
    </MissionRunContext>
  );
}
