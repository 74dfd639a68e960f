import fs from 'node:fs';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';

import { addScore, blankScore } from './oracle/verdict';
import type { PhoneKind } from './phone/notifications';
import { lives } from './sleeper/life';
import { live } from './sleeper/live';
import { BREAKAGES } from './soak/breakages';

vi.mock('expo-notifications', () => import('./phone/modules/expoNotifications'));
vi.mock('react-native', () => import('./phone/modules/reactNative'));

it.each<PhoneKind>(['android', 'ios'])('keeps its promises to sleepers on %s', async (kind) => {
  const total = blankScore();
  await fc.assert(
    fc.asyncProperty(lives(30), async (life) => addScore(total, await live(kind, life))),
    { numRuns: 12 },
  );
  expect(total.lived['rings on time']).toBeGreaterThan(100);
  expect(total.lived['killed at an await']).toBeGreaterThan(10);
});

it.each(Object.entries(BREAKAGES))('can still apply “%s”', (_name, { file, find }) => {
  expect(fs.readFileSync(file, 'utf8').split(find)).toHaveLength(2);
});

it('has an oracle that shares no code with the app', () => {
  const folder = 'test/simulation/oracle';
  const borrowing = fs
    .readdirSync(folder)
    .filter((file) => fs.readFileSync(`${folder}/${file}`, 'utf8').match(/\/(src|sleeper)\//));
  expect(borrowing).toEqual([]);
});
