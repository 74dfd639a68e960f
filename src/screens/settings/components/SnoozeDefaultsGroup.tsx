import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupCell, RowGroup } from '../../../components/common/RowGroup';
import { Stepper } from '../../../components/common/Stepper';
import { ToggleRow } from '../../../components/common/ToggleRow';
import { ALARM_BOUNDS } from '../../../domain/alarms/limits';
import { MINUTE } from '../../../domain/time/units';
import { useFormat } from '../../../hooks/useFormat';
import { usePreference } from '../hooks/usePreference';

export function SnoozeDefaultsGroup(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [enabled, setEnabled] = usePreference('snoozeEnabled');
  const [minutes, setMinutes] = usePreference('snoozeMinutes');
  const [limit, setLimit] = usePreference('maxSnoozes');

  return (
    <RowGroup heading={t('settings.snooze.heading')} footnote={t('settings.snooze.footnote')}>
      <GroupCell>
        <ToggleRow label={t('settings.snooze.allow')} value={enabled} onChange={setEnabled} />
      </GroupCell>
      {enabled && (
        <GroupCell>
          <Stepper
            label={t('settings.snooze.length')}
            value={minutes}
            bounds={ALARM_BOUNDS.snoozeMinutes}
            format={(value) => format.span(value * MINUTE)}
            onChange={setMinutes}
          />
        </GroupCell>
      )}
      {enabled && (
        <GroupCell>
          <Stepper
            label={t('settings.snooze.limit')}
            value={limit}
            bounds={ALARM_BOUNDS.maxSnoozes}
            onChange={setLimit}
          />
        </GroupCell>
      )}
    </RowGroup>
  );
}
