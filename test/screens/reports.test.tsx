import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, type TestApp } from '../support/renderApp';
import { historyOf, storeHistory } from '../support/storedHistory';
import { createTestPhone } from '../support/testPhone';

async function choose(app: TestApp, role: string, name: string | RegExp) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await app.settle();
}

async function reportsOf(history) {
  const phone = createTestPhone();
  await storeHistory(phone, historyOf(history));
  const app = await renderApp({ phone });
  await choose(app, 'tab', 'Reports');
  return app;
}

const isStored = (app: TestApp, date: string) =>
  JSON.stringify(app.phone.keyValues.snapshot()).includes(`@${date}T`);

test('an alarm that was not opened for 61 minutes is missed, at the time its clock showed', async () => {
  const app = await renderApp({ alarms: [{ label: 'Dentist' }], openAt: '2026-06-01T08:01' });
  app.phone.clock.setZone('Asia/Tokyo');
  await app.relaunch();
  await choose(app, 'tab', 'Reports');
  expect(screen.getByText('June 2026')).toBeOnTheScreen();
  expect(screen.getByTestId('report-row')).toHaveTextContent(/Dentist07:00 · Arithmetic.*Missed/);
  expect(app.stored('sessions')).toMatchObject([{ state: 'missed' }]);
  expect(app.scheduled()).toEqual([]);
});

test('the alarm list tells of a missed alarm for the rest of that day', async () => {
  const app = await renderApp({ alarms: [{ label: 'Dentist' }], openAt: '2026-06-01T08:01' });
  await choose(app, 'button', /You missed an alarm today/);
  expect(screen.getByRole('heading', { name: 'Missed' })).toBeOnTheScreen();

  await app.kill();
  await app.advanceTo('2026-06-02T00:01');
  await app.relaunch();
  expect(screen.getByTestId('alarm-row')).toBeOnTheScreen();
  expect(screen.queryByText('You missed an alarm today')).toBeNull();
});

test('a report gives its times, phases and comparison, and is deleted with undo', async () => {
  const app = await reportsOf({ days: 5 });
  await choose(app, 'button', /May 31/);
  expect(screen.getByText('Up in 6 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ringing 25 s, Snoozing 5 min, Mission 35 s')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mission time: 0:35')).toBeOnTheScreen();
  expect(screen.getByText('About as fast as usual')).toBeOnTheScreen();
  expect(screen.getAllByTestId('timeline-event')[6]).toHaveTextContent(
    /Failed attempt07:05:40Wrong answer\+15\ss/,
  );

  await choose(app, 'button', 'Delete report');
  expect([screen.getAllByTestId('report-row').length, isStored(app, '2026-05-31')]).toEqual([
    4,
    false,
  ]);
  await choose(app, 'button', 'Undo');
  expect([screen.getAllByTestId('report-row').length, isStored(app, '2026-05-31')]).toEqual([
    5,
    true,
  ]);
});

test('trends, the calendar and deleting reach archived reports', async () => {
  const app = await reportsOf({ days: 100 });
  await choose(app, 'radio', 'Trends');
  expect(
    screen.getByLabelText(/^Up on 6 mornings\. It typically took 6\smin\. Tuesday: 6\smin/),
  ).toBeOnTheScreen();
  await choose(app, 'radio', 'Year');
  expect(screen.getByLabelText(/^Up on 100 mornings/)).toBeOnTheScreen();

  for (let back = 0; back < 3; back += 1) await choose(app, 'button', 'Previous month');
  await choose(app, 'button', /March 10, Got up/);
  expect(isStored(app, '2026-03-10')).toBe(true);
  await choose(app, 'button', 'Delete report');
  expect(screen.getByLabelText(/^Up on 99 mornings/)).toBeOnTheScreen();
  expect(isStored(app, '2026-03-10')).toBe(false);
});

test('a month that cannot be read is said so, and can be tried again', async () => {
  const app = await reportsOf({ days: 100 });
  app.phone.keyValues.reads.failWhen((key) => key.includes('2026-04'));
  await choose(app, 'radio', 'Trends');
  await choose(app, 'radio', 'Year');
  expect(screen.getByLabelText(/^Up on 70 mornings/)).toBeOnTheScreen();

  app.phone.keyValues.reads.heal();
  await choose(app, 'button', 'Try again');
  expect(screen.getByLabelText(/^Up on 100 mornings/)).toBeOnTheScreen();
});

test('the list reads on past a month that gives it no rows', async () => {
  const app = await reportsOf({ days: 100 });
  const list = () => screen.getByTestId('report-list');
  const months = () => list().props.data.filter((item) => typeof item === 'string');
  const reachEnd = () => app.perform(() => list().props.onEndReached());
  await reachEnd();
  expect(months()).toEqual(['2026-05']);

  app.phone.keyValues.reads.failWhen((key) => key.includes('2026-04'));
  await reachEnd();
  expect(months()).toEqual(['2026-05', '2026-03']);
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
