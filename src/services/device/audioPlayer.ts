import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';
import belfry from '../../../assets/sounds/loops/belfry.wav';
import bugle from '../../../assets/sounds/loops/bugle.wav';
import daybreak from '../../../assets/sounds/loops/daybreak.wav';
import dewdrops from '../../../assets/sounds/loops/dewdrops.wav';
import klaxon from '../../../assets/sounds/loops/klaxon.wav';
import marimba from '../../../assets/sounds/loops/marimba.wav';
import type { SoundSource } from '../types/Speaker';

const LOOPS = { daybreak, dewdrops, marimba, belfry, bugle, klaxon };

interface OpenPlayer {
  player: AudioPlayer;
  /** Safe to call twice. Any use of the player after it throws. */
  close(): void;
}

export function openPlayer(
  source: SoundSource,
  onStatus: (status: AudioStatus) => void,
): OpenPlayer {
  const player = createAudioPlayer('uri' in source ? source : LOOPS[source.bundledId], {
    // Otherwise iOS ends the audio session just after the previous sound stops, under this one.
    keepAudioSessionActive: true,
  });
  const subscription = player.addListener('playbackStatusUpdate', onStatus);
  let open = true;
  return {
    player,
    close() {
      if (!open) return;
      open = false;
      subscription.remove();
      player.pause();
      player.release();
    },
  };
}
