/** Limits that the forms, the sync worker and the server all hold to. */
export const LIMITS = {
  labelLength: 120,
  noteLength: 500,
  reasonMinLength: 3,
  contactLength: 254,
  rate: 999.99,
  quantity: 1_000_000,
  money: 1_000_000,
  hoursPerDay: 24,
  hoursPerWeek: 168,
  hoursPaid: 9000,
  periodDays: 731,
  pushItems: 500,
  imageBytes: 10 * 1024 * 1024,
  imagePixels: 1600,
};
