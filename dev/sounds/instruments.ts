import { ease, noise, SAMPLE_RATE, signalOf, TAU, type Signal } from './signal';

/** One note, held for `seconds`, with its tail. */
export type Instrument = (hertz: number, seconds: number) => Signal;

/** A mode of vibration: its multiple of the pitch, its level, and its decay time in seconds. */
type Mode = readonly [ratio: number, level: number, decay: number];

/** Fades out overtones near the top of the band, where they would fold back as noise. */
const inBand = (hertz: number): number => ease((SAMPLE_RATE * 0.44 - hertz) / 1200);

function struck(modes: readonly Mode[], { attack = 0.002, scoop = 0 } = {}): Instrument {
  const SCOOP_SECONDS = 0.014;
  const length = 7 * Math.max(...modes.map(([, , decay]) => decay));
  return (hertz) =>
    signalOf(length, (time) => {
      const cycles = hertz * (time - scoop * SCOOP_SECONDS * (1 - Math.exp(-time / SCOOP_SECONDS)));
      let sum = 0;
      for (const [ratio, level, decay] of modes) {
        sum +=
          inBand(hertz * ratio) * level * Math.exp(-time / decay) * Math.sin(TAU * ratio * cycles);
      }
      return ease(time / attack) * sum;
    });
}

interface Breath {
  harmonics: readonly number[];
  attack: number;
  release: number;
  /** How far the upper harmonics lag as a note swells, which is what makes brass brassy. */
  bloom?: number;
  /** The pitch's offset in semitones. */
  bend?: (time: number, seconds: number) => number;
}

function blown({ harmonics, attack, release, bloom = 0, bend = () => 0 }: Breath): Instrument {
  return (hertz, seconds) => {
    let phase = 0;
    return signalOf(seconds + release, (time) => {
      const pitch = hertz * 2 ** (bend(time, seconds) / 12);
      const swell = ease(time / attack) * ease((seconds + release - time) / release);
      phase += (TAU * pitch) / SAMPLE_RATE;
      return harmonics.reduce((sum, level, index) => {
        const strength = level * inBand(pitch * (index + 1)) * swell ** (1 + bloom * index);
        // Staggered phases keep the harmonics from piling up into one tall peak.
        return sum + strength * Math.sin((index + 1) * phase + 0.6 * index ** 2);
      }, 0);
    });
  };
}

const vibrato = (time: number, depth: number): number =>
  depth * ease((time - 0.15) / 0.4) * Math.sin(TAU * 5.2 * time);

export const flute = blown({
  harmonics: [1, 0.2, 0.07, 0.015],
  attack: 0.12,
  release: 0.22,
  bloom: 0.5,
  bend: (time) => vibrato(time, 0.09),
});

export const strings = blown({ harmonics: [1, 0.4, 0.16, 0.06], attack: 0.6, release: 0.7 });

export const harp = struck(
  [
    [1, 1, 0.55],
    [2, 0.45, 0.3],
    [3, 0.16, 0.16],
    [4, 0.06, 0.09],
  ],
  { attack: 0.006 },
);

export const droplet = struck(
  [
    [1, 1, 0.3],
    [2, 0.1, 0.12],
    [2.76, 0.1, 0.04],
  ],
  { attack: 0.004, scoop: 0.3 },
);

export const glass = struck(
  [
    [1, 1, 0.9],
    [1.004, 0.3, 0.9],
    [2, 0.4, 0.5],
    [4, 0.08, 0.2],
  ],
  { attack: 0.008 },
);

export const rosewood = struck([
  [1, 1, 0.2],
  [2, 0.08, 0.08],
  [3.98, 0.42, 0.055],
  [9.2, 0.14, 0.015],
]);

/** Hum, prime, minor third, fifth and the named note; close pairs beat as a real bell's do. */
export const bell = struck([
  [0.25, 0.1, 1.2],
  [0.5, 0.35, 0.8],
  [0.597, 0.42, 0.55],
  [0.75, 0.12, 0.4],
  [1, 1, 0.55],
  [1.003, 0.3, 0.7],
  [1.26, 0.16, 0.16],
  [1.49, 0.55, 0.3],
  [2.06, 0.42, 0.2],
  [2.68, 0.3, 0.1],
  [3.34, 0.2, 0.05],
]);

export const brass = blown({
  harmonics: [0.55, 0.9, 1, 0.8, 0.55, 0.36, 0.24, 0.15, 0.09, 0.05, 0.03],
  attack: 0.028,
  release: 0.045,
  bloom: 0.45,
  bend: (time) => vibrato(time, 0.14) - 0.7 * Math.exp(-time / 0.018),
});

export const horn = blown({
  harmonics: [0.8, 0.8, 1, 0.7, 0.5, 0.3, 0.2],
  attack: 0.006,
  release: 0.012,
  bend: (time) => 0.35 * Math.sin(TAU * 70 * time),
});

export const siren = blown({
  harmonics: [1, 0.6, 0.6, 0.25],
  attack: 0.008,
  release: 0.012,
  bend: (time, seconds) => (18 * time) / seconds + 0.3 * Math.sin(TAU * 55 * time),
});

export const buzzer = blown({ harmonics: [1, 0.2], attack: 0.004, release: 0.008 });

/** The note tunes the drum's head. */
export const snare: Instrument = (hertz) => {
  const rattle = noise(7);
  const MID_BAND = [0.2, 0.6, 0.4, -0.4, -0.6, -0.2];
  const recent = MID_BAND.map(() => 0);
  return signalOf(0.3, (time) => {
    recent.pop();
    recent.unshift(rattle());
    const wires = MID_BAND.reduce((sum, weight, age) => sum + weight * recent[age], 0);
    const head = 0.5 * Math.sin(TAU * hertz * time) * Math.exp(-time / 0.02);
    return ease(time / 0.001) * (wires * Math.exp(-time / 0.045) + head);
  });
};
