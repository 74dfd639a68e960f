import type { EventType, WakeSession } from '../wake/types';
import { upAt } from './report';

export const PHASE_KINDS = ['ringing', 'snoozing', 'mission'] as const;

export type PhaseKind = (typeof PHASE_KINDS)[number];

export interface Phase {
  kind: PhaseKind;
  ms: number;
}

const BEGUN_BY: Partial<Record<EventType, PhaseKind>> = {
  rang: 'ringing',
  snoozed: 'snoozing',
  missionStarted: 'mission',
};

/** A completed morning from its ring to its end, in order and without gaps. */
export function phasesOf(report: WakeSession): Phase[] {
  const end = upAt(report);
  if (end === null) return [];
  const starts = report.events
    .flatMap(({ type, at }) => {
      const kind = BEGUN_BY[type];
      return kind ? { kind, at } : [];
    })
    .filter(({ kind }, index, all) => kind !== all[index - 1]?.kind);
  return starts
    .map(({ kind, at }, index) => ({ kind, ms: (starts[index + 1]?.at ?? end) - at }))
    .filter(({ ms }) => ms > 0);
}

export const totalMs = (phases: readonly Phase[], kind: PhaseKind): number =>
  phases.reduce((total, phase) => total + (phase.kind === kind ? phase.ms : 0), 0);
