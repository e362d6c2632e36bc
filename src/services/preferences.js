import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

const DEFAULTS = {
  language: null,
  userId: null,
  accounts: [],
  locationDenied: false,
  locationNoticeSeen: false,
};

/** What belongs to the phone rather than to an account. `accounts` are those with a database here. */
export function createPreferences(device) {
  const store = createStore(() => DEFAULTS);
  const inTurn = pLimit(1);
  return {
    ...store,
    load: async () => store.setState({ ...(await device.preferences.get()) }),
    save: (changes) =>
      inTurn(async () => {
        await device.preferences.set({ ...store.getState(), ...changes });
        store.setState(changes);
      }),
  };
}
