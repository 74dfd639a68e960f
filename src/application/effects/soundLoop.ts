import { FIRST_SOUND_ID, type BundledSoundId } from '../../domain/sounds/bundled';
import type { Sound } from '../../domain/sounds/types';
import { SECOND } from '../../domain/time/units';
import type { Unsubscribe } from '../../services/types/common';
import type { Services } from '../../services/types/Services';
import type { Playback, SoundSource } from '../../services/types/Speaker';

const LOCATE_TIMEOUT_MS = 2 * SECOND;
const RETRY_MS = SECOND;

/**
 * Loops a sound until stopped, whatever goes wrong. The first bundled sound stands in for one that
 * fails. If that fails too the fault is not the file's, so both are tried again.
 */
export function loopSound(
  { clock, speaker, soundFiles }: Services,
  sound: Sound | BundledSoundId,
  startVolume: number,
): Playback {
  let volume = startVolume;
  let playback: Playback | undefined;
  let cancelWait: Unsubscribe | undefined;
  let attempt = 0;

  /** Ends the attempt under way, so that its late answers are ignored. */
  function endAttempt(): number {
    cancelWait?.();
    playback?.stop();
    playback = undefined;
    return ++attempt;
  }

  function play(source: SoundSource, recover: () => void): void {
    const own = endAttempt();
    const onFailure = (): void => {
      if (own === attempt) recover();
    };
    const started = speaker.play(source, { volume, loop: true, onFailure });
    if (own === attempt) playback = started;
  }

  function playChosen(): void {
    if (sound === FIRST_SOUND_ID) playFallback();
    else if (typeof sound === 'string') play({ bundledId: sound }, playFallback);
    else void playImported(sound);
  }

  async function playImported({ fileUri }: Sound): Promise<void> {
    const own = endAttempt();
    cancelWait = clock.after(LOCATE_TIMEOUT_MS, playFallback);
    const uri = await soundFiles.locate(fileUri).catch(() => null);
    if (own !== attempt) return;
    if (uri) play({ uri }, playFallback);
    else playFallback();
  }

  function playFallback(): void {
    play({ bundledId: FIRST_SOUND_ID }, () => {
      endAttempt();
      cancelWait = clock.after(RETRY_MS, playChosen);
    });
  }

  playChosen();
  return {
    stop: endAttempt,
    setVolume(next) {
      volume = next;
      playback?.setVolume(next);
    },
  };
}
