import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lonePhone } from '../support/phones.js';
import { JOB_ORDER, PAYSTUB } from '../support/samples.js';

test('changing a rate asks first once there are shifts, and is logged', async () => {
  const phone = await lonePhone();
  const { jobOrders, jobOrderId: id } = phone;
  await jobOrders.save({ ...JOB_ORDER, id, unitRates: [], hourlyRate: 16 });
  await phone.work('08:00', '09:00');
  const raised = { ...JOB_ORDER, id, unitRates: [], hourlyRate: 17 };
  await assert.rejects(jobOrders.save(raised), { code: 'reprices_shifts', details: { count: 1 } });
  await jobOrders.save(raised, { repriceShifts: true });
  assert.deepEqual(
    (await jobOrders.read(id)).rateHistory.map(({ oldValue, newValue }) => [oldValue, newValue]),
    [['16', '17']],
  );
});

test('a unit rate with entries cannot be removed', async () => {
  const phone = await lonePhone();
  const [rate] = (await phone.jobOrders.read(phone.jobOrderId)).unitRates;
  await phone.shifts.saveUnits(await phone.work('08:00', '09:00'), { unitRateId: rate.id, quantity: 3 });
  await assert.rejects(
    phone.jobOrders.save({ ...JOB_ORDER, id: phone.jobOrderId, unitRates: [], removedRateIds: [rate.id] }),
    { code: 'unit_rate_in_use' },
  );
});

test('deleting is blocked by an open shift, and otherwise logs each shift that goes with it', async () => {
  const phone = await lonePhone();
  const { jobOrders, jobOrderId } = phone;
  await phone.paystubs.save({ ...PAYSTUB, jobOrderId });
  const { id } = await phone.at('08:00').clock.clockIn(jobOrderId);
  await assert.rejects(jobOrders.remove(jobOrderId, 'Mistake'), { code: 'job_order_has_open_shift' });
  await phone.at('09:00').clock.clockOut();
  assert.deepEqual(await jobOrders.previewRemoval(jobOrderId), { shifts: 1, paystubs: 1 });
  await assert.rejects(jobOrders.remove(jobOrderId), { code: 'reason_too_short' });
  await jobOrders.remove(jobOrderId, 'Mistake');
  assert.deepEqual([(await jobOrders.list()).jobOrders, await phone.paystubs.list()], [[], []]);
  assert.equal((await phone.shift(id)).editLogs[0].reason, 'Mistake');
});

test('the job order under way comes first, and a choice lapses when its job order ends', async () => {
  const phone = await lonePhone();
  const winterId = await phone.addJobOrder({ startDate: '2026-12-01', endDate: '2026-12-31' });
  const offered = () => phone.jobOrders.list().then(({ jobOrders, chosenId }) => [jobOrders[0].id, chosenId]);
  await phone.jobOrders.choose(phone.jobOrderId);
  assert.deepEqual(await offered(), [phone.jobOrderId, phone.jobOrderId]);
  phone.at('12-01 06:00');
  assert.deepEqual(await offered(), [winterId, null]);
  await phone.jobOrders.choose(phone.jobOrderId);
  assert.deepEqual(await offered(), [winterId, phone.jobOrderId]);
});
