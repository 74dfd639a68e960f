import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { twoDigits } from '../../../domain/time/calendar';
import type { TimeOfDay } from '../../../domain/time/types';
import { useFormat } from '../../../hooks/useFormat';
import type { ChangeDraft } from '../hooks/useDraft';
import { hourText, inHalfOfDay, isAfternoon } from '../logic/hours';
import type { TimePart } from '../logic/typedTime';
import { Colon } from './Colon';
import { Wheel } from './Wheel';
import { ROW_HEIGHT, WHEEL_MARGIN } from './WheelRow';

interface Props extends TimeOfDay {
  onChange: ChangeDraft;
  onType: (part: TimePart) => void;
}

export function TimeWheels({ hour, minute, onChange, onType }: Props): ReactElement {
  const { t } = useTranslation();
  const { uses24Hours } = useFormat();

  // The hour wheel always holds a whole day, so that turning it past 11 turns AM into PM.
  return (
    <Line>
      <Band />
      <Wheel
        kind="digits"
        label={t('editor.time.hour')}
        valueCount={24}
        value={hour}
        textOf={(value) => hourText(value, uses24Hours)}
        onChange={(value) => onChange({ hour: value })}
        onType={() => onType('hour')}
      />
      <Colon />
      <Wheel
        kind="digits"
        label={t('editor.time.minute')}
        valueCount={60}
        value={minute}
        textOf={twoDigits}
        onChange={(value) => onChange({ minute: value })}
        onType={() => onType('minute')}
      />
      {!uses24Hours && (
        <Wheel
          kind="words"
          label={t('editor.time.period')}
          valueCount={2}
          value={Number(isAfternoon(hour))}
          textOf={(half) => t(half === 0 ? 'common.am' : 'common.pm')}
          onChange={(half) => onChange({ hour: inHalfOfDay(hour, half === 1) })}
        />
      )}
    </Line>
  );
}

const Line = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: center;
`;

const Band = styled.View`
  position: absolute;
  top: ${WHEEL_MARGIN - 3}px;
  left: 0;
  right: 0;
  height: ${ROW_HEIGHT + 6}px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.well};
`;
