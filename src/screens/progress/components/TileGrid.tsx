import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';
import { TappableCard } from '../../../components/common/Card';
import { clamp } from '../../../domain/bounds';
import { useLayoutSize } from '../../../hooks/useLayoutSize';

interface Props {
  minTileWidth?: number;
  children: readonly ReactElement[];
}

/** As many columns as leave each tile room for a long word at the sleeper's text size. */
export function TileGrid({ minTileWidth = 90, children }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { width, gutter, isTablet } = useLayoutSize();
  const fitting = Math.floor((width - 2 * gutter) / (minTileWidth * fontScale));
  const columns = clamp(fitting, { min: 1, max: isTablet ? 6 : 3 });

  return (
    <Cells>
      {children.map((tile) => (
        <Cell key={tile.key} $percent={Math.floor(10_000 / columns) / 100}>
          {tile}
        </Cell>
      ))}
    </Cells>
  );
}

export const GridTile = styled(TappableCard)`
  flex-grow: 1;
  align-items: center;
  gap: ${({ theme }) => theme.space.xs}px;
  padding: 10px ${({ theme }) => theme.space.xs}px;
`;

const Cells = styled.View`
  flex-flow: row wrap;
  margin: -${({ theme }) => theme.space.xs}px;
`;

const Cell = styled.View<{ $percent: number }>`
  width: ${({ $percent }) => $percent}%;
  padding: ${({ theme }) => theme.space.xs}px;
`;
