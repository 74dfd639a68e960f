import { useSyncExternalStore, type ReactElement } from 'react';
import type { Desk } from '../desk/desk';
import { Control, ControlRow, PanelCard } from './controls';

export function MotionCard({ motion }: Pick<Desk, 'motion'>): ReactElement {
  const awaited = useSyncExternalStore(motion.awaited.subscribe, motion.awaited.get);
  return (
    <PanelCard heading="Move" aside={awaited ? undefined : 'For the Walking and Shake missions'}>
      <ControlRow>
        <Control
          variant={awaited === 'steps' ? 'primary' : 'secondary'}
          disabled={awaited !== 'steps'}
          icon="footsteps-outline"
          label="Take 10 steps"
          onPress={() => motion.walk(10)}
        />
        <Control
          variant={awaited === 'shakes' ? 'primary' : 'secondary'}
          disabled={awaited !== 'shakes'}
          icon="phone-portrait-outline"
          label="Shake 10 times"
          onPress={() => motion.shake(10)}
        />
      </ControlRow>
    </PanelCard>
  );
}
