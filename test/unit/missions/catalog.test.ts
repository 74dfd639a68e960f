import { describe, expect, it } from 'vitest';
import {
  defaultMission,
  isValidMission,
  kindOf,
  MISSION_TYPES,
} from '../../../src/domain/missions/catalog';
import { canBeDeclined, FALLBACKS } from '../../../src/domain/missions/fallback';

const withSetting = (type, name, value) => ({
  type,
  config: { ...defaultMission(type).config, [name]: value },
});

describe('the mission catalog', () => {
  it('holds six missions of three kinds', () => {
    expect(MISSION_TYPES.map((type) => `${type} ${kindOf(type)}`)).toEqual([
      'arithmetic brain',
      'colorTile brain',
      'numberOrder brain',
      'walking body',
      'shake body',
      'battle playful',
    ]);
  });

  it('gives a new alarm three easy questions', () => {
    expect(defaultMission()).toEqual({
      type: 'arithmetic',
      config: { difficulty: 'easy', questionCount: 3 },
    });
  });

  it('accepts every default and every fallback', () => {
    const missions = [
      ...MISSION_TYPES.map((type) => defaultMission(type)),
      ...Object.values(FALLBACKS),
    ];
    expect(missions.filter((mission) => !isValidMission(mission))).toEqual([]);
  });

  it.each([
    ['arithmetic', 'questionCount', 1, 10],
    ['colorTile', 'gridSize', 3, 6],
    ['colorTile', 'rounds', 1, 10],
    ['numberOrder', 'count', 5, 25],
    ['walking', 'steps', 10, 500],
    ['shake', 'shakes', 10, 200],
  ])('keeps the %s setting %s to whole numbers from %i to %i', (type, name, min, max) => {
    const tried = [min - 1, min, min + 0.5, min + 1, max, max + 1, `${min}`, NaN, null, undefined];
    expect(tried.filter((value) => isValidMission(withSetting(type, name, value)))).toEqual([
      min,
      min + 1,
      max,
    ]);
  });

  it.each([
    ['arithmetic', ['easy', 'medium', 'hard']],
    ['battle', ['easy', 'normal', 'hard']],
  ])('gives %s its own difficulties', (type, allowed) => {
    const tried = ['easy', 'medium', 'normal', 'hard', 'Easy', 0];
    expect(tried.filter((value) => isValidMission(withSetting(type, 'difficulty', value)))).toEqual(
      allowed,
    );
  });

  it.each([null, undefined, 7, 'shake', {}, { type: 'shake' }, { type: 'toString', config: {} }])(
    'refuses %j',
    (value) => {
      expect(isValidMission(value)).toBe(false);
    },
  );

  it('lets a sleeper decline only what needs legs, arms or color vision', () => {
    expect(MISSION_TYPES.filter((type) => canBeDeclined(defaultMission(type)))).toEqual([
      'colorTile',
      'walking',
      'shake',
    ]);
  });
});
