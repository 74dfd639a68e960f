import { useCallback, useRef, useState, type ComponentRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { selectAlarms } from '../../../application/selectors/alarms';
import { askForMotion } from '../../../application/usecases/askForMotion';
import { askForNotifications } from '../../../application/usecases/askForNotifications';
import { checkDraft } from '../../../domain/alarms/draft';
import { MAX_ALARMS } from '../../../domain/alarms/limits';
import type { Refusal } from '../../../domain/result';
import { MINUTE } from '../../../domain/time/units';
import { announce } from '../../../hooks/announce';
import { useFormat } from '../../../hooks/useFormat';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSelector } from '../../../hooks/useSelector';
import { useAlarmCommands } from '../../alarms/hooks/useAlarmCommands';
import { useMoment } from '../../alarms/hooks/useMoment';
import { describeFault, questionOf, type Question } from '../logic/faults';
import type { TimePart } from '../logic/typedTime';
import type { DraftState } from './useDraft';

export interface AlarmForm extends Pick<DraftState, 'draft' | 'change'> {
  /** What would keep the alarm from being saved. It shows at its cause as soon as it arises. */
  errorAt: (question: Question) => string | null;
  /** How often each question has stood in the way of Save. */
  refusals: Partial<Record<Question, number>>;
  /** Typed text that is no time never reaches the draft, but must keep it from being saved. */
  setMistyped: (part: TimePart | null) => void;
  place: (question: Question, top: number) => void;
  reveal: (question: Question) => void;
  /** Returns whether the alarm was saved. */
  save: () => boolean;
}

export type FormScrollRef = RefObject<ComponentRef<typeof ScrollView> | null>;

export function useAlarmForm(
  id: string,
  { draft, change }: DraftState,
  scrollRef: FormScrollRef,
): AlarmForm {
  const { t } = useTranslation();
  const { uses24Hours } = useFormat();
  const runtime = useRuntime();
  const commands = useAlarmCommands();
  const animated = !useReducedMotion();
  const [mistyped, setMistyped] = useState<TimePart | null>(null);
  const [refusals, setRefusals] = useState<AlarmForm['refusals']>({});
  const tops = useRef<Partial<Record<Question, number>>>({});

  const checked = checkDraft(draft, useMoment(MINUTE));
  const hasNoRoom = useSelector(
    (state) => !state.alarms[id] && selectAlarms(state).length >= MAX_ALARMS,
  );
  const typingFault = mistyped && { code: 'outOfRange', field: mistyped };
  const faults = [typingFault, !checked.ok && checked.error, hasNoRoom && { code: 'alarmLimit' }];
  const errorAt = (question: Question): string | null => {
    const fault = faults.find((each) => each && questionOf(each) === question);
    return fault ? describeFault(fault, uses24Hours, t) : null;
  };

  const place = useCallback((question: Question, top: number) => {
    tops.current[question] = top;
  }, []);
  const reveal = useCallback(
    (question: Question) => {
      const { time: first = 0, [question]: top = 0 } = tops.current;
      scrollRef.current?.scrollTo({ y: top - first, animated });
    },
    [scrollRef, animated],
  );

  const refuse = (refusal: Refusal): false => {
    const question = questionOf(refusal);
    setRefusals({ ...refusals, [question]: (refusals[question] ?? 0) + 1 });
    announce(describeFault(refusal, uses24Hours, t));
    if (question !== 'room') reveal(question);
    return false;
  };

  const save = (): boolean => {
    if (typingFault) return refuse(typingFault);
    // Saved before anything is asked, so that the alarm is kept whatever becomes of the prompts.
    const result = runtime.store.dispatch({ type: 'alarms/save', id, draft });
    if (!result.ok) return refuse(result.error);
    Keyboard.dismiss();
    commands.confirmSaved(id);
    void askForNotifications(runtime).then(() => askForMotion(runtime, draft.mission));
    return true;
  };

  return { draft, change, errorAt, refusals, setMistyped, place, reveal, save };
}
