// The report's tables, worded from a summary. Nothing here does arithmetic.
import { paystubPeriod } from '../../../core/calendar.js';
import { shiftHistory } from '../../../core/history.js';
import { shiftStanding } from '../../../core/shiftFlags.js';
import { describeHistory } from '../../i18n/historyPhrases.js';
import {
  breakDetails,
  breakTitle,
  comparisonRows,
  jobOrderName,
  jobOrderTerms,
  joined,
  netSum,
  payLines,
  shiftNotes,
  shiftTimes,
  unitCount,
  unitPrice,
} from '../../i18n/phrases.js';

const strong = (text) => ({ text, strong: true });
const toLine = (line) => (line.strong ? line : { text: line, strong: false });
const row = (...cells) => ({
  cells: cells.map((cell) => ({ lines: [cell].flat().filter(Boolean).map(toLine) })),
});

function terms(words, { jobOrder, unitRates, period }, madeAt) {
  const { t } = words;
  return {
    widths: [35, 65],
    rows: [
      row(t('report.period'), strong(words.period(period))),
      row(t('report.made'), words.moment(madeAt, 'full')),
      row(t('jobOrders.one'), strong(jobOrderName(words, jobOrder))),
      ...jobOrderTerms(words, jobOrder).map(({ label, value }) => row(label, value)),
      ...unitRates
        .filter((rate) => !rate.deleted)
        .map((rate) => row(t('units.rate'), `${rate.name}: ${unitPrice(words, rate)}`)),
    ],
  };
}

function totals(words, summary) {
  const { t } = words;
  return {
    heading: t('report.totals'),
    widths: [65, 35],
    rows: [
      row(strong(t('totals.net')), strong(words.worked(summary.minutes.net))),
      ...['meal', 'rest'].map((type) =>
        row(breakTitle(words, { type }), words.worked(summary.minutes[type])),
      ),
      row(t('days.offeredHours'), words.hours(summary.offeredHours)),
      row(t('paystubs.fields.hoursPaid'), words.hours(summary.paidHours)),
      row(t('units.title'), words.number(summary.units)),
      ...payLines(words, summary).map(({ label, amount }) => row(label, amount)),
      row(strong(t('summary.earnings')), strong(words.money(summary.earningsCents))),
    ],
    note: t('summary.estimateNote'),
  };
}

function guarantee(words, { weeks }) {
  const { t } = words;
  return {
    heading: t('summary.weeks'),
    widths: [40, 20, 20, 20],
    columns: [t('report.week'), t('report.guaranteed'), t('totals.net'), t('report.shortfall')],
    rows: weeks.map((week) =>
      row(
        joined(words.period(week), week.isPart && t('summary.partWeek')),
        ...[week.guaranteedMinutes, week.workedMinutes, week.shortfallMinutes].map(words.worked),
      ),
    ),
  };
}

function shiftLines(words, shift, unitRates) {
  const standing = shiftStanding(shift);
  return [
    strong(
      joined(
        shiftTimes(words, shift),
        standing !== 'closed' && words.t(`shift.standing.${standing}`),
        !shift.minutes && words.t('report.notCounted'),
      ),
    ),
    ...shift.breaks.map((pause) => joined(breakTitle(words, pause), breakDetails(words, pause, shift))),
    shift.minutes && netSum(words, shift.minutes),
    ...shift.unitEntries.map((entry) =>
      unitCount(
        words,
        entry.quantity,
        unitRates.find(({ id }) => id === entry.unitRateId),
      ),
    ),
    ...shiftNotes(words, shift),
  ];
}

function offeredLines(words, { offeredHours, isOverride, note }) {
  if (offeredHours === null) return words.t('days.outside');
  return [
    words.hours(offeredHours),
    words.t(isOverride ? 'report.byWorker' : 'days.default'),
    note && `${words.t('days.note')}: ${note}`,
  ];
}

function daysAndShifts(words, { days, unitRates }) {
  const { t } = words;
  return {
    heading: t('report.days'),
    widths: [13, 19, 54, 14],
    columns: [t('summary.date'), t('days.offeredHours'), t('report.shifts'), t('totals.net')],
    rows: days.map((day) =>
      row(
        words.date(day.date, 'day'),
        offeredLines(words, day),
        day.shifts.flatMap((shift) => shiftLines(words, shift, unitRates)),
        words.worked(day.minutes.net),
      ),
    ),
  };
}

function paystubChecks(words, { paystubs }) {
  const { t } = words;
  const figures = (paystub) => [
    strong(words.period(paystubPeriod(paystub))),
    ...['gross', 'deductions', 'net'].map(
      (name) => `${t(`paystubs.fields.${name}`)}: ${words.dollars(paystub[name])}`,
    ),
    paystub.straddles && t('summary.straddles'),
  ];
  const difference = ({ label, recorded, paid, verdict, flagged }) => {
    const text = joined(
      label,
      `${t('report.workersRecord')}: ${recorded}`,
      `${t('paystubs.one')}: ${paid}`,
      verdict,
    );
    return flagged ? strong(text) : text;
  };
  return {
    heading: t('paystubs.title'),
    widths: [27, 73],
    columns: [t('paystubs.one'), t('report.difference')],
    rows: paystubs.map((paystub) =>
      row(figures(paystub), comparisonRows(words, paystub.comparison).map(difference)),
    ),
  };
}

function corrections(words, { days, unitRates, jobOrders, rateHistory }) {
  const { t } = words;
  const rowsFor = (subject, entries, day) =>
    describeHistory(words, entries, { day, unitRates, jobOrders }).map(({ when, lines, reason }) =>
      row(subject(), [...lines, strong(reason)], when),
    );
  const rows = [
    ...days.flatMap(({ date, shifts }) =>
      shifts.flatMap((shift) =>
        rowsFor(() => [words.date(date, 'day'), shiftTimes(words, shift)], shiftHistory(shift), date),
      ),
    ),
    ...rowsFor(() => t('jobOrders.one'), rateHistory),
  ];
  return {
    heading: t('report.corrections'),
    widths: [24, 52, 24],
    columns: [t('report.concerns'), t('report.change'), t('report.made')],
    rows,
    note: rows.length === 0 && t('history.none'),
  };
}

const method = ({ t }) => ({ heading: t('report.method'), rows: [], note: t('report.methodText') });

export const reportSections = (words, summary, madeAt) =>
  [terms, totals, guarantee, daysAndShifts, paystubChecks, corrections, method]
    .map((section) => section(words, summary, madeAt))
    .filter(({ rows, note }) => rows.length > 0 || note);
