// IndexedDB, because localStorage reaches the disk late and a killed browser would lose the sign-in.
import { del, get, set } from 'idb-keyval';

const slot = (key) => ({ get: () => get(key), set: (value) => set(key, value), remove: () => del(key) });

export const tokens = slot('tokens');

export const preferences = slot('preferences');
