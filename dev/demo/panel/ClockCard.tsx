import type { ReactElement } from 'react';
import { selectRings } from '../../../src/application/selectors/alarms';
import { selectSnoozedSessions } from '../../../src/application/selectors/wake';
import { HOUR, MINUTE } from '../../../src/domain/time/units';
import { promptTimeOf, ringTimeOf } from '../../../src/domain/wake/rules';
import { useNow } from '../../../src/hooks/useNow';
import { useSelector } from '../../../src/hooks/useSelector';
import type { Desk } from '../desk/desk';
import { Control, ControlRow, PanelCard } from './controls';

const JUMPS = { '+1 min': MINUTE, '+10 min': 10 * MINUTE, '+1 hour': HOUR, '+1 day': 24 * HOUR };

const READING = new Intl.DateTimeFormat(navigator.language, {
  weekday: 'long',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

export function ClockCard({ clock }: Pick<Desk, 'clock'>): ReactElement {
  const now = useNow(MINUTE);
  const rings = useSelector(selectRings);
  const snoozed = useSelector(selectSnoozedSessions);
  const coming = [
    ...rings.map(({ scheduledFor }) => scheduledFor),
    ...rings.filter(({ kind }) => kind === 'recheck').map(promptTimeOf),
    ...snoozed.map(ringTimeOf),
  ].filter((time) => time > now);

  return (
    <PanelCard heading="Jump the clock" aside={READING.format(now)}>
      <ControlRow>
        {Object.entries(JUMPS).map(([label, ms]) => (
          <Control
            key={label}
            variant="secondary"
            label={label}
            onPress={() => clock.jumpTo(clock.now() + ms)}
          />
        ))}
        <Control
          label="Next ring"
          disabled={coming.length === 0}
          onPress={() => clock.jumpTo(Math.min(...coming))}
        />
      </ControlRow>
    </PanelCard>
  );
}
