import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { styled } from 'styled-components/native';
import { clamp, type Bounds } from '../../domain/bounds';
import { announce } from '../../hooks/announce';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useServices } from '../../hooks/useRuntime';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props extends Pick<ViewProps, 'style'> {
  label: string;
  value: number;
  bounds: Bounds;
  step?: number;
  onChange: (value: number) => void;
  format?: (value: number) => string;
}

type Direction = -1 | 1;

const REPEAT_MS = 90;

export function Stepper({
  label,
  value,
  bounds,
  step = 1,
  onChange,
  format = String,
  style,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { largeText } = useLayoutSize();
  const [held, setHeld] = useState<Direction | null>(null);
  const neighbor = (direction: Direction): number => clamp(value + direction * step, bounds);

  const repeat = useEffectEvent((direction: Direction) => {
    if (neighbor(direction) === value) setHeld(null);
    else onChange(neighbor(direction));
  });
  useEffect(
    () => (held ? clock.after(REPEAT_MS, () => repeat(held)) : undefined),
    [clock, held, value],
  );

  const button = (direction: Direction): ReactElement => (
    <IconButton
      variant="soft"
      icon={direction > 0 ? 'add' : 'remove'}
      label={t(direction > 0 ? 'common.increase' : 'common.decrease', { label })}
      disabled={neighbor(direction) === value}
      onPress={() => {
        onChange(neighbor(direction));
        announce(format(neighbor(direction)));
      }}
      onLongPress={() => setHeld(direction)}
      onPressOut={() => setHeld(null)}
    />
  );

  return (
    <Row style={style}>
      <Label variant="label" $ownLine={largeText}>
        {label}
      </Label>
      <Controls>
        {button(-1)}
        <Value variant="label" align="center" tabular>
          {format(value)}
        </Value>
        {button(1)}
      </Controls>
    </Row>
  );
}

const Row = styled.View`
  flex-flow: row wrap;
  align-items: center;
  column-gap: ${({ theme }) => theme.space.sm}px;
`;

const Label = styled(Text)<{ $ownLine: boolean }>`
  ${({ $ownLine }) => ($ownLine ? 'width: 100%;' : 'flex: 1 1 104px;')}
`;

const Controls = styled.View`
  flex-direction: row;
  align-items: center;
  margin-right: -3px;
`;

const Value = styled(Text)`
  min-width: 56px;
`;
