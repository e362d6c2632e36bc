// The phone's edges, gathered in the one object that the services are given. Imports without an
// extension have a `.web.js` twin.
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { accountLimit, prepare, serverAddress } from './host';
import { location } from './location.js';
import { watchConnection, watchForeground } from './network.js';
import { photoFolder } from './photoFolder';
import { pickPhoto } from './pickPhoto.js';
import { sharePdf } from './print';
import { preferences, tokens } from './slots';
import { deleteDatabase, openDatabase } from './sqlite.js';

export const device = {
  now: () => Date.now(),
  offsetAt: (instant) => -new Date(instant).getTimezoneOffset(),
  monotonic: () => performance.now(),
  setTimeout: (callback, delay) => setTimeout(callback, delay),
  clearTimeout: (timer) => clearTimeout(timer),
  newId: () => randomUUID(),
  fetch: (url, init) => fetch(url, init),
  language: getLocales()[0]?.languageCode === 'es' ? 'es' : 'en',
  uses24HourClock: () => Boolean(getCalendars()[0]?.uses24hourClock),
  accountLimit,
  prepare,
  serverAddress,
  location,
  watchConnection,
  watchForeground,
  photoFolder,
  pickPhoto,
  sharePdf,
  preferences,
  tokens,
  openDatabase,
  deleteDatabase,
};
