import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isWithin, jobOrderPeriod } from '../../../core/calendar.js';
import { clockState, openBreaksOf } from '../../../core/clock.js';
import { tallyShifts } from '../../../core/minutes.js';
import { dateOf } from '../../../core/time.js';
import { BreakButtons } from '../../components/BreakButtons.js';
import { JobOrderPicker } from '../../components/JobOrderPicker.js';
import { Notice } from '../../components/Notice.js';
import { PunchButton } from '../../components/PunchButton.js';
import { ShiftCard } from '../../components/ShiftCard.js';
import { Body, Quiet, Strong } from '../../components/Typography.js';
import { useJobOrders } from '../../hooks/useJobOrders.js';
import { usePunch } from '../../hooks/usePunch.js';
import { useWording } from '../../i18n/useWording.js';
import { NoJobOrder } from '../parts/NoJobOrder.js';
import { ShiftSheet } from '../sheets/ShiftSheet.js';
import { PunchQuestion } from './PunchQuestion.js';
import { RunningTimer } from './RunningTimer.js';
import { ShiftNotices } from './ShiftNotices.js';
import { TodayTotals } from './TodayTotals.js';
import { WeekCard } from './WeekCard.js';

const touches =
  (day) =>
  ({ deleted, clockIn, clockOut }) =>
    !deleted && (!clockOut || dateOf(clockIn) === day || dateOf(clockOut) === day);

export function ClockFace({ open, shifts, today }) {
  const words = useWording();
  const { t } = words;
  const navigation = useNavigation();
  const { jobOrders, usable, inUse } = useJobOrders();
  const { punch, obstacle, setObstacle } = usePunch();
  const [sheet, setSheet] = useState(null);
  const openShift = useCallback((shiftId) => navigation.navigate('Shift', { shiftId }), [navigation]);
  const [shift] = open;
  if (!shift && !inUse) return <NoJobOrder />;

  const state = clockState(shift);
  const since = shift && (openBreaksOf(shift)[0]?.start ?? shift.clockIn);
  const jobOrder = shift ? jobOrders.find(({ id }) => id === shift.jobOrderId) : inUse;
  const todaysShifts = tallyShifts(shifts).filter(touches(today));

  return (
    <>
      {shift && <ShiftNotices open={open} today={today} punch={punch} openSheet={setSheet} />}
      <JobOrderPicker
        jobOrder={jobOrder}
        options={usable}
        locked={Boolean(shift)}
        onChoose={(id) => punch((timebook) => timebook.jobOrders.choose(id))}
        onManage={() => navigation.navigate('JobOrders')}
      />
      <View>
        <RunningTimer since={since} />
        <Body accessibilityLiveRegion="polite" style={styles.centred}>
          {t(`clock.since.${state}`, { time: since && words.timeOn(since, today) })}
        </Body>
      </View>
      <PunchButton
        state={state}
        onPress={(action) => punch(({ clock }) => clock[action]((shift ?? jobOrder).id))}
      />
      {state === 'working' && (
        <BreakButtons onStart={(type) => punch(({ clock }) => clock.startBreak(type, shift.id))} />
      )}
      <TodayTotals shifts={shifts} running={shift} today={today} />
      {jobOrder && !isWithin(today, jobOrderPeriod(jobOrder)) && (
        <Notice tone="info" text={t('clock.outsideOrder')} />
      )}
      {shift && !shift.local.writtenHere && <Notice tone="info" text={t('otherPhone.following')} />}
      <Strong role="heading" aria-level={2}>
        {t('common.today')}
      </Strong>
      {todaysShifts.length === 0 && <Quiet>{t('clock.noPunches')}</Quiet>}
      {todaysShifts.map((each) => (
        <ShiftCard key={each.id} shift={each} day={today} onOpen={openShift} />
      ))}
      <WeekCard today={today} />
      {obstacle && (
        <PunchQuestion
          obstacle={obstacle}
          shift={shift}
          punch={punch}
          openSheet={setSheet}
          onClose={() => setObstacle(null)}
        />
      )}
      {sheet && <ShiftSheet {...sheet} onClose={() => setSheet(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
