import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readContact } from '../../core/contact.js';
import { jobOrderForm, offeredDayForm, paystubForm } from '../../core/forms.js';
import { readHours, readNumber } from '../../core/typedNumber.js';
import { item, JOB_ORDER } from '../support/samples.js';

const typed = (record) =>
  Object.fromEntries(
    Object.entries(record).map(([name, value]) => [
      name,
      typeof value === 'boolean' ? value : String(value ?? ''),
    ]),
  );
const faults = (form, values) =>
  form.safeParse(values).error?.issues.map(({ path, message }) => `${path.join('.')} ${message}`) ?? [];

test('numbers are read as people type them', () => {
  for (const text of ['7,5', '7.5', ' 7.50 ', '7:30']) assert.equal(readHours(text), 7.5);
  for (const text of ['$1,234.56', '1.234,56', '1 234,56', '$ 1\u00a0234.56', '1234,56'])
    assert.equal(readNumber(text), 1234.56);
  assert.deepEqual(
    ['0,125', '.5', '15.', '1,000,000', '1.234'].map(readNumber),
    [0.125, 0.5, 15, 1_000_000, 1.234],
  );
});

test('what is not clearly a number gets its own message', () => {
  const codes = { '1,234': 'ambiguous_number', ' ': 'required', '-5': 'negative_number' };
  for (const text of [
    ...Object.keys(codes),
    'abc',
    '1e3',
    '7 5',
    '1,2,3',
    '7:30',
    '.',
    '0x10',
    '9'.repeat(100_000),
  ]) {
    assert.throws(() => readNumber(text), { code: codes[text] ?? 'not_a_number' });
  }
});

test('contacts are read as people type them', () => {
  assert.deepEqual(readContact(' Worker@Example.ORG '), { email: 'worker@example.org' });
  for (const text of ['+52 662 234 5678', '+52 1 (662) 234-5678'])
    assert.deepEqual(readContact(text), { phone: '+526622345678' });
  assert.throws(() => readContact('662 234 5678'), { code: 'country_needed' });
  assert.deepEqual(
    ['MX', 'US'].map((country) => readContact('662 234 5678', country).phone),
    ['+526622345678', '+16622345678'],
  );
  assert.throws(() => readContact('a@example.org\r\nBcc: b@example.org'), { code: 'bad_email' });
  assert.throws(() => readContact('+52 662 234'), { code: 'bad_phone' });
});

test('offered hours are quarter hours from 0 to 24', () => {
  const check = (offeredHours) => faults(offeredDayForm, { offeredHours, note: '' }).join();
  assert.deepEqual(['0', '24', '7:45', '25', '7.1'].map(check), [
    '',
    '',
    '',
    'offeredHours offered_hours_range',
    'offeredHours offered_hours_step',
  ]);
});

test('a job order needs ordered dates and rates from above 0 to 999.99', () => {
  const check = (fields) => faults(jobOrderForm, { ...typed(JOB_ORDER), unitRates: [], ...fields });
  assert.deepEqual(check({ hourlyRate: '999.99', endDate: JOB_ORDER.startDate }), []);
  assert.deepEqual(check({ endDate: '2026-02-28' }), ['endDate end_before_start']);
  assert.deepEqual(check({ hourlyRate: '0', employerLabel: ' ' }), [
    'employerLabel required',
    'hourlyRate rate_range',
  ]);
  assert.deepEqual(check({ unitRates: [{ name: 'a', unit: 'b', pricePerUnit: '1000' }] }), [
    'unitRates.0.pricePerUnit rate_range',
  ]);
});

test('a paystub must add up to within one cent', () => {
  const check = (gross, deductions, net) =>
    faults(paystubForm, { ...typed(item('paystub').payload), photoUri: null, gross, deductions, net });
  assert.deepEqual(check('100', '0', '99.99'), []);
  assert.deepEqual(check('100', '0', '99.98'), ['net net_mismatch']);
  assert.deepEqual(check('600', '50', '500'), ['net net_mismatch']);
  assert.deepEqual(check('abc', '50', '500'), ['gross not_a_number']);
});
