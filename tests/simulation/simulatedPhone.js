// A worker with a phone: the real account, store and sync worker, used at random.
import assert from 'node:assert/strict';
import { Refusal } from '../../core/refusal.js';
import { MINUTE_MS, minuteOf, toPunch } from '../../core/time.js';
import { createAccount } from '../../src/services/account.js';
import { allRecords, recordById } from '../../src/services/db/records.js';
import { settle, signedInPhone, signInOn, withHands } from '../support/phones.js';
import { testDevice } from '../support/testDevice.js';

const EMAIL = 'worker@example.org';
const OFFSET = -420;
const PUNCHES = { clockIn: 'clockIn', clockOut: 'clockOut', startBreak: 'start', endBreak: 'end' };

export async function simulatedPhone({ world, random, clockError, shownPunches }) {
  const lateFixes = [];
  const startedHere = new Set();
  let phone;
  let running = [];

  const device = testDevice({
    now: () => Date.now() + clockError,
    offsetAt: () => OFFSET,
    newId: random.id,
    location: { permit: async () => true, fix: () => new Promise((resolve) => lateFixes.push(resolve)) },
    fetch: (url, init) => world.fetch(url, init, () => random.chance(world.lossRate * 1.5) && act()),
  });
  phone = await signedInPhone(world, EMAIL, device);

  async function tap(name, ...details) {
    const saved = await phone.clock[name](...details);
    shownPunches.push({
      id: saved.id,
      shiftId: saved.shiftId ?? saved.id,
      field: PUNCHES[name],
      value: saved[PUNCHES[name]],
    });
    if (name === 'clockIn') startedHere.add(saved.id);
  }

  async function chooseAction() {
    const [order] = (await phone.jobOrders.list()).jobOrders;
    const [open] = await phone.openShifts();
    const shift = random.pick(await phone.shifts.list({ from: '2026-07-01', to: '2026-08-31' }));
    const near = (punch) => toPunch((minuteOf(punch) + random.below(40) - 15) * MINUTE_MS, OFFSET);
    const correct = (change) => () => phone.shifts.correct(shift.id, change, 'Forgot');
    const pause = shift?.breaks[0];
    const taps = open
      ? [
          () => tap('clockOut'),
          () =>
            open.breaks.some(({ end }) => !end)
              ? tap('endBreak')
              : tap('startBreak', random.pick(['meal', 'rest'])),
        ]
      : [() => tap('clockIn', order.id)];
    const actions = [
      ...taps,
      ...taps,
      ...taps,
      () =>
        lateFixes
          .splice(0)
          .forEach((resolve) => resolve({ latitude: random.fraction(), longitude: random.fraction() })),
      () => phone.days.override(order.id, '2026-07-14', { offeredHours: random.below(24), note: null }),
      open && (() => random.pick([phone.shifts.acceptOtherPhone, phone.shifts.keepWorking])(open.id)),
      shift &&
        correct(
          random.pick([
            { clockIn: near(shift.clockIn) },
            { clockOut: near(shift.clockOut ?? shift.clockIn) },
          ]),
        ),
      shift && random.chance(0.3) && (() => phone.shifts.remove(shift.id, 'Twice')),
      pause &&
        correct({
          breaks: [
            {
              id: pause.id,
              ...random.pick([{ start: near(pause.start) }, { type: 'meal' }, { deleted: true }]),
            },
          ],
        }),
    ];
    return random.pick(actions.filter(Boolean));
  }

  /** Only the worker's own hand may change a shift that this phone started and has open. */
  async function checkRunningShifts() {
    for (const { id, clockIn } of running) {
      const now = await phone.db.read((tx) => recordById(tx, id));
      assert.deepEqual(
        [now.clockIn, now.clockOut, now.deleted],
        [clockIn, null, false],
        'an open shift was overwritten',
      );
    }
  }

  async function byHand(action) {
    await checkRunningShifts();
    try {
      await action();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
    await settle();
    running = (await phone.openShifts()).filter(({ id }) => startedHere.has(id));
  }

  const act = async () => byHand(await chooseAction());

  return {
    act,
    device,
    current: () => phone,
    records: () => phone.db.read(allRecords),
    async sync() {
      await phone.synced();
      if (phone.sync.status.getState().pause)
        phone = await signInOn(phone.account, world, EMAIL).catch(() => phone);
      assert.notEqual(phone.sync.status.getState().failure, 'save_failed', 'the sync worker threw');
      await checkRunningShifts();
    },
    async restart() {
      await phone.close();
      lateFixes.length = 0;
      const account = createAccount(device);
      device.setConnected(false);
      await account.start();
      phone = Object.assign(withHands(account.state.getState().timebook, device), { account });
      device.setConnected(true);
      await phone.sync.idle();
    },
    acceptEverything: () =>
      byHand(async () => {
        for (const { id } of await phone.openShifts()) await phone.shifts.acceptOtherPhone(id);
      }),
  };
}
