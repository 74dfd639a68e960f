import { fadeShare, playerVolume } from '../../domain/sounds/volume';
import type { Instant } from '../../domain/time/types';
import { SECOND } from '../../domain/time/units';
import { MUTE_MS, ringTimeOf } from '../../domain/wake/rules';
import type { WakeSession } from '../../domain/wake/types';
import type { Unsubscribe } from '../../services/types/common';
import type { Services } from '../../services/types/Services';
import { selectSound } from '../selectors/sounds';
import {
  selectMutedUntil,
  selectRingStrength,
  selectSoundingSession,
  type RingStrength,
} from '../selectors/wake';
import type { Store } from '../store';
import { loopSound } from './soundLoop';

const FADE_STEP_MS = 250;

/** The end of each snooze is a ring of its own. */
const ringKey = ({ id, snoozeCount }: WakeSession): string => `${id}/${snoozeCount}`;

/** Sounds and vibrates for as long as the state says that an alarm rings in the open app. */
export function startRinger(store: Store, services: Services): Unsubscribe {
  const { clock, handset } = services;
  let ringing: { key: string; stop: Unsubscribe } | null = null;
  let mute: { until: Instant; cancel: Unsubscribe } | null = null;
  /** The end of a mute that has had its time, though a clock set back may say otherwise. */
  let spentMute: Instant | null = null;
  let lastMutedKey: string | null = null;

  function ring(session: WakeSession, strength: RingStrength, fadeMs: number): Unsubscribe {
    const { soundId } = session.settings;
    const { volume, vibrate } = strength;
    const startedAt = ringTimeOf(session);
    let elapsedMs = Math.max(0, clock.now() - startedAt);
    let cancelStep: Unsubscribe | undefined;
    const level = (): number => playerVolume(volume) * fadeShare(elapsedMs, fadeMs);
    const loop = loopSound(services, selectSound(store.getState(), soundId), level());
    const stopVibrating = vibrate ? handset.vibrate() : undefined;

    function fadeOn(): void {
      if (elapsedMs >= fadeMs) return;
      cancelStep = clock.after(FADE_STEP_MS, () => {
        elapsedMs = Math.max(elapsedMs + FADE_STEP_MS, clock.now() - startedAt);
        loop.setVolume(level());
        fadeOn();
      });
    }

    fadeOn();
    return () => {
      cancelStep?.();
      loop.stop();
      stopVibrating?.();
    };
  }

  function muteUntil(until: Instant | null): void {
    const leftMs = until === null || until === spentMute ? 0 : until - clock.now();
    if (leftMs > 0 && mute?.until === until) return;
    mute?.cancel();
    mute = null;
    if (until === null) return;
    if (leftMs <= 0) {
      spentMute = until;
      return;
    }
    const cancel = clock.after(Math.min(leftMs, MUTE_MS), () => {
      spentMute = until;
      followState();
    });
    mute = { until, cancel };
  }

  function ringFor(session: WakeSession | null): void {
    const strength = selectRingStrength(store.getState());
    const key = [session && ringKey(session), strength.volume, strength.vibrate].join();
    if (ringing?.key === key) return;
    ringing?.stop();
    ringing = null;
    if (!session) return;
    const fadeMs = ringKey(session) === lastMutedKey ? 0 : session.settings.fadeInSeconds * SECOND;
    ringing = { key, stop: ring(session, strength, fadeMs) };
  }

  function followState(): void {
    const state = store.getState();
    const session = state.phone.foreground ? selectSoundingSession(state) : null;
    muteUntil(session && selectMutedUntil(state));
    if (session && mute) lastMutedKey = ringKey(session);
    ringFor(mute ? null : session);
  }

  const unsubscribe = store.subscribe(followState);
  followState();
  return () => {
    unsubscribe();
    muteUntil(null);
    ringFor(null);
  };
}
