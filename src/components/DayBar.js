import { StyleSheet, View } from 'react-native';
import { sumOf } from '../../core/minutes.js';
import { STRETCH_LOOKS } from '../constants/looks.js';
import { RADIUS, SIZE } from '../constants/theme.js';
import { useWording } from '../i18n/useWording.js';
import { Row } from './Layout.js';
import { Tag } from './Tag.js';
import { usePaint } from './usePaint.js';

/** A shift's work, meals and rests to scale, with their totals as its key. */
export function DayBar({ stretches }) {
  const { t, duration } = useWording();
  const paint = usePaint();
  const minutesOf = (kind) =>
    sumOf(stretches, (stretch) => (stretch.kind === kind ? stretch.to - stretch.from : 0));
  return (
    <>
      <View aria-hidden style={styles.bar}>
        {stretches.map(({ kind, from, to }) => (
          <View
            key={from}
            style={[styles.stretch, paint.fill[STRETCH_LOOKS[kind].color], { flexGrow: to - from }]}
          />
        ))}
      </View>
      <Row>
        {Object.entries(STRETCH_LOOKS).map(([kind, { icon, tone }]) => (
          <Tag
            key={kind}
            icon={icon}
            tone={tone}
            label={`${t(`totals.${kind}`)} ${duration(minutesOf(kind))}`}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SIZE.outline, borderRadius: RADIUS.button, overflow: 'hidden' },
  stretch: { height: SIZE.dayBar, minWidth: SIZE.outline },
});
