import { paystubPeriod } from '../../core/calendar.js';
import { Refusal } from '../../core/refusal.js';
import { comparePaystub } from '../../core/summary.js';
import { saveRecord } from './db/outbox.js';
import { livePaystubs, putRecord, recordById } from './db/records.js';
import { writeContext } from './moment.js';
import { readWorkRecord } from './workRecord.js';

// `local.imageLocalUri` is relative to the account's folder: iOS moves the app's folder on updates.
export function createPaystubs({ db, device, photos, api, sync }) {
  const newPhotoName = () => `${device.newId()}.jpg`;

  async function rewrite(id, fields) {
    const stored = await db.write(async (tx) => {
      const before = await recordById(tx, id);
      if (before?.deleted) throw new Refusal('record_gone');
      await saveRecord(
        tx,
        { entity: 'paystub', id, imageRemotePath: null, deleted: false, ...before, ...fields },
        writeContext(device),
      );
      return before;
    });
    if (fields.local && stored?.local.imageLocalUri) await photos.remove(stored.local.imageLocalUri);
  }

  return {
    /** The photo is stored first, so that no saved paystub points at a missing file. */
    async save({ id = device.newId(), photoUri, ...fields }) {
      const imageLocalUri = newPhotoName();
      if (photoUri) await photos.keep(imageLocalUri, photoUri);
      await rewrite(id, { ...fields, ...(photoUri && { local: { imageLocalUri, uploadState: 'local' } }) });
      return id;
    },
    remove: (id) => rewrite(id, { deleted: true, local: {} }),

    async retryUpload(id) {
      await db.write(async (tx) => {
        const paystub = await recordById(tx, id);
        if (paystub.local.uploadState === 'failed')
          await putRecord(tx, { ...paystub, local: { ...paystub.local, uploadState: 'local' } });
      });
      await sync.syncNow();
    },

    list: async () => (await db.read(livePaystubs)).sort((a, b) => b.periodEnd.localeCompare(a.periodEnd)),

    read: (id) =>
      db.read(async (tx) => {
        const paystub = await recordById(tx, id);
        const jobOrder = await recordById(tx, paystub.jobOrderId);
        const comparison =
          jobOrder && comparePaystub(paystub, await readWorkRecord(tx, jobOrder.id, paystubPeriod(paystub)));
        return { paystub, jobOrder, comparison };
      }),

    /** Where to show the photo from. One that another phone took is downloaded and kept. */
    async photoUri({ id, imageRemotePath, local }) {
      if (local.imageLocalUri) return photos.uri(local.imageLocalUri);
      const imageLocalUri = newPhotoName();
      await photos.write(imageLocalUri, await api.downloadImage(imageRemotePath));
      await db.write(async (tx) => {
        const paystub = await recordById(tx, id);
        const stillWanted =
          paystub.imageRemotePath === imageRemotePath && !paystub.local.imageLocalUri && !paystub.deleted;
        if (stillWanted)
          await putRecord(tx, { ...paystub, local: { imageLocalUri, uploadState: 'uploaded' } });
      });
      return photos.uri(imageLocalUri);
    },

    /** Removes photos of paystubs that another phone deleted or gave a new photo. */
    async sweepPhotos() {
      const wanted = new Set((await db.read(livePaystubs)).map(({ local }) => local.imageLocalUri));
      for (const name of await photos.list()) if (!wanted.has(name)) await photos.remove(name);
    },
  };
}
