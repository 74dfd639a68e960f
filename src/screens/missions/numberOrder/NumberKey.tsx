import { memo, type ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Icon, type IconName } from '../../../components/common/Icon';
import { Tappable } from '../../../components/common/Tappable';
import { Text } from '../../../components/common/Text';
import type { ColorToken } from '../../../theme/theme';

export type NumberLook = 'waiting' | 'cleared' | 'wrong';

const LOOKS: Record<NumberLook, { fill: ColorToken; ink: ColorToken; mark?: IconName }> = {
  waiting: { fill: 'cardBorder', ink: 'text' },
  cleared: { fill: 'control', ink: 'onControl', mark: 'checkmark' },
  wrong: { fill: 'danger', ink: 'onDanger', mark: 'close' },
};

interface Props {
  number: number;
  look: NumberLook;
  large: boolean;
  onTap: (number: number) => void;
}

export const NumberKey = memo(function NumberKey({
  number,
  look,
  large,
  onTap,
}: Props): ReactElement {
  const { fill, ink, mark } = LOOKS[look];
  return (
    <Face aria-label={String(number)} onPress={() => onTap(number)} $fill={fill}>
      <Text
        variant={large ? 'display' : 'title'}
        weight="semiBold"
        tone={ink}
        maxFontSizeMultiplier={1.4}
      >
        {number}
      </Text>
      {mark && <Mark name={mark} size={14} tone={ink} />}
    </Face>
  );
});

const Face = styled(Tappable)<{ $fill: ColorToken }>`
  flex: 1;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radius.control}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.cardBorder};
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;

const Mark = styled(Icon)`
  position: absolute;
  top: 2px;
  right: 4px;
`;

export const EmptyCell = styled.View`
  flex: 1;
  border-radius: ${({ theme }) => theme.radius.control}px;
  border-width: 1px;
  border-style: dashed;
  border-color: ${({ theme }) => theme.colors.divider};
`;
