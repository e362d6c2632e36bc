import { StyleSheet, View } from 'react-native';
import { useWording } from '../i18n/useWording.js';
import { IconAction } from './IconAction.js';
import { Strong } from './Typography.js';

/** `onStep` is given the days to move by. */
export function WeekPager({ period, onStep }) {
  const words = useWording();
  return (
    <View style={styles.pager}>
      <IconAction icon="chevron-left" label={words.t('common.previousWeek')} onPress={() => onStep(-7)} />
      <Strong style={styles.period}>{words.period(period)}</Strong>
      <IconAction icon="chevron-right" label={words.t('common.nextWeek')} onPress={() => onStep(7)} />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  period: { flex: 1, textAlign: 'center' },
});
