import { expect, it } from 'vitest';
import { followDrag, isSwipe, startDrag, swipeDeletes } from '../../../src/components/swipe/drag';

const dragThrough = (points: number[][]) =>
  points
    .map(([timestamp, pageX, pageY = 0]) => ({ timestamp, pageX, pageY }))
    .reduce(followDrag, startDrag({ timestamp: 0, pageX: 0, pageY: 0 }));

it.each([
  ['leftward', -20, 4, true],
  ['a trembling tap', -5, 0, false],
  ['a slanted scroll', -20, 15, false],
  ['rightward', 30, 0, false],
])('%s (%i, %i) is a swipe: %s', (_, dx, dy, swipes) => {
  expect(isSwipe(dragThrough([[16, dx, dy]]))).toBe(swipes);
});

// prettier-ignore
it.each([
  ['a slow, long drag', true, [[900, -200]]],
  ['a slow, short drag', false, [[900, -100]]],
  ['a flick', true, [[40, -45], [80, -90]]],
  ['a twitch', false, [[20, -55]]],
  ['a flick that rests before it lifts', false, [[40, -45], [80, -90], [400, -90]]],
  ['a long drag on its way back', false, [[500, -300], [580, -220]]],
])('%s deletes: %s', (_, deletes, points) => {
  expect(swipeDeletes(dragThrough(points), 340)).toBe(deletes);
});
