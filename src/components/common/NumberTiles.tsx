import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { styled } from 'styled-components/native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface NumberTile {
  value: string | number;
  label: string;
  icon?: IconName;
}

interface Props extends Pick<ViewProps, 'style'> {
  tiles: readonly NumberTile[];
}

export function NumberTiles({ tiles, style }: Props): ReactElement {
  const { largeText } = useLayoutSize();
  const widest = Math.max(...tiles.map(({ value, icon }) => String(value).length + (icon ? 1 : 0)));
  const variant = widest <= 3 ? 'display' : widest <= 6 ? 'title' : 'headline';
  return (
    <Tiles $stacked={largeText} style={style}>
      {tiles.map(({ value, label, icon }) => (
        <Tile
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          $stacked={largeText}
        >
          <Figure>
            {icon && <Icon name={icon} size={18} />}
            <Text variant={variant} weight="bold" align="center" tabular>
              {value}
            </Text>
          </Figure>
          <Text variant="caption" tone="quiet" align="center">
            {label}
          </Text>
        </Tile>
      ))}
    </Tiles>
  );
}

const Tiles = styled.View<{ $stacked: boolean }>`
  flex-direction: ${({ $stacked }) => ($stacked ? 'column' : 'row')};
  gap: ${({ theme }) => theme.space.sm}px;
`;

const Tile = styled(Card)<{ $stacked: boolean }>`
  ${({ $stacked }) => ($stacked ? '' : 'flex: 1;')}
  gap: 2px;
  padding: 14px ${({ theme }) => theme.space.xs}px;
`;

const Figure = styled.View`
  flex-flow: row wrap;
  align-items: center;
  justify-content: center;
  column-gap: ${({ theme }) => theme.space.xs}px;
`;
