import type { Instrument } from './instruments';
import { fromDecibels, noise, samplesIn, type Signal } from './signal';

interface Part {
  instrument: Instrument;
  level: number;
  /** The share of its steps for which a blown note is held. */
  hold?: number;
  /** `C#6` lasts a step, `C6+E6:2` is a chord of two steps, `-` rests, and `|` is for the eye. */
  notes: string;
}

export interface Score {
  steps: number;
  /** The time in which the reverberation falls by 60 dB, and its level against the dry sound. */
  room: { seconds: number; level: number };
  parts: readonly Part[];
}

const PITCH_CLASSES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];
const REFLECTIONS = 900;

function hertzOf(note: string): number {
  const pitchClass = PITCH_CLASSES.indexOf(note.slice(0, -1));
  if (pitchClass < 0) throw new Error(`"${note}" is not a note`);
  return 440 * 2 ** (Number(note.slice(-1)) - 4 + (pitchClass - 9) / 12);
}

function addAt(loop: Signal, start: number, sound: Signal, level: number): void {
  for (let index = 0; index < sound.length; index++) {
    loop[(start + index) % loop.length] += level * sound[index];
  }
}

function addPart(loop: Signal, part: Part, steps: number, stepSeconds: number): void {
  let step = 0;
  for (const token of part.notes.match(/[^\s|]+/g) ?? []) {
    const [chord, length = '1'] = token.split(':');
    const start = samplesIn(step * stepSeconds);
    const seconds = Number(length) * stepSeconds * (part.hold ?? 1);
    for (const note of chord === '-' ? [] : chord.split('+')) {
      addAt(loop, start, part.instrument(hertzOf(note), seconds), part.level);
    }
    step += Number(length);
  }
  if (step !== steps) throw new Error(`A part has ${step} steps, not ${steps}: ${part.notes}`);
}

function reverberate(dry: Signal, room: Score['room']): Signal {
  const random = noise(11);
  const reflections = Array.from({ length: REFLECTIONS }, (_, index) => {
    const progress = (index + Math.abs(random())) / REFLECTIONS;
    const gain = Math.sign(random()) * fromDecibels(-60 * progress);
    return { delay: samplesIn(0.02 + progress * room.seconds), gain };
  });
  const scale = room.level / Math.hypot(...reflections.map(({ gain }) => gain));
  const mixed = dry.slice();
  for (const { delay, gain } of reflections) addAt(mixed, delay, dry, scale * gain);
  return mixed;
}

/** Plays a score into a loop. What rings past the end comes in again at the start. */
export function perform(score: Score, seconds: number): Signal {
  const loop = new Float64Array(samplesIn(seconds));
  for (const part of score.parts) addPart(loop, part, score.steps, seconds / score.steps);
  return reverberate(loop, score.room);
}
