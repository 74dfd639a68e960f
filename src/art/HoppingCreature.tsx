import { useState, type ComponentProps, type ReactElement } from 'react';
import { Flourish } from '../components/motion/Flourish';
import type { Routine } from '../components/motion/routine';
import { CreatureArt } from './CreatureArt';

/** Rest, crouch, leap, land, bounce, land, rest. */
const hopOf = (size: number): Routine => ({
  frames: {
    translateY: [0, 0, 0.09, 0.11, 0, 0.03, 0, 0].map((share) => -share * size),
    scaleY: [1, 0.92, 1.05, 1.02, 0.93, 1.02, 0.98, 1],
  },
  beats: [0, 0.3, 0.42, 0.5, 0.68, 0.8, 0.9, 1],
  duration: 900,
});

/** A creature that hops when it appears, and again whenever it is touched. */
export function HoppingCreature(props: ComponentProps<typeof CreatureArt>): ReactElement {
  const [hops, setHops] = useState(1);
  return (
    <Flourish
      routine={hopOf(props.size)}
      cue={hops}
      onTouchEnd={() => setHops(hops + 1)}
      style={{ transformOrigin: 'bottom' }}
    >
      <CreatureArt {...props} />
    </Flourish>
  );
}
