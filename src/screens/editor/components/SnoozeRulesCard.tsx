import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormCard } from '../../../components/common/FormCard';
import type { SnoozeSettings } from '../../../domain/alarms/types';
import type { ChangeDraft } from '../hooks/useDraft';
import { SnoozeRules } from './SnoozeRules';

interface Props extends SnoozeSettings {
  error: string | null;
  onChange: ChangeDraft;
}

export const SnoozeRulesCard = memo(function SnoozeRulesCard({
  error,
  onChange,
  ...settings
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <FormCard heading={t('editor.snooze.heading')} error={error}>
      <SnoozeRules value={settings} onChange={onChange} />
    </FormCard>
  );
});
