import type { BundledSoundId } from '../../domain/sounds/bundled';

export type SoundSource = { bundledId: BundledSoundId } | { uri: string };

export interface PlayOptions {
  /** From 0 to 1. */
  volume: number;
  /** A loop insists: it starts again whenever the system pauses it. */
  loop: boolean;
  onEnd?: () => void;
  /** The source could not be loaded, or failed while playing. */
  onFailure?: () => void;
}

export interface Playback {
  setVolume(volume: number): void;
  stop(): void;
}

export interface Speaker {
  play(source: SoundSource, options: PlayOptions): Playback;
  /** A file's length in seconds, or null if the platform cannot decode it. */
  measure(uri: string): Promise<number | null>;
}
