import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/layout/ConfirmSheet';

interface Props {
  open: boolean;
  onStay: () => void;
  onDiscard: () => void;
}

export function DiscardSheet({ open, onStay, onDiscard }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      open={open}
      onClose={onStay}
      title={t('editor.discard.title')}
      message={t('editor.discard.message')}
      confirmLabel={t('editor.discard.confirm')}
      cancelLabel={t('editor.discard.cancel')}
      onConfirm={onDiscard}
    />
  );
}
