import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { CreatureArt } from '../../../art/CreatureArt';
import { ELEMENT_COLORS, ELEMENT_ICONS } from '../../../art/elements';
import { BUTTER } from '../../../art/pen/palette';
import { Flourish } from '../../../components/motion/Flourish';
import type { Routine } from '../../../components/motion/routine';
import { opponentOf, type Blow, type Side } from '../../../domain/missions/battle';
import { Burst } from './Burst';
import { DamageNumber } from './DamageNumber';
import { FOOTHOLDS } from './Habitat';
import { BLOW_MS, type BattleScene } from './useBattle';

interface Props {
  side: Side;
  scene: BattleScene;
  size: number;
}

interface Acting extends Omit<Props, 'scene'> {
  speciesId: string;
  level: number;
  dealt: Blow | null;
  taken: Blow | null;
  winner: Side | undefined;
}

/** Unequal, so that the two never breathe in step. */
const BREATH_MS = { lead: 2400, wild: 2900 };
const CHEER_MS = 900;
const SPARKS = { strong: 7, plain: 4, weak: 2 };
/** How far down its picture a creature's feet are. */
const FEET = 0.92;

function routinesOf(
  side: Side,
  size: number,
): Record<'lunge' | 'reel' | 'cheer' | 'breath', Routine> {
  const forward = side === 'lead' ? 1 : -1;
  const thrust = (reach: number): number[] =>
    [0, 1, 0.75, 0.3, 0.08, 0].map((share) => share * reach * size * forward);
  return {
    lunge: { frames: { translateX: thrust(0.36), translateY: thrust(-0.24) }, duration: BLOW_MS },
    reel: {
      frames: {
        translateX: [0, 0, -14, 6, -7, 3, 0].map((shift) => shift * forward),
        scaleY: [1, 1, 0.86, 1.04, 0.97, 1, 1],
      },
      duration: BLOW_MS,
    },
    cheer: { frames: { translateY: [0, -18, -24, -18, 0, -13, -17, -13, 0] }, duration: CHEER_MS },
    breath: {
      frames: { scaleY: [1, 1.008, 1.022, 1.03, 1.022, 1.008, 1] },
      duration: BREATH_MS[side],
      loops: true,
    },
  };
}

/** A creature on the stage: it breathes, lunges, reels from a blow, and cheers or nods off. */
export function Combatant({ scene, ...place }: Props): ReactElement {
  const { battle, attack = null, reply = null, winner } = scene;
  const { species, level } = battle[place.side];
  const [dealt, landing] = place.side === 'lead' ? [attack, reply] : [reply, attack];
  // A blow lands some frames into the lunge, so its sparks need not hold up the tap.
  const taken = useDeferredValue(landing);
  return <Actor {...place} speciesId={species.id} {...{ level, dealt, taken, winner }} />;
}

const Actor = memo(function Actor({ side, size, speciesId, level, dealt, taken, winner }: Acting) {
  const { lunge, reel, cheer, breath } = useMemo(() => routinesOf(side, size), [side, size]);
  const hp = taken?.after[side].hp;

  const creature = useMemo(
    () => (
      <Flourish routine={cheer} cue={winner === side}>
        <OnItsFeet routine={breath}>
          <CreatureArt
            speciesId={speciesId}
            level={level}
            size={size}
            facing={side === 'lead' ? 'right' : 'left'}
            pose={winner === opponentOf(side) ? 'dozing' : 'awake'}
          />
        </OnItsFeet>
      </Flourish>
    ),
    [breath, cheer, level, side, size, speciesId, winner],
  );

  return (
    <Spot aria-hidden $side={side} $size={size}>
      <Flourish routine={lunge} cue={dealt}>
        <OnItsFeet routine={reel} cue={taken}>
          {creature}
        </OnItsFeet>
      </Flourish>
      {taken && (
        <Burst
          key={`sparks-${hp}`}
          icon={ELEMENT_ICONS[taken.move.element]}
          color={ELEMENT_COLORS[taken.move.element].main}
          count={SPARKS[taken.effect]}
          reach={size * 0.5}
        />
      )}
      {taken && <DamageNumber key={`damage-${hp}`} blow={taken} />}
      {winner === 'lead' && side === 'lead' && (
        <Burst
          icon="sparkles"
          color={BUTTER.lit}
          count={8}
          reach={size * 0.62}
          duration={CHEER_MS}
        />
      )}
    </Spot>
  );
});

const Spot = styled.View<{ $side: Side; $size: number }>`
  position: absolute;
  left: ${({ $side }) => FOOTHOLDS[$side].cx}%;
  top: ${({ $side }) => FOOTHOLDS[$side].cy}%;
  margin-left: ${({ $size }) => -$size / 2}px;
  margin-top: ${({ $size }) => -$size * FEET}px;
  align-items: center;
  justify-content: center;
`;

const OnItsFeet = styled(Flourish)`
  transform-origin: bottom;
`;
