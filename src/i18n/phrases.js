// Phrases about records that the screens and the PDF share. Each takes the wording first.
import { breakMinutes, isShortMeal } from '../../core/minutes.js';
import { enteredLaterAt, shiftWarnings } from '../../core/shiftFlags.js';
import { dateOf, offsetOf, offsetText } from '../../core/time.js';

export const joined = (...parts) => parts.filter(Boolean).join(' · ');

export function jobOrderName({ t }, jobOrder) {
  if (!jobOrder) return t('jobOrders.onItsWay');
  return joined(jobOrder.employerLabel, jobOrder.activity, jobOrder.deleted && t('jobOrders.deleted'));
}

export const timeRange = (words, start, end, day) =>
  `${words.timeOn(start, day)} – ${end ? words.timeOn(end, day) : words.t('shift.running')}`;

export const shiftTimes = (words, { clockIn, clockOut }) =>
  timeRange(words, clockIn, clockOut, dateOf(clockIn));

/** The sum spelled out: "8:30 - 0:30 meal = 8:00". */
export function netSum({ t, duration }, { total, shared, meal, net }) {
  const sharedPart = shared ? ` - ${duration(shared)} ${t('shift.sharedTerm')}` : '';
  return `${duration(total)}${sharedPart} - ${duration(meal)} ${t('shift.mealTerm')} = ${duration(net)}`;
}

export function breakDetails(words, pause, shift) {
  const minutes = breakMinutes(pause, shift);
  return joined(
    timeRange(words, pause.start, pause.end ?? shift.clockOut, dateOf(shift.clockIn)),
    minutes !== null && words.duration(minutes),
    isShortMeal(pause, shift) && words.t('breaks.short'),
  );
}

export const breakTitle = ({ t }, { type }) => joined(t(`breaks.${type}`), t(`breaks.pay.${type}`));

/** What a reader needs to know before trusting a shift's figures. */
export function shiftNotes(words, shift) {
  const [from, to] = [shift.clockIn, shift.clockOut ?? shift.clockIn].map((punch) =>
    offsetText(offsetOf(punch)),
  );
  const enteredAt = enteredLaterAt(shift);
  return [
    ...shiftWarnings(shift).map((warning) => words.t(`shift.warnings.${warning}`)),
    from !== to && words.t('shift.clocksChanged', { from, to }),
    enteredAt && words.t('shift.enteredAt', { when: words.moment(enteredAt, 'full') }),
  ].filter(Boolean);
}

export const unitPrice = (words, rate) => `${words.dollars(rate.pricePerUnit)} / ${rate.unit}`;

export const unitCount = (words, quantity, rate) =>
  rate ? `${rate.name}: ${words.number(quantity)} × ${rate.unit}` : words.number(quantity);

/** The lines that add up to the estimated earnings. */
export const payLines = (words, { minutes, jobOrder, hourlyPayCents, unitLines }) => [
  {
    label: `${words.t('summary.hourlyPay')}: ${words.duration(minutes.net)} × ${words.dollars(jobOrder.hourlyRate)}`,
    amount: words.money(hourlyPayCents),
  },
  ...unitLines.map(({ rate, quantity, cents }) => ({
    label: `${rate.name}: ${words.number(quantity)} × ${unitPrice(words, rate)}`,
    amount: words.money(cents),
  })),
];

/** Hours, units and gross: the worker's record, the paystub, and the difference in words. */
export function comparisonRows(words, comparison) {
  const shown = { hours: words.hours, units: words.number, grossCents: words.money };
  return Object.entries(shown).map(([key, show]) => {
    const { recorded, paid, difference, flagged } = comparison[key];
    const verdict = ['more', 'same', 'less'][Math.sign(difference) + 1];
    return {
      key,
      flagged,
      label: words.t(`paystubs.compare.${key}`),
      recorded: show(recorded),
      paid: paid === null ? words.t('paystubs.compare.notGiven') : show(paid),
      verdict:
        paid === null ? '' : words.t(`paystubs.compare.${verdict}`, { amount: show(Math.abs(difference)) }),
    };
  });
}

/** A job order's terms, as label and value. */
export const jobOrderTerms = (words, order) =>
  [
    ['orderNumber', order.orderNumber],
    ['dates', words.period({ from: order.startDate, to: order.endDate })],
    ['hourlyRate', words.dollars(order.hourlyRate)],
    ['defaultOfferedHoursPerDay', words.hours(order.defaultOfferedHoursPerDay)],
    [
      'guaranteedHoursPerWeek',
      order.guaranteedHoursPerWeek !== null && words.hours(order.guaranteedHoursPerWeek),
    ],
  ]
    .filter(([, value]) => value)
    .map(([key, value]) => ({ label: words.t(`jobOrders.fields.${key}`), value }));
