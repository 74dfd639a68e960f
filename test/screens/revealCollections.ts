import { fireEvent, screen } from '@testing-library/react-native';
import type { TestApp } from '../support/renderApp';

/** Nothing is laid out in a test, so the Progress list is told that all of it is in view. */
export async function revealCollections(app: TestApp) {
  const list = screen.getByTestId('collections');
  await fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 5000 } } });
  await fireEvent(list, 'contentSizeChange', 390, 5000);
  for (let round = 0; round < 5; round += 1) await app.settle();
}
