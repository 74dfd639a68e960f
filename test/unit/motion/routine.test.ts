import { describe, expect, it } from 'vitest';
import { styleOfPose } from '../../../src/components/motion/pose';
import { valueAt } from '../../../src/components/motion/routine';

const EVEN = { frames: {}, duration: 100 };

describe('a routine', () => {
  it('spreads its frames evenly, and moves straight between them', () => {
    const values = [0, 0.25, 0.5, 0.75, 1].map((beat) => valueAt(EVEN, [10, 20, 0], beat));
    expect(values).toEqual([10, 15, 20, 10, 0]);
  });

  it('keeps to beats of its own', () => {
    const uneven = { ...EVEN, beats: [0, 0.25, 1] };
    const values = [0.125, 0.25, 0.625].map((beat) => valueAt(uneven, [10, 20, 0], beat));
    expect(values).toEqual([15, 20, 10]);
  });
});

describe('a pose', () => {
  it('keeps the order of its transforms, and an opacity of zero', () => {
    expect(styleOfPose({ translateY: 4, opacity: 0, scale: 2 })).toStrictEqual({
      opacity: 0,
      transform: [{ translateY: 4 }, { scale: 2 }],
    });
  });

  it('leaves alone what it does not name', () => {
    expect(styleOfPose({ opacity: 1 })).toStrictEqual({ opacity: 1 });
    expect(styleOfPose({ scaleX: 1 })).toStrictEqual({ transform: [{ scaleX: 1 }] });
  });
});
