import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import * as z from 'zod/mini';
import { isLoopback } from '../core/address.js';

const address = (protocol, example) =>
  z.optional(z.url({ protocol, error: `must be an address like ${example}` }));
const text = z.optional(z.string());

const settingsSchema = z.object({
  PORT: z._default(
    z
      .string()
      .check(z.refine((port) => /^\d+$/.test(port) && port < 65_536, 'must be a number from 0 to 65535')),
    '8080',
  ),
  HOST: z._default(z.string(), '127.0.0.1'),
  DATABASE_URL: z.optional(z.string().check(z.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'))),
  TLS_CERT: text,
  TLS_KEY: text,
  TLS_PROXY: text,
  SIGNING_SECRET: z.optional(z.string().check(z.minLength(32, 'must have at least 32 characters'))),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.org'),
  MAIL_FROM: text,
  KANNEL_URL: address(/^https?$/, 'http://127.0.0.1:13013/cgi-bin/sendsms?username=clock&password=secret'),
  SMS_FROM: text,
});

const PAIRS = [
  ['TLS_CERT', 'TLS_KEY'],
  ['SMTP_URL', 'MAIL_FROM'],
  ['KANNEL_URL', 'SMS_FROM'],
];

function findProblems(settings, local) {
  const kannel = settings.KANNEL_URL && new URL(settings.KANNEL_URL);
  return [
    ...PAIRS.map(([a, b]) => !settings[a] !== !settings[b] && `${a} and ${b} must be set together`),
    kannel?.protocol === 'http:' &&
      !isLoopback(kannel.hostname) &&
      'KANNEL_URL must use https unless Kannel is on this machine',
    !local &&
      !settings.TLS_CERT &&
      !settings.TLS_PROXY &&
      'set TLS_CERT and TLS_KEY, or declare a proxy with TLS_PROXY',
    !local && !settings.SIGNING_SECRET && 'set SIGNING_SECRET',
    !local &&
      !settings.SMTP_URL &&
      !settings.KANNEL_URL &&
      'set SMTP_URL or KANNEL_URL, to deliver sign-in codes',
  ].filter(Boolean);
}

function refuse(problems) {
  if (problems.length > 0)
    throw new Error(`Cannot start:\n${problems.map((problem) => `- ${problem}`).join('\n')}`);
}

function localSecret(dataDir) {
  const file = join(dataDir, 'signing-key');
  mkdirSync(dataDir, { recursive: true });
  if (!existsSync(file)) writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
  return readFileSync(file, 'utf8');
}

export const dataDirOf = (env) => resolve(env.DATA_DIR || 'data');

export function readConfig(env) {
  const { data: settings, error } = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (error) refuse(error.issues.map((issue) => `${issue.path[0]} ${issue.message}`));
  const local = isLoopback(settings.HOST) && !settings.TLS_CERT && !settings.TLS_PROXY;
  refuse(findProblems(settings, local));
  const dataDir = dataDirOf(env);
  return {
    local,
    host: settings.HOST,
    port: Number(settings.PORT),
    dataDir,
    databaseUrl: settings.DATABASE_URL,
    secret: settings.SIGNING_SECRET ?? localSecret(dataDir),
    tls: settings.TLS_CERT && { cert: readFileSync(settings.TLS_CERT), key: readFileSync(settings.TLS_KEY) },
    tlsProxy: settings.TLS_PROXY,
    email: settings.SMTP_URL && { url: settings.SMTP_URL, from: settings.MAIL_FROM },
    sms: settings.KANNEL_URL && { url: settings.KANNEL_URL, from: settings.SMS_FROM },
  };
}
