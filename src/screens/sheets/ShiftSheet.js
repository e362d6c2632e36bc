import { CorrectionSheet } from './CorrectionSheet.js';
import { ShiftDeletionSheet } from './DeletionSheet.js';
import { UnitEntrySheet } from './UnitEntrySheet.js';

/** The sheet for a `task` on a shift: delete, units, or one of the corrections. */
export function ShiftSheet(props) {
  const TaskSheet = { delete: ShiftDeletionSheet, units: UnitEntrySheet }[props.task] ?? CorrectionSheet;
  return <TaskSheet {...props} />;
}
