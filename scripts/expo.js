import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line without letting it contact Expo. */
export const expo = (args, options) =>
  execFileSync(process.execPath, [cli, ...args], {
    // Standard output stays clean for `npm pack --json`, which runs the web build.
    stdio: ['ignore', 2, 2],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    ...options,
  });
