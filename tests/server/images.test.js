import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LIMITS } from '../../core/limits.js';
import { openDatabase } from '../../server/storage/database.js';
import { jpeg, plainImage } from '../support/photos.js';
import { at, item } from '../support/samples.js';
import { clientOf, startServer } from '../support/server.js';

const server = await startServer();
after(() => server.stop());

const photo = await jpeg();

async function workerWithPhoto() {
  const worker = await server.signIn();
  const paystub = item('paystub', { imageRemotePath: '/mine', imageLocalUri: 'file:///a.jpg' });
  await worker.push(paystub);
  return { worker, id: paystub.entityId, path: (await worker.upload(paystub.entityId, photo)).body.path };
}

test('the server sets the path, serves the photo, and removes it with its paystub', async () => {
  const { worker, id, path } = await workerWithPhoto();
  const [pulled] = (await worker.pullAll()).records;
  assert.deepEqual([pulled.imageRemotePath, pulled.imageLocalUri], [path, undefined]);
  await worker.push(item('paystub', { id, deleted: true, updatedAt: at('01:00') }));
  assert.deepEqual((await worker.send(path)).body, photo);
  await worker.push(item('paystub', { id, deleted: true, updatedAt: at('23:00') }));
  assert.deepEqual([(await worker.send(path)).status, (await worker.upload(id, photo)).status], [404, 404]);
});

test('only a whole JPEG or PNG of up to 10 MB is accepted', async () => {
  const { worker, id } = await workerWithPhoto();
  const { path } = (await worker.upload(id, await plainImage().png().toBuffer())).body;
  assert.equal((await worker.send(path)).headers.get('content-type'), 'image/png');
  for (const [bytes, status] of [
    [Buffer.concat([photo], LIMITS.imageBytes), 200],
    [Buffer.concat([photo], LIMITS.imageBytes + 1), 413],
    [photo.subarray(0, photo.length - 12), 415],
    [await plainImage().webp().toBuffer(), 415],
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 415],
    ['', 415],
  ]) {
    assert.equal((await worker.upload(id, bytes)).status, status, `${bytes.length} bytes`);
  }
  assert.equal((await worker.upload(id, photo, 'file')).status, 400);
  assert.equal((await worker.send(`/paystubs/${id}/image`, { json: {} })).status, 400);
});

test('on every route, one account cannot read or change another’s data', async () => {
  const { worker, id, path } = await workerWithPhoto();
  const before = await worker.pullAll();
  const other = await server.signIn();
  assert.deepEqual((await other.pullAll()).records, []);
  assert.deepEqual([(await other.send(path)).status, (await other.upload(id, photo)).status], [404, 404]);
  const later = '2099-01-01T00:00:00Z';
  await other.push(
    item('paystub', { id }),
    item('user', { ...worker.user, language: 'es', updatedAt: later }),
    item('jobOrder', { userId: worker.user.id }),
  );
  await other.upload(id, await jpeg('red'));
  await other.push(item('paystub', { id, deleted: true, updatedAt: later }));
  await other.send('/auth/sign-out', { json: other });
  await other.send('/account', { method: 'DELETE' });
  assert.deepEqual([await worker.pullAll(), (await worker.send(path)).body], [before, photo]);
  assert.deepEqual((await worker.send('/auth/refresh', { json: worker })).body.user, worker.user);
});

const everyRoute = async (client, id, path) =>
  (
    await Promise.all([
      client.push(item('shift')),
      client.send('/sync/pull?since=0'),
      client.upload(id, photo),
      client.send(path),
      client.send('/account', { method: 'DELETE' }),
    ])
  ).map(({ status }) => status);

test('every route needs a token that this server signed', async () => {
  const { worker, id, path } = await workerWithPhoto();
  for (const accessToken of [undefined, worker.refreshToken, worker.accessToken.replace(/[^.]+$/, '')]) {
    assert.deepEqual(await everyRoute(clientOf(server, { accessToken }), id, path), Array(5).fill(401));
  }
});

test('a deleted account leaves no record, image or contact, and answers 410', async () => {
  const { worker, id, path } = await workerWithPhoto();
  assert.equal((await worker.send('/account', { method: 'DELETE' })).status, 204);
  assert.deepEqual(await everyRoute(worker, id, path), Array(5).fill(410));
  const db = await openDatabase({ dataDir: server.env.DATA_DIR, databaseUrl: server.env.DATABASE_URL });
  const left = await Promise.all(
    ['records', 'images'].map((table) =>
      db.selectFrom(table).selectAll().where('user_id', '=', worker.user.id).execute(),
    ),
  );
  await db.destroy();
  assert.deepEqual(left, [[], []]);
  assert.notEqual((await server.signIn(worker.user.email)).user.id, worker.user.id);
});
