import * as z from 'zod/mini';

const MESSAGE = 'must be a whole number of milliseconds';

/** A sync stamp in a query or a body. A missing one is 0. */
export const stamp = z._default(
  z.coerce.number(MESSAGE).check(z.refine((value) => Number.isSafeInteger(value) && value >= 0, MESSAGE)),
  0,
);
