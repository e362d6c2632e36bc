const TIMEOUT_MS = 10_000;
const UCS2 = '2';

/** Sends through Kannel's sendsms interface. The GSM alphabet has no "ó", so texts go as UCS-2. */
export const smsSender =
  ({ url, from }) =>
  async (to, { text }) => {
    const request = new URL(url);
    for (const [name, value] of Object.entries({ from, to, text, charset: 'UTF-8', coding: UCS2 }))
      request.searchParams.set(name, value);
    const response = await fetch(request, { redirect: 'error', signal: AbortSignal.timeout(TIMEOUT_MS) });
    await response.arrayBuffer();
    if (!response.ok)
      throw Object.assign(new Error('Kannel refused the message'), { code: `KANNEL_${response.status}` });
  };
