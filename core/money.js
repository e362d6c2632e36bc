// Money is integer arithmetic: rates and quantities in ten-thousandths, results in cents.
import { sumOf } from './minutes.js';

const SCALE = 10_000;

const scaled = (value) => Math.round(value * SCALE);

/** a × b ÷ divisor, rounded half up. The product can pass 2^53. */
const roundedProduct = (a, b, divisor) =>
  Number((BigInt(a) * BigInt(b) + BigInt(divisor / 2)) / BigInt(divisor));

export const toCents = (amount) => Math.round(amount * 100);

export const hourlyCents = (minutes, hourlyRate) =>
  roundedProduct(minutes, scaled(hourlyRate), (60 * SCALE) / 100);

export const unitCents = (quantity, price) =>
  roundedProduct(scaled(quantity), scaled(price), (SCALE * SCALE) / 100);

export const addQuantities = (quantities) => sumOf(quantities, scaled) / SCALE;
