import { setAudioModeAsync, type AudioMode } from 'expo-audio';

/** Given whole, since iOS takes a missing `playsInSilentMode` as false. */
const ALARM_AUDIO_MODE: AudioMode = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
  allowsRecording: false,
  allowsBackgroundRecording: false,
};

let audioMode: Promise<void> | null = null;

/**
 * Nothing waits for it, since the mode also applies to a sound that has begun. It is repeated only
 * after a failure: on Android each call also resets the routing of a phone call.
 */
export function enterAlarmMode(): void {
  audioMode ??= setAudioModeAsync(ALARM_AUDIO_MODE).catch(() => {
    audioMode = null;
  });
}
