import type { Speaker } from '../types/Speaker';
import { openPlayer } from './audioPlayer';
import { startPlayback } from './playback';

const LOAD_TIMEOUT_MS = 10_000;
/** A player can be ready a moment before it knows the length. */
const LENGTH_TIMEOUT_MS = 500;

function readLength(uri: string): Promise<number | null> {
  return new Promise((resolve) => {
    const { player, close } = openPlayer({ uri }, ({ error, isLoaded, duration }) => {
      if (error) settle(null);
      else if (isLoaded && duration > 0) settle(duration);
      else if (isLoaded) timers.push(setTimeout(() => settle(player.duration), LENGTH_TIMEOUT_MS));
    });
    const timers = [setTimeout(() => settle(null), LOAD_TIMEOUT_MS)];

    function settle(seconds: number | null): void {
      timers.forEach((timer) => clearTimeout(timer));
      close();
      resolve(seconds);
    }
  });
}

export const deviceSpeaker: Speaker = {
  play(source, options) {
    try {
      return startPlayback(source, options);
    } catch {
      const report = setTimeout(() => options.onFailure?.(), 0);
      return { setVolume: () => undefined, stop: () => clearTimeout(report) };
    }
  },
  measure: (uri) => readLength(uri).catch(() => null),
};
