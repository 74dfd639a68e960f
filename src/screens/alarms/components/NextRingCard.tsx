import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { selectNextRing } from '../../../application/selectors/alarms';
import { Button } from '../../../components/common/Button';
import { HeroCard } from '../../../components/common/HeroCard';
import { Text } from '../../../components/common/Text';
import { deferred } from '../../../components/deferred';
import { MINUTE } from '../../../domain/time/units';
import { wallTimeIn } from '../../../domain/time/zone';
import { canStartEarly } from '../../../domain/wake/rules';
import { useFormat } from '../../../hooks/useFormat';
import { useLaggingSelector } from '../../../hooks/useLaggingSelector';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useAlarmCommands } from '../hooks/useAlarmCommands';
import { useMoment } from '../hooks/useMoment';
import { describeWhen } from '../logic/describeAlarm';
import { ClockFace } from './ClockFace';

const DozingLead = deferred(async () => (await import('./DozingLead')).DozingLead);

/** The narrowest screens on which the time left fits on one line beside a full-sized creature. */
const ROOMY_WIDTH = 390;
const ROOMY_SPLIT_WIDTH = 800;

export function NextRingCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const moment = useMoment(MINUTE);
  const commands = useAlarmCommands();
  const { width, isSplit, isCompact, largeText } = useLayoutSize();
  const ring = useLaggingSelector(selectNextRing);
  const earlyAlarmId = ring && canStartEarly(ring, moment.now) ? ring.alarmId : null;
  const time = ring && wallTimeIn(ring.scheduledFor, moment.zone);
  const isTight = isCompact || width < (isSplit ? ROOMY_SPLIT_WIDTH : ROOMY_WIDTH);
  const artSize = isTight ? 88 : 112;

  return (
    <Hero $compact={isCompact}>
      <Line>
        <Words accessible testID="next-ring">
          <Text variant="overline" tone="accent">
            {t('alarms.next.heading')}
          </Text>
          {time ? (
            <ClockFace time={time} />
          ) : (
            <Text variant="display">{t('alarms.next.none')}</Text>
          )}
          <Text variant={isTight ? 'caption' : 'label'} weight="medium" tone="quiet">
            {ring
              ? describeWhen(ring.scheduledFor, moment, format, t)
              : t('alarms.next.noneDetail')}
          </Text>
        </Words>
        {!largeText && (
          <Nest style={{ width: artSize, height: artSize }}>
            <DozingLead size={artSize} />
          </Nest>
        )}
      </Line>
      {earlyAlarmId && (
        <Button
          size="small"
          variant="secondary"
          icon="sunny-outline"
          label={t('alarms.alreadyUp')}
          accessibilityHint={t('alarms.actions.alreadyUpDetail')}
          onPress={() => commands.startEarly(earlyAlarmId)}
        />
      )}
    </Hero>
  );
}

const Hero = styled(HeroCard)<{ $compact: boolean }>`
  gap: 12px;
  padding: ${({ theme, $compact }) => ($compact ? theme.space.md : 20)}px;
`;

const Line = styled.View`
  flex-direction: row;
  align-items: center;
`;

const Words = styled.View`
  flex: 1;
`;

const Nest = styled.View`
  margin: -14px -8px -8px 0;
`;
