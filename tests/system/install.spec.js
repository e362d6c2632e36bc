// The git URL installs what is committed, and the tarball what is in the work tree.
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, test } from '@playwright/test';
import { openPhone } from '../support/browser.js';
import { newEmail } from '../support/samples.js';
import { scratchDir } from '../support/scratch.js';
import { startServer } from '../support/server.js';

const run = (cwd, program, ...args) => execFileSync(program, args, { cwd, encoding: 'utf8', stdio: 'pipe' });

function tarball() {
  const dir = scratchDir();
  run('.', 'npm', 'pack', '--pack-destination', dir);
  return join(dir, readdirSync(dir)[0]);
}

const SOURCES = { 'a tarball': tarball, 'a git URL': () => `git+${pathToFileURL('.')}` };

for (const [name, source] of Object.entries(SOURCES)) {
  test(`installed from ${name}, the command serves the app, and a shift syncs and outlives a restart`, async () => {
    const cwd = scratchDir();
    run(cwd, 'npm', 'install', '--prefix', cwd, source());
    const command = join(cwd, 'node_modules/.bin/offline-shift-clock');
    expect(run(cwd, command, '--help')).toContain('Usage: offline-shift-clock');

    const server = await startServer({}, { command: [command], cwd });
    const phone = await openPhone(server);
    try {
      const email = newEmail();
      const other = await server.signIn(email);
      await phone.signIn(email);
      await phone.addJobOrder();
      await phone.punch('08:00', 'Clock in');
      await phone.punch('16:00', 'Clock out');
      const minutes = async () => (await other.pullAll()).records.find(({ clockIn }) => clockIn)?.netMinutes;
      await expect.poll(minutes).toBe(480);
      await server.stop().then(server.start);
      expect(await minutes()).toBe(480);
    } finally {
      await phone.context.close();
      await server.stop();
    }
  });
}
