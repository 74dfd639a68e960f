import { memo, useEffect, type ReactElement } from 'react';
import {
  selectAskingRing,
  selectGreetedSession,
  selectPlayingSession,
  selectRingingSessions,
} from '../../application/selectors/wake';
import { deferred } from '../../components/deferred';
import { useBackPress } from '../../hooks/useBackPress';
import { useDispatch } from '../../hooks/useRuntime';
import { useSelector } from '../../hooks/useSelector';
import { NightOnly } from '../../theme/NightOnly';
import { RingingScreen } from './RingingScreen';

const MissionScreen = deferred(() => import('./MissionScreen').then((m) => m.MissionScreen));
const StillAwakeScreen = deferred(() =>
  import('./StillAwakeScreen').then((m) => m.StillAwakeScreen),
);
const GoodMorningScreen = deferred(() =>
  import('../greeting/GoodMorningScreen').then((m) => m.GoodMorningScreen),
);

/** What is ringing follows from the state, so none of these screens can be navigated away from. */
export const WakeFlow = memo(function WakeFlow(): ReactElement {
  const dispatch = useDispatch();

  // Both are refused while an alarm rings, so that Back does nothing then.
  useBackPress(() => {
    dispatch({ type: 'wake/abandonEarly' });
    dispatch({ type: 'wake/leaveGreeting' });
  });

  useEffect(() => {
    void MissionScreen.preload().then(GoodMorningScreen.preload);
  }, []);

  return (
    <NightOnly>
      <CurrentStage />
    </NightOnly>
  );
});

function CurrentStage(): ReactElement | null {
  const playing = useSelector(selectPlayingSession);
  const [lead, ...others] = useSelector(selectRingingSessions);
  const asking = useSelector(selectAskingRing);
  const greeted = useSelector(selectGreetedSession);

  if (playing) return <MissionScreen key={playing.id} session={playing} />;
  if (lead) return <RingingScreen key={lead.id} session={lead} others={others} />;
  if (asking) return <StillAwakeScreen ring={asking} />;
  return greeted && <GoodMorningScreen session={greeted} />;
}
