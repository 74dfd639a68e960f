import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectRoster } from '../../../application/selectors/progress';
import { CreatureArt } from '../../../art/CreatureArt';
import { Text } from '../../../components/common/Text';
import { SPECIES, type BundledSpecies } from '../../../domain/creatures/species';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useSelector } from '../../../hooks/useSelector';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { GridTile } from './tileRows';

interface Props {
  species: BundledSpecies;
}

export const CatalogTile = memo(function CatalogTile({ species }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isCompact, isSplit } = useLayoutSize();
  const { id, name, element } = species;
  const creature = useSelector((state) =>
    selectRoster(state).find(({ speciesId }) => speciesId === id),
  );
  const number = t('progress.number', { number: SPECIES.indexOf(species) + 1 });
  const spoken = [
    number,
    creature ? name : t('progress.undiscovered'),
    t(`creatures.elements.${element}`),
  ];

  return (
    <GridTile
      aria-label={spoken.join(', ')}
      onPress={() => navigation.navigate('Creature', { speciesId: id })}
    >
      <CreatureArt
        speciesId={id}
        level={creature?.level ?? 1}
        size={isSplit ? 92 : isCompact ? 76 : 84}
        silhouette={!creature}
      />
      <Text variant="caption" weight="semiBold" tone={creature ? 'text' : 'quiet'} align="center">
        {creature ? name : number}
      </Text>
    </GridTile>
  );
});
