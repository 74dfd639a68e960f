import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { selectLeadCreature, selectRoster } from '../../../application/selectors/progress';
import { CreatureArt } from '../../../art/CreatureArt';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Pill } from '../../../components/common/Pill';
import { Tappable } from '../../../components/common/Tappable';
import { Text } from '../../../components/common/Text';
import { speciesById } from '../../../domain/creatures/species';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useSelector } from '../../../hooks/useSelector';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { useMakeLead } from '../hooks/useMakeLead';
import { Experience } from './Experience';
import { Portrait } from './Portrait';
import { Section } from './Section';

const CARD_WIDTH = 162;

export function Roster(): ReactElement | null {
  const { t } = useTranslation();
  const { space } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { width, gutter } = useLayoutSize();
  const navigation = useStackNavigation();
  const roster = useSelector(selectRoster);
  const lead = useSelector(selectLeadCreature);
  const makeLead = useMakeLead();

  // A lone creature is the lead, and has its card above.
  if (roster.length < 2) return null;
  const cardWidth = Math.min(CARD_WIDTH * Math.max(1, fontScale), width - 3 * gutter);

  return (
    <Section heading={t('progress.roster')}>
      <ScrollView
        horizontal
        style={{ marginHorizontal: -gutter }}
        contentContainerStyle={{ paddingHorizontal: gutter, gap: space.sm }}
      >
        {roster.map((creature) => {
          const { id, name, element } = speciesById(creature.speciesId);
          return (
            <Member key={creature.id} testID="roster-creature" style={{ width: cardWidth }}>
              <Likeness onPress={() => navigation.navigate('Creature', { speciesId: id })}>
                <Portrait element={element}>
                  <CreatureArt speciesId={id} level={creature.level} size={96} />
                </Portrait>
                <Text variant="label">{name}</Text>
              </Likeness>
              <Experience creature={creature} />
              {creature === lead ? (
                <LeadMark>
                  <Pill icon="flag" tone="solid" label={t('progress.lead')} />
                </LeadMark>
              ) : (
                <Button
                  variant="outline"
                  size="small"
                  label={t('progress.makeLead')}
                  aria-label={t('progress.makeLeadOf', { name })}
                  onPress={() => makeLead(creature.speciesId)}
                />
              )}
            </Member>
          );
        })}
      </ScrollView>
    </Section>
  );
}

const Member = styled(Card)`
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
