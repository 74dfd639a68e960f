import type { BundledSoundId } from '../../src/domain/sounds/bundled';
import {
  bell,
  brass,
  buzzer,
  droplet,
  flute,
  glass,
  harp,
  horn,
  rosewood,
  siren,
  snare,
  strings,
} from './instruments';
import type { Score } from './perform';

export const SCORES: Record<BundledSoundId, Score> = {
  // A slow waltz in D.
  daybreak: {
    steps: 24,
    room: { seconds: 1.8, level: 0.3 },
    parts: [
      {
        instrument: flute,
        level: 0.75,
        hold: 0.9,
        notes: 'A5:2 D6:2 F#6:2 | E6:4 A6:2 | F#6:3 E6 D6:2 | B5:2 D6:3 -',
      },
      {
        instrument: harp,
        level: 0.6,
        notes:
          'D5 F#5 A5 E6 D6 A5 | C#5 E5 A5 B5 C#6 A5 | D5 F#5 B5 C#6 B5 F#5 | D5 G5 B5 G6 F#6 E6',
      },
      { instrument: strings, level: 0.1, notes: 'D4+A4:6 | E4+A4:6 | F#4+B4:6 | G4+B4:6' },
    ],
  },

  // Pentatonic drops in A, over struck glass.
  dewdrops: {
    steps: 32,
    room: { seconds: 1.5, level: 0.38 },
    parts: [
      {
        instrument: droplet,
        level: 1,
        notes:
          'E6 A6 C#7:2 B6 A6:2 E6 | F#6 A6 E7:2 C#7 B6:2 A6 | F#6 B6 A6:2 F#6 E6:2 C#6 | E6 F#6 B6:2 C#7 B6 F#6:2',
      },
      {
        instrument: glass,
        level: 0.3,
        notes: 'A5+C#6:3 E5:3 A5:2 | F#5+C#6:3 A5:3 C#6:2 | D5+A5:3 F#5:3 A5:2 | E5+B5:3 G#5:4 B5',
      },
    ],
  },

  // A calypso in F, counted three, three, two.
  marimba: {
    steps: 64,
    room: { seconds: 0.8, level: 0.25 },
    parts: [
      {
        instrument: rosewood,
        level: 1,
        notes: `F6:3 A6:3 C7:2 A6:2 G6 A6 F6:2 C6:2 | D6:3 F6:3 A#6:2 A6:2 G6 F6 G6:2 D6:2 |
                E6:3 G6:3 C7:2 D7:2 C7 A#6 G6:2 E6:2 | A6:2 F6 A6:2 G6 F6:2 C6 D6 F6 D6 C6:2 E6:2`,
      },
      {
        instrument: rosewood,
        level: 0.5,
        notes: `F5:2 A5+C6:2 C5:1 A5+C6:3 F5:2 A5+C6:2 C5:2 A5:2 | A#4:2 F5+A#5:2 D5:1 F5+A#5:3 D5:2 G5+A#5:2 D5:2 A#5:2 |
                C5:2 G5+C6:2 E5:1 G5+C6:3 C5:2 G5+A#5:2 E5:2 C6:2 | F5:2 A5+C6:2 C5:2 A5+C6:2 F5:2 A5:2 C5:2 G5+A#5:2`,
      },
    ],
  },

  // Six bells in G ring four changes, with the ringers' pause after every second row.
  belfry: {
    steps: 26,
    room: { seconds: 1.6, level: 0.3 },
    parts: [
      {
        instrument: bell,
        level: 1,
        notes:
          'E7 D7 C7 B6 A6 G6 | E7 C7 A6 D7 B6 G6+G5:2 | E7 B6 D7 A6 C7 G6 | A6 C7 E7 D7 B6 G6+G5:2',
      },
    ],
  },

  // A call in 6/8 on the natural notes of a bugle in C.
  bugle: {
    steps: 36,
    room: { seconds: 0.9, level: 0.22 },
    parts: [
      {
        instrument: brass,
        level: 1,
        hold: 0.74,
        notes:
          'C5 C5 C5 G5:2 E5 | G5 G5 G5 C6:3 | G5 E5 G5 E5:2 C5 | E5 E5 C5 G4:3 | C5 E5 G5 C6 G5 E5 | C6:5 G4',
      },
      {
        instrument: brass,
        level: 0.35,
        hold: 0.74,
        notes: '-:6 | E5 E5 E5 E5:3 | -:6 | C5 C5 G4 C4:3 | -:3 E5 E5 C5 | E5:5 -',
      },
      {
        instrument: snare,
        level: 1.1,
        notes: 'G4:2 G4 G4:2 G4 | G4 G4 G4 G4 G4:0.5 G4:0.5 G4:0.5 G4:0.5 | '.repeat(3),
      },
    ],
  },

  // Tritone blasts, whoops and shrieking semitones: it changes before the ear can settle.
  klaxon: {
    steps: 32,
    room: { seconds: 0.25, level: 0.1 },
    parts: [
      {
        instrument: horn,
        level: 0.7,
        hold: 0.7,
        notes: `A5+D#6:2 F#5+C6:2 A5+D#6:2 F#5+C6:2 | -:8 |
                A5+D#6 A5+D#6 A5+D#6 C6+F#6:2 D#6+A6:3 | -:8`,
      },
      { instrument: siren, level: 1.2, hold: 0.88, notes: '-:8 | A5:3 A5:3 C6:2 | -:16' },
      {
        instrument: buzzer,
        level: 1.5,
        hold: 0.62,
        notes: '-:24 | F#7+G7 F#7+G7 D#7+E7 F#7+G7 F#7+G7 D#7+E7 A7+A#7:2',
      },
    ],
  },
};
