import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from '../../components/layout/Backdrop';
import type { WakeSession } from '../../domain/wake/types';
import { useDispatch } from '../../hooks/useRuntime';
import { MissionRunner } from '../missions/MissionRunner';
import { EarlyStrip } from './components/EarlyStrip';
import { MuteStrip } from './components/MuteStrip';

interface Props {
  session: WakeSession;
}

export function MissionScreen({ session }: Props): ReactElement {
  const dispatch = useDispatch();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const sessionId = session.id;

  return (
    <Backdrop
      role="main"
      style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      {session.early ? <EarlyStrip ringAt={session.scheduledFor} /> : <MuteStrip />}
      <MissionRunner
        mode="wake"
        mission={session.settings.mission}
        onInteract={() => dispatch({ type: 'mission/interact', sessionId })}
        onFail={(failure) => dispatch({ type: 'mission/fail', sessionId, failure })}
        onSwap={(to, reason) => dispatch({ type: 'mission/swap', sessionId, to, reason })}
        onComplete={(result) => dispatch({ type: 'mission/complete', sessionId, result })}
      />
    </Backdrop>
  );
}
