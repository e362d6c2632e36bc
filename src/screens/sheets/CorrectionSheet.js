import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { blankBreak, draftOf, readDraft } from '../../../core/correctionDraft.js';
import { applyChange, checkChange } from '../../../core/corrections.js';
import { measureShift } from '../../../core/minutes.js';
import { ActionButton } from '../../components/ActionButton.js';
import { BreakFields } from '../../components/BreakFields.js';
import { JobOrderPicker } from '../../components/JobOrderPicker.js';
import { PunchField } from '../../components/PunchField.js';
import { ReasonField } from '../../components/ReasonField.js';
import { SaveBar } from '../../components/SaveBar.js';
import { Sheet } from '../../components/Sheet.js';
import { Strong } from '../../components/Typography.js';
import { useAction } from '../../hooks/useAction.js';
import { useJobOrders } from '../../hooks/useJobOrders.js';
import { usePhoneTime } from '../../hooks/useTime.js';
import { useTimebook } from '../../hooks/useTimebook.js';
import { useWording } from '../../i18n/useWording.js';

function startingDraft(shift, task, date) {
  const draft = draftOf(shift, date);
  return task === 'newBreak'
    ? { ...draft, breaks: [...draft.breaks, blankBreak(draft.clockIn.date)] }
    : draft;
}

/** The net time that saving would give. Null while the draft is incomplete or breaks a rule. */
function previewNet(words, shift, readChange, now) {
  try {
    const after = applyChange(shift, readChange(), () => undefined);
    checkChange(shift, after, { neighbours: [], now });
    return words.t(after.clockOut ? 'correction.newNet' : 'correction.netSoFar', {
      time: words.worked(measureShift(after, now).net),
    });
  } catch {
    return null;
  }
}

/** `task` is times, finish, break (with `breakId`), newBreak, or missed (with `date` and a shift without times). */
export function CorrectionSheet({ shift: openedWith, task, breakId, date, onClose }) {
  const words = useWording();
  const { t } = words;
  const { shifts } = useTimebook();
  const { now, offsetAt } = usePhoneTime();
  const { jobOrders, kept } = useJobOrders();
  // Changes are measured against what the worker saw, so a sync behind the sheet is not undone by it.
  const [shift] = useState(openedWith);
  const [untouched] = useState(() => startingDraft(shift, task, date));
  const [draft, setDraft] = useState(untouched);
  const [shownBreakIds, setShownBreakIds] = useState([breakId]);
  const { control, getValues, formState } = useForm({ defaultValues: { reason: '' } });

  const readChange = () =>
    readDraft(draft, shift, { offsetAt, mustClose: task === 'finish' || task === 'missed' });

  const save = useAction(async () => {
    const reason = getValues('reason');
    try {
      if (task === 'missed')
        await shifts.addMissed({ ...readChange(), jobOrderId: draft.jobOrderId }, reason);
      else await shifts.correct(shift.id, readChange(), reason);
    } catch (error) {
      // A break that stands in the way can be mended in the same correction.
      setShownBreakIds([...shownBreakIds, error.details?.breakId]);
      throw error;
    }
    onClose();
  });

  function edit(fields) {
    save.clear();
    setDraft((current) => ({ ...current, ...fields }));
  }

  // Until it has a time of its own, the clock-out follows the clock-in's date.
  const editPunch = (name, picked) =>
    edit({ ...(!draft.clockOut.time && { clockOut: { date: picked.date, time: '' } }), [name]: picked });
  const editBreak = (index, pause) =>
    edit({ breaks: draft.breaks.map((each, at) => (at === index ? pause : each)) });
  const punches =
    { times: ['clockIn', 'clockOut'], missed: ['clockIn', 'clockOut'], finish: ['clockOut'] }[task] ?? [];
  // Units are priced by their own job order, so a shift that has some stays under it.
  const canMove = punches.includes('clockIn') && kept.length > 1 && shift.unitEntries.length === 0;
  const preview = previewNet(words, shift, readChange, now());

  return (
    <Sheet
      title={t(`correction.titles.${task}`)}
      isDirty={formState.isDirty || draft !== untouched}
      onClose={onClose}
      footer={
        <>
          {preview && !save.error && <Strong accessibilityLiveRegion="polite">{preview}</Strong>}
          <SaveBar action={save} />
        </>
      }
    >
      {canMove && (
        <JobOrderPicker
          jobOrder={jobOrders.find(({ id }) => id === draft.jobOrderId)}
          options={kept}
          onChoose={(jobOrderId) => edit({ jobOrderId })}
        />
      )}
      {punches.map((name) => (
        <PunchField
          key={name}
          label={t(`shift.${name}`)}
          picked={draft[name]}
          reference={shift[name] ?? shift.clockIn}
          offsetAt={offsetAt}
          onChange={(picked) => editPunch(name, picked)}
        />
      ))}
      {draft.breaks.map(
        (pause, index) =>
          (pause.id ? shownBreakIds.includes(pause.id) : !pause.deleted) && (
            <BreakFields
              key={index}
              draft={pause}
              shift={shift}
              offsetAt={offsetAt}
              onChange={(edited) => editBreak(index, edited)}
            />
          ),
      )}
      {task === 'missed' && (
        <ActionButton
          icon="plus"
          label={t('breaks.add')}
          onPress={() => edit({ breaks: [...draft.breaks, blankBreak(draft.clockIn.date)] })}
        />
      )}
      <ReasonField control={control} common={['forgot', 'wrongButton', 'battery']} />
    </Sheet>
  );
}
