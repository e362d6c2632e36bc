import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { install } from '@sinonjs/fake-timers';
import { shiftHistory } from '../../core/history.js';
import { netMinutesOf } from '../../core/minutes.js';
import { MINUTE_MS } from '../../core/time.js';
import { payloadText } from '../../src/services/db/records.js';
import { seededRandom } from '../support/random.js';
import { scratchDir } from '../support/scratch.js';
import { simulatedPhone } from './simulatedPhone.js';
import { createWorld } from './world.js';

const STEPS = 80;
const DAY_MS = 1440 * MINUTE_MS;

// Net minutes are derived on each phone, and checked apart. An unchanged user record is never pushed.
const contents = (records) =>
  records
    .filter(({ entity }) => entity !== 'user')
    .map((record) => payloadText({ ...record, netMinutes: 0 }))
    .sort();

async function comeToRest(world, phones) {
  for (let round = 0, last; round < 12; round++) {
    for (const phone of phones) await phone.acceptEverything().then(phone.sync);
    const state = JSON.stringify(await Promise.all([world, ...phones].map((holder) => holder.records())));
    if (state === last) return;
    last = state;
  }
  assert.fail('the phones never came to rest');
}

async function checkOutcome(world, phones, shownPunches) {
  const stored = await world.records();
  for (const phone of phones) {
    assert.deepEqual(contents(await phone.records()), contents(stored), 'a phone and the server differ');
    assert.deepEqual(await phone.current().badge(), ['synced']);
  }
  const punched = stored.filter(({ entity }) => entity === 'shift' || entity === 'break');
  assert.equal(
    punched.length,
    new Set(shownPunches.map(({ id }) => id)).size,
    'a shift or break was lost or doubled',
  );

  for (const { id, shiftId, field, value } of shownPunches) {
    const shift = await phones[0].current().shift(shiftId);
    const inHistory = shiftHistory(shift).some(
      (entry) =>
        entry.entityId === id && entry.field === field && [entry.oldValue, entry.newValue].includes(value),
    );
    assert.ok(
      inHistory || punched.find((record) => record.id === id)[field] === value,
      `a punch vanished: ${field} ${value}`,
    );
    assert.equal(shift.netMinutes, netMinutesOf(shift), 'net minutes are stale');
  }
  for (const { id, updatedAt } of world.pushedVersions) {
    assert.ok(
      new Date(stored.find((record) => record.id === id).updatedAt) >= new Date(updatedAt),
      'an older version won',
    );
  }
}

/** However wrong its clock, a phone that has seen a record can change it. */
async function checkEachCanCorrect(world, phones, jobOrderId) {
  for (const [index, phone] of [...phones, ...phones].entries()) {
    await phone.sync();
    await phone.current().days.override(jobOrderId, '2026-07-14', { offeredHours: 1, note: `Turn ${index}` });
    await phone.sync();
    assert.ok(
      (await world.records()).some(({ note }) => note === `Turn ${index}`),
      'a slow clock could not correct a record',
    );
  }
}

/** Three phones on one account, through a few bad days. Throws if they do not end with one whole record. */
export async function simulate(seed) {
  const random = seededRandom(seed);
  const time = install({ now: Date.parse('2026-07-14T13:00Z'), toFake: ['Date'] });
  const dir = scratchDir();
  const world = await createWorld(random, dir);
  const shownPunches = [];
  const phones = [];
  try {
    for (let count = 0; count < 3; count++)
      phones.push(
        await simulatedPhone({
          world,
          random,
          shownPunches,
          clockError: random.pick([0, 0, 5000, DAY_MS, -DAY_MS]),
        }),
      );
    const jobOrderId = await phones[0].current().addJobOrder();
    for (const phone of phones) await phone.sync();
    world.backUp();

    world.lossRate = 0.15;
    for (let step = 0; step < STEPS; step++) {
      // No wait makes ties, and the longest outlasts a token.
      time.tick(random.pick([0, 1, 2, 10, 40, 90]) * MINUTE_MS);
      const phone = random.pick(phones);
      const event = random.pick(
        random.chance(0.12)
          ? [phone.restart, world.replayOldPush, world.backUp, world.restore, phone.restart]
          : [phone.act, phone.sync],
      );
      if (event === world.restore) time.tick(MINUTE_MS);
      await event();
    }

    world.lossRate = 0;
    await comeToRest(world, phones);
    await checkOutcome(world, phones, shownPunches);
    await checkEachCanCorrect(world, phones, jobOrderId);
    return shownPunches.length;
  } finally {
    await world.stop();
    time.uninstall();
    for (const { device } of phones) device.drivers.forEach(({ database }) => database.close());
    rmSync(dir, { recursive: true });
  }
}
