import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { LIMITS } from '../../../core/limits.js';
import { Refusal } from '../../../core/refusal.js';

const PICKER_OPTIONS = { mediaTypes: ['images'] };
const JPEG_QUALITY = 0.8;

/** Decoding turns the photo upright, and encoding it again leaves its metadata behind. */
async function shrink(uri) {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const side = original.width >= original.height ? 'width' : 'height';
  const image =
    original[side] > LIMITS.imagePixels
      ? await context.resize({ [side]: LIMITS.imagePixels }).renderAsync()
      : original;
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A full-size bitmap is too large to leave to the garbage collector of a cheap phone.
  new Set([context, original, image]).forEach((native) => native.release());
  return saved.uri;
}

async function takePhoto() {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) throw new Refusal('camera_denied');
  return ImagePicker.launchCameraAsync(PICKER_OPTIONS);
}

/** A temporary copy of a photo from the `camera` or the `library`, or null if the worker backs out. */
export async function pickPhoto(source) {
  try {
    const { canceled, assets } = await (source === 'camera'
      ? takePhoto()
      : ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
    return canceled ? null : await shrink(assets[0].uri);
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('not_an_image');
  }
}
