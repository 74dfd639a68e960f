/** Each id names `assets/sounds/<id>.wav`, so it must be a valid Android resource name. */
export const BUNDLED_SOUND_IDS = [
  'daybreak',
  'dewdrops',
  'marimba',
  'belfry',
  'bugle',
  'klaxon',
] as const;

export type BundledSoundId = (typeof BUNDLED_SOUND_IDS)[number];

export const FIRST_SOUND_ID: BundledSoundId = BUNDLED_SOUND_IDS[0];

export const isBundledSoundId = (id: string): id is BundledSoundId =>
  BUNDLED_SOUND_IDS.some((bundled) => bundled === id);

/** The length of each loop in `assets/sounds/loops/`. */
export const LOOP_SECONDS: Readonly<Record<BundledSoundId, number>> = {
  daybreak: 9,
  dewdrops: 7,
  marimba: 7,
  belfry: 9,
  bugle: 5.6,
  klaxon: 4,
};
