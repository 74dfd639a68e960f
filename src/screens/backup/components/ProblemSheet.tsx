import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Text } from '../../../components/common/Text';
import { Sheet } from '../../../components/layout/Sheet';

export interface Problem {
  title: string;
  message: string;
}

interface Props {
  problem: Problem | null;
  onClose: () => void;
}

export function ProblemSheet({ problem, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet open={problem !== null} onClose={onClose} title={problem?.title ?? ''}>
      <Text>{problem?.message}</Text>
      <Button variant="secondary" label={t('backup.understood')} onPress={onClose} />
    </Sheet>
  );
}
