// Everything that turns a value into words, for the screens and the PDF alike.
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es as esDates } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import { I18n } from 'i18n-js';
import memoize from 'lodash/memoize.js';
import { dateOf, twoDigits, wallTimeOf } from '../../core/time.js';
import { en } from './en.js';
import { es } from './es.js';

/** Each language under its own name, so that it can be found from the other. */
export const LANGUAGES = [
  { value: 'es', label: 'Español' },
  { value: 'en', label: 'English' },
];

// Mexico writes 1,234.56, where plain "es" would swap the marks.
const LOCALES = { en: { numbers: 'en-US', dates: enUS }, es: { numbers: 'es-MX', dates: esDates } };
const PUNCH_DETAILS = ['now', 'lastPunch', 'time', 'start', 'end', 'clockIn', 'clockOut'];

export function createWording(language, uses24HourClock) {
  const i18n = new I18n({ en, es }, { locale: language });
  // A lookup is slow, and a screen or a report repeats the same few.
  const fixedText = memoize((key) => i18n.t(key));
  const t = (key, values) => (values ? i18n.t(key, values) : fixedText(key));
  const decimals = (minimumFractionDigits, maximumFractionDigits) => {
    const formatter = new Intl.NumberFormat(LOCALES[language].numbers, {
      minimumFractionDigits,
      maximumFractionDigits,
    });
    return (value) => formatter.format(value);
  };
  const [number, upToTwo, oneOrTwo, price] = [decimals(0, 4), decimals(0, 2), decimals(1, 2), decimals(2, 4)];
  const { formats } = { en, es }[language];

  function wallTime(text) {
    if (uses24HourClock) return text;
    const hour = Number(text.slice(0, 2));
    return `${hour % 12 || 12}${text.slice(2)}\u00a0${hour < 12 ? formats.am : formats.pm}`;
  }

  const date = memoize(
    (day, style = 'full') => format(parseISO(day), formats[style], { locale: LOCALES[language].dates }),
    (day, style) => day + style,
  );
  const time = (punch) => wallTime(wallTimeOf(punch));
  const moment = (punch, style = 'short') => `${date(dateOf(punch), style)}, ${time(punch)}`;
  const duration = (minutes) => `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  const decimalHours = (minutes) => `${oneOrTwo(minutes / 60)}\u00a0h`;
  const dollars = (amount) => `$${price(amount)}`;

  /** The message for a Refusal, an ApiError or a field's code. Anything else gets the `fallback` message. */
  function problem({ code, name, details = {} }, fallback = 'save_failed') {
    const values = Object.fromEntries(
      Object.entries(details).map(([key, value]) => [
        key,
        value && PUNCH_DETAILS.includes(key) ? moment(value) : value,
      ]),
    );
    if (code in en.problems) return t(`problems.${code}`, values);
    return t(`problems.${name === 'ApiError' ? 'server_error' : fallback}`);
  }

  return {
    language,
    uses24HourClock,
    t,
    problem,
    number,
    dollars,
    date,
    time,
    wallTime,
    moment,
    duration,
    decimalHours,
    money: (cents) => dollars(cents / 100),
    hours: (hours) => `${upToTwo(hours)}\u00a0h`,
    worked: (minutes) => `${duration(minutes)} (${decimalHours(minutes)})`,
    period: ({ from, to }) =>
      `${date(from, from.slice(0, 4) === to.slice(0, 4) ? 'short' : 'full')} – ${date(to)}`,
    /** A time, with its date when that is not `day`. */
    timeOn: (punch, day) => (dateOf(punch) === day ? time(punch) : moment(punch)),
  };
}
