import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { selectOpenSessions } from '../../../application/selectors/wake';
import { AfterFirstPaint } from '../../../components/AfterFirstPaint';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Shudder } from '../../../components/common/Shudder';
import { useSelector } from '../../../hooks/useSelector';
import { useAlarmCommands } from '../../alarms/hooks/useAlarmCommands';
import type { AlarmForm } from '../hooks/useAlarmForm';
import { useDraftWait } from '../hooks/useDraftWait';
import type { Question } from '../logic/faults';
import { ExtrasCard } from './ExtrasCard';
import { LabelCard } from './LabelCard';
import { MissionCard } from './MissionCard';
import { RepeatCard } from './RepeatCard';
import { SnoozeRulesCard } from './SnoozeRulesCard';
import { SoundCard } from './SoundCard';
import { TimeCard } from './TimeCard';

interface Props {
  form: AlarmForm;
  /** The alarm being edited; a new one has none. */
  alarmId?: string;
  onDeleted?: () => void;
}

/** Each card gets only its own fields, so a turning wheel draws nothing but itself. */
export function AlarmQuestions({ form, alarmId, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const { draft, change, errorAt, reveal } = form;
  const commands = useAlarmCommands();
  const wait = useDraftWait(draft, alarmId);
  const isWaking = useSelector((state) =>
    selectOpenSessions(state).some((session) => session.alarmId === alarmId),
  );

  const ask = (question: Question, card: ReactNode): ReactElement => (
    <View onLayout={({ nativeEvent }) => form.place(question, nativeEvent.layout.y)}>
      <Shudder trigger={form.refusals[question] ?? 0}>{card}</Shudder>
    </View>
  );

  return (
    <>
      {isWaking && <Banner message={t('alarms.laterRingsOnly')} />}
      {ask(
        'time',
        <TimeCard
          hour={draft.hour}
          minute={draft.minute}
          wait={wait}
          error={errorAt('time')}
          onChange={change}
          onMistyped={form.setMistyped}
        />,
      )}
      <RepeatCard repeatDays={draft.repeatDays} chosenDate={draft.chosenDate} onChange={change} />
      {ask(
        'mission',
        <MissionCard mission={draft.mission} error={errorAt('mission')} onChange={change} />,
      )}
      {ask(
        'label',
        <LabelCard
          label={draft.label}
          error={errorAt('label')}
          onChange={change}
          reveal={reveal}
        />,
      )}
      <AfterFirstPaint>
        {ask(
          'sound',
          <SoundCard
            soundId={draft.soundId}
            volume={draft.volume}
            vibrate={draft.vibrate}
            error={errorAt('sound')}
            onChange={change}
          />,
        )}
        {ask(
          'snooze',
          <SnoozeRulesCard
            snoozeEnabled={draft.snoozeEnabled}
            snoozeMinutes={draft.snoozeMinutes}
            maxSnoozes={draft.maxSnoozes}
            error={errorAt('snooze')}
            onChange={change}
          />,
        )}
        {ask(
          'extras',
          <ExtrasCard
            chosenDate={draft.chosenDate}
            fadeInSeconds={draft.fadeInSeconds}
            awakeCheckMinutes={draft.awakeCheckMinutes}
            error={errorAt('extras')}
            onChange={change}
            reveal={reveal}
          />,
        )}
        {alarmId && (
          <Button
            variant="dangerOutline"
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => {
              commands.remove(alarmId);
              onDeleted?.();
            }}
          />
        )}
      </AfterFirstPaint>
    </>
  );
}
