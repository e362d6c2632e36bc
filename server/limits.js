import { MINUTE_MS } from '../core/time.js';

const HOUR_MS = 60 * MINUTE_MS;

export const SERVER_LIMITS = {
  pushBodyBytes: 2 * 1024 * 1024,
  otherBodyBytes: 4096,
  pullPageRecords: 500,
  imagePixels: 50_000_000,
  codeLifeMs: 10 * MINUTE_MS,
  triesPerCode: 5,
  codesPerContact: { max: 5, timeWindow: HOUR_MS },
  // Per address, with room for a crew of 100 on one Wi-Fi.
  signInRequests: { max: 600, timeWindow: 10 * MINUTE_MS },
  allRequests: { max: 6000, timeWindow: MINUTE_MS },
  accessTokenMs: HOUR_MS,
  refreshTokenMs: 400 * 24 * HOUR_MS,
  // A photo over one bar of signal is slow.
  requestMs: 5 * MINUTE_MS,
};
