import { playerVolume } from '../../domain/sounds/volume';
import { SECOND } from '../../domain/time/units';
import type { Unsubscribe } from '../../services/types/common';
import type { Playback, SoundSource } from '../../services/types/Speaker';
import type { Runtime } from '../runtime';
import { selectSound } from '../selectors/sounds';
import { selectSoundingSession } from '../selectors/wake';
import type { State } from '../state';

export interface SampleSettings {
  /** From 0 to 100. */
  volume: number;
  /** `Infinity` plays to the end. */
  seconds: number;
}

export interface Sample {
  soundId: string;
  /** Resolves when it falls silent, to whether the sound could not be played. */
  ended: Promise<{ failed: boolean }>;
  /** Carries on with new settings. False if it has already ended. */
  adjust(settings: SampleSettings): boolean;
  stop(): void;
}

const latestSamples = new WeakMap<Runtime, Sample>();

const mustGiveWay = (state: State): boolean =>
  !state.phone.foreground || selectSoundingSession(state) !== null;

/** Plays a sound once. It gives way to the next sample, to a ring, and to leaving the app. */
export function playSample(runtime: Runtime, soundId: string, settings: SampleSettings): Sample {
  const { store } = runtime;
  const { clock, speaker, soundFiles } = runtime.services;
  let volume = 0;
  let active = true;
  let playback: Playback | undefined;
  let cancelTimer: Unsubscribe | undefined;
  let report: (outcome: { failed: boolean }) => void;
  const ended: Sample['ended'] = new Promise((resolve) => (report = resolve));
  const stop = (): void => end(false);
  const fail = (): void => end(true);
  const unsubscribe = store.subscribe(() => mustGiveWay(store.getState()) && stop());

  function end(failed: boolean): void {
    if (!active) return;
    active = false;
    unsubscribe();
    cancelTimer?.();
    playback?.stop();
    report({ failed });
  }

  function adjust(next: SampleSettings): boolean {
    if (!active) return false;
    volume = playerVolume(next.volume);
    playback?.setVolume(volume);
    cancelTimer?.();
    if (next.seconds < Infinity) cancelTimer = clock.after(next.seconds * SECOND, stop);
    return true;
  }

  function play(source: SoundSource): void {
    if (!active) return;
    playback = speaker.play(source, { volume, loop: false, onEnd: stop, onFailure: fail });
  }

  const sample: Sample = { soundId, ended, adjust, stop };
  latestSamples.get(runtime)?.stop();
  latestSamples.set(runtime, sample);
  adjust(settings);

  const sound = selectSound(store.getState(), soundId);
  if (mustGiveWay(store.getState())) stop();
  else if (typeof sound === 'string') play({ bundledId: sound });
  else soundFiles.locate(sound.fileUri).then((uri) => (uri ? play({ uri }) : fail()), fail);
  return sample;
}
