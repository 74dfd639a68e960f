import { describe, expect, it } from 'vitest';
import { dayTheme, faded, heroTheme, nightTheme } from '../../../src/theme/theme';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** The color that layers make, the lowest first. */
const blend = (layers) =>
  layers
    .map(channels)
    .reduce((under, [red, green, blue, alpha = 1]) =>
      [red, green, blue].map((value, index) => value * alpha + under[index] * (1 - alpha)),
    );

function luminance(layers) {
  const [red, green, blue] = blend(layers).map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(ink, ground) {
  const both = [luminance([...ground, ink]) + 0.05, luminance(ground) + 0.05];
  return Math.max(...both) / Math.min(...both);
}

const tooFaint = ({ colors }, inks, grounds, least) =>
  inks.flatMap((ink) =>
    grounds
      .map((ground) => ({
        ink,
        ground,
        ratio: contrast(
          colors[ink],
          ground.map((token) => colors[token]),
        ),
      }))
      .filter(({ ratio }) => ratio < least),
  );

const TEXT = ['text', 'quiet', 'accent', 'error', 'success'];

it('measures contrast as WCAG does', () => {
  expect(contrast('#000000', ['#FFFFFF'])).toBeCloseTo(21);
  expect(contrast('#767676', ['#000000', faded('#FFFFFF', 1)])).toBeCloseTo(4.54);
});

describe.each([dayTheme, nightTheme])('by $mode', (theme) => {
  it('text is legible on the page, cards, sheets, fields and bars', () => {
    const grounds = [
      ['page'],
      ['page', 'card'],
      ['pageEdge', 'card'],
      ['raised'],
      ['raised', 'card'],
      ['page', 'card', 'field'],
      ['page', 'card', 'well'],
      ['page', 'frost'],
    ];
    expect(tooFaint(theme, TEXT, grounds, 4.5)).toEqual([]);
  });

  it('tab labels are legible while the hero card scrolls under the bar', () => {
    expect(tooFaint(theme, ['quiet', 'accent'], [['heroFrom', 'frost']], 4.5)).toEqual([]);
  });

  it('labels are legible on filled controls and on advice', () => {
    expect([
      ...tooFaint(theme, ['onControl'], [['control'], ['plusFrom'], ['plusTo']], 4.5),
      ...tooFaint(theme, ['onDanger'], [['danger']], 4.5),
      ...tooFaint(theme, ['text'], [['pageEdge', 'well']], 4.5),
    ]).toEqual([]);
  });

  it('controls stand out from cards and sheets', () => {
    expect(tooFaint(theme, ['control', 'outline'], [['page', 'card'], ['raised']], 3)).toEqual([]);
  });
});

it('text is legible across the hero card', () => {
  expect(tooFaint(heroTheme, TEXT, [['heroFrom'], ['heroTo'], ['heroFrom', 'well']], 4.5)).toEqual(
    [],
  );
});
