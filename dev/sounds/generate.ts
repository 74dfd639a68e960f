import { writeFileSync } from 'node:fs';
import { BUNDLED_SOUND_IDS, LOOP_SECONDS } from '../../src/domain/sounds/bundled';
import { master, notificationCut } from './master';
import { crests, loudness, peak, speakerShare } from './meters';
import { perform } from './perform';
import { SCORES } from './scores';
import { SAMPLE_RATE } from './signal';
import { encodeWav } from './wav';

const figures = BUNDLED_SOUND_IDS.map((id) => {
  const loop = master(perform(SCORES[id], LOOP_SECONDS[id]));
  const notification = notificationCut(loop);
  writeFileSync(`assets/sounds/loops/${id}.wav`, encodeWav(loop));
  writeFileSync(`assets/sounds/${id}.wav`, encodeWav(notification));
  return {
    sound: id,
    'loop, s': LOOP_SECONDS[id],
    'notification, s': notification.length / SAMPLE_RATE,
    LUFS: loudness(loop).toFixed(1),
    'true peak, dB': peak(crests(loop)).toFixed(1),
    '0.5 to 5 kHz, %': Math.round(100 * speakerShare(loop)),
  };
});

console.table(figures);
