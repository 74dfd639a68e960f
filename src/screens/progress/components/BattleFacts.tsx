import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ElementPill } from '../../../art/ElementPill';
import { GroupRow } from '../../../components/common/GroupRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { moveById } from '../../../domain/creatures/moves';
import type { BundledSpecies } from '../../../domain/creatures/species';
import { BEATS } from '../../../domain/missions/battle';
import { useLayoutSize } from '../../../hooks/useLayoutSize';

interface Props {
  species: BundledSpecies;
}

export function BattleFacts({ species }: Props): ReactElement {
  const { t } = useTranslation();
  const prey = BEATS[species.element];
  return (
    <>
      <RowGroup heading={t('progress.creature.moves')}>
        {species.moves.map(moveById).map(({ id, element }) => (
          <ElementRow key={id} label={t(`creatures.moves.${id}`)} element={element} />
        ))}
      </RowGroup>
      <RowGroup heading={t('progress.creature.matchUps')}>
        <GroupRow label={t('progress.creature.hitPoints')} value={String(species.baseHp)} />
        <GroupRow label={t('progress.creature.attack')} value={String(species.baseAtk)} />
        <ElementRow label={t('progress.creature.strongAgainst')} element={prey} />
        <ElementRow label={t('progress.creature.weakAgainst')} element={BEATS[prey]} />
      </RowGroup>
    </>
  );
}

interface ElementRowProps extends Pick<BundledSpecies, 'element'> {
  label: string;
}

function ElementRow({ label, element }: ElementRowProps): ReactElement {
  const { t } = useTranslation();
  return useLayoutSize().largeText ? (
    <GroupRow label={label} value={t(`creatures.elements.${element}`)} />
  ) : (
    <GroupRow label={label} trailing={<ElementPill element={element} />} />
  );
}
