/** A fade starts audible, so that a ring is never silent. */
const FADE_FLOOR = 0.05;

/** An alarm's volume, 0 to 100, as a player's, 0 to 1. */
export const playerVolume = (volume: number): number => volume / 100;

/** The share of the set volume so far. Squared, because the ear hears a straight ramp as a jump. */
export const fadeShare = (elapsedMs: number, fadeMs: number): number =>
  elapsedMs >= fadeMs ? 1 : FADE_FLOOR + (1 - FADE_FLOOR) * (elapsedMs / fadeMs) ** 2;
