#!/usr/bin/env node
import { parseArgs } from 'node:util';
import closeWithGrace from 'close-with-grace';
import { buildApp } from './app.js';
import { readConfig } from './config.js';
import { backUp, restore } from './storage/backup.js';
import { openDatabase } from './storage/database.js';

const HELP = `Usage: offline-shift-clock [command]

Serves the Offline Shift Clock backend and its web app.

Commands:
  serve          Run the server (the default)
  backup FILE    Copy the SQLite database to a new FILE; safe while the server runs
  restore FILE   Replace the SQLite database with FILE; stop the server first

Settings, from the environment:
  PORT                Port to listen on (8080)
  DATA_DIR            Folder for the SQLite database and the local signing key (./data)
  DATABASE_URL        A postgres:// address, to use PostgreSQL instead of SQLite

With only those, it runs in local mode: plain HTTP on 127.0.0.1, printing each sign-in code.
To serve phones it needs TLS, a signing secret and a way to deliver codes:
  HOST                Address to listen on (127.0.0.1)
  TLS_CERT, TLS_KEY   Certificate chain and private key, as PEM files
  TLS_PROXY           Or: the addresses of the proxy that ends TLS, separated by commas
  SIGNING_SECRET      At least 32 random characters
  SMTP_URL, MAIL_FROM     Codes by email
  KANNEL_URL, SMS_FROM    Codes by text message, through Kannel's sendsms address`;

async function serve() {
  const config = readConfig(process.env);
  const db = await openDatabase(config);
  const app = await buildApp({ config, db });
  app.addHook('onClose', () => db.destroy());
  const address = await app.listen({ host: config.host, port: config.port });
  closeWithGrace({ delay: 20_000 }, async ({ err }) => {
    if (err) app.log.error({ err }, 'crashed');
    await app.close();
  });
  console.log(`Offline Shift Clock is running at ${address}${config.local ? ' (local mode)' : ''}`);
}

async function run() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { help: { type: 'boolean', short: 'h' } },
  });
  const [command = 'serve', file] = positionals;
  if (values.help) return console.log(HELP);
  // The files hold wages and locations: keep them from other users of the machine.
  process.umask(0o077);
  if (command === 'serve') return serve();
  if (command === 'backup' && file) return console.log(backUp(process.env, file));
  if (command === 'restore' && file) return console.log(restore(process.env, file));
  throw new Error(`Cannot run "${positionals.join(' ')}". See --help.`);
}

run().catch((error) => {
  console.error(`offline-shift-clock: ${error.message || error.code}`);
  process.exit(1);
});
