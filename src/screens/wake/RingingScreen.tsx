import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { selectMayNotify } from '../../application/selectors/alarms';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Text } from '../../components/common/Text';
import { snoozesLeft } from '../../domain/wake/rules';
import type { WakeSession } from '../../domain/wake/types';
import { announce } from '../../hooks/announce';
import { useFormat } from '../../hooks/useFormat';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useDispatch } from '../../hooks/useRuntime';
import { useSelector } from '../../hooks/useSelector';
import { ringTitle } from '../../i18n/ringTitle';
import { describeMission } from '../missions/describeMission';
import { missionIcon } from '../missions/missionIcon';
import { TimeNow } from './components/TimeNow';
import { DawnLayout } from './components/DawnLayout';
import { SnoozeButton } from './components/SnoozeButton';

interface Props {
  session: WakeSession;
  others: readonly WakeSession[];
}

export function RingingScreen({ session, others }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const { largeText } = useLayoutSize();
  const snoozeFailed = useSelector((state) => state.wake.snoozeFailed);
  const mayNotify = useSelector(selectMayNotify);
  const maySnooze = snoozesLeft(session) > 0;
  const { mission } = session.settings;
  const title = ringTitle(session, t);

  useEffect(() => announce(t('wake.announceRing', { title })), [t, title]);

  const notice = snoozeFailed ? (
    <Banner tone="danger" message={t('wake.snoozeFailed')} />
  ) : (
    !mayNotify && <Banner icon="notifications-off-outline" message={t('wake.keepOpen')} />
  );
  const missionLine = (
    <Text variant="caption" tone="quiet" align="center">
      {`${t(`missions.names.${mission.type}`)} · ${describeMission(mission, t)}`}
    </Text>
  );

  return (
    <DawnLayout
      notice={maySnooze && notice}
      actions={
        <>
          {maySnooze && <SnoozeButton session={session} />}
          <Button
            size="large"
            icon={missionIcon(mission.type)}
            label={t('wake.startMission')}
            onPress={() => dispatch({ type: 'wake/startMission', sessionId: session.id })}
          />
          {!largeText && missionLine}
        </>
      }
    >
      <TimeNow />
      <Title role="heading" variant="title" align="center">
        {title}
      </Title>
      {session.kind === 'recheck' && (
        <Text tone="quiet" align="center">
          {t('wake.recheck')}
        </Text>
      )}
      {others.length > 0 && (
        <Text tone="quiet" align="center">
          {t('wake.alsoRinging', { labels: format.list(others.map((each) => ringTitle(each, t))) })}
        </Text>
      )}
      {largeText && missionLine}
    </DawnLayout>
  );
}

const Title = styled(Text)`
  max-width: 340px;
  padding: 0 ${({ theme }) => theme.space.sm}px;
`;
