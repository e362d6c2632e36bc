import { createAccount } from '../../src/services/account.js';
import { createPreferences } from '../../src/services/preferences.js';
import { badgeStates } from '../../src/services/sync/badge.js';
import { ApiError } from '../../src/services/sync/http.js';
import { openTimebook } from '../../src/services/timebook.js';
import { at, JOB_ORDER, sampleUser, UNIT_RATE } from './samples.js';
import { testDevice } from './testDevice.js';

/** Lets work that waits only on other promises finish. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** The sync interface, answering each push from `script`: 'ok', 'timeout', 401, 422 or an ApiError. */
export function scriptedApi(...script) {
  const pushes = [];
  const pulls = [];
  return {
    script,
    pushes,
    pulls,
    isExpired: () => false,
    pull: async (cursor) => (pulls.push(cursor), { records: [], cursor, more: false }),
    async push(items) {
      pushes.push(items);
      const step = script.shift() ?? 'ok';
      const failure =
        { timeout: new ApiError('timeout'), 401: new ApiError('unauthorized', { status: 401 }) }[step] ??
        step;
      if (failure instanceof ApiError) throw failure;
      return {
        results: items.map((_, index) =>
          step === 422 && index === 0
            ? { status: 422, code: 'rate_range', message: 'hourlyRate: rate range' }
            : { status: 200 },
        ),
      };
    },
  };
}

/** A timebook, with shorthands for a test to work it by. */
export function withHands(timebook, device) {
  const phone = {
    ...timebook,
    device,
    /** Sets the phone's clock, and gives the phone back. */
    at: (time) => (device.setTime(time.includes('T') ? time : at(time)), phone),
    shift: async (id) => (await timebook.shifts.read(id)).shift,
    openShifts: timebook.clock.openShifts,
    outbox: () => timebook.db.read((tx) => tx.all('SELECT * FROM outbox ORDER BY position')),
    badge: () => settle().then(() => badgeStates(timebook.sync.status.getState())),
    addJobOrder: (fields) => timebook.jobOrders.save({ ...JOB_ORDER, unitRates: [UNIT_RATE], ...fields }),
    synced: () => Promise.resolve(timebook.sync.syncNow()).then(timebook.sync.idle),
    async work(from, to, jobOrderId = phone.jobOrderId) {
      await phone.at(from).clock.clockIn(jobOrderId);
      return (await phone.at(to).clock.clockOut()).id;
    },
  };
  return phone;
}

/** A signed-in phone with one job order and an empty outbox, and a script in place of a server. */
export async function lonePhone({ api = scriptedApi(), device = testDevice(), user = sampleUser() } = {}) {
  const preferences = createPreferences(device);
  const phone = withHands(await openTimebook({ device, preferences, api, userId: user.id, user }), device);
  const jobOrderId = (await phone.jobOrders.list()).jobOrders[0]?.id ?? (await phone.addJobOrder());
  await phone.synced();
  api.pushes.length = api.pulls.length = 0;
  return Object.assign(phone, {
    api,
    preferences,
    jobOrderId,
    restart: () => phone.close().then(() => lonePhone({ api, device, user })),
  });
}

export async function signInOn(account, server, email) {
  await account.requestCode({ email });
  await account.signIn({ email }, await server.codeFor(email));
  const phone = Object.assign(withHands(account.state.getState().timebook, account.device), { account });
  await phone.sync.idle();
  return phone;
}

/** A phone that has signed in to a real server. */
export async function signedInPhone(server, email, device = testDevice({ serverAddress: server.url })) {
  const account = createAccount(device);
  await account.start();
  return signInOn(account, server, email);
}
