import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme.js';

/** Side by side, wrapping when the text is long or large. `spread` pushes the ends apart. */
export const Row = ({ spread, style, ...props }) => (
  <View style={[styles.row, spread && styles.spread, style]} {...props} />
);

export const Column = ({ style, ...props }) => <View style={[styles.column, style]} {...props} />;

/** Takes the width that its neighbours leave. */
export const Fill = (props) => <View style={styles.fill} {...props} />;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.small,
    rowGap: SPACE.tight,
  },
  spread: { justifyContent: 'space-between' },
  column: { gap: SPACE.small },
  fill: { flex: 1 },
});
