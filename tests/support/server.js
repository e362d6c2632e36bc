import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { LIMITS } from '../../core/limits.js';
import { newEmail, toItem } from './samples.js';
import { scratchDir } from './scratch.js';

export const CLI = resolve('server/cli.js');

export async function waitFor(what, check, timeoutMs = 30_000) {
  for (const deadline = Date.now() + timeoutMs; Date.now() < deadline; await sleep(10)) {
    const result = await check();
    if (result) return result;
  }
  throw new Error(`Gave up waiting for ${what}`);
}

/** Settings for empty storage: SQLite, or a new database under `postgresUrl`. */
export async function newStorage(postgresUrl = process.env.TEST_POSTGRES_URL) {
  if (!postgresUrl) return { DATA_DIR: scratchDir() };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(postgresUrl);
  await admin.connect();
  await admin.query(`CREATE DATABASE ${name}`);
  await admin.end();
  return { DATA_DIR: scratchDir(), DATABASE_URL: new URL(name, postgresUrl).href };
}

async function call(url, { method, token, headers, json, body = JSON.stringify(json) } = {}) {
  const response = await fetch(url, {
    method: method ?? (body ? 'POST' : 'GET'),
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(json !== undefined && { 'content-type': 'application/json' }),
      ...headers,
    },
    body,
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
  };
}

/** A signed-in client of the HTTP API. */
export function clientOf(server, signedIn) {
  const send = (path, options) => server.call(path, { token: signedIn.accessToken, ...options });
  const push = (...items) => send('/sync/push', { json: { items } });
  return {
    ...signedIn,
    send,
    push,
    async pushRecords(records) {
      for (let start = 0; start < records.length; start += LIMITS.pushItems)
        await push(...records.slice(start, start + LIMITS.pushItems).map(toItem));
    },
    async pullAll(since = 0) {
      const records = [];
      let page = { cursor: since, more: true };
      while (page.more) {
        page = (await send(`/sync/pull?since=${page.cursor}`)).body;
        records.push(...page.records.map(({ payload }) => payload));
      }
      return { records, cursor: page.cursor };
    },
    upload(paystubId, bytes, field = 'image') {
      const body = new FormData();
      body.append(field, new File([bytes], 'stub.jpg', { type: 'image/jpeg' }));
      return send(`/paystubs/${paystubId}/image`, { body });
    },
  };
}

/** Runs the real command on a free loopback port. */
export async function startServer(settings, { command = [process.execPath, CLI], cwd } = {}) {
  const env = { PORT: '0', ...(settings ?? (await newStorage())) };
  const server = { env, output: '' };
  const codesRead = new Map();

  return Object.assign(server, {
    async start() {
      const from = server.output.length;
      const child = (server.process = spawn(command[0], command.slice(1), {
        cwd,
        env: { PATH: process.env.PATH, ...env },
      }));
      server.exited = once(child, 'close');
      for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (server.output += text));
      server.url = await waitFor('the server', () => {
        if (child.exitCode !== null) throw new Error(server.output);
        return /running at (\S+)/.exec(server.output.slice(from))?.[1];
      });
      env.PORT = new URL(server.url).port;
      return server;
    },
    stop: (signal) => (server.process.kill(signal), server.exited),
    call: (path, options) => call(server.url + path, options),
    /** The newest code printed for a contact since the last one that was read. */
    async codeFor(contact) {
      const prefix = `Sign-in code for ${contact}: `;
      await waitFor(
        'a sign-in code',
        () => server.output.lastIndexOf(prefix) > (codesRead.get(contact) ?? -1),
      );
      codesRead.set(contact, server.output.lastIndexOf(prefix));
      return server.output.substr(codesRead.get(contact) + prefix.length, 6);
    },
    async signIn(email = newEmail(), language) {
      await server.call('/auth/request-code', { json: { email, language } });
      return clientOf(
        server,
        (await server.call('/auth/verify', { json: { email, code: await server.codeFor(email) } })).body,
      );
    },
  }).start();
}
