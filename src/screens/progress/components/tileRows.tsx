import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { TappableCard } from '../../../components/common/Card';

/** A grid cut into rows, so that a list can draw only those near the screen. */
export const tileRows = (
  name: string,
  columns: number,
  tiles: readonly ReactElement[],
): ReactElement[] =>
  Array.from({ length: Math.ceil(tiles.length / columns) }, (_, row) => (
    <Row key={`${name}-${row}`}>
      {tiles.slice(row * columns, (row + 1) * columns).map((tile) => (
        <Cell key={tile.key} $percent={100 / columns}>
          {tile}
        </Cell>
      ))}
    </Row>
  ));

export const GridTile = styled(TappableCard)`
  flex-grow: 1;
  align-items: center;
  gap: ${({ theme }) => theme.space.xs}px;
  padding: 10px ${({ theme }) => theme.space.xs}px;
`;

const Row = styled.View`
  flex-direction: row;
  margin: 0 -${({ theme }) => theme.space.xs}px;
`;

const Cell = styled.View<{ $percent: number }>`
  width: ${({ $percent }) => $percent}%;
  padding: ${({ theme }) => theme.space.xs}px;
`;
