import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { PromptRow } from '../../../components/common/PromptRow';
import type { Problem } from '../../../domain/readiness/types';
import { CONCERN_ICONS } from '../logic/concernIcons';

interface Props {
  problem: Problem;
  onFix: () => Promise<void>;
}

export function ProblemRow({ problem: { concern, silencing }, onFix }: Props): ReactElement {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const fix = async (): Promise<void> => {
    setBusy(true);
    await onFix();
    setBusy(false);
  };

  return (
    <PromptRow
      icon={CONCERN_ICONS[concern]}
      tone={silencing ? 'danger' : 'plain'}
      title={t(`tonight.concerns.${concern}.problem`)}
      detail={t(`tonight.concerns.${concern}.effect`)}
    >
      <Button
        size="small"
        variant={silencing ? 'primary' : 'outline'}
        label={t(`tonight.concerns.${concern}.fix`)}
        busy={busy}
        onPress={fix}
      />
    </PromptRow>
  );
}
