// The two small values kept outside the accounts' databases.
import * as SecureStore from 'expo-secure-store';
import Storage from 'expo-sqlite/kv-store';

const THIS_PHONE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokens = {
  get: async () => JSON.parse(await SecureStore.getItemAsync('tokens')),
  set: (value) => SecureStore.setItemAsync('tokens', JSON.stringify(value), THIS_PHONE_ONLY),
  remove: () => SecureStore.deleteItemAsync('tokens'),
};

export const preferences = {
  get: async () => JSON.parse(await Storage.getItemAsync('preferences')),
  set: (value) => Storage.setItemAsync('preferences', JSON.stringify(value)),
};
