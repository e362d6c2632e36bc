// Brings the server's versions into the phone's records, by the rules in core/conflicts.js.
import { judgeRemote, takeRemote } from '../../../core/conflicts.js';
import { netMinutesOf } from '../../../core/minutes.js';
import { ENTITIES } from '../../../core/records.js';
import { dropItemsOf, saveDetail, saveRecord, saveRecords } from '../db/outbox.js';
import { putRecords, recordsById } from '../db/records.js';
import { shiftsById } from '../db/shifts.js';
import { withRemotePhoto } from './uploads.js';

const timedShiftId = ({ entity, id, shiftId }) => ({ shift: id, break: shiftId })[entity];

/** Replaces our versions with theirs, then derives the net minutes of `shiftIds` again. */
export async function adoptVersions(tx, pairs, shiftIds, context) {
  const outcomes = pairs.map(({ ours, theirs, shift }) => takeRemote(ours, theirs, shift?.editLogs ?? []));
  const winners = outcomes.map(({ winner }) => winner);
  await dropItemsOf(tx, winners);
  await putRecords(tx, winners);
  await saveRecords(
    tx,
    outcomes.flatMap(({ entries }) => entries),
    context,
  );

  const recounted = (await shiftsById(tx, shiftIds)).flatMap((shift) => {
    const netMinutes = netMinutesOf(shift);
    return netMinutes === shift.netMinutes ? [] : { ...shift, netMinutes };
  });
  await putRecords(tx, recounted);

  for (const { winner, rescued } of outcomes.filter((outcome) => outcome.rescued)) {
    const save = rescued === 'punch' ? saveRecord : saveDetail;
    await save(tx, recounted.find(({ id }) => id === winner.id) ?? winner, context);
  }
}

export async function mergePage(tx, pulled, context) {
  const incoming = pulled
    .filter(({ entity }) => ENTITIES.includes(entity))
    .map(({ entity, payload }) => ({ ...payload, entity }));
  const stored = new Map(
    (
      await recordsById(
        tx,
        incoming.map(({ id }) => id),
      )
    ).map((record) => [record.entity + record.id, record]),
  );
  const oursOf = (record) => stored.get(record.entity + record.id);

  // New records go in first, so that the history that explains a change is there when it is judged.
  await putRecords(
    tx,
    incoming.filter((record) => !oursOf(record)),
  );

  const known = incoming.filter(oursOf);
  const shifts = new Map((await shiftsById(tx, known.map(timedShiftId))).map((shift) => [shift.id, shift]));
  const taken = [];
  const kept = [];
  for (const theirs of known) {
    const ours = theirs.entity === 'paystub' ? withRemotePhoto(oursOf(theirs), theirs) : oursOf(theirs);
    const shift = shifts.get(timedShiftId(ours));
    const verdict = judgeRemote(ours, theirs, shift);
    if (verdict === 'take') taken.push({ ours, theirs, shift });
    else kept.push(verdict === 'hold' ? { ...ours, held: theirs } : ours);
  }
  await putRecords(tx, kept);
  await adoptVersions(tx, taken, incoming.map(timedShiftId), context);
}
