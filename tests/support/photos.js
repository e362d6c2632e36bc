import sharp from 'sharp';

export const plainImage = (background = 'white', width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background } });

export const jpeg = (background) => plainImage(background).jpeg().toBuffer();
