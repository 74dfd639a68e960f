import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { Shudder } from '../../../components/common/Shudder';

interface Props {
  columns: number;
  gap: number;
  /** Row by row. Each should have `flex: 1`. */
  cells: readonly ReactNode[];
  /** The grid shudders at each new one. */
  mistakes?: number;
}

/** The side of a grid whose cells are just large enough for a thumb. */
export const smallestGrid = (cells: number, gap: number, target: number): number =>
  cells * (target + gap) - gap;

/** Fills its parent with equal cells. */
export function CellGrid({ columns, gap, cells, mistakes = 0 }: Props): ReactElement {
  return (
    <Rows trigger={mistakes} style={{ gap }}>
      {Array.from({ length: cells.length / columns }, (_, row) => (
        <Row key={row} style={{ gap }}>
          {cells.slice(row * columns, (row + 1) * columns)}
        </Row>
      ))}
    </Rows>
  );
}

const Rows = styled(Shudder)`
  flex: 1;
`;

const Row = styled.View`
  flex: 1;
  flex-direction: row;
`;
