import { isLongShift } from '../../../core/clock.js';
import { heldRecordsOf } from '../../../core/conflicts.js';
import { Notice } from '../../components/Notice.js';
import { useFromNow } from '../../hooks/useTime.js';
import { joined, timeRange } from '../../i18n/phrases.js';
import { useWording } from '../../i18n/useWording.js';

function heldQuestion(words, held, today) {
  const { t } = words;
  if (held.entity === 'break') {
    const what = joined(t(`breaks.${held.type}`), timeRange(words, held.start, held.end, today));
    return t(held.deleted ? 'otherPhone.breakRemoved' : 'otherPhone.breakChanged', { what });
  }
  if (held.deleted) return t('otherPhone.deleted');
  return t(held.clockOut ? 'otherPhone.closed' : 'otherPhone.changed', {
    time: words.timeOn(held.clockOut ?? held.clockIn, today),
  });
}

/** The questions that open shifts raise: left open too long, changed on another phone, or open twice. */
export function ShiftNotices({ open, today, punch, openSheet }) {
  const words = useWording();
  const { t } = words;
  const [driven] = open;
  const isLong = useFromNow((now) => isLongShift(driven, now));

  function noticeFor(shift) {
    const held = heldRecordsOf(shift).pop()?.held;
    const sheetAction = (label, task) => ({ label: t(label), onPress: () => openSheet({ task, shift }) });
    const punchAction = (label, act) => ({ label: t(label), onPress: () => punch(act) });
    if (held) {
      return {
        text: heldQuestion(words, held, today),
        actions: [
          punchAction('otherPhone.accept', ({ shifts }) => shifts.acceptOtherPhone(shift.id)),
          punchAction(held.entity === 'break' ? 'otherPhone.keepBreak' : 'clock.keepWorking', ({ shifts }) =>
            shifts.keepWorking(shift.id),
          ),
        ],
      };
    }
    if (shift !== driven) {
      return {
        text: t('otherPhone.secondShift', { time: words.timeOn(shift.clockIn, today) }),
        actions: [sheetAction('otherPhone.closeIt', 'finish'), sheetAction('otherPhone.deleteIt', 'delete')],
      };
    }
    return (
      isLong && {
        text: t('clock.longShift'),
        actions: [
          punchAction('clock.finishedNow', ({ clock }) => clock.clockOut(shift.id)),
          sheetAction('clock.finishedEarlier', 'finish'),
        ],
      }
    );
  }

  return open.map((shift) => {
    const notice = noticeFor(shift);
    return notice && <Notice key={shift.id} {...notice} />;
  });
}
