import { useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';
import { styled } from 'styled-components/native';
import { CreatureArt } from '../../../art/CreatureArt';
import { ELEMENT_COLORS, ELEMENT_ICONS } from '../../../art/elements';
import { BUTTER } from '../../../art/pen/palette';
import { opponentOf, type Side } from '../../../domain/missions/battle';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { NATIVE_DRIVER } from '../../../theme/motion';
import { keyframes, useFlourish } from '../hooks/useFlourish';
import { Burst } from './Burst';
import { DamageNumber } from './DamageNumber';
import { BLOW_MS, type BattleScene } from './useBattle';

interface Props extends Pick<ViewProps, 'style'> {
  side: Side;
  scene: BattleScene;
  size: number;
}

/** Unequal, so that the two never breathe in step. */
const BREATH_MS = { lead: 2400, wild: 2900 };
const CHEER_MS = 900;
const SPARKS = { strong: 7, plain: 4, weak: 2 };

function useBreath(duration: number): Animated.Value {
  const [breath] = useState(() => new Animated.Value(0));
  const reducedMotion = useReducedMotion();
  useEffect(() => {
    if (reducedMotion) return undefined;
    const loop = Animated.loop(
      Animated.timing(breath, {
        toValue: 1,
        duration,
        easing: Easing.linear,
        useNativeDriver: NATIVE_DRIVER,
      }),
    );
    loop.start();
    return () => loop.stop();
  }, [breath, duration, reducedMotion]);
  return breath;
}

/** A creature on the stage: it breathes, lunges, reels from a blow, and cheers or nods off. */
export function Combatant({
  side,
  scene: { battle, attack, reply, winner },
  size,
  style,
}: Props): ReactElement {
  const { species, level } = battle[side];
  const dealt = side === 'lead' ? attack : reply;
  // A blow lands some frames into the lunge, so its sparks need not hold up the tap.
  const taken = useDeferredValue(side === 'lead' ? reply : attack);
  const hp = taken?.after[side].hp;
  const breath = useBreath(BREATH_MS[side]);
  const lunge = useFlourish(dealt, BLOW_MS);
  const reel = useFlourish(taken, BLOW_MS);
  const cheer = useFlourish(winner === side, CHEER_MS);

  const transform = useMemo(() => {
    const forward = side === 'lead' ? 1 : -1;
    const thrust = (reach: number): number[] =>
      [0, 1, 0.75, 0.3, 0.08, 0].map((share) => share * reach * size * forward);
    return [
      { translateX: keyframes(lunge, thrust(0.36)) },
      { translateY: keyframes(lunge, thrust(-0.24)) },
      {
        translateX: keyframes(
          reel,
          [0, 0, -14, 6, -7, 3, 0].map((shift) => shift * forward),
        ),
      },
      { scaleY: keyframes(reel, [1, 1, 0.86, 1.04, 0.97, 1, 1]) },
      { translateY: keyframes(cheer, [0, -18, -24, -18, 0, -13, -17, -13, 0]) },
      { scaleY: keyframes(breath, [1, 1.008, 1.022, 1.03, 1.022, 1.008, 1]) },
    ];
  }, [breath, cheer, lunge, reel, side, size]);

  return (
    <Spot aria-hidden style={style}>
      <Animated.View style={{ transformOrigin: 'bottom', transform }}>
        <CreatureArt
          speciesId={species.id}
          level={level}
          size={size}
          facing={side === 'lead' ? 'right' : 'left'}
          pose={winner === opponentOf(side) ? 'dozing' : 'awake'}
        />
      </Animated.View>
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
}

const Spot = styled.View`
  position: absolute;
  align-items: center;
  justify-content: center;
`;
