import { createOracle } from '../oracle/oracle';
import { blankScore, count } from '../oracle/verdict';
import type { PhoneKind } from '../phone/notifications';
import { createPhone } from '../phone/phone';
import { DAY } from '../phone/time';
import { createHands, throwIfViolated } from './hands';
import type { Life, PhoneDeed, Step, Visit } from './life';
import { doToPhone } from './phoneDeeds';
import { payVisit } from './visit';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const TOO_MANY_ALARMS = 3;

const calmVisit = (...steps: object[]) =>
  ({ type: 'visit', by: 'tap', steps: steps as Step[], leave: 'lock' }) as Visit;

const GET_UP = { afterMs: 20_000, deed: calmVisit({ type: 'getUp' }) };

/** Lives a life on one kind of phone, and throws at the first broken promise. */
export async function live(kind: PhoneKind, life: Life) {
  const score = blankScore();
  const phone = createPhone({ kind, ...life });
  const oracle = createOracle(phone, score);
  const hands = createHands(phone, oracle);
  const { time } = phone;
  let roused = false;
  phone.onEvent((event) => {
    roused ||= event.type === 'delivery' && 'sound' in event.delivery;
  });

  async function act(deed: Visit | PhoneDeed) {
    count(score.lived, deed.type);
    await (deed.type === 'visit'
      ? payVisit(hands, deed, score)
      : doToPhone(hands, deed, life.startAt));
    throwIfViolated(oracle, phone);
    roused = false;
  }

  /** Keeps the life one of mornings: a sleeper has a daily alarm, and now and then clears out. */
  async function keepHouse(dayNumber: number) {
    const alarms = Object.values(oracle.books().alarms);
    if (alarms.length >= TOO_MANY_ALARMS && dayNumber % 2 === 0) {
      await act(calmVisit({ type: 'clearOut' }));
    } else if (!alarms.some(({ on, weekdays }) => on && weekdays.length === EVERY_DAY.length)) {
      await act(calmVisit({ type: 'add', setting: { ...life.usualAlarm, weekdays: EVERY_DAY } }));
    }
  }

  for (const [dayNumber, day] of life.days.entries()) {
    const dayEnd = time.elapsed + DAY;
    const reactions = [...day.reactions];
    const listens = () => reactions.length > 0 || !day.sleepsThrough;

    async function sleepFor(ms: number) {
      const end = Math.min(time.elapsed + ms, dayEnd);
      while (time.elapsed < end) {
        await phone.pass(end - time.elapsed, () => roused && listens());
        if (!roused || !listens()) continue;
        const { afterMs, deed } = reactions.shift() ?? GET_UP;
        await phone.pass(afterMs);
        await act(deed);
      }
    }

    await keepHouse(dayNumber);
    for (const { when, deed } of day.errands) {
      await sleepFor(
        'afterMs' in when ? when.afterMs : oracle.nextRingAt() - when.beforeRingMs - time.now,
      );
      await act(deed);
    }
    await sleepFor(DAY);
    await phone.pass(day.daysAway * DAY);
    throwIfViolated(oracle, phone);
    count(score.lived, 'mornings');
  }

  // Whatever was left in doubt is settled by a last look.
  await act(calmVisit());
  return score;
}
