import { isWithin, type Bounds } from '../bounds';
import type { Mission, MissionConfigs, MissionType } from './types';

export const MISSION_KINDS = ['brain', 'body', 'playful'] as const;

export type MissionKind = (typeof MISSION_KINDS)[number];

export type Difficulty = MissionConfigs['arithmetic' | 'battle']['difficulty'];

export type SettingName = { [Type in MissionType]: keyof MissionConfigs[Type] }[MissionType];

export interface RangeSetting extends Bounds {
  initial: number;
  /** Makes it a slider with these stops. Every whole number in the range stays valid. */
  step?: number;
}

export interface ChoiceSetting<Choice = Difficulty> {
  choices: readonly Choice[];
  initial: Choice;
}

export type Setting = RangeSetting | ChoiceSetting;

type SettingsFor<Config> = {
  [Name in keyof Config]: Config[Name] extends number ? RangeSetting : ChoiceSetting<Config[Name]>;
};

const CATALOG: {
  [Type in MissionType]: { kind: MissionKind; settings: SettingsFor<MissionConfigs[Type]> };
} = {
  arithmetic: {
    kind: 'brain',
    settings: {
      difficulty: { choices: ['easy', 'medium', 'hard'], initial: 'easy' },
      questionCount: { min: 1, max: 10, initial: 3 },
    },
  },
  colorTile: {
    kind: 'brain',
    settings: {
      gridSize: { min: 3, max: 6, initial: 4 },
      rounds: { min: 1, max: 10, initial: 5 },
    },
  },
  numberOrder: { kind: 'brain', settings: { count: { min: 5, max: 25, initial: 12 } } },
  walking: { kind: 'body', settings: { steps: { min: 10, max: 500, step: 10, initial: 30 } } },
  shake: { kind: 'body', settings: { shakes: { min: 10, max: 200, step: 5, initial: 30 } } },
  battle: {
    kind: 'playful',
    settings: { difficulty: { choices: ['easy', 'normal', 'hard'], initial: 'normal' } },
  },
};

export const MISSION_TYPES = Object.keys(CATALOG) as readonly MissionType[];

export const kindOf = (type: MissionType): MissionKind => CATALOG[type].kind;

export const declaredSettings = (type: MissionType): [SettingName, Setting][] =>
  Object.entries(CATALOG[type].settings) as [SettingName, Setting][];

/** A mission at its initial settings. Without a type, the one that a new alarm gets. */
export function defaultMission(type: MissionType = 'arithmetic'): Mission {
  const config = Object.fromEntries(
    declaredSettings(type).map(([name, { initial }]) => [name, initial]),
  );
  return { type, config } as Mission;
}

const isMissionType = (value: unknown): value is MissionType =>
  MISSION_TYPES.some((type) => type === value);

const fieldOf = (value: unknown, name: string): unknown => Reflect.get(Object(value), name);

const allows = (setting: Setting, value: unknown): boolean =>
  'choices' in setting
    ? setting.choices.some((choice) => choice === value)
    : typeof value === 'number' && isWithin(value, setting);

export function isValidMission(value: unknown): value is Mission {
  const type = fieldOf(value, 'type');
  const config = fieldOf(value, 'config');
  return (
    isMissionType(type) &&
    declaredSettings(type).every(([name, setting]) => allows(setting, fieldOf(config, name)))
  );
}
