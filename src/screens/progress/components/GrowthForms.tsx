import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { CreatureArt } from '../../../art/CreatureArt';
import { RowGroup } from '../../../components/common/RowGroup';
import { Text } from '../../../components/common/Text';
import type { Creature } from '../../../domain/creatures/types';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { FORM_LEVELS } from '../logic/formLevels';

interface Props {
  creature: Creature;
}

export function GrowthForms({ creature }: Props): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useLayoutSize();
  return (
    <RowGroup heading={t('progress.creature.growth')}>
      <Forms>
        {FORM_LEVELS.map((level) => {
          const reached = creature.level >= level;
          return (
            <Form
              key={level}
              accessible
              role="img"
              aria-label={t(`progress.creature.${reached ? 'formReached' : 'formAhead'}`, {
                level,
              })}
            >
              <CreatureArt
                speciesId={creature.speciesId}
                level={level}
                size={isCompact ? 80 : 92}
                silhouette={!reached}
              />
              <Text variant="caption" tone={reached ? 'text' : 'quiet'} align="center">
                {t('creatures.level', { level })}
              </Text>
            </Form>
          );
        })}
      </Forms>
    </RowGroup>
  );
}

const Forms = styled.View`
  padding: ${({ theme }) => theme.space.md}px;
  flex-direction: row;
`;

const Form = styled.View`
  flex: 1;
  align-items: center;
  gap: ${({ theme }) => theme.space.xs}px;
`;
