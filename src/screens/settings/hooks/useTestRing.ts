import { selectExtraRings } from '../../../application/selectors/alarms';
import type { PlannedRing } from '../../../domain/wake/types';
import { useSelector } from '../../../hooks/useSelector';

/** The test alarm that is counting down, if there is one. */
export const useTestRing = (): PlannedRing | undefined =>
  useSelector((state) => selectExtraRings(state).find(({ kind }) => kind === 'test'));
