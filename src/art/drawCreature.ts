import type { SpeciesId } from '../domain/creatures/species';
import type { Pose } from './pen/face';
import { snore } from './pen/parts';
import { CANVAS, GROUND, mapPoints } from './pen/paths';
import { finished, put, reshaped, type Drawing } from './pen/strokes';
import { brollop } from './species/brollop';
import { dawdlefern } from './species/dawdlefern';
import { dozecap } from './species/dozecap';
import { drizzlewe } from './species/drizzlewe';
import { hobnook } from './species/hobnook';
import { kindlepip } from './species/kindlepip';
import { pinewink } from './species/pinewink';
import { radlop } from './species/radlop';
import type { Stages } from './species/stages';
import { steepling } from './species/steepling';
import { tallowing } from './species/tallowing';
import { tubbleby } from './species/tubbleby';
import { yawnmane } from './species/yawnmane';

const STAGES: Record<SpeciesId, Stages> = {
  kindlepip,
  yawnmane,
  tallowing,
  hobnook,
  steepling,
  drizzlewe,
  brollop,
  tubbleby,
  radlop,
  dawdlefern,
  pinewink,
  dozecap,
};

/** The young are seen most, so they are brought closer to fill their frame. */
const ZOOMS = [1.2, 1.03, 1] as const;
const SNORE_HEIGHTS = [44, 26, 16] as const;

export function drawCreature(speciesId: SpeciesId, stage: 0 | 1 | 2, pose: Pose): Drawing {
  const dozing = pose === 'dozing';
  const width = ZOOMS[stage];
  const height = dozing ? width * 0.94 : width;
  const middle = CANVAS / 2;
  return finished([
    reshaped(STAGES[speciesId][stage](pose), (path) =>
      mapPoints(path, (x, y) => [middle + (x - middle) * width, GROUND + (y - GROUND) * height]),
    ),
    dozing && put(snore(), [92 + stage * 6, SNORE_HEIGHTS[stage]]),
  ]);
}
