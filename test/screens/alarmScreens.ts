import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';
import { instant } from '../support/fakeClock';
import { renderApp } from '../support/renderApp';

export const DAILY = { repeatDays: [0, 1, 2, 3, 4, 5, 6] };
export const MONDAY = instant('2026-06-01T07:00');
export const TUESDAY = instant('2026-06-02T07:00');
export const THIRTY = Array.from({ length: 30 }, (_, minute) => ({ ...DAILY, minute }));

/** The app that `launch` last started. */
export let app;

export const launch = async (options?) => void (app = await renderApp(options));
export const rows = () => screen.queryAllByTestId('alarm-row');
export const nextRing = () => screen.getByTestId('next-ring');
export const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
export const armed = (alarmId = '') =>
  app
    .scheduled()
    .filter(({ id, sessionId }) => id.startsWith('ring') && sessionId.startsWith(alarmId))
    .map(({ fireAt }) => fireAt);

export async function send(element, event, data?) {
  await fireEvent(element, event, data);
  await app.settle();
}
export async function press(name, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await app.settle();
}
export const speakTo = (element, actionName) =>
  send(element, 'accessibilityAction', { nativeEvent: { actionName } });
export const adjust = (name, actionName) =>
  speakTo(screen.getByRole('adjustable', { name }), actionName);
export const fill = (label, text) => send(screen.getByLabelText(label), 'changeText', text);

export async function typeTime(hour, minute) {
  await press('Type the time');
  await fill('Hour', hour);
  await fill('Minute', minute);
}

export async function swipe(index, dx) {
  const slot = () => screen.getAllByTestId('swipe-slot')[index].props;
  const touch = (pageX, timestamp) => ({ nativeEvent: { pageX, pageY: 0, timestamp } });
  View.prototype.measure.mockImplementationOnce((report) => report(0, 0, 340, 110));
  await act(async () => {
    slot().onStartShouldSetResponderCapture(touch(300, 0));
    expect(slot().onMoveShouldSetResponderCapture(touch(280, 100))).toBe(true);
    slot().onResponderGrant();
  });
  await app.perform(() => slot().onResponderRelease(touch(300 + dx, 1000)));
}

export const resize = (width, height) =>
  Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } });
