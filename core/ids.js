import { v5 } from 'uuid';

const NAMESPACE = '6f1c9f0e-3b7d-4c52-9a55-2f0d8c1e7b43';

/** The same parts give the same id on every phone, so two phones write one record instead of two. */
export const derivedId = (...parts) => v5(parts.join('|'), NAMESPACE);
