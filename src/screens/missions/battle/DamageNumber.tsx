import { memo, type ReactElement } from 'react';
import { Animated } from 'react-native';
import { styled } from 'styled-components/native';
import { ELEMENT_COLORS } from '../../../art/elements';
import { Text } from '../../../components/common/Text';
import type { Blow } from '../../../domain/missions/battle';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { keyframes, useFlourish } from '../hooks/useFlourish';

interface Props {
  blow: Blow;
}

const FLOAT_MS = 950;
const VARIANTS = { strong: 'title', plain: 'headline', weak: 'label' } as const;

/** Floats up and fades. With reduced motion it stands until the next turn. */
export const DamageNumber = memo(function DamageNumber({
  blow: { damage, effect, move },
}: Props): ReactElement {
  const phase = useFlourish(true, FLOAT_MS);
  const reducedMotion = useReducedMotion();
  const { soft, deep } = ELEMENT_COLORS[move.element];
  return (
    <Bubble
      style={{
        backgroundColor: soft,
        opacity: reducedMotion ? 1 : keyframes(phase, [0, 1, 1, 1, 1, 1, 0]),
        transform: [
          { translateY: keyframes(phase, [28, 14, 7, 4, 2, 1, 0]) },
          { scale: keyframes(phase, [0.5, 1.15, 1, 1, 1, 1, 1]) },
        ],
      }}
    >
      <Text
        variant={VARIANTS[effect]}
        weight="bold"
        maxFontSizeMultiplier={1.3}
        style={{ color: deep }}
      >{`−${damage}`}</Text>
    </Bubble>
  );
});

const Bubble = styled(Animated.View)`
  position: absolute;
  top: 0;
  padding: 2px 10px;
  border-radius: ${({ theme }) => theme.radius.round}px;
`;
