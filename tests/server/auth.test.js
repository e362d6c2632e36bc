import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { openDatabase } from '../../server/storage/database.js';
import { newEmail } from '../support/samples.js';
import { startServer } from '../support/server.js';

const server = await startServer();
const db = await openDatabase({ dataDir: server.env.DATA_DIR, databaseUrl: server.env.DATABASE_URL });
after(() => Promise.all([server.stop(), db.destroy()]));

const post = (path, json) => server.call(`/auth/${path}`, { json });
const outcome = ({ status, body }) => `${status} ${body.code ?? ''}`.trim();

async function requested(email = newEmail()) {
  assert.equal((await post('request-code', { email })).status, 202);
  return { email, code: await server.codeFor(email) };
}

test('a code signs in once', async () => {
  const attempt = await requested();
  const answers = await Promise.all([1, 2, 3].map(() => post('verify', attempt)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 401, 401]);
});

test('a contact typed another way is the same account, in the language first asked for', async () => {
  const users = [];
  for (const [phone, language] of [
    ['+52 662 234 5678', 'es'],
    ['+52 1 (662) 234-5678', 'en'],
  ]) {
    await post('request-code', { phone, language });
    users.push((await post('verify', { phone, code: await server.codeFor('+526622345678') })).body.user);
  }
  assert.deepEqual(users[1], users[0]);
  assert.deepEqual([users[0].phone, users[0].language], ['+526622345678', 'es']);
});

test('a code allows five tries, even at once', async () => {
  const attempt = await requested();
  const answers = await Promise.all(
    Array.from({ length: 8 }, () => post('verify', { ...attempt, code: 'wrong' })),
  );
  assert.equal(answers.filter((answer) => outcome(answer) === '401 wrong_code').length, 5);
  assert.equal(outcome(await post('verify', attempt)), '429 too_many_tries');
});

test('a code lasts ten minutes', async () => {
  for (const [minutes, expected] of [
    [9, '200'],
    [10, '401 code_expired'],
  ]) {
    const attempt = await requested();
    await db
      .updateTable('sign_in_codes')
      .set((row) => ({ expires_at: row('expires_at', '-', minutes * 60_000) }))
      .execute();
    assert.equal(outcome(await post('verify', attempt)), expected);
  }
});

test('a contact gets five codes, and is then told how long to wait', async () => {
  const email = newEmail();
  for (let count = 0; count < 5; count++) await requested(email);
  const answer = await post('request-code', { email: email.toUpperCase() });
  assert.equal(outcome(answer), '429 rate_limited');
  assert.ok(answer.headers.get('retry-after') > 3000);
});

test('codes and refresh tokens are stored only as hashes', async () => {
  const [{ code, email }, { refreshToken }] = [await requested(), await server.signIn()];
  const stored = JSON.stringify(
    await Promise.all(
      ['sign_in_codes', 'refresh_tokens'].map((table) => db.selectFrom(table).selectAll().execute()),
    ),
  );
  for (const secret of [`"${code}"`, email, refreshToken]) assert.ok(!stored.includes(secret));
});

test('a refresh token works until its successor is used; signing out ends them all', async () => {
  const first = await server.signIn();
  const refresh = ({ refreshToken }) => post('refresh', { refreshToken });
  await refresh(first);
  const second = (await refresh(first)).body;
  const third = (await refresh(second)).body;
  assert.deepEqual([third.user.id, (await refresh(first)).status], [first.user.id, 401]);
  assert.equal((await post('sign-out', third)).status, 204);
  assert.deepEqual([(await refresh(second)).status, (await refresh(third)).status], [401, 401]);
});

test('a crew of 100 signs in from one address, which is limited only far beyond that', async () => {
  const crew = await Promise.all(Array.from({ length: 100 }, () => server.signIn()));
  assert.equal(new Set(crew.map(({ user }) => user.id)).size, 100);
  let answer;
  for (let count = 0; count < 600; count++) answer = await post('request-code', {});
  assert.equal(outcome(answer), '429 rate_limited');
});
