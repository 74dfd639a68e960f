import { crests, loudness } from './meters';
import { around, ease, fromDecibels, samplesIn, type Signal } from './signal';

const TARGET_LUFS = -10;
const CEILING = fromDecibels(-1.3);
const LOOK_AHEAD = samplesIn(0.003);
const RECOVERY = 1 / samplesIn(0.06);
/** iOS plays its default in place of a notification sound of 30 seconds or more. */
const LONGEST_NOTIFICATION = samplesIn(29);

/** The gain that ducks each crest under the ceiling, smoothly, so that nothing is clipped. */
function limiterGains(heights: Signal, drive: number): Signal {
  const allowed = heights.map((height) => Math.min(1, CEILING / (height * drive)));
  const held = new Float64Array(allowed.length);
  let gain = 1;
  // The second lap starts from the gain at which the loop ends.
  for (let index = 0; index < 2 * held.length; index++) {
    gain += (1 - gain) * RECOVERY;
    for (let ahead = 0; ahead <= LOOK_AHEAD; ahead++) {
      gain = Math.min(gain, around(allowed, index + ahead));
    }
    held[index % held.length] = gain;
  }
  return held.map((_, index) => {
    let sum = 0;
    for (let back = 0; back < LOOK_AHEAD; back++) sum += around(held, index - back);
    return sum / LOOK_AHEAD;
  });
}

/** Turns the loop to begin at its quietest sample just before the first note, so it starts clean. */
function startAtRest(loop: Signal): Signal {
  let start = 0;
  for (let index = -samplesIn(0.01); index < 0; index++) {
    if (Math.abs(around(loop, index)) < Math.abs(around(loop, start))) start = index;
  }
  return loop.map((_, index) => around(loop, start + index));
}

/** Brings a loop to the loudness that all the sounds share. */
export function master(loop: Signal): Signal {
  const heights = crests(loop);
  let drive = fromDecibels(TARGET_LUFS - loudness(loop));
  for (let pass = 0; pass < 30; pass++) {
    const limited = limiterGains(heights, drive).map((gain, index) => gain * drive * loop[index]);
    const shortfall = TARGET_LUFS - loudness(limited);
    if (Math.abs(shortfall) < 0.03) return startAtRest(limited);
    drive *= fromDecibels(shortfall);
  }
  throw new Error(`The score is too sparse to reach ${TARGET_LUFS} LUFS`);
}

/** As many whole turns of the loop as a notification may play, with a soft end. */
export function notificationCut(loop: Signal): Signal {
  const length = loop.length * Math.floor(LONGEST_NOTIFICATION / loop.length);
  return Float64Array.from(
    { length },
    (_, index) => around(loop, index) * ease((length - 1 - index) / samplesIn(0.2)),
  );
}
