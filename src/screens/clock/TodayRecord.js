import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { isWithin, jobOrderPeriod } from '../../../core/calendar.js';
import { rankOpenShifts } from '../../../core/clock.js';
import { tallyShifts } from '../../../core/minutes.js';
import { dateOf } from '../../../core/time.js';
import { Loaded } from '../../components/Loaded.js';
import { Notice } from '../../components/Notice.js';
import { ShiftCard } from '../../components/ShiftCard.js';
import { Quiet, Strong } from '../../components/Typography.js';
import { useJobOrders } from '../../hooks/useJobOrders.js';
import { useRead } from '../../hooks/useTimebook.js';
import { useWording } from '../../i18n/useWording.js';
import { TodayTotals } from './TodayTotals.js';

const touches =
  (day) =>
  ({ deleted, clockIn, clockOut }) =>
    !deleted && (!clockOut || dateOf(clockIn) === day || dateOf(clockOut) === day);

function TodaysShifts({ shifts, today }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const openShift = useCallback((shiftId) => navigation.navigate('Shift', { shiftId }), [navigation]);
  const [running] = rankOpenShifts(shifts);
  const jobOrder = useJobOrders().onClock(running?.jobOrderId);
  const todays = tallyShifts(shifts).filter(touches(today));
  return (
    <>
      <TodayTotals shifts={shifts} running={running} today={today} />
      {jobOrder && !isWithin(today, jobOrderPeriod(jobOrder)) && (
        <Notice tone="info" text={t('clock.outsideOrder')} />
      )}
      {running && !running.local.writtenHere && <Notice tone="info" text={t('otherPhone.following')} />}
      <Strong role="heading" aria-level={2}>
        {t('common.today')}
      </Strong>
      {todays.length === 0 && <Quiet>{t('clock.noPunches')}</Quiet>}
      {todays.map((shift) => (
        <ShiftCard key={shift.id} shift={shift} day={today} onOpen={openShift} />
      ))}
    </>
  );
}

export function TodayRecord({ today }) {
  const query = useRead(['today', today], ({ clock }) => clock.shiftsAround(today));
  return <Loaded query={query}>{(shifts) => <TodaysShifts shifts={shifts} today={today} />}</Loaded>;
}
