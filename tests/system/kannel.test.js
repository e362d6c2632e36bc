import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { unescapeBuffer } from 'node:querystring';
import { test } from 'node:test';
import { freePort } from '../support/freePort.js';
import { startPublicServer } from '../support/publicServer.js';
import { scratchDir } from '../support/scratch.js';
import { waitFor } from '../support/server.js';

const [adminPort, boxPort, centrePort, sendPort] = await Promise.all([1, 2, 3, 4].map(freePort));

const CONFIG = `group = core
admin-port = ${adminPort}
admin-interface = 127.0.0.1
admin-password = test
smsbox-port = ${boxPort}
smsbox-interface = 127.0.0.1

group = smsc
smsc = fake
port = ${centrePort}
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${sendPort}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = clock
password = secret
`;

async function startProgram(t, ready, program, ...args) {
  const child = spawn(program, args);
  t.after(() => child.kill('SIGKILL'));
  await once(child, 'spawn');
  let log = '';
  child.stderr.on('data', (text) => (log += text));
  await waitFor(program, () => (assert.equal(child.exitCode, null, log), log.includes(ready)));
  return () => log;
}

test('sign-in by text message through Kannel, in Spanish', async (t) => {
  const file = join(scratchDir(), 'kannel.conf');
  writeFileSync(file, CONFIG);
  await startProgram(t, 'Start-up done', '/usr/sbin/bearerbox', file);
  await startProgram(t, 'Connected to bearerbox', '/usr/sbin/smsbox', file);
  const centreLog = await startProgram(
    t,
    'fakesmsc starting',
    '/usr/lib/kannel/test/fakesmsc',
    '-H',
    '127.0.0.1',
    '-r',
    centrePort,
    '-m',
    '0',
    '1 2 text unused',
  );

  const serverWith = async (password) => {
    const server = await startPublicServer({
      KANNEL_URL: `http://127.0.0.1:${sendPort}/cgi-bin/sendsms?username=clock&password=${password}`,
      SMS_FROM: '12345',
    });
    t.after(() => server.stop());
    return server;
  };
  const phone = '+52 1 (662) 234-5678';
  const server = await serverWith('secret');
  assert.equal((await server.post('/auth/request-code', { phone, language: 'es' })).status, 202);
  const [, to, encoded] = await waitFor('the text message', () =>
    /Got message 1: <12345 (\S+) ucs-2 (.*)>/.exec(centreLog()),
  );
  const text = unescapeBuffer(encoded, true).swap16().toString('utf16le');
  assert.deepEqual(
    [to, text.slice(6)],
    ['+526622345678', ' es tu código de Reloj de Turnos. Dura 10 minutos.'],
  );
  assert.equal((await server.post('/auth/verify', { phone, code: text.slice(0, 6) })).body.user.phone, to);

  assert.equal(
    (await server.post('/auth/request-code', { email: 'worker@example.org' })).body.code,
    'email_unavailable',
  );
  assert.equal(
    (await (await serverWith('mistyped')).post('/auth/request-code', { phone })).body.code,
    'delivery_failed',
  );
});
