import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { FormCard } from '../../../components/common/FormCard';
import { TextField } from '../../../components/common/TextField';
import { MAX_LABEL_LENGTH } from '../../../domain/alarms/limits';
import type { AlarmForm } from '../hooks/useAlarmForm';
import type { ChangeDraft } from '../hooks/useDraft';

interface Props extends Pick<AlarmForm, 'reveal'> {
  label: string;
  error: string | null;
  onChange: ChangeDraft;
}

/** The field has no `maxLength`, which would cut pasted text short without a word. */
export const LabelCard = memo(function LabelCard({
  label,
  error,
  onChange,
  reveal,
}: Props): ReactElement {
  const { t } = useTranslation();
  const length = [...label.trim()].length;
  return (
    <FormCard
      heading={t('editor.label.heading')}
      aside={length > 0 ? t('editor.label.length', { length, limit: MAX_LABEL_LENGTH }) : undefined}
    >
      <TextField
        hideLabel
        label={t('editor.label.heading')}
        placeholder={t('editor.label.placeholder')}
        value={label}
        error={error}
        enterKeyHint="done"
        autoComplete="off"
        onChangeText={(text) => onChange({ label: text })}
        // At the top of the page, the field and its error stay clear of a phone's keyboard.
        onFocus={() => Platform.OS !== 'web' && reveal('label')}
      />
    </FormCard>
  );
});
