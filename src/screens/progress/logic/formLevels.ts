import { growthStage, MAX_LEVEL } from '../../../domain/creatures/growth';

/** The level at which each of a creature's forms begins. */
export const FORM_LEVELS = Array.from({ length: MAX_LEVEL }, (_, index) => index + 1).filter(
  (level) => level === 1 || growthStage(level) > growthStage(level - 1),
);
