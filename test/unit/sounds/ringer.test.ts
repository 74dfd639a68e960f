import { describe, expect, it, vi } from 'vitest';
import { selectSoundingSession } from '../../../src/application/selectors/wake';
import { deleteSound } from '../../../src/application/usecases/deleteSound';
import { playSample } from '../../../src/application/usecases/playSample';
import type { AlarmDraft } from '../../../src/domain/alarms/types';
import { HOUR, MINUTE, SECOND } from '../../../src/domain/time/units';
import { dispatchOrThrow } from '../../support/seedPhone';
import { settle } from '../../support/settle';
import type { TestPhone } from '../../support/testPhone';
import { soundApp } from './soundApp';

const SEVEN = '2026-06-01T07:00';
const FALLBACK = { source: { bundledId: 'daybreak' }, volume: 0.8, loop: true };

/** An open app with an alarm for 07:00 at volume 80, by default with an imported sound. */
async function bedside(changes: Partial<AlarmDraft> = {}) {
  const app = await soundApp();
  const { phone, runtime } = app;
  const song = await app.addSound();
  await app.saveAlarm('alarm', { soundId: song.id, volume: 80, ...changes });

  async function act(type: 'wake/snooze' | 'wake/startMission' | 'mission/interact') {
    const sessionId = selectSoundingSession(runtime.store.getState())!.id;
    dispatchOrThrow(runtime.store, { type, sessionId });
    await runtime.settled();
  }

  const volume = () => phone.speaker.playing()[0]?.volume ?? 0;
  const felt = () => [phone.speaker.isAudible(), phone.handset.isVibrating()];
  return { ...app, clock: phone.clock, speaker: phone.speaker, song, act, volume, felt };
}

describe('a ring', () => {
  it.each([true, false])('loops its sound at its volume, with vibration %s', async (vibrate) => {
    const { clock, speaker, felt } = await bedside({ soundId: 'belfry', volume: 35, vibrate });
    await clock.advanceTo('2026-06-01T06:59:59');
    expect(felt()).toEqual([false, false]);
    await clock.advance(3 * MINUTE);
    expect(speaker.playing()).toEqual([
      { source: { bundledId: 'belfry' }, volume: 0.35, loop: true },
    ]);
    expect(speaker.started()).toHaveLength(1);
    expect(felt()).toEqual([true, vibrate]);
  });

  it('rests during a snooze and in the background, and returns after each', async () => {
    const { phone, clock, act, felt } = await bedside();
    await clock.advanceTo(SEVEN);
    await act('wake/snooze');
    expect(felt()).toEqual([false, false]);
    await clock.advance(5 * MINUTE);
    expect(felt()).toEqual([true, true]);
    for (const foreground of [false, true]) {
      phone.lifecycle.setForeground(foreground);
      await settle();
      expect(felt()).toEqual([foreground, foreground]);
    }
  });

  it('keeps its sound when a second alarm joins it', async () => {
    const { clock, speaker, saveAlarm } = await bedside({ soundId: 'bugle' });
    await saveAlarm('second', { minute: 1, soundId: 'klaxon' });
    await clock.advanceTo('2026-06-01T07:02');
    expect(speaker.started()).toEqual([{ bundledId: 'bugle' }]);
    expect(speaker.playing()).toHaveLength(1);
  });
});

describe('the mute', () => {
  it('lasts until 30 seconds after the last move', async () => {
    const { clock, act, felt } = await bedside();
    await clock.advanceTo(SEVEN);
    await act('wake/startMission');
    await clock.advance(20 * SECOND);
    await act('mission/interact');
    await clock.advance(30 * SECOND - 1);
    expect(felt()).toEqual([false, false]);
    await clock.advance(1);
    expect(felt()).toEqual([true, true]);
  });

  it('ends on time when the clock is set back, stays ended, and works again', async () => {
    const { runtime, clock, act, felt } = await bedside();
    await clock.advanceTo(SEVEN);
    await act('wake/startMission');
    await clock.advance(10 * SECOND);
    clock.setTime(clock.now() - HOUR);
    runtime.store.dispatch({ type: 'phone/tick' });
    await clock.advance(20 * SECOND);
    runtime.store.dispatch({ type: 'phone/tick' });
    expect(felt()).toEqual([true, true]);
    await act('mission/interact');
    expect(felt()).toEqual([false, false]);
  });

  it('is no longer for a clock that was set back in the background', async () => {
    const { phone, clock, act, felt } = await bedside();
    await clock.advanceTo(SEVEN);
    await act('wake/startMission');
    phone.lifecycle.setForeground(false);
    clock.setTime(clock.now() - HOUR);
    phone.lifecycle.setForeground(true);
    await clock.advance(30 * SECOND);
    expect(felt()).toEqual([true, true]);
  });
});

