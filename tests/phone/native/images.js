// The camera, the photo library and the image codec, on real JPEGs.
import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import sharp from 'sharp';

export function cachedFile(content, extension) {
  const file = new File(Paths.cache, `${randomUUID()}.${extension}`);
  file.write(content);
  return file;
}

export const picked = (bytes) => ({ canceled: false, assets: [{ uri: cachedFile(bytes, 'jpg').uri }] });

export const imagePicker = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
};

export const manipulator = {
  manipulate(uri) {
    const image = sharp(Buffer.from(new File(uri).bytesSync())).autoOrient();
    const context = {
      resize: ({ width, height }) => (image.resize(width, height), context),
      async renderAsync() {
        const { data, info } = await image.clone().jpeg().toBuffer({ resolveWithObject: true });
        return { ...info, saveAsync: async () => ({ uri: cachedFile(data, 'jpg').uri }), release() {} };
      },
      release() {},
    };
    return context;
  },
};
