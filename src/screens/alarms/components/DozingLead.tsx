import { memo, useEffect, useState, type ReactElement } from 'react';
import { Animated } from 'react-native';
import { selectLeadCreature } from '../../../application/selectors/progress';
import { CreatureArt } from '../../../art/CreatureArt';
import { STARTER_SPECIES_ID } from '../../../domain/creatures/species';
import { useSelector } from '../../../hooks/useSelector';
import { DURATION, glide } from '../../../theme/motion';

interface Props {
  size: number;
}

/** The lead creature, asleep. Until the first battle brings one, the starter sleeps here. */
export const DozingLead = memo(function DozingLead({ size }: Props): ReactElement {
  const lead = useSelector(selectLeadCreature);
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const arrival = glide(opacity, 1, DURATION.slow);
    arrival.start();
    return () => arrival.stop();
  }, [opacity]);

  return (
    <Animated.View style={{ opacity }}>
      <CreatureArt
        speciesId={lead?.speciesId ?? STARTER_SPECIES_ID}
        level={lead?.level ?? 1}
        size={size}
        pose="dozing"
      />
    </Animated.View>
  );
});
