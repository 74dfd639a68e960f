// npm run soak [-- --lives 2500 --first 0 --workers 4]
import { availableParallelism } from 'node:os';
import process from 'node:process';
import { parseArgs } from 'node:util';

import { addScore, blankScore } from '../oracle/verdict';
import { bundleWorker } from './bundle';
import { assignments, liveAll, MORNINGS_PER_LIFE } from './pool';

const MORNINGS_PER_KIND = 100_000;

const DEFAULTS = {
  lives: (2 * MORNINGS_PER_KIND) / MORNINGS_PER_LIFE,
  first: 0,
  workers: availableParallelism(),
};

function readOptions() {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({ options: { lives: text, first: text, workers: text } });
  const given = Object.entries(values).map(([name, value]) => {
    const least = name === 'first' ? 0 : 1;
    if (/^\d+$/.test(value) && Number(value) >= least) return [name, Number(value)];
    throw new Error(`--${name} takes a whole number from ${least}, not “${value}”`);
  });
  return { ...DEFAULTS, ...Object.fromEntries(given) } as typeof DEFAULTS;
}

async function soak() {
  const { lives, first, workers } = readOptions();
  const totals = { android: blankScore(), ios: blankScore() };
  let lived = 0;
  let violations = 0;

  await liveAll(
    await bundleWorker(),
    assignments(first, lives),
    workers,
    ({ kind, seed }, ending) => {
      if (++lived % 100 === 0) console.log(`${lived} of ${lives} lives`);
      if ('score' in ending) return addScore(totals[kind], ending.score);
      violations += 1;
      console.error(`${kind}: ${ending.failure}\n  npm run soak -- --first ${seed} --lives 1`);
    },
  );

  for (const part of ['lived', 'hindered', 'excused'] as const) {
    const [android, ios] = [totals.android[part], totals.ios[part]];
    const names = Object.keys({ ...android, ...ios }).sort();
    console.log(part);
    console.table(
      Object.fromEntries(
        names.map((name) => [name, { android: android[name] ?? 0, ios: ios[name] ?? 0 }]),
      ),
    );
  }
  const cpuSeconds = Math.round(process.cpuUsage().user / 1e6);
  console.log(
    `${violations} violations, in ${Math.round(process.uptime())} s (${cpuSeconds} s of CPU)`,
  );
  process.exitCode = violations === 0 ? 0 : 1;
}

void soak();
