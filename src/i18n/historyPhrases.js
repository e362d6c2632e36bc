import { STOCK_REASONS } from '../../core/history.js';
import { jobOrderName, timeRange, unitCount } from './phrases.js';

function reasonText({ t }, reason) {
  const stock = Object.keys(STOCK_REASONS).find((key) => STOCK_REASONS[key] === reason);
  return stock ? t(`history.stockReasons.${stock}`) : reason;
}

function sentence(
  words,
  { record, field, oldValue, newValue, outcome },
  { day, unitRates = [], jobOrders = [] },
) {
  const { t } = words;
  const rate = unitRates.find(({ id }) => id === record.unitRateId);
  const breakName = (type) => t(`breaks.${type === 'meal' ? type : 'rest'}`);
  // Another client may have logged a time in words of its own.
  const asTime = (value) =>
    /^\d{4}-\d\d-\d\dT/.test(value) && Date.parse(value) ? words.timeOn(value, day) : value;
  const change = (subject, show) => {
    const kind = outcome === 'lost' ? 'lost' : oldValue ? 'changed' : 'set';
    return `${subject}: ${t(`history.${kind}`, { from: oldValue && show(oldValue), to: newValue ? show(newValue) : '–' })}`;
  };

  switch (`${record.entity}.${field}`) {
    case 'shift.clockIn':
    case 'shift.clockOut':
      return change(t(`shift.${field}`), asTime);
    case 'shift.jobOrderId':
      return change(t('jobOrders.one'), (id) =>
        jobOrderName(
          words,
          jobOrders.find((order) => order.id === id),
        ),
      );
    case 'shift.deleted':
      return t('history.shiftDeleted');
    case 'break.type':
      return oldValue
        ? change(t('breaks.kind'), breakName)
        : t('history.added', { what: breakName(newValue) });
    case 'break.start':
    case 'break.end':
      return change(t(`history.${field}Of.${record.type}`), asTime);
    case 'break.deleted':
      return t('history.removed', {
        what: `${breakName(record.type)}, ${timeRange(words, record.start, record.end, day)}`,
      });
    case 'unitEntry.unitRateId':
      return t('history.added', { what: rate?.name ?? t('units.title') });
    case 'unitEntry.quantity':
      return change(rate?.name ?? t('units.quantity'), (value) => words.number(Number(value)));
    case 'unitEntry.deleted':
      return t('history.removed', { what: unitCount(words, record.quantity, rate) });
    case 'jobOrder.hourlyRate':
    case 'unitRate.pricePerUnit':
      return change(record.name ?? t('jobOrders.fields.hourlyRate'), (value) => words.dollars(Number(value)));
    default:
      return change(field, String);
  }
}

/** History entries in plain words, gathered into one block for each correction. */
export function describeHistory(words, entries, context) {
  const blocks = new Map();
  for (const entry of entries) {
    const key = entry.at + entry.reason;
    if (!blocks.has(key))
      blocks.set(key, {
        key,
        when: words.moment(entry.at, 'full'),
        reason: `${words.t('correction.reason')}: ${reasonText(words, entry.reason)}`,
        lines: [],
      });
    const text = sentence(words, entry, context);
    blocks
      .get(key)
      .lines.push(entry.outcome === 'overruled' ? `${text} (${words.t('history.overruled')})` : text);
  }
  return Array.from(blocks.values());
}
