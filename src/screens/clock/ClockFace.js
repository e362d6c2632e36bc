import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clockState, openBreaksOf } from '../../../core/clock.js';
import { BreakButtons } from '../../components/BreakButtons.js';
import { Loaded } from '../../components/Loaded.js';
import { PunchButton } from '../../components/PunchButton.js';
import { Body } from '../../components/Typography.js';
import { useJobOrders } from '../../hooks/useJobOrders.js';
import { usePunch } from '../../hooks/usePunch.js';
import { useOpenShifts } from '../../hooks/useTimebook.js';
import { useWording } from '../../i18n/useWording.js';
import { NoJobOrder } from '../parts/NoJobOrder.js';
import { ShiftSheet } from '../sheets/ShiftSheet.js';
import { ClockJobOrder } from './ClockJobOrder.js';
import { PunchQuestion } from './PunchQuestion.js';
import { RunningTimer } from './RunningTimer.js';
import { ShiftNotices } from './ShiftNotices.js';

export function ClockFace({ today }) {
  const words = useWording();
  const query = useOpenShifts();
  const { inUse } = useJobOrders();
  const { punch, obstacle, setObstacle } = usePunch();
  const [sheet, setSheet] = useState(null);
  const shift = query.data?.[0];
  const shiftId = shift?.id;
  const startBreak = useCallback(
    (type) => punch(({ clock }) => clock.startBreak(type, shiftId)),
    [punch, shiftId],
  );
  if (query.error || !query.data || !(shift || inUse))
    return <Loaded query={query}>{() => <NoJobOrder />}</Loaded>;

  const state = clockState(shift);
  const since = shift && (openBreaksOf(shift)[0]?.start ?? shift.clockIn);
  return (
    <>
      {shift && <ShiftNotices open={query.data} today={today} punch={punch} openSheet={setSheet} />}
      <ClockJobOrder runningId={shift?.jobOrderId} punch={punch} />
      <View>
        <RunningTimer since={since} />
        <Body accessibilityLiveRegion="polite" style={styles.centred}>
          {words.t(`clock.since.${state}`, since && { time: words.timeOn(since, today) })}
        </Body>
      </View>
      <PunchButton
        state={state}
        onPress={(action) => punch(({ clock }) => clock[action](shiftId ?? inUse.id))}
      />
      <View style={state !== 'working' && styles.hidden}>
        <BreakButtons onStart={startBreak} />
      </View>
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

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  // Showing the break buttons again is quicker than building them again.
  hidden: { display: 'none' },
});
