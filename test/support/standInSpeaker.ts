import type { PlayOptions, SoundSource } from '../../src/services/types/Speaker';
import type { StandInSoundFiles } from './standInSoundFiles';

type Voice = PlayOptions & { source: SoundSource };

export function createStandInSpeaker(files: StandInSoundFiles) {
  const voices = new Set<Voice>();
  const started: SoundSource[] = [];

  function fail(voice: Voice) {
    if (voices.delete(voice)) voice.onFailure?.();
  }

  return {
    play(source: SoundSource, options: PlayOptions) {
      const voice = { ...options, source };
      voices.add(voice);
      started.push(source);
      if ('uri' in source && files.durationAt(source.uri) === null) {
        void Promise.resolve(voice).then(fail);
      }
      return {
        setVolume(volume: number) {
          voice.volume = volume;
        },
        stop: () => void voices.delete(voice),
      };
    },
    measure: async (uri: string) => files.durationAt(uri),

    playing: () => [...voices].map(({ source, volume, loop }) => ({ source, volume, loop })),
    isAudible: () => [...voices].some(({ volume }) => volume > 0),
    /** Every source that was ever played, oldest first. */
    started: () => [...started],
    /** Lets the sounds that do not loop reach their end. */
    finishPlaying() {
      for (const voice of [...voices].filter(({ loop }) => !loop)) {
        voices.delete(voice);
        voice.onEnd?.();
      }
    },
    failPlaying: () => [...voices].forEach(fail),
    forgetApp: () => voices.clear(),
  };
}
