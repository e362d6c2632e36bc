import { execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from './freePort.js';

const DEBIAN_ROOT = '/usr/lib/postgresql';

/** Starts a throwaway PostgreSQL on loopback, from PG_BIN or Debian's package. It stops when this process ends. */
export async function startPostgres() {
  const bin = process.env.PG_BIN ?? join(DEBIAN_ROOT, readdirSync(DEBIAN_ROOT).sort().at(-1), 'bin');
  const dir = mkdtempSync(join(tmpdir(), 'shift-clock-pg-'));
  // PostgreSQL refuses to run as root.
  const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  const owner = process.getuid() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : null;
  if (owner) chownSync(dir, owner.uid, owner.gid);
  const run = (program, ...args) =>
    execFileSync(join(bin, program), ['-D', dir, ...args], { ...owner, cwd: dir, stdio: 'pipe' });
  const port = await freePort();
  run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale');
  run('pg_ctl', '-l', 'server.log', '-o', `-p ${port} -k ${dir} -c listen_addresses=127.0.0.1`, 'start');
  process.on('exit', () => {
    run('pg_ctl', '-m', 'immediate', 'stop');
    rmSync(dir, { recursive: true });
  });
  return `postgres://postgres@127.0.0.1:${port}/postgres`;
}
