import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetSurface';

interface Props extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Leaves the sheet open, so that the owner can show work or a failure in it. */
  onConfirm: () => void;
  destructive?: boolean;
  busy?: boolean;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive = true,
  busy = false,
  children,
  ...sheetProps
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <Text>{message}</Text>
      {children}
      <Choices>
        <Button
          variant={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          busy={busy}
          onPress={() => onConfirm()}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          disabled={busy}
          onPress={() => sheetProps.onClose()}
        />
      </Choices>
    </Sheet>
  );
}

const Choices = styled.View`
  gap: ${({ theme }) => theme.space.sm}px;
  margin-top: ${({ theme }) => theme.space.xs}px;
`;
