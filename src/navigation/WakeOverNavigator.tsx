import { StatusBar } from 'expo-status-bar';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Keyboard } from 'react-native';
import { useTheme } from 'styled-components/native';
import { selectWakeStage } from '../application/selectors/wake';
import { deferred } from '../components/deferred';
import { Ground } from '../components/layout/Backdrop';
import { Coverable } from '../components/layout/Coverable';
import { LayerHost } from '../components/layout/Layers';
import { Trouble } from '../components/layout/Trouble';
import { useSelector } from '../hooks/useSelector';
import { useTakesTouches } from '../hooks/useTakesTouches';
import { useWarmUp } from '../hooks/useWarmUp';
import { WakeFlow } from '../screens/wake/WakeFlow';
import { NightOnly } from '../theme/NightOnly';

interface Props {
  /** Something is on screen, so the splash can go. */
  onDrawn: () => void;
}

const RootNavigator = deferred(async () => (await import('./RootNavigator')).RootNavigator);
const WARM_UPS = [RootNavigator.preload];

/** The wake flow stands above the navigator: it needs none to load, and outlives one that crashes. */
export const WakeOverNavigator = memo(function WakeOverNavigator({ onDrawn }: Props): ReactElement {
  const { mode } = useTheme();
  const stage = useSelector(selectWakeStage);
  const waking = stage !== 'none';
  const [navigating, setNavigating] = useState(!waking);
  if (!waking && !navigating) setNavigating(true);
  useWarmUp(WARM_UPS, !navigating && stage !== 'mission');
  // A second tap on Snooze would land on the switches of the alarm list.
  const takesTouches = useTakesTouches({ covered: stage === 'ringing', atFirst: true });

  useEffect(() => {
    if (waking) onDrawn();
  }, [waking, onDrawn]);

  // A mission started from the alarm list has just focused its own field.
  useEffect(() => {
    if (stage === 'ringing' || stage === 'asking') Keyboard.dismiss();
  }, [stage]);

  return (
    <>
      <StatusBar style={waking || mode === 'night' ? 'light' : 'dark'} />
      {navigating && (
        <Coverable covered={waking || !takesTouches}>
          <ErrorBoundary FallbackComponent={Trouble} onError={onDrawn}>
            <RootNavigator onReady={onDrawn} />
          </ErrorBoundary>
        </Coverable>
      )}
      {waking && (
        <NightOnly>
          <Ground>
            <ErrorBoundary FallbackComponent={Trouble} resetKeys={[stage]}>
              <LayerHost>
                <WakeFlow />
              </LayerHost>
            </ErrorBoundary>
          </Ground>
        </NightOnly>
      )}
    </>
  );
});
