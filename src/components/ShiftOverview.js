import { stretchesOf } from '../../core/minutes.js';
import { jobOrderName, netSum, shiftNotes, shiftTimes } from '../i18n/phrases.js';
import { useWording } from '../i18n/useWording.js';
import { DayBar } from './DayBar.js';
import { Notice } from './Notice.js';
import { SectionCard } from './SectionCard.js';
import { StandingTag } from './ShiftCard.js';
import { Body, Figure, Quiet } from './Typography.js';
import { ValueRow } from './ValueRow.js';

export function ShiftOverview({ shift, jobOrder, now }) {
  const words = useWording();
  return (
    <SectionCard>
      <StandingTag shift={shift} />
      <Figure>{shiftTimes(words, shift)}</Figure>
      <Quiet>{jobOrderName(words, jobOrder)}</Quiet>
      {!shift.deleted && <DayBar stretches={stretchesOf(shift, now)} />}
      {shift.minutes && (
        <>
          <Body>{netSum(words, shift.minutes)}</Body>
          <ValueRow label={words.t('shift.net')} value={words.worked(shift.minutes.net)} />
        </>
      )}
      {shiftNotes(words, shift).map((note) => (
        <Notice key={note} text={note} />
      ))}
    </SectionCard>
  );
}
