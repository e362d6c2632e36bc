import { LIMITS } from '../core/limits.js';
import { Refusal } from '../core/refusal.js';

/** Every refusal of a whole request: its status and its message. */
const REFUSALS = {
  bad_request: [400, 'The request is malformed.'],
  bad_email: [400, 'That is not an email address.'],
  bad_phone: [400, 'That is not a phone number.'],
  country_needed: [400, 'The phone number needs its country code, such as +1 or +52.'],
  email_unavailable: [400, 'This server does not send codes by email. Use a phone number.'],
  sms_unavailable: [400, 'This server does not send codes by text message. Use an email address.'],
  wrong_code: [401, 'The code is wrong.'],
  code_expired: [401, 'The code has expired or was already used. Ask for a new one.'],
  unauthorized: [401, 'The token is missing, wrong or expired.'],
  https_required: [403, 'Use HTTPS. A TLS proxy must send X-Forwarded-Proto from an address in TLS_PROXY.'],
  not_found: [404, 'There is nothing here.'],
  server_restored: [409, 'The server was restored from a backup. Push everything again and pull from 0.'],
  account_deleted: [410, 'This account was deleted.'],
  too_large: [413, 'The body is too large.'],
  image_too_large: [413, `The image is over ${LIMITS.imageBytes} bytes.`],
  too_many_items: [413, `A push takes at most ${LIMITS.pushItems} items.`],
  not_an_image: [415, 'The file is not a whole JPEG or PNG image of at most 50 megapixels.'],
  too_many_tries: [429, 'Too many wrong codes. Ask for a new one.'],
  rate_limited: [429, 'Too many requests. Try again later.'],
  delivery_failed: [502, 'The code could not be sent. Try again later.'],
};

export const describeIssue = ({ path, message }) =>
  `${path.join('.') || 'body'}: ${message.replaceAll('_', ' ')}`;

export function parseOrRefuse(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (error) throw new Refusal('bad_request', { message: describeIssue(error.issues[0]) });
  return data;
}

function asRefusal(error, request) {
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') return new Refusal('image_too_large');
  if (error.code !== 'FST_ERR_CTP_BODY_TOO_LARGE') return error;
  return new Refusal('too_large', {
    message: `The body is over ${request.routeOptions.bodyLimit} bytes once inflated.`,
  });
}

/** Answers every failure as `{code, message}`. */
export function answerError(thrown, request, reply) {
  const error = asRefusal(thrown, request);
  if (error instanceof Refusal) {
    const [status, message] = REFUSALS[error.code];
    if (error.details.retryAfterMs) reply.header('retry-after', Math.ceil(error.details.retryAfterMs / 1000));
    return reply.code(status).send({ code: error.code, message: error.details.message ?? message });
  }
  if (error.statusCode >= 400 && error.statusCode < 500)
    return reply.code(error.statusCode).send({ code: 'bad_request', message: error.message });
  request.log.error({ err: error }, 'request failed');
  return reply.code(500).send({ code: 'server_error', message: 'The server failed. Try again later.' });
}
