import sharp from 'sharp';
import { Refusal } from '../core/refusal.js';
import { SERVER_LIMITS } from './limits.js';

sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer'] });

/** The media type of a JPEG or PNG. It is decoded whole, since a right header proves nothing about the rest. */
export async function imageTypeOf(bytes) {
  try {
    const image = sharp(bytes, { limitInputPixels: SERVER_LIMITS.imagePixels, failOn: 'error' });
    const { info } = await image.resize(8, 8, { fit: 'fill' }).toBuffer({ resolveWithObject: true });
    return `image/${info.format}`;
  } catch {
    throw new Refusal('not_an_image');
  }
}
