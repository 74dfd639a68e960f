import { useCallback, useEffect, useRef, useState } from 'react';
import { playSample, type Sample } from '../../../application/usecases/playSample';
import { useIsCovered } from '../../../hooks/useIsCovered';
import { useRuntime } from '../../../hooks/useRuntime';

const SAMPLE_SECONDS = 4;

interface Status {
  playingId: string | null;
  /** The sound that was asked for last, if it could not be played. */
  failedId: string | null;
}

export interface SoundSample extends Status {
  /** For the sound that is playing, this only changes its volume and the time it has left. */
  play(soundId: string, volume: number, seconds?: number): void;
  stop(): void;
}

/** Lets a screen play sounds to the sleeper. Leaving or covering the screen stops them. */
export function useSoundSample(): SoundSample {
  const runtime = useRuntime();
  const covered = useIsCovered();
  const latest = useRef<Sample | null>(null);
  const [status, setStatus] = useState<Status>({ playingId: null, failedId: null });

  const play = useCallback(
    (soundId: string, volume: number, seconds = SAMPLE_SECONDS) => {
      if (latest.current?.soundId === soundId && latest.current.adjust({ volume, seconds })) return;
      const sample = playSample(runtime, soundId, { volume, seconds });
      latest.current = sample;
      setStatus({ playingId: soundId, failedId: null });
      void sample.ended.then(({ failed }) => {
        if (latest.current !== sample) return;
        setStatus({ playingId: null, failedId: failed ? soundId : null });
      });
    },
    [runtime],
  );
  const stop = useCallback(() => latest.current?.stop(), []);
  useEffect(() => stop, [stop, covered]);

  return { ...status, play, stop };
}
