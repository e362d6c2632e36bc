import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { createClock } from '@sinonjs/fake-timers';
import { offsetOf } from '../../core/time.js';
import { sqliteDriver } from './sqliteDriver.js';

/** The `offsetAt` of a phone set to a time zone. */
export function zoneRules(timeZone) {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  return (instant) => offsetOf(format.format(instant));
}

export const LOS_ANGELES = zoneRules('America/Los_Angeles');

function slot() {
  let stored = null;
  return {
    get: async () => JSON.parse(stored),
    set: async (value) => void (stored = JSON.stringify(value)),
    remove: async () => void (stored = null),
  };
}

function photoFolders() {
  const files = new Map();
  return (userId) => {
    if (!files.has(userId)) files.set(userId, new Map());
    const folder = files.get(userId);
    return {
      keep: async (name, uri) => void folder.set(name, Buffer.from(uri, 'base64')),
      write: async (name, bytes) => void folder.set(name, Buffer.from(bytes)),
      uri: async (name) => folder.get(name).toString('base64'),
      file: async (name) => new File([folder.get(name)], name),
      list: async () => [...folder.keys()],
      remove: async (name) => void folder.delete(name),
    };
  };
}

/**
 * A phone's edges, under a test's control: its clock, timers, signal and GPS. SQLite is real, in
 * memory or in `dir`. A photo's address is its bytes in base64.
 */
export function testDevice({ dir, ...overrides } = {}) {
  const timers = createClock();
  const drivers = new Map();
  const watchers = { connection: new Set(), foreground: new Set() };
  const watch = (set, listener) => (set.add(listener), () => set.delete(listener));
  let instant = Date.parse('2026-07-14T06:00:00-07:00');
  let connected = true;
  let uptime = 0;

  const device = {
    language: 'en',
    serverAddress: 'http://127.0.0.1',
    accountLimit: Infinity,
    prepare: async () => {},
    now: () => instant,
    offsetAt: LOS_ANGELES,
    monotonic: () => (uptime += 1000),
    setTimeout: timers.setTimeout,
    clearTimeout: timers.clearTimeout,
    newId: randomUUID,
    fetch: (url, init) => fetch(url, init),
    tokens: slot(),
    preferences: slot(),
    photoFolder: photoFolders(),
    location: { permit: async () => true, fix: async () => null },
    watchConnection: (listener) => (listener(connected), watch(watchers.connection, listener)),
    watchForeground: (listener) => watch(watchers.foreground, listener),
    async openDatabase(name) {
      const open = (file) => sqliteDriver(file, (sql) => device.beforeStatement?.(sql));
      if (dir) return open(join(dir, name));
      // In memory, a database must stay open to outlive a restart of the app.
      if (!drivers.has(name)) drivers.set(name, { ...open(':memory:'), close: async () => {} });
      return drivers.get(name);
    },
    deleteDatabase: async (name) => (dir ? rmSync(join(dir, name)) : drivers.delete(name)),

    timers,
    drivers,
    setTime: (time) => void (instant = new Date(time).getTime()),
    setConnected(value) {
      connected = value;
      watchers.connection.forEach((listener) => listener(value));
    },
    setForeground: (value) => watchers.foreground.forEach((listener) => listener(value)),
    ...overrides,
  };
  return device;
}
