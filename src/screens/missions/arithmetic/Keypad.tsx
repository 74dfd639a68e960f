import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled, useTheme } from 'styled-components/native';
import { Icon } from '../../../components/common/Icon';
import { Tappable } from '../../../components/common/Tappable';
import { Text } from '../../../components/common/Text';
import type { Bounds } from '../../../domain/bounds';
import { CellGrid } from '../components/CellGrid';

interface Props {
  onDigit: (digit: string) => void;
  onErase: () => void;
  onSubmit: () => void;
}

export const KEYPAD_HEIGHT: Bounds = { min: 200, max: 320 };

export const Keypad = memo(function Keypad({ onDigit, onErase, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const { space } = useTheme();
  const digitKey = (digit: string): ReactElement => (
    <Key key={digit} aria-label={digit} onPress={() => onDigit(digit)}>
      <Text variant="display" weight="medium" maxFontSizeMultiplier={1.05}>
        {digit}
      </Text>
    </Key>
  );
  return (
    <CellGrid
      columns={3}
      gap={space.sm}
      cells={[
        ...[...'123456789'].map(digitKey),
        <EraseKey key="erase" aria-label={t('missions.arithmetic.erase')} onPress={onErase}>
          <Icon name="backspace-outline" size={30} tone="quiet" />
        </EraseKey>,
        digitKey('0'),
        <SubmitKey key="submit" aria-label={t('missions.arithmetic.submit')} onPress={onSubmit}>
          <Icon name="checkmark" size={34} tone="onControl" />
        </SubmitKey>,
      ]}
    />
  );
});

const Key = styled(Tappable)`
  flex: 1;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radius.card}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.cardBorder};
  background-color: ${({ theme }) => theme.colors.card};
`;

const EraseKey = styled(Key)`
  background-color: transparent;
`;

const SubmitKey = styled(Key)`
  background-color: ${({ theme }) => theme.colors.control};
`;
