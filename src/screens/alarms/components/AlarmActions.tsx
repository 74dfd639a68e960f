import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectNextRing, selectNextRingOf } from '../../../application/selectors/alarms';
import { GroupRow } from '../../../components/common/GroupRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { isPaused, skipsAhead } from '../../../domain/alarms/occurrences';
import type { Alarm } from '../../../domain/alarms/types';
import { MINUTE } from '../../../domain/time/units';
import { canStartEarly } from '../../../domain/wake/rules';
import { useFormat } from '../../../hooks/useFormat';
import { useSelector } from '../../../hooks/useSelector';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { useAlarmCommands } from '../hooks/useAlarmCommands';
import { useMoment } from '../hooks/useMoment';
import { describeDayAndTime } from '../logic/describeAlarm';

interface Props {
  alarms: readonly Alarm[];
  /** Set when the actions are one row's. */
  only?: Alarm;
  onPause: () => void;
  onChosen: () => void;
}

export function AlarmActions({ alarms, only, onPause, onChosen }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const moment = useMoment(MINUTE);
  const navigation = useStackNavigation();
  const commands = useAlarmCommands();
  const ring = useSelector((state) =>
    only ? selectNextRingOf(state, only.id) : selectNextRing(state),
  );

  const switchedOn = alarms.filter(({ enabled }) => enabled);
  const ids = switchedOn.map(({ id }) => id);
  // Skipping them all for a day off must not cost the flight in three weeks.
  const skippable = switchedOn.filter(({ chosenDate }) => only || !chosenDate).map(({ id }) => id);
  const isInterrupted = switchedOn.some(
    (alarm) => isPaused(alarm, moment) || skipsAhead(alarm, moment).length > 0,
  );
  const choose = (act: () => void) => (): void => {
    onChosen();
    act();
  };

  return (
    <RowGroup>
      {only && ring && canStartEarly(ring, moment.now) && (
        <GroupRow
          icon="sunny-outline"
          label={t('alarms.alreadyUp')}
          detail={t('alarms.actions.alreadyUpDetail')}
          onPress={choose(() => commands.startEarly(only.id))}
        />
      )}
      {isInterrupted && (
        <GroupRow
          icon="play-outline"
          label={t('alarms.actions.resume')}
          detail={t('alarms.actions.resumeDetail')}
          trailing={null}
          onPress={choose(() => commands.resume(ids))}
        />
      )}
      {ring && skippable.length > 0 && (
        <GroupRow
          icon="play-skip-forward-outline"
          label={t('alarms.actions.skip')}
          detail={
            only
              ? describeDayAndTime(ring.scheduledFor, moment, format, t)
              : t('alarms.actions.skipAllDetail')
          }
          trailing={null}
          onPress={choose(() => commands.skipNext(skippable))}
        />
      )}
      {ids.length > 0 && (
        <GroupRow
          icon="pause-outline"
          label={t('alarms.actions.pause')}
          detail={t('alarms.actions.pauseDetail')}
          onPress={choose(onPause)}
        />
      )}
      {only && (
        <GroupRow
          icon="copy-outline"
          label={t('alarms.actions.duplicate')}
          onPress={choose(() => navigation.navigate('AlarmEditor', { copyOfId: only.id }))}
        />
      )}
      {only && (
        <GroupRow
          icon="trash-outline"
          tone="danger"
          label={t('common.delete')}
          trailing={null}
          onPress={choose(() => commands.remove(only.id))}
        />
      )}
    </RowGroup>
  );
}
