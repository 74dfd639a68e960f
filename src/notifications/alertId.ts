import type { Instant } from '../domain/time/types';

/** `prompt` asks "Still awake?"; `notice` asks to open the app before the armed rings run out. */
export type AlertKind = 'ring' | 'followUp' | 'prompt' | 'notice';

interface AlertIdentity {
  kind: AlertKind;
  at: Instant;
  sessionId: string | null;
}

/** An id says what its alert is, so the phone's lists can be read without any stored record. */
export const alertIdOf = ({ kind, at, sessionId }: AlertIdentity): string =>
  `${kind}~${at}~${sessionId ?? ''}`;

export function parseAlertId(id: string): AlertIdentity {
  const [kind, at, ...rest] = id.split('~');
  return { kind: kind as AlertKind, at: Number(at), sessionId: rest.join('~') || null };
}
