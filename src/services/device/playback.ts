import type { AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';
import type { Playback, PlayOptions, SoundSource } from '../types/Speaker';
import { enterAlarmMode } from './audioMode';
import { openPlayer } from './audioPlayer';

const CHECK_EVERY_MS = 500;
const STUCK_AFTER_MS = 5000;
/** A browser or a development build downloads a bundled sound, and starting over only delays it. */
const DOWNLOAD_TIMEOUT_MS = 30_000;

/**
 * Plays a sound and keeps watch on its position. Events are not enough: iOS sends none when a file
 * stops decoding half way, and Android's `play()` returns quietly when it is refused audio focus.
 */
export function startPlayback(source: SoundSource, options: PlayOptions): Playback {
  const { player, close } = openPlayer(source, onStatus);
  let downloading = 'bundledId' in source && (Platform.OS === 'web' || __DEV__);
  let position = 0;
  let stillForMs = 0;

  enterAlarmMode();
  player.loop = options.loop;
  player.volume = options.volume;
  player.play();
  const watch = setInterval(check, CHECK_EVERY_MS);
  // Safari lifts its block on autoplay only for a call made during a gesture.
  if (Platform.OS === 'web' && options.loop) globalThis.addEventListener('click', resume, true);

  function resume(): void {
    if (!player.playing) player.play();
  }

  function onStatus({ error, isLoaded, didJustFinish }: AudioStatus): void {
    const autoplayBlocked = Platform.OS === 'web' && error && isLoaded;
    if (autoplayBlocked) stillForMs = 0;
    else if (error) finish(options.onFailure);
    else if (didJustFinish && !options.loop) finish(options.onEnd);
  }

  /** Android reports every failure, so there a ready player that will not start is only held up. */
  function awaitsFocus(): boolean {
    return Platform.OS === 'android' && player.isLoaded && !player.playing;
  }

  function check(): void {
    enterAlarmMode();
    const { currentTime } = player;
    stillForMs = currentTime !== position || awaitsFocus() ? 0 : stillForMs + CHECK_EVERY_MS;
    position = currentTime;
    downloading &&= position === 0;
    if (stillForMs >= (downloading ? DOWNLOAD_TIMEOUT_MS : STUCK_AFTER_MS))
      finish(options.onFailure);
    else if (options.loop) resume();
    else if (position > 0 && !player.playing) finish(options.onEnd);
  }

  function stop(): void {
    clearInterval(watch);
    if (Platform.OS === 'web') globalThis.removeEventListener('click', resume, true);
    close();
  }

  function finish(report?: () => void): void {
    stop();
    report?.();
  }

  return {
    stop,
    setVolume(volume) {
      player.volume = volume;
    },
  };
}
