import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../constants/theme.js';
import { useWording } from '../i18n/useWording.js';
import { Touchable } from './Touchable.js';
import { Body, Quiet, Small } from './Typography.js';
import { usePaint } from './usePaint.js';

const DayCell = memo(function DayCell({ date, minutes, isToday, onOpen }) {
  const words = useWording();
  const paint = usePaint();
  const hours = words.duration(minutes);
  return (
    <Touchable
      aria-label={`${words.date(date, 'long')}: ${hours}`}
      onPress={() => onOpen(date)}
      style={[styles.day, paint.edge[isToday ? 'primary' : 'surfaceVariant']]}
    >
      <Quiet>{words.date(date, 'weekday')}</Quiet>
      <Body>{words.date(date, 'dayOfMonth')}</Body>
      <Small ink="primary">{minutes > 0 ? hours : '–'}</Small>
    </Touchable>
  );
});

/** `days` are `{date, minutes}`. */
export function WeekStrip({ days, today, onOpen }) {
  return (
    <View style={styles.strip}>
      {days.map((day) => (
        <DayCell key={day.date} isToday={day.date === today} onOpen={onOpen} {...day} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap' },
  day: {
    flexGrow: 1,
    minWidth: '14%',
    alignItems: 'center',
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.card,
    borderWidth: SIZE.outline,
  },
});
