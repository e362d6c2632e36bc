import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as z from 'zod/mini';
import { LIMITS } from './limits.js';
import { Refusal } from './refusal.js';

const emailAddress = z.email();

export function readEmail(typed) {
  const email = typed.trim().toLowerCase();
  if (email.length > LIMITS.contactLength || !emailAddress.safeParse(email).success)
    throw new Refusal('bad_email');
  return email;
}

/** A number in E.164. Without a country code it needs `country`: many are valid in both the US and Mexico. */
export function readPhone(typed, country) {
  const compact = typed.replace(/[\s().\-\u2010-\u2015\u202a-\u202e]/g, '');
  if (!/^\+?\d{7,17}$/.test(compact)) throw new Refusal('bad_phone');
  if (!compact.startsWith('+') && !country) throw new Refusal('country_needed');
  // Mexico dropped the mobile "1" after +52 in 2019, but address books still hold it.
  const number = parsePhoneNumberFromString(compact.replace(/^(\+?52)1(?=\d{10}$)/, '$1'), country);
  if (!number?.isPossible()) throw new Refusal('bad_phone');
  return number.number;
}

/** `{email}` or `{phone}`, from the one field that takes either. */
export function readContact(typed, country) {
  if (!typed.trim()) throw new Refusal('contact_required');
  return /[@a-z]/i.test(typed) ? { email: readEmail(typed) } : { phone: readPhone(typed, country) };
}
