// When the server has lost an account, the same contact signs in to a new one. This carries the
// phone's records over to it.
import { instantOf } from '../../core/time.js';
import { allRecords, putRecords } from './db/records.js';
import { resendEverything } from './sync/resend.js';
import { openAccountDatabase } from './timebook.js';

export const signedInContact = ({ accounts, userId }) =>
  accounts.find((account) => account.userId === userId)?.contact;

/** Other accounts on this phone that had the signed-in account's contact. */
export function earlierAccounts({ accounts, userId }) {
  const contact = signedInContact({ accounts, userId });
  return accounts.filter((account) => account.contact === contact && account.userId !== userId);
}

export async function copyRecords(device, fromUserId, { db, userId }) {
  const source = await openAccountDatabase(device, fromUserId);
  const records = (await source.read(allRecords).finally(source.close)).filter(
    ({ entity }) => entity !== 'user',
  );
  for (const name of records.flatMap(({ local }) => local.imageLocalUri ?? [])) {
    await device.photoFolder(userId).keep(name, await device.photoFolder(fromUserId).uri(name));
  }
  await db.write(async (tx) => {
    // Another of the worker's phones may have brought newer versions already.
    const versions = new Map((await allRecords(tx)).map(({ id, updatedAt }) => [id, instantOf(updatedAt)]));
    const wanted = records.filter(({ id, updatedAt }) => !(versions.get(id) > instantOf(updatedAt)));
    await putRecords(
      tx,
      wanted.map((record) => (record.entity === 'jobOrder' ? { ...record, userId } : record)),
    );
    await resendEverything(tx);
  });
}
