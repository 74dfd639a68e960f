import { withEntities, withoutIds } from '../../domain/byId';
import { applyOutcome } from '../../domain/progress/rewards';
import type { Outcome, Progress } from '../../domain/progress/types';
import { isOpen } from '../../domain/wake/rules';
import { endedBy } from '../../domain/wake/session';
import type { State } from '../state';

/** Older ones live on in the tally. These keep a clock that is set back from replaying a ring. */
const KEPT_OUTCOMES = 250;

const inSequence = (outcomes: readonly Outcome[]): Outcome[] =>
  [...outcomes].sort((a, b) => a.sequence - b.sequence);

/** Records outcomes, ends their sessions and counts them. Doing so twice changes nothing. */
export function withOutcomes(state: State, added: readonly Outcome[]): State {
  if (added.length === 0) return state;
  const ended = added.flatMap((outcome) => {
    const session = state.sessions[outcome.id];
    return session && isOpen(session) ? endedBy(session, outcome) : [];
  });
  const outcomes = withEntities(state.outcomes, added);
  const oldest = inSequence(Object.values(outcomes)).slice(0, -KEPT_OUTCOMES);
  return {
    ...state,
    ...inSequence(added).reduce<Progress>(applyOutcome, state),
    sessions: withEntities(state.sessions, ended),
    outcomes: withoutIds(
      outcomes,
      oldest.map(({ id }) => id),
    ),
  };
}
