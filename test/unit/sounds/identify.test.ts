import { Buffer } from 'node:buffer';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { identifyAudio } from '../../../src/domain/sounds/identify';
import { audioFixture } from '../../support/audioFixtures';
import { seededRandom } from '../../support/seededRandom';

const FORMATS = {
  'cover-art.mp3': 'mp3',
  'bare-vbr.mp3': 'mp3',
  'tone.aac': 'aac',
  'tone.m4a': 'm4a',
  'tone.wav': 'wav',
  'tone.flac': 'flac',
  'tone.ogg': 'ogg',
  'tone.opus': 'ogg',
};

it.each(Object.entries(FORMATS))('knows %s as %s', (name, format) => {
  expect(identifyAudio(audioFixture(name))?.format).toBe(format);
});

// The frames were counted by ffprobe.
it.each([
  ['cover-art.mp3', (58 * 576) / 16000],
  ['bare-vbr.mp3', (78 * 1152) / 44100],
  ['tone.aac', (33 * 1024) / 16000],
])('adds up the frames of %s', (name, seconds) => {
  expect(identifyAudio(audioFixture(name))?.seconds).toBeCloseTo(seconds, 1);
});

it('counts across padding and the tags of files that were joined', () => {
  const part = audioFixture('cover-art.mp3');
  const joined = Buffer.concat([Buffer.alloc(700), part, part, Buffer.from('TAG'.padEnd(128))]);
  expect(identifyAudio(joined)?.seconds).toBeCloseTo(2 * identifyAudio(part)!.seconds!, 5);
});

it('takes a recorder’s M4A that is branded as plain MP4', () => {
  const file = audioFixture('tone.m4a');
  file.write('mp42', 8);
  expect(identifyAudio(file)?.format).toBe('m4a');
});

it('finds no audio in text, a silent video or ten megabytes of noise', () => {
  const random = seededRandom(1);
  expect(identifyAudio(Buffer.from('<html>Not found</html>'))).toBeNull();
  expect(identifyAudio(audioFixture('silent-video.mp4'))).toBeNull();
  expect(identifyAudio(new Uint8Array(10_000_000).map(() => random() * 256))).toBeNull();
});

it('still knows the format of a file that is cut short', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.entries(FORMATS)),
      fc.integer({ min: 1000, max: 3000 }),
      ([name, format], length) => {
        expect(identifyAudio(audioFixture(name).subarray(0, length))?.format).toBe(format);
      },
    ),
  );
});
