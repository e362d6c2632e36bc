import { StyleSheet, View } from 'react-native';
import { tallyShifts, totalMinutes } from '../../../core/minutes.js';
import { dateOf, MINUTE_MS, minuteOf, toPunch } from '../../../core/time.js';
import { SectionCard } from '../../components/SectionCard.js';
import { Figure, Quiet } from '../../components/Typography.js';
import { SPACE } from '../../constants/theme.js';
import { useFromNow } from '../../hooks/useTime.js';
import { useWording } from '../../i18n/useWording.js';

/** Today's closed shifts, and the running one up to this minute, whichever day it began. */
export function TodayTotals({ shifts, running, today }) {
  const words = useWording();
  const minute = useFromNow((now) => running && toPunch(minuteOf(now) * MINUTE_MS, 0));
  const isRunning = (shift) => shift.id === running?.id;
  const tallied = tallyShifts(
    shifts.filter((shift) => shift.clockOut || isRunning(shift)),
    minute,
  );
  const totals = totalMinutes(tallied.filter((shift) => isRunning(shift) || dateOf(shift.clockIn) === today));
  return (
    <SectionCard style={styles.card}>
      {Object.entries(totals).map(([kind, minutes]) => (
        <View key={kind} accessible testID={`total-${kind}`} style={styles.total}>
          <Quiet>{words.t(`totals.${kind}`)}</Quiet>
          <Figure>{words.duration(minutes)}</Figure>
          <Quiet>{words.decimalHours(minutes)}</Quiet>
        </View>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.tight },
  total: { flexGrow: 1, alignItems: 'center' },
});
