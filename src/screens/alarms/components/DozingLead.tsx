import { memo, type ReactElement } from 'react';
import { selectLeadCreature } from '../../../application/selectors/progress';
import { CreatureArt } from '../../../art/CreatureArt';
import { Flourish } from '../../../components/motion/Flourish';
import type { Routine } from '../../../components/motion/routine';
import { STARTER_SPECIES_ID } from '../../../domain/creatures/species';
import { useSelector } from '../../../hooks/useSelector';
import { DURATION } from '../../../theme/motion';

interface Props {
  size: number;
}

const FADE_IN: Routine = { frames: { opacity: [0, 1] }, duration: DURATION.slow, eased: true };

/** The lead creature, asleep. Until the first battle brings one, the starter sleeps here. */
export const DozingLead = memo(function DozingLead({ size }: Props): ReactElement {
  const lead = useSelector(selectLeadCreature);
  return (
    <Flourish routine={FADE_IN}>
      <CreatureArt
        speciesId={lead?.speciesId ?? STARTER_SPECIES_ID}
        level={lead?.level ?? 1}
        size={size}
        pose="dozing"
      />
    </Flourish>
  );
});
