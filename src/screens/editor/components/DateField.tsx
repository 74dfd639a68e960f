import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import type { AlarmDraft } from '../../../domain/alarms/types';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import { DateSheet } from '../../alarms/components/DateSheet';
import type { ChangeDraft } from '../hooks/useDraft';
import { ChoiceField } from './ChoiceField';

interface Props extends Pick<AlarmDraft, 'chosenDate'> {
  onChange: ChangeDraft;
}

export function DateField({ chosenDate, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [picking, setPicking] = useState(false);

  return (
    <>
      <ChoiceField
        name={t('editor.extras.date')}
        icon="calendar"
        value={chosenDate ? format.date(chosenDate, 'full') : t('editor.extras.noDate')}
        onPress={() => setPicking(true)}
      />
      <DateSheet
        open={picking}
        onClose={() => setPicking(false)}
        title={t('editor.extras.date')}
        prompt={t('editor.extras.datePrompt')}
        earliest={today}
        selected={chosenDate}
        onPick={(date) => onChange({ chosenDate: date, repeatDays: [] })}
      >
        {chosenDate && (
          <Button
            variant="outline"
            label={t('editor.extras.noDate')}
            onPress={() => {
              setPicking(false);
              onChange({ chosenDate: null });
            }}
          />
        )}
      </DateSheet>
    </>
  );
}
