import * as z from 'zod/mini';
import { LIMITS } from '../../core/limits.js';
import { ENTITIES, recordSchemas } from '../../core/records.js';
import { Refusal } from '../../core/refusal.js';
import { describeIssue, parseOrRefuse } from '../errors.js';
import { SERVER_LIMITS } from '../limits.js';
import { readChanges, storeRecords } from '../storage/records.js';
import { stamp } from './stamp.js';

const pushBody = z.object(
  { items: z.array(z.unknown(), 'must be a list'), seen: stamp },
  'must be a JSON object',
);
const pullQuery = z.object({ since: stamp, seen: stamp });

const envelope = z
  .object(
    {
      entity: z.enum(ENTITIES, 'unknown_entity'),
      entityId: z.string('bad_id'),
      op: z.enum(['upsert', 'delete'], 'unknown_op'),
      payload: z.looseObject({}, 'required'),
    },
    'not_an_item',
  )
  .check(
    z.refine(({ entityId, payload }) => entityId === payload.id, {
      path: ['entityId'],
      error: 'id_mismatch',
    }),
    z.refine(({ op, payload }) => op === 'upsert' || payload.deleted === true, {
      path: ['op'],
      error: 'delete_not_marked',
    }),
  );

function checkItem(item) {
  const outer = envelope.safeParse(item);
  const { data, error } = outer.success ? recordSchemas[item.entity].safeParse(item.payload) : outer;
  if (!error) return { result: { status: 200 }, record: { entity: item.entity, payload: data } };
  const [issue] = error.issues;
  return { result: { status: 422, code: issue.message, message: describeIssue(issue) } };
}

export async function syncRoutes(app, { db }) {
  app.post('/sync/push', { bodyLimit: SERVER_LIMITS.pushBodyBytes }, async (request) => {
    const { items, seen } = parseOrRefuse(pushBody, request.body);
    if (items.length > LIMITS.pushItems) throw new Refusal('too_many_items');
    const checked = items.map(checkItem);
    const records = checked.flatMap(({ record }) => record ?? []);
    const stamps = await storeRecords(db, { userId: request.user.sub, seen }, records);
    return { results: checked.map(({ result }) => result), ...stamps };
  });

  app.get('/sync/pull', async (request, reply) => {
    const { since, seen } = parseOrRefuse(pullQuery, request.query);
    reply.header('cache-control', 'no-store');
    return readChanges(db, { userId: request.user.sub, seen }, since);
  });
}
