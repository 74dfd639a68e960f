import { memo, type ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { ELEMENT_COLORS } from '../../../art/elements';
import { Text } from '../../../components/common/Text';
import { Flourish } from '../../../components/motion/Flourish';
import type { Routine } from '../../../components/motion/routine';
import type { Blow } from '../../../domain/missions/battle';
import { useReducedMotion } from '../../../hooks/useReducedMotion';

interface Props {
  blow: Blow;
}

const FLOAT: Routine = {
  frames: { translateY: [28, 14, 7, 4, 2, 1, 0], scale: [0.5, 1.15, 1, 1, 1, 1, 1] },
  duration: 950,
};
const FADING_FLOAT: Routine = {
  ...FLOAT,
  frames: { ...FLOAT.frames, opacity: [0, 1, 1, 1, 1, 1, 0] },
};
const VARIANTS = { strong: 'title', plain: 'headline', weak: 'label' } as const;

/** Floats up and fades. With reduced motion it stands until the next turn. */
export const DamageNumber = memo(function DamageNumber({
  blow: { damage, effect, move },
}: Props): ReactElement {
  const reducedMotion = useReducedMotion();
  const { soft, deep } = ELEMENT_COLORS[move.element];
  return (
    <Bubble routine={reducedMotion ? FLOAT : FADING_FLOAT} style={{ backgroundColor: soft }}>
      <Text
        variant={VARIANTS[effect]}
        weight="bold"
        maxFontSizeMultiplier={1.3}
        style={{ color: deep }}
      >{`−${damage}`}</Text>
    </Bubble>
  );
});

const Bubble = styled(Flourish)`
  position: absolute;
  top: 0;
  padding: 2px 10px;
  border-radius: ${({ theme }) => theme.radius.round}px;
`;
