import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { selectLeadCreature } from '../../../application/selectors/progress';
import { CreatureArt } from '../../../art/CreatureArt';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Pill } from '../../../components/common/Pill';
import { Tappable } from '../../../components/common/Tappable';
import { Text } from '../../../components/common/Text';
import { speciesById } from '../../../domain/creatures/species';
import type { Creature } from '../../../domain/creatures/types';
import { useSelector } from '../../../hooks/useSelector';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { useMakeLead } from '../hooks/useMakeLead';
import { Experience } from './Experience';
import { Portrait } from './Portrait';

interface Props {
  creature: Creature;
}

/** With the gap to its neighbor. */
export const ROSTER_CARD_WIDTH = 170;

export function RosterCard({ creature }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isLead = useSelector((state) => selectLeadCreature(state) === creature);
  const makeLead = useMakeLead();
  const { id, name, element } = speciesById(creature.speciesId);
  return (
    <Member>
      <Likeness onPress={() => navigation.navigate('Creature', { speciesId: id })}>
        <Portrait element={element}>
          <CreatureArt speciesId={id} level={creature.level} size={96} />
        </Portrait>
        <Text variant="label">{name}</Text>
      </Likeness>
      <Experience creature={creature} />
      {isLead ? (
        <LeadMark>
          <Pill icon="flag" tone="solid" label={t('progress.lead')} />
        </LeadMark>
      ) : (
        <Button
          variant="outline"
          size="small"
          label={t('progress.makeLead')}
          aria-label={t('progress.makeLeadOf', { name })}
          onPress={() => makeLead(id)}
        />
      )}
    </Member>
  );
}

const Member = styled(Card)`
  flex-grow: 1;
  justify-content: space-between;
  gap: 12px;
  padding: 10px;
`;

const Likeness = styled(Tappable)`
  align-items: center;
  gap: ${({ theme }) => theme.space.sm}px;
`;

const LeadMark = styled.View`
  min-height: ${({ theme }) => theme.size.target}px;
  align-items: center;
  justify-content: center;
`;
