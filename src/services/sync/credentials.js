import { jwtDecode } from 'jwt-decode';
import { createAuthApi } from './authApi.js';
import { ApiError } from './http.js';

const REFRESH_AHEAD_MS = 5 * 60_000;

/** The expiry is moved onto this phone's clock, which may be a day off the server's. */
export function tokensFrom({ accessToken, refreshToken, user }, device) {
  const { iat, exp } = jwtDecode(accessToken);
  return { userId: user.id, accessToken, refreshToken, expiresAt: device.now() + (exp - iat) * 1000 };
}

/** Signs one account's requests, refreshing its token ahead of expiry, or once after a 401. */
export async function loadCredentials({ device, request, userId }) {
  // A keystore that cannot be read costs a sign-in, and must not keep the worker from the clock.
  const stored = await device.tokens.get().catch(() => null);
  let tokens = stored?.userId === userId ? stored : null;
  let refreshing;

  async function renew() {
    const used = tokens;
    const answer = await createAuthApi(request).refresh(used.refreshToken);
    if (tokens !== used) return;
    tokens = tokensFrom(answer, device);
    await device.tokens.set(tokens);
  }

  const refresh = () => tokens && (refreshing ??= renew().finally(() => (refreshing = undefined)));

  function send(path, options) {
    if (!tokens) throw new ApiError('unauthorized', { status: 401 });
    return request(path, {
      ...options,
      headers: { ...options.headers, authorization: `Bearer ${tokens.accessToken}` },
    });
  }

  const expiresWithin = (ms) => !tokens || device.now() + ms >= tokens.expiresAt;

  return {
    isExpired: () => expiresWithin(0),
    replace: (next) => void (tokens = next),
    async request(path, options) {
      if (!expiresWithin(REFRESH_AHEAD_MS)) {
        try {
          return await send(path, options);
        } catch (error) {
          if (error.status !== 401) throw error;
        }
      }
      await refresh();
      return send(path, options);
    },
  };
}
