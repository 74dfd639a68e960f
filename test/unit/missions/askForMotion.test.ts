import { describe, expect, it } from 'vitest';
import { askForMotion } from '../../../src/application/usecases/askForMotion';
import { defaultMission } from '../../../src/domain/missions/catalog';
import { launchRuntime } from '../../support/launchRuntime';
import { seedPhone } from '../../support/seedPhone';
import { createTestPhone } from '../../support/testPhone';

const ask = async (phone, type = 'walking') =>
  askForMotion(await launchRuntime(phone), defaultMission(type));

describe('asking for motion', () => {
  it.each([
    ['walking', true, 1],
    ['walking', false, 0],
    ['shake', true, 0],
    ['arithmetic', true, 0],
  ])('for %s, with a pedometer %s, prompts %i times', async (type, pedometer, prompts) => {
    const phone = createTestPhone({ motion: 'askable', pedometer });
    await ask(phone, type);
    expect(phone.motion.promptCount()).toBe(prompts);
  });

  it('never prompts over a ringing alarm', async () => {
    const phone = createTestPhone({ motion: 'askable' });
    await seedPhone(phone, { alarms: [{ hour: 7, minute: 0 }] });
    await phone.clock.advanceTo('2026-06-01T07:01');
    await ask(phone);
    expect(phone.motion.promptCount()).toBe(0);
  });

  it('does not fail with the prompt', async () => {
    const phone = createTestPhone({ motion: 'askable' });
    phone.motion.requestPermission = () => Promise.reject(new Error('no activity'));
    await expect(ask(phone)).resolves.toBeUndefined();
  });
});
