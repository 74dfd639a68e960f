import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { loopSound } from '../../../src/application/effects/soundLoop';
import type { SoundSource, Speaker } from '../../../src/services/types/Speaker';
import { createTestPhone } from '../../support/testPhone';
import * as standIn from './standInExpoAudio';

const { audio } = standIn;
const SONG = { uri: 'file:///song.mp3' };
const pass = (ms: number) => vi.advanceTimersByTimeAsync(ms);
const pauseBySystem = () => audio.players.forEach((player) => player.pause());
let speaker: Speaker;
let page: EventTarget;

async function startOn(system: standIn.System) {
  audio.reset(system);
  audio.files.set(SONG.uri, 3);
  page = new EventTarget();
  if (system === 'web') {
    vi.stubGlobal('addEventListener', (type: string, run: () => void) =>
      page.addEventListener(type, run),
    );
    vi.stubGlobal('removeEventListener', (type: string, run: () => void) =>
      page.removeEventListener(type, run),
    );
  }
  vi.stubGlobal('__DEV__', false);
  vi.resetModules();
  vi.doMock('expo-audio', () => standIn);
  vi.doMock('react-native', () => ({ Platform: { OS: system } }));
  speaker = (await import('../../../src/services/device/speaker')).deviceSpeaker;
  vi.useFakeTimers();
}

function play(source: SoundSource, loop = true) {
  const reports = { onEnd: vi.fn(), onFailure: vi.fn() };
  return { ...reports, ...speaker.play(source, { volume: 0.6, loop, ...reports }) };
}

function expectNothingLeft() {
  expect(audio.players.size).toBe(0);
  expect(vi.getTimerCount()).toBe(0);
}

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

describe.each(['android', 'ios', 'web'] as const)('the speaker on %s', (system) => {
  beforeEach(() => startOn(system));

  it('loops the bundled file at its volume, through the silent switch, until stopped', async () => {
    const ring = play({ bundledId: 'bugle' });
    await pass(60_000);
    expect([...audio.players][0].source).toMatch(/loops\/bugle\.wav$/);
    expect(audio.heard()).toEqual([0.6]);
    expect(audio.mode.interruptionMode).toBe('doNotMix');
    ring.setVolume(0.9);
    expect(audio.heard()).toEqual([0.9]);
    ring.stop();
    ring.stop();
    expectNothingLeft();
    expect(ring.onFailure).not.toHaveBeenCalled();
  });

  it('starts again within half a second of the headphones being pulled', async () => {
    play(SONG);
    await pass(1200);
    pauseBySystem();
    await pass(500);
    expect(audio.heard()).toEqual([0.6]);
  });

  it('keeps asking while it is refused', async () => {
    audio.refusing = true;
    play(SONG);
    await pass(3000);
    expect(audio.heard()).toEqual([]);
    audio.refusing = false;
    await pass(500);
    expect(audio.heard()).toEqual([0.6]);
  });

  it.each([
    ['cannot be decoded', 200, () => audio.files.clear()],
    ['never loads', 5000, () => audio.files.set(SONG.uri, 'neverLoads')],
    ['gets no player', 0, () => (audio.creationFails = true)],
  ])('reports a file that %s', async (_, withinMs, arrange) => {
    arrange();
    const ring = play(SONG);
    await pass(withinMs);
    expect(ring.onFailure).toHaveBeenCalledOnce();
    expectNothingLeft();
  });

  it('reports a file that fails while playing', async () => {
    const ring = play(SONG);
    await pass(1200);
    audio.players.forEach((player) => player.failMidway());
    await pass(5500);
    expect(ring.onFailure).toHaveBeenCalledOnce();
    expectNothingLeft();
  });

  it('ends a preview at the end of its file', async () => {
    const preview = play(SONG, false);
    await pass(2900);
    expect(preview.onEnd).not.toHaveBeenCalled();
    await pass(300);
    expect(preview.onEnd).toHaveBeenCalledOnce();
    expectNothingLeft();
  });

  it('lets a preview stay quiet when the headphones are pulled', async () => {
    const preview = play(SONG, false);
    await pass(1200);
    pauseBySystem();
    await pass(500);
    expect(preview.onEnd).toHaveBeenCalledOnce();
    expectNothingLeft();
  });

  it.each([
    [187.5, 187.5],
    [0, 0],
    ['neverLoads', null],
    [undefined, null],
  ] as const)('measures a file of length %s as %s, in silence', async (length, expected) => {
    if (length !== undefined) audio.files.set('file:///picked', length);
    const measured = speaker.measure('file:///picked');
    await pass(200);
    expect(audio.heard()).toEqual([]);
    await pass(10_000);
    expect(await measured).toBe(expected);
    expectNothingLeft();
  });
});

it('waits out a block on autoplay, and plays during the first touch', async () => {
  await startOn('web');
  audio.refusing = true;
  const ring = play(SONG);
  await pass(120_000);
  audio.refusing = false;
  page.dispatchEvent(new Event('click'));
  expect(audio.heard()).toEqual([0.6]);
  expect(ring.onFailure).not.toHaveBeenCalled();
});

it('waits for a bundled sound that a slow server is still sending', async () => {
  await startOn('web');
  audio.loadMs = 20_000;
  play({ bundledId: 'klaxon' });
  await pass(20_000);
  expect(audio.heard()).toEqual([0.6]);
});

it('gets past the silent switch even if iOS refuses the audio mode at first', async () => {
  await startOn('ios');
  audio.modeFailures = 2;
  play(SONG);
  await pass(1500);
  expect(audio.heard()).toEqual([0.6]);
});

it.each(['android', 'ios'] as const)(
  'rings again on %s after a call of any length',
  async (system) => {
    await startOn(system);
    const after = (ms: number, run: () => void) => clearTimeout.bind(null, setTimeout(run, ms));
    const services = createTestPhone().services;
    const ring = loopSound(
      { ...services, speaker, clock: { ...services.clock, after } },
      'klaxon',
      0.6,
    );
    for (let seconds = 1; seconds <= 40; seconds++) {
      audio.refusing = true;
      pauseBySystem();
      await pass(seconds * 1000);
      audio.refusing = false;
      await pass(1700);
      expect(audio.heard()).toEqual([0.6]);
      if (system === 'android') expect([...audio.players][0].source).toMatch(/klaxon/);
    }
    ring.stop();
    expectNothingLeft();
  },
);
