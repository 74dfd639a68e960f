import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Text } from '../../../components/common/Text';
import { MAX_LEVEL, xpToLevelUp } from '../../../domain/creatures/growth';
import { speciesById } from '../../../domain/creatures/species';
import type { Creature } from '../../../domain/creatures/types';

interface Props {
  creature: Creature;
}

export function Experience({ creature: { speciesId, level, xp } }: Props): ReactElement {
  const { t } = useTranslation();
  const needed = xpToLevelUp(level);
  const isTop = level >= MAX_LEVEL;
  const amount = isTop ? t('progress.topLevel') : t('progress.xp', { xp, needed });
  return (
    <Stack>
      <Figures>
        <Text variant="caption" weight="semiBold">
          {t('creatures.level', { level })}
        </Text>
        <Text variant="caption" tone="quiet" tabular>
          {amount}
        </Text>
      </Figures>
      <ProgressBar
        value={isTop ? 1 : xp / needed}
        label={t('progress.experienceOf', { name: speciesById(speciesId).name })}
        valueText={amount}
      />
    </Stack>
  );
}

const Stack = styled.View`
  align-self: stretch;
  gap: 6px;
`;

const Figures = styled.View`
  flex-flow: row wrap;
  justify-content: space-between;
  column-gap: ${({ theme }) => theme.space.sm}px;
`;
