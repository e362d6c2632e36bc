import * as z from 'zod/mini';
import { isLoopback } from '../../../core/address.js';
import { Refusal } from '../../../core/refusal.js';

const ANSWER_TIMEOUT_MS = 30_000;
export const TRANSFER_TIMEOUT_MS = 180_000;

const errorAnswer = z.object({ code: z.string(), message: z.string() });

/** `status` is set only when the answer can be believed: a Wi-Fi sign-in page may answer with any status. */
export class ApiError extends Error {
  constructor(code, { status, message = code, retryAfterMs = 0 } = {}) {
    super(message);
    Object.assign(this, { name: 'ApiError', code, status, retryAfterMs });
  }
}

export function checkServerAddress(address) {
  if (!address?.trim()) throw new Refusal('server_address_missing');
  const [base, scheme, host] =
    /^(https?):\/\/([\w.-]+|\[[\da-f:]+\])(:\d+)?(\/[\w./-]*)?$/i.exec(address.trim()) ?? [];
  if (!base || (scheme.toLowerCase() === 'http' && !isLoopback(host)))
    throw new Refusal('server_address_unsafe');
  return base.replace(/\/+$/, '');
}

function parseJson(schema, text) {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

function retryAfterMs({ headers }) {
  const value = headers.get('retry-after');
  return Number(value) * 1000 || Date.parse(value) - Date.parse(headers.get('date')) || 0;
}

async function readAnswer(response, expect) {
  const { status } = response;
  if (!response.ok) {
    const refusal = parseJson(errorAnswer, await response.text());
    // A proxy refuses a large body in its own words.
    const believable = refusal || status === 413;
    throw new ApiError(refusal?.code ?? 'bad_answer', {
      status: believable ? status : undefined,
      message: refusal?.message ?? `HTTP ${status}`,
      retryAfterMs: retryAfterMs(response),
    });
  }
  const answer = await expect(response);
  if (!answer) throw new ApiError('bad_answer');
  return answer;
}

export const asJson = (schema) => async (response) => parseJson(schema, await response.text());
export const asStatus = (status) => (response) => response.status === status;

export async function asImage(response) {
  if (!response.headers.get('content-type')?.startsWith('image/')) return null;
  const bytes = new Uint8Array(await response.arrayBuffer());
  // On Android, a body cut off by a lost signal arrives as if it were whole.
  return bytes.length < Number(response.headers.get('content-length')) ? null : bytes;
}

export const jsonBody = (value) => ({
  method: 'POST',
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify(value),
});

/** The only way out to the network. It follows no redirect, so it reaches no other host. */
export function createHttp(device) {
  const base = checkServerAddress(device.serverAddress);
  return async function request(path, { expect, timeoutMs = ANSWER_TIMEOUT_MS, ...init }) {
    if (!path.startsWith('/')) throw new ApiError('bad_answer');
    const controller = new AbortController();
    const abortAfter = (ms) => device.setTimeout(() => controller.abort(), ms);
    let timer = abortAfter(timeoutMs);
    try {
      const response = await device.fetch(base + path, {
        ...init,
        redirect: 'error',
        signal: controller.signal,
      });
      device.clearTimeout(timer);
      timer = abortAfter(TRANSFER_TIMEOUT_MS);
      return await readAnswer(response, expect);
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw controller.signal.aborted
        ? new ApiError('timeout')
        : new ApiError('network', { message: error.message });
    } finally {
      device.clearTimeout(timer);
    }
  };
}
