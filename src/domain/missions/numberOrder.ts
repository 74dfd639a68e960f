import { shuffled, type Random } from '../random';

export interface NumberBoard {
  /** The grid is square. */
  columns: number;
  /** Row by row. Null is an empty cell. */
  cells: readonly (number | null)[];
  /** The numbers up to this one have been tapped in order. */
  reached: number;
  mistakes: number;
}

export function dealNumbers(count: number, random: Random): NumberBoard {
  const columns = Math.ceil(Math.sqrt(count));
  const inOrder = Array.from({ length: columns ** 2 }, (_, cell) =>
    cell < count ? cell + 1 : null,
  );
  return { columns, cells: shuffled(inOrder, random), reached: 0, mistakes: 0 };
}

/** A number that is already cleared leaves the board as it is, so a double tap costs nothing. */
export function tapNumber(board: NumberBoard, number: number): NumberBoard {
  if (number <= board.reached) return board;
  return number === board.reached + 1
    ? { ...board, reached: number }
    : { ...board, reached: 0, mistakes: board.mistakes + 1 };
}
