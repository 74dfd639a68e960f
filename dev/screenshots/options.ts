import { parseArgs } from 'node:util';
import { SCENES } from './catalog';
import { DEVICES, type DeviceName } from './devices';
import { LOCALES, type Language } from './languages';
import type { ThemeName } from './stage';

const USAGE = `npm run screenshots -- [options]
  --only <names>     scenes whose names begin with one of these, such as editor,sound
  --device <names>   ${Object.keys(DEVICES)}
  --theme <names>    day,night
  --language <name>  one of ${Object.keys(LOCALES).join(', ')}
  --text <percent>   the phone's text size, such as 200
  --strip            only make docs/screenshots.png`;

const refusal = (problem: string) => new Error(`${problem}\n\n${USAGE}`);

function oneOf<Name extends string>(known: string[], name: string) {
  if (!known.includes(name)) throw refusal(`“${name}” is not one of ${known.join(', ')}.`);
  return name as Name;
}

const someOf = <Name extends string>(known: string[], names = known.join()) =>
  names.split(',').map((name) => oneOf<Name>(known, name));

export type Options = ReturnType<typeof readOptions>;

export function readOptions() {
  const { values } = parseArgs({
    options: {
      only: { type: 'string', default: '' },
      device: { type: 'string' },
      theme: { type: 'string' },
      language: { type: 'string', default: 'en' },
      text: { type: 'string', default: '100' },
      strip: { type: 'boolean' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) {
    console.log(`${USAGE}\n\nScenes: ${Object.keys(SCENES).join(', ')}`);
    process.exit();
  }

  const beginnings = values.only.split(',');
  const scenes = Object.entries(SCENES).filter(([name]) =>
    beginnings.some((beginning) => name.startsWith(beginning)),
  );
  if (scenes.length === 0) throw refusal(`No scene's name begins with “${values.only}”.`);
  const textScale = parseFloat(values.text) / 100;
  if (!(textScale >= 0.5)) throw refusal(`“${values.text}” is not a percentage from 50 up.`);

  return {
    scenes,
    isSubset: Boolean(values.only || values.theme),
    devices: someOf<DeviceName>(Object.keys(DEVICES), values.device),
    themes: someOf<ThemeName>(['day', 'night'], values.theme),
    language: oneOf<Language>(Object.keys(LOCALES), values.language),
    textScale,
    strip: values.strip,
  };
}
