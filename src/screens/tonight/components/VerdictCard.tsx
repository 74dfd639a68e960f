import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { Button } from '../../../components/common/Button';
import type { Emphasis } from '../../../components/common/emphasis';
import { HeroCard } from '../../../components/common/HeroCard';
import type { IconName } from '../../../components/common/Icon';
import { IconDisc } from '../../../components/common/IconDisc';
import { Pill } from '../../../components/common/Pill';
import { Text } from '../../../components/common/Text';
import type { Readiness, Verdict } from '../../../domain/readiness/types';
import { MINUTE } from '../../../domain/time/units';
import { announce } from '../../../hooks/announce';
import { useFormat } from '../../../hooks/useFormat';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useNow } from '../../../hooks/useNow';
import { useToday } from '../../../hooks/useToday';
import { useStackNavigation } from '../../../navigation/useStackNavigation';

interface Props {
  readiness: Readiness;
}

const MARKS: Record<Verdict, { icon: IconName; tone: Emphasis }> = {
  ready: { icon: 'moon', tone: 'solid' },
  caution: { icon: 'alert', tone: 'solid' },
  atRisk: { icon: 'warning', tone: 'danger' },
  noAlarm: { icon: 'alarm-outline', tone: 'plain' },
};

export function VerdictCard({ readiness: { verdict, nextRing, problems } }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useStackNavigation();
  const now = useNow(MINUTE);
  const { largeText } = useLayoutSize();
  const today = useToday();
  const title = t(`tonight.verdicts.${verdict}`);
  useEffect(() => announce(title), [title]);

  return (
    <Body>
      <Headline>
        <Words>
          <Text role="heading" aria-level={2} variant="title" weight="bold">
            {title}
          </Text>
          <Text variant="label" weight="regular" tone="quiet">
            {t(`tonight.advice.${verdict}`, { count: problems.length })}
          </Text>
        </Words>
        {!largeText && <IconDisc size={52} {...MARKS[verdict]} />}
      </Headline>
      {nextRing ? (
        <Pills>
          <Pill
            icon="alarm-outline"
            label={`${format.day(nextRing.date, today)} · ${format.clockAt(nextRing.scheduledFor)}`}
          />
          <Pill label={t('tonight.ringsIn', { span: format.until(nextRing.scheduledFor - now) })} />
        </Pills>
      ) : (
        <Button
          icon="add"
          label={t('tonight.setAlarm')}
          onPress={() => navigation.navigate('AlarmEditor')}
        />
      )}
    </Body>
  );
}

const Body = styled(HeroCard)`
  gap: ${({ theme }) => theme.space.md}px;
`;

const Headline = styled.View`
  flex-direction: row;
  gap: 12px;
`;

const Words = styled.View`
  flex: 1;
  gap: ${({ theme }) => theme.space.xs}px;
`;

const Pills = styled.View`
  flex-flow: row wrap;
  gap: ${({ theme }) => theme.space.sm}px;
`;
