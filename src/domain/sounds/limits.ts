export const MAX_SOUND_MEGABYTES = 10;
export const MAX_SOUND_MINUTES = 5;
export const MAX_SOUND_NAME_LENGTH = 60;

export const isTooLarge = (sizeBytes: number): boolean =>
  sizeBytes > MAX_SOUND_MEGABYTES * 1024 * 1024;

/** Rounded, because an encoder pads five minutes of music with a few hundredths of a second. */
export const isTooLong = (seconds: number): boolean => Math.round(seconds) > MAX_SOUND_MINUTES * 60;
