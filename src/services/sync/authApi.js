import * as z from 'zod/mini';
import { recordSchemas } from '../../../core/records.js';
import { asJson, asStatus, jsonBody } from './http.js';

const signedIn = asJson(
  z.object({ accessToken: z.string(), refreshToken: z.string(), user: recordSchemas.user }),
);

export const createAuthApi = (request) => ({
  requestCode: (contact, language) =>
    request('/auth/request-code', { ...jsonBody({ ...contact, language }), expect: asStatus(202) }),
  verify: (contact, code) => request('/auth/verify', { ...jsonBody({ ...contact, code }), expect: signedIn }),
  refresh: (refreshToken) => request('/auth/refresh', { ...jsonBody({ refreshToken }), expect: signedIn }),
  signOut: (refreshToken) =>
    request('/auth/sign-out', { ...jsonBody({ refreshToken }), expect: asStatus(204) }),
});
