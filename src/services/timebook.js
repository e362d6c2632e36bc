// A timebook is one account on this phone: its database, its photos and the services over them.
import { summarize } from '../../core/summary.js';
import { createClock } from './clock.js';
import { createDays } from './days.js';
import { connect } from './db/connection.js';
import { refusedItems, saveRecord } from './db/outbox.js';
import { allJobOrders, livePaystubs, putRecord, recordById } from './db/records.js';
import { countShifts } from './db/shifts.js';
import { createJobOrders } from './jobOrders.js';
import { createLocator } from './locator.js';
import { today, writeContext } from './moment.js';
import { createPaystubs } from './paystubs.js';
import { createShifts } from './shifts.js';
import { startSyncWorker } from './sync/worker.js';
import { readWorkRecord } from './workRecord.js';

const databaseName = (userId) => `account-${userId}.db`;

export const openAccountDatabase = async (device, userId) =>
  connect(await device.openDatabase(databaseName(userId)));

export async function eraseTimebook(device, userId) {
  const photos = device.photoFolder(userId);
  for (const name of await photos.list()) await photos.remove(name);
  await device.deleteDatabase(databaseName(userId));
}

/** `user` is the record from signing in, and is needed only the first time. */
export async function openTimebook({ device, preferences, api, userId, user }) {
  const db = await openAccountDatabase(device, userId);
  const readUser = (tx) => recordById(tx, userId);
  if (user)
    await db.transact(async (tx) => (await readUser(tx)) ?? putRecord(tx, { ...user, entity: 'user' }));

  const parts = { db, device, preferences, api, userId, photos: device.photoFolder(userId) };
  const sync = await startSyncWorker(parts);
  const paystubs = createPaystubs({ ...parts, sync });
  // Tidying can wait for the next launch; the clock cannot.
  await paystubs.sweepPhotos().catch(() => {});

  return {
    userId,
    db,
    sync,
    paystubs,
    clock: createClock({ ...parts, locator: createLocator(parts) }),
    shifts: createShifts(parts),
    jobOrders: createJobOrders(parts),
    days: createDays(parts),

    readUser: () => db.read(readUser),
    saveUser: (changes) =>
      db.write(async (tx) => saveRecord(tx, { ...(await readUser(tx)), ...changes }, writeContext(device))),

    readSummary: (jobOrderId, period) =>
      db.read(async (tx) => {
        const record = await readWorkRecord(tx, jobOrderId, period);
        const { unitRates, rateHistory } = record;
        return {
          ...summarize(period, record, today(device)),
          unitRates,
          rateHistory,
          jobOrders: await allJobOrders(tx),
        };
      }),

    readSyncDetails: () =>
      db.read(async (tx) => {
        const stubs = await livePaystubs(tx);
        return {
          shifts: await countShifts(tx),
          paystubs: stubs.length,
          photosWaiting: stubs.filter(({ local }) => local.imageLocalUri && local.uploadState !== 'uploaded')
            .length,
          refusedItems: await refusedItems(tx),
        };
      }),

    close() {
      sync.stop();
      return db.close();
    },
  };
}
