import type { BundledSoundId } from '../../domain/sounds/bundled';

export type SoundSource = { bundledId: BundledSoundId } | { uri: string };

export interface PlayOptions {
  /** From 0 to 1. */
  volume: number;
  /** A loop insists: it starts again whenever the system pauses it. */
  loop: boolean;
  /** A sound that does not loop has finished, or the system has paused it. */
  onEnd?: () => void;
  /** The source could not be loaded, or failed or stuck while playing. It has been stopped. */
  onFailure?: () => void;
}

export interface Playback {
  setVolume(volume: number): void;
  stop(): void;
}

export interface Speaker {
  play(source: SoundSource, options: PlayOptions): Playback;
  /** A file's length in seconds: 0 if it plays but does not say, null if it cannot be decoded. */
  measure(uri: string): Promise<number | null>;
}
