import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hourlyCents, unitCents } from '../../core/money.js';
import { createWording } from '../../src/i18n/wording.js';
import { buildReport } from '../../src/services/report/index.js';
import { lonePhone } from '../support/phones.js';
import { at, PAYSTUB } from '../support/samples.js';
import { zoneRules } from '../support/testDevice.js';

const WEEK = { from: '2026-07-06', to: '2026-07-12' };
const words = createWording('en', true);

async function summaryOf(shifts, period = WEEK) {
  const phone = await lonePhone();
  for (const [from, to] of shifts) await phone.work(from, to);
  return { phone, summary: await phone.readSummary(phone.jobOrderId, period) };
}

test('three 20-minute shifts make one hour', async () => {
  const { summary } = await summaryOf(
    ['08', '09', '10'].map((hour) => [`07-06 ${hour}:00`, `07-06 ${hour}:20`]),
  );
  assert.deepEqual([words.decimalHours(summary.minutes.net), summary.earningsCents], ['1.0\u00a0h', 1500]);
});

test('money is exact and rounds half up', () => {
  assert.deepEqual(
    [hourlyCents(208, 15), hourlyCents(1, 0.3), unitCents(1, 1.005), unitCents(999_999.9999, 999.99)],
    [5200, 1, 101, 99_998_999_990],
  );
});

test('a period includes both its end dates, and a shift belongs to its clock-in date', async () => {
  const { summary } = await summaryOf([
    ['07-05 23:00', '07-06 02:00'],
    ['07-11 08:00', '07-11 09:00'],
    ['07-12 23:30', '07-13 00:30'],
  ]);
  assert.equal(summary.minutes.net, 120);
  assert.equal((await summaryOf([['07-12 18:00', '07-12 22:00']])).summary.days[6].minutes.net, 240);
});

test('times and dates stay as punched after the worker goes home', async () => {
  const { phone } = await summaryOf([['09-06 15:30', '09-06 23:30']]);
  phone.device.offsetAt = zoneRules('America/Mexico_City');
  const summary = await phone.readSummary(phone.jobOrderId, { from: '2026-09-06', to: '2026-09-06' });
  assert.match(buildReport(words, summary, at('10-01 08:00')).html, /Sun, Sep 6.*15:30 – 23:30/);
});

test('minutes shared across two job orders count once', async () => {
  const { phone } = await summaryOf([['07-06 11:00', '07-06 16:00']]);
  const otherId = await phone.addJobOrder();
  await phone.work('07-06 08:00', '07-06 12:00', otherId);
  for (const id of [otherId, phone.jobOrderId])
    assert.equal((await phone.readSummary(id, WEEK)).minutes.net, 240);
});

test('a paystub is flagged past a quarter of an hour; one that straddles is listed and not counted', async () => {
  const { phone } = await summaryOf(
    ['06', '07', '08', '09', '10'].map((day) => [`07-${day} 08:00`, `07-${day} 16:00`]),
  );
  const save = (fields) => phone.paystubs.save({ ...PAYSTUB, jobOrderId: phone.jobOrderId, ...fields });
  const isFlagged = async (hoursPaid) =>
    (await phone.paystubs.read(await save({ hoursPaid }))).comparison.hours.flagged;
  assert.deepEqual([await isFlagged(39.75), await isFlagged(39.74)], [false, true]);
  await save({ periodStart: '2026-07-10', periodEnd: '2026-07-16' });
  const { paidHours, paystubs } = await phone.readSummary(phone.jobOrderId, WEEK);
  assert.deepEqual([paidHours, paystubs.map(({ straddles }) => straddles)], [79.49, [false, false, true]]);
});

test('weeks start on the first day of the period, and one cut by today is a part week', async () => {
  const { summary } = await summaryOf(
    [
      ['07-01 08:00', '07-01 18:00'],
      ['07-09 08:00', '07-09 09:00'],
    ],
    { from: '2026-07-01', to: '2026-07-31' },
  );
  assert.deepEqual(
    summary.weeks.map(({ from, shortfallMinutes, isPart }) => [from, shortfallMinutes / 60, isPart]),
    [
      ['2026-07-01', 25, false],
      ['2026-07-08', 34, true],
    ],
  );
});

test('offered hours follow the override, then the default again, within the job order only', async () => {
  const { phone } = await summaryOf([]);
  const { jobOrderId, days } = phone;
  const offered = async () => (await phone.readSummary(jobOrderId, WEEK)).offeredHours;
  await days.override(jobOrderId, WEEK.from, { offeredHours: 0, note: 'Rain' });
  assert.equal(await offered(), 48);
  await days.reset(jobOrderId, WEEK.from);
  assert.equal(await offered(), 56);
  await assert.rejects(days.override(jobOrderId, '2026-12-01', { offeredHours: 5, note: null }), {
    code: 'day_outside_job_order',
  });
});
