import { useCallback } from 'react';
import { selectNextRing, selectRings } from '../../../application/selectors/alarms';
import { inspectPhone } from '../../../application/usecases/inspectPhone';
import { judgeReadiness } from '../../../domain/readiness/judge';
import type { Readiness } from '../../../domain/readiness/types';
import { usePhoneReading } from '../../../hooks/usePhoneReading';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSelector } from '../../../hooks/useSelector';

/** Null until the phone has been asked. */
export function useReadiness(everyMs?: number): [Readiness | null, inspectAgain: () => void] {
  const runtime = useRuntime();
  const rings = useSelector(selectRings);
  const arming = useSelector((state) => state.arming);
  const notifications = useSelector((state) => state.phone.notifications);
  const settings = useSelector((state) => selectNextRing(state)?.settings);
  const inspect = useCallback(() => inspectPhone(runtime, settings), [runtime, settings]);
  const [inspection, inspectAgain] = usePhoneReading(inspect, everyMs);

  const notificationsAllowed = notifications && notifications === 'granted';
  return [
    inspection && judgeReadiness({ ...arming, rings, notificationsAllowed, inspection }),
    inspectAgain,
  ];
}
