import { act, screen, within } from '@testing-library/react-native';
import { Accuracy } from 'expo-location';
import { Text, Vibration, View } from 'react-native';
import { at } from '../support/samples.js';
import { button, launchSignedIn, punch, relaunch, sees, setTime, signal, tap } from './app.js';
import { location } from './native/modules.js';
import { sqlite } from './native/sqlite.js';

const total = (kind, text) => within(screen.getByTestId(`total-${kind}`)).findByText(text);
const syncedShift = async (other) => (await other.pullAll()).records.find(({ clockIn }) => clockIn);

test('a shift punched offline waits as 2 pending, then reaches the server with its places', async () => {
  const other = await launchSignedIn();
  await signal(false);
  await punch('08:00', 'Clock in');
  await punch('09:30', 'Clock out');
  await total('net', '1:30');
  await screen.findByRole('button', { name: 'Sync: Offline, 2 pending' });
  expect(Vibration.vibrate).toHaveBeenCalledTimes(2);
  expect(location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false }),
  );

  await signal(true);
  await sees('Synced');
  expect(await syncedShift(other)).toMatchObject({
    clockIn: at('08:00'),
    netMinutes: 90,
    inLat: 36.6777,
    outLng: -121.6555,
  });
});

test('a meal is subtracted and a rest is not, and a break offers only End break', async () => {
  await launchSignedIn();
  await punch('08:00', 'Clock in');
  await punch('10:00', 'Rest break');
  await punch('10:15', 'End break');
  await punch('12:00', 'Meal break');
  await sees('On a meal break since 12:00');
  expect(['Rest break', 'Meal break', 'Clock out'].map((name) => screen.queryByLabelText(name))).toEqual([
    null,
    null,
    null,
  ]);
  await punch('12:30', 'End break');
  await punch('16:30', 'Clock out');
  await total('net', '8:00');
  await total('meal', '0:30');
  await total('rest', '0:15');
});

test('a break is still running after the app restarts offline', async () => {
  await launchSignedIn();
  await signal(false);
  await punch('08:00', 'Clock in');
  await punch('12:00', 'Meal break');
  await sees('2 pending');
  setTime('12:20:05');
  await relaunch();
  await sees('On a meal break since 12:00');
  expect(screen.getByRole('timer')).toHaveTextContent('0:20:05');
});

test('a bounce does not clock out, and a tap within a minute asks first', async () => {
  await launchSignedIn();
  await punch('08:00', 'Clock in');
  await tap('Clock out');
  expect(button('Keep working')).toBeNull();
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  await punch('08:00:30', 'Clock out');
  await tap('Keep working');
  await sees('Working since 08:00');
});

test('a punch that cannot be saved says so, does not buzz, and changes nothing', async () => {
  await launchSignedIn();
  sqlite.onStatement.mockImplementation((sql) => {
    if (sql.startsWith('INSERT INTO outbox')) throw new Error('database or disk is full');
  });
  await punch('08:00', 'Clock in');
  await sees('The punch was not saved');
  await tap('OK');
  await sees('No punches yet today.');
  expect(Vibration.vibrate).not.toHaveBeenCalled();

  sqlite.onStatement.mockReset();
  await punch('08:01', 'Clock in');
  await sees('Working since 08:01');
});

test('with location denied the shift has no coordinates, and the notice and prompt come once', async () => {
  location.permission = 'denied';
  const other = await launchSignedIn();
  await punch('08:00', 'Clock in');
  await sees(/Location is not allowed/);
  await tap('OK');
  await relaunch();
  await punch('09:00', 'Clock out');
  await sees('Not clocked in');
  await sees('Synced');
  expect(screen.queryByText(/Location is not allowed/)).toBeNull();
  expect(location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(await syncedShift(other)).toMatchObject({ netMinutes: 60, inLat: null, outLat: null });
});

test('the running timer reads nothing from the database and draws nothing but itself', async () => {
  await launchSignedIn();
  await signal(false);
  await punch('08:00', 'Clock in');
  await sees('1 pending');
  await act(() => new Promise((resolve) => setTimeout(resolve, 1000)));

  const [texts, views] = [Text, View].map(({ prototype }) => jest.spyOn(prototype, 'render'));
  sqlite.onStatement.mockClear();
  for (const second of ['01', '02']) {
    setTime(`08:00:${second}`);
    await sees(`0:00:${second}`);
  }
  expect(texts.mock.results.map(({ value }) => value.props.children)).toEqual(['0:00:01', '0:00:02']);
  expect(views).not.toHaveBeenCalled();
  expect(sqlite.onStatement).not.toHaveBeenCalled();
});
