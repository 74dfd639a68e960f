import type { Doubt } from './doubt';
import type { Evidence } from './evidence';
import type { Score, Violation } from './verdict';

/** What each of the oracle's occasions works with. */
export interface Inquiry {
  doubt: Doubt;
  evidence: Evidence;
  score: Score;
  /** A finding with an excuse is counted under it. One without is a violation. */
  hold(finding: Violation | undefined, excuse?: string): void;
}

/** A finding stands only if it is made in every version of the books. */
export function inEvery<Version, Found>(
  versions: readonly Version[],
  find: (version: Version) => Found | undefined,
) {
  const found = versions.map(find);
  return found.every(Boolean) ? found[0] : undefined;
}
