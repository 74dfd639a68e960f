import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { ElementPill } from '../../../art/ElementPill';
import { HoppingCreature } from '../../../art/HoppingCreature';
import { HeroCard } from '../../../components/common/HeroCard';
import { Pill } from '../../../components/common/Pill';
import { Text } from '../../../components/common/Text';
import type { BundledSpecies } from '../../../domain/creatures/species';
import type { Creature } from '../../../domain/creatures/types';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { Experience } from './Experience';
import { Portrait } from './Portrait';

interface Props {
  species: BundledSpecies;
  /** Missing while the species is undiscovered. */
  creature?: Creature;
  isLead: boolean;
}

export function CreatureHero({ species: { id, element }, creature, isLead }: Props): ReactElement {
  const { t } = useTranslation();
  const { isCompact, isTablet } = useLayoutSize();
  return (
    <Hero>
      <Portrait element={element}>
        <HoppingCreature
          speciesId={id}
          level={creature?.level ?? 1}
          size={isTablet ? 260 : isCompact ? 150 : 200}
          silhouette={!creature}
        />
      </Portrait>
      <Pills>
        <ElementPill element={element} />
        {isLead && <Pill icon="flag" label={t('progress.lead')} />}
      </Pills>
      {!creature && (
        <Text variant="title" align="center">
          {t('progress.creature.strangerTitle')}
        </Text>
      )}
      <Text align="center">
        {creature ? t(`creatures.character.${id}`) : t('progress.creature.strangerHint')}
      </Text>
      {creature && <Experience creature={creature} />}
    </Hero>
  );
}

const Hero = styled(HeroCard)`
  align-items: center;
  gap: ${({ theme }) => theme.space.md}px;
`;

const Pills = styled.View`
  flex-flow: row wrap;
  justify-content: center;
  gap: 6px;
`;
