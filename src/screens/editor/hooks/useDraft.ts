import { useCallback, useState } from 'react';
import { draftOf, newDraft } from '../../../domain/alarms/draft';
import type { AlarmDraft } from '../../../domain/alarms/types';
import { useSelector } from '../../../hooks/useSelector';

export type ChangeDraft = (changes: Partial<AlarmDraft>) => void;

export interface DraftState {
  draft: AlarmDraft;
  isDirty: boolean;
  change: ChangeDraft;
  reset: () => void;
}

/**
 * The sleeper's changes, laid over an alarm or over the defaults. What they have not touched follows
 * the alarm, which can change meanwhile: its sound can be deleted, and its date can pass.
 */
export function useDraft(sourceId: string | undefined): DraftState {
  const preferences = useSelector((state) => state.preferences);
  const stored = useSelector((state) => state.alarms[sourceId ?? '']);
  const [changes, setChanges] = useState<Partial<AlarmDraft>>({});

  // A deleted alarm stays in its editor while that slides away.
  const [source, setSource] = useState(stored);
  if (stored && stored !== source) setSource(stored);

  const base = source ? draftOf(source) : newDraft(preferences);
  const draft = { ...base, ...changes };
  return {
    draft,
    isDirty: JSON.stringify(draft) !== JSON.stringify(base),
    change: useCallback((more) => setChanges((before) => ({ ...before, ...more })), []),
    reset: useCallback(() => setChanges({}), []),
  };
}
