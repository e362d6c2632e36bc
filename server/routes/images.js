import multipart from '@fastify/multipart';
import * as z from 'zod/mini';
import * as field from '../../core/fields.js';
import { LIMITS } from '../../core/limits.js';
import { Refusal } from '../../core/refusal.js';
import { parseOrRefuse } from '../errors.js';
import { imageTypeOf } from '../imageType.js';
import { readImage, storeImage } from '../storage/images.js';
import { stamp } from './stamp.js';

const params = z.object({ id: field.id });
const query = z.object({ seen: stamp });

async function uploadedBytes(request) {
  try {
    const file = await request.file();
    if (file?.fieldname === 'image') return await file.toBuffer();
  } catch (error) {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw error;
  }
  throw new Refusal('bad_request', {
    message: 'Send multipart/form-data with one file, in the field "image".',
  });
}

export async function imageRoutes(app, { db }) {
  await app.register(multipart, {
    limits: { fileSize: LIMITS.imageBytes, files: 1, fields: 5, fieldSize: 1024 },
  });

  app.post('/paystubs/:id/image', { decompress: false }, async (request) => {
    const paystubId = parseOrRefuse(params, request.params).id;
    const { seen } = parseOrRefuse(query, request.query);
    const bytes = await uploadedBytes(request);
    return storeImage(
      db,
      { userId: request.user.sub, seen },
      { paystubId, bytes, type: await imageTypeOf(bytes) },
    );
  });

  app.get('/paystubs/:id/image', async (request, reply) => {
    const image = await readImage(db, request.user.sub, parseOrRefuse(params, request.params).id);
    return reply
      .headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' })
      .type(image.type)
      .send(image.bytes);
  });
}
