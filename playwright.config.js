export default {
  projects: [
    { name: 'browser', testDir: 'tests/browser', timeout: 180_000 },
    // Each install may compile SQLite.
    { name: 'install', testDir: 'tests/system', testMatch: '*.spec.js', timeout: 1_800_000 },
  ],
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
};
