import { openBreaksOf } from '../../../core/clock.js';
import { ChoiceDialog } from '../../components/ChoiceDialog.js';
import { useWording } from '../../i18n/useWording.js';
import { ShiftSheet } from '../sheets/ShiftSheet.js';

/** What the worker is asked or told when a tap could not simply be saved. */
export function PunchQuestion({ obstacle, shift, punch, openSheet, onClose }) {
  const { t, problem } = useWording();
  const { code, details } = obstacle;
  if (shift && code === 'finish_needed') return <ShiftSheet task="finish" shift={shift} onClose={onClose} />;

  const answer = (label, kind, act) => ({
    label: t(label),
    kind,
    onPress() {
      onClose();
      act?.();
    },
  });
  const correct = (pause) =>
    openSheet(pause ? { task: 'break', shift, breakId: pause.id } : { task: 'times', shift });
  const breakWith = (time) => shift.breaks.find(({ start, end }) => start === time || end === time);
  const choices =
    shift &&
    {
      under_a_minute: [
        answer('clock.keepWorking', 'main'),
        answer('clock.discard', 'danger', () => punch(({ shifts }) => shifts.discard(shift.id))),
      ],
      long_break: [
        answer('clock.endedNow', 'plain', () =>
          punch(({ clock }) => clock.confirmBreakEnd(details.now, shift.id)),
        ),
        answer('clock.endedEarlier', 'plain', () => correct(openBreaksOf(shift)[0])),
      ],
      clock_behind: [
        answer('clock.fixClock', 'main'),
        answer('clock.correctPunch', 'plain', () => correct(breakWith(details.lastPunch))),
      ],
    }[code];

  return (
    <ChoiceDialog
      title={t(choices ? `clock.questions.${code}` : 'clock.notSaved')}
      text={problem(obstacle)}
      choices={choices ?? [answer('common.ok', 'main')]}
      onDismiss={onClose}
    />
  );
}
