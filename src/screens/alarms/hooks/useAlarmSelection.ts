import { useCallback, useState } from 'react';
import { selectAlarms } from '../../../application/selectors/alarms';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useSelector } from '../../../hooks/useSelector';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { useDraft, type DraftState } from '../../editor/hooks/useDraft';

/** The alarm that is open beside the list. */
export interface OpenAlarm {
  alarmId: string;
  draftState: DraftState;
  /** Another row was tapped, and waits until the changes here are discarded. */
  isLeaving: boolean;
  onStay: () => void;
}

interface AlarmSelection {
  edit: (alarmId: string) => void;
  /** Null where there is no room beside the list. */
  pane: OpenAlarm | null;
}

/** The draft lives here, so it outlasts a turn of the tablet that leaves no room for the pane. */
export function useAlarmSelection(): AlarmSelection {
  const navigation = useStackNavigation();
  const { isSplit } = useLayoutSize();
  const [openId, setOpenId] = useState<string>();
  const [tappedId, setTappedId] = useState<string>();
  const draftState = useDraft(openId);
  const standInId = useSelector((state) =>
    isSplit && !state.alarms[openId ?? ''] ? selectAlarms(state)[0]?.id : undefined,
  );

  const nextId = standInId ?? (draftState.isDirty && tappedId !== openId ? undefined : tappedId);
  if (nextId) {
    setTappedId(undefined);
    setOpenId(nextId);
    if (nextId !== openId) draftState.reset();
  }

  const edit = useCallback(
    (alarmId: string) =>
      isSplit ? setTappedId(alarmId) : navigation.navigate('AlarmEditor', { alarmId }),
    [isSplit, navigation],
  );

  const isLeaving = tappedId !== undefined;
  const onStay = (): void => setTappedId(undefined);
  return {
    edit,
    pane: isSplit && openId ? { alarmId: openId, draftState, isLeaving, onStay } : null,
  };
}
