import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { CreatureArt } from '../../../art/CreatureArt';
import { ElementPill } from '../../../art/ElementPill';
import { SceneArt } from '../../../art/SceneArt';
import { HeroCard } from '../../../components/common/HeroCard';
import { Pill } from '../../../components/common/Pill';
import { Tappable } from '../../../components/common/Tappable';
import { Text } from '../../../components/common/Text';
import { speciesById } from '../../../domain/creatures/species';
import type { Creature } from '../../../domain/creatures/types';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { Experience } from './Experience';
import { Portrait } from './Portrait';

interface Props {
  /** Null until the first battle is won. */
  lead: Creature | null;
}

export function LeadCard({ lead }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isCompact, isTablet, largeText } = useLayoutSize();
  const artSize = isTablet ? 168 : isCompact ? 96 : 124;

  if (!lead) {
    return (
      <Hero $stacked={largeText}>
        <SceneArt scene="progress" size={artSize * 0.8} />
        <Words $stacked={largeText}>
          <Text variant="headline">{t('progress.egg.title')}</Text>
          <Text variant="caption" weight="regular" tone="quiet">
            {t('progress.egg.message')}
          </Text>
        </Words>
      </Hero>
    );
  }

  const { id, name, element } = speciesById(lead.speciesId);
  return (
    <Tappable
      testID="lead-creature"
      onPress={() => navigation.navigate('Creature', { speciesId: id })}
    >
      <Hero $stacked={largeText}>
        <Portrait element={element}>
          <CreatureArt speciesId={id} level={lead.level} size={artSize} />
        </Portrait>
        <Words $stacked={largeText}>
          <Text variant={isTablet ? 'display' : 'title'} weight="bold">
            {name}
          </Text>
          {isTablet && <Text tone="quiet">{t(`creatures.character.${id}`)}</Text>}
          <Pills>
            <ElementPill element={element} />
            <Pill icon="flag" label={t('progress.lead')} />
          </Pills>
          <Experience creature={lead} />
        </Words>
      </Hero>
    </Tappable>
  );
}

const Hero = styled(HeroCard)<{ $stacked: boolean }>`
  flex-direction: ${({ $stacked }) => ($stacked ? 'column' : 'row')};
  align-items: center;
  gap: ${({ theme }) => theme.space.md}px;
  padding: ${({ theme }) => theme.space.md}px;
`;

const Words = styled.View<{ $stacked: boolean }>`
  ${({ $stacked }) => ($stacked ? 'align-self: stretch;' : 'flex: 1;')}
  gap: ${({ theme }) => theme.space.sm}px;
`;

const Pills = styled.View`
  flex-flow: row wrap;
  gap: 6px;
`;
