import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { createApi } from '../../src/services/sync/api.js';
import { checkServerAddress, createHttp } from '../../src/services/sync/http.js';
import { testDevice } from '../support/testDevice.js';

async function pullFailure(answer) {
  const server = createServer((request, response) => answer(response, device, request)).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  const device = testDevice({ serverAddress: `http://127.0.0.1:${server.address().port}` });
  const { code, status, retryAfterMs } = await createApi({ request: createHttp(device) })
    .pull(0, 0)
    .catch((error) => error);
  server.close().closeAllConnections();
  return [code, status, retryAfterMs];
}

test('only HTTPS and loopback addresses are accepted', () => {
  assert.deepEqual(
    [' https://clock.example.org/ ', 'http://127.0.0.1:8080', 'http://[::1]'].map(checkServerAddress),
    ['https://clock.example.org', 'http://127.0.0.1:8080', 'http://[::1]'],
  );
  for (const address of [
    'http://example.org',
    'http://localhost.example.org',
    'http://127.0.0.1@example.org',
    'example.org',
  ]) {
    assert.throws(() => checkServerAddress(address), { code: 'server_address_unsafe' });
  }
  assert.throws(() => checkServerAddress(undefined), { code: 'server_address_missing' });
});

test('a Wi-Fi sign-in page is never believed, whatever its status', async () => {
  for (const status of [200, 400, 401, 410, 511]) {
    assert.deepEqual(await pullFailure((response) => response.writeHead(status).end('<h1>Welcome</h1>')), [
      'bad_answer',
      undefined,
      0,
    ]);
  }
  assert.deepEqual(await pullFailure((response) => response.end('{"ok":true}')), [
    'bad_answer',
    undefined,
    0,
  ]);
});

test('a redirect is not followed', async () => {
  const paths = [];
  const [code] = await pullFailure(
    (response, _, { url }) => paths.push(url) && response.writeHead(302, { location: '/portal' }).end(),
  );
  assert.deepEqual([code, paths.length], ['network', 1]);
});

test("a proxy's Retry-After and 413 are understood", async () => {
  assert.deepEqual(await pullFailure((response) => response.writeHead(503, { 'retry-after': '120' }).end()), [
    'bad_answer',
    undefined,
    120_000,
  ]);
  assert.deepEqual(await pullFailure((response) => response.writeHead(413).end()), ['bad_answer', 413, 0]);
});

test('a server that never answers times out', async () => {
  assert.deepEqual(await pullFailure((_, device) => device.timers.tick(30_000)), ['timeout', undefined, 0]);
});

test('a photo that arrives cut short, as Android lets it, is not accepted', async () => {
  const headers = { 'content-type': 'image/jpeg', 'content-length': '1000' };
  const device = testDevice({ fetch: async () => new Response(new Uint8Array(400), { headers }) });
  await assert.rejects(createApi({ request: createHttp(device) }).downloadImage('/photo'), {
    code: 'bad_answer',
  });
});
