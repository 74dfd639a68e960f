import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectRoster } from '../../../application/selectors/progress';
import { CreatureArt } from '../../../art/CreatureArt';
import { Text } from '../../../components/common/Text';
import { SPECIES } from '../../../domain/creatures/species';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useSelector } from '../../../hooks/useSelector';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { Section } from './Section';
import { GridTile, TileGrid } from './TileGrid';

export function Catalog(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isCompact, isSplit } = useLayoutSize();
  const roster = useSelector(selectRoster);

  return (
    <Section
      heading={t('progress.catalog')}
      aside={t('progress.share', { done: roster.length, total: SPECIES.length })}
    >
      <TileGrid>
        {SPECIES.map(({ id, name, element }, index) => {
          const creature = roster.find(({ speciesId }) => speciesId === id);
          const number = t('progress.number', { number: index + 1 });
          const spoken = [
            number,
            creature ? name : t('progress.undiscovered'),
            t(`creatures.elements.${element}`),
          ];
          return (
            <GridTile
              key={id}
              aria-label={spoken.join(', ')}
              onPress={() => navigation.navigate('Creature', { speciesId: id })}
            >
              <CreatureArt
                speciesId={id}
                level={creature?.level ?? 1}
                size={isSplit ? 96 : isCompact ? 76 : 84}
                silhouette={!creature}
              />
              <Text
                variant="caption"
                weight="semiBold"
                tone={creature ? 'text' : 'quiet'}
                align="center"
              >
                {creature ? name : number}
              </Text>
            </GridTile>
          );
        })}
      </TileGrid>
    </Section>
  );
}
