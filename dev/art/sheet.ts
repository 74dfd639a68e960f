// Draws all the art on contact sheets, to be looked at after a change.
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { drawBadge } from '../../src/art/drawBadge';
import { drawCreature } from '../../src/art/drawCreature';
import { drawMission } from '../../src/art/drawMission';
import { drawScene } from '../../src/art/drawScene';
import { silhouetteOf, type Drawing } from '../../src/art/pen/strokes';
import { ACHIEVEMENTS } from '../../src/domain/achievements/catalog';
import { SPECIES } from '../../src/domain/creatures/species';
import { MISSION_TYPES } from '../../src/domain/missions/catalog';
import { markupOf, svgFile } from './svg';

const CELL = 180;
/** The day page, the night page, a day card and the hero card. */
const GROUNDS = ['#BAAB9C', '#1E130E', '#D7CCC0', '#57321C'];
const STAGES = [0, 1, 2] as const;
const SCENES = ['alarms', 'reports', 'progress', 'sunrise', 'trouble'] as const;

const folder = process.argv[2] ?? mkdtempSync(path.join(tmpdir(), 'morrowkin-art-'));

async function writeSheet(name: string, columns: number, drawings: Drawing[]): Promise<void> {
  const cells = drawings.map((drawing, index) => {
    const row = Math.floor(index / columns);
    const [x, y] = [(index % columns) * CELL, row * CELL];
    const ground = `<rect x="${x}" y="${y}" width="${CELL}" height="${CELL}" fill="${GROUNDS[row % GROUNDS.length]}"/>`;
    return ground + markupOf(drawing, x, y, CELL);
  });
  const file = path.join(folder, `${name}.png`);
  const height = Math.ceil(drawings.length / columns) * CELL;
  await sharp(svgFile(columns * CELL, height, cells.join(''))).toFile(file);
  console.log(file);
}

void writeSheet(
  'creatures',
  14,
  SPECIES.flatMap(({ id }, index) => {
    const forms = STAGES.map((stage) => drawCreature(id, stage, 'awake'));
    const dozing = drawCreature(id, STAGES[index % STAGES.length] ?? 0, 'dozing');
    return [...forms, dozing, ...forms.map((form) => silhouetteOf(form))];
  }),
);
void writeSheet(
  'badges',
  9,
  [true, false].flatMap((unlocked) => ACHIEVEMENTS.map(({ id }) => drawBadge(id, unlocked))),
);
void writeSheet('scenes', 6, [...MISSION_TYPES.map(drawMission), ...SCENES.map(drawScene)]);
