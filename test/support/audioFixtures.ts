import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';

/** A two-second tone that ffmpeg encoded. */
export const audioFixture = (name: string) => readFileSync(`test/fixtures/sounds/${name}`);

/** A playable WAV at 8,000 bytes a second, so five minutes stay far below the size limit. */
export function wavOf(seconds: number) {
  const tone = audioFixture('tone.wav');
  const file = Buffer.concat([
    tone.subarray(0, 44),
    Buffer.alloc(seconds * 8000, tone.subarray(44)),
  ]);
  file.writeUInt32LE(file.length - 8, 4);
  file.writeUInt32LE(file.length - 44, 40);
  return file;
}
