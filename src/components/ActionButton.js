import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SIZE, SPACE } from '../constants/theme.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';
import { Strong } from './Typography.js';
import { usePaint } from './usePaint.js';

const KINDS = {
  main: { fill: 'primary', ink: 'onPrimary', edge: 'primary' },
  plain: { fill: 'surface', ink: 'primary', edge: 'outline' },
  danger: { fill: 'surface', ink: 'error', edge: 'error' },
};

/** Paper's button cuts its label to one line; this one wraps, for Spanish and for large text. */
export function ActionButton({ label, icon, kind = 'plain', busy = false, onPress, style }) {
  const { colors } = useTheme();
  const paint = usePaint();
  const { fill, ink, edge } = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={onPress}
      style={[styles.button, paint.fill[fill], paint.edge[edge], style]}
    >
      {busy ? <ActivityIndicator color={colors[ink]} aria-hidden /> : icon && <Icon name={icon} ink={ink} />}
      <Strong ink={ink} style={styles.label}>
        {label}
      </Strong>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.small,
    padding: SPACE.small,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
