import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { TestApp } from './renderApp';
import { solveQuestion } from './solveQuestion';

export const press = (name: string | RegExp) =>
  fireEvent.press(screen.getByRole('button', { name }));

export const shownQuestion = () => screen.getByTestId('question').props.children;

export async function enterAnswer(answer: number) {
  for (const digit of String(answer)) await press(digit);
  await press('Submit');
}

export async function solveQuestions(count: number) {
  for (let solved = 0; solved < count; solved += 1)
    await enterAnswer(solveQuestion(shownQuestion()));
}

/** Tells the tiles apart as a sleeper does, by their color alone. */
export function shownTiles() {
  const tiles = screen.getAllByTestId('color-tile');
  const colors = tiles.map((tile) => StyleSheet.flatten(tile.props.style).backgroundColor);
  const odd = colors.findIndex((color) => colors.indexOf(color) === colors.lastIndexOf(color));
  return { colors, odd: tiles[odd], usual: tiles[odd === 0 ? 1 : 0] };
}

export async function findOddTiles(app: TestApp, rounds: number) {
  for (let round = 0; round < rounds; round += 1) {
    await fireEvent.press(shownTiles().odd);
    await app.advance(500);
  }
}

export async function tapNumbers(...numbers: number[]) {
  for (const number of numbers) await press(String(number));
}

export const hitPoints = (side: 'lead' | 'wild') =>
  screen.getByTestId(`${side}-plate`).props['aria-valuenow'];

const AGAINST = {
  Fire: { best: 'Water', worst: 'Leaf' },
  Water: { best: 'Leaf', worst: 'Fire' },
  Leaf: { best: 'Fire', worst: 'Water' },
};

export function pressMove(choice: 'best' | 'worst') {
  const wildElement = screen.getByTestId('wild-plate').props['aria-label'].split(', ').at(-1);
  return press(new RegExp(`^${AGAINST[wildElement][choice]}: `));
}

/** Plays a turn a second until one creature is down, and waits out the ending. */
export async function fight(app: TestApp, choice: 'best' | 'worst') {
  for (let turn = 0; turn < 30 && hitPoints('lead') > 0 && hitPoints('wild') > 0; turn += 1) {
    await pressMove(choice);
    await app.advance(1000);
  }
  await app.advance(2000);
}
