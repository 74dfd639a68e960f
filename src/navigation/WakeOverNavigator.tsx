import { StatusBar } from 'expo-status-bar';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Keyboard } from 'react-native';
import { useTheme } from 'styled-components/native';
import { selectWakeStage } from '../application/selectors/wake';
import { Ground } from '../components/layout/Backdrop';
import { Coverable } from '../components/layout/Coverable';
import { LayerHost } from '../components/layout/Layers';
import { Trouble } from '../components/layout/Trouble';
import { useSelector } from '../hooks/useSelector';
import { useTakesTouches } from '../hooks/useTakesTouches';
import { WakeFlow } from '../screens/wake/WakeFlow';
import { NightOnly } from '../theme/NightOnly';
import { RootNavigator } from './RootNavigator';

interface Props {
  /** Something is on screen, so the splash can go. */
  onDrawn: () => void;
}

/** Requires are inlined, so React Navigation first runs when this is drawn, inside its boundary. */
const Navigator = ({ onDrawn }: Props): ReactElement => <RootNavigator onReady={onDrawn} />;

/** The wake flow stands above the navigator: it needs none to load, and outlives one that crashes. */
export const WakeOverNavigator = memo(function WakeOverNavigator({ onDrawn }: Props): ReactElement {
  const { mode } = useTheme();
  const stage = useSelector(selectWakeStage);
  const waking = stage !== 'none';
  const [navigating, setNavigating] = useState(!waking);
  if (!waking && !navigating) setNavigating(true);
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
        <Coverable wholly={waking} covered={waking || !takesTouches}>
          <ErrorBoundary FallbackComponent={Trouble} onError={onDrawn}>
            <Navigator onDrawn={onDrawn} />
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
