import { fireEvent, screen } from '@testing-library/react-native';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { DeviceEventEmitter, Platform } from 'react-native';
import * as tabBarModule from '../../src/navigation/FrostedTabBar';
import { renderApp } from '../support/renderApp';
import { solveQuestion } from '../support/solveQuestion';

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const ONE_QUESTION = {
  mission: { type: 'arithmetic', config: { difficulty: 'easy', questionCount: 1 } },
};
const RINGING = { alarms: [ONE_QUESTION], openAt: '2026-06-01T07:00:10' };
const ABOUT_TO_RING = { alarms: [ONE_QUESTION], openAt: '2026-06-01T06:59:58' };

const { FrostedTabBar } = tabBarModule;
const tabBar = jest.spyOn(tabBarModule, 'FrostedTabBar');
let app;

const button = (name) => screen.queryByRole('button', { name });
const tab = (name) => screen.queryByRole('tab', { name });

async function press(control) {
  await fireEvent.press(control);
  await app.settle();
}

async function finishMission() {
  await press(button('Start mission'));
  const answer = solveQuestion(screen.getByTestId('question').children.join(''));
  for (const key of [...String(answer), 'Submit']) await press(button(key));
}

beforeEach(() => {
  useFonts.mockReturnValue([true, null]);
  hideSplash.mockClear();
  tabBar.mockClear().mockImplementation(FrostedTabBar);
});

test.each([
  ['are slow', [false, null]],
  ['fail', [false, new Error('No fonts')]],
])('a ring shows without the navigator when fonts %s', async (_, fonts) => {
  useFonts.mockReturnValue(fonts);
  app = await renderApp(RINGING);
  expect(screen.getByText('Start mission')).toHaveStyle({ fontWeight: '600' });
  expect(hideSplash).toHaveBeenCalled();
  expect(tabBar).not.toHaveBeenCalled();
});

test('with nothing ringing, the splash waits a second for fonts and no longer', async () => {
  useFonts.mockReturnValue([false, null]);
  app = await renderApp();
  expect(hideSplash).not.toHaveBeenCalled();
  await app.advance(1000);
  expect(hideSplash).toHaveBeenCalled();
});

test('an alarm rings and can be stopped over a navigator that has crashed', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  tabBar.mockImplementation(() => {
    throw new Error('Broken');
  });
  app = await renderApp(ABOUT_TO_RING);
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  expect(hideSplash).toHaveBeenCalled();

  await app.advance(2000);
  expect(app.phone.speaker.isAudible()).toBe(true);
  await finishMission();
  expect(app.phone.speaker.playing()).toEqual([]);

  tabBar.mockImplementation(FrostedTabBar);
  await press(button('See report'));
  await press(button('Try again'));
  expect(screen.getByText('Morning report')).toBeOnTheScreen();
  logged.mockRestore();
});

test('a ring hides the editor from screen readers, and its draft outlasts the report', async () => {
  app = await renderApp(ABOUT_TO_RING);
  await press(button('New alarm'));
  await fireEvent.changeText(screen.getByLabelText('Label'), 'Dentist');
  await app.advance(2000);
  expect(button('Save')).toBeNull();

  await finishMission();
  await press(button('See report'));
  expect(app.state().wake.reportToShow).toBeNull();
  await press(button('Back'));
  expect(screen.getByDisplayValue('Dentist')).toBeOnTheScreen();
});

test("the phone's language and clock are followed on return to the app", async () => {
  app = await renderApp({ alarms: [{ hour: 19, minute: 30 }] });
  await app.background();
  app.phone.handset.setRegion({ languageTags: ['de-DE'], uses24Hours: false });
  await app.foreground();
  expect(tab('Wecker')).toBeSelected();
  expect(screen.getByTestId('alarm-row')).toHaveTextContent(/7:30\s?PM/);
});

test('only the topmost sheet or panel can be reached, and closes first', async () => {
  const goBack = (name) =>
    Platform.OS === 'android'
      ? app.perform(() => DeviceEventEmitter.emit('hardwareBackPress'))
      : press(button(name));
  app = await renderApp();
  await press(tab('Settings'));
  await press(button(/Test mission/));
  await press(button(/Color tile/));
  expect([tab('Settings'), button(/Walking/)]).toEqual([null, null]);

  await goBack('Close');
  expect([tab('Settings'), button('Use this mission')]).toEqual([null, null]);
  expect(button(/Walking/)).toBeOnTheScreen();
  await goBack('Back');
  expect(tab('Settings')).toBeSelected();
});
