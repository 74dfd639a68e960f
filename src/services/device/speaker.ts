import { setAudioModeAsync, type AudioMode } from 'expo-audio';
import type { Speaker } from '../types/Speaker';
import { openPlayer } from './audioPlayer';
import { startPlayback } from './playback';

/** Given whole, since iOS takes a missing `playsInSilentMode` as false. */
const ALARM_AUDIO_MODE: AudioMode = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
  allowsRecording: false,
  allowsBackgroundRecording: false,
};
const LOAD_TIMEOUT_MS = 10_000;
/** A player can be ready a moment before it knows the length. */
const LENGTH_TIMEOUT_MS = 500;

let audioMode: Promise<void> | null = null;

/** Once is enough, and on Android each call also resets the routing of a phone call. */
function enterAlarmMode(): void {
  audioMode ??= setAudioModeAsync(ALARM_AUDIO_MODE).catch(() => {
    audioMode = null;
  });
}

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
    // Not awaited: the mode also applies to a sound that has begun, and a ring waits for nothing.
    enterAlarmMode();
    try {
      return startPlayback(source, options);
    } catch {
      const report = setTimeout(() => options.onFailure?.(), 0);
      return { setVolume: () => undefined, stop: () => clearTimeout(report) };
    }
  },
  measure: (uri) => readLength(uri).catch(() => null),
};
