import { screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import sharp from 'sharp';
import { jpeg, plainImage } from '../support/photos.js';
import { item } from '../support/samples.js';
import { fill, launchSignedIn, openTab, pick, punch, sees, signal, tap } from './app.js';
import { imagePicker, picked } from './native/images.js';
import { print, sharing } from './native/modules.js';

const shownPhoto = async () =>
  new File((await screen.findByLabelText('Photo of the paystub')).props.source.uri);

async function openPaystubForm() {
  const other = await launchSignedIn();
  await openTab('Paystubs');
  await tap('Add paystub');
  return other;
}

test("a camera photo is shrunk, kept in documents, and uploaded through the phone's own fetch", async () => {
  const other = await openPaystubForm();
  const sideways = await plainImage('tan', 4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  imagePicker.launchCameraAsync.mockResolvedValue(picked(sideways));
  await tap('Take a photo');
  await shownPhoto();
  await pick('Period start', '2026-07-06T12:00');
  await pick('Period end', '2026-07-12T12:00');
  Object.entries({ 'Hours paid': '36', Gross: '540', Deductions: '40', Net: '500' }).forEach((entry) =>
    fill(...entry),
  );
  await tap('Save');
  await sees('Uploaded');

  const paystub = (await other.pullAll()).records.find(({ gross }) => gross);
  const { body: uploaded } = await other.send(paystub.imageRemotePath);
  const kept = await shownPhoto();
  expect(paystub).toMatchObject({ periodStart: '2026-07-06', periodEnd: '2026-07-12' });
  expect(await sharp(uploaded).metadata()).toMatchObject({ width: 1200, height: 1600 });
  expect(kept.uri).toContain(Paths.document.uri);
  expect(uploaded.equals(kept.bytesSync())).toBe(true);
});

test("another phone's photo is downloaded and kept", async () => {
  const other = await launchSignedIn();
  await signal(false);
  const [paystub, photo] = [item('paystub'), await jpeg('tan')];
  await other.push(paystub);
  const body = new FormData();
  body.append('image', new File(picked(photo).assets[0].uri));
  await other.send(`/paystubs/${paystub.entityId}/image`, { body });
  await signal(true);
  await openTab('Paystubs');
  await tap('Jul 6 – Jul 12, 2026');
  expect(photo.equals((await shownPhoto()).bytesSync())).toBe(true);
});

test('a refused camera and a file that is no image are explained, and the form keeps its text', async () => {
  await openPaystubForm();
  fill('Gross', '540');
  imagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await tap('Take a photo');
  await sees(/The camera is not allowed/);
  imagePicker.launchImageLibraryAsync.mockResolvedValue(picked('not a photo'));
  await tap('Choose a photo');
  await sees(/not an image/);
  expect(screen.getByLabelText('Gross')).toHaveDisplayValue('540');
});

test('the PDF is printed on Letter and shared under a meaningful name, a second time too', async () => {
  await launchSignedIn();
  await punch('08:00', 'Clock in');
  await punch('16:00', 'Clock out');
  await openTab('Summary');
  for (const times of [1, 2]) {
    await tap('Export PDF');
    await waitFor(() => expect(sharing.shareAsync).toHaveBeenCalledTimes(times));
  }
  const [uri, { mimeType }] = sharing.shareAsync.mock.lastCall;
  expect(print.printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 612, height: 792 }));
  expect([new File(uri).name, mimeType]).toEqual([
    'hours-Sunrise-Farms-2026-07-13_2026-07-19.pdf',
    'application/pdf',
  ]);
  expect(new File(uri).textSync()).toContain('$120.00');
});
