import { readdirSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { device } from '../../src/services/device/index.js';
import { launch, launchSignedIn, openTab, phone, sees, tap } from './app.js';
import { ExpoFetchModule } from './native/fetch.js';
import { keychain } from './native/modules.js';
import { sqlite } from './native/sqlite.js';

const filesOf = ({ id }) => readdirSync(sqlite.defaultDatabaseDirectory).filter((name) => name.includes(id));

test('tokens go to the secure store, within its 2 KB, and only our server is contacted', async () => {
  const requests = jest.spyOn(ExpoFetchModule.NativeRequest.prototype, 'start');
  await launchSignedIn();
  expect(JSON.parse(keychain.get('tokens'))).toHaveProperty('refreshToken');
  expect(keychain.get('tokens').length).toBeLessThan(2048);
  expect(new Set(requests.mock.calls.map(([url]) => new URL(url).origin))).toEqual(
    new Set([phone.server.url]),
  );
});

test('tokens that outlived a reinstall are dropped', async () => {
  keychain.set('tokens', '{"refreshToken":"left behind"}');
  await launch();
  await sees('Email or phone');
  expect(keychain.size).toBe(0);
});

test('deleting the account leaves no database file and no token', async () => {
  const other = await launchSignedIn();
  expect(filesOf(other.user)).not.toEqual([]);
  await openTab('Settings');
  await tap('Delete account');
  await tap('Delete everything');
  await sees('Email or phone');
  expect([filesOf(other.user), keychain.size]).toEqual([[], 0]);
  expect((await other.send('/sync/pull?since=0')).status).toBe(410);
});

test.each([
  [device.serverAddress, /built without a server address/],
  ['http://clock.example.org', /not a valid https:\/\/ address/],
])('a build with the server address %s says what is wrong', async (serverAddress, message) => {
  await launch({ serverAddress });
  expect(await screen.findByText(message)).toBeVisible();
});
