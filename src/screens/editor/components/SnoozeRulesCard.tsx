import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormCard } from '../../../components/common/FormCard';
import { Stepper } from '../../../components/common/Stepper';
import { ToggleRow } from '../../../components/common/ToggleRow';
import { ALARM_BOUNDS } from '../../../domain/alarms/limits';
import type { AlarmDraft } from '../../../domain/alarms/types';
import { MINUTE } from '../../../domain/time/units';
import { useFormat } from '../../../hooks/useFormat';
import type { ChangeDraft } from '../hooks/useDraft';

interface Props extends Pick<AlarmDraft, 'snoozeEnabled' | 'snoozeMinutes' | 'maxSnoozes'> {
  error: string | null;
  onChange: ChangeDraft;
}

export const SnoozeRulesCard = memo(function SnoozeRulesCard({
  snoozeEnabled,
  snoozeMinutes,
  maxSnoozes,
  error,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <FormCard heading={t('editor.snooze.heading')} error={error}>
      <ToggleRow
        label={t('editor.snooze.allow')}
        value={snoozeEnabled}
        onChange={(value) => onChange({ snoozeEnabled: value })}
      />
      {snoozeEnabled && (
        <>
          <Stepper
            label={t('editor.snooze.length')}
            value={snoozeMinutes}
            bounds={ALARM_BOUNDS.snoozeMinutes}
            format={(minutes) => format.span(minutes * MINUTE)}
            onChange={(value) => onChange({ snoozeMinutes: value })}
          />
          <Stepper
            label={t('editor.snooze.limit')}
            value={maxSnoozes}
            bounds={ALARM_BOUNDS.maxSnoozes}
            onChange={(value) => onChange({ maxSnoozes: value })}
          />
        </>
      )}
    </FormCard>
  );
});
