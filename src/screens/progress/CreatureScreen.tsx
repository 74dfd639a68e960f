import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectLeadCreature, selectRoster } from '../../application/selectors/progress';
import { Button } from '../../components/common/Button';
import { Text } from '../../components/common/Text';
import { Columns } from '../../components/layout/Columns';
import { Page } from '../../components/layout/Page';
import { speciesById } from '../../domain/creatures/species';
import { useSelector } from '../../hooks/useSelector';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { useStackRoute } from '../../navigation/useStackRoute';
import { BattleFacts } from './components/BattleFacts';
import { CreatureHero } from './components/CreatureHero';
import { GrowthForms } from './components/GrowthForms';
import { useDateOf } from './hooks/useDateOf';
import { useMakeLead } from './hooks/useMakeLead';

export function CreatureScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const species = speciesById(useStackRoute('Creature').params.speciesId);
  const creature = useSelector(selectRoster).find(({ speciesId }) => speciesId === species.id);
  const isLead = useSelector(selectLeadCreature) === creature;
  const makeLead = useMakeLead();
  const dateOf = useDateOf();

  return (
    <Page
      title={creature ? species.name : t('progress.undiscovered')}
      onBack={navigation.goBack}
      wide={creature !== undefined}
    >
      <Columns
        first={
          <>
            <CreatureHero species={species} creature={creature} isLead={isLead} />
            {creature && !isLead && (
              <Button
                icon="flag"
                label={t('progress.makeLead')}
                onPress={() => makeLead(species.id)}
              />
            )}
            {creature && (
              <Text variant="caption" tone="quiet" align="center">
                {t('progress.creature.joinedOn', { date: dateOf(creature.discoveredAt) })}
              </Text>
            )}
          </>
        }
        second={
          creature && (
            <>
              <GrowthForms creature={creature} />
              <BattleFacts species={species} />
            </>
          )
        }
      />
    </Page>
  );
}
