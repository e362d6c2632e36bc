import { DeviceEventEmitter } from 'react-native';
import { cachedFile } from './images.js';

export const keychain = new Map();

export const secureStore = {
  getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
};

export const location = {
  permission: 'granted',
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: location.permission })),
  getForegroundPermissionsAsync: async () => ({ status: location.permission }),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 36.6777, longitude: -121.6555 } })),
};

export const print = {
  printToFileAsync: jest.fn(async ({ html }) => ({ uri: cachedFile(html, 'pdf').uri })),
};

export const sharing = { shareAsync: jest.fn() };

/** Android's date and time dialogs. */
export const dialog = { open: jest.fn() };

let connection;

export const netInfo = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => connection,
};

export function setSignal(isConnected) {
  connection = { type: isConnected ? 'cellular' : 'none', isConnected, details: null };
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', connection);
}
