// The whole app on the phone's own code paths, against a real server. Only the time is set by hand.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Storage from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';
import { App } from '../../App.js';
import { createAccount } from '../../src/services/account.js';
import { device } from '../../src/services/device/index.js';
import { at, item, newEmail, UNIT_RATE } from '../support/samples.js';
import { removeScratch } from '../support/scratch.js';
import { startServer } from '../support/server.js';
import { dialog, keychain, location, setSignal } from './native/modules.js';
import { sqlite } from './native/sqlite.js';

export const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

let instant;

export const setTime = (time) => void (instant = Date.parse(at(time)));

export const phone = { timebook: () => phone.account.state.getState().timebook };

beforeAll(async () => (phone.server = await startServer()));
afterAll(() => phone.server.stop().then(removeScratch));

beforeEach(async () => {
  jest.clearAllMocks();
  sqlite.onStatement.mockReset();
  keychain.clear();
  await Storage.clearAsync();
  location.permission = 'granted';
  setSignal(true);
  setTime('06:00');
});

afterEach(() => phone.timebook()?.close());

export const sees = (text) => screen.findAllByText(text);
export const button = (name) => screen.queryByRole('button', { name });
export const fill = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
export const signal = (connected) => act(async () => setSignal(connected));

export async function tap(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export const punch = (time, name) => (setTime(time), tap(name));

export const openTab = (name) => tap(name, Platform.OS === 'ios' ? 'button' : 'tab');

/** Picks in the phone's own picker: a spinner in a sheet on iOS, a dialog on Android. */
export async function pick(label, localTime) {
  const timestamp = new Date(localTime).getTime();
  dialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp, utcOffset: 0 });
  await tap(label);
  if (Platform.OS === 'android') return;
  fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
    nativeEvent: { timestamp, utcOffset: 0 },
  });
  await tap('Done');
}

export async function launch(overrides) {
  phone.account = createAccount({
    ...device,
    serverAddress: phone.server.url,
    now: () => instant,
    monotonic: () => instant,
    offsetAt: () => -420,
    ...overrides,
  });
  render(<App account={phone.account} />);
  const frame = { x: 0, y: 0, width: 360, height: 640 };
  fireEvent(screen.root, 'insetsChange', { nativeEvent: { insets: INSETS, frame } });
  await act(phone.account.start);
}

export async function relaunch() {
  screen.unmount();
  await phone.timebook().close();
  await launch();
}

export async function signIn(email) {
  await sees('Email or phone');
  fill('Email or phone', email);
  await tap('Send code');
  await sees('Code');
  fill('Code', await phone.server.codeFor(email));
  await tap('Sign in');
}

/** Signs in to an account that has a job order, and gives a second client of that account. */
export async function launchSignedIn() {
  const email = newEmail();
  const other = await phone.server.signIn(email);
  const jobOrder = item('jobOrder');
  await other.push(jobOrder, item('unitRate', { ...UNIT_RATE, jobOrderId: jobOrder.entityId }));
  await launch();
  await signIn(email);
  await sees('Synced');
  return other;
}
