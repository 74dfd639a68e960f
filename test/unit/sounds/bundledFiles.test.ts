import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { crests, loudness, peak, speakerShare } from '../../../dev/sounds/meters';
import { around, SAMPLE_RATE, signalOf, TAU, type Signal } from '../../../dev/sounds/signal';
import { decodeWav } from '../../../dev/sounds/wav';
import { BUNDLED_SOUND_IDS, LOOP_SECONDS } from '../../../src/domain/sounds/bundled';

const read = (name: string) => readFileSync(`assets/sounds/${name}.wav`);
const sine = (hertz: number, seconds = 2) =>
  signalOf(seconds, (time) => Math.sin(TAU * hertz * time));

/** A click has energy up to the top of the band, where the music has none: this reads it there. */
function clickAtSeam(loop: Signal) {
  const REACH = 64;
  let sum = 0;
  for (let index = -REACH; index <= REACH; index++) {
    sum += around(loop, index) * (-1) ** index * Math.cos((Math.PI * index) / (2 * REACH)) ** 4;
  }
  return 2 * Math.abs(sum);
}

it('has meters that agree with known signals', () => {
  expect(Math.abs(loudness(sine(997)) + 3.01)).toBeLessThan(0.1);
  expect(speakerShare(sine(1500))).toBeGreaterThan(0.98);
  expect(speakerShare(sine(200))).toBeLessThan(0.01);
  expect(clickAtSeam(sine(1000))).toBeLessThan(0.001);
  expect(clickAtSeam(sine(1000, 2.00025))).toBeGreaterThan(0.5);
});

it('keeps the six loops within 1.35 MB', () => {
  const sizes = BUNDLED_SOUND_IDS.map((id) => read(`loops/${id}`).length);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(1_350_000);
});

describe.each(BUNDLED_SOUND_IDS)('%s', (id) => {
  const loop = decodeWav(read(`loops/${id}`));

  it('has a notification sound of 25 to 29 seconds of PCM', () => {
    const file = read(id);
    expect(file.toString('latin1', 8, 12)).toBe('WAVE');
    expect(file.readUInt16LE(20)).toBe(1);
    const seconds = file.readUInt32LE(40) / file.readUInt32LE(28);
    expect(seconds).toBeGreaterThanOrEqual(25);
    expect(seconds).toBeLessThanOrEqual(29);
  });

  it('is as loud as the others and unclipped, in both files', () => {
    for (const signal of [loop, decodeWav(read(id))]) {
      expect(Math.abs(loudness(signal) + 10)).toBeLessThan(0.3);
      expect(peak(signal)).toBeLessThan(-1);
    }
    expect(peak(crests(loop))).toBeLessThan(-1);
  });

  it('is strongest where a phone’s speaker is', () => {
    expect(speakerShare(loop)).toBeGreaterThan(0.9);
  });

  it('loops without a click, at the length that the picker shows', () => {
    expect(loop.length / SAMPLE_RATE).toBe(LOOP_SECONDS[id]);
    expect(Math.abs(loop[0])).toBeLessThan(0.005);
    expect(clickAtSeam(loop)).toBeLessThan(0.005);
  });
});
