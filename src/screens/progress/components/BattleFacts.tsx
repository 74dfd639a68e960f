import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ElementPill } from '../../../art/ElementPill';
import { GroupRow } from '../../../components/common/GroupRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { moveById } from '../../../domain/creatures/moves';
import type { BundledSpecies } from '../../../domain/creatures/species';
import { BEATS } from '../../../domain/missions/battle';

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
          <GroupRow
            key={id}
            label={t(`creatures.moves.${id}`)}
            trailing={<ElementPill element={element} />}
          />
        ))}
      </RowGroup>
      <RowGroup heading={t('progress.creature.matchUps')}>
        <GroupRow label={t('progress.creature.hitPoints')} value={String(species.baseHp)} />
        <GroupRow label={t('progress.creature.attack')} value={String(species.baseAtk)} />
        <GroupRow
          label={t('progress.creature.strongAgainst')}
          trailing={<ElementPill element={prey} />}
        />
        <GroupRow
          label={t('progress.creature.weakAgainst')}
          trailing={<ElementPill element={BEATS[prey]} />}
        />
      </RowGroup>
    </>
  );
}
