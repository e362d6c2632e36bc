import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme.js';
import { useWording } from '../i18n/useWording.js';
import { Body, Quiet } from './Typography.js';
import { usePaint } from './usePaint.js';

function TableRow({ Cell, cells: [first, ...others] }) {
  const paint = usePaint();
  return (
    <View accessible style={[styles.row, paint.edge.outlineVariant]}>
      <Cell style={styles.date}>{first}</Cell>
      {others.map((text, index) => (
        <Cell key={index} style={styles.number}>
          {text}
        </Cell>
      ))}
    </View>
  );
}

export function DayTable({ days }) {
  const words = useWording();
  const { t } = words;
  return (
    <View>
      <TableRow Cell={Quiet} cells={[t('summary.date'), t('days.offered'), t('totals.net')]} />
      {days.map(({ date, offeredHours, minutes }) => (
        <TableRow
          key={date}
          Cell={Body}
          cells={[
            words.date(date, 'day'),
            offeredHours === null ? '–' : words.hours(offeredHours),
            words.duration(minutes.net),
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: SPACE.tight, borderBottomWidth: 1 },
  date: { flexGrow: 1, minWidth: '40%' },
  number: { flexGrow: 1, minWidth: '29%', textAlign: 'right' },
});
