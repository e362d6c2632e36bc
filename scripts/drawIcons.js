// Renders the icon and the splash mark from assets/mark.svg.
import sharp from 'sharp';

const SOURCE = 'assets/mark.svg';

await sharp(SOURCE).png().toFile('assets/mark.png');
await sharp(SOURCE, { density: 144 })
  .extract({ left: 256, top: 280, width: 1536, height: 1536 })
  .resize(1024)
  .flatten({ background: '#0D47A1' })
  .png()
  .toFile('assets/icon.png');
