// Paystub photos travel apart from the outbox, so that a slow upload never holds up a punch.
import pLimit from 'p-limit';
import { readBookmarks, setBookmarks } from '../db/bookmarks.js';
import {
  livePaystubs,
  putRecord,
  putRecords,
  queryRecords,
  recordById,
  SELECT_RECORDS,
} from '../db/records.js';

// The sync worker deals with these; the photo only has to wait.
const ACCOUNT_STATUSES = [401, 409, 410];

const inState = (paystub, uploadState) => ({ ...paystub, local: { ...paystub.local, uploadState } });

/** Our paystub once it knows which photo the server has. A photo not yet sent is always kept. */
export function withRemotePhoto(ours, { imageRemotePath }) {
  const updated = { ...ours, imageRemotePath };
  if (ours.local.uploadState !== 'uploaded' || ours.imageRemotePath === imageRemotePath) return updated;
  return imageRemotePath ? { ...updated, local: {} } : inState(updated, 'local');
}

export async function queueAllPhotos(tx) {
  const withPhotos = (await livePaystubs(tx)).filter(({ local }) => local.imageLocalUri);
  await putRecords(
    tx,
    withPhotos.map((paystub) => inState(paystub, 'local')),
  );
}

// "uploading" is found here only after the app was killed during an upload.
const nextDue = async (tx) =>
  (
    await queryRecords(
      tx,
      `${SELECT_RECORDS} WHERE entity = 'paystub' AND local ->> 'uploadState' IN ('local', 'uploading')
       AND NOT EXISTS (SELECT 1 FROM outbox WHERE entityId = records.id) LIMIT 1`,
    )
  )[0];

export function createUploader({ db, api, photos }) {
  const inTurn = pLimit(1);

  /** Does nothing if the photo was replaced or deleted meanwhile. */
  async function mark(tx, { id, local }, uploadState, fields) {
    const paystub = await recordById(tx, id);
    if (paystub.local.imageLocalUri === local.imageLocalUri)
      await putRecord(tx, inState({ ...paystub, ...fields }, uploadState));
  }

  /** Resolves to false when the other photos should wait too. */
  async function upload(paystub) {
    await db.write((tx) => mark(tx, paystub, 'uploading'), 'server');
    const { seen } = await db.read(readBookmarks);
    try {
      const { path, after } = await api.uploadImage(
        paystub.id,
        await photos.file(paystub.local.imageLocalUri),
        seen,
      );
      await db.write(async (tx) => {
        await mark(tx, paystub, 'uploaded', { imageRemotePath: path });
        // The answer vouches only for the stamp that it was asked about.
        if (after && (await readBookmarks(tx)).seen === seen) await setBookmarks(tx, { seen: after });
      }, 'server');
      return true;
    } catch (error) {
      const waits = ACCOUNT_STATUSES.includes(error.status);
      await db.write((tx) => mark(tx, paystub, waits ? 'local' : 'failed'), 'server');
      return !waits;
    }
  }

  return (mayContinue) =>
    inTurn(async () => {
      while (mayContinue()) {
        const paystub = await db.read(nextDue);
        if (!paystub || !(await upload(paystub))) return;
      }
    });
}
