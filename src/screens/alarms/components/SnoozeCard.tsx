import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { selectMayNotify } from '../../../application/selectors/alarms';
import { Button } from '../../../components/common/Button';
import { ErrorNote } from '../../../components/common/ErrorNote';
import { HeroCard } from '../../../components/common/HeroCard';
import { Text } from '../../../components/common/Text';
import { ringTimeOf } from '../../../domain/wake/rules';
import type { WakeSession } from '../../../domain/wake/types';
import { useFormat } from '../../../hooks/useFormat';
import { useDispatch } from '../../../hooks/useRuntime';
import { useSelector } from '../../../hooks/useSelector';
import { ringTitle } from '../../../i18n/ringTitle';
import { useCountdown } from '../hooks/useCountdown';

interface Props {
  session: WakeSession;
}

export function SnoozeCard({ session }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const mayNotify = useSelector(selectMayNotify);
  const until = ringTimeOf(session);
  const countdown = format.stopwatch(useCountdown(until));

  return (
    <Hero testID="snooze-card">
      <View accessible>
        <Text variant="overline" tone="accent">
          {t('alarms.snooze.title')}
        </Text>
        <Text variant="clock">
          {countdown}
          <Text variant="headline" tone="quiet">{` ${t('alarms.timeLeft')}`}</Text>
        </Text>
        <Text variant="label" weight="medium" tone="quiet">
          {t('alarms.snooze.detail', { name: ringTitle(session, t), time: format.clockAt(until) })}
        </Text>
      </View>
      {!mayNotify && <ErrorNote message={t('alarms.snooze.keepOpen')} />}
      <Button
        label={t('wake.startMission')}
        onPress={() => dispatch({ type: 'wake/startMission', sessionId: session.id })}
      />
    </Hero>
  );
}

const Hero = styled(HeroCard)`
  gap: 12px;
  padding: 20px;
`;
