import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { Stepper } from '../../../components/common/Stepper';
import { ToggleRow } from '../../../components/common/ToggleRow';
import { ALARM_BOUNDS } from '../../../domain/alarms/limits';
import type { SnoozeSettings } from '../../../domain/alarms/types';
import { MINUTE } from '../../../domain/time/units';
import { useFormat } from '../../../hooks/useFormat';

interface Props {
  value: SnoozeSettings;
  onChange: (changes: Partial<SnoozeSettings>) => void;
}

export function SnoozeRules({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Controls>
      <ToggleRow
        label={t('editor.snooze.allow')}
        value={value.snoozeEnabled}
        onChange={(snoozeEnabled) => onChange({ snoozeEnabled })}
      />
      {value.snoozeEnabled && (
        <>
          <Stepper
            label={t('editor.snooze.length')}
            value={value.snoozeMinutes}
            bounds={ALARM_BOUNDS.snoozeMinutes}
            format={(minutes) => format.span(minutes * MINUTE)}
            onChange={(snoozeMinutes) => onChange({ snoozeMinutes })}
          />
          <Stepper
            label={t('editor.snooze.limit')}
            value={value.maxSnoozes}
            bounds={ALARM_BOUNDS.maxSnoozes}
            onChange={(maxSnoozes) => onChange({ maxSnoozes })}
          />
        </>
      )}
    </Controls>
  );
}

const Controls = styled.View`
  gap: ${({ theme }) => theme.space.md}px;
`;
