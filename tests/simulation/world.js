// The real server, with a network in front of it that loses, repeats and delays what it carries.
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { buildApp } from '../../server/app.js';
import { readConfig } from '../../server/config.js';
import { backUp, restore } from '../../server/storage/backup.js';
import { openDatabase } from '../../server/storage/database.js';

export async function createWorld(random, dir) {
  const env = { DATA_DIR: dir, SIGNING_SECRET: 's'.repeat(32) };
  const config = readConfig(env);
  const pushes = [];
  let app, db, code, backup;
  let backups = 0;

  async function start() {
    db = await openDatabase(config);
    app = await buildApp({
      config,
      db,
      delivery: { channel: () => async (message) => (code = message.code) },
    });
  }

  const world = {
    lossRate: 0,
    /** Every version of every record that a phone has tried to push. */
    pushedVersions: [],
    codeFor: () => code,
    records: async () =>
      (await db.selectFrom('records').selectAll().execute()).map(({ entity, payload }) => ({
        entity,
        ...JSON.parse(payload),
      })),
    stop: () => app.close().then(() => db.destroy()),
    backUp: () => backUp(env, (backup = join(dir, `backup-${backups++}`))),
    async restore() {
      await world.stop();
      restore(env, backup);
      await start();
    },
    replayOldPush: () => pushes.length > 0 && app.inject(random.pick(pushes)),

    /** `meanwhile` runs after the server has answered and before the phone hears of it. */
    async fetch(url, { method, headers, body }, meanwhile) {
      const request = { url, method, headers, payload: body && Buffer.from(body) };
      if (url.endsWith('/sync/push')) {
        pushes.push(request);
        world.pushedVersions.push(...JSON.parse(gunzipSync(body)).items.map(({ payload }) => payload));
      }
      if (random.chance(world.lossRate)) throw new TypeError('request lost');
      const response = await app.inject(request);
      await meanwhile();
      if (random.chance(world.lossRate)) throw new TypeError('answer lost');
      if (random.chance(world.lossRate / 4)) return new Response('<h1>Wi-Fi sign-in</h1>');
      return new Response(response.body || null, { status: response.statusCode });
    },
  };
  await start();
  return world;
}
