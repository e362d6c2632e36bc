import assert from 'node:assert/strict';
import { test } from 'node:test';
import { payloadText } from '../../src/services/db/records.js';
import { pullChanges } from '../../src/services/sync/pull.js';
import { resendEverything } from '../../src/services/sync/resend.js';
import { lonePhone, settle } from '../support/phones.js';
import { seededRandom } from '../support/random.js';
import { at, JOB_ORDER, PAYSTUB, sampleUser } from '../support/samples.js';
import { testDevice } from '../support/testDevice.js';

const user = { ...sampleUser(), locationEnabled: false };
const REST = { type: 'rest', start: at('07-13 10:00'), end: at('07-13 10:10') };

const clockIn = (phone) => phone.at('08:00').clock.clockIn(phone.jobOrderId);
const startMeal = (phone) => clockIn(phone).then(() => phone.at('12:00').clock.startBreak('meal'));
const addPaystub = (phone) => phone.paystubs.save({ ...PAYSTUB, jobOrderId: phone.jobOrderId });

function pullVersion(phone, shift, fields) {
  const payload = { ...JSON.parse(payloadText(shift)), status: 'edited', updatedAt: at('23:00'), ...fields };
  return pullChanges({
    ...phone,
    api: { pull: async () => ({ records: [{ entity: 'shift', payload }], cursor: 7, more: false }) },
  });
}

async function closedElsewhere(phone) {
  const shift = await clockIn(phone);
  await pullVersion(phone, shift, { clockOut: at('11:00') });
  return shift.id;
}

/** Each write, after what it needs to have happened first. */
const WRITES = {
  'clock in': [clockIn],
  'start a break': [(phone) => phone.at('12:00').clock.startBreak('meal'), clockIn],
  'end a break': [(phone) => phone.at('12:30').clock.endBreak(), startMeal],
  'clock out during a break': [(phone) => phone.at('12:30').clock.clockOut(), startMeal],
  'correct a shift': [
    (phone) => phone.shifts.correct(phone.past.id, { clockIn: at('07-13 07:00'), breaks: [REST] }, 'Forgot'),
  ],
  'add a missed shift': [
    ({ shifts, jobOrderId }) =>
      shifts.addMissed({ jobOrderId, clockIn: at('07-10 08:00'), clockOut: at('07-10 09:00') }, 'Forgot'),
  ],
  'delete a shift': [(phone) => phone.shifts.remove(phone.past.id, 'Twice')],
  'add units': [
    (phone) => phone.shifts.saveUnits(phone.past.id, { unitRateId: phone.jobOrderId, quantity: 5 }),
  ],
  'add a job order': [(phone) => phone.addJobOrder()],
  'change a rate': [
    ({ jobOrders, jobOrderId }) =>
      jobOrders.save(
        { ...JOB_ORDER, id: jobOrderId, hourlyRate: 20, unitRates: [] },
        { repriceShifts: true },
      ),
  ],
  'delete a job order': [(phone) => phone.jobOrders.remove(phone.jobOrderId, 'Mistake'), addPaystub],
  'override a day': [
    (phone) => phone.days.override(phone.jobOrderId, '2026-07-13', { offeredHours: 5, note: null }),
  ],
  'add a paystub': [addPaystub],
  'delete a paystub': [(phone, id) => phone.paystubs.remove(id), addPaystub],
  'change a setting': [(phone) => phone.saveUser({ language: 'es' })],
  'pull a page that replaces a punch': [
    (phone) => pullVersion(phone, phone.past, { clockOut: at('07-13 15:00') }),
  ],
  'accept another phone': [(phone, id) => phone.shifts.acceptOtherPhone(id), closedElsewhere],
  'keep working': [(phone, id) => phone.shifts.keepWorking(id), closedElsewhere],
  'queue everything again': [(phone) => phone.db.write(resendEverything)],
};

const dump = ({ db }) =>
  db.read((tx) =>
    Promise.all(['records', 'outbox', 'bookmarks'].map((table) => tx.all(`SELECT * FROM ${table}`))),
  );

async function preparedPhone(prepare) {
  const phone = await lonePhone({ user, device: testDevice({ newId: seededRandom(1).id }) });
  phone.past = await phone.shift(await phone.work('07-13 08:00', '07-13 16:00'));
  const prepared = await prepare?.(phone);
  await settle();
  return [phone, prepared];
}

for (const [name, [write, prepare]] of Object.entries(WRITES)) {
  test(`a failure at any statement leaves nothing behind: ${name}`, async () => {
    const statements = [];
    const [sound, prepared] = await preparedPhone(prepare);
    const before = await dump(sound);
    sound.device.beforeStatement = (sql) => statements.push(sql);
    await write(sound, prepared);
    const sizesAfter = (await dump(sound)).map((rows) => rows.length);
    assert.notDeepEqual(await dump(sound), before);
    assert.equal(statements.filter((sql) => sql === 'COMMIT').length, 1);

    for (let failAt = 0; failAt <= statements.indexOf('COMMIT'); failAt++) {
      const [phone] = await preparedPhone(prepare);
      let count = 0;
      phone.device.beforeStatement = () => assert.notEqual(count++, failAt, 'injected');
      await assert.rejects(write(phone, prepared), /injected/);
      assert.deepEqual(await dump(phone), before);
      await write(phone, prepared);
      assert.deepEqual(
        (await dump(phone)).map((rows) => rows.length),
        sizesAfter,
      );
    }
  });
}

test('a really full database refuses a punch whole, and takes it once there is room', async () => {
  const phone = await lonePhone();
  const [{ database }] = phone.device.drivers.values();
  database.pragma('max_page_count = 1');
  let saved = 0;
  const punch = () => (saved % 2 ? phone.at('09:00').clock.clockOut() : clockIn(phone)).then(() => saved++);
  await assert.rejects(
    async () => {
      while (saved < 1000) await punch();
    },
    { code: 'SQLITE_FULL' },
  );
  assert.deepEqual([(await phone.outbox()).length, (await phone.openShifts()).length], [saved, saved % 2]);
  database.pragma('max_page_count = 10000');
  await punch();
  assert.equal((await phone.outbox()).length, saved);
});