describe('the fade-in', () => {
  it('rises from audible to the set volume, and again after a snooze', async () => {
    const { clock, act, volume } = await bedside({ fadeInSeconds: 20 });
    await clock.advanceTo(SEVEN);
    expect(volume()).toBeCloseTo(0.04);
    for (let second = 0; second < 20; second++) {
      const before = volume();
      await clock.advance(SECOND);
      expect(volume()).toBeGreaterThan(before);
    }
    expect(volume()).toBe(0.8);
    await act('wake/snooze');
    await clock.advance(5 * MINUTE);
    expect(volume()).toBeCloseTo(0.04);
  });

  it('does not soften the return from a mute', async () => {
    const { clock, act, volume } = await bedside({ fadeInSeconds: 60 });
    await clock.advanceTo(SEVEN);
    await act('wake/startMission');
    await clock.advance(30 * SECOND);
    expect(volume()).toBe(0.8);
  });

  it('does not start over when the app is reopened', async () => {
    const { phone, clock, volume } = await bedside({ fadeInSeconds: 60 });
    await clock.advanceTo('2026-06-01T07:02');
    await soundApp(phone);
    expect(volume()).toBe(0.8);
  });

  it('finishes on time when the clock is set back', async () => {
    const { clock, volume } = await bedside({ fadeInSeconds: 20 });
    await clock.advanceTo(SEVEN);
    clock.setTime(clock.now() - HOUR);
    await clock.advance(20 * SECOND);
    expect(volume()).toBe(0.8);
  });
});

describe('the first bundled sound takes over', () => {
  type Files = TestPhone['soundFiles'];

  it.each([
    ['is gone', 0, (files: Files) => files.kept.clear()],
    ['no longer decodes', 0, (files: Files) => [...files.kept.keys()].forEach(files.damage)],
    [
      'cannot be looked for',
      0,
      (files: Files) => vi.spyOn(files, 'locate').mockRejectedValue(new Error('I/O')),
    ],
    [
      'is never found',
      2 * SECOND,
      (files: Files) => vi.spyOn(files, 'locate').mockReturnValue(new Promise(() => {})),
    ],
  ])('when the imported file %s', async (_, withinMs, spoil) => {
    const { phone, clock, speaker } = await bedside();
    spoil(phone.soundFiles);
    await clock.advanceTo(SEVEN);
    await clock.advance(withinMs);
    expect(speaker.playing()).toEqual([FALLBACK]);
  });

  it('when the file fails while playing', async () => {
    const { clock, speaker, song } = await bedside();
    await clock.advanceTo(SEVEN);
    expect(speaker.playing()).toMatchObject([
      { source: { uri: expect.stringContaining(song.fileUri) } },
    ]);
    speaker.failPlaying();
    expect(speaker.playing()).toEqual([FALLBACK]);
  });

  it('when the sound was deleted during a snooze', async () => {
    const { runtime, clock, speaker, song, act } = await bedside();
    await clock.advanceTo(SEVEN);
    await act('wake/snooze');
    await deleteSound(runtime, song.id);
    await clock.advance(5 * MINUTE);
    expect(speaker.playing()).toEqual([FALLBACK]);
  });

  it('and is tried again however often it fails, until the ring ends', async () => {
    const { clock, speaker, act, felt } = await bedside({ soundId: 'daybreak' });
    await clock.advanceTo(SEVEN);
    for (let failures = 0; failures < 20; failures++) {
      speaker.failPlaying();
      expect(felt()).toEqual([false, true]);
      await clock.advance(SECOND);
      expect(speaker.playing()).toEqual([FALLBACK]);
    }
    speaker.failPlaying();
    await act('wake/snooze');
    await clock.advance(MINUTE);
    expect(speaker.playing()).toEqual([]);
  });
});

describe('a sample', () => {
  const WHOLE = { volume: 50, seconds: Infinity };

  it('gives way to the next, even while its file is being looked for', async () => {
    const { runtime, speaker, song } = await bedside();
    playSample(runtime, 'bugle', WHOLE);
    playSample(runtime, song.id, WHOLE);
    playSample(runtime, 'belfry', WHOLE);
    await settle();
    expect(speaker.playing()).toEqual([
      { source: { bundledId: 'belfry' }, volume: 0.5, loop: false },
    ]);
  });

  it('gives way to a ring, and does not start during one', async () => {
    const { runtime, clock, speaker } = await bedside({ soundId: 'daybreak' });
    playSample(runtime, 'bugle', WHOLE);
    await clock.advanceTo(SEVEN);
    expect(speaker.playing()).toEqual([FALLBACK]);
    playSample(runtime, 'belfry', WHOLE);
    expect(speaker.playing()).toEqual([FALLBACK]);
  });

  it('follows a slider without starting over, and ends after its last move', async () => {
    const { runtime, clock, speaker, volume } = await bedside();
    const sample = playSample(runtime, 'bugle', { volume: 20, seconds: 4 });
    await clock.advance(3 * SECOND);
    sample.adjust({ volume: 70, seconds: 4 });
    await clock.advance(3 * SECOND);
    expect(volume()).toBe(0.7);
    await clock.advance(SECOND);
    expect(speaker.playing()).toEqual([]);
    expect(speaker.started()).toHaveLength(1);
  });

  it('reports a missing file, and plays nothing in its place', async () => {
    const { phone, runtime, speaker, song } = await bedside();
    phone.soundFiles.kept.clear();
    expect(await playSample(runtime, song.id, WHOLE).ended).toEqual({ failed: true });
    expect(speaker.started()).toEqual([]);
  });
});
