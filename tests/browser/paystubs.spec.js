import sharp from 'sharp';
import { plainImage } from '../support/photos.js';
import { expect, sees, test } from './fixtures.js';

test('a sideways photo is kept through a blocked save and a failed upload, and arrives upright, small and bare', async ({
  phone,
  server,
}) => {
  await phone.tab('Paystubs');
  await phone.tap('Add paystub');
  await phone.pickFile({
    buffer: await plainImage('tan', 3000, 2000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Make: 'Camera' } })
      .jpeg()
      .toBuffer(),
  });
  const photoOn = ({ page }) => page.getByRole('img', { name: 'Photo of the paystub' });
  await expect(photoOn(phone)).toBeAttached();
  await phone.pickFile({ buffer: Buffer.from('not a photo') });
  await sees(phone, 'That file is not an image');
  await phone.fill({
    'Period start': '2026-07-06',
    'Period end': '2026-07-12',
    'Hours paid': '36',
    Gross: '$1,234.56',
    Deductions: '0',
  });
  await phone.tap('Save');
  await sees(phone, 'Fill this in.');

  await phone.context.route(/\/image/, (route) => route.abort(), { times: 1 });
  await phone.fill({ Net: '1.234,56' });
  await phone.tap('Save');
  await sees(phone, 'Upload failed');
  await phone.page.reload();
  await phone.tab('Paystubs');
  await phone.tap('Retry');
  await sees(phone, 'Uploaded');

  const worker = await server.signIn(phone.email);
  const { imageRemotePath } = (await worker.pullAll()).records.find(({ gross }) => gross);
  const { width, height, exif } = await sharp((await worker.send(imageRemotePath)).body).metadata();
  expect([width, height, exif]).toEqual([1067, 1600, undefined]);

  const second = await phone.second();
  await second.tab('Paystubs');
  await second.tap(/^Jul 6 – Jul 12/);
  await expect(photoOn(second)).toHaveJSProperty('naturalHeight', 1600);
  await second.tap('Correct paystub');
  await second.fill({ 'Hours paid': '7:30' });
  await second.tap('Save');
  await sees(second, '7.5 h more on the paystub');
  await second.tap('Delete paystub');
  await second.tap('Delete paystub');
  await sees(second, 'Add a paystub to compare');
  await expect.poll(async () => (await worker.send(imageRemotePath)).status).toBe(404);
});
