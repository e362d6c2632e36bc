import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { recordSchemas } from '../../core/records.js';
import { Refusal } from '../../core/refusal.js';
import { toPunch } from '../../core/time.js';
import { allRecords } from '../../src/services/db/records.js';
import { lonePhone } from '../support/phones.js';
import { testDevice, zoneRules } from '../support/testDevice.js';

const ZONES = ['America/Los_Angeles', 'America/Mexico_City', 'Asia/Kathmandu'].map(zoneRules);
const STARTS = ['2026-03-07T20:00Z', '2026-07-14T13:00Z', '2026-10-31T20:00Z'];
const TRACKED = ['clockIn', 'clockOut', 'type', 'start', 'end', 'deleted'];

const nth = (items, pick) => items[pick % items.length];
const typedTime = (punch, minutes, device) => {
  const instant = (minute(punch) + minutes) * 60_000;
  return toPunch(instant, device.offsetAt(instant));
};

const TAPS = {
  clockIn: (phone) => phone.clock.clockIn(phone.jobOrderId),
  clockOut: (phone) => phone.clock.clockOut(),
  meal: (phone) => phone.clock.startBreak('meal'),
  rest: (phone) => phone.clock.startBreak('rest'),
  endBreak: (phone) => phone.clock.endBreak(),
};

const CHANGES = {
  moveIn: ({ shift, near }) => ({ clockIn: near(shift.clockIn) }),
  moveOut: ({ shift, near }) => ({ clockOut: near(shift.clockOut ?? shift.clockIn) }),
  addBreak: ({ shift, near }) => ({
    breaks: [{ type: 'meal', start: near(shift.clockIn), end: near(shift.clockIn, 20) }],
  }),
  moveBreak: ({ pause, near }) => pause && { breaks: [{ id: pause.id, start: near(pause.start) }] },
  finishBreak: ({ pause, near }) => pause && { breaks: [{ id: pause.id, end: near(pause.start) }] },
  retype: ({ pause }) =>
    pause && { breaks: [{ id: pause.id, type: pause.type === 'meal' ? 'rest' : 'meal' }] },
  removeBreak: ({ pause }) => pause && { breaks: [{ id: pause.id, deleted: true }] },
};

const OTHERS = ['missed', 'remove', 'jump', 'travel', 'restart'];

const steps = fc.array(
  fc.record({
    kind: fc.noBias(fc.constantFrom(...[TAPS, TAPS, TAPS, CHANGES].flatMap(Object.keys), ...OTHERS)),
    waitMs: fc.noBias(fc.nat(150 * 60_000)),
    minutes: fc.integer({ min: -90, max: 200 }),
    pick: fc.nat(50),
  }),
  { minLength: 20, maxLength: 60 },
);

// The oracle shares no code with the app: it visits every minute.
const minute = (punch) => Math.floor(new Date(punch) / 60_000);

function workedMinutes(shift, alreadyCounted = new Set()) {
  let count = 0;
  for (let each = minute(shift.clockIn); each < minute(shift.clockOut); each++) {
    const eating = shift.breaks.some(
      ({ type, start, end }) => type === 'meal' && minute(start) <= each && each < minute(end),
    );
    if (!eating && !alreadyCounted.has(each)) count++;
    alreadyCounted.add(each);
  }
  return count;
}

function checkShifts(shifts) {
  assert.ok(shifts.filter(({ clockOut }) => !clockOut).length <= 1, 'a second open shift');
  const counted = new Set();
  for (const shift of shifts) {
    assert.ok(shift.breaks.filter(({ end }) => !end).length <= (shift.clockOut ? 0 : 1), 'a break left open');
    for (const { start, end } of shift.breaks) {
      const edges = [shift.clockIn, start, end, shift.clockOut].filter(Boolean).map(minute);
      assert.deepEqual(
        edges,
        edges.toSorted((a, b) => a - b),
        'a break outside its shift',
      );
    }
    if (shift.clockOut)
      assert.deepEqual(
        [shift.netMinutes, shift.minutes.net],
        [workedMinutes(shift), workedMinutes(shift, counted)],
      );
  }
}

/** Starting from what was tapped, the edit log must lead to today's values. */
function checkHistory(records, tapped) {
  const log = records
    .filter(({ entity }) => entity === 'editLog')
    .sort((a, b) => new Date(a.updatedAt) - new Date(b.updatedAt));
  for (const record of records) {
    recordSchemas[record.entity].parse(record);
    for (const field of TRACKED) {
      let value = tapped.get(record.id + field) ?? (field === 'deleted' ? 'false' : '');
      for (const entry of log.filter((each) => each.entityId === record.id && each.field === field)) {
        assert.equal(entry.oldValue, value);
        value = entry.newValue;
      }
      assert.equal(value, String(record[field] ?? ''));
    }
  }
}

test('random punches, corrections, clock jumps and restarts keep the record right', async () => {
  const succeeded = new Set();
  const property = fc.asyncProperty(fc.constantFrom(...STARTS), steps, async (start, script) => {
    const device = testDevice();
    let phone = (await lonePhone({ device })).at(start);
    let shifts = [];
    const tapped = new Map();

    async function tap(kind) {
      const running = shifts.flatMap(({ breaks }) => breaks).find(({ end }) => !end);
      const { id } = await TAPS[kind](phone);
      const now = toPunch(device.now(), device.offsetAt(device.now()));
      if (running) tapped.set(`${running.id}end`, now);
      if (kind.startsWith('clock')) tapped.set(id + kind, now);
      else if (!running) tapped.set(`${id}start`, now).set(`${id}type`, kind);
    }

    async function perform({ kind, minutes, pick }) {
      const near = (punch, more = 0) => typedTime(punch, minutes + more, device);
      const shift = nth(shifts, pick);
      if (kind in TAPS) return tap(kind);
      if (kind === 'jump') return device.setTime(device.now() + minutes * 600_000);
      if (kind === 'travel') return (device.offsetAt = nth(ZONES, pick));
      if (kind === 'restart') return (phone = await phone.restart());
      if (kind === 'missed')
        return phone.shifts.addMissed(
          {
            jobOrderId: phone.jobOrderId,
            clockIn: near(device.now(), -900),
            clockOut: near(device.now(), -600),
          },
          'Forgot',
        );
      if (!shift) throw new Refusal('nothing_changed');
      if (kind === 'remove') return phone.shifts.remove(shift.id, 'Twice');
      return phone.shifts.correct(
        shift.id,
        CHANGES[kind]({ shift, pause: nth(shift.breaks, pick), near }) ?? {},
        'Forgot',
      );
    }

    for (const step of script) {
      device.setTime(device.now() + step.waitMs);
      const before = await phone.outbox();
      try {
        await perform(step);
        succeeded.add(step.kind);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        assert.deepEqual(await phone.outbox(), before);
      }
      shifts = (await phone.shifts.list({ from: '2026-01-01', to: '2026-12-31' })).filter(
        ({ deleted }) => !deleted,
      );
      checkShifts(shifts);
    }
    checkHistory(await phone.db.read(allRecords), tapped);
  });
  await fc.assert(property, {
    seed: Number(process.env.SEED ?? 20260714),
    numRuns: Number(process.env.RUNS ?? 200),
  });
  assert.equal(
    succeeded.size,
    Object.keys({ ...TAPS, ...CHANGES }).length + OTHERS.length,
    'some kind of step never succeeded',
  );
});
