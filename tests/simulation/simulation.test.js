import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { test } from 'node:test';
import { scratchDir } from '../support/scratch.js';

const run = (cwd) =>
  spawnSync(process.execPath, ['tests/simulation/run.js', '40'], {
    cwd,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });

test('three phones converge with no punch lost or doubled', () => {
  const { stdout, stderr } = run();
  assert.match(stdout, /^40 seeds converged, with all \d{3,} punches kept/, stderr);
});

for (const [rule, file, sound, broken, symptom] of [
  [
    'a push is acknowledged by record instead of by row',
    'src/services/db/outboxBatches.js',
    'refusalCode IS NULL AND ${THESE_ROWS}',
    'entityId IN (SELECT entityId FROM outbox WHERE ${THESE_ROWS})',
    /a phone and the server differ|a punch vanished/,
  ],
  [
    'a write takes its time from the clock alone',
    'core/time.js',
    '!last || instantOf(now) > instantOf(last)',
    'true',
    /a phone and the server differ|a slow clock|an older version won/,
  ],
  [
    'the last push wins instead of the newest',
    'server/storage/records.js',
    "'excluded.updated_at', '>'",
    "'excluded.updated_at', '!='",
    /a phone and the server differ|an older version won/,
  ],
  [
    'an open shift takes a newer remote version',
    'core/conflicts.js',
    "? 'hold'",
    "? 'take'",
    /an open shift was overwritten/,
  ],
]) {
  test(`the simulation fails when ${rule}`, () => {
    const copy = scratchDir();
    for (const path of ['package.json', 'core', 'server', 'src', 'tests/support', 'tests/simulation'])
      cpSync(path, join(copy, path), { recursive: true });
    symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));
    const source = readFileSync(file, 'utf8');
    assert.ok(source.includes(sound), `${file} no longer has the line that this test breaks`);
    writeFileSync(join(copy, file), source.replace(sound, broken));
    assert.match(run(copy).stderr, symptom);
  });
}
