import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import { test } from 'node:test';
import { jpeg } from '../support/photos.js';
import { item } from '../support/samples.js';
import { scratchDir } from '../support/scratch.js';
import { CLI, clientOf, newStorage, startServer, waitFor } from '../support/server.js';

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

async function serverFor(t, settings) {
  const server = await startServer(settings);
  t.after(() => server.stop());
  return server;
}

test('a reader following the cursor misses nothing from concurrent writers', async (t) => {
  const storage = await newStorage();
  // PostgreSQL is shared by several processes, started at the same moment.
  const servers = await times(storage.DATABASE_URL ? 3 : 1, () =>
    serverFor(t, { ...storage, SIGNING_SECRET: 's'.repeat(32) }),
  );
  const worker = await servers[0].signIn();
  let writing = true;
  const writers = times(9, async (index) => {
    for (let count = 0; count < 50; count++)
      assert.equal((await clientOf(servers[index % servers.length], worker).push(item('shift'))).status, 200);
  }).finally(() => (writing = false));
  const seen = [];
  for (let cursor = 0, last = false; !last;) {
    last = !writing;
    const page = await worker.pullAll(cursor);
    seen.push(...page.records.map(({ id }) => id));
    cursor = page.cursor;
  }
  await writers;
  assert.deepEqual([seen.length, new Set(seen).size], [450, 450]);
});

test('SIGKILL during pushes loses nothing acknowledged and splits no push', async (t) => {
  const server = await serverFor(t);
  const worker = await server.signIn();
  const acknowledged = [];
  for (let round = 1; round <= 3; round++) {
    await times(6, async () => {
      for (let count = 0; count < 200; count++) {
        const items = await times(10, () => item('shift'));
        const answer = await worker.push(...items).catch(() => null);
        if (!answer) return;
        assert.equal(answer.status, 200);
        if (acknowledged.push(...items) >= round * 300) server.stop('SIGKILL');
      }
    });
    await server.exited.then(server.start);
  }
  const stored = new Set((await worker.pullAll()).records.map(({ id }) => id));
  assert.deepEqual([acknowledged.filter(({ entityId }) => !stored.has(entityId)), stored.size % 10], [[], 0]);
});

test('SIGTERM lets a slow push finish', async (t) => {
  const server = await serverFor(t);
  const { accessToken } = await server.signIn();
  const push = request(`${server.url}/sync/push`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(push, 'continue');
  const stopped = server.stop('SIGTERM');
  await waitFor('the port to close', () =>
    server.call('/health').then(
      ({ status }) => status !== 200,
      () => true,
    ),
  );
  const [response] = await once(push.end(JSON.stringify({ items: [item('shift')] })), 'response');
  assert.deepEqual([response.resume().statusCode, await stopped], [200, [0, null]]);
});

test('a backup taken while serving restores records, photos and sign-ins', async (t) => {
  const server = await serverFor(t);
  const { DATABASE_URL } = server.env;
  const file = join(scratchDir(), 'backup');
  const run = ([command, ...args]) =>
    execFileSync(command, args, { env: { PATH: process.env.PATH, ...server.env }, stdio: 'pipe' });
  const [backUp, restore] = DATABASE_URL
    ? [
        ['pg_dump', '--format=custom', `--file=${file}`, DATABASE_URL],
        ['pg_restore', '--clean', '--if-exists', '--single-transaction', `--dbname=${DATABASE_URL}`],
      ]
    : [
        [process.execPath, CLI, 'backup', file],
        [process.execPath, CLI, 'restore'],
      ];

  const worker = await server.signIn();
  const paystub = item('paystub');
  await worker.push(paystub, item('shift'));
  const { path } = (await worker.upload(paystub.entityId, await jpeg())).body;
  const backedUp = await worker.pullAll();
  run(backUp);
  const lostStamp = (await worker.push(item('shift'))).body.after;
  await server.stop('SIGKILL');
  assert.throws(() => run([...restore, CLI]), /not a usable|valid archive/);
  run([...restore, file]);
  await server.start();

  assert.deepEqual([await worker.pullAll(), (await worker.send(path)).body], [backedUp, await jpeg()]);
  assert.equal((await worker.send(`/sync/pull?since=0&seen=${lostStamp}`)).status, 409);
});
