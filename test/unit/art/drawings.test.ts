import { describe, expect, it } from 'vitest';
import { drawBadge } from '../../../src/art/drawBadge';
import { drawCreature } from '../../../src/art/drawCreature';
import { drawMission } from '../../../src/art/drawMission';
import { drawScene } from '../../../src/art/drawScene';
import { SILHOUETTE } from '../../../src/art/pen/palette';
import { flipped, placed } from '../../../src/art/pen/paths';
import { silhouetteOf } from '../../../src/art/pen/strokes';
import { ACHIEVEMENTS } from '../../../src/domain/achievements/catalog';
import { SPECIES } from '../../../src/domain/creatures/species';
import { MISSION_TYPES } from '../../../src/domain/missions/catalog';

const forms = (pose) =>
  SPECIES.flatMap(({ id }) => ([0, 1, 2] as const).map((stage) => drawCreature(id, stage, pose)));
const badges = (unlocked) => ACHIEVEMENTS.map(({ id }) => drawBadge(id, unlocked));

const EVERY_DRAWING = [
  ...forms('awake'),
  ...forms('dozing'),
  ...badges(true),
  ...badges(false),
  ...MISSION_TYPES.map(drawMission),
  ...(['alarms', 'reports', 'progress', 'sunrise', 'trouble'] as const).map(drawScene),
];

const POINT = String.raw`-?\d+(\.\d+)? -?\d+(\.\d+)?`;
const COMMAND = new RegExp(`^([ML]${POINT}|Q${POINT} ${POINT}|C${POINT} ${POINT} ${POINT}|Z)$`);

describe('paths', () => {
  it('are scaled, turned and moved, however tersely they are written', () => {
    expect(placed('M0-1L.5-.5Z', [10, 20, 2, 90])).toBe('M12 20L11 21Z');
    expect(flipped('M10 5Q20 6 70 7')).toBe('M110 5Q100 6 50 7');
  });
});

describe('drawings', () => {
  // A browser draws a malformed path as far as it can. Android's parser throws.
  it('hold only well-formed commands', () => {
    const commands = EVERY_DRAWING.flat().flatMap(({ d }) => d.split(/(?=[A-Z])/));
    expect(commands.filter((command) => !COMMAND.test(command))).toEqual([]);
  });

  it('all differ, in at most 40 nodes each', () => {
    expect(new Set(EVERY_DRAWING.map((drawing) => JSON.stringify(drawing))).size).toBe(
      EVERY_DRAWING.length,
    );
    expect(Math.max(...EVERY_DRAWING.map(({ length }) => length))).toBeLessThanOrEqual(40);
  });

  it('give nothing away in a silhouette', () => {
    const colors = forms('awake')
      .flatMap(silhouetteOf)
      .flatMap(({ fill, stroke }) => [fill, stroke]);
    expect(new Set(colors)).toEqual(new Set([SILHOUETTE, 'none']));
  });

  it('leave the lines of a locked badge unfilled', () => {
    const unfilled = (unlocked) =>
      badges(unlocked)
        .flat()
        .map(({ fill }) => fill === 'none');
    expect(unfilled(false)).toEqual(unfilled(true));
  });
});
