import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { readConfig } from '../../server/config.js';
import { certificate, startPublicServer } from '../support/publicServer.js';
import { item } from '../support/samples.js';
import { startServer } from '../support/server.js';

async function startMailServer(t) {
  const inbox = [];
  const smtp = new SMTPServer({
    ...certificate,
    closeTimeout: 100,
    onAuth: ({ username, password }, _, done) => done(null, { user: password === 'p@ss' && username }),
    onRcptTo: ({ address }, _, done) =>
      done(address.startsWith('unknown') ? new Error(`No mailbox ${address}`) : null),
    onData: (stream, { secure }, done) =>
      simpleParser(stream).then((mail) => inbox.push({ ...mail, secure }) && done()),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  t.after(() => smtp.close());
  return {
    inbox,
    settings: {
      SMTP_URL: `smtp://clock:p%40ss@127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'clock@example.org',
    },
  };
}

test('outside local mode it names all that is missing, and does not start', async () => {
  assert.throws(
    () => readConfig({ HOST: '0.0.0.0' }),
    /TLS_PROXY\n.*SIGNING_SECRET\n.*SMTP_URL or KANNEL_URL/,
  );
  assert.throws(
    () => readConfig({ PORT: 'eighty', SIGNING_SECRET: 'short' }),
    /PORT must be.*\n.*32 characters/,
  );
  await assert.rejects(startServer({ TLS_PROXY: '127.0.0.1' }), /Cannot start/);
});

test('sign-in by email over TLS, in Spanish, leaves nothing private in the log', async (t) => {
  const { inbox, settings } = await startMailServer(t);
  const server = await startPublicServer(settings);
  t.after(() => server.stop());
  const email = 'worker@example.org';
  assert.equal((await server.post('/auth/request-code', { email, language: 'es' })).status, 202);
  const [{ secure, to, subject, text }] = inbox;
  assert.deepEqual([secure, to.text, subject], [true, email, 'Tu código de Reloj de Turnos']);

  const code = text.slice(0, 6);
  const { accessToken, refreshToken } = (await server.post('/auth/verify', { email, code })).body;
  const items = [item('shift', { inLat: 36.612345 }), item('jobOrder', { hourlyRate: 0 })];
  assert.equal(
    (await server.post('/sync/push', { items }, { authorization: `Bearer ${accessToken}` })).status,
    200,
  );
  assert.equal(
    (await server.post('/auth/request-code', { email: 'unknown@example.org' })).body.code,
    'delivery_failed',
  );
  assert.equal(
    (await server.post('/auth/request-code', { phone: '+526622345678' })).body.code,
    'sms_unavailable',
  );

  await server.stop();
  assert.match(server.output, /"route":"\/sync\/push"/);
  assert.doesNotMatch(server.output, new RegExp(`[" ]${code}`));
  for (const secret of ['example.org', '+52662', accessToken, refreshToken, '36.612345', 'Sunrise'])
    assert.ok(!server.output.includes(secret), secret);
});

test('behind a declared proxy, only what it received over HTTPS is served', async (t) => {
  const { settings } = await startMailServer(t);
  const server = await startPublicServer({ ...settings, TLS_CERT: '', TLS_KEY: '', TLS_PROXY: '127.0.0.1' });
  t.after(() => server.stop());
  const ask = (protocol) =>
    server.call('/auth/request-code', {
      json: { email: 'worker@example.org' },
      headers: { 'x-forwarded-proto': protocol },
    });
  assert.deepEqual(
    [(await ask('http')).status, (await ask('https')).status, (await server.call('/health')).status],
    [403, 202, 200],
  );
});
