// The sync interface: all that the worker knows of the server. Each call resolves or throws an ApiError.
import { Deflate } from 'pako/lib/deflate.js';
import * as z from 'zod/mini';
import * as field from '../../../core/fields.js';
import { ApiError, asImage, asJson, asStatus, TRANSFER_TIMEOUT_MS } from './http.js';

const GZIP_SLICE_BYTES = 8192;

const stamps = { before: z.optional(z.number()), after: z.optional(z.number()) };
const itemResult = z.union([
  z.object({ status: z.literal(200) }),
  z.object({ status: z.literal(422), code: z.string(), message: z.string() }),
]);
const pushAnswer = asJson(z.object({ results: z.array(itemResult), ...stamps }));
const uploadAnswer = asJson(z.object({ path: z.string(), ...stamps }));
const pullAnswer = asJson(
  z.object({
    records: z.array(
      z.object({ entity: z.string(), payload: z.looseObject({ id: z.string(), updatedAt: field.dateTime }) }),
    ),
    cursor: z.number(),
    more: z.boolean(),
    remaining: z.optional(z.number()),
  }),
);

/** Compresses a slice at a time, so that a tap is served between slices. */
async function gzipInSlices(text, giveWay) {
  const bytes = new TextEncoder().encode(text);
  const gzip = new Deflate({ gzip: true });
  for (let start = 0; start < bytes.length; start += GZIP_SLICE_BYTES) {
    if (start > 0) await new Promise((resolve) => setTimeout(resolve)).then(giveWay);
    gzip.push(bytes.subarray(start, start + GZIP_SLICE_BYTES), start + GZIP_SLICE_BYTES >= bytes.length);
  }
  return gzip.result;
}

export const createApi = ({ request, isExpired }) => ({
  isExpired,

  async push(items, seen, giveWay) {
    const answer = await request('/sync/push', {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'content-encoding': 'gzip' },
      body: await gzipInSlices(JSON.stringify({ items, seen }), giveWay),
      expect: pushAnswer,
    });
    if (answer.results.length !== items.length) throw new ApiError('bad_answer');
    return answer;
  },

  pull: (since, seen) => request(`/sync/pull?since=${since}&seen=${seen}`, { expect: pullAnswer }),

  uploadImage(paystubId, file, seen) {
    const body = new FormData();
    body.append('image', file);
    return request(`/paystubs/${encodeURIComponent(paystubId)}/image?seen=${seen}`, {
      method: 'POST',
      body,
      timeoutMs: TRANSFER_TIMEOUT_MS,
      expect: uploadAnswer,
    });
  },

  downloadImage: (path) => request(path, { expect: asImage }),

  deleteAccount: () => request('/account', { method: 'DELETE', expect: asStatus(204) }),
});
