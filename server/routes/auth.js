import * as z from 'zod/mini';
import { readEmail, readPhone } from '../../core/contact.js';
import * as field from '../../core/fields.js';
import { Refusal } from '../../core/refusal.js';
import { parseOrRefuse } from '../errors.js';
import { SERVER_LIMITS } from '../limits.js';
import { issueRefreshToken, revokeRefreshToken, rotateRefreshToken } from '../storage/refreshTokens.js';
import { issueCode, redeemCode } from '../storage/signInCodes.js';
import { findOrCreateUser, userRecord } from '../storage/users.js';

const text = z.string('must be text');
const body = (shape) => z.object(shape, 'must be a JSON object');
const contactBody = (shape) =>
  body({ email: z.nullish(text), phone: z.nullish(text), ...shape }).check(
    z.refine(({ email, phone }) => !email !== !phone, 'give either email or phone'),
  );

const requestCodeBody = contactBody({ language: z.nullish(field.language) });
const verifyBody = contactBody({ code: text });
const tokenBody = body({ refreshToken: text });

const contactOf = ({ email, phone }) => (email ? readEmail(email) : readPhone(phone));

export async function authRoutes(app, { db, delivery, secret }) {
  const signInLimit = { config: { rateLimit: SERVER_LIMITS.signInRequests } };

  const sessionAnswer = async (userId, refreshToken) => ({
    accessToken: app.jwt.sign({ sub: userId }, { expiresIn: SERVER_LIMITS.accessTokenMs / 1000 }),
    refreshToken,
    user: await userRecord(db, userId),
  });

  app.post('/auth/request-code', signInLimit, async (request, reply) => {
    const input = parseOrRefuse(requestCodeBody, request.body);
    const contact = contactOf(input);
    const language = input.language ?? 'en';
    const send = delivery.channel(input.email ? 'email' : 'sms');
    const code = await issueCode(db, { secret, contact, language });
    await send({ contact, code, language }).catch((err) => {
      request.log.error({ err }, 'code delivery failed');
      throw new Refusal('delivery_failed');
    });
    return reply.code(202).send({ sent: true });
  });

  app.post('/auth/verify', signInLimit, async (request) => {
    const input = parseOrRefuse(verifyBody, request.body);
    const contact = contactOf(input);
    const language = await redeemCode(db, { secret, contact, code: input.code.replace(/[\s-]/g, '') });
    const userId = await findOrCreateUser(db, { contact, language });
    return sessionAnswer(userId, await issueRefreshToken(db, { user_id: userId }));
  });

  app.post('/auth/refresh', async (request) => {
    const { userId, refreshToken } = await rotateRefreshToken(
      db,
      parseOrRefuse(tokenBody, request.body).refreshToken,
    );
    return sessionAnswer(userId, refreshToken);
  });

  app.post('/auth/sign-out', async (request, reply) => {
    await revokeRefreshToken(db, parseOrRefuse(tokenBody, request.body).refreshToken);
    return reply.code(204).send();
  });
}
