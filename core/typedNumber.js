import { Refusal } from './refusal.js';

const PLAIN = /^\d*[.,]?\d*$/;
const GROUPED = /^([1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const AMBIGUOUS = /^[1-9]\d{0,2},\d{3}$/;
const HOURS_AND_MINUTES = /^(\d+):([0-5]\d)$/;
const MAX_LENGTH = 30;

/** A number as people type it, with either decimal mark, thousands marks and a dollar sign. */
export function readNumber(typed) {
  const text = typed
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^\$ ?| ?\$$/, '');
  if (!text) throw new Refusal('required');
  if (text.length > MAX_LENGTH || !/\d/.test(text)) throw new Refusal('not_a_number');
  if (AMBIGUOUS.test(text)) throw new Refusal('ambiguous_number');
  if (text.startsWith('-')) throw new Refusal('negative_number');
  if (PLAIN.test(text)) return Number(text.replace(',', '.'));
  const [, whole, , fraction] = GROUPED.exec(text) ?? [];
  if (!whole) throw new Refusal('not_a_number');
  return Number(`${whole.replace(/\D/g, '')}.${fraction || 0}`);
}

/** Decimal hours, from a number or from h:mm. */
export function readHours(typed) {
  const [, hours, minutes] = HOURS_AND_MINUTES.exec(typed.trim()) ?? [];
  return hours ? Number((Number(hours) + minutes / 60).toFixed(4)) : readNumber(typed);
}
