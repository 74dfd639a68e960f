import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { CreatureArt } from '../../../src/art/CreatureArt';
import { Button } from '../../../src/components/common/Button';
import { Text } from '../../../src/components/common/Text';
import { STARTER_SPECIES_ID } from '../../../src/domain/creatures/species';
import type { Desk } from '../desk/desk';
import { ClockCard } from './ClockCard';
import { MissionsCard } from './MissionsCard';
import { MotionCard } from './MotionCard';
import { PermissionsCard } from './PermissionsCard';

interface Props {
  desk: Desk;
}

export function Panel({ desk }: Props): ReactElement {
  return (
    <>
      <Masthead>
        <CreatureArt speciesId={STARTER_SPECIES_ID} level={3} size={56} />
        <Words>
          <Text role="heading" variant="title">
            Morrowkin demo
          </Text>
          <Text variant="caption" tone="quiet">
            Sample history. Nothing is kept.
          </Text>
        </Words>
        <Button
          variant="outline"
          size="small"
          icon="refresh"
          label="Start over"
          onPress={() => location.reload()}
        />
      </Masthead>
      <MissionsCard clock={desk.clock} />
      <MotionCard motion={desk.motion} />
      <ClockCard clock={desk.clock} />
      <PermissionsCard permissions={desk.permissions} />
    </>
  );
}

const Masthead = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.sm}px;
`;

const Words = styled.View`
  flex: 1;
`;
