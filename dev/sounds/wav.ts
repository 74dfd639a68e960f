import { Buffer } from 'node:buffer';
import { SAMPLE_RATE, type Signal } from './signal';

const HEADER_SIZE = 44;
const FULL_SCALE = 32767;

/** One channel of 16-bit PCM. */
export function encodeWav(signal: Signal): Buffer {
  const file = Buffer.alloc(HEADER_SIZE + 2 * signal.length);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // size of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // channels
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(2 * SAMPLE_RATE, 28); // bytes a second
  file.writeUInt16LE(2, 32); // bytes a sample
  file.writeUInt16LE(16, 34); // bits a sample
  file.write('data', 36);
  file.writeUInt32LE(2 * signal.length, 40);
  signal.forEach((value, index) => {
    file.writeInt16LE(Math.round(value * FULL_SCALE), HEADER_SIZE + 2 * index);
  });
  return file;
}

/** Reads what `encodeWav` writes. */
export const decodeWav = (file: Buffer): Signal =>
  Float64Array.from(
    { length: (file.length - HEADER_SIZE) / 2 },
    (_, index) => file.readInt16LE(HEADER_SIZE + 2 * index) / FULL_SCALE,
  );
