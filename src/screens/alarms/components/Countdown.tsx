import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Text } from '../../../components/common/Text';
import type { Instant } from '../../../domain/time/types';
import { SECOND } from '../../../domain/time/units';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';

interface Props {
  until: Instant;
  large?: boolean;
}

/** Without the word "left", a sleepy eye reads 4:58 as a time of day. */
export function Countdown({ until, large = false }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const left = Math.ceil((until - useNow(SECOND)) / SECOND) * SECOND;
  return (
    <Reading accessible={!large} role="timer" $large={large}>
      <Text variant={large ? 'clock' : 'headline'} tabular>
        {format.stopwatch(left)}
      </Text>
      <Text variant={large ? 'headline' : 'caption'} tone="quiet">
        {t('alarms.timeLeft')}
      </Text>
    </Reading>
  );
}

const Reading = styled.View<{ $large: boolean }>`
  ${({ $large }) => ($large ? 'flex-flow: row wrap; align-items: baseline; column-gap: 6px;' : 'align-items: flex-end;')}
`;
