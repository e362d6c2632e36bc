import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';

const RULES = ['core/minutes', 'core/time', 'services/clock', 'services/corrections', 'services/summary'].map(
  (name) => `tests/${name}.test.js`,
);

// Santiago changes its clocks at midnight, and Lord Howe by half an hour.
for (const TZ of ['America/Los_Angeles', 'America/Mexico_City', 'America/Santiago', 'Australia/Lord_Howe']) {
  test(`the rules hold on a machine set to ${TZ}`, () => {
    const { status, stdout } = spawnSync(process.execPath, ['--test', ...RULES], {
      env: { TZ },
      encoding: 'utf8',
    });
    assert.equal(status, 0, stdout);
  });
}
