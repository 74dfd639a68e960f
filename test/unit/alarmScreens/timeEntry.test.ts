import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { hourText } from '../../../src/screens/editor/logic/hours';
import { isWholeHour, readTypedPart } from '../../../src/screens/editor/logic/typedTime';
import { createWheelTrack } from '../../../src/screens/editor/logic/wheelTrack';

describe('a typed time', () => {
  it.each([true, false])('reads back every hour that it shows (24 hours: %s)', (uses24Hours) => {
    for (let hour = 0; hour < 24; hour += 1) {
      const sameHalfOfDay = { hour: hour < 12 ? 7 : 19, minute: 0 };
      expect(readTypedPart('hour', hourText(hour, uses24Hours), sameHalfOfDay, uses24Hours)).toBe(
        hour,
      );
    }
  });

  it.each([
    ['hour', '24', true],
    ['hour', '13', false],
    ['hour', '00', false],
    ['minute', '60', true],
    ['minute', '-1', true],
    ['minute', '5.', true],
    ['minute', ' ', true],
    ['minute', 'ab', true],
  ])('refuses the %s "%s"', (part, text, uses24Hours) => {
    expect(readTypedPart(part, text, { hour: 7, minute: 0 }, uses24Hours)).toBeNull();
  });

  it('moves on to the minutes once no digit could follow', () => {
    const texts = ['', '0', '1', '2', '3', '07', '12', '19', '25'];
    expect(texts.filter((text) => isWholeHour(text, true))).toEqual(['3', '07', '12', '19']);
    expect(texts.filter((text) => isWholeHour(text, false))).toEqual(['2', '3', '07', '12']);
  });
});

describe('a wheel', () => {
  const minutes = createWheelTrack(60, true);

  it('turns from 59 to 0 by one row', () => {
    const row = minutes.rowOf(59);
    expect(minutes.rowOf(0, row)).toBe(row + 1);
  });

  it('finds any value on its strip from any row', () => {
    fc.assert(
      fc.property(fc.nat(59), fc.nat(minutes.rowCount - 1), (value, from) => {
        const row = minutes.rowOf(value, from);
        expect([minutes.valueAt(row), minutes.rowAt(row)]).toEqual([value, row]);
      }),
    );
  });

  it('stops at its ends if it has them', () => {
    expect([-3, 0.4, 0.6, 9].map(createWheelTrack(2, false).rowAt)).toEqual([0, 0, 1, 1]);
  });
});
